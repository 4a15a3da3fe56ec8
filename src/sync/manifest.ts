import type { ProgressListener } from "@/models/batches";
import type { Store } from "@/storage/store";
import { readItemHashes } from "@/storage/sync-queries";

import type { Channel } from "./channel";
import { receiveList, sendList } from "./lists";
import type { ManifestEntry } from "./messages";

/** An id whose hash differs is in both lists, because each device merges both versions. */
export interface ManifestDifference {
    /** Absent or different on this device. */
    incomingIds: string[];
    /** Absent or different on the peer. */
    outgoingIds: string[];
}

/** Sends the id and hash of every item and tombstone. */
export async function sendManifest(channel: Channel, store: Store, onProgress: ProgressListener): Promise<void> {
    await sendList(channel, "manifest", [...(await store.read(readItemHashes))], onProgress);
}

/** Receives the peer's manifest and compares it with this device's hashes. */
export async function compareManifest(
    channel: Channel,
    store: Store,
    onProgress: ProgressListener,
): Promise<ManifestDifference> {
    const outgoingHashes = await store.read(readItemHashes);
    const incomingIds: string[] = [];
    function compareEntry([id, hash]: ManifestEntry): void {
        if (outgoingHashes.get(id) === hash) {
            outgoingHashes.delete(id);
        } else {
            incomingIds.push(id);
        }
    }
    await receiveList(channel, "manifest", compareEntry, onProgress);
    return { incomingIds, outgoingIds: [...outgoingHashes.keys()] };
}
