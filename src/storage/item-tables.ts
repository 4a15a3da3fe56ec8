import { processInBatches } from "@/models/batches";
import { findDueMonth } from "@/models/due";
import type { Item } from "@/models/item";
import { computeItemVersion } from "@/models/item-version";
import { buildSearchText } from "@/models/search-text";
import type { SqlValue } from "@/services/database";

import type { TagIds } from "./tag-counts";
import type { Transaction } from "./transaction";

/** sort_key = updatedAt in ms × SLOT_COUNT + slot, where the slot separates items of one millisecond. */
const SLOT_COUNT = 1_000_000;

/** FTS5 writes one segment per statement, and an id is small, so deletions go in larger batches than insertions. */
const DELETION_BATCH_SIZE = 10_000;

function deleteRows(transaction: Transaction, table: string, items: readonly Item[]): Promise<void> {
    return processInBatches(items, DELETION_BATCH_SIZE, (batch) =>
        transaction.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
            JSON.stringify(batch.map((item) => item.id)),
        ]),
    );
}

/** Inserts `rows`, which have the same keys, in one statement. The keys are the column names. */
async function insertRows(transaction: Transaction, table: string, rows: Record<string, SqlValue>[]): Promise<void> {
    if (rows[0] !== undefined) {
        const columns = Object.keys(rows[0]);
        const values = columns.map((_, index) => `fields ->> ${index}`);
        // Materializing each row as JSONB parses it once, not once per column.
        await transaction.run(
            `WITH source (fields) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
             INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM source`,
            [JSON.stringify(rows.map(Object.values))],
        );
    }
}

/** Returns a free sort key for each item, as text, in ascending order. FTS5 is fastest with ascending row ids. */
async function allocateSortKeys(transaction: Transaction, items: readonly Item[]): Promise<[string, Item][]> {
    if (items.length === 0) {
        return [];
    }
    const entries = items
        .map((item) => ({ item, time: Math.max(0, Date.parse(item.updatedAt)) }))
        .sort((first, second) => first.time - second.time);
    const usedSlots = await transaction.query<{ time: number; slot: number }>(
        `SELECT value AS time, sort_key % ${SLOT_COUNT} AS slot FROM json_each(?)
         CROSS JOIN items ON sort_key = (
             SELECT max(sort_key) FROM items
             WHERE sort_key >= value * ${SLOT_COUNT} AND sort_key < (value + 1) * ${SLOT_COUNT}
         )`,
        [JSON.stringify([...new Set(entries.map((entry) => entry.time))])],
    );
    const lastSlots = new Map(usedSlots.map(({ time, slot }) => [time, slot]));
    return entries.map(({ item, time }) => {
        const slot = (lastSlots.get(time) ?? -1) + 1;
        lastSlots.set(time, slot);
        return [String(BigInt(time) * BigInt(SLOT_COUNT) + BigInt(slot)), item];
    });
}

function isLive(item: Item): boolean {
    return item.deletedAt === null;
}

function isTombstone(item: Item): boolean {
    return item.deletedAt !== null;
}

/** Deletes the rows of stored `items`. Triggers update the tag and full-text indexes. */
export async function deleteItemRows(transaction: Transaction, items: readonly Item[]): Promise<void> {
    await deleteRows(transaction, "items", items.filter(isLive));
    await deleteRows(transaction, "tombstones", items.filter(isTombstone));
}

/** Inserts the rows of one batch of `items`, whose ids are not stored. Triggers update the indexes. */
export async function insertItemRows(transaction: Transaction, items: readonly Item[], tagIds: TagIds): Promise<void> {
    const itemRows = (await allocateSortKeys(transaction, items.filter(isLive))).map(([sortKey, item]) => {
        const { keyCreatedAt, contentHash } = computeItemVersion(item, transaction.crypto);
        return {
            sort_key: sortKey,
            id: item.id,
            created_at: item.createdAt,
            updated_at: item.updatedAt,
            done_at: item.doneAt,
            due_month: findDueMonth(item.tags),
            key_created_at: keyCreatedAt,
            content_hash: contentHash,
            tags: item.tags.join(" "),
            tag_ids: JSON.stringify(item.tags.map((name) => tagIds.get(name))),
            cipher: item.cipher,
            search_text: buildSearchText(item.text),
            text: item.text,
        };
    });
    await insertRows(transaction, "items", itemRows);
    const tombstoneRows = items.filter(isTombstone).map(({ id, createdAt, updatedAt }) => {
        return { id, created_at: createdAt, deleted_at: updatedAt };
    });
    await insertRows(transaction, "tombstones", tombstoneRows);
}
