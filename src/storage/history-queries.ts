import { processInBatches } from "@/models/batches";
import {
    RETENTION_MS,
    type Conflict,
    type ConflictCounts,
    type HistoryEntry,
    type HistoryKind,
} from "@/models/history";
import { buildTombstone } from "@/models/item";
import type { SqlValue } from "@/services/database";

import { IN_JSON_LIST } from "./bulk-sql";
import { readItemsById } from "./item-queries";
import { BATCH_SIZE, buildPage, convertItemRow, ITEM_COLUMNS, PAGE_SIZE, type ItemRow, type Page } from "./item-rows";
import { queryCount, type Reader } from "./transaction";

/** Takes the time of the oldest version that has expired as its parameter. */
export const EXPIRED_CONDITION = "kind <> 'conflict' AND replaced_at <= ?";

const SELECT_ENTRIES = `SELECT entry_id, replaced_at, is_unsynced, ${ITEM_COLUMNS} FROM item_history`;

type EntryRow = ItemRow & { entry_id: number; replaced_at: number; is_unsynced: number };

/** An entry of Recently deleted. */
export interface DeletedEntry extends HistoryEntry {
    /** True when this device deleted the item and no sync has sent a deletion since. */
    isUnsynced: boolean;
}

function convertEntryRow(row: EntryRow): DeletedEntry {
    const item = convertItemRow(row);
    return { entryId: row.entry_id, replacedAt: row.replaced_at, isUnsynced: row.is_unsynced === 1, item };
}

async function readEntries(reader: Reader, clauses: string, parameters: SqlValue[] = []): Promise<DeletedEntry[]> {
    return (await reader.query<EntryRow>(`${SELECT_ENTRIES} ${clauses}`, parameters)).map(convertEntryRow);
}

async function readDeletedEntriesBy(reader: Reader, column: string, values: readonly SqlValue[]) {
    const entries: DeletedEntry[] = [];
    await processInBatches(values, BATCH_SIZE, async (batch) => {
        // The unary plus keeps the planner from scanning every deleted entry through the index on kind.
        const clauses = `WHERE ${column} ${IN_JSON_LIST} AND +kind = 'deleted' ORDER BY entry_id`;
        entries.push(...(await readEntries(reader, clauses, [JSON.stringify(batch)])));
    });
    return entries;
}

/** Returns the entry with this `entryId` if it is of this `kind`, or null. */
export async function readHistoryEntry(
    reader: Reader,
    kind: HistoryKind,
    entryId: number,
): Promise<HistoryEntry | null> {
    const [entry] = await readEntries(reader, "WHERE entry_id = ? AND kind = ?", [entryId, kind]);
    return entry ?? null;
}

/** Reads a page of Recently deleted, most recently deleted first. */
export async function listDeletedEntries(reader: Reader, cursor: number | null): Promise<Page<DeletedEntry, number>> {
    const rows = await reader.query<EntryRow>(
        `${SELECT_ENTRIES} WHERE kind = 'deleted' AND entry_id < ? ORDER BY entry_id DESC LIMIT ${PAGE_SIZE + 1}`,
        [cursor ?? Number.MAX_SAFE_INTEGER],
    );
    return buildPage(rows, convertEntryRow, (row) => row.entry_id);
}

/** Counts the entries of Recently deleted. */
export function countDeletedEntries(reader: Reader): Promise<number> {
    return queryCount(reader, "SELECT count(*) AS count FROM item_history WHERE kind = 'deleted'");
}

/** Reads the entries of Recently deleted with these `entryIds`. */
export function readDeletedEntries(reader: Reader, entryIds: readonly number[]): Promise<DeletedEntry[]> {
    return readDeletedEntriesBy(reader, "entry_id", entryIds);
}

/** Reads the entries of Recently deleted that hold an item in `itemIds`. */
export function readDeletedEntriesOfItems(reader: Reader, itemIds: readonly string[]): Promise<DeletedEntry[]> {
    return readDeletedEntriesBy(reader, "id", itemIds);
}

/** Reads the earlier versions of an item, most recently replaced first. */
export function listEarlierVersions(reader: Reader, itemId: string): Promise<HistoryEntry[]> {
    return readEntries(reader, "WHERE id = ? AND kind = 'earlier' ORDER BY entry_id DESC", [itemId]);
}

/** Counts the earlier versions of an item. */
export function countEarlierVersions(reader: Reader, itemId: string): Promise<number> {
    return queryCount(reader, "SELECT count(*) AS count FROM item_history WHERE id = ? AND kind = 'earlier'", [itemId]);
}

/** Reads every locked entry: deleted items, earlier versions and conflicts. */
export function readLockedEntries(reader: Reader): Promise<HistoryEntry[]> {
    return readEntries(reader, "WHERE cipher IS NOT NULL");
}

/** Returns whether `eraseExpiredEntries` has anything to erase at `now`. */
export async function hasExpiredEntries(reader: Reader, now: number): Promise<boolean> {
    const sql = `SELECT 1 FROM item_history WHERE ${EXPIRED_CONDITION} LIMIT 1`;
    return (await reader.query(sql, [now - RETENTION_MS])).length > 0;
}

/** Reads the entry ids of the conflicts, oldest first. */
export async function listConflictIds(reader: Reader): Promise<number[]> {
    const sql = "SELECT entry_id FROM item_history WHERE kind = 'conflict' ORDER BY entry_id";
    return (await reader.query<{ entry_id: number }>(sql)).map((row) => row.entry_id);
}

/** Reads the conflicts with these `entryIds`, oldest first. */
export async function readConflicts(reader: Reader, entryIds: readonly number[]): Promise<Conflict[]> {
    const entries = await readEntries(
        reader,
        `WHERE entry_id ${IN_JSON_LIST} AND +kind = 'conflict' ORDER BY entry_id`,
        [JSON.stringify(entryIds)],
    );
    const itemIds = entries.map((entry) => entry.item.id);
    const currentItems = await readItemsById(reader, itemIds);
    // Only a repair can lose the stored version. The conflict then stands against its own tombstone.
    return entries.map((entry) => ({
        ...entry,
        currentItem: currentItems.get(entry.item.id) ?? buildTombstone(entry.item, entry.item.updatedAt),
    }));
}

/** Counts the items that have a conflict. */
export async function countConflicts(reader: Reader): Promise<ConflictCounts> {
    const [counts] = await reader.query<ConflictCounts>(
        `WITH conflicts AS (
             SELECT history.id, history.cipher IS NOT NULL AS was_locked, items.id IS NOT NULL AS is_live,
                    coalesce(tombstones.is_locked, items.cipher IS NOT NULL) AS is_locked
             FROM item_history AS history
             LEFT JOIN items ON items.id = history.id
             LEFT JOIN tombstones ON tombstones.id = history.id
             WHERE kind = 'conflict'
         )
         SELECT count(DISTINCT id) AS itemCount,
                count(DISTINCT id) FILTER (WHERE is_locked AND NOT was_locked) AS unlockedCopyCount,
                count(DISTINCT id) FILTER (WHERE was_locked AND is_live AND NOT is_locked) AS lostLockCount
         FROM conflicts`,
    );
    return counts ?? { itemCount: 0, unlockedCopyCount: 0, lostLockCount: 0 };
}
