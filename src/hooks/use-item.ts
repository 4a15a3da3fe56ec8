import type { UseQueryResult } from "@tanstack/react-query";

import type { Item } from "@/models/item";
import { countItems, readItem } from "@/storage/item-queries";

import { useStoreQuery } from "./use-store-query";

/** Reads one live item. The data is null when there is none, or when `itemId` is undefined. */
export function useItem(itemId: string | undefined): UseQueryResult<Item | null> {
    return useStoreQuery(["item", itemId], async (reader) => (itemId === undefined ? null : readItem(reader, itemId)));
}

/** Counts the live items. The count is 0 while it loads. */
export function useItemCount(): number {
    return useStoreQuery(["item-count"], countItems).data ?? 0;
}
