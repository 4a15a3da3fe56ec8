import { parseDueTag } from "@/models/due";
import { SUGGESTION_COUNT } from "@/models/search-query";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey, removeDuplicateTags, type TagSummary } from "@/models/tags";

import { buildPage, PAGE_SIZE, type Page } from "./item-rows";
import { queryCount, type Reader } from "./transaction";

/** Appended to a prefix, it bounds the range of keys with that prefix. LIKE would scan the table. */
const MAX_CODE_POINT = "\u{10FFFF}";
const RECENT_TAG_SOURCE_COUNT = 100;
const SUMMARY_COLUMNS = "name, item_count AS itemCount";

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

/** Builds the SQL condition that the item whose sort key is in `sortKeyColumn` carries the tag `tagId`. */
export function buildTagCondition(tagId: number | string, sortKeyColumn: string): string {
    return `EXISTS (SELECT 1 FROM item_tags AS probe WHERE probe.tag_id = ${tagId} AND probe.sort_key = ${sortKeyColumn})`;
}

/** Builds the SQL condition that an item carries all of `tagIds`. The first id drives the search. */
function buildCooccurrenceCondition([firstId, ...otherIds]: readonly (number | string)[]): string {
    const conditions = [
        `driver.tag_id = ${firstId}`,
        ...otherIds.map((id) => buildTagCondition(id, "driver.sort_key")),
    ];
    return `EXISTS (SELECT 1 FROM item_tags AS driver WHERE ${conditions.join(" AND ")})`;
}

/** Suggests the first 20 tags with a prefix: an exact match first, then the most used. */
export async function suggestTags(reader: Reader, { prefix, requiredTags }: SuggestionRequest): Promise<TagSummary[]> {
    const key = normalizeTagKey(prefix);
    const candidatesSql = "FROM tags WHERE key >= ? AND key < ? ORDER BY key = ? DESC, item_count DESC, key";
    const parameters = [key, key + MAX_CODE_POINT, key];
    if (requiredTags.length === 0) {
        return reader.query(`SELECT ${SUMMARY_COLUMNS} ${candidatesSql} LIMIT ${SUGGESTION_COUNT}`, parameters);
    }

    const requiredKeys = [...new Set(requiredTags.map(normalizeTagKey))];
    const scope = await readTagsByKey(reader, requiredKeys);
    if (scope[0] === undefined || scope.length < requiredKeys.length) {
        return [];
    }
    const scopeIds = scope.map((tag) => tag.id);
    // The inner LIMIT keeps the sort ahead of the probes, so that probing stops at the last suggestion.
    return reader.query(
        `SELECT ${SUMMARY_COLUMNS} FROM (SELECT id, name, item_count ${candidatesSql} LIMIT -1) AS candidate
         WHERE id NOT IN (${scopeIds.join()}) AND CASE WHEN item_count < ${scope[0].itemCount}
             THEN ${buildCooccurrenceCondition(["candidate.id", ...scopeIds])}
             ELSE ${buildCooccurrenceCondition([...scopeIds, "candidate.id"])}
         END LIMIT ${SUGGESTION_COUNT}`,
        parameters,
    );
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
         ORDER BY ${order === "count" ? "item_count DESC," : ""} search_text, key LIMIT ${PAGE_SIZE + 1} OFFSET ?`,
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
         CROSS JOIN item_search ON item_search.rowid = sort_key
         CROSS JOIN json_each('[' || replace(tag_ids, ' ', ',') || ']') AS tag
         CROSS JOIN tags ON tags.id = tag.value
         GROUP BY tags.id ORDER BY itemCount DESC, tags.key`,
        [JSON.stringify(ids)],
    );
}
