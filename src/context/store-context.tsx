import { QueryClient, QueryClientProvider, type QueryKey } from "@tanstack/react-query";
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { describeError } from "@/models/user-error";
import { expireHistory } from "@/storage/expiry";
import { isAffected, type Resources } from "@/storage/resources";
import type { Store } from "@/storage/store";

import { createRequiredContext } from "./required-context";
import { useShowToast } from "./toast-context";
import { useVisibilityEffect } from "./use-visibility-effect";

const [StoreContext, useStore] = createRequiredContext<Store>("StoreContext");

export { useStore };

/** Results change only through a commit, and none stays in memory after its screen stops using it. */
function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
        },
    });
}

/** What each query has read so far. An entry lasts as long as its query, which owns the key. */
const resourcesByQueryKey = new WeakMap<QueryKey, Resources>();

/** Returns the set in which the query that owns `queryKey` records what it reads. */
export function getQueryResources(queryKey: QueryKey): Resources {
    const resources = resourcesByQueryKey.get(queryKey) ?? new Set();
    resourcesByQueryKey.set(queryKey, resources);
    return resources;
}

function refreshAffectedQueries(queryClient: QueryClient, writtenResources: Resources): void {
    void queryClient.invalidateQueries({
        predicate: (query) => isAffected(getQueryResources(query.queryKey), writtenResources),
    });
}

/** Queues the work that no user should wait for. Neither task rejects. */
function runMaintenance(store: Store): void {
    void store.runPendingErasure();
    void store.checkpointLog();
}

/** Provides `store`, refreshes the queries that a commit affects, and runs expiry, erasure and checkpoints. */
export function StoreProvider({ store, children }: PropsWithChildren<{ store: Store }>): ReactNode {
    const [queryClient] = useState(createQueryClient);
    const showToast = useShowToast();

    useEffect(
        () =>
            store.subscribe((event) => {
                if (event.type === "committed") {
                    refreshAffectedQueries(queryClient, event.writtenResources);
                } else if (event.type === "connection-replaced") {
                    void queryClient.invalidateQueries();
                } else if (event.type === "erasure-failed") {
                    showToast({
                        message: `Removed text is not erased from storage yet. ${describeError(event.error)}`,
                    });
                }
            }),
        [store, queryClient, showToast],
    );

    const expireEntries = useCallback(() => {
        expireHistory(store).catch((error: unknown) => showToast({ message: describeError(error) }));
    }, [store, showToast]);
    useEffect(expireEntries, [expireEntries]);
    useVisibilityEffect("foreground", expireEntries);

    useEffect(() => store.subscribeToIdle(() => runMaintenance(store)), [store]);
    // The microtask lets the other listeners queue their writes first, so that a draft does not wait for an erasure.
    useVisibilityEffect("background", () => queueMicrotask(() => runMaintenance(store)));

    return (
        <StoreContext value={store}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </StoreContext>
    );
}
