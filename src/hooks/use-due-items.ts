import { useDateFormatter } from "@/context/today-context";
import type { Item } from "@/models/item";
import {
    countDueItems,
    listDoneItems,
    listDueItems,
    type DoneCursor,
    type DueCounts,
    type DueCursor,
    type DueSection,
} from "@/storage/due-queries";

import { usePagedQuery, useStoreQuery, type PagedResult } from "./use-store-query";

const NO_REMINDERS: DueCounts = { due: 0, later: 0, done: 0 };

/** Reads the open reminders of one section, the earliest month first. */
export function useDueItems(section: DueSection): PagedResult<Item> {
    const { currentMonth } = useDateFormatter();
    return usePagedQuery<Item, DueCursor>(["due", section, currentMonth], (reader, cursor) =>
        listDueItems(reader, { section, currentMonth }, cursor),
    );
}

/** Reads the finished reminders, the most recently finished first. */
export function useDoneItems(): PagedResult<Item> {
    return usePagedQuery<Item, DoneCursor>(["done"], listDoneItems);
}

/** Counts the reminders that are due, later and done. */
export function useDueCounts(): DueCounts {
    const { currentMonth } = useDateFormatter();
    const { data } = useStoreQuery(["due-counts", currentMonth], (reader) => countDueItems(reader, currentMonth));
    return data ?? NO_REMINDERS;
}
