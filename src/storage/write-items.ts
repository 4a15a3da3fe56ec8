import { mapInBatches, processInBatches, type ProgressListener } from "@/models/batches";
import { findDisposition, isKeyChange, type Disposition } from "@/models/history";
import type { Item } from "@/models/item";
import { isTwinTombstone } from "@/models/twins";

import { logItemChanges } from "./change-log";
import { eraseDraftsOfItems } from "./drafts";
import { scheduleErasure } from "./erasure";
import { eraseUnlockedVersions, insertHistoryEntries, removeHistoryEntries } from "./history";
import { readDeletedEntriesOfItems } from "./history-queries";
import { readItemsById } from "./item-queries";
import { BATCH_SIZE } from "./item-rows";
import { replaceItemRows, type Replacement } from "./item-tables";
import type { Transaction } from "./transaction";

export interface WriteOptions {
    /** Set when the items come from another device, by sync or import. */
    isMerge?: boolean;
    /** False keeps no earlier version of the replaced items. */
    keepsVersion?: boolean;
    onProgress?: ProgressListener;
    /** The stored versions of the written items, by id, when the caller has read them in this transaction. */
    storedItems?: ReadonlyMap<string, Item>;
}

/** The versions that a write replaced, by what became of them. */
export type ReplacedVersions = Record<Disposition, Item[]>;

function addsLock({ previous, next }: Replacement): boolean {
    return next.locked && !previous.locked;
}

/**
 * Removes the copies that cannot stay in Recently deleted: their item is live again, or they are the plaintext of an
 * item whose tombstone is now locked. Returns each copy with the version that replaces it.
 */
async function takeDeletedCopies(
    transaction: Transaction,
    replacements: readonly Replacement[],
): Promise<Replacement[]> {
    const nextItems = new Map<string, Item>();
    for (const { previous, next } of replacements) {
        if (previous.deletedAt !== null && (next.deletedAt === null || next.locked)) {
            nextItems.set(next.id, next);
        }
    }
    const copies: Replacement[] = [];
    const entryIds: number[] = [];
    for (const { entryId, item } of await readDeletedEntriesOfItems(transaction, [...nextItems.keys()])) {
        const copy = { previous: item, next: nextItems.get(item.id) as Item };
        if (copy.next.deletedAt === null || addsLock(copy)) {
            copies.push(copy);
            entryIds.push(entryId);
        }
    }
    await removeHistoryEntries(transaction, entryIds);
    return copies;
}

async function classifyVersions(replacements: readonly Replacement[]): Promise<ReplacedVersions> {
    const versions: ReplacedVersions = { dropped: [], erased: [], deleted: [], earlier: [], conflict: [] };
    await processInBatches(replacements, BATCH_SIZE, (batch) => {
        for (const { previous, next } of batch) {
            versions[findDisposition(previous, next)].push(previous);
        }
    });
    return versions;
}

/** A dropped twin's text lives on in the other twin, which another device may have locked since. */
function needsErasure(replacement: Replacement): boolean {
    const { previous, next } = replacement;
    return addsLock(replacement) || isKeyChange(previous, next) || isTwinTombstone(next);
}

/** Erases the plaintext of newly locked items, and the ciphers that a password change replaced. */
async function eraseExposedVersions(transaction: Transaction, replacements: readonly Replacement[]): Promise<void> {
    const lockedIds = replacements.filter(addsLock).map(({ next }) => next.id);
    if (lockedIds.length > 0) {
        await eraseUnlockedVersions(transaction, lockedIds);
        await eraseDraftsOfItems(transaction, lockedIds);
    }
    if (replacements.some(needsErasure)) {
        await scheduleErasure(transaction);
    }
}

/**
 * Stores valid `items` (live or tombstones, with distinct ids) over any stored versions. Each replaced version goes
 * where `findDisposition` says: to Recently deleted, the earlier versions or the conflicts, or off the disk.
 */
export async function writeItems(
    transaction: Transaction,
    items: readonly Item[],
    { isMerge = false, keepsVersion = true, onProgress, storedItems }: WriteOptions = {},
): Promise<ReplacedVersions> {
    const ids = items.map((item) => item.id);
    const previousItems = storedItems ?? (await readItemsById(transaction, ids));
    const writes = await mapInBatches(items, BATCH_SIZE, (next) => ({ previous: previousItems.get(next.id), next }));
    // A sync that changes nothing must not make a backup due.
    if (writes.length > 0) {
        await replaceItemRows(transaction, writes, onProgress);
        await logItemChanges(transaction, items, previousItems);
    }

    const replacements = writes.filter((write): write is Replacement => write.previous !== undefined);
    const deletedCopies = await takeDeletedCopies(transaction, replacements);
    const versions = await classifyVersions([...replacements, ...deletedCopies]);
    await insertHistoryEntries(transaction, "deleted", versions.deleted, { isUnsynced: !isMerge });
    await insertHistoryEntries(transaction, "earlier", keepsVersion ? versions.earlier : []);
    await insertHistoryEntries(transaction, "conflict", versions.conflict);
    await eraseExposedVersions(transaction, replacements);
    return versions;
}
