import { mapInBatches, type ProgressListener } from "@/models/batches";
import {
    buildItem,
    getNextTimestamp,
    isSameContent,
    validateContent,
    type Item,
    type ItemContent,
} from "@/models/item";
import { buildDeletion, changeDone, reviseItem, reviveItem } from "@/models/item-changes";
import { parseTags } from "@/models/tags";
import { normalizeText } from "@/models/text";
import { UserError } from "@/models/user-error";

import { readNewestDeletedEntryIds, removeHistoryEntries } from "./history";
import { readDeletedEntries, readDeletedEntriesOfItems, readHistoryEntry, type DeletedEntry } from "./history-queries";
import { readItem, readItemsById, readLiveItems } from "./item-queries";
import { BATCH_SIZE } from "./item-rows";
import type { Store } from "./store";
import type { Reader, Transaction } from "./transaction";
import { writeItems } from "./write-items";

export interface EditOptions {
    /** False for ticking a checkbox. */
    keepsVersion?: boolean;
    /** Set when the user has picked a due month. It reopens a done reminder, even if the month is the same. */
    reopensReminder?: boolean;
}

/** Returns `content` as it is stored. Throws `UserError` when it breaks a limit. */
export function prepareContent({ title = "", text, tags, cipher }: ItemContent): ItemContent {
    const content = { title: normalizeText(title).trim(), text: "", tags: parseTags(tags.join(" ")), cipher };
    if (cipher === null) {
        // Only a locked item has a title, so removing the lock makes it the first line.
        content.text = normalizeText(content.title === "" ? text : `${content.title}\n${text}`);
        content.title = "";
    }
    validateContent(content);
    return content;
}

/** Returns the live item with this `id`. Throws `UserError` when there is none. */
export async function requireItem(reader: Reader, id: string): Promise<Item> {
    const item = await readItem(reader, id);
    if (item === null) {
        throw new UserError("item-not-found", "This note no longer exists.");
    }
    return item;
}

/** Validates and stores a new item. */
export function createItem(store: Store, content: ItemContent): Promise<Item> {
    return store.write(async (transaction) => {
        const createdAt = getNextTimestamp(null, transaction.now);
        const item = buildItem(store.crypto.createUuid(), prepareContent(content), createdAt);
        await writeItems(transaction, [item], { storedItems: new Map() });
        return item;
    });
}

/** `editItem` inside a transaction that has read the live item `previous`. */
export async function writeEdit(
    transaction: Transaction,
    previous: Item,
    changes: Partial<ItemContent>,
    { keepsVersion, reopensReminder = false }: EditOptions = {},
): Promise<Item> {
    const content = prepareContent({ ...previous, ...changes });
    let item = isSameContent(previous, content) ? previous : reviseItem(previous, content, transaction);
    if (reopensReminder && item.doneAt !== null) {
        item = changeDone(item, false, transaction.now);
    }
    if (item !== previous) {
        await writeItems(transaction, [item], { keepsVersion, storedItems: new Map([[item.id, previous]]) });
    }
    return item;
}

/** Validates and stores an edit. Writes nothing when nothing changes. */
export function editItem(
    store: Store,
    id: string,
    changes: Partial<ItemContent>,
    options?: EditOptions,
): Promise<Item> {
    return store.write(async (transaction) =>
        writeEdit(transaction, await requireItem(transaction, id), changes, options),
    );
}

/**
 * Makes an earlier version the item's content, as an edit. `text` is the version's plaintext. An unlocked item stays
 * unlocked, because a lock would erase the version that this edit replaces.
 */
export function restoreEarlierVersion(store: Store, entryId: number, text: string): Promise<Item> {
    return store.write(async (transaction) => {
        const entry = await readHistoryEntry(transaction, "earlier", entryId);
        if (entry === null) {
            throw new UserError("entry-not-found", "This version is no longer kept.");
        }
        const { id, title, tags, cipher } = entry.item;
        const current = await requireItem(transaction, id);
        await removeHistoryEntries(transaction, [entryId]);
        return writeEdit(transaction, current, { title, text, tags, cipher: current.locked ? cipher : null });
    });
}

/** Moves the live `items`, as stored, to Recently deleted. Returns the entry ids that `restoreEntries` takes. */
export async function writeDeletions(
    transaction: Transaction,
    items: readonly Item[],
    onProgress?: ProgressListener,
): Promise<number[]> {
    const tombstones = await mapInBatches(items, BATCH_SIZE, (item) => buildDeletion(item, transaction));
    onProgress?.(0, tombstones.length);
    const storedItems = new Map(items.map((item) => [item.id, item]));
    const { deleted } = await writeItems(transaction, tombstones, { storedItems, onProgress });
    return readNewestDeletedEntryIds(transaction, deleted.length);
}

/** Moves the items in `ids` to Recently deleted. Returns the entry ids that `restoreEntries` takes. */
export function deleteItems(store: Store, ids: readonly string[], onProgress?: ProgressListener): Promise<number[]> {
    return store.write(async (transaction) =>
        writeDeletions(transaction, await readLiveItems(transaction, ids), onProgress),
    );
}

/** Returns the copies in Recently deleted of the items in `itemIds`, by item id. */
async function readDeletedCopies(reader: Reader, itemIds: readonly string[]): Promise<Map<string, Item[]>> {
    const copiesById = new Map<string, Item[]>();
    for (const { item } of await readDeletedEntriesOfItems(reader, itemIds)) {
        copiesById.set(item.id, [...(copiesById.get(item.id) ?? []), item]);
    }
    return copiesById;
}

/**
 * Restores entries of Recently deleted: exactly as they were if no sync has sent their deletion, and otherwise
 * as edits. Returns the restored items. Throws `UserError` when all of `entryIds` were deleted forever.
 */
export function restoreEntries(
    store: Store,
    entryIds: readonly number[],
    onProgress?: ProgressListener,
): Promise<Item[]> {
    return store.write(async (transaction) => {
        const entries = new Map<string, DeletedEntry>();
        for (const entry of await readDeletedEntries(transaction, entryIds)) {
            entries.set(entry.item.id, entry);
        }
        if (entries.size === 0 && entryIds.length > 0) {
            const subject = entryIds.length === 1 ? "This note is" : "These notes are";
            throw new UserError(
                "entry-not-found",
                `${subject} no longer in Recently deleted, so nothing was restored.`,
            );
        }
        const itemIds = [...entries.keys()];
        const storedItems = await readItemsById(transaction, itemIds);
        const copiesById = await readDeletedCopies(transaction, itemIds);
        const items = await mapInBatches([...entries.values()], BATCH_SIZE, ({ item, isUnsynced }) => {
            const tombstone = storedItems.get(item.id) ?? item;
            return isUnsynced ? item : reviveItem(tombstone, item, transaction, copiesById.get(item.id));
        });
        await writeItems(transaction, items, { storedItems, onProgress });
        return items;
    });
}
