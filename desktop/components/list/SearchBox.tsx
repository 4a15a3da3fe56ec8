import { useRef, useState, type KeyboardEvent, type ReactNode } from "react";

import type { Search } from "@/hooks/use-search";
import { completeQuery } from "@/models/search-query";

import { useNavigation } from "../../context/navigation-context";
import { useCanEdit } from "../../context/read-only-context";
import { SidebarButton } from "../sidebar/SidebarButton";
import { IconButton } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { buildComboboxProps, Suggestions } from "../ui/Suggestions";

interface SearchBoxProps {
    search: Search;
    onChangeQuery: (query: string) => void;
}

/** The search field and its suggestions. The right arrow steps from the end of the text into the suggestions. */
export function SearchBox({ search, onChangeQuery }: SearchBoxProps): ReactNode {
    const [activeIndex, setActiveIndex] = useState(-1);
    const inputRef = useRef<HTMLInputElement>(null);
    const { openEditor } = useNavigation();
    const canEdit = useCanEdit();
    const { suggestions } = search;
    const { query } = search.state;
    const activeSuggestion = suggestions[activeIndex];
    const suggestionList = { id: "search-suggestions", suggestions, activeSuggestion };

    function changeQuery(nextQuery: string): void {
        setActiveIndex(-1);
        onChangeQuery(nextQuery);
        inputRef.current?.focus();
    }

    function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
        if (event.nativeEvent.isComposing) {
            return;
        }
        if (event.key === "ArrowRight" && event.currentTarget.selectionStart === query.length) {
            setActiveIndex(Math.min(activeIndex + 1, suggestions.length - 1));
        } else if (activeSuggestion !== undefined && (event.key === "ArrowLeft" || event.key === "Escape")) {
            event.preventDefault();
            setActiveIndex(event.key === "Escape" ? -1 : activeIndex - 1);
        } else if (activeSuggestion !== undefined && event.key === "Enter") {
            event.preventDefault();
            changeQuery(completeQuery(query, activeSuggestion.name));
        } else if (event.key === "Escape") {
            // An empty field gives the keys back to the list, where single letters are shortcuts.
            event.preventDefault();
            if (query === "") {
                event.currentTarget.blur();
            } else {
                changeQuery("");
            }
        }
    }

    return (
        <div role="search">
            <div className="search-bar">
                <SidebarButton />
                <label className="field">
                    <Icon name="search" />
                    <input
                        ref={inputRef}
                        aria-label="Search by tag"
                        placeholder="Search by tag"
                        {...buildComboboxProps(suggestionList)}
                        value={query}
                        onChange={(event) => changeQuery(event.target.value)}
                        onKeyDown={handleKeyDown}
                        onBlur={() => setActiveIndex(-1)}
                    />
                    {query === "" ? (
                        <kbd aria-hidden>/</kbd>
                    ) : (
                        <IconButton icon="clear" label="Clear search" onClick={() => changeQuery("")} />
                    )}
                </label>
                {canEdit && (
                    <IconButton
                        icon="add"
                        label="New note"
                        shortcut="createNote"
                        data-primary
                        onClick={() => openEditor({})}
                    />
                )}
            </div>
            <Suggestions
                key={query}
                list={suggestionList}
                label="Tag suggestions"
                onSelect={(tag) => changeQuery(completeQuery(query, tag))}
            />
        </div>
    );
}
