import { processInBatches, yieldToEventLoop, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { readItemsById } from "@/storage/item-queries";
import type { Store } from "@/storage/store";

import type { Channel } from "./channel";
import type { ManifestEntry, Message } from "./messages";
import { SyncError } from "./sync-error";

/** Frames stay small, because a phone decodes each one in JavaScript without a JIT. */
const MAX_VALUES_PER_FRAME = 250;
const TARGET_CHARACTERS_PER_FRAME = 64_000;

interface ListValues {
    manifest: ManifestEntry;
    request: string;
    items: Item;
}

/** Calls `sendBatch` with consecutive slices of `values`. An empty list takes one empty batch. */
async function sendBatches<Value>(
    values: readonly Value[],
    sendBatch: (batch: Value[]) => Promise<void>,
    onProgress?: ProgressListener,
): Promise<void> {
    if (values.length === 0) {
        return sendBatch([]);
    }
    await processInBatches(values, MAX_VALUES_PER_FRAME, async (batch, startIndex) => {
        await sendBatch(batch);
        onProgress?.(startIndex + batch.length, values.length);
    });
}

/** Sends a list of short values. */
export function sendList<Type extends "manifest" | "request">(
    channel: Channel,
    type: Type,
    values: readonly ListValues[Type][],
    onProgress?: ProgressListener,
): Promise<void> {
    const totalCount = values.length;
    const sendBatch = (batch: ListValues[Type][]): Promise<void> =>
        channel.sendMessage({ type, totalCount, values: batch } as Message);
    return sendBatches(values, sendBatch, onProgress);
}

/** Splits `items` into at least one group. A group ends with the item that fills its frame. */
function groupItemsBySize(items: readonly Item[]): Item[][] {
    let group: Item[] = [];
    let characterCount = 0;
    const groups = [group];
    for (const item of items) {
        if (characterCount >= TARGET_CHARACTERS_PER_FRAME) {
            group = [];
            characterCount = 0;
            groups.push(group);
        }
        group.push(item);
        characterCount += (item.cipher ?? item.text).length + item.tags.join().length;
    }
    return groups;
}

/** Sends the stored items and tombstones with these `ids`, reading one batch at a time. */
export function sendItems(
    channel: Channel,
    store: Store,
    ids: readonly string[],
    onProgress: ProgressListener,
): Promise<void> {
    async function sendBatch(batchIds: string[]): Promise<void> {
        const itemsById = await store.read((reader) => readItemsById(reader, batchIds));
        const items = batchIds.flatMap((id) => itemsById.get(id) ?? []);
        // Tombstones are never purged, so a missing id was not in this device's manifest.
        if (items.length < batchIds.length) {
            throw new SyncError("invalid-data");
        }
        for (const values of groupItemsBySize(items)) {
            await channel.sendMessage({ type: "items", totalCount: ids.length, values });
            await yieldToEventLoop();
        }
    }
    return sendBatches(ids, sendBatch, onProgress);
}

/** Receives a whole list, and passes its values to `onValue` in order. */
export async function receiveList<Type extends keyof ListValues>(
    channel: Channel,
    type: Type,
    onValue: (value: ListValues[Type]) => void,
    onProgress?: ProgressListener,
): Promise<void> {
    let receivedCount = 0;
    let totalCount: number | undefined;
    while (receivedCount !== totalCount) {
        const message = await channel.receiveMessage<keyof ListValues>(type);
        totalCount ??= message.totalCount;
        receivedCount += message.values.length;
        if (message.totalCount !== totalCount || receivedCount > totalCount) {
            throw new SyncError("invalid-data");
        }
        message.values.forEach((value) => onValue(value as ListValues[Type]));
        onProgress?.(receivedCount, totalCount);
    }
}

/** Receives a list of valid items with distinct ids. */
export async function receiveItems(channel: Channel, onProgress: ProgressListener): Promise<Item[]> {
    const items = new Map<string, Item>();
    function addItem(item: Item): void {
        if (items.has(item.id)) {
            throw new SyncError("invalid-data");
        }
        items.set(item.id, item);
    }
    await receiveList(channel, "items", addItem, onProgress);
    return [...items.values()];
}
