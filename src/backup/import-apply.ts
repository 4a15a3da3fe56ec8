import { createCheckpoint, scaleCheckpoint, visitValues, type Checkpoint } from "@/bookmarks/checkpoint";
import type { ProgressListener } from "@/models/batches";
import { formatTimestamp, type Item } from "@/models/item";
import { removeRestoredEntries } from "@/storage/recently-deleted";
import type { Store } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

import { buildEntryItem } from "./export-reader";
import { planImport, type MergeCounts } from "./import-plan";
import type { ImportPreview } from "./import-preview";

/**
 * Sorts `items` oldest first, the order that writes fastest. Ties are reversed, so that Recent lists them in file
 * order. Only a typed array is sorted: a comparator over this many items would block an engine with no JIT.
 */
async function sortForWriting(items: readonly Item[], checkpoint: Checkpoint): Promise<Item[]> {
    const itemsByTime = new Map<number, Item[]>();
    await visitValues(items, scaleCheckpoint(checkpoint, 0, 0.7), (item) => {
        const time = Date.parse(item.updatedAt);
        const group = itemsByTime.get(time) ?? [];
        group.push(item);
        itemsByTime.set(time, group);
    });
    const times = Array.from(Float64Array.from(itemsByTime.keys()).sort());
    const sortedItems: Item[] = [];
    await visitValues(times, scaleCheckpoint(checkpoint, 0.7, 1), (time) =>
        itemsByTime
            .get(time)
            ?.reverse()
            .forEach((item) => sortedItems.push(item)),
    );
    return sortedItems;
}

/**
 * Merges the previewed entries in one transaction, against the store as it is then, and returns what it did.
 * `onProgress` counts the file's entries.
 */
export function applyImport(store: Store, preview: ImportPreview, onProgress?: ProgressListener): Promise<MergeCounts> {
    const checkpoint = createCheckpoint(preview.entries.length, onProgress);
    return store.write(async (transaction) => {
        const { crypto, now } = transaction;
        const plan = await planImport(transaction, crypto, preview.entries, scaleCheckpoint(checkpoint, 0, 0.08));
        const importTimestamp = formatTimestamp(now);
        const items = plan.mergedItems;
        await visitValues(plan.addedEntries, scaleCheckpoint(checkpoint, 0.08, 0.11), (entry) =>
            items.push(buildEntryItem(entry, () => crypto.createUuid(), importTimestamp)),
        );
        const sortedItems = await sortForWriting(items, scaleCheckpoint(checkpoint, 0.11, 0.15));
        const writeCheckpoint = scaleCheckpoint(checkpoint, 0.15, 1);
        await removeRestoredEntries(transaction, plan.restoredEntryIds);
        await writeItems(transaction, sortedItems, {
            isMerge: true,
            onProgress: (completedCount, totalCount) => void writeCheckpoint(completedCount / totalCount),
        });
        await checkpoint(1);
        return plan.counts;
    });
}
