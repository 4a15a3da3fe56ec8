import { useToday } from "@/context/today-context";
import { getLocalMonth } from "@/models/due";
import type { Item } from "@/models/item";
import { countDueItems, listDueItems, type DueCursor, type DueSection } from "@/storage/due-queries";

import { usePagedQuery, useStoreQuery, type PagedResult } from "./use-store-query";

/** Reads the open reminders of one section, the earliest month first. */
export function useDueItems(section: DueSection): PagedResult<Item> {
    const currentMonth = getLocalMonth(useToday());
    return usePagedQuery<Item, DueCursor>(["due", section, currentMonth], (reader, cursor) =>
        listDueItems(reader, { section, currentMonth }, cursor),
    );
}

/** Counts the open reminders of each section. */
export function useDueCounts(): Record<DueSection, number> {
    const currentMonth = getLocalMonth(useToday());
    const { data } = useStoreQuery(["due-counts", currentMonth], (reader) => countDueItems(reader, currentMonth));
    return data ?? { due: 0, later: 0 };
}
