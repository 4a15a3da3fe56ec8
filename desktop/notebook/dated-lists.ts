import { getTimestampRange, type DayRange } from "@/models/dates";
import { findDueMonth, parseDueTag, type Month } from "@/models/due";
import type { Item } from "@/models/item";
import { compareStrings } from "@/models/text";

import { getItems, type Notebook } from "./notebook";

/** `due` holds the open items up to the current month, and `later` holds the rest. */
export interface DueItems {
    due: Item[];
    later: Item[];
}

/** Lists the open reminders, the earliest due month first, then the oldest item first. */
export function findDueItems(notebook: Notebook, currentMonth: Month): DueItems {
    const dueTags = new Set(notebook.tags.filter((tag) => parseDueTag(tag.key) !== null));
    const reminders = notebook.entriesByCreation
        .filter(({ item, tags }) => item.doneAt === null && tags.some((tag) => dueTags.has(tag)))
        .map(({ item }) => ({ item, month: findDueMonth(item.tags) as Month }))
        .reverse()
        .sort((first, second) => compareStrings(first.month, second.month));
    return {
        due: reminders.filter(({ month }) => month <= currentMonth).map(({ item }) => item),
        later: reminders.filter(({ month }) => month > currentMonth).map(({ item }) => item),
    };
}

/** Lists the items created in `range`, newest first. */
export function findTimelineItems(notebook: Notebook, range: DayRange): Item[] {
    const { start, end } = getTimestampRange(range);
    return getItems(notebook.entriesByCreation).filter(
        ({ createdAt }) => (start === null || createdAt >= start) && (end === null || createdAt < end),
    );
}
