import { processInBatches, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { findDisposition } from "@/models/history";
import { readDeletedEntriesOfItems } from "@/storage/history-queries";
import { readItemsById } from "@/storage/item-queries";
import { BATCH_SIZE } from "@/storage/item-rows";
import { mergeIncomingItems } from "@/storage/merge-items";
import type { Reader, Transaction } from "@/storage/transaction";

import type { ExportEntry } from "./export-entry";
import { restoreOverLiveItem, restoreOverTombstone, type RestoreOptions } from "./restore-rules";

/** Each entry with a known id is in exactly one of the first four counts. */
export interface RestoreCounts {
    updatedCount: number;
    /** Deleted on this device, and coming back. */
    restoredCount: number;
    unchangedCount: number;
    /** Older than this device's copy, which stays. */
    olderCount: number;
    /** Of the updated items, those whose replaced version becomes a conflict. */
    conflictCount: number;
    /** Of the updated and restored items, those that lose their lock. */
    unlockedCount: number;
}

export interface RestorePlan {
    /** The entries with no id, or one that the store has never held. The plan does nothing with them. */
    unknownEntries: ExportEntry[];
    /** The new versions of the updated and restored items. */
    changedItems: Item[];
    counts: RestoreCounts;
}

function addChangedItem(plan: RestorePlan, stored: Item, item: Item): void {
    plan.changedItems.push(item);
    plan.counts.conflictCount += Number(findDisposition(stored, item) === "conflict");
    plan.counts.unlockedCount += Number(stored.locked && !item.locked);
}

/** Returns the latest Recently deleted copy of each tombstone in `storedItems`, by item id. */
async function readDeletedCopies(reader: Reader, storedItems: Map<string, Item>): Promise<Map<string, Item>> {
    const deletedIds = [...storedItems.values()].filter((item) => item.deletedAt !== null).map((item) => item.id);
    const entries = await readDeletedEntriesOfItems(reader, deletedIds);
    // Entries arrive oldest first, so the map keeps the last deletion of each item.
    return new Map(entries.map(({ item }) => [item.id, item]));
}

async function planBatch(
    reader: Reader,
    entries: readonly ExportEntry[],
    options: RestoreOptions,
    plan: RestorePlan,
): Promise<void> {
    const ids = entries.map((entry) => entry.id).filter((id) => id !== null);
    const storedItems = await readItemsById(reader, ids);
    const deletedCopies = await readDeletedCopies(reader, storedItems);
    for (const entry of entries) {
        const stored = entry.id === null ? undefined : storedItems.get(entry.id);
        if (stored === undefined) {
            plan.unknownEntries.push(entry);
        } else if (stored.deletedAt === null) {
            const restore = restoreOverLiveItem(entry, stored, options);
            plan.counts[`${restore.outcome}Count`] += 1;
            if (restore.outcome === "updated") {
                addChangedItem(plan, stored, restore.item);
            }
        } else {
            const item = restoreOverTombstone(entry, stored, deletedCopies.get(stored.id), options);
            plan.counts.restoredCount += 1;
            addChangedItem(plan, stored, item);
        }
    }
}

/** Decides what the `entries` with a known id do to the store as `reader` sees it. `onProgress` counts entries. */
export async function planRestore(
    reader: Reader,
    entries: readonly ExportEntry[],
    options: RestoreOptions,
    onProgress?: ProgressListener,
): Promise<RestorePlan> {
    const counts = {
        updatedCount: 0,
        restoredCount: 0,
        unchangedCount: 0,
        olderCount: 0,
        conflictCount: 0,
        unlockedCount: 0,
    };
    const plan: RestorePlan = { unknownEntries: [], changedItems: [], counts };
    await processInBatches(entries, BATCH_SIZE, async (batch, startIndex) => {
        await planBatch(reader, batch, options, plan);
        onProgress?.(startIndex + batch.length, entries.length);
    });
    return plan;
}

/** Stores the changes of `plan`, which was made in the same `transaction`. `onProgress` counts changed items. */
export async function writeRestore(
    transaction: Transaction,
    plan: RestorePlan,
    onProgress?: ProgressListener,
): Promise<void> {
    // A file lists the newest item first, and items with equal times keep the order in which they are written.
    await mergeIncomingItems(transaction, [...plan.changedItems].reverse(), onProgress);
}
