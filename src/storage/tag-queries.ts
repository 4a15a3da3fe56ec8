import { parseDueTag } from "@/models/due";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey, removeDuplicateTags, type TagSummary } from "@/models/tags";

import { IN_JSON_LIST } from "./bulk-sql";
import { buildPage, PAGE_SIZE, type Page } from "./item-rows";
import { queryCount, type Reader } from "./transaction";

const RECENT_TAG_SOURCE_COUNT = 100;

/** The columns of `TagSummary`. */
export const SUMMARY_COLUMNS = "name, item_count AS itemCount";

/** Each order has an index. */
export const TAG_ORDERS = { name: "search_text, key", count: "item_count DESC, search_text, key" };

export type TagOrder = keyof typeof TAG_ORDERS;

/** A row that holds the `tags` column of an item. */
export interface TagsRow {
    tags: string;
}

/** Counts the rows that carry each tag, under its first spelling in `rows`. The most used comes first. */
export function countTagsInRows(rows: readonly TagsRow[]): TagSummary[] {
    const countsByName = new Map<string, number>();
    for (const name of rows.flatMap((row) => row.tags.split(" "))) {
        countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
    }
    const tagsByKey = new Map<string, TagSummary>();
    for (const [name, itemCount] of countsByName) {
        const key = normalizeTagKey(name);
        const tag = tagsByKey.get(key) ?? { name, itemCount: 0 };
        tagsByKey.set(key, { name: tag.name, itemCount: tag.itemCount + itemCount });
    }
    return [...tagsByKey.values()].sort((first, second) => second.itemCount - first.itemCount);
}

/** Returns `names` without the due tags, which are never worth suggesting again. */
export function omitDueTags(names: readonly string[]): string[] {
    return names.filter((name) => parseDueTag(name) === null);
}

/** Returns the stored tags whose keys are among `keys`, the least used first. */
export function readTagsByKey(reader: Reader, keys: readonly string[]): Promise<(TagSummary & { key: string })[]> {
    return reader.query(`SELECT key, ${SUMMARY_COLUMNS} FROM tags WHERE key ${IN_JSON_LIST} ORDER BY item_count`, [
        JSON.stringify(keys),
    ]);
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
         ORDER BY ${TAG_ORDERS[order]} LIMIT ${PAGE_SIZE + 1} OFFSET ?`,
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
    const rows = await reader.query<TagsRow>(
        `SELECT tags FROM items ORDER BY sort_key DESC LIMIT ${RECENT_TAG_SOURCE_COUNT}`,
    );
    return omitDueTags(removeDuplicateTags(rows.flatMap((row) => row.tags.split(" "))));
}

/** Lists the tags that the items in `ids` carry, with the number of those items, the most used first. */
export function listTagsOfItems(reader: Reader, ids: readonly string[]): Promise<TagSummary[]> {
    // SQLite does the counting: after "Select all" it would block the event loop.
    return reader.query(
        `SELECT name, itemCount FROM (
             SELECT tag_id, count(*) AS itemCount FROM item_tags
             WHERE sort_key IN (SELECT sort_key FROM items WHERE id ${IN_JSON_LIST}) GROUP BY tag_id
         ) CROSS JOIN tags ON tags.id = tag_id ORDER BY itemCount DESC, key`,
        [JSON.stringify(ids)],
    );
}
