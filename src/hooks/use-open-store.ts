import { useEffect, useState } from "react";

import { useCoreServices } from "@/context/services-context";
import { isCorruptionError } from "@/models/damage";
import type { StorageProgress, StorageProgressListener } from "@/models/storage-progress";
import { openCheckedStore, repairDatabase, type RepairServices } from "@/storage/repair/repair";
import type { Store } from "@/storage/store";

/** A migration of fewer items ends before a screen could be read. */
const MIN_VISIBLE_ITEM_COUNT = 500;

export type StoreStatus =
    | { status: "opening" }
    /** A migration or a repair is running. */
    | { status: "working"; progress: StorageProgress }
    | { status: "open"; store: Store }
    | { status: "damaged"; startRepair(): void }
    | { status: "failed"; error: unknown; retry(): void };

/** One attempt to open the store. Each is a new object, so that a retry runs again. */
interface Attempt {
    isRepair: boolean;
}

async function runAttempt(
    services: RepairServices,
    { isRepair }: Attempt,
    onProgress: StorageProgressListener,
): Promise<Store> {
    if (isRepair) {
        await repairDatabase(services, onProgress);
    }
    return openCheckedStore(services, (progress) => {
        if (progress.totalCount >= MIN_VISIBLE_ITEM_COUNT) {
            onProgress(progress);
        }
    });
}

/** Opens the database for as long as the component is mounted, migrating it if needed. */
export function useOpenStore(): StoreStatus {
    const services = useCoreServices();
    const [status, setStatus] = useState<StoreStatus>({ status: "opening" });
    const [attempt, setAttempt] = useState<Attempt>({ isRepair: false });

    useEffect(() => {
        // One object for every call of `startRepair`, so that a double tap starts one repair.
        const repairAttempt = { isRepair: true };
        const retryAttempt = { isRepair: false };

        function reportFailure(error: unknown): void {
            if (isCorruptionError(error)) {
                setStatus({ status: "damaged", startRepair: () => setAttempt(repairAttempt) });
            } else {
                setStatus({ status: "failed", error, retry: () => setAttempt(retryAttempt) });
            }
        }

        const opening = runAttempt(services, attempt, (progress) => setStatus({ status: "working", progress }));
        opening.then((store) => setStatus({ status: "open", store }), reportFailure);
        return () => {
            // A failed open is already in `status`, and has no connection to close.
            opening.then((store) => store.close()).catch(() => undefined);
        };
    }, [services, attempt]);

    return status;
}
