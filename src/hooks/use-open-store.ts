import { useEffect, useState } from "react";

import { useCoreServices } from "@/context/services-context";
import { openStore, type Store } from "@/storage/store";

export type StoreStatus =
    { status: "opening" } | { status: "open"; store: Store } | { status: "failed"; error: unknown; retry(): void };

/** Opens the database for as long as the component is mounted. */
export function useOpenStore(): StoreStatus {
    const services = useCoreServices();
    const [status, setStatus] = useState<StoreStatus>({ status: "opening" });
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        const opening = services.openDatabase().then((database) => openStore(database, services));
        opening.then(
            (store) => setStatus({ status: "open", store }),
            (error: unknown) => setStatus({ status: "failed", error, retry: () => setAttemptCount(attemptCount + 1) }),
        );
        return () => {
            // A failed open is already in `status`, and has no connection to close.
            opening.then((store) => store.close()).catch(() => undefined);
        };
    }, [services, attemptCount]);

    return status;
}
