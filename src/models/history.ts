import { getKeyCreatedAt } from "./cipher-layout";
import { hasDerivedRevision, type Item } from "./item";
import { applyTagChanges, isAncestor } from "./item-merge";
import { formatCount } from "./text";
import { isTwinTombstone } from "./twins";

const DAY_MS = 24 * 60 * 60 * 1000;

export const RETENTION_DAY_COUNT = 30;
export const RETENTION_MS = RETENTION_DAY_COUNT * DAY_MS;
export const MAX_EARLIER_VERSION_COUNT = 20;

export const RECENTLY_DELETED_EXPLANATION = `Deleted notes stay on this device for ${RETENTION_DAY_COUNT} days.`;
export const EARLIER_VERSIONS_EXPLANATION =
    `The last ${MAX_EARLIER_VERSION_COUNT} versions that an edit, a sync or an import replaced ` +
    `stay on this device for ${RETENTION_DAY_COUNT} days.`;

/** Recently deleted, Earlier versions, or the conflicts. */
export type HistoryKind = "deleted" | "earlier" | "conflict";

/** A version of an item that is no longer in use. It stays on this device. */
export interface HistoryEntry {
    entryId: number;
    /** When the version was deleted or replaced, in ms. */
    replacedAt: number;
    item: Item;
}

/** An edit that a merge replaced with one that never saw it. */
export interface Conflict extends HistoryEntry {
    /** The stored version, which is a tombstone when the item is deleted. */
    currentItem: Item;
}

export interface ConflictCounts {
    /** The items that have a conflict. */
    itemCount: number;
    /** Those whose conflict holds the plaintext of a note that is now locked. */
    unlockedCopyCount: number;
    /** Those whose conflict is locked, while the version in use is not. */
    lostLockCount: number;
}

/** Where a replaced version goes. A `dropped` one holds nothing of its own, and an `erased` one must leave the disk. */
export type Disposition = HistoryKind | "dropped" | "erased";

/** A password change gives one edit a cipher under another key. */
export function isKeyChange(previous: Item, next: Item): boolean {
    return (
        previous.cipher !== null &&
        next.cipher !== null &&
        previous.revisions[0] === next.revisions[0] &&
        getKeyCreatedAt(previous.cipher) !== getKeyCreatedAt(next.cipher)
    );
}

function hasSameBody(previous: Item, next: Item): boolean {
    const isSameCipher = previous.cipher === next.cipher || isKeyChange(previous, next);
    return previous.title === next.title && previous.text === next.text && isSameCipher;
}

function hasSameTags(first: readonly string[], second: readonly string[]): boolean {
    return first.length === second.length && first.every((tag) => second.includes(tag));
}

/** Returns whether `next` differs from `previous` in nothing but its key and its recorded tag changes. */
function isRedundant(previous: Item, next: Item): boolean {
    if (next.deletedAt !== null) {
        return isTwinTombstone(next) && isAncestor(previous, next) && previous.tagChanges.length === 0;
    }
    return hasSameBody(previous, next) && hasSameTags(applyTagChanges(previous.tags, next.tagChanges), next.tags);
}

/** Returns whether `next` was made with knowledge of `previous`. */
function isSuperseded(previous: Item, next: Item): boolean {
    if (!hasDerivedRevision(next)) {
        return isAncestor(previous, next);
    }
    // Format 1 recorded no ancestors. Its tombstones are locked only if Recently deleted still held the cipher.
    const isLockUnknown = next.deletedAt !== null && !next.locked;
    return isLockUnknown || previous.locked === next.locked;
}

/** Returns what becomes of `previous` when `next` replaces it. */
export function findDisposition(previous: Item, next: Item): Disposition {
    if (previous.deletedAt !== null || isRedundant(previous, next)) {
        return "dropped";
    }
    if (!isSuperseded(previous, next)) {
        return "conflict";
    }
    if (next.locked && !previous.locked) {
        return "erased";
    }
    return next.deletedAt === null ? "earlier" : "deleted";
}

/** Says how long `entry` is still kept. It counts spans of 24 hours, which no change of time zone affects. */
export function describeTimeLeft({ replacedAt }: Pick<HistoryEntry, "replacedAt">, now: number): string {
    const dayCount = Math.min(Math.ceil((replacedAt + RETENTION_MS - now) / DAY_MS), RETENTION_DAY_COUNT);
    return dayCount > 1 ? `${formatCount(dayCount, "day")} left` : "Last day";
}
