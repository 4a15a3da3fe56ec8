import { listDueMonths } from "./due";
import { getTagsValidationError } from "./tags";
import { countCodePoints, formatNumber } from "./text";
import { UserError } from "./user-error";

export const MAX_TEXT_LENGTH = 100_000;

/** The ids that an import or a sync accepts. */
export const ITEM_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;

/** The latest accepted timestamp, in ms. It keeps `updatedAt` within the range of the storage sort key. */
export const MAX_TIMESTAMP = Date.UTC(2200, 0, 1) - 1;

/** A note, or the tombstone of one. Timestamps have the form that `Date.toISOString` returns. */
export interface Item {
    id: string;
    /** Empty when the item is locked or deleted. */
    text: string;
    tags: string[];
    locked: boolean;
    cipher: string | null;
    createdAt: string;
    updatedAt: string;
    /** Equal to `updatedAt` on a tombstone. */
    deletedAt: string | null;
    doneAt: string | null;
}

/** The fields that the user edits. `text` is empty when `cipher` is set. */
export type ItemContent = Pick<Item, "text" | "tags" | "cipher">;

/** Formats `time`, in ms, as an item timestamp. */
export function formatTimestamp(time: number): string {
    return new Date(time).toISOString();
}

/** Returns the `updatedAt` of an edit at `now`, which is always later than the edited version's. */
export function getEditTimestamp(item: Item, now: number): string {
    return formatTimestamp(Math.max(now, Date.parse(item.updatedAt) + 1));
}

/** Returns `item.updatedAt` plus 1 ms: the smallest change that wins a merge against `item`. */
export function getSuccessorTimestamp(item: Item): string {
    return formatTimestamp(Date.parse(item.updatedAt) + 1);
}

/** Returns the user's message for the limit that `text` breaks, or null. */
export function getTextValidationError(text: string): string | null {
    if (!/[^\s\u0085]/.test(text)) {
        return "Write or paste something to save.";
    }
    if (text.length > MAX_TEXT_LENGTH && countCodePoints(text) > MAX_TEXT_LENGTH) {
        const length = formatNumber(countCodePoints(text));
        return `A note can have up to ${formatNumber(MAX_TEXT_LENGTH)} characters. This one has ${length}.`;
    }
    return null;
}

/** Throws `UserError` when `content` breaks a limit. */
export function validateContent(content: ItemContent): void {
    const problem =
        (content.cipher === null ? getTextValidationError(content.text) : null) ?? getTagsValidationError(content.tags);
    if (problem !== null) {
        throw new UserError("invalid-content", problem);
    }
}

/** Returns whether two contents are equal, tag order and spelling included. */
export function isSameContent(first: ItemContent, second: ItemContent): boolean {
    return first.text === second.text && first.cipher === second.cipher && first.tags.join() === second.tags.join();
}

/** Builds a new item, created and updated at `timestamp`. */
export function buildItem(id: string, { text, tags, cipher }: ItemContent, timestamp: string): Item {
    const locked = cipher !== null;
    return {
        id,
        text,
        tags,
        locked,
        cipher,
        createdAt: timestamp,
        updatedAt: timestamp,
        deletedAt: null,
        doneAt: null,
    };
}

/** Returns `item` with new content. Any change to its due tags reopens the reminder. */
export function reviseItem(item: Item, { text, tags, cipher }: ItemContent, updatedAt: string): Item {
    const isStillDone = item.doneAt !== null && listDueMonths(tags).join() === listDueMonths(item.tags).join();
    const doneAt = isStillDone ? item.doneAt : null;
    return { ...item, text, tags, cipher, locked: cipher !== null, updatedAt, doneAt };
}

/** Builds the tombstone of an item. */
export function buildTombstone({ id, createdAt }: Pick<Item, "id" | "createdAt">, deletedAt: string): Item {
    return { ...buildItem(id, { text: "", tags: [], cipher: null }, deletedAt), createdAt, deletedAt };
}
