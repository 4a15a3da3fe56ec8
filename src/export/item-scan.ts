import { yieldToEventLoop, type ProgressListener } from "@/models/batches";
import { readChangeCounters } from "@/storage/change-log";
import { findBatchOfIds, findNextBatch, listItemIds, type ItemBatch } from "@/storage/export-queries";
import { countItems } from "@/storage/item-queries";
import type { Store } from "@/storage/store";
import type { Reader } from "@/storage/transaction";

const CATCH_UP_BATCH_SIZE = 100;

export interface ScanOptions {
    /** Counts items. */
    onProgress?: ProgressListener;
    /** Awaited between batches. */
    yieldControl?(): Promise<void>;
}

function listBatchIds({ itemCount, joinedIds }: ItemBatch): string[] {
    return itemCount === 0 ? [] : joinedIds.split(" ");
}

/**
 * Reads each live item once, newest first, with `readContent`, and passes each result to `onContent`. Each batch is a
 * read of its own, so other reads and writes run in between. An item that a write moves out of the scan's way comes
 * last. Returns the item count.
 */
export async function scanLiveItems<Content>(
    store: Store,
    readContent: (reader: Reader, batch: ItemBatch) => Promise<Content>,
    onContent: (content: Content) => void,
    { onProgress, yieldControl = yieldToEventLoop }: ScanOptions = {},
): Promise<number> {
    const startCounters = await store.read(readChangeCounters);
    const totalCount = await store.read(countItems);
    const scannedBatches: ItemBatch[] = [];
    let scannedCount = 0;
    let cursor: string | null = null;
    // Only a write can make the scan repeat or miss an item. Until one, a set would add half to its time.
    let scannedIds: Set<string> | undefined;

    async function findUnscannedBatch(reader: Reader): Promise<ItemBatch> {
        const { batch, nextCursor } = await findNextBatch(reader, cursor);
        cursor = nextCursor;
        if ((await readChangeCounters(reader)).changeNumber === startCounters.changeNumber) {
            return batch;
        }
        scannedIds ??= new Set(scannedBatches.flatMap(listBatchIds));
        return findBatchOfIds(reader, omitScannedIds(listBatchIds(batch)));
    }

    function omitScannedIds(ids: string[]): string[] {
        return ids.filter((id) => !scannedIds?.has(id));
    }

    async function scanBatch(findBatch: (reader: Reader) => Promise<ItemBatch>): Promise<void> {
        const { batch, content } = await store.read(async (reader) => {
            const foundBatch = await findBatch(reader);
            return { batch: foundBatch, content: await readContent(reader, foundBatch) };
        });
        if (scannedIds === undefined) {
            scannedBatches.push(batch);
        } else {
            listBatchIds(batch).forEach((id) => scannedIds?.add(id));
        }
        scannedCount += batch.itemCount;
        onContent(content);
        onProgress?.(Math.min(scannedCount, totalCount), totalCount);
        await yieldControl();
    }

    do {
        await scanBatch(findUnscannedBatch);
    } while (cursor !== null);

    const missedIds = scannedIds === undefined ? [] : omitScannedIds(await store.read(listItemIds));
    for (let index = 0; index < missedIds.length; index += CATCH_UP_BATCH_SIZE) {
        await scanBatch((reader) => findBatchOfIds(reader, missedIds.slice(index, index + CATCH_UP_BATCH_SIZE)));
    }
    return scannedCount;
}
