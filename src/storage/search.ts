import type { Item } from "@/models/item";
import { parseSearchTerms, type SearchMode, type SearchRequest } from "@/models/search-query";
import { normalizeTagKey } from "@/models/tags";

import {
    buildPage,
    convertItemRow,
    CURSOR_COLUMN,
    ITEM_COLUMNS,
    MAX_SORT_KEY,
    PAGE_SIZE,
    type CursorRow,
    type Page,
} from "./item-rows";
import { ALL_ITEMS_PLAN, buildSubstringPlan, buildTagPlan, buildWordPlan, type SearchPlan } from "./search-plans";
import { readTagsByKey } from "./tag-queries";
import { queryCount, type Reader } from "./transaction";

/** Counting stops above this value, which the screen shows as "1,000+". */
export const MAX_RESULT_COUNT = 1000;

export interface SearchCursor {
    plan: SearchPlan;
    sortKey: string;
}

export interface SearchPage extends Page<Item, SearchCursor> {
    mode: SearchMode;
    /** The plan that found the items. Null when nothing matches. */
    plan: SearchPlan | null;
}

/** Returns the plans to try, in order: whole tags, then words, then substrings. */
async function listSearchPlans(reader: Reader, request: SearchRequest): Promise<SearchPlan[]> {
    const terms = parseSearchTerms(request.query);
    const projectKey = request.project === null ? null : normalizeTagKey(request.project);
    const keys = [...new Set([...terms.map((term) => term.key), ...(projectKey === null ? [] : [projectKey])])];
    if (keys.length === 0) {
        return [ALL_ITEMS_PLAN];
    }
    const tags = await readTagsByKey(reader, keys);
    const projectId = tags.find((tag) => tag.key === projectKey)?.id;
    if (projectKey !== null && projectId === undefined) {
        return [];
    }
    if (terms.length === 0) {
        return [buildTagPlan("recent", tags)];
    }
    const resolvedTerms = terms.map((term) => ({ ...term, tagId: tags.find((tag) => tag.key === term.key)?.id }));
    return [
        ...(tags.length === keys.length && !request.isTextSearch ? [buildTagPlan("tags", tags)] : []),
        ...(terms.some((term) => term.hasWord) ? [buildWordPlan(resolvedTerms, projectId)] : []),
        buildSubstringPlan(resolvedTerms, projectId),
    ];
}

/** Reads the page of results that follows `cursor`. Recent has one page. */
export async function readSearchPage(reader: Reader, { plan, sortKey }: SearchCursor): Promise<SearchPage> {
    const rows = await reader.query<CursorRow>(
        `SELECT ${ITEM_COLUMNS}, ${CURSOR_COLUMN} FROM (
             SELECT sort_key FROM (${plan.sql}) WHERE sort_key < CAST(? AS INTEGER)
             ORDER BY sort_key DESC LIMIT ${plan.mode === "recent" ? PAGE_SIZE : PAGE_SIZE + 1}
         ) CROSS JOIN items USING (sort_key) ORDER BY sort_key DESC`,
        [...plan.parameters, sortKey],
    );
    return { ...buildPage(rows, convertItemRow, (row) => ({ plan, sortKey: row.cursor })), mode: plan.mode, plan };
}

/** Reads the first page of results, most recently updated first. A query without terms gives Recent. */
export async function searchItems(reader: Reader, request: SearchRequest): Promise<SearchPage> {
    for (const plan of await listSearchPlans(reader, request)) {
        const page = await readSearchPage(reader, { plan, sortKey: MAX_SORT_KEY });
        if (page.values.length > 0) {
            return page;
        }
    }
    const mode = parseSearchTerms(request.query).length === 0 ? "recent" : "text";
    return { values: [], nextCursor: null, mode, plan: null };
}

/** Counts the results of `plan`, up to `MAX_RESULT_COUNT + 1`. */
export function countSearchResults(reader: Reader, plan: SearchPlan): Promise<number> {
    return queryCount(
        reader,
        `SELECT count(*) AS count FROM (${plan.sql} LIMIT ${MAX_RESULT_COUNT + 1})`,
        plan.parameters,
    );
}

/** Lists the id of every result of `plan`, for "Select all". */
export async function listSearchResultIds(reader: Reader, plan: SearchPlan): Promise<string[]> {
    const rows = await reader.query<{ id: string }>(
        `SELECT id FROM (${plan.sql}) CROSS JOIN items USING (sort_key)
         ORDER BY sort_key DESC LIMIT ${plan.mode === "recent" ? PAGE_SIZE : -1}`,
        plan.parameters,
    );
    return rows.map((row) => row.id);
}
