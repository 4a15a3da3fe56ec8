import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/controls/TextField";
import { FirstLineOffer } from "@/components/lock/FirstLineOffer";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import type { LockPrompt, TitleRequest } from "@/lock/prompt-controller";
import { getTitleValidationError } from "@/models/item";
import { splitFirstLine, TITLE_HINT } from "@/models/title";

import { PromptFrame } from "./PromptFrame";

/** Offers a visible title for an item that is about to be locked. */
export function TitleView({ prompt }: { prompt: LockPrompt<TitleRequest> }): ReactNode {
    const [title, setTitle] = useState("");
    const error = getTitleValidationError(title);
    const firstLine = splitFirstLine(prompt.request.text)?.title;

    function submitTitle(): void {
        if (error === null) {
            prompt.finish({ status: "title-chosen", title });
        }
    }

    return (
        <PromptFrame
            title="Lock note"
            message="Its text will show only after your password. A title helps you find it again."
            onCancel={prompt.cancel}
        >
            <SectionLabel label="Title" />
            <TextField
                aria-label="Title"
                placeholder="Optional"
                returnKeyType="done"
                value={title}
                error={error}
                onChangeText={setTitle}
                onSubmitEditing={submitTitle}
            />
            <Text variant="meta" color="muted" className="px-0.5 pt-1.5">
                {TITLE_HINT}
            </Text>
            {title === "" && firstLine !== undefined && (
                <FirstLineOffer firstLine={firstLine} onAccept={() => setTitle(firstLine)} />
            )}
            <View className="pt-5">
                <Button label="Lock note" icon="lock-closed" disabled={error !== null} onPress={submitTitle} />
            </View>
        </PromptFrame>
    );
}
