import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { describeError } from "@/models/user-error";
import { eraseExpiredEntries, hasExpiredEntries } from "@/storage/recently-deleted";
import type { Store } from "@/storage/store";

import { createRequiredContext } from "./required-context";
import { useShowToast } from "./toast-context";
import { useToday } from "./today-context";

/** The first element of the key of every query that a commit refreshes. */
export const STORE_QUERY_KEY = "store";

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

/** Provides `store`, refreshes every query after each commit, and expires Recently deleted. */
export function StoreProvider({ store, children }: PropsWithChildren<{ store: Store }>): ReactNode {
    const [queryClient] = useState(createQueryClient);
    const showToast = useShowToast();
    const today = useToday();

    useEffect(
        () =>
            store.subscribe((event) => {
                if (event.type === "committed") {
                    void queryClient.invalidateQueries({ queryKey: [STORE_QUERY_KEY] });
                } else {
                    showToast({
                        message: `Removed text is not erased from storage yet. ${describeError(event.error)}`,
                    });
                }
            }),
        [store, queryClient, showToast],
    );

    useEffect(() => {
        // A commit refreshes every screen, so start-up writes only when it has to.
        store
            .read((reader) => hasExpiredEntries(reader, today))
            .then((hasExpired) => (hasExpired ? store.write(eraseExpiredEntries) : undefined))
            .catch((error: unknown) => showToast({ message: describeError(error) }));
    }, [store, today, showToast]);

    return (
        <StoreContext value={store}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </StoreContext>
    );
}
