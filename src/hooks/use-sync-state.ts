import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { startReceiving } from "@/sync/receiver";
import { startSending } from "@/sync/sender";
import type { SyncState } from "@/sync/sync-state";

/**
 * Runs one sync session while the screen is focused: as the receiver, or as the sender once `scannedCode` is set.
 * Returns null before the session reports anything.
 */
export function useSyncState(isReceiver: boolean, scannedCode: string | null): SyncState | null {
    const store = useStore();
    const { network } = useCoreServices();
    const [state, setState] = useState<SyncState | null>(null);
    // A finished session must not start again when the screen regains the focus, as after "Lock again".
    const isFinishedRef = useRef(false);

    useFocusEffect(
        useCallback(() => {
            function reportState(nextState: SyncState): void {
                isFinishedRef.current = nextState.status === "done" || nextState.status === "failed";
                setState(nextState);
            }
            if (isFinishedRef.current) {
                return undefined;
            }
            if (isReceiver) {
                return startReceiving({ store, network }, reportState);
            }
            return scannedCode === null ? undefined : startSending({ store, network }, scannedCode, reportState);
        }, [store, network, isReceiver, scannedCode]),
    );

    return state;
}
