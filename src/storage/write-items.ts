import { mapInBatches, processInBatches, type ProgressListener } from "@/models/batches";
import { findDisposition, isKeyChange, type Disposition } from "@/models/history";
import type { Item } from "@/models/item";

import { logItemChanges } from "./change-log";
import { eraseDraftsOfItems } from "./drafts";
import { scheduleErasure } from "./erasure";
import { eraseUnlockedVersions, insertHistoryEntries, removeHistoryEntries } from "./history";
import { readDeletedEntriesOfItems } from "./history-queries";
import { readItemsById } from "./item-queries";
import { BATCH_SIZE } from "./item-rows";
import { replaceItemRows } from "./item-tables";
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

interface Replacement {
    previous: Item;
    next: Item;
}

/** Takes the items that are live again out of Recently deleted. Returns each copy with the item that replaces it. */
async function takeDeletedCopies(
    transaction: Transaction,
    replacements: readonly Replacement[],
): Promise<Replacement[]> {
    const revivals = replacements.filter(
        ({ previous, next }) => previous.deletedAt !== null && next.deletedAt === null,
    );
    const revivedItems = new Map(revivals.map(({ next }) => [next.id, next]));
    const entries = await readDeletedEntriesOfItems(transaction, [...revivedItems.keys()]);
    const entryIds = entries.map((entry) => entry.entryId);
    await removeHistoryEntries(transaction, entryIds);
    return entries.map(({ item }) => ({ previous: item, next: revivedItems.get(item.id) as Item }));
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

/** Erases the plaintext of newly locked items, and the ciphers that a password change replaced. */
async function eraseExposedVersions(transaction: Transaction, replacements: readonly Replacement[]): Promise<void> {
    const lockedIds = replacements
        .filter(({ previous, next }) => next.locked && !previous.locked)
        .map(({ next }) => next.id);
    if (lockedIds.length > 0) {
        await eraseUnlockedVersions(transaction, lockedIds);
        await eraseDraftsOfItems(transaction, lockedIds);
    }
    if (lockedIds.length > 0 || replacements.some(({ previous, next }) => isKeyChange(previous, next))) {
        await scheduleErasure(transaction);
    }
}

/** Stores `items` over `storedItems` and keeps no history. Only a tag change, which replaces no version, stops here. */
export async function writeItemRows(
    transaction: Transaction,
    items: readonly Item[],
    storedItems: ReadonlyMap<string, Item>,
    onProgress?: ProgressListener,
): Promise<{ previous: Item | undefined; next: Item }[]> {
    const changes = await mapInBatches(items, BATCH_SIZE, (next) => ({ previous: storedItems.get(next.id), next }));
    // A sync that changes nothing must not make a backup due.
    if (changes.length > 0) {
        await replaceItemRows(transaction, changes, onProgress);
        await logItemChanges(transaction, items, storedItems);
    }
    return changes;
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
    const changes = await writeItemRows(transaction, items, previousItems, onProgress);

    const replacements = changes.filter((change): change is Replacement => change.previous !== undefined);
    const versions = await classifyVersions([...replacements, ...(await takeDeletedCopies(transaction, replacements))]);
    await insertHistoryEntries(transaction, "deleted", versions.deleted, { isUnsynced: !isMerge });
    await insertHistoryEntries(transaction, "earlier", keepsVersion ? versions.earlier : []);
    await insertHistoryEntries(transaction, "conflict", versions.conflict);
    await eraseExposedVersions(transaction, replacements);
    return versions;
}
