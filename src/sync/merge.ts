import { processInBatches, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { compareItemVersions, computeItemVersion } from "@/models/item-version";
import { countItems, readItemsById } from "@/storage/item-queries";
import { writeSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";
import type { Transaction } from "@/storage/transaction";
import { writeItems } from "@/storage/write-items";

import type { MergeResult } from "./sync-state";

/** Small, because a comparison hashes two texts of up to 100,000 characters. */
const COMPARISON_BATCH_SIZE = 10;

type Changes = Omit<MergeResult, "unchangedCount" | "replacedCount">;

function recordChange(changes: Changes, stored: Item | undefined, incoming: Item): void {
    const wasLive = stored !== undefined && stored.deletedAt === null;
    if (incoming.deletedAt !== null) {
        changes.deletedCount += Number(wasLive);
    } else if (!wasLive) {
        changes.addedCount += 1;
    } else {
        changes.updatedCount += 1;
        changes.lockedCount += Number(incoming.locked && !stored.locked);
        if (stored.locked && !incoming.locked) {
            changes.unlockedItemIds.push(incoming.id);
        }
    }
}

function isNewer({ crypto }: Transaction, incoming: Item, stored: Item): boolean {
    return compareItemVersions(computeItemVersion(incoming, crypto), computeItemVersion(stored, crypto)) > 0;
}

/** Stores, in one transaction, those of the validated `items` that win against the rows as they are then. */
export function mergeItems(store: Store, items: readonly Item[], onProgress: ProgressListener): Promise<MergeResult> {
    return store.write(async (transaction) => {
        const changes: Changes = {
            addedCount: 0,
            updatedCount: 0,
            deletedCount: 0,
            lockedCount: 0,
            unlockedItemIds: [],
        };
        const newerItems: Item[] = [];
        const storedItems = await readItemsById(
            transaction,
            items.map((item) => item.id),
        );
        await processInBatches(items, COMPARISON_BATCH_SIZE, (batch) => {
            for (const item of batch) {
                const stored = storedItems.get(item.id);
                if (stored === undefined || isNewer(transaction, item, stored)) {
                    newerItems.push(item);
                    recordChange(changes, stored, item);
                }
            }
        });
        const { entryIds } = await writeItems(transaction, newerItems, { isMerge: true, onProgress });
        await writeSetting(transaction, "lastSyncAt", transaction.now);
        const unchangedCount = (await countItems(transaction)) - changes.addedCount - changes.updatedCount;
        return { ...changes, unchangedCount, replacedCount: entryIds.replaced.length };
    });
}
