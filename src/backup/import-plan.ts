import { scaleCheckpoint, visitValues, type Checkpoint } from "@/bookmarks/checkpoint";
import { processInBatches } from "@/models/batches";
import { isSameContent, type Item } from "@/models/item";
import type { Crypto } from "@/services/crypto";
import { countItems, readItemsById, scanItems } from "@/storage/item-queries";
import { BATCH_SIZE } from "@/storage/item-rows";
import { readDeletedEntriesOfItems } from "@/storage/recently-deleted";
import type { Reader } from "@/storage/transaction";

import { ContentSet, getBody } from "./content-set";
import type { ExportEntry } from "./export-reader";
import { mergeWithLiveItem, mergeWithTombstone } from "./import-merge";

/** Each entry of a file is in exactly one count. */
export interface MergeCounts {
    addedCount: number;
    updatedCount: number;
    /** Deleted on this device, and coming back. */
    restoredCount: number;
    /** A known id with the same content. */
    unchangedCount: number;
    /** A known id whose copy on this device is newer, and stays. */
    olderCount: number;
    /** An unknown id, or none, with the text and tags of another item. */
    duplicateCount: number;
}

export interface ImportPlan {
    /** The new versions of updated and restored items. */
    mergedItems: Item[];
    addedEntries: ExportEntry[];
    /** The Recently deleted entries whose content becomes live again. */
    restoredEntryIds: number[];
    counts: MergeCounts;
}

/** Adds the entries with a known id to `plan`, and returns the others. */
async function planKnownEntries(
    reader: Reader,
    crypto: Crypto,
    entries: readonly ExportEntry[],
    plan: ImportPlan,
    checkpoint: Checkpoint,
): Promise<ExportEntry[]> {
    const unknownEntries: ExportEntry[] = [];
    await processInBatches(entries, BATCH_SIZE, async (batch, startIndex) => {
        const ids = batch.map((entry) => entry.id).filter((id) => id !== null);
        const storedItems = await readItemsById(reader, ids);
        const deletedIds = [...storedItems.values()].filter((item) => item.deletedAt !== null).map((item) => item.id);
        // Entries arrive oldest first, so the map keeps the last deletion of each item.
        const copies = (await readDeletedEntriesOfItems(reader, deletedIds)).filter(
            (copy) => copy.reason === "deleted",
        );
        const copiesById = new Map(copies.map((copy) => [copy.item.id, copy]));
        for (const entry of batch) {
            const stored = entry.id === null ? undefined : storedItems.get(entry.id);
            if (stored === undefined) {
                unknownEntries.push(entry);
            } else if (stored.deletedAt === null) {
                const result = mergeWithLiveItem(entry, stored, crypto);
                plan.counts[`${result.outcome}Count`]++;
                if (result.outcome === "updated") {
                    plan.mergedItems.push(result.item);
                }
            } else {
                const copy = copiesById.get(stored.id);
                const item = mergeWithTombstone(entry, stored, copy?.item, crypto);
                plan.counts.restoredCount++;
                plan.mergedItems.push(item);
                if (copy !== undefined && isSameContent(copy.item, item)) {
                    plan.restoredEntryIds.push(copy.entryId);
                }
            }
        }
        await checkpoint((startIndex + batch.length) / entries.length);
    });
    return unknownEntries;
}

/** Reads the contents that `entries` could duplicate, in the store as it will be once `mergedItems` are written. */
async function readStoredContents(
    reader: Reader,
    entries: readonly ExportEntry[],
    mergedItems: readonly Item[],
    checkpoint: Checkpoint,
): Promise<ContentSet> {
    const contents = new ContentSet();
    const storedCount = await countItems(reader);
    if (entries.length === 0 || storedCount + mergedItems.length === 0) {
        return contents;
    }
    const bodies = new Set<string>();
    await visitValues(entries, scaleCheckpoint(checkpoint, 0, 0.1), (entry) => bodies.add(getBody(entry)));
    const mergedIds = new Set<string>();
    await visitValues(mergedItems, scaleCheckpoint(checkpoint, 0.1, 0.2), (item) => {
        mergedIds.add(item.id);
        contents.add(item);
    });
    const scanCheckpoint = scaleCheckpoint(checkpoint, 0.2, 1);
    let scannedCount = 0;
    await scanItems(reader, (items) => {
        items
            .filter((item) => bodies.has(getBody(item)) && !mergedIds.has(item.id))
            .forEach((item) => contents.add(item));
        scannedCount += items.length;
        // scanItems yields on its own, so only the report is needed.
        void scanCheckpoint(scannedCount / storedCount);
    });
    return contents;
}

/** Decides what importing `entries` does to the store as `reader` sees it. Writes nothing. */
export async function planImport(
    reader: Reader,
    crypto: Crypto,
    entries: readonly ExportEntry[],
    checkpoint: Checkpoint,
): Promise<ImportPlan> {
    const counts = {
        addedCount: 0,
        updatedCount: 0,
        restoredCount: 0,
        unchangedCount: 0,
        olderCount: 0,
        duplicateCount: 0,
    };
    const plan: ImportPlan = { mergedItems: [], addedEntries: [], restoredEntryIds: [], counts };
    const unknownEntries = await planKnownEntries(reader, crypto, entries, plan, scaleCheckpoint(checkpoint, 0, 0.3));
    const scanCheckpoint = scaleCheckpoint(checkpoint, 0.3, 0.7);
    const storedContents = await readStoredContents(reader, unknownEntries, plan.mergedItems, scanCheckpoint);
    const addedContents = new ContentSet();
    await visitValues(unknownEntries, scaleCheckpoint(checkpoint, 0.7, 1), (entry) => {
        // Equal entries with ids of their own were separate items when exported, and both come back.
        if (storedContents.has(entry) || (entry.id === null && addedContents.has(entry))) {
            counts.duplicateCount++;
        } else {
            counts.addedCount++;
            addedContents.add(entry);
            plan.addedEntries.push(entry);
        }
    });
    return plan;
}
