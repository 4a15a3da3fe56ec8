import { useState } from "react";

import type { Item } from "@/models/item";
import { completeQuery } from "@/models/search-query";

import {
    NEW_SEARCH,
    useIncludesItem,
    useSearchResults,
    type SearchResults,
    type SearchState,
} from "./use-search-results";
import { useSearchSuggestions } from "./use-search-suggestions";
import { useSetting } from "./use-setting";
import type { Suggestion } from "./use-suggestions";

/** The search field's state, what it finds, and every way to change it. */
export interface Search {
    state: SearchState;
    /** The active project, whether or not this search stays inside it. */
    project: string | null;
    results: SearchResults;
    suggestions: Suggestion[];
    /** Reads whether a just-saved item is among the results. */
    includesItem(item: Item): Promise<boolean>;
    setQuery(query: string): void;
    /** Puts `tag` in place of the term being typed. */
    completeTag(tag: string): void;
    searchInsideNotes(): void;
    /** Continues Recent past its first page. */
    showAll(): void;
    /** Lasts until the field is emptied or the project changes. */
    setIsOutsideProject(isOutsideProject: boolean): void;
    /** Replaces the whole state, as when another screen leads here. */
    startSearch(state: Partial<SearchState>): void;
}

function changeQuery({ isOutsideProject }: SearchState, query: string): SearchState {
    return { ...NEW_SEARCH, query, isOutsideProject: isOutsideProject && query.trim() !== "" };
}

/** Holds one search. An empty query gives Pinned and Recent. */
export function useSearch(initialState: Partial<SearchState> = {}): Search {
    const [state, setState] = useState({ ...NEW_SEARCH, ...initialState });
    const project = useSetting("activeProject");
    const [previousProject, setPreviousProject] = useState(project);
    const results = useSearchResults(state);
    const includesItem = useIncludesItem(state);
    const suggestions = useSearchSuggestions(state.query, state.isOutsideProject);

    if (project !== previousProject) {
        setPreviousProject(project);
        if (previousProject !== undefined) {
            setState({ ...NEW_SEARCH, query: state.query });
        }
    }

    // The setters capture no state, so a keystroke does not re-render the list that holds them.
    return {
        state,
        project: project ?? null,
        results,
        suggestions,
        includesItem,
        setQuery: (query) => setState((current) => changeQuery(current, query)),
        completeTag: (tag) => setState((current) => changeQuery(current, completeQuery(current.query, tag))),
        searchInsideNotes: () => setState((current) => ({ ...current, isTextSearch: true })),
        showAll: () => setState((current) => ({ ...current, showsAll: true })),
        setIsOutsideProject: (isOutsideProject) => setState((current) => ({ ...current, isOutsideProject })),
        startSearch: (nextState) => setState({ ...NEW_SEARCH, ...nextState }),
    };
}
