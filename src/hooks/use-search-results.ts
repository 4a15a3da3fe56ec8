import type { Item } from "@/models/item";
import type { SearchMode } from "@/models/search-query";
import {
    countSearchResults,
    listSearchResultIds,
    readSearchPage,
    searchItems,
    type SearchCursor,
    type SearchPage,
} from "@/storage/search";
import { useStore } from "@/context/store-context";
import { readSetting } from "@/storage/settings";
import type { Reader } from "@/storage/transaction";

import { usePagedQuery, type PagedResult } from "./use-store-query";

export interface SearchOutcome {
    /** The query that these results answer. It trails the field while a newer one loads. */
    query: string;
    mode: SearchMode;
    /** Stops at `MAX_RESULT_COUNT + 1`. */
    resultCount: number;
}

export interface SearchResults extends PagedResult<Item> {
    outcome: SearchOutcome | undefined;
    /** Lists every result, loaded or not. */
    listAllIds(): Promise<string[]>;
}

type ResultPage = SearchPage & { outcome?: SearchOutcome };

async function readFirstPage(reader: Reader, query: string, isTextSearch: boolean): Promise<ResultPage> {
    const page = await searchItems(reader, {
        query,
        isTextSearch,
        project: await readSetting(reader, "activeProject"),
    });
    const resultCount =
        page.nextCursor === null ? page.values.length : await countSearchResults(reader, page.nextCursor.plan);
    return { ...page, outcome: { query, mode: page.mode, resultCount } };
}

/** Searches within the active project. An empty `query` gives Recent. */
export function useSearchResults(query: string, isTextSearch: boolean): SearchResults {
    const store = useStore();
    const results = usePagedQuery<Item, SearchCursor, ResultPage>(["search", query, isTextSearch], (reader, cursor) =>
        cursor === null ? readFirstPage(reader, query, isTextSearch) : readSearchPage(reader, cursor),
    );
    const plan = results.firstPage?.plan ?? null;
    return {
        ...results,
        outcome: results.firstPage?.outcome,
        listAllIds: async () => (plan === null ? [] : store.read((reader) => listSearchResultIds(reader, plan))),
    };
}
