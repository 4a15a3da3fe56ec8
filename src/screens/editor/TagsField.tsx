import { useRef, useState, type ReactNode } from "react";
import { Keyboard, ScrollView, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { PlainTextInput } from "@/components/controls/PlainTextInput";
import { Chip } from "@/components/tag/Chip";
import { Icon } from "@/components/ui/Icon";
import { useServices } from "@/context/services-context";
import { getDraftTags } from "@/models/draft";
import { findDueMonth, parseDueTag, type Month } from "@/models/due";
import { applyTagInput, type TagInput } from "@/models/tag-input";

import { MonthPicker } from "./MonthPicker";

/** A composing Android keyboard reports Backspace after the change that it made. It then belongs to that change. */
const BACKSPACE_DELAY_MS = 300;

interface TagsFieldProps {
    value: TagInput;
    autoFocus: boolean;
    onChange(value: TagInput): void;
    onChangeMonth(month: Month | null): void;
}

/** Tag chips with an input, and the calendar button that writes a due tag. */
export function TagsField({ value, autoFocus, onChange, onChangeMonth }: TagsFieldProps): ReactNode {
    const { tags, typedTag } = value;
    const { clock } = useServices();
    const [isPickingMonth, setIsPickingMonth] = useState(false);
    const scrollRef = useRef<ScrollView>(null);
    const deletionTimeRef = useRef(-Infinity);

    function changeInput(input: string): void {
        if (input === "" && typedTag !== "") {
            deletionTimeRef.current = clock.getNow();
        }
        onChange(applyTagInput(value, input));
    }

    function removeTag(removedTag: string | undefined): void {
        onChange({ tags: tags.filter((tag) => tag !== removedTag), typedTag });
    }

    function handleKey(key: string): void {
        if (key === "Backspace" && typedTag === "" && clock.getNow() - deletionTimeRef.current > BACKSPACE_DELAY_MS) {
            removeTag(tags.at(-1));
        }
    }

    function openMonthPicker(): void {
        Keyboard.dismiss();
        setIsPickingMonth(true);
    }

    function changeMonth(month: Month | null): void {
        setIsPickingMonth(false);
        onChangeMonth(month);
    }

    return (
        <View className="flex-row items-end border-t border-border pr-1.5 pl-4">
            <View className="h-12 justify-center pr-2.5">
                <Icon name="pricetag-outline" color="muted" size={20} />
            </View>
            <ScrollView
                ref={scrollRef}
                className="max-h-28 flex-1"
                contentContainerClassName="flex-row flex-wrap items-center gap-x-1.5 py-0.5"
                keyboardShouldPersistTaps="always"
                onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
            >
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
                    placeholder="Add a tag"
                    autoFocus={autoFocus}
                    submitBehavior={typedTag === "" ? "blurAndSubmit" : "submit"}
                    returnKeyType="done"
                    className="min-h-11 w-24 grow p-1"
                    value={typedTag}
                    onChangeText={changeInput}
                    onSubmitEditing={() => onChange({ tags: getDraftTags(value), typedTag: "" })}
                    onKeyPress={({ nativeEvent }) => handleKey(nativeEvent.key)}
                />
            </ScrollView>
            <View className="h-12 justify-center">
                <IconButton icon="calendar-outline" label="Set a due month" color="accent" onPress={openMonthPicker} />
            </View>
            {isPickingMonth && (
                <MonthPicker
                    month={findDueMonth(getDraftTags(value))}
                    onChange={changeMonth}
                    onClose={() => setIsPickingMonth(false)}
                />
            )}
        </View>
    );
}
