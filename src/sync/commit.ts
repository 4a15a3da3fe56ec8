import type { ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { readChangeCounters, recordCopy } from "@/storage/change-log";
import { excludeFromImportUndo } from "@/storage/imports";
import { countItems } from "@/storage/item-queries";
import { mergeIncomingItems } from "@/storage/merge-items";
import { writeSetting } from "@/storage/settings";
import { readStoreDigest } from "@/storage/sync-queries";
import type { Transaction } from "@/storage/transaction";

import type { SyncCounts } from "./sync-state";
import { resolveTwins } from "./twins";

/** What travelled in one session. */
export interface Transfer {
    /** Validated, with distinct ids. */
    receivedItems: readonly Item[];
    sentIds: readonly string[];
}

/** This device after its merge. */
export interface SyncCommit {
    counts: SyncCounts;
    unlockedItemIds: string[];
    digest: string;
    changeNumber: number;
}

/** Merges the received items into the rows as they are now. */
export async function commitTransfer(
    transaction: Transaction,
    { receivedItems, sentIds }: Transfer,
    onProgress: ProgressListener,
): Promise<SyncCommit> {
    const { items, pairCount, adoptedCount, keptIds } = await resolveTwins(transaction, receivedItems, sentIds);
    await excludeFromImportUndo(transaction, keptIds);
    const outcome = await mergeIncomingItems(transaction, items, onProgress);
    await writeSetting(transaction, "lastSyncAt", transaction.now);
    const addedCount = outcome.addedCount - adoptedCount;
    return {
        counts: {
            addedCount,
            updatedCount: outcome.updatedCount,
            unchangedCount: (await countItems(transaction)) - addedCount - outcome.updatedCount,
            deletedCount: outcome.deletedCount,
            replacedCount: outcome.replacedCount,
            lockedCount: outcome.lockedCount,
            unlockedCount: outcome.unlockedItemIds.length,
            conflictCount: outcome.conflictItemIds.length,
            duplicateCount: pairCount,
        },
        unlockedItemIds: outcome.unlockedItemIds,
        digest: await readStoreDigest(transaction, transaction.crypto),
        changeNumber: (await readChangeCounters(transaction)).changeNumber,
    };
}

/** Counts the sync as a backup when the peer's digest shows that it holds all that `commit` does. */
export async function recordPeerCopy(transaction: Transaction, commit: SyncCommit, peerDigest: string): Promise<void> {
    if (peerDigest === commit.digest) {
        await recordCopy(transaction, "sync", commit.changeNumber);
    }
}
