import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";

import { normalizeTagKey } from "./tags";

/** A calendar month as `YYYY-MM`. Months compare correctly as strings. */
export type Month = string;

const DUE_PREFIX = "due:";
const DUE_KEY_PATTERN = /^due:([1-9]\d{3}-(?:0[1-9]|1[0-2]))$/;

/** Returns the month that `tag` names, or null when it is an ordinary tag. */
export function parseDueTag(tag: string): Month | null {
    return DUE_KEY_PATTERN.exec(normalizeTagKey(tag))?.[1] ?? null;
}

/** Returns whether `tag` starts like a due tag but names no valid month. */
export function isInvalidDueTag(tag: string): boolean {
    return normalizeTagKey(tag).startsWith(DUE_PREFIX) && parseDueTag(tag) === null;
}

/** Returns the months of the due tags in `tags`, the earliest first. */
export function listDueMonths(tags: readonly string[]): Month[] {
    return tags
        .map(parseDueTag)
        .filter((month) => month !== null)
        .sort();
}

/** Returns the earliest month among the due tags in `tags`, or null. */
export function findDueMonth(tags: readonly string[]): Month | null {
    return listDueMonths(tags)[0] ?? null;
}

/** Returns `tags` with one due tag for `month` in place of any others, or with none when `month` is null. */
export function replaceDueTag(tags: readonly string[], month: Month | null): string[] {
    const otherTags = tags.filter((tag) => parseDueTag(tag) === null);
    return month === null ? otherTags : [...otherTags, DUE_PREFIX + month];
}

/** Returns `tags` with a due tag for `month`, unless it has one. */
export function addDueTag(tags: readonly string[], month: Month): string[] {
    return listDueMonths(tags).includes(month) ? [...tags] : [...tags, DUE_PREFIX + month];
}

/** Returns `tags` without the due tags of `lastMonth` and earlier. */
export function removeDueTagsThrough(tags: readonly string[], lastMonth: Month): string[] {
    return tags.filter((tag) => {
        const month = parseDueTag(tag);
        return month === null || month > lastMonth;
    });
}

/** Returns the local month that contains `time`. */
export function getLocalMonth(time: number | Date): Month {
    return format(time, "yyyy-MM");
}

/** Returns local midnight on the first day of `month`. */
function getMonthStart(month: Month): Date {
    return new Date(Number(month.slice(0, 4)), Number(month.slice(5)) - 1);
}

/** Returns the month after `month`. */
export function getNextMonth(month: Month): Month {
    return getLocalMonth(addMonths(getMonthStart(month), 1));
}
