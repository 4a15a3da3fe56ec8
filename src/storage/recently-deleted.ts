import { processInBatches } from "@/models/batches";
import type { Item } from "@/models/item";
import type { SqlValue } from "@/services/database";

import { scheduleErasure } from "./erasure";
import { BATCH_SIZE, buildPage, convertItemRow, ITEM_COLUMNS, PAGE_SIZE, type ItemRow, type Page } from "./item-rows";
import { queryCount, type Reader, type Transaction } from "./transaction";

export const RETENTION_DAY_COUNT = 30;

const RETENTION_MS = RETENTION_DAY_COUNT * 24 * 60 * 60 * 1000;
const SELECT_ENTRIES = `SELECT entry_id, reason, removed_at, ${ITEM_COLUMNS} FROM recently_deleted`;
const IN_LIST = "IN (SELECT value FROM json_each(?))";

export type RemovalReason = "deleted" | "replaced";

export interface DeletedEntry {
    entryId: number;
    reason: RemovalReason;
    /** In ms. */
    expiresAt: number;
    /** The item as it was before it was deleted or replaced. */
    item: Item;
}

type EntryRow = ItemRow & { entry_id: number; reason: RemovalReason; removed_at: number };

function convertEntryRow(row: EntryRow): DeletedEntry {
    const expiresAt = row.removed_at + RETENTION_MS;
    return { entryId: row.entry_id, reason: row.reason, expiresAt, item: convertItemRow(row) };
}

async function readEntriesBy(reader: Reader, column: string, values: readonly SqlValue[]): Promise<DeletedEntry[]> {
    const entries: DeletedEntry[] = [];
    await processInBatches(values, BATCH_SIZE, async (batch) => {
        const sql = `${SELECT_ENTRIES} WHERE ${column} ${IN_LIST} ORDER BY entry_id`;
        entries.push(...(await reader.query<EntryRow>(sql, [JSON.stringify(batch)])).map(convertEntryRow));
    });
    return entries;
}

/** Deletes the entries that satisfy `condition`, and schedules the erasure of their bytes. */
async function eraseEntriesWhere(transaction: Transaction, condition: string, parameters: SqlValue[]): Promise<void> {
    await transaction.run(`DELETE FROM recently_deleted WHERE ${condition}`, parameters);
    if ((await queryCount(transaction, "SELECT changes() AS count")) > 0) {
        await scheduleErasure(transaction);
    }
}

/** Reads a page of entries, most recently removed first. */
export async function listDeletedEntries(reader: Reader, cursor: number | null): Promise<Page<DeletedEntry, number>> {
    const rows = await reader.query<EntryRow>(
        `${SELECT_ENTRIES} WHERE entry_id < ? ORDER BY entry_id DESC LIMIT ${PAGE_SIZE + 1}`,
        [cursor ?? Number.MAX_SAFE_INTEGER],
    );
    return buildPage(rows, convertEntryRow, (row) => row.entry_id);
}

/** Counts the entries. */
export function countDeletedEntries(reader: Reader): Promise<number> {
    return queryCount(reader, "SELECT count(*) AS count FROM recently_deleted");
}

/** Reads the entries with these `entryIds`. */
export function readDeletedEntries(reader: Reader, entryIds: readonly number[]): Promise<DeletedEntry[]> {
    return readEntriesBy(reader, "entry_id", entryIds);
}

/** Reads the entries that hold a version of an item in `itemIds`. */
export function readDeletedEntriesOfItems(reader: Reader, itemIds: readonly string[]): Promise<DeletedEntry[]> {
    return readEntriesBy(reader, "id", itemIds);
}

/** Reads the entries that hold a locked item. */
export async function readLockedEntries(reader: Reader): Promise<DeletedEntry[]> {
    return (await reader.query<EntryRow>(`${SELECT_ENTRIES} WHERE cipher IS NOT NULL`)).map(convertEntryRow);
}

/** Adds an entry for each of `items`, and returns the entry ids. */
export async function keepCopies(
    transaction: Transaction,
    items: readonly Item[],
    reason: RemovalReason,
): Promise<number[]> {
    if (items.length === 0) {
        return [];
    }
    const values = items.map(({ id, text, tags, cipher, createdAt, updatedAt, doneAt }) => {
        return [id, text, tags.join(" "), cipher, createdAt, updatedAt, doneAt];
    });
    const rows = await transaction.query<{ entry_id: number }>(
        `INSERT INTO recently_deleted (reason, removed_at, ${ITEM_COLUMNS})
         SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
         FROM json_each(?) RETURNING entry_id`,
        [reason, transaction.now, JSON.stringify(values)],
    );
    // RETURNING gives rows in no defined order.
    return rows.map((row) => row.entry_id).sort((first, second) => first - second);
}

/** Stores the cipher of each of `entries` after a password change. */
export async function updateEntryCiphers(transaction: Transaction, entries: readonly DeletedEntry[]): Promise<void> {
    await transaction.run(
        "UPDATE recently_deleted SET cipher = value ->> 1 FROM json_each(?) WHERE entry_id = value ->> 0",
        [JSON.stringify(entries.map((entry) => [entry.entryId, entry.item.cipher]))],
    );
}

/** Removes entries whose content is live again, and therefore needs no erasure. */
export async function removeRestoredEntries(transaction: Transaction, entryIds: readonly number[]): Promise<void> {
    await transaction.run(`DELETE FROM recently_deleted WHERE entry_id ${IN_LIST}`, [JSON.stringify(entryIds)]);
}

/** Erases the unlocked copies of the items in `itemIds`. */
export async function deleteUnlockedCopies(transaction: Transaction, itemIds: readonly string[]): Promise<void> {
    if (itemIds.length > 0) {
        await eraseEntriesWhere(transaction, `cipher IS NULL AND id ${IN_LIST}`, [JSON.stringify(itemIds)]);
    }
}

/** Erases one entry: "Delete forever". */
export function eraseEntry(transaction: Transaction, entryId: number): Promise<void> {
    return eraseEntriesWhere(transaction, "entry_id = ?", [entryId]);
}

/** Erases every entry: "Empty". */
export function eraseAllEntries(transaction: Transaction): Promise<void> {
    return eraseEntriesWhere(transaction, "true", []);
}

/** Returns whether `eraseExpiredEntries` has anything to erase at `now`. */
export async function hasExpiredEntries(reader: Reader, now: number): Promise<boolean> {
    return (
        (await reader.query("SELECT 1 FROM recently_deleted WHERE removed_at <= ? LIMIT 1", [now - RETENTION_MS]))
            .length > 0
    );
}

/** Erases the entries that are older than the retention period. */
export function eraseExpiredEntries(transaction: Transaction): Promise<void> {
    return eraseEntriesWhere(transaction, "removed_at <= ?", [transaction.now - RETENTION_MS]);
}
