import { processInBatches } from "@/models/batches";
import { MAX_EARLIER_VERSION_COUNT, RETENTION_MS, type HistoryEntry, type HistoryKind } from "@/models/history";
import type { Item } from "@/models/item";
import type { SqlValue } from "@/services/database";

import { IN_JSON_LIST, insertRows } from "./bulk-sql";
import { scheduleErasure } from "./erasure";
import { EXPIRED_CONDITION } from "./history-queries";
import { buildItemRow } from "./item-rows";
import { queryCount, type Transaction } from "./transaction";

/** Bounds the text in one statement. Each row also counts as `ROW_WEIGHT` characters. */
const CHARACTERS_PER_STATEMENT = 500_000;
const ROW_WEIGHT = 500;

/** Deletes the entries that satisfy `condition`, and schedules the erasure of their bytes. */
async function eraseEntriesWhere(transaction: Transaction, condition: string, parameters: SqlValue[]): Promise<void> {
    await transaction.run(`DELETE FROM item_history WHERE ${condition}`, parameters);
    if ((await queryCount(transaction, "SELECT changes() AS count")) > 0) {
        await scheduleErasure(transaction);
    }
}

function trimEarlierVersions(transaction: Transaction, items: readonly Item[]): Promise<void> {
    return transaction.run(
        `DELETE FROM item_history WHERE entry_id IN (
             SELECT entry_id FROM (
                 SELECT entry_id, row_number() OVER (PARTITION BY id ORDER BY entry_id DESC) AS position
                 FROM item_history WHERE id ${IN_JSON_LIST} AND kind = 'earlier'
             ) WHERE position > ${MAX_EARLIER_VERSION_COUNT}
         )`,
        [JSON.stringify(items.map((item) => item.id))],
    );
}

/** Adds an entry of `kind` for each of `items`. Only the newest earlier versions of an item stay. */
export function insertHistoryEntries(
    transaction: Transaction,
    kind: HistoryKind,
    items: readonly Item[],
    { isUnsynced } = { isUnsynced: false },
): Promise<void> {
    async function insertBatch(batch: Item[]): Promise<void> {
        const columns = { kind, replaced_at: transaction.now, is_unsynced: Number(isUnsynced) };
        const rows = batch.map((item) => ({ ...columns, ...buildItemRow(item) }));
        await insertRows(transaction, "item_history", rows);
        if (kind === "earlier") {
            await trimEarlierVersions(transaction, batch);
        }
    }
    const getWeight = (item: Item): number => ROW_WEIGHT + (item.cipher ?? item.text).length;
    return processInBatches(items, CHARACTERS_PER_STATEMENT, insertBatch, getWeight);
}

/** Returns the ids of the `entryCount` newest entries of Recently deleted, oldest first. */
export async function readNewestDeletedEntryIds(transaction: Transaction, entryCount: number): Promise<number[]> {
    const rows = await transaction.query<{ entry_id: number }>(
        "SELECT entry_id FROM item_history WHERE kind = 'deleted' ORDER BY entry_id DESC LIMIT ?",
        [entryCount],
    );
    return rows.map((row) => row.entry_id).reverse();
}

/** Removes entries whose content is stored elsewhere, and therefore needs no erasure. */
export async function removeHistoryEntries(transaction: Transaction, entryIds: readonly number[]): Promise<void> {
    if (entryIds.length > 0) {
        await transaction.run(`DELETE FROM item_history WHERE entry_id ${IN_JSON_LIST}`, [JSON.stringify(entryIds)]);
    }
}

/** Stores the cipher of each of `entries` after a password change. */
export async function updateEntryCiphers(transaction: Transaction, entries: readonly HistoryEntry[]): Promise<void> {
    await transaction.run(
        "UPDATE item_history SET cipher = value ->> 1 FROM json_each(?) WHERE entry_id = value ->> 0",
        [JSON.stringify(entries.map((entry) => [entry.entryId, entry.item.cipher]))],
    );
}

/** Records that another device may now know of every deletion so far. */
export function markDeletionsSynced(transaction: Transaction): Promise<void> {
    return transaction.run("UPDATE item_history SET is_unsynced = 0 WHERE kind = 'deleted' AND is_unsynced");
}

/** Erases the unlocked versions of the items in `itemIds`, except their conflicts. */
export function eraseUnlockedVersions(transaction: Transaction, itemIds: readonly string[]): Promise<void> {
    const condition = `id ${IN_JSON_LIST} AND cipher IS NULL AND kind <> 'conflict'`;
    return eraseEntriesWhere(transaction, condition, [JSON.stringify(itemIds)]);
}

/** Erases the earlier versions whose item is neither live nor in Recently deleted, since nothing shows them. */
function eraseOrphanedVersions(transaction: Transaction): Promise<void> {
    const condition = `kind = 'earlier'
        AND NOT EXISTS (SELECT 1 FROM items WHERE items.id = item_history.id)
        AND NOT EXISTS (SELECT 1 FROM item_history AS other WHERE other.id = item_history.id AND other.kind <> 'earlier')`;
    return eraseEntriesWhere(transaction, condition, []);
}

/** "Delete forever": erases one earlier version, or one deleted item with its earlier versions. */
export async function eraseEntry(transaction: Transaction, entryId: number): Promise<void> {
    await eraseEntriesWhere(transaction, "entry_id = ? AND kind <> 'conflict'", [entryId]);
    await eraseOrphanedVersions(transaction);
}

/** "Empty": erases every deleted item, with its earlier versions. */
export async function eraseDeletedEntries(transaction: Transaction): Promise<void> {
    await eraseEntriesWhere(transaction, "kind = 'deleted'", []);
    await eraseOrphanedVersions(transaction);
}

/** Erases the deleted items and earlier versions that are older than the retention period. */
export function eraseExpiredEntries(transaction: Transaction): Promise<void> {
    return eraseEntriesWhere(transaction, EXPIRED_CONDITION, [transaction.now - RETENTION_MS]);
}
