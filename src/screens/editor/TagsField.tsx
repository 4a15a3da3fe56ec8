import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { FieldFrame } from "@/components/controls/FieldFrame";
import { IconButton } from "@/components/controls/IconButton";
import { PlainTextInput } from "@/components/controls/PlainTextInput";
import { Chip } from "@/components/tag/Chip";
import { SuggestionRow } from "@/components/tag/SuggestionRow";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/context/today-context";
import { useTagSuggestions } from "@/hooks/use-suggestions";
import { findDueMonth, getLocalMonth, isInvalidDueTag, parseDueTag, replaceDueTag, type Month } from "@/models/due";
import { parseTags, TAG_SEPARATOR_PATTERN } from "@/models/tags";

import type { Draft } from "./draft";
import { MonthPicker } from "./MonthPicker";

type TagsValue = Pick<Draft, "tags" | "typedTag">;

interface TagsFieldProps extends TagsValue {
    linkHost: string | null;
    autoFocus: boolean;
    error: string | null;
    onChange(value: TagsValue): void;
}

/** Tag chips with an input, suggestions, and the calendar button that writes a due tag. */
export function TagsField({ tags, typedTag, linkHost, autoFocus, error, onChange }: TagsFieldProps): ReactNode {
    const [isFocused, setIsFocused] = useState(false);
    const [isPickingMonth, setIsPickingMonth] = useState(false);
    const suggestions = useTagSuggestions(typedTag, tags, linkHost);
    const currentMonth = getLocalMonth(useToday());
    const allTags = parseTags([...tags, typedTag].join(" "));
    const invalidDueTag = allTags.find(isInvalidDueTag);

    function changeInput(input: string): void {
        const words = input.split(TAG_SEPARATOR_PATTERN);
        onChange({ typedTag: words.pop() ?? "", tags: parseTags([...tags, ...words].join(" ")) });
    }

    function changeMonth(month: Month | null): void {
        setIsPickingMonth(false);
        onChange({ tags: replaceDueTag(allTags, month), typedTag: "" });
    }

    function removeTag(removedTag: string | undefined): void {
        onChange({ tags: tags.filter((tag) => tag !== removedTag), typedTag });
    }

    function openMonthPicker(): void {
        Keyboard.dismiss();
        setIsPickingMonth(true);
    }

    return (
        <View>
            <SectionLabel label="Tags" />
            <FieldFrame isFocused={isFocused} error={error}>
                <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 pl-2">
                    {tags.map((tag) => (
                        <Chip
                            key={tag}
                            name={tag}
                            label={`Remove tag ${tag}`}
                            tone={parseDueTag(tag) === null ? "accent" : "due"}
                            isRemovable
                            onPress={() => removeTag(tag)}
                        />
                    ))}
                    <PlainTextInput
                        aria-label="Tags"
                        placeholder={tags.length === 0 ? "Add a few tags" : ""}
                        autoFocus={autoFocus}
                        submitBehavior={typedTag === "" ? "blurAndSubmit" : "submit"}
                        returnKeyType="done"
                        className="min-h-11 w-16 grow p-1"
                        value={typedTag}
                        onChangeText={changeInput}
                        onSubmitEditing={() => changeInput(`${typedTag} `)}
                        onKeyPress={({ nativeEvent }) => {
                            if (nativeEvent.key === "Backspace" && typedTag === "") {
                                removeTag(tags.at(-1));
                            }
                        }}
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                    />
                </View>
                <IconButton icon="calendar-outline" label="Set a due month" color="accent" onPress={openMonthPicker} />
            </FieldFrame>
            <View className="pt-1">
                {suggestions.length > 0 && (
                    <SuggestionRow suggestions={suggestions} onSelect={(tag) => changeInput(`${tag} `)} />
                )}
            </View>
            {invalidDueTag !== undefined && (
                <Text variant="meta" color="due" className="px-0.5 py-1">
                    {`“${invalidDueTag}” is not a month, so it is saved as an ordinary tag. A reminder looks like due:${currentMonth}.`}
                </Text>
            )}
            {isPickingMonth && (
                <MonthPicker
                    month={findDueMonth(allTags)}
                    onChange={changeMonth}
                    onClose={() => setIsPickingMonth(false)}
                />
            )}
        </View>
    );
}
