import { processInBatches, yieldToEventLoop } from "@/models/batches";
import type { Item } from "@/models/item";

import { IN_JSON_LIST } from "./bulk-sql";
import {
    BATCH_SIZE,
    convertItemRow,
    convertTombstoneRow,
    CURSOR_COLUMN,
    ITEM_COLUMNS,
    MAX_SORT_KEY,
    type CursorRow,
    type ItemRow,
    type TombstoneRow,
} from "./item-rows";
import { queryCount, type Reader } from "./transaction";

/** Returns the live item with this `id`, or null. */
export async function readItem(reader: Reader, id: string): Promise<Item | null> {
    const [row] = await reader.query<ItemRow>(`SELECT ${ITEM_COLUMNS} FROM items WHERE id = ?`, [id]);
    return row === undefined ? null : convertItemRow(row);
}

/** Returns the items and tombstones among `ids`, by id. */
export async function readItemsById(reader: Reader, ids: readonly string[]): Promise<Map<string, Item>> {
    const items = new Map<string, Item>();
    await processInBatches(ids, BATCH_SIZE, async (batch) => {
        const itemRows = await reader.query<ItemRow>(`SELECT ${ITEM_COLUMNS} FROM items WHERE id ${IN_JSON_LIST}`, [
            JSON.stringify(batch),
        ]);
        itemRows.forEach((row) => items.set(row.id, convertItemRow(row)));

        const otherIds = batch.filter((id) => !items.has(id));
        if (otherIds.length > 0) {
            const tombstoneRows = await reader.query<TombstoneRow>(
                `SELECT * FROM tombstones WHERE id ${IN_JSON_LIST}`,
                [JSON.stringify(otherIds)],
            );
            tombstoneRows.forEach((row) => items.set(row.id, convertTombstoneRow(row)));
        }
    });
    return items;
}

/** Returns the live items among `ids`, oldest first: the write order that keeps items with equal timestamps in order. */
export async function readLiveItems(reader: Reader, ids: readonly string[]): Promise<Item[]> {
    const keyRows = await reader.query<{ cursor: string }>(
        `SELECT ${CURSOR_COLUMN} FROM items WHERE id ${IN_JSON_LIST} ORDER BY sort_key`,
        [JSON.stringify(ids)],
    );
    const items: Item[] = [];
    await processInBatches(keyRows, BATCH_SIZE, async (batch) => {
        const rows = await reader.query<ItemRow>(
            `SELECT ${ITEM_COLUMNS} FROM items WHERE sort_key ${IN_JSON_LIST} ORDER BY sort_key`,
            [JSON.stringify(batch.map((row) => row.cursor))],
        );
        items.push(...rows.map(convertItemRow));
    });
    return items;
}

/** Returns every locked item. */
export async function readLockedItems(reader: Reader): Promise<Item[]> {
    const rows = await reader.query<ItemRow>(`SELECT ${ITEM_COLUMNS} FROM items WHERE cipher IS NOT NULL`);
    return rows.map(convertItemRow);
}

/** Counts the live items. */
export function countItems(reader: Reader): Promise<number> {
    return queryCount(reader, "SELECT count(*) AS count FROM items");
}

/** Passes every live item to `processBatch`, newest first, yielding to the event loop between batches. */
export async function scanItems(reader: Reader, processBatch: (items: Item[]) => void): Promise<void> {
    let cursor: string | undefined = MAX_SORT_KEY;
    while (cursor !== undefined) {
        const rows: CursorRow[] = await reader.query<CursorRow>(
            `SELECT ${ITEM_COLUMNS}, ${CURSOR_COLUMN} FROM items
             WHERE sort_key < CAST(? AS INTEGER) ORDER BY sort_key DESC LIMIT ${BATCH_SIZE}`,
            [cursor],
        );
        if (rows.length > 0) {
            processBatch(rows.map(convertItemRow));
        }
        cursor = rows[BATCH_SIZE - 1]?.cursor;
        await yieldToEventLoop();
    }
}
