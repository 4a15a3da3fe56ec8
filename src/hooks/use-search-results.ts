import { useStore } from "@/context/store-context";
import type { Item } from "@/models/item";
import { formatResultCount, type SearchMode } from "@/models/search-query";
import { isSameTag, PINNED_TAG } from "@/models/tags";
import { buildImportPlan } from "@/storage/imports";
import { MAX_SORT_KEY } from "@/storage/item-rows";
import {
    countSearchResults,
    listSearchResultIds,
    readSearchPage,
    searchByTags,
    searchItems,
    type SearchCursor,
    type SearchPage,
} from "@/storage/search";
import type { SearchPlan } from "@/storage/search-plans";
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
    importId: number | null;
    /** "Recent", "3 notes" or "Full-text search · 3 notes". */
    label: string;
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
    /** The heading of `values`, or "" while the first page loads. */
    label: string;
    /** Whether Recent has more items than it shows. */
    isTruncated: boolean;
    /** Lists every result, loaded or not. */
    listAllIds(): Promise<string[]>;
}

type ResultPage = SearchPage & { outcome?: SearchOutcome };

async function readPinnedItems(reader: Reader, project: string | null): Promise<Item[]> {
    if (project !== null && isSameTag(project, PINNED_TAG)) {
        return [];
    }
    const page = await searchByTags(reader, project === null ? [PINNED_TAG] : [PINNED_TAG, project]);
    return page.values;
}

/** Reads the page that Recent shows and the next one, with a plan that pages like any other search. */
async function readUnlimitedRecent(reader: Reader, recentPlan: SearchPlan): Promise<SearchPage> {
    const firstPage = await readSearchPage(reader, { plan: { ...recentPlan, mode: "tags" }, sortKey: MAX_SORT_KEY });
    if (firstPage.nextCursor === null) {
        return { ...firstPage, mode: "recent" };
    }
    const secondPage = await readSearchPage(reader, firstPage.nextCursor);
    return { ...secondPage, values: [...firstPage.values, ...secondPage.values], mode: "recent" };
}

async function readItems(reader: Reader, state: SearchState, project: string | null): Promise<SearchPage> {
    const { query, isTextSearch, showsAll, importId } = state;
    if (importId !== null) {
        return readSearchPage(reader, { plan: buildImportPlan(importId), sortKey: MAX_SORT_KEY });
    }
    const page = await searchItems(reader, { query, isTextSearch, project });
    return showsAll && page.isTruncated && page.plan !== null ? readUnlimitedRecent(reader, page.plan) : page;
}

function buildLabel(mode: SearchMode, resultCount: number, showsAll: boolean): string {
    const count = formatResultCount(resultCount);
    if (mode === "recent") {
        return showsAll ? `Recent · ${count}` : "Recent";
    }
    return mode === "text" ? `Full-text search · ${count}` : count;
}

async function readFirstPage(reader: Reader, state: SearchState): Promise<ResultPage> {
    const { query, isOutsideProject, showsAll, importId } = state;
    const project = isOutsideProject || importId !== null ? null : await readSetting(reader, "activeProject");
    const page = await readItems(reader, state, project);
    const { mode, nextCursor } = page;
    const resultCount = nextCursor === null ? page.values.length : await countSearchResults(reader, nextCursor.plan);
    const pinnedItems = mode === "recent" ? await readPinnedItems(reader, project) : [];
    const outcome: SearchOutcome = {
        query,
        mode,
        project,
        importId,
        listKey: JSON.stringify([query, mode, project, importId]),
        label: buildLabel(mode, resultCount, showsAll),
        resultCount,
        pinnedItems: pinnedItems.slice(0, MAX_PINNED_ROW_COUNT),
        hasMorePinnedItems: pinnedItems.length > MAX_PINNED_ROW_COUNT,
    };
    return { ...page, outcome };
}

/** Reads the results of `state`, page by page. */
export function useSearchResults(state: SearchState): SearchResults {
    const store = useStore();
    const pages = usePagedQuery<Item, SearchCursor, ResultPage>(["search", state], (reader, cursor) =>
        cursor === null ? readFirstPage(reader, state) : readSearchPage(reader, cursor),
    );
    const { outcome, plan = null, isTruncated = false } = pages.firstPage ?? {};
    const pinnedIds = outcome?.pinnedItems.map((item) => item.id) ?? [];

    async function listAllIds(): Promise<string[]> {
        const resultIds = plan === null ? [] : await store.read((reader) => listSearchResultIds(reader, plan));
        return [...new Set([...pinnedIds, ...resultIds])];
    }

    return {
        ...pages,
        values: pages.values.filter((item) => !pinnedIds.includes(item.id)),
        outcome,
        label: outcome?.label ?? "",
        isTruncated,
        listAllIds,
    };
}

/** Returns a function that reads whether a just-saved item is among the results of `state`. */
export function useIncludesItem(state: SearchState): (item: Item) => Promise<boolean> {
    const store = useStore();
    return async ({ id }) => {
        // A just-saved item sorts first, so one page decides.
        const page = await store.read((reader) => readFirstPage(reader, state));
        return page.values.some((item) => item.id === id);
    };
}
