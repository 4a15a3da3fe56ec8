import { useDateFormatter } from "@/context/today-context";
import type { DayRange } from "@/models/calendar";
import type { Item } from "@/models/item";
import { listTimelineItems, type TimelineCursor } from "@/storage/timeline-queries";

import { usePagedQuery, type PagedResult } from "./use-store-query";

/** Reads the items created in `dayRange`, newest first. */
export function useTimelineItems(dayRange: DayRange): PagedResult<Item> {
    const range = useDateFormatter().getTimestampRange(dayRange);
    return usePagedQuery<Item, TimelineCursor>(["timeline", range], (reader, cursor) =>
        listTimelineItems(reader, range, cursor),
    );
}
