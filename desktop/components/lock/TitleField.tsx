import type { ReactNode } from "react";

import { getTitleValidationError } from "@/models/item";
import { TITLE_HINT } from "@/models/title";

import { Button } from "../ui/Button";
import { TextField } from "../ui/Fields";

interface TitleFieldProps {
    title: string;
    /** The first line of the text, which is offered while the title is empty. */
    firstLine: string | undefined;
    onChangeTitle: (title: string) => void;
    onAcceptFirstLine: () => void;
}

/** The visible title of a locked note. */
export function TitleField({ title, firstLine, onChangeTitle, onAcceptFirstLine }: TitleFieldProps): ReactNode {
    return (
        <div className="title-field">
            <TextField
                label="Title"
                placeholder="Optional"
                hint={TITLE_HINT}
                value={title}
                error={getTitleValidationError(title)}
                onChangeText={onChangeTitle}
            />
            {title === "" && firstLine !== undefined && (
                <Button variant="plain" onClick={onAcceptFirstLine}>
                    Use “{firstLine}” as the title
                </Button>
            )}
        </div>
    );
}
