import type { DateFormatter } from "./date-formatter";
import { findDueMonth } from "./due";
import type { Item } from "./item";
import { includesTag, PINNED_TAG } from "./tags";

/** A note with this tag offers Mark read. */
export const UNREAD_TAG = "unread";

/** Replaces `UNREAD_TAG` when that is a note's only tag. */
export const READ_TAG = "read";

/** Returns whether `item` is listed above Recent. */
export function isPinned(item: Item): boolean {
    return includesTag(item.tags, PINNED_TAG);
}

/** Returns whether `item` offers Mark read. */
export function isUnread(item: Item): boolean {
    return includesTag(item.tags, UNREAD_TAG);
}

/** Returns whether `item` has a due month and is not done. */
export function hasOpenReminder(item: Item): boolean {
    return item.doneAt === null && findDueMonth(item.tags) !== null;
}

/** Formats the last line of an open note: "Created 4 Nov 2026, 10:02 · Updated Tuesday, 16:20". */
export function formatItemTimes({ createdAt, updatedAt }: Item, dates: DateFormatter): string {
    const created = `Created ${dates.formatDateTime(createdAt)}`;
    return updatedAt === createdAt ? created : `${created} · Updated ${dates.formatDateTime(updatedAt)}`;
}
