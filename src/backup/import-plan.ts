import { scaleCheckpoint, visitValues, type Checkpoint } from "@/bookmarks/checkpoint";
import { processInBatches } from "@/models/batches";
import { formatTimestamp, isSameContent, type Item, type ItemContent } from "@/models/item";
import { normalizeTagKey } from "@/models/tags";
import type { Crypto } from "@/services/crypto";
import { countItems, readItemsById, scanItems } from "@/storage/item-queries";
import { BATCH_SIZE } from "@/storage/item-rows";
import { readDeletedEntriesOfItems } from "@/storage/recently-deleted";
import type { Reader } from "@/storage/transaction";

import { buildEntryItem, type ExportEntry } from "./export-reader";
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
    /** The items to write: updated and restored ones, then added ones, each in file order. */
    items: Item[];
    /** The Recently deleted entries whose content becomes live again. */
    restoredEntryIds: number[];
    counts: MergeCounts;
}

interface PlanContext {
    reader: Reader;
    crypto: Crypto;
    /** In ms. The date of entries that have none. */
    now: number;
}

function getBody(content: ItemContent): string {
    return content.cipher ?? content.text;
}

/** Equal for exact duplicates: the same text or cipher, and the same set of tag keys. */
function buildDuplicateKey(content: ItemContent): string {
    const tagKeys = content.tags.map(normalizeTagKey).sort();
    return `${tagKeys.join("\t")}\n${Number(content.cipher !== null)}${getBody(content)}`;
}

/** Adds the entries with a known id to `plan`, and returns the others. */
async function planKnownEntries(
    { reader, crypto }: PlanContext,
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
                    plan.items.push(result.item);
                }
            } else {
                const copy = copiesById.get(stored.id);
                const item = mergeWithTombstone(entry, stored, copy?.item, crypto);
                plan.counts.restoredCount++;
                plan.items.push(item);
                if (copy !== undefined && isSameContent(copy.item, item)) {
                    plan.restoredEntryIds.push(copy.entryId);
                }
            }
        }
        await checkpoint((startIndex + batch.length) / entries.length);
    });
    return unknownEntries;
}

/** Returns the duplicate keys that `entries` could match, in the store as it will be after `plannedItems`. */
async function readDuplicateKeys(
    reader: Reader,
    entries: readonly ExportEntry[],
    plannedItems: readonly Item[],
    checkpoint: Checkpoint,
): Promise<Set<string>> {
    const keys = new Set<string>();
    const storedCount = await countItems(reader);
    if (entries.length === 0 || storedCount + plannedItems.length === 0) {
        return keys;
    }
    const bodies = new Set<string>();
    await visitValues(entries, scaleCheckpoint(checkpoint, 0, 0.1), (entry) => bodies.add(getBody(entry)));
    function addKey(item: Item): void {
        if (bodies.has(getBody(item))) {
            keys.add(buildDuplicateKey(item));
        }
    }
    const plannedIds = new Set<string>();
    await visitValues(plannedItems, scaleCheckpoint(checkpoint, 0.1, 0.2), (item) => {
        plannedIds.add(item.id);
        addKey(item);
    });
    const scanCheckpoint = scaleCheckpoint(checkpoint, 0.2, 1);
    let scannedCount = 0;
    await scanItems(reader, (items) => {
        items.filter((item) => !plannedIds.has(item.id)).forEach(addKey);
        scannedCount += items.length;
        // scanItems yields on its own, so only the report is needed.
        void scanCheckpoint(scannedCount / storedCount);
    });
    return keys;
}

/** Decides what importing `entries` does to the store as `context.reader` sees it. Writes nothing. */
export async function planImport(
    context: PlanContext,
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
    const plan: ImportPlan = { items: [], restoredEntryIds: [], counts };
    const unknownEntries = await planKnownEntries(context, entries, plan, scaleCheckpoint(checkpoint, 0, 0.3));
    const scanCheckpoint = scaleCheckpoint(checkpoint, 0.3, 0.6);
    const storedKeys = await readDuplicateKeys(context.reader, unknownEntries, plan.items, scanCheckpoint);
    const addedKeys = new Set<string>();
    const importTimestamp = formatTimestamp(context.now);
    await visitValues(unknownEntries, scaleCheckpoint(checkpoint, 0.6, 1), (entry) => {
        const key = buildDuplicateKey(entry);
        // Equal entries with ids of their own were separate items when exported, and both come back.
        if (storedKeys.has(key) || (entry.id === null && addedKeys.has(key))) {
            counts.duplicateCount++;
            return;
        }
        addedKeys.add(key);
        counts.addedCount++;
        plan.items.push(buildEntryItem(entry, () => context.crypto.createUuid(), importTimestamp));
    });
    return plan;
}
