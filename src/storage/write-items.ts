import { processInBatches, type ProgressListener } from "@/models/batches";
import { getKeyCreatedAt } from "@/models/cipher-layout";
import type { Item } from "@/models/item";

import { scheduleErasure } from "./erasure";
import { readItemsById } from "./item-queries";
import { BATCH_SIZE } from "./item-rows";
import { deleteItemRows, insertItemRows } from "./item-tables";
import { deleteUnlockedCopies, keepCopies, type RemovalReason } from "./recently-deleted";
import { updateTagCounts } from "./tag-counts";
import type { Transaction } from "./transaction";

const CHARACTERS_PER_WEIGHT_UNIT = 500;

export interface WriteOptions {
    /** Set by sync and import: text that the write replaces is kept in Recently deleted. */
    isMerge?: boolean;
    onProgress?: ProgressListener;
    /** The stored versions of exactly the written items, by id, when the caller has read them in this transaction. */
    storedItems?: ReadonlyMap<string, Item>;
}

export interface WriteResult {
    /** The Recently deleted entries that the write created, by reason. */
    entryIds: Record<RemovalReason, number[]>;
}

/** A typical item weighs about 1 and a long one more, which bounds both the rows and the text in one statement. */
function getWeight(item: Item | undefined): number {
    return item === undefined ? 0 : 1 + (item.cipher ?? item.text).length / CHARACTERS_PER_WEIGHT_UNIT;
}

/** A password change gives a cipher of equal length under another key, and leaves `updatedAt` unchanged. */
function isKeyChange(previous: Item, next: Item): boolean {
    return (
        previous.updatedAt === next.updatedAt &&
        previous.cipher?.length === next.cipher?.length &&
        getKeyCreatedAt(previous.cipher) !== getKeyCreatedAt(next.cipher)
    );
}

/** Returns why `previous` belongs in Recently deleted when `next` replaces it, or null. */
function findRemovalReason(previous: Item, next: Item, isMerge: boolean): RemovalReason | null {
    if (previous.deletedAt !== null) {
        return null;
    }
    if (next.deletedAt !== null) {
        return "deleted";
    }
    const isTextReplaced = previous.text !== next.text || previous.cipher !== next.cipher;
    const becomesLocked = next.locked && !previous.locked;
    return isMerge && isTextReplaced && !becomesLocked && !isKeyChange(previous, next) ? "replaced" : null;
}

/** Keeps in Recently deleted, or erases, what `items` replace. Adds the new entries to `result`. */
async function retireVersions(
    transaction: Transaction,
    items: readonly Item[],
    previousItems: ReadonlyMap<string, Item>,
    isMerge: boolean,
    result: WriteResult,
): Promise<void> {
    const removedItems: Record<RemovalReason, Item[]> = { deleted: [], replaced: [] };
    const newlyLockedIds: string[] = [];
    let hadPlaintext = false;
    for (const item of items) {
        const previous = previousItems.get(item.id);
        if (previous === undefined) {
            continue;
        }
        const reason = findRemovalReason(previous, item, isMerge);
        if (reason !== null) {
            removedItems[reason].push(previous);
        }
        if (item.locked && !previous.locked) {
            newlyLockedIds.push(item.id);
            hadPlaintext ||= previous.text !== "";
        }
    }

    for (const reason of ["deleted", "replaced"] as const) {
        result.entryIds[reason].push(...(await keepCopies(transaction, removedItems[reason], reason)));
    }
    await deleteUnlockedCopies(transaction, newlyLockedIds);
    if (hadPlaintext) {
        await scheduleErasure(transaction);
    }
}

/**
 * Stores valid `items` (live or tombstones, with distinct ids) over any stored versions. Every change to an item
 * passes through here, which maintains the indexes, Recently deleted, and the erasure of newly locked text.
 */
export async function writeItems(
    transaction: Transaction,
    items: readonly Item[],
    { isMerge = false, onProgress, storedItems }: WriteOptions = {},
): Promise<WriteResult> {
    const result: WriteResult = { entryIds: { deleted: [], replaced: [] } };
    const previousItems =
        storedItems ??
        (await readItemsById(
            transaction,
            items.map((item) => item.id),
        ));
    const replacedItems = [...previousItems.values()];
    const tagIds = await updateTagCounts(transaction, replacedItems, items);
    await deleteItemRows(transaction, replacedItems);

    async function writeBatch(batch: Item[], startIndex: number): Promise<void> {
        await insertItemRows(transaction, batch, tagIds);
        await retireVersions(transaction, batch, previousItems, isMerge, result);
        onProgress?.(startIndex + batch.length, items.length);
    }
    await processInBatches(items, BATCH_SIZE, writeBatch, (item) =>
        Math.max(getWeight(item), getWeight(previousItems.get(item.id))),
    );
    return result;
}
