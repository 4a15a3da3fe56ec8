import { processInBatches, type ProgressListener } from "@/models/batches";
import type { Conflict } from "@/models/history";
import { isSameContent, type Item, type ItemContent } from "@/models/item";
import { joinHistories, reviseItem, reviveItem } from "@/models/item-changes";
import { UserError } from "@/models/user-error";

import { scheduleErasure } from "./erasure";
import { insertHistoryEntries, removeHistoryEntries } from "./history";
import { readConflicts } from "./history-queries";
import { prepareContent } from "./item-actions";
import { BATCH_SIZE } from "./item-rows";
import type { Store } from "./store";
import type { Transaction } from "./transaction";
import { writeItems } from "./write-items";

/** How a conflict ends. */
export interface Resolution {
    /** What the item becomes. Omitted to keep the version in use. */
    content?: ItemContent;
    /** Encrypts an unlocked version that a locked result leaves over. Without it, that version is erased. */
    encryptText?(text: string): Promise<string>;
}

/** A side of a conflict that was not chosen, with what its item became. */
interface UnchosenVersion {
    version: Item;
    result: Item;
}

function lockVersion(version: Item, cipher: string): Item {
    return { ...version, text: "", locked: true, cipher };
}

/** Returns the item with `content`, as an edit that follows both sides of `conflict`. */
function buildResolvedItem({ currentItem, item }: Conflict, content: ItemContent, transaction: Transaction): Item {
    const base =
        currentItem.deletedAt === null ? joinHistories(currentItem, item) : reviveItem(currentItem, item, transaction);
    return reviseItem(base, content, transaction);
}

/** Keeps the versions that were not chosen, under their item or in Recently deleted. Erases a locked item's plaintext. */
async function storeUnchosenVersions(transaction: Transaction, pairs: readonly UnchosenVersion[]): Promise<void> {
    const earlierVersions: Item[] = [];
    const deletedVersions: Item[] = [];
    let needsErasure = false;
    for (const { version, result } of pairs) {
        if (result.locked && !version.locked) {
            needsErasure = true;
        } else if (result.deletedAt === null) {
            earlierVersions.push(version);
        } else {
            deletedVersions.push(version);
        }
    }
    await insertHistoryEntries(transaction, "earlier", earlierVersions);
    await insertHistoryEntries(transaction, "deleted", deletedVersions);
    if (needsErasure) {
        await scheduleErasure(transaction);
    }
}

/** Ends one conflict. Returns whether the item changed, in which case the other device needs another sync. */
export function resolveConflict(
    store: Store,
    entryId: number,
    { content, encryptText }: Resolution = {},
): Promise<boolean> {
    return store.write(async (transaction) => {
        const [conflict] = await readConflicts(transaction, [entryId]);
        if (conflict === undefined) {
            throw new UserError("conflict-not-found", "This note has already been reviewed.");
        }
        const { currentItem, item: otherItem } = conflict;
        const preparedContent = content === undefined ? currentItem : prepareContent(content);
        const isChanged = !isSameContent(currentItem, preparedContent);
        const result = isChanged ? buildResolvedItem(conflict, preparedContent, transaction) : currentItem;
        await removeHistoryEntries(transaction, [entryId]);
        if (isChanged) {
            // A live version in use is stored below. A deleted one is in Recently deleted, and `writeItems` moves it.
            await writeItems(transaction, [result], { keepsVersion: currentItem.deletedAt !== null });
        }

        const versions = [currentItem, otherItem].filter(
            (item) => item.deletedAt === null && !isSameContent(item, result),
        );
        const pairs: UnchosenVersion[] = [];
        for (const version of versions) {
            const needsLock = result.locked && !version.locked && encryptText !== undefined;
            const storedVersion = needsLock ? lockVersion(version, await encryptText(version.text)) : version;
            pairs.push({ version: storedVersion, result });
        }
        await storeUnchosenVersions(transaction, pairs);
        if (result.locked && !otherItem.locked) {
            await scheduleErasure(transaction);
        }
        return isChanged;
    });
}

/** Ends the conflicts in `entryIds` and changes no item: "Keep all in use". */
export function dismissConflicts(
    store: Store,
    entryIds: readonly number[],
    onProgress?: ProgressListener,
): Promise<void> {
    return store.write(async (transaction) => {
        await processInBatches(entryIds, BATCH_SIZE, async (batch, startIndex) => {
            const conflicts = await readConflicts(transaction, batch);
            await removeHistoryEntries(
                transaction,
                conflicts.map((conflict) => conflict.entryId),
            );
            const pairs = conflicts.map(({ item, currentItem }) => ({ version: item, result: currentItem }));
            await storeUnchosenVersions(transaction, pairs);
            onProgress?.(startIndex + batch.length, entryIds.length);
        });
    });
}
