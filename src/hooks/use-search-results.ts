import { useEffect, useEffectEvent } from "react";

import { useStore } from "@/context/store-context";
import type { Item } from "@/models/item";
import { formatResultCount, type SearchMode } from "@/models/search-query";
import { isSameTag, PINNED_TAG } from "@/models/tags";
import {
    countSearchResults,
    listSearchResultIds,
    readSearchPage,
    searchByTags,
    searchItems,
    type SearchCursor,
    type SearchPage,
} from "@/storage/search";
import { readSetting } from "@/storage/settings";
import type { Reader } from "@/storage/transaction";

import { usePagedQuery, type PagedResult } from "./use-store-query";

/** More pinned items would push Recent out of reach. */
const MAX_PINNED_ROW_COUNT = 10;

export interface SearchState {
    query: string;
    /** Skips the tag search: "Search inside notes too". */
    isTextSearch: boolean;
    isOutsideProject: boolean;
    /** Continues Recent past its first page. */
    showsAll: boolean;
    /** Lists the items that this import brought, in place of a search. */
    importId: number | null;
}

export const NEW_SEARCH: SearchState = {
    query: "",
    isTextSearch: false,
    isOutsideProject: false,
    showsAll: false,
    importId: null,
};

/** What the loaded results answer. It trails the state while a newer search loads. */
export interface SearchOutcome {
    query: string;
    mode: SearchMode;
    /** The project that limits the results, or null. */
    project: string | null;
    /** Differs between any two lists that hold different results. */
    listKey: string;
    /** Stops at `MAX_RESULT_COUNT + 1`. */
    resultCount: number;
    /** Shown above Recent, and left out of it. */
    pinnedItems: Item[];
    hasMorePinnedItems: boolean;
}

export interface SearchResults extends PagedResult<Item> {
    outcome: SearchOutcome | undefined;
    /** The heading of `values`: "Recent", "3 notes" or "Full-text search · 3 notes". */
    label: string;
    /** Whether Recent has more items than it shows. */
    isTruncated: boolean;
    /** Lists every result, loaded or not. */
    listAllIds(): Promise<string[]>;
    /** Reads whether a just-saved item is among the results. It sorts first, so one page decides. */
    includesItem(item: Item): Promise<boolean>;
}

type ResultPage = SearchPage & { outcome?: SearchOutcome };

async function readPinnedItems(reader: Reader, project: string | null): Promise<Item[]> {
    if (project !== null && isSameTag(project, PINNED_TAG)) {
        return [];
    }
    const page = await searchByTags(reader, project === null ? [PINNED_TAG] : [PINNED_TAG, project]);
    return page.values;
}

async function readFirstPage(reader: Reader, state: SearchState): Promise<ResultPage> {
    const { query, isTextSearch, isOutsideProject } = state;
    const project = isOutsideProject ? null : await readSetting(reader, "activeProject");
    const page = await searchItems(reader, { query, isTextSearch, project });
    const { mode, nextCursor } = page;
    const pinnedItems = mode === "recent" ? await readPinnedItems(reader, project) : [];
    const outcome: SearchOutcome = {
        query,
        mode,
        project,
        listKey: JSON.stringify([query, mode, project, state.importId]),
        resultCount: nextCursor === null ? page.values.length : await countSearchResults(reader, nextCursor.plan),
        pinnedItems: pinnedItems.slice(0, MAX_PINNED_ROW_COUNT),
        hasMorePinnedItems: pinnedItems.length > MAX_PINNED_ROW_COUNT,
    };
    return { ...page, outcome };
}

function describeOutcome({ mode, resultCount }: SearchOutcome, showsAll: boolean): string {
    const count = formatResultCount(resultCount);
    if (mode === "recent") {
        return showsAll ? `Recent · ${count}` : "Recent";
    }
    return mode === "text" ? `Full-text search · ${count}` : count;
}

/** Reads the results of `state`, page by page. */
export function useSearchResults(state: SearchState): SearchResults {
    const store = useStore();
    // "Show all" only loads further pages, so it is not part of the key.
    const { showsAll, ...request } = state;
    const pages = usePagedQuery<Item, SearchCursor, ResultPage>(["search", request], (reader, cursor) =>
        cursor === null ? readFirstPage(reader, state) : readSearchPage(reader, cursor),
    );
    const { outcome, plan = null, values: firstItems = [], nextCursor = null } = pages.firstPage ?? {};
    const isTruncated = outcome?.mode === "recent" && !showsAll && nextCursor !== null;
    const pinnedIds = outcome?.pinnedItems.map((item) => item.id) ?? [];
    const values = (isTruncated ? firstItems : pages.values).filter((item) => !pinnedIds.includes(item.id));

    // The list is already at its end when "Show all" is pressed, so no scroll would ask for the next page.
    const loadNextPage = useEffectEvent(pages.loadNextPage);
    useEffect(() => {
        if (showsAll) {
            loadNextPage();
        }
    }, [showsAll]);

    async function listAllIds(): Promise<string[]> {
        if (isTruncated || plan === null) {
            return [...pinnedIds, ...values.map((item) => item.id)];
        }
        return store.read((reader) => listSearchResultIds(reader, plan));
    }

    async function includesItem({ id }: Item): Promise<boolean> {
        const page = await store.read((reader) => readFirstPage(reader, state));
        return page.values.some((item) => item.id === id);
    }

    return {
        ...pages,
        values,
        hasNextPage: pages.hasNextPage && !isTruncated,
        loadNextPage: isTruncated ? () => undefined : pages.loadNextPage,
        outcome,
        label: outcome === undefined ? "" : describeOutcome(outcome, showsAll),
        isTruncated,
        listAllIds,
        includesItem,
    };
}
