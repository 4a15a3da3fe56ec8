import type { Item } from "@/models/item";
import { parseSearchTerms, type SearchMode, type SearchRequest, type SearchTerm } from "@/models/search-query";
import { normalizeTagKey } from "@/models/tags";

import {
    buildPage,
    convertItemRow,
    CURSOR_COLUMN,
    ITEM_COLUMNS,
    MAX_SORT_KEY,
    PAGE_SIZE,
    type CursorRow,
    type ItemRow,
    type Page,
} from "./item-rows";
import {
    ALL_ITEMS_PLAN,
    buildSubstringPlan,
    buildTagPlan,
    buildWordPlan,
    type ResolvedTerm,
    type SearchPlan,
} from "./search-plans";
import { readTagsByKey, type StoredTag } from "./tag-queries";
import { queryCount, type Reader } from "./transaction";
import { expandWordPrefix } from "./word-queries";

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

/** Adds to each term its tag and the words that it matches. Only the last term matches as a prefix. */
async function resolveTerms(reader: Reader, terms: SearchTerm[], tags: StoredTag[]): Promise<ResolvedTerm[]> {
    const lastTerm = terms.at(-1);
    const lastWords = lastTerm?.isSingleWord ? await expandWordPrefix(reader, lastTerm.text) : null;
    return terms.map((term) => ({
        ...term,
        tagId: tags.find((tag) => tag.key === term.key)?.id,
        words: term === lastTerm ? lastWords : [term.text],
    }));
}

/** Reads the page of results that follows `cursor`. Recent has one page. */
export async function readSearchPage(reader: Reader, { plan, sortKey }: SearchCursor): Promise<SearchPage> {
    const rows = await reader.query<CursorRow>(
        `SELECT ${ITEM_COLUMNS}, ${CURSOR_COLUMN} FROM (${plan.sql}) CROSS JOIN items USING (sort_key)
         WHERE sort_key < CAST(? AS INTEGER)
         ORDER BY sort_key DESC LIMIT ${plan.mode === "recent" ? PAGE_SIZE : PAGE_SIZE + 1}`,
        [...plan.parameters, sortKey],
    );
    return { ...buildPage(rows, convertItemRow, (row) => ({ plan, sortKey: row.cursor })), mode: plan.mode, plan };
}

/** Returns null when `plan` finds nothing. */
async function readFirstPage(reader: Reader, plan: SearchPlan): Promise<SearchPage | null> {
    const page = await readSearchPage(reader, { plan, sortKey: MAX_SORT_KEY });
    return page.values.length > 0 ? page : null;
}

async function readRecentItems(reader: Reader): Promise<SearchPage | null> {
    const rows = await reader.query<ItemRow>(
        `SELECT ${ITEM_COLUMNS} FROM items ORDER BY sort_key DESC LIMIT ${PAGE_SIZE}`,
    );
    const values = rows.map(convertItemRow);
    return values.length > 0 ? { values, nextCursor: null, mode: "recent", plan: ALL_ITEMS_PLAN } : null;
}

/** Returns the first page of the first search that finds something: whole tags, then words, then substrings. */
async function findFirstPage(reader: Reader, terms: SearchTerm[], request: SearchRequest): Promise<SearchPage | null> {
    const projectKey = request.project === null ? null : normalizeTagKey(request.project);
    const keys = [...new Set([...terms.map((term) => term.key), ...(projectKey === null ? [] : [projectKey])])];
    if (keys.length === 0) {
        return readRecentItems(reader);
    }
    const tags = await readTagsByKey(reader, keys);
    const projectId = tags.find((tag) => tag.key === projectKey)?.id;
    if (projectKey !== null && projectId === undefined) {
        return null;
    }
    if (terms.length === 0) {
        return readFirstPage(reader, buildTagPlan("recent", tags));
    }
    const isTagSearch = tags.length === keys.length && !request.isTextSearch;
    const tagPage = isTagSearch ? await readFirstPage(reader, buildTagPlan("tags", tags)) : null;
    if (tagPage !== null) {
        return tagPage;
    }
    const resolvedTerms = await resolveTerms(reader, terms, tags);
    const hasWord = terms.some((term) => term.hasWord);
    const wordPage = hasWord ? await readFirstPage(reader, buildWordPlan(resolvedTerms, projectId)) : null;
    return wordPage ?? readFirstPage(reader, buildSubstringPlan(resolvedTerms, projectId));
}

/** Reads the first page of results, most recently updated first. A query without terms gives Recent. */
export async function searchItems(reader: Reader, request: SearchRequest): Promise<SearchPage> {
    const terms = parseSearchTerms(request.query);
    const page = await findFirstPage(reader, terms, request);
    return page ?? { values: [], nextCursor: null, mode: terms.length === 0 ? "recent" : "text", plan: null };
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
