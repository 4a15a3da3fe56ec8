import { getTagsValidationError } from "./tags";
import { countCodePoints, formatNumber } from "./text";
import { UserError } from "./user-error";

export const MAX_TEXT_LENGTH = 100_000;
export const MAX_TITLE_LENGTH = 100;
export const MAX_REVISION_COUNT = 50;

/** The ids that an import or a sync accepts. */
export const ITEM_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;

/** The revision ids that an import or a sync accepts. */
export const REVISION_PATTERN = /^[A-Za-z0-9_-]{1,16}$/;

/** The latest accepted timestamp, in ms. It keeps `updatedAt` within the range of the storage sort key. */
export const MAX_TIMESTAMP = Date.UTC(2200, 0, 1) - 1;

/** No random revision id contains a hyphen. */
const DERIVED_REVISION_PREFIX = "t-";

/** The latest addition or removal of one tag outside the editor. */
export interface TagChange {
    /** The spelling. Its `normalizeTagKey` identifies the entry. */
    name: string;
    isPresent: boolean;
    changedAt: string;
}

/** A note, or the tombstone of one. Timestamps have the form that `Date.toISOString` returns. */
export interface Item {
    id: string;
    /** The visible name of a locked item. Empty for none, and when the item is unlocked or deleted. */
    title: string;
    /** Empty when the item is locked or deleted. */
    text: string;
    tags: string[];
    /** On a tombstone, whether the item was locked when it was deleted. */
    locked: boolean;
    cipher: string | null;
    createdAt: string;
    /** The time of the latest edit. A tag change or a key change leaves it unchanged. */
    updatedAt: string;
    /** Equal to `updatedAt` on a tombstone. */
    deletedAt: string | null;
    doneAt: string | null;
    /** When `doneAt` was last set or cleared. Null on a tombstone. */
    doneChangedAt: string | null;
    /** The ids of the latest edits, newest first: 1 to `MAX_REVISION_COUNT`, on a tombstone too. */
    revisions: string[];
    /** One entry per tag key, in key order. Empty on a tombstone. An array, since `__proto__` is a valid key. */
    tagChanges: TagChange[];
}

/** The fields that the user edits. `text` is empty when `cipher` is set, and an omitted `title` is empty. */
export type ItemContent = Pick<Item, "text" | "tags" | "cipher"> & Partial<Pick<Item, "title">>;

/** A bulk change formats the same time for every item, which would take a tenth of its duration. */
let lastFormatted = { time: NaN, timestamp: "" };

/** Formats `time`, in ms, as an item timestamp. */
export function formatTimestamp(time: number): string {
    if (time !== lastFormatted.time) {
        lastFormatted = { time, timestamp: new Date(time).toISOString() };
    }
    return lastFormatted.timestamp;
}

/** Returns `max(now, previous + 1 ms)`, limited to `MAX_TIMESTAMP`. `now` is in ms. */
export function getNextTimestamp(previous: string | null, now: number): string {
    const earliestTime = previous === null ? now : Date.parse(previous) + 1;
    return formatTimestamp(Math.min(Math.max(now, earliestTime), MAX_TIMESTAMP));
}

/** Returns the revision id of a version with no recorded history: a new item, or one from format 1. */
export function deriveRevision(updatedAt: string): string {
    return DERIVED_REVISION_PREFIX + Date.parse(updatedAt).toString(36);
}

/** Returns whether no edit of `item` is recorded, so that its ancestors are unknown. */
export function hasDerivedRevision({ revisions }: Item): boolean {
    return revisions[0]?.startsWith(DERIVED_REVISION_PREFIX) ?? false;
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

/** Returns the user's message for the limit that `title` breaks, or null. */
export function getTitleValidationError(title: string): string | null {
    if (/[\n\r]/.test(title)) {
        return "A title is one line.";
    }
    const length = countCodePoints(title);
    return length > MAX_TITLE_LENGTH
        ? `A title can have up to ${MAX_TITLE_LENGTH} characters. This one has ${formatNumber(length)}.`
        : null;
}

/** Throws `UserError` when `content` breaks a limit. */
export function validateContent(content: ItemContent): void {
    const { title = "", text, tags, cipher } = content;
    const bodyError = cipher === null ? getTextValidationError(text) : getTitleValidationError(title);
    const validationError = bodyError ?? getTagsValidationError(tags);
    if (validationError !== null) {
        throw new UserError("invalid-content", validationError);
    }
}

/** Returns whether two contents are equal, tag order and spelling included. */
export function isSameContent(first: ItemContent, second: ItemContent): boolean {
    return (
        first.text === second.text &&
        first.cipher === second.cipher &&
        (first.title ?? "") === (second.title ?? "") &&
        first.tags.join() === second.tags.join()
    );
}

/** Builds an item with no recorded history. */
export function buildItem(id: string, content: ItemContent, createdAt: string, updatedAt = createdAt): Item {
    const { title = "", text, tags, cipher } = content;
    return {
        id,
        title,
        text,
        tags,
        locked: cipher !== null,
        cipher,
        createdAt,
        updatedAt,
        deletedAt: null,
        doneAt: null,
        doneChangedAt: null,
        revisions: [deriveRevision(updatedAt)],
        tagChanges: [],
    };
}

/** Builds a tombstone that has the `locked` and `revisions` of `item`. */
export function buildTombstone(item: Pick<Item, "id" | "createdAt" | "locked" | "revisions">, deletedAt: string): Item {
    const { id, createdAt, locked, revisions } = item;
    return {
        ...buildItem(id, { text: "", tags: [], cipher: null }, createdAt, deletedAt),
        locked,
        revisions,
        deletedAt,
    };
}
