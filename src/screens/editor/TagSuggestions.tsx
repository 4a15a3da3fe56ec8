import type { ReactNode } from "react";
import { View } from "react-native";

import { SuggestionRow } from "@/components/tag/SuggestionRow";
import { Text } from "@/components/ui/Text";
import { useTagSuggestions } from "@/hooks/use-suggestions";
import { completeTagInput, type TagInput } from "@/models/tag-input";

interface TagSuggestionsProps {
    value: TagInput;
    /** The part of the draft that may be looked up in the database. */
    publicText: string;
    onChange(value: TagInput): void;
}

/** The tags that complete the typed one, or that fit the text and the chosen tags. */
export function TagSuggestions({ value, publicText, onChange }: TagSuggestionsProps): ReactNode {
    const suggestions = useTagSuggestions(value.typedTag, value.tags, publicText);
    if (suggestions.length === 0) {
        return null;
    }
    return (
        <View className="px-4">
            <SuggestionRow
                suggestions={suggestions}
                isOutlined
                onSelect={(tag) => onChange(completeTagInput(value, tag))}
            >
                <Text variant="meta" color="muted">
                    Suggested
                </Text>
            </SuggestionRow>
        </View>
    );
}
