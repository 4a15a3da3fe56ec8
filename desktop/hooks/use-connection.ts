import { useSyncExternalStore } from "react";

import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useSubmission, type Submission } from "@/hooks/use-submission";
import { readSchemaVersion } from "@/storage/migrations";

import { useHostConnection } from "../context/host-context";
import type { ConnectionStatus } from "../services/host-connection";

/** Returns whether this tab holds the store, or why it does not. */
export function useConnectionStatus(): ConnectionStatus {
    const { subscribe, getStatus } = useHostConnection();
    return useSyncExternalStore(subscribe, getStatus);
}

/** Returns the action that takes the store back. Everything on screen stays, and is read again. */
export function useReconnection(): Submission {
    const store = useStore();
    const { openDatabase } = useCoreServices();
    return useSubmission(() =>
        store.replaceConnection(async () => {
            const database = await openDatabase();
            // It throws when a newer Tagleaf has migrated the file meanwhile.
            await readSchemaVersion(database);
            return database;
        }),
    );
}
