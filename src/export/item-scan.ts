import { yieldToEventLoop, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { readChangeCounters } from "@/storage/change-log";
import { listItemIds, readExportBatch } from "@/storage/export-queries";
import { countItems, readItemsById } from "@/storage/item-queries";
import type { Page } from "@/storage/item-rows";
import type { Store } from "@/storage/store";

const CATCH_UP_BATCH_SIZE = 100;

export interface ScanOptions {
    /** Counts items. */
    onProgress?: ProgressListener;
    /** Awaited between batches. */
    yieldControl?(): Promise<void>;
}

/** Passes the live items that are not in `scannedIds` to `onBatch`. */
async function scanMissedItems(
    store: Store,
    scannedIds: ReadonlySet<string>,
    onBatch: (items: Item[]) => Promise<void>,
): Promise<void> {
    const missedIds = (await store.read(listItemIds)).filter((id) => !scannedIds.has(id));
    for (let index = 0; index < missedIds.length; index += CATCH_UP_BATCH_SIZE) {
        const ids = missedIds.slice(index, index + CATCH_UP_BATCH_SIZE);
        const itemsById = await store.read((reader) => readItemsById(reader, ids));
        await onBatch([...itemsById.values()].filter((item) => item.deletedAt === null));
    }
}

/**
 * Passes each live item to `onItems` once, newest first. Each batch is a read of its own, so
 * other reads and writes run in between. An item that a write moves out of the scan's way comes last.
 */
export async function scanLiveItems(
    store: Store,
    onItems: (items: Item[]) => void,
    { onProgress, yieldControl = yieldToEventLoop }: ScanOptions = {},
): Promise<void> {
    const startCounters = await store.read(readChangeCounters);
    const totalCount = await store.read(countItems);
    const scannedIds: string[] = [];
    // Only a write can make the scan repeat or miss an item. Until one, a set would add a fifth to its time.
    let scannedIdSet: Set<string> | undefined;

    async function passItems(items: readonly Item[]): Promise<void> {
        const newItems = items.filter((item) => !scannedIdSet?.has(item.id));
        for (const { id } of newItems) {
            scannedIds.push(id);
            scannedIdSet?.add(id);
        }
        onItems(newItems);
        onProgress?.(Math.min(scannedIds.length, totalCount), totalCount);
        await yieldControl();
    }

    let cursor: string | null = null;
    do {
        const batch: Page<Item, string> = await store.read((reader) => readExportBatch(reader, cursor));
        const { changeNumber } = await store.read(readChangeCounters);
        if (changeNumber !== startCounters.changeNumber) {
            scannedIdSet ??= new Set(scannedIds);
        }
        await passItems(batch.values);
        cursor = batch.nextCursor;
    } while (cursor !== null);

    if (scannedIdSet !== undefined) {
        await scanMissedItems(store, scannedIdSet, passItems);
    }
}
