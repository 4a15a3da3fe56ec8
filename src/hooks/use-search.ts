import { useState } from "react";

import { completeQuery } from "@/models/search-query";

import { NEW_SEARCH, useSearchResults, type SearchResults, type SearchState } from "./use-search-results";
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

/** Holds one search. An empty query gives Pinned and Recent. */
export function useSearch(initialState: Partial<SearchState> = {}): Search {
    const [state, setState] = useState({ ...NEW_SEARCH, ...initialState });
    const project = useSetting("activeProject");
    const [previousProject, setPreviousProject] = useState(project);
    const results = useSearchResults(state);
    const suggestions = useSearchSuggestions(state.query, state.isOutsideProject);

    if (project !== previousProject) {
        setPreviousProject(project);
        if (previousProject !== undefined) {
            setState({ ...NEW_SEARCH, query: state.query });
        }
    }

    function setQuery(query: string): void {
        setState(({ isOutsideProject }) => ({
            ...NEW_SEARCH,
            query,
            isOutsideProject: isOutsideProject && query.trim() !== "",
        }));
    }

    return {
        state,
        project: project ?? null,
        results,
        suggestions,
        setQuery,
        completeTag: (tag) => setQuery(completeQuery(state.query, tag)),
        searchInsideNotes: () => setState({ ...state, isTextSearch: true }),
        showAll: () => setState({ ...state, showsAll: true }),
        setIsOutsideProject: (isOutsideProject) => setState({ ...state, isOutsideProject }),
        startSearch: (nextState) => setState({ ...NEW_SEARCH, ...nextState }),
    };
}
