import { useMemo, useState, type KeyboardEvent, type ReactNode, type RefObject } from "react";

import { completeQuery, parsePartialQuery } from "@/models/search-query";
import { formatNumber } from "@/models/text";

import type { Notebook } from "../../notebook/notebook";
import { suggestQueryTags } from "../../notebook/tag-lists";
import { SIDEBAR_ID } from "../sidebar/Sidebar";
import { IconButton } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { scrollIntoView } from "./scroll-into-view";

const SUGGESTIONS_ID = "suggestions";
const ACTIVE_SUGGESTION_ID = "active-suggestion";

interface SearchBoxProps {
    notebook: Notebook;
    query: string;
    inputRef: RefObject<HTMLInputElement | null>;
    onChangeQuery: (query: string) => void;
}

/** The search field and its suggestions. The right arrow steps from the end of the text into the suggestions. */
export function SearchBox({ notebook, query, inputRef, onChangeQuery }: SearchBoxProps): ReactNode {
    const [activeIndex, setActiveIndex] = useState(-1);
    const suggestions = useMemo(() => (query === "" ? [] : suggestQueryTags(notebook, query)), [notebook, query]);
    const activeSuggestion = suggestions[activeIndex];
    // A tag's count is its number of results only when no earlier term narrows them.
    const hasCounts = parsePartialQuery(query).completeTags.length === 0;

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
        }
    }

    return (
        <div role="search">
            <div className="search-bar">
                <IconButton icon="menu" label="Show views and tags" popoverTarget={SIDEBAR_ID} />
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
                        autoComplete="off"
                        autoCapitalize="off"
                        autoCorrect="off"
                        spellCheck={false}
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
                        key={tag.key}
                        ref={tag === activeSuggestion ? scrollIntoView : null}
                        id={tag === activeSuggestion ? ACTIVE_SUGGESTION_ID : undefined}
                        className="chip"
                        role="option"
                        aria-selected={tag === activeSuggestion}
                        onClick={() => changeQuery(completeQuery(query, tag.name))}
                    >
                        <bdi>{tag.name}</bdi>{" "}
                        {hasCounts && <span className="count">{formatNumber(tag.itemCount)}</span>}
                    </div>
                ))}
            </div>
        </div>
    );
}
