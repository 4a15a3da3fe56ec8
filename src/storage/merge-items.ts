import { processInBatches, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { isSameItem, mergeItems } from "@/models/item-merge";
import { isTwinTombstone } from "@/models/twins";

import { readItemsById } from "./item-queries";
import { BATCH_SIZE } from "./item-rows";
import type { Transaction } from "./transaction";
import { writeItems } from "./write-items";

/** What a merge changed on this device. */
export interface MergeOutcome {
    addedCount: number;
    updatedCount: number;
    deletedCount: number;
    /** The replaced versions that are now earlier versions. */
    replacedCount: number;
    /** Of the updated items, those that became locked. */
    lockedCount: number;
    /** Of the updated items, those whose lock was removed. */
    unlockedItemIds: string[];
    /** The items whose replaced version became a conflict. */
    conflictItemIds: string[];
}

function recordChange(outcome: MergeOutcome, stored: Item | undefined, merged: Item): void {
    const wasLive = stored !== undefined && stored.deletedAt === null;
    if (merged.deletedAt !== null) {
        outcome.deletedCount += Number(wasLive && !isTwinTombstone(merged));
    } else if (!wasLive) {
        outcome.addedCount += 1;
    } else {
        outcome.updatedCount += 1;
        outcome.lockedCount += Number(merged.locked && !stored.locked);
        if (stored.locked && !merged.locked) {
            outcome.unlockedItemIds.push(merged.id);
        }
    }
}

/** Merges valid `items`, with distinct ids, into the stored ones, and files each version that they replace. */
export async function mergeIncomingItems(
    transaction: Transaction,
    items: readonly Item[],
    onProgress?: ProgressListener,
): Promise<MergeOutcome> {
    const outcome: MergeOutcome = {
        addedCount: 0,
        updatedCount: 0,
        deletedCount: 0,
        replacedCount: 0,
        lockedCount: 0,
        unlockedItemIds: [],
        conflictItemIds: [],
    };
    const storedItems = await readItemsById(
        transaction,
        items.map((item) => item.id),
    );
    const changedItems: Item[] = [];
    await processInBatches(items, BATCH_SIZE, (batch) => {
        for (const item of batch) {
            const stored = storedItems.get(item.id);
            const merged = stored === undefined ? item : mergeItems(stored, item);
            if (stored === undefined || !isSameItem(stored, merged)) {
                changedItems.push(merged);
                recordChange(outcome, stored, merged);
            }
        }
    });
    const { earlier, conflict } = await writeItems(transaction, changedItems, {
        isMerge: true,
        storedItems,
        onProgress,
    });
    return {
        ...outcome,
        replacedCount: earlier.length,
        conflictItemIds: [...new Set(conflict.map((item) => item.id))],
    };
}
