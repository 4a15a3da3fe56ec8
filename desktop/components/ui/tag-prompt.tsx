import { useState, type ReactNode } from "react";

import { useTagSuggestions } from "@/hooks/use-suggestions";
import { buildSearchText } from "@/models/search-text";
import { SUGGESTION_COUNT } from "@/models/search-query";
import { getSingleTagValidationError, requireSingleTag, type TagSummary } from "@/models/tags";

import { useOpenDialog } from "../../context/dialog-context";
import { Button, Pressable } from "./Button";
import { Dialog } from "./Dialog";
import { TextField } from "./Fields";

interface TagQuestion {
    title: string;
    message: string;
    submitLabel: string;
    initialName?: string;
    /** The tags to offer. Without them, stored tags are suggested. */
    choices?: readonly TagSummary[];
}

function TagDialog({
    question,
    onClose,
}: {
    question: TagQuestion;
    onClose: (name: string | null) => void;
}): ReactNode {
    const { title, message, submitLabel, initialName = "", choices } = question;
    const [input, setInput] = useState(initialName);
    const [error, setError] = useState<string | null>(null);
    const suggestions = useTagSuggestions(input);
    const matchingChoices = choices?.filter(({ name }) => buildSearchText(name).includes(buildSearchText(input)));

    function changeInput(text: string): void {
        setInput(text);
        setError(null);
    }

    function submitTag(): void {
        const validationError = getSingleTagValidationError(input);
        setError(validationError);
        if (validationError === null) {
            onClose(requireSingleTag(input));
        }
    }

    const actions = (
        <Button type="submit" variant="primary">
            {submitLabel}
        </Button>
    );
    return (
        <Dialog title={title} message={message} actions={actions} onDismiss={() => onClose(null)} onSubmit={submitTag}>
            <TextField
                label="Tag"
                value={input}
                error={error}
                onChangeText={changeInput}
                onFocus={(event) => event.target.select()}
            />
            <div className="note-tags prompt-choices">
                {(matchingChoices ?? suggestions).slice(0, SUGGESTION_COUNT).map(({ name }) => (
                    <Pressable key={name} className="chip" onClick={() => changeInput(name)}>
                        <bdi>{name}</bdi>
                    </Pressable>
                ))}
            </div>
        </Dialog>
    );
}

/** Returns a function that asks for one valid tag. It resolves to null when the user cancels. */
export function usePromptTag(): (question: TagQuestion) => Promise<string | null> {
    const openDialog = useOpenDialog();
    return (question) => openDialog<string>((close) => <TagDialog question={question} onClose={close} />);
}
