import { useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";

import { useSubmission } from "@/hooks/use-submission";
import { useTagSuggestions, type Suggestion } from "@/hooks/use-suggestions";
import { buildSearchText } from "@/models/search-text";
import { requireSingleTag, splitTags } from "@/models/tags";

import { Button } from "../controls/Button";
import { TextField } from "../controls/TextField";
import { Dialog } from "../ui/Dialog";
import { Text } from "../ui/Text";
import { SuggestionRow } from "./SuggestionRow";

const MAX_VISIBLE_CHOICE_COUNT = 30;

interface TagPromptProps {
    title: string;
    message: string;
    submitLabel: string;
    initialName?: string;
    /** Limits the suggestions to these tags. */
    choices?: readonly Suggestion[];
    /** The dialog closes when it resolves, and shows the error when it rejects. */
    onSubmit(name: string): Promise<void> | void;
    onClose(): void;
}

/** A dialog that asks for one tag. */
export function TagPrompt({
    title,
    message,
    submitLabel,
    initialName = "",
    choices,
    onSubmit,
    onClose,
}: TagPromptProps): ReactNode {
    const inputRef = useRef<TextInput>(null);
    const [input, setInput] = useState(initialName);
    const prefix = buildSearchText(splitTags(input).join(""));
    const storedSuggestions = useTagSuggestions(input, [initialName]);
    const matchingChoices = choices?.filter((choice) => buildSearchText(choice.name).startsWith(prefix));
    const countedSuggestions = matchingChoices?.slice(0, MAX_VISIBLE_CHOICE_COUNT) ?? storedSuggestions;
    // A count would read as the number of notes that the dialog changes, which it is not.
    const suggestions = countedSuggestions.map(({ name }) => ({ name }));
    const submission = useSubmission(async () => {
        await onSubmit(requireSingleTag(input));
        onClose();
    });

    function changeInput(text: string): void {
        setInput(text);
        submission.clearError();
    }

    return (
        <Dialog title={title} onClose={onClose} onShow={() => inputRef.current?.focus()}>
            <Text variant="small" color="secondary" className="pb-1">
                {message}
            </Text>
            <TextField
                ref={inputRef}
                aria-label="Tag"
                placeholder="Tag"
                icon="pricetag-outline"
                isClearable
                returnKeyType="done"
                value={input}
                error={submission.error}
                onChangeText={changeInput}
                onSubmitEditing={submission.submit}
            />
            {suggestions.length > 0 && <SuggestionRow suggestions={suggestions} onSelect={changeInput} />}
            <Button label={submitLabel} className="mt-1" disabled={submission.isPending} onPress={submission.submit} />
        </Dialog>
    );
}
