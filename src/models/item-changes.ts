import { listDueMonths } from "./due";
import {
    buildTombstone,
    getNextTimestamp,
    MAX_REVISION_COUNT,
    type Item,
    type ItemContent,
    type TagChange,
} from "./item";
import { normalizeTagKey, subtractSpellings } from "./tags";

const REVISION_LENGTH = 10;

/** The time, in ms, and the source of revision ids of an edit. A `Transaction` is one. */
export interface EditContext {
    now: number;
    crypto: { createUuid(): string };
}

/** The fields of an item that a tag change reads and writes. */
export type TagState = Pick<Item, "tags" | "tagChanges" | "doneAt" | "doneChangedAt">;

/** Returns the entries of `tagChanges` by tag key. */
export function indexTagChanges(tagChanges: readonly TagChange[]): Map<string, TagChange> {
    return new Map(tagChanges.map((change) => [normalizeTagKey(change.name), change]));
}

/** Returns the entries of `changesByKey` in key order, the form that `Item.tagChanges` has. */
export function sortTagChanges(changesByKey: ReadonlyMap<string, TagChange>): TagChange[] {
    return [...changesByKey.keys()].sort().map((key) => changesByKey.get(key) as TagChange);
}

/** Returns `item.tagChanges` with a new entry for each of `names` whose entry does not describe `tags`. */
function recordTagChanges(item: TagState, names: readonly string[], tags: readonly string[], now: number): TagChange[] {
    const changesByKey = indexTagChanges(item.tagChanges);
    const tagsByKey = new Map(tags.map((tag) => [normalizeTagKey(tag), tag]));

    function recordTag(key: string, name: string): void {
        const previous = changesByKey.get(key);
        const spelling = tagsByKey.get(key);
        const isPresent = spelling !== undefined;
        const isRespelled = isPresent && previous?.name !== spelling;
        if (previous?.isPresent !== isPresent || isRespelled) {
            const changedAt = getNextTimestamp(previous?.changedAt ?? null, now);
            changesByKey.set(key, { name: spelling ?? name, isPresent, changedAt });
        }
    }

    changesByKey.forEach((change, key) => recordTag(key, change.name));
    names.forEach((name) => recordTag(normalizeTagKey(name), name));
    return sortTagChanges(changesByKey);
}

/** Returns `item` marked done, or reopened. */
export function changeDone<State extends TagState>(item: State, isDone: boolean, now: number): State {
    const doneChangedAt = getNextTimestamp(item.doneChangedAt, now);
    return { ...item, doneAt: isDone ? doneChangedAt : null, doneChangedAt };
}

/**
 * Returns the `doneChangedAt` of an item from version 1.0.0, where Mark done, Reopen and a new due month were edits.
 * An edited reminder that is open gets one too, so that an older done copy cannot complete it.
 */
export function deriveDoneChangedAt(item: Pick<Item, "tags" | "createdAt" | "updatedAt" | "doneAt">): string | null {
    const isEditedReminder = item.updatedAt !== item.createdAt && listDueMonths(item.tags).length > 0;
    return item.doneAt !== null || isEditedReminder ? item.updatedAt : null;
}

/** Stamps an open reminder too, so that an earlier Mark done on another device cannot complete the new month. */
function reopenIfRescheduled<State extends TagState>(item: State, tags: readonly string[], now: number): State {
    const removedMonths = listDueMonths(subtractSpellings(item.tags, tags));
    const addedMonths = listDueMonths(subtractSpellings(tags, item.tags));
    const isRescheduled = removedMonths.join() !== addedMonths.join();
    return isRescheduled ? changeDone(item, false, now) : item;
}

/** Returns `item` after a tag change, which leaves `updatedAt` and `revisions` unchanged. */
export function changeTags<State extends TagState>(item: State, tags: string[], now: number): State {
    const changedTags = [...subtractSpellings(item.tags, tags), ...subtractSpellings(tags, item.tags)];
    const tagChanges = recordTagChanges(item, changedTags, tags, now);
    return { ...reopenIfRescheduled(item, tags, now), tags, tagChanges };
}

function createEditStamp(item: Item, { now, crypto }: EditContext): Pick<Item, "updatedAt" | "revisions"> {
    // The last 12 digits of a version 4 UUID are all random.
    const revision = crypto.createUuid().slice(-REVISION_LENGTH);
    return {
        updatedAt: getNextTimestamp(item.updatedAt, now),
        revisions: [revision, ...item.revisions].slice(0, MAX_REVISION_COUNT),
    };
}

/** Returns the live `item` after an edit. Any change to its due tags reopens the reminder. */
export function reviseItem(item: Item, { title = "", text, tags, cipher }: ItemContent, context: EditContext): Item {
    return {
        ...reopenIfRescheduled(item, tags, context.now),
        ...createEditStamp(item, context),
        title,
        text,
        tags,
        cipher,
        locked: cipher !== null,
        tagChanges: recordTagChanges(item, [], tags, context.now),
    };
}

/** Returns the tombstone that deleting `item` leaves. A deletion is an edit. */
export function buildDeletion(item: Item, context: EditContext): Item {
    const { updatedAt, revisions } = createEditStamp(item, context);
    return buildTombstone({ ...item, revisions }, updatedAt);
}

/** Returns `item` with the later `updatedAt` and the revisions of both, so that its next edit follows `other` too. */
export function joinHistories(item: Item, other: Item): Item {
    const updatedAt = item.updatedAt > other.updatedAt ? item.updatedAt : other.updatedAt;
    const latestRevisions = [...item.revisions.slice(0, 1), ...other.revisions.slice(0, 1)];
    const revisions = [...new Set([...latestRevisions, ...item.revisions, ...other.revisions])];
    return { ...item, updatedAt, revisions };
}

/** Returns `tombstone` without the revision of the version that was deleted, which is its second. */
function omitDeletedRevision(tombstone: Item): Item {
    return { ...tombstone, revisions: tombstone.revisions.filter((_, index) => index !== 1) };
}

/**
 * Returns the live `copy` as an edit that follows `tombstone`, `copy` and the item's other `deletedCopies`. A locked
 * copy of an item that was deleted unlocked follows no deleted version, because its lock would erase that text unseen.
 */
export function reviveItem(tombstone: Item, copy: Item, context: EditContext, deletedCopies: Item[] = []): Item {
    const addsLock = copy.locked && !tombstone.locked;
    const history = addsLock ? omitDeletedRevision(tombstone) : deletedCopies.reduce(joinHistories, tombstone);
    return { ...copy, ...createEditStamp(joinHistories(history, copy), context) };
}
