import type { Item } from "@/models/item";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey } from "@/models/tags";

import type { Transaction } from "./transaction";

/**
 * Updates `tag_spellings` and `tags` for the replacement of `removedItems` by `addedItems`.
 * Returns the tag id of every spelling on those items, including the ids of tags that it deleted.
 */
export async function updateTagCounts(
    transaction: Transaction,
    removedItems: readonly Item[],
    addedItems: readonly Item[],
): Promise<Map<string, number>> {
    const deltas = new Map<string, number>();
    for (const name of addedItems.flatMap((item) => item.tags)) {
        deltas.set(name, (deltas.get(name) ?? 0) + 1);
    }
    for (const name of removedItems.flatMap((item) => item.tags)) {
        deltas.set(name, (deltas.get(name) ?? 0) - 1);
    }
    const spellings = Array.from(deltas, ([name, delta]) => ({ name, delta, key: normalizeTagKey(name) }));
    const keys = [...new Set(spellings.map((spelling) => spelling.key))];

    await transaction.run(
        `INSERT INTO tag_spellings (name, key, item_count)
         SELECT value ->> 'name', value ->> 'key', value ->> 'delta' FROM json_each(?) WHERE true
         ON CONFLICT (name) DO UPDATE SET item_count = item_count + excluded.item_count`,
        [JSON.stringify(spellings)],
    );
    // With min(), SQLite takes the bare column "name" from the row that has the minimum.
    const tags = await transaction.query<{ id: number; key: string }>(
        `INSERT INTO tags (key, name, search_text, item_count)
         SELECT key, name, search_text, item_count FROM (
             SELECT spelling.key, name, value ->> 1 AS search_text, sum(item_count) AS item_count,
                 min(spelling.id) FILTER (WHERE item_count > 0)
             FROM json_each(?) CROSS JOIN tag_spellings AS spelling ON spelling.key = value ->> 0
             GROUP BY spelling.key
         ) WHERE true
         ON CONFLICT (key) DO UPDATE SET name = excluded.name, item_count = excluded.item_count
         RETURNING id, key`,
        [JSON.stringify(keys.map((key) => [key, buildSearchText(key)]))],
    );
    if (removedItems.length > 0) {
        for (const table of ["tag_spellings", "tags"]) {
            await transaction.run(
                `DELETE FROM ${table} WHERE item_count = 0 AND key IN (SELECT value FROM json_each(?))`,
                [JSON.stringify(keys)],
            );
        }
    }

    const idsByKey = new Map(tags.map((tag) => [tag.key, tag.id]));
    return new Map(spellings.map(({ name, key }) => [name, idsByKey.get(key) as number]));
}
