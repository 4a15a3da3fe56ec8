import {
    keepPreviousData,
    useInfiniteQuery,
    useQuery,
    type QueryKey,
    type UseQueryResult,
} from "@tanstack/react-query";

import { getQueryResources, useStore } from "@/context/store-context";
import type { Page } from "@/storage/item-rows";
import type { Reader } from "@/storage/transaction";

/** The loaded part of a paged list. */
export interface PagedResult<Value, FirstPage = unknown> {
    values: Value[];
    /** Undefined until the first page has loaded. */
    firstPage: FirstPage | undefined;
    hasNextPage: boolean;
    error: Error | null;
    loadNextPage(): void;
    retry(): void;
}

/**
 * Reads from the store, and again after each commit to a table or setting that `read` used. While a new `queryKey`
 * loads, the previous data stays, and a late reply for an earlier key is ignored.
 */
export function useStoreQuery<Data>(queryKey: QueryKey, read: (reader: Reader) => Promise<Data>): UseQueryResult<Data> {
    const store = useStore();
    return useQuery({
        queryKey,
        queryFn: (context) => store.read(read, getQueryResources(context.queryKey)),
        placeholderData: keepPreviousData,
    });
}

/** Like `useStoreQuery`, for a list that loads page by page. */
export function usePagedQuery<Value, Cursor, Extra = unknown>(
    queryKey: QueryKey,
    readPage: (reader: Reader, cursor: Cursor | null) => Promise<Page<Value, Cursor> & Extra>,
): PagedResult<Value, Extra> {
    const store = useStore();
    const { data, error, fetchNextPage, refetch } = useInfiniteQuery({
        queryKey,
        queryFn: (context) =>
            store.read(
                (reader) => readPage(reader, context.pageParam as Cursor | null),
                getQueryResources(context.queryKey),
            ),
        initialPageParam: null as Cursor | null,
        getNextPageParam: (page) => page.nextCursor,
        placeholderData: keepPreviousData,
    });
    // The library's `hasNextPage` is false while a new `queryKey` loads, which would render the previous list again.
    const lastPage = data?.pages.at(-1);
    const hasNextPage = lastPage !== undefined && lastPage.nextCursor !== null;
    return {
        values: data?.pages.flatMap((page) => page.values) ?? [],
        firstPage: data?.pages[0],
        hasNextPage,
        error,
        // Canceling a refresh in progress would leave the loaded pages outdated.
        loadNextPage: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
        retry: () => void refetch(),
    };
}
