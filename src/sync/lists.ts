import { processInBatches, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { markDeletionsSynced } from "@/storage/history";
import { readItemsById } from "@/storage/item-queries";
import type { Store } from "@/storage/store";

import type { Channel } from "./channel";
import type { ManifestEntry, Message } from "./messages";
import { SyncError } from "./sync-error";

/** Frames stay small, because a phone decodes each one in JavaScript without a JIT. */
const MAX_VALUES_PER_FRAME = 250;
const TARGET_CHARACTERS_PER_FRAME = 64_000;
/** The typical length of one entry of `tagChanges` in JSON. */
const TAG_CHANGE_LENGTH = 80;

interface ListValues {
    manifest: ManifestEntry;
    request: string;
    items: Item;
}

/** Sends `values` as a list. An empty list takes one empty message. `sendBatch` sends the messages of one slice. */
async function sendBatches<Value>(
    channel: Channel,
    type: keyof ListValues,
    values: readonly Value[],
    sendBatch: (batch: Value[]) => Promise<void>,
    onProgress?: ProgressListener,
): Promise<void> {
    if (values.length === 0) {
        await channel.sendMessage({ type, totalCount: 0, values: [] });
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
    const sendBatch = (batch: ListValues[Type][]): Promise<void> =>
        channel.sendMessage({ type, totalCount: values.length, values: batch } as Message);
    return sendBatches(channel, type, values, sendBatch, onProgress);
}

function countCharacters(item: Item): number {
    return (item.cipher ?? item.text).length + item.tags.join().length + item.tagChanges.length * TAG_CHANGE_LENGTH;
}

/** Sends the stored items and tombstones with these `ids`, reading one batch at a time. */
export function sendItems(
    channel: Channel,
    store: Store,
    ids: readonly string[],
    onProgress: ProgressListener,
): Promise<void> {
    const sendFrame = (values: Item[]): Promise<void> =>
        channel.sendMessage({ type: "items", totalCount: ids.length, values });

    async function sendBatch(batchIds: string[]): Promise<void> {
        const itemsById = await store.read((reader) => readItemsById(reader, batchIds));
        const items = batchIds.flatMap((id) => itemsById.get(id) ?? []);
        // Tombstones are never purged, so a missing id was not in this device's manifest.
        if (items.length < batchIds.length) {
            throw new SyncError("invalid-data");
        }
        // Once the peer may hold a tombstone, only an edit can bring its note back.
        if (items.some((item) => item.deletedAt !== null)) {
            await store.write(markDeletionsSynced);
        }
        await processInBatches(items, TARGET_CHARACTERS_PER_FRAME, sendFrame, countCharacters);
    }
    return sendBatches(channel, "items", ids, sendBatch, onProgress);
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
