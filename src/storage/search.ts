import type { Item } from "@/models/item";
import {
    MAX_RESULT_COUNT,
    parseSearchTerms,
    type SearchMode,
    type SearchRequest,
    type SearchTerm,
} from "@/models/search-query";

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
import { buildSortKeyQuery, buildTagPlan, buildTextPlan, RECENT_PLAN, type SearchPlan } from "./search-plans";
import { readTagLookup } from "./tag-groups";
import { queryCount, type Reader } from "./transaction";

export interface SearchCursor {
    plan: SearchPlan;
    sortKey: string;
}

export interface SearchPage extends Page<Item, SearchCursor> {
    mode: SearchMode;
    /** The plan that found the items. Null when nothing matches. */
    plan: SearchPlan | null;
    /** Whether Recent, which has one page, leaves older items out. */
    isTruncated: boolean;
}

function buildEmptyPage(mode: SearchMode): SearchPage {
    return { values: [], nextCursor: null, mode, plan: null, isTruncated: false };
}

/** Reads the page of results that follows `cursor`. */
export async function readSearchPage(reader: Reader, { plan, sortKey }: SearchCursor): Promise<SearchPage> {
    const sortKeys = buildSortKeyQuery(plan, sortKey, PAGE_SIZE + 1);
    const rows = await reader.query<CursorRow>(
        `SELECT ${ITEM_COLUMNS}, ${CURSOR_COLUMN} FROM items WHERE sort_key IN (${sortKeys.sql}) ORDER BY sort_key DESC`,
        sortKeys.parameters,
    );
    const { values, nextCursor } = buildPage(rows, convertItemRow, (row) => ({ plan, sortKey: row.cursor }));
    const isTruncated = plan.mode === "recent" && nextCursor !== null;
    return { values, nextCursor: isTruncated ? null : nextCursor, mode: plan.mode, plan, isTruncated };
}

async function readFirstPage(reader: Reader, plan: SearchPlan): Promise<SearchPage> {
    const page = await readSearchPage(reader, { plan, sortKey: MAX_SORT_KEY });
    return page.values.length > 0 ? page : buildEmptyPage(plan.mode);
}

async function readTaggedPage(reader: Reader, mode: SearchMode, tags: readonly string[]): Promise<SearchPage> {
    const lookup = await readTagLookup(reader, [], tags);
    const groups = tags.map(lookup.findExactTag);
    const isEveryTagUsed = groups.every((group) => group !== null);
    return isEveryTagUsed ? readFirstPage(reader, buildTagPlan(mode, groups)) : buildEmptyPage(mode);
}

/** Reads the first page of the items that carry all of `tags` (at least one), with no full-text fallback. */
export function searchByTags(reader: Reader, tags: readonly string[]): Promise<SearchPage> {
    return readTaggedPage(reader, "tags", tags);
}

async function searchTerms(reader: Reader, terms: SearchTerm[], request: SearchRequest): Promise<SearchPage> {
    const lookup = await readTagLookup(reader, terms, request.project === null ? [] : [request.project]);
    const project = request.project === null ? null : lookup.findExactTag(request.project);
    if (request.project !== null && project === null) {
        return buildEmptyPage("text");
    }

    const groups = terms.map(lookup.findBestTags);
    if (!request.isTextSearch && groups.every((group) => group.tagIds.length > 0)) {
        const tagPage = await readFirstPage(reader, buildTagPlan("tags", project ? [...groups, project] : groups));
        if (tagPage.values.length > 0) {
            return tagPage;
        }
    }
    const textTerms = terms.map((term) => ({ text: term.text, tagIds: lookup.findSimilarTags(term).tagIds }));
    return readFirstPage(reader, buildTextPlan(textTerms, project));
}

/**
 * Reads the first page of results, most recently updated first: the items that carry every term as a tag, or else
 * those that the full-text rule finds. A query without terms gives Recent.
 */
export async function searchItems(reader: Reader, request: SearchRequest): Promise<SearchPage> {
    const terms = parseSearchTerms(request.query);
    if (terms.length > 0) {
        return searchTerms(reader, terms, request);
    }
    return request.project === null
        ? readFirstPage(reader, RECENT_PLAN)
        : readTaggedPage(reader, "recent", [request.project]);
}

/** Counts the results of `plan`, up to `MAX_RESULT_COUNT + 1`. */
export function countSearchResults(reader: Reader, plan: SearchPlan): Promise<number> {
    const { sql, parameters } = buildSortKeyQuery(plan, MAX_SORT_KEY, MAX_RESULT_COUNT + 1);
    return queryCount(reader, `SELECT count(*) AS count FROM (${sql})`, parameters);
}

/** Lists the id of every result of `plan`, for "Select all". */
export async function listSearchResultIds(reader: Reader, plan: SearchPlan): Promise<string[]> {
    const { sql, parameters } = buildSortKeyQuery(plan, MAX_SORT_KEY, plan.mode === "recent" ? PAGE_SIZE : -1);
    const rows = await reader.query<{ id: string }>(
        `SELECT id FROM items WHERE sort_key IN (${sql}) ORDER BY sort_key DESC`,
        parameters,
    );
    return rows.map((row) => row.id);
}
