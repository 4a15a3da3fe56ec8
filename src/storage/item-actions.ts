import { mapInBatches, type ProgressListener } from "@/models/batches";
import { buildItem, formatTimestamp, isSameContent, validateContent, type Item, type ItemContent } from "@/models/item";
import { buildDeletion, changeDone, reviseItem, reviveItem } from "@/models/item-changes";
import { parseTags } from "@/models/tags";
import { normalizeText } from "@/models/text";
import { UserError } from "@/models/user-error";

import { readItem, readItemsById, readLiveItems } from "./item-queries";
import { BATCH_SIZE } from "./item-rows";
import { readDeletedEntries, removeRestoredEntries } from "./recently-deleted";
import type { Store } from "./store";
import type { Reader } from "./transaction";
import { writeItems } from "./write-items";

function prepareContent({ title = "", text, tags, cipher }: ItemContent): ItemContent {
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
        const item = buildItem(store.crypto.createUuid(), prepareContent(content), formatTimestamp(transaction.now));
        await writeItems(transaction, [item]);
        return item;
    });
}

/** Validates and stores an edit. Writes nothing when the content is unchanged. */
export function editItem(store: Store, id: string, changes: Partial<ItemContent>): Promise<Item> {
    return store.write(async (transaction) => {
        const previous = await requireItem(transaction, id);
        const content = prepareContent({ ...previous, ...changes });
        if (isSameContent(previous, content)) {
            return previous;
        }
        const item = reviseItem(previous, content, transaction);
        await writeItems(transaction, [item]);
        return item;
    });
}

/** Marks the reminder of an item as done, or reopens it. */
export function setItemDone(store: Store, id: string, isDone: boolean): Promise<Item> {
    return store.write(async (transaction) => {
        const previous = await requireItem(transaction, id);
        if (isDone === (previous.doneAt !== null)) {
            return previous;
        }
        const item = changeDone(previous, isDone, transaction.now);
        await writeItems(transaction, [item]);
        return item;
    });
}

/** Moves items to Recently deleted, leaving tombstones. Returns the entry ids that `restoreEntries` takes. */
export function deleteItems(store: Store, ids: readonly string[], onProgress?: ProgressListener): Promise<number[]> {
    return store.write(async (transaction) => {
        const tombstones = await mapInBatches(await readLiveItems(transaction, ids), BATCH_SIZE, (item) =>
            buildDeletion(item, transaction),
        );
        onProgress?.(0, tombstones.length);
        return (await writeItems(transaction, tombstones, { onProgress })).entryIds.deleted;
    });
}

/** Restores Recently deleted entries as edits. An entry whose item is live becomes a separate item. */
export function restoreEntries(
    store: Store,
    entryIds: readonly number[],
    onProgress?: ProgressListener,
): Promise<Item[]> {
    return store.write(async (transaction) => {
        const entries = await readDeletedEntries(transaction, entryIds);
        const copies = entries.map((entry) => entry.item);
        const storedItems = await readItemsById(
            transaction,
            copies.map((copy) => copy.id),
        );
        const items = await mapInBatches(copies, BATCH_SIZE, (copy) => {
            const stored = storedItems.get(copy.id);
            // A second copy of one item must not take the same id.
            storedItems.delete(copy.id);
            if (stored === undefined || stored.deletedAt === null) {
                return { ...copy, id: store.crypto.createUuid(), updatedAt: formatTimestamp(transaction.now) };
            }
            return reviveItem(stored, copy, transaction);
        });
        await removeRestoredEntries(transaction, entryIds);
        await writeItems(transaction, items, { onProgress });
        return items;
    });
}
