import { useRef, useState, type KeyboardEvent, type ReactNode } from "react";

import type { Search } from "@/hooks/use-search";
import { completeQuery } from "@/models/search-query";
import { formatNumber } from "@/models/text";

import { useNavigation } from "../../context/navigation-context";
import { useCanEdit } from "../../context/read-only-context";
import { SidebarButton } from "../sidebar/SidebarButton";
import { IconButton } from "../ui/Button";
import { PLAIN_INPUT_PROPS } from "../ui/Fields";
import { Icon } from "../ui/Icon";
import { scrollIntoView } from "../ui/move-focus";

const SUGGESTIONS_ID = "suggestions";
const ACTIVE_SUGGESTION_ID = "active-suggestion";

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
                        role="combobox"
                        aria-label="Search by tag"
                        aria-autocomplete="list"
                        aria-controls={SUGGESTIONS_ID}
                        aria-expanded={suggestions.length > 0}
                        aria-activedescendant={activeSuggestion && ACTIVE_SUGGESTION_ID}
                        placeholder="Search by tag"
                        {...PLAIN_INPUT_PROPS}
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
            <div
                key={query}
                id={SUGGESTIONS_ID}
                className="suggestions"
                role="listbox"
                aria-label="Tag suggestions"
                tabIndex={-1}
                hidden={suggestions.length === 0}
            >
                {suggestions.map((tag) => (
                    <div
                        key={tag.name}
                        ref={tag === activeSuggestion ? scrollIntoView : null}
                        id={tag === activeSuggestion ? ACTIVE_SUGGESTION_ID : undefined}
                        className="chip"
                        role="option"
                        aria-selected={tag === activeSuggestion}
                        onClick={() => changeQuery(completeQuery(query, tag.name))}
                    >
                        <bdi>{tag.name}</bdi>{" "}
                        {tag.itemCount !== undefined && <span className="count">{formatNumber(tag.itemCount)}</span>}
                    </div>
                ))}
            </div>
        </div>
    );
}
