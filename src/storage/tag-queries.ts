import { parseDueTag } from "@/models/due";
import { SUGGESTION_COUNT } from "@/models/search-query";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey, removeDuplicateTags, type TagSummary } from "@/models/tags";

import { buildPage, MAX_CODE_POINT, PAGE_SIZE, type Page } from "./item-rows";
import { buildTagPlan, buildTagProbeSql } from "./search-plans";
import { queryCount, type Reader } from "./transaction";

/** Up to this many items, reading their tags is faster than probing every tag that has the prefix. */
const MAX_SMALL_SCOPE_COUNT = 100;
const RECENT_TAG_SOURCE_COUNT = 100;
const SUMMARY_COLUMNS = "name, item_count AS itemCount";
const ORDER_CLAUSES = { name: "search_text, key", count: "item_count DESC, search_text, key" };

export type TagOrder = "name" | "count";

export interface StoredTag extends TagSummary {
    id: number;
    key: string;
}

export interface SuggestionRequest {
    prefix: string;
    /** Only tags that share an item with all of these are suggested. */
    requiredTags: readonly string[];
}

/** Returns the stored tags among `keys`, the least used first. */
export function readTagsByKey(reader: Reader, keys: readonly string[]): Promise<StoredTag[]> {
    return reader.query<StoredTag>(
        `SELECT id, key, ${SUMMARY_COLUMNS} FROM tags WHERE key IN (SELECT value FROM json_each(?)) ORDER BY item_count`,
        [JSON.stringify(keys)],
    );
}

/** Builds the query for the tags that start with `key` and satisfy `condition`, in suggestion order. */
function buildCandidateQuery(key: string, condition = "true"): { sql: string; parameters: string[] } {
    const selection = `SELECT id, ${SUMMARY_COLUMNS} FROM tags WHERE ${condition}`;
    // With no prefix, tags_by_count gives the order, and nothing is sorted.
    return key === ""
        ? { sql: `${selection} ORDER BY ${ORDER_CLAUSES.count}`, parameters: [] }
        : {
              sql: `${selection} AND key >= ? AND key < ? ORDER BY key = ? DESC, ${ORDER_CLAUSES.count}`,
              parameters: [key, key + MAX_CODE_POINT, key],
          };
}

/** Suggests the tags that start with `key` and share an item with all of `scope`, which is ordered least used first. */
async function suggestTagsInScope(reader: Reader, key: string, scope: StoredTag[]): Promise<TagSummary[]> {
    const scopeIds = scope.map((tag) => tag.id);
    const plan = buildTagPlan("tags", scope);
    const [items] = await reader.query<{ count: number; sortKeys: string }>(
        `SELECT count(*) AS count, json_group_array(sort_key) AS sortKeys
         FROM (${plan.sql} LIMIT ${MAX_SMALL_SCOPE_COUNT + 1})`,
        plan.parameters,
    );
    const isOutsideScope = `id NOT IN (${scopeIds.join()})`;
    if (items !== undefined && items.count <= MAX_SMALL_SCOPE_COUNT) {
        const { sql, parameters } = buildCandidateQuery(
            key,
            `${isOutsideScope} AND id IN (
                 SELECT tag.value FROM json_each(?) AS item CROSS JOIN items ON sort_key = item.value
                 CROSS JOIN json_each(tag_ids) AS tag
             )`,
        );
        return reader.query(`SELECT name, itemCount FROM (${sql} LIMIT ${SUGGESTION_COUNT})`, [
            items.sortKeys,
            ...parameters,
        ]);
    }
    const { sql, parameters } = buildCandidateQuery(key, isOutsideScope);
    // The inner LIMIT keeps the sort ahead of the probes, so that probing stops at the last suggestion.
    return reader.query(
        `SELECT name, itemCount FROM (${sql} LIMIT -1) AS candidate
         WHERE CASE WHEN itemCount < ${scope[0]?.itemCount}
             THEN EXISTS (${buildTagProbeSql(["candidate.id", ...scopeIds])})
             ELSE EXISTS (${buildTagProbeSql([...scopeIds, "candidate.id"])})
         END LIMIT ${SUGGESTION_COUNT}`,
        parameters,
    );
}

/** Suggests the first 20 tags with a prefix: an exact match first, then the most used. */
export async function suggestTags(reader: Reader, { prefix, requiredTags }: SuggestionRequest): Promise<TagSummary[]> {
    const key = normalizeTagKey(prefix);
    if (requiredTags.length === 0) {
        const { sql, parameters } = buildCandidateQuery(key);
        return reader.query(`SELECT name, itemCount FROM (${sql} LIMIT ${SUGGESTION_COUNT})`, parameters);
    }
    const requiredKeys = [...new Set(requiredTags.map(normalizeTagKey))];
    const scope = await readTagsByKey(reader, requiredKeys);
    return scope.length === requiredKeys.length ? suggestTagsInScope(reader, key, scope) : [];
}

/** Reads a page of the tags that contain `filter`, ignoring case and accents. The cursor is an offset. */
export async function listTags(
    reader: Reader,
    { filter, order }: { filter: string; order: TagOrder },
    cursor: number | null,
): Promise<Page<TagSummary, number>> {
    const offset = cursor ?? 0;
    const rows = await reader.query<TagSummary>(
        `SELECT ${SUMMARY_COLUMNS} FROM tags WHERE instr(search_text, ?)
         ORDER BY ${ORDER_CLAUSES[order]} LIMIT ${PAGE_SIZE + 1} OFFSET ?`,
        [buildSearchText(filter), offset],
    );
    return buildPage(
        rows,
        (row) => row,
        () => offset + PAGE_SIZE,
    );
}

/** Counts the tags that contain `filter`. */
export function countTags(reader: Reader, filter: string): Promise<number> {
    return queryCount(reader, "SELECT count(*) AS count FROM tags WHERE instr(search_text, ?)", [
        buildSearchText(filter),
    ]);
}

/** Lists the tags of the most recently updated items, without due tags. */
export async function listRecentTags(reader: Reader): Promise<string[]> {
    const rows = await reader.query<{ tags: string }>(
        `SELECT tags FROM items ORDER BY sort_key DESC LIMIT ${RECENT_TAG_SOURCE_COUNT}`,
    );
    return removeDuplicateTags(rows.flatMap((row) => row.tags.split(" "))).filter((tag) => parseDueTag(tag) === null);
}

/** Lists the tags that the items in `ids` carry, with the number of those items, the most used first. */
export function listTagsOfItems(reader: Reader, ids: readonly string[]): Promise<TagSummary[]> {
    return reader.query(
        `SELECT tags.name, count(*) AS itemCount FROM json_each(?) AS requested
         CROSS JOIN items ON items.id = requested.value
         CROSS JOIN json_each(tag_ids) AS tag
         CROSS JOIN tags ON tags.id = tag.value
         GROUP BY tags.id ORDER BY itemCount DESC, tags.key`,
        [JSON.stringify(ids)],
    );
}
