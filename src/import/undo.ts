import { mapInBatches, type ProgressListener } from "@/models/batches";
import { buildTombstone, formatTimestamp, type Item } from "@/models/item";
import { buildDeletion } from "@/models/item-changes";
import { UserError } from "@/models/user-error";
import { listAddedItems, listUndoableImports, markImportUndone } from "@/storage/imports";
import { readLiveItems } from "@/storage/item-queries";
import { BATCH_SIZE } from "@/storage/item-rows";
import type { Store } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

export interface UndoResult {
    removedCount: number;
    /** The added notes that have been edited since, and stay. */
    keptCount: number;
}

/**
 * A note that came with its id is also on the device that exported it. This tombstone loses to that copy, so a sync
 * after undoing a restore cannot delete the originals.
 */
function backdateTombstone(tombstone: Item, item: Item): Item {
    return buildTombstone(tombstone, formatTimestamp(Math.max(0, Date.parse(item.updatedAt) - 1)));
}

/**
 * Moves the notes that an import added to Recently deleted, except those edited since. A null `importId` is the
 * latest import. Throws `UserError` when the import is already undone, or more than 30 days old.
 */
export function undoImport(store: Store, importId: number | null, onProgress?: ProgressListener): Promise<UndoResult> {
    return store.write(async (transaction) => {
        const records = await listUndoableImports(transaction, transaction.now);
        const record = records.find(({ id }) => importId === null || id === importId);
        if (record === undefined) {
            throw new UserError("import-not-found", "There is no import to undo.");
        }
        const addedRows = await listAddedItems(transaction, record.id);
        const uneditedRows = addedRows.filter((row) => !row.isEdited);
        const copiedIds = new Set(uneditedRows.filter((row) => row.origin === "copied").map((row) => row.id));
        const items = await readLiveItems(
            transaction,
            uneditedRows.map((row) => row.id),
        );
        const tombstones = await mapInBatches(items, BATCH_SIZE, (item) => {
            const tombstone = buildDeletion(item, transaction);
            return copiedIds.has(item.id) ? backdateTombstone(tombstone, item) : tombstone;
        });
        await writeItems(transaction, tombstones, { onProgress });
        await markImportUndone(transaction, record.id);
        return { removedCount: items.length, keptCount: addedRows.length - items.length };
    });
}
