import { findDueMonth } from "@/models/due";
import type { Item } from "@/models/item";
import { computeItemVersion } from "@/models/item-version";
import { buildSearchText } from "@/models/search-text";

import { updateTagCounts } from "./tag-counts";
import type { Transaction } from "./transaction";

/** sort_key = updatedAt in ms × SLOT_COUNT + slot, where the slot separates items of one millisecond. */
const SLOT_COUNT = 1_000_000;

type GetTagIds = (item: Item) => number[];

async function deleteLiveRows(transaction: Transaction, items: readonly Item[], getTagIds: GetTagIds): Promise<void> {
    const rowsJson = JSON.stringify(items.map((item) => [item.id, getTagIds(item)]));
    await transaction.run(
        `DELETE FROM item_tags WHERE (tag_id, sort_key) IN (
             SELECT tag.value, sort_key FROM json_each(?) AS entry
             CROSS JOIN items ON items.id = entry.value ->> 0 CROSS JOIN json_each(entry.value, '$[1]') AS tag
         )`,
        [rowsJson],
    );
    const idsJson = JSON.stringify(items.map((item) => item.id));
    await transaction.run(
        `DELETE FROM item_search
         WHERE rowid IN (SELECT sort_key FROM items WHERE id IN (SELECT value FROM json_each(?)))`,
        [idsJson],
    );
    await transaction.run("DELETE FROM items WHERE id IN (SELECT value FROM json_each(?))", [idsJson]);
}

/** Returns a free sort key for each item, as text, in ascending order. FTS5 is fastest with ascending row ids. */
async function allocateSortKeys(transaction: Transaction, items: readonly Item[]): Promise<[string, Item][]> {
    const entries = items
        .map((item) => ({ item, time: Math.max(0, Date.parse(item.updatedAt)) }))
        .sort((first, second) => first.time - second.time);
    const usedSlots = await transaction.query<{ time: number; slot: number }>(
        `SELECT value AS time, max(sort_key) % ${SLOT_COUNT} AS slot FROM json_each(?)
         CROSS JOIN items ON sort_key = (
             SELECT max(sort_key) FROM items
             WHERE sort_key >= value * ${SLOT_COUNT} AND sort_key < (value + 1) * ${SLOT_COUNT}
         ) GROUP BY value`,
        [JSON.stringify([...new Set(entries.map((entry) => entry.time))])],
    );
    const lastSlots = new Map(usedSlots.map(({ time, slot }) => [time, slot]));
    return entries.map(({ item, time }) => {
        const slot = (lastSlots.get(time) ?? -1) + 1;
        lastSlots.set(time, slot);
        return [String(BigInt(time) * BigInt(SLOT_COUNT) + BigInt(slot)), item];
    });
}

async function insertLiveRows(transaction: Transaction, items: readonly Item[], getTagIds: GetTagIds): Promise<void> {
    const entries = await allocateSortKeys(transaction, items);
    const itemRows = entries.map(([sortKey, item]) => {
        const { keyCreatedAt, contentHash } = computeItemVersion(item, transaction.crypto);
        const { id, createdAt, updatedAt, doneAt, tags, cipher, text } = item;
        const dueMonth = findDueMonth(tags);
        return [
            sortKey,
            id,
            createdAt,
            updatedAt,
            doneAt,
            dueMonth,
            keyCreatedAt,
            contentHash,
            tags.join(" "),
            cipher,
            text,
        ];
    });
    await transaction.run(
        `INSERT INTO items (
             sort_key, id, created_at, updated_at, done_at, due_month, key_created_at, content_hash, tags, cipher, text
         )
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
             value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10
         FROM json_each(?)`,
        [JSON.stringify(itemRows)],
    );
    await transaction.run(
        `INSERT INTO item_search (rowid, search_text, tag_ids)
         SELECT CAST(value ->> 0 AS INTEGER), value ->> 1, value ->> 2 FROM json_each(?)`,
        [JSON.stringify(entries.map(([key, item]) => [key, buildSearchText(item.text), getTagIds(item).join(" ")]))],
    );
    await transaction.run(
        `INSERT INTO item_tags (tag_id, sort_key)
         SELECT tag.value, entry.key FROM json_each(?) AS entry CROSS JOIN json_each(entry.value) AS tag`,
        [JSON.stringify(Object.fromEntries(entries.map(([sortKey, item]) => [sortKey, getTagIds(item)])))],
    );
}

/** Replaces the rows of `previousItems` with those of `nextItems` in the item, tombstone, tag and search tables. */
export async function replaceItemRows(
    transaction: Transaction,
    previousItems: readonly Item[],
    nextItems: readonly Item[],
): Promise<void> {
    const removedItems = previousItems.filter((item) => item.deletedAt === null);
    const addedItems = nextItems.filter((item) => item.deletedAt === null);
    const tagIds = await updateTagCounts(transaction, removedItems, addedItems);
    const getTagIds: GetTagIds = (item) => item.tags.map((name) => tagIds.get(name) as number);

    if (removedItems.length > 0) {
        await deleteLiveRows(transaction, removedItems, getTagIds);
    }
    if (removedItems.length < previousItems.length) {
        await transaction.run("DELETE FROM tombstones WHERE id IN (SELECT value FROM json_each(?))", [
            JSON.stringify(previousItems.map((item) => item.id)),
        ]);
    }
    if (addedItems.length > 0) {
        await insertLiveRows(transaction, addedItems, getTagIds);
    }
    if (addedItems.length < nextItems.length) {
        const tombstones = nextItems.filter((item) => item.deletedAt !== null);
        await transaction.run(
            "INSERT INTO tombstones (id, created_at, deleted_at) SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)",
            [JSON.stringify(tombstones.map((item) => [item.id, item.createdAt, item.updatedAt]))],
        );
    }
}
