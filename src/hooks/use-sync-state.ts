import { useEffect, useRef, useState } from "react";

import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import type { Item } from "@/models/item";
import { readLiveItems } from "@/storage/item-queries";
import { readStoreDigest } from "@/storage/sync-queries";
import { startReceiving } from "@/sync/receiver";
import { startSending } from "@/sync/sender";
import type { SyncState, SyncSummary } from "@/sync/sync-state";
import { describeSync, type SyncVerdict } from "@/sync/sync-text";

import { useStoreQuery } from "./use-store-query";

const MAX_LISTED_ITEM_COUNT = 20;

/**
 * Runs one sync session while `isActive`: as the receiver, or as the sender once `scannedCode` is set.
 * Returns null before the session reports anything.
 */
export function useSyncState(isReceiver: boolean, scannedCode: string | null, isActive = true): SyncState | null {
    const store = useStore();
    const { network } = useCoreServices();
    const [state, setState] = useState<SyncState | null>(null);
    // A finished session must not start again when its view becomes active again, as after a review of conflicts.
    const isFinishedRef = useRef(false);

    useEffect(() => {
        function reportState(nextState: SyncState): void {
            isFinishedRef.current = nextState.status === "done" || nextState.status === "failed";
            setState(nextState);
        }
        if (!isActive || isFinishedRef.current) {
            return undefined;
        }
        if (isReceiver) {
            return startReceiving({ store, network }, reportState);
        }
        return scannedCode === null ? undefined : startSending({ store, network }, scannedCode, reportState);
    }, [store, network, isReceiver, scannedCode, isActive]);

    return state;
}

/** Describes a finished sync. It stops saying "in sync" as soon as an item changes here, as by "Lock again". */
export function useSyncVerdict(summary: SyncSummary): SyncVerdict {
    const { crypto } = useStore();
    const { data: digest } = useStoreQuery(["store-digest", summary.peerDigest], (reader) =>
        readStoreDigest(reader, crypto),
    );
    return describeSync(summary, digest === undefined ? summary.isInSync : digest === summary.peerDigest);
}

/** Reads the first items whose lock a sync removed, each until it is locked again. */
export function useUnlockedItems({ unlockedItemIds }: SyncSummary): Item[] {
    const { data = [] } = useStoreQuery(["items", unlockedItemIds], (reader) => readLiveItems(reader, unlockedItemIds));
    return data.filter((item) => !item.locked).slice(0, MAX_LISTED_ITEM_COUNT);
}
