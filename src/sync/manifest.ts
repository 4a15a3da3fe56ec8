import type { ProgressListener } from "@/models/batches";
import { compareItemVersions, type ItemVersion } from "@/models/item-version";
import type { Store } from "@/storage/store";
import { scanItemVersions } from "@/storage/sync-queries";

import type { Channel } from "./channel";
import { receiveList, sendList } from "./lists";
import type { ManifestEntry } from "./messages";

export interface ManifestDifference {
    /** Absent or older on this device. */
    incomingIds: string[];
    /** Absent or older on the peer. */
    outgoingIds: string[];
}

/** Sends the id and version of every item and tombstone. */
export async function sendManifest(channel: Channel, store: Store, onProgress: ProgressListener): Promise<void> {
    const entries: ManifestEntry[] = [];
    await store.read((reader) =>
        scanItemVersions(reader, (id, { updatedAt, isDeleted, keyCreatedAt, contentHash }) =>
            entries.push([id, updatedAt, isDeleted, keyCreatedAt, contentHash]),
        ),
    );
    await sendList(channel, "manifest", entries, onProgress);
}

/** Receives the peer's manifest and compares it with this device's versions. */
export async function compareManifest(
    channel: Channel,
    store: Store,
    onProgress: ProgressListener,
): Promise<ManifestDifference> {
    const outgoingVersions = new Map<string, ItemVersion>();
    await store.read((reader) => scanItemVersions(reader, (id, version) => outgoingVersions.set(id, version)));

    const incomingIds: string[] = [];
    function compareEntry([id, updatedAt, isDeleted, keyCreatedAt, contentHash]: ManifestEntry): void {
        const peerVersion = { updatedAt, isDeleted, keyCreatedAt, contentHash };
        const ownVersion = outgoingVersions.get(id);
        const order = ownVersion === undefined ? 1 : compareItemVersions(peerVersion, ownVersion);
        if (order >= 0) {
            outgoingVersions.delete(id);
        }
        if (order > 0) {
            incomingIds.push(id);
        }
    }
    await receiveList(channel, "manifest", compareEntry, onProgress);
    return { incomingIds, outgoingIds: [...outgoingVersions.keys()] };
}
