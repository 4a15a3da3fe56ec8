import { listDueMonths } from "./due";
import {
    buildTombstone,
    getNextTimestamp,
    MAX_REVISION_COUNT,
    type Item,
    type ItemContent,
    type TagChange,
} from "./item";
import { normalizeTagKey } from "./tags";
import { compareStrings } from "./text";

const REVISION_LENGTH = 10;

/** The time, in ms, and the source of revision ids of an edit. A `Transaction` is one. */
export interface EditContext {
    now: number;
    crypto: { createUuid(): string };
}

/** Returns the entries of `tagChanges` by tag key. */
export function indexTagChanges(tagChanges: readonly TagChange[]): Map<string, TagChange> {
    return new Map(tagChanges.map((change) => [normalizeTagKey(change.name), change]));
}

/** Returns the entries of `changesByKey` in key order, the form that `Item.tagChanges` has. */
export function sortTagChanges(changesByKey: ReadonlyMap<string, TagChange>): TagChange[] {
    return [...changesByKey].sort(([first], [second]) => compareStrings(first, second)).map(([, change]) => change);
}

/** Returns `item.tagChanges` with an entry for each tag that `tags` adds, removes or respells. */
function recordTagChanges(item: Item, tags: readonly string[], now: number, scope: "all" | "recorded"): TagChange[] {
    const changesByKey = indexTagChanges(item.tagChanges);
    const differences = new Map<string, Omit<TagChange, "changedAt">>();
    for (const name of item.tags.filter((tag) => !tags.includes(tag))) {
        differences.set(normalizeTagKey(name), { name, isPresent: false });
    }
    for (const name of tags.filter((tag) => !item.tags.includes(tag))) {
        differences.set(normalizeTagKey(name), { name, isPresent: true });
    }
    for (const [key, difference] of differences) {
        const previous = changesByKey.get(key);
        if (scope === "all" || previous !== undefined) {
            changesByKey.set(key, { ...difference, changedAt: getNextTimestamp(previous?.changedAt ?? null, now) });
        }
    }
    return sortTagChanges(changesByKey);
}

/** Returns `item` marked done, or reopened. */
export function changeDone(item: Item, isDone: boolean, now: number): Item {
    const doneChangedAt = getNextTimestamp(item.doneChangedAt, now);
    return { ...item, doneAt: isDone ? doneChangedAt : null, doneChangedAt };
}

/** Reopens a done `item` when `tags` has other due months than its own. */
function reopenIfRescheduled(item: Item, tags: readonly string[], now: number): Item {
    const isRescheduled = item.doneAt !== null && listDueMonths(tags).join() !== listDueMonths(item.tags).join();
    return isRescheduled ? changeDone(item, false, now) : item;
}

/** Returns `item` after a tag change, which leaves `updatedAt` and `revisions` unchanged. */
export function changeTags(item: Item, tags: string[], now: number): Item {
    return { ...reopenIfRescheduled(item, tags, now), tags, tagChanges: recordTagChanges(item, tags, now, "all") };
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
        tagChanges: recordTagChanges(item, tags, context.now, "recorded"),
    };
}

/** Returns the tombstone that deleting `item` leaves. A deletion is an edit. */
export function buildDeletion(item: Item, context: EditContext): Item {
    const { updatedAt, revisions } = createEditStamp(item, context);
    return buildTombstone({ ...item, revisions }, updatedAt);
}

/** Returns the live `copy` as an edit that follows both `tombstone` and `copy`. */
export function reviveItem(tombstone: Item, copy: Item, context: EditContext): Item {
    const updatedAt = copy.updatedAt > tombstone.updatedAt ? copy.updatedAt : tombstone.updatedAt;
    const revisions = [...new Set([...tombstone.revisions, ...copy.revisions])];
    return { ...copy, ...createEditStamp({ ...copy, updatedAt, revisions }, context) };
}
