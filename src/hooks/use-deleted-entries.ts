import { countDeletedEntries, listDeletedEntries, type DeletedEntry } from "@/storage/history-queries";

import { usePagedQuery, useStoreQuery, type PagedResult } from "./use-store-query";

/** Reads Recently deleted, most recently removed first. */
export function useDeletedEntries(): PagedResult<DeletedEntry> {
    return usePagedQuery<DeletedEntry, number>(["deleted-entries"], listDeletedEntries);
}

/** Counts the entries in Recently deleted. */
export function useDeletedEntryCount(): number {
    return useStoreQuery(["deleted-entry-count"], countDeletedEntries).data ?? 0;
}
