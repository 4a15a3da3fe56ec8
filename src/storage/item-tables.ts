import { mapInBatches, processInBatches, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";

import { IN_JSON_LIST, insertRows, updateAndReadRows } from "./bulk-sql";
import { getTextWeight, indexTexts, unindexTexts } from "./item-indexes";
import { BATCH_SIZE, buildMutableColumns, buildStoredItemRow, buildTombstoneRow, CURSOR_COLUMN } from "./item-rows";
import { allocateSortKeys } from "./sort-keys";
import {
    createTagIndexChanges,
    recordTagDifference,
    recordTags,
    updateTagIndex,
    type TagIndexChanges,
} from "./tag-index";
import type { Transaction } from "./transaction";

/** Each batch adds a segment to the text index, and merging small ones would put an import over its budget. */
const WRITE_BATCH_SIZE = 2 * BATCH_SIZE;

/** A new version of an item, live or a tombstone, with the stored version that it replaces, if there is one. */
export interface ItemWrite {
    previous: Item | undefined;
    next: Item;
}

/** The state of one call of `replaceItemRows`. */
interface RowWriter {
    transaction: Transaction;
    tagChanges: TagIndexChanges;
}

/** A write over a stored version. */
export type Replacement = ItemWrite & { previous: Item };

type KeyRow = { id: string; cursor: string };

function serializeIds(items: readonly Item[]): string {
    return JSON.stringify(items.map((item) => item.id));
}

function isLive(item: Item): boolean {
    return item.deletedAt === null;
}

function isTombstone(item: Item): boolean {
    return item.deletedAt !== null;
}

/** Returns whether a change keeps the sort key and the indexed text, as a key change and a merged tag change do. */
function canUpdateInPlace(change: ItemWrite): change is Replacement {
    const { previous, next } = change;
    if (previous === undefined || isTombstone(previous) || isTombstone(next)) {
        return false;
    }
    const hasSameDates = previous.updatedAt === next.updatedAt && previous.createdAt === next.createdAt;
    return hasSameDates && previous.text === next.text && previous.title === next.title;
}

async function deleteLiveItems({ transaction, tagChanges }: RowWriter, items: readonly Item[]): Promise<void> {
    if (items.length === 0) {
        return;
    }
    const rows = await transaction.query<{ cursor: string; tags: string }>(
        `DELETE FROM items WHERE id ${IN_JSON_LIST} RETURNING ${CURSOR_COLUMN}, tags`,
        [serializeIds(items)],
    );
    rows.forEach((row) => recordTags(tagChanges.removed, row.tags.split(" "), row.cursor));
    await unindexTexts(
        transaction,
        rows.map((row) => row.cursor),
    );
}

async function insertLiveItems({ transaction, tagChanges }: RowWriter, items: readonly Item[]): Promise<void> {
    if (items.length === 0) {
        return;
    }
    const entries = await allocateSortKeys(transaction, items);
    const rows = await mapInBatches(entries, BATCH_SIZE, ({ sortKey, item }) =>
        buildStoredItemRow(sortKey, item, transaction.crypto),
    );
    await insertRows(transaction, "items", rows);
    await indexTexts(
        transaction,
        entries.map(({ sortKey, item }) => ({ sortKey, title: item.title, text: item.text })),
    );
    entries.forEach(({ sortKey, item }) => recordTags(tagChanges.added, item.tags, sortKey));
}

async function updateLiveItems({ transaction, tagChanges }: RowWriter, changes: readonly Replacement[]): Promise<void> {
    const rows = await mapInBatches(changes, BATCH_SIZE, ({ next }) => buildMutableColumns(next, transaction.crypto));
    const keyRows = await updateAndReadRows<KeyRow>(transaction, "items", rows, `id, ${CURSOR_COLUMN}`);
    const sortKeys = new Map(keyRows.map((row) => [row.id, row.cursor]));
    for (const { previous, next } of changes) {
        recordTagDifference(tagChanges, sortKeys.get(next.id) as string, previous.tags, next.tags);
    }
}

async function replaceTombstones(transaction: Transaction, previousItems: Item[], nextItems: Item[]): Promise<void> {
    if (previousItems.length > 0) {
        await transaction.run(`DELETE FROM tombstones WHERE id ${IN_JSON_LIST}`, [serializeIds(previousItems)]);
    }
    const rows = nextItems.map((item) => buildTombstoneRow(item, transaction.crypto));
    await insertRows(transaction, "tombstones", rows);
}

async function writeBatch(writer: RowWriter, changes: readonly ItemWrite[]): Promise<void> {
    const updates: Replacement[] = [];
    const removedItems: Item[] = [];
    const insertedItems: Item[] = [];
    for (const change of changes) {
        if (canUpdateInPlace(change)) {
            updates.push(change);
            continue;
        }
        insertedItems.push(change.next);
        if (change.previous !== undefined) {
            removedItems.push(change.previous);
        }
    }
    await updateLiveItems(writer, updates);
    await deleteLiveItems(writer, removedItems.filter(isLive));
    await insertLiveItems(writer, insertedItems.filter(isLive));
    await replaceTombstones(writer.transaction, removedItems.filter(isTombstone), insertedItems.filter(isTombstone));
}

/**
 * Stores `changes`, whose ids are distinct, and maintains every index. Keeps no history and schedules no erasure:
 * `writeItems` does both.
 */
export async function replaceItemRows(
    transaction: Transaction,
    changes: readonly ItemWrite[],
    onProgress?: ProgressListener,
): Promise<void> {
    const writer = { transaction, tagChanges: createTagIndexChanges() };
    await processInBatches(
        changes,
        WRITE_BATCH_SIZE,
        async (batch, startIndex) => {
            await writeBatch(writer, batch);
            onProgress?.(startIndex + batch.length, changes.length);
        },
        ({ next }) => getTextWeight(next.cipher ?? next.text),
    );
    await updateTagIndex(transaction, writer.tagChanges);
}
