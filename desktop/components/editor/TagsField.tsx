import { useRef, useState, type KeyboardEvent, type ReactNode } from "react";

import type { Editor } from "@/hooks/use-editor";
import { useTagSuggestions } from "@/hooks/use-suggestions";
import { getDraftTags } from "@/models/draft";
import { findDueMonth, parseDueTag, type Month } from "@/models/due";
import { applyTagInput, completeTagInput } from "@/models/tag-input";

import { IconButton, Pressable } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { buildComboboxProps, Suggestions } from "../ui/Suggestions";
import { MonthDialog } from "./MonthDialog";

interface TagsFieldProps {
    editor: Editor;
    /** The part of the draft from which tags may be suggested. */
    publicText: string;
    isAutofocused: boolean;
}

/** Suggestions, tag chips with an input, and the calendar button. The vertical arrows step through the suggestions. */
export function TagsField({ editor, publicText, isAutofocused }: TagsFieldProps): ReactNode {
    const { draft, updateDraft } = editor;
    const { tags, typedTag } = draft;
    const suggestions = useTagSuggestions(typedTag, tags, publicText);
    const [activeIndex, setActiveIndex] = useState(-1);
    const [isPickingMonth, setIsPickingMonth] = useState(false);
    const inputRef = useRef<HTMLInputElement>(null);
    const activeSuggestion = suggestions[activeIndex];
    const suggestionList = { id: "tag-suggestions", suggestions, activeSuggestion };

    function changeTags(changes: Parameters<Editor["updateDraft"]>[0]): void {
        setActiveIndex(-1);
        updateDraft(changes);
        inputRef.current?.focus();
    }

    function changeMonth(month: Month | null): void {
        setIsPickingMonth(false);
        editor.changeDueMonth(month);
    }

    function handleKeyDown(event: KeyboardEvent): void {
        if (event.nativeEvent.isComposing || event.ctrlKey || event.metaKey) {
            return;
        }
        if (event.key === "ArrowDown" || event.key === "ArrowUp") {
            event.preventDefault();
            const index = activeIndex + (event.key === "ArrowDown" ? 1 : -1);
            setActiveIndex(Math.max(-1, Math.min(index, suggestions.length - 1)));
        } else if (event.key === "Enter") {
            changeTags(completeTagInput(draft, activeSuggestion?.name ?? typedTag));
        } else if (event.key === "Backspace" && typedTag === "" && !event.repeat) {
            changeTags({ tags: tags.slice(0, -1) });
        }
    }

    return (
        <>
            <Suggestions
                list={suggestionList}
                label="Suggested tags"
                onSelect={(tag) => changeTags(completeTagInput(draft, tag))}
            />
            <div className="tags-field">
                <Icon name="tag" />
                <div className="note-tags">
                    {tags.map((tag) => (
                        <Pressable
                            key={tag}
                            className={parseDueTag(tag) === null ? "chip" : "chip due"}
                            aria-label={`Remove tag ${tag}`}
                            onClick={() => changeTags({ tags: tags.filter((otherTag) => otherTag !== tag) })}
                        >
                            <bdi>{tag}</bdi>
                            <Icon name="close" />
                        </Pressable>
                    ))}
                    <input
                        ref={inputRef}
                        aria-label="Tags"
                        placeholder="Add a tag"
                        data-autofocus={isAutofocused || undefined}
                        {...buildComboboxProps(suggestionList)}
                        value={typedTag}
                        onChange={(event) => changeTags(applyTagInput(draft, event.target.value))}
                        onKeyDown={handleKeyDown}
                    />
                </div>
                <IconButton icon="calendar" label="Set a due month" onClick={() => setIsPickingMonth(true)} />
            </div>
            {isPickingMonth && (
                <MonthDialog
                    month={findDueMonth(getDraftTags(draft))}
                    onChange={changeMonth}
                    onClose={() => setIsPickingMonth(false)}
                />
            )}
        </>
    );
}
