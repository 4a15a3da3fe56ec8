import { getKeyCreatedAt } from "./cipher-layout";
import { hasDerivedRevision, isSameContent, type Item, type TagChange } from "./item";
import { indexTagChanges, sortTagChanges } from "./item-changes";
import { MAX_TAG_COUNT, normalizeTagKey } from "./tags";
import { compareStrings } from "./text";

/** What becomes of this device's version when a merge replaces it. */
export type Disposition = "dropped" | "earlier-version" | "recently-deleted" | "erased" | "conflict";

function getRevision(item: Item): string {
    return item.revisions[0] ?? "";
}

/** Returns whether `descendant` is `ancestor`, or was made from it by edits. */
export function isAncestor(ancestor: Item, descendant: Item): boolean {
    return descendant.revisions.includes(getRevision(ancestor));
}

function serializeContent({ title, text, cipher, tags, locked, createdAt, revisions }: Item): string {
    return JSON.stringify([title, text, cipher, tags, locked, createdAt, revisions]);
}

/** Returns a positive number when `first` wins the merge, a negative one when `second` does, and 0 for a tie. */
export function compareItems(first: Item, second: Item): number {
    return (
        compareStrings(first.updatedAt, second.updatedAt) ||
        // An edit has the `updatedAt` of its ancestor only at MAX_TIMESTAMP, where the time cannot advance.
        Number(isAncestor(second, first)) - Number(isAncestor(first, second)) ||
        Number(first.deletedAt !== null) - Number(second.deletedAt !== null) ||
        getKeyCreatedAt(first.cipher) - getKeyCreatedAt(second.cipher) ||
        compareStrings(getRevision(first), getRevision(second)) ||
        compareStrings(serializeContent(first), serializeContent(second))
    );
}

function compareTagChanges(first: TagChange, second: TagChange): number {
    return (
        compareStrings(first.changedAt, second.changedAt) ||
        Number(first.isPresent) - Number(second.isPresent) ||
        compareStrings(first.name, second.name)
    );
}

/** Returns the later entry for each tag key that either item has changed. */
function mergeTagChanges(first: Item, second: Item): TagChange[] {
    const changesByKey = indexTagChanges(first.tagChanges);
    for (const [key, change] of indexTagChanges(second.tagChanges)) {
        const other = changesByKey.get(key);
        if (other === undefined || compareTagChanges(change, other) > 0) {
            changesByKey.set(key, change);
        }
    }
    return sortTagChanges(changesByKey);
}

/** Returns `tags` with `tagChanges` applied, or `tags` itself when that would leave no tag or too many. */
export function applyTagChanges(tags: string[], tagChanges: readonly TagChange[]): string[] {
    const namesByKey = new Map(tags.map((name) => [normalizeTagKey(name), name]));
    for (const { name, isPresent } of tagChanges) {
        if (isPresent) {
            namesByKey.set(normalizeTagKey(name), name);
        } else {
            namesByKey.delete(normalizeTagKey(name));
        }
    }
    return namesByKey.size === 0 || namesByKey.size > MAX_TAG_COUNT ? tags : [...namesByKey.values()];
}

function compareDoneStates(first: Item, second: Item): number {
    return (
        compareStrings(first.doneChangedAt ?? "", second.doneChangedAt ?? "") ||
        compareStrings(first.doneAt ?? "", second.doneAt ?? "")
    );
}

/** Merges two versions of one item. The result does not depend on the order of the arguments. */
export function mergeItems(first: Item, second: Item): Item {
    const winner = compareItems(first, second) >= 0 ? first : second;
    if (winner.deletedAt !== null) {
        return winner;
    }
    const tagChanges = mergeTagChanges(first, second);
    const { doneAt, doneChangedAt } = compareDoneStates(first, second) >= 0 ? first : second;
    return { ...winner, tags: applyTagChanges(winner.tags, tagChanges), tagChanges, doneAt, doneChangedAt };
}

/** Serializes every field of `item`, so that two items are equal exactly when the results are. */
export function serializeItem(item: Item): string {
    const { updatedAt, deletedAt, doneAt, doneChangedAt } = item;
    const tagChanges = item.tagChanges.map(({ name, isPresent, changedAt }) => [name, isPresent, changedAt]);
    return serializeContent(item) + JSON.stringify([updatedAt, deletedAt, doneAt, doneChangedAt, tagChanges]);
}

/** Returns whether two versions of one item are equal in every field. */
export function isSameItem(first: Item, second: Item): boolean {
    return serializeItem(first) === serializeItem(second);
}

/** Returns what becomes of `stored` when `merged`, the result of `mergeItems`, replaces it. */
export function findDisposition(stored: Item, merged: Item): Disposition {
    if (stored.deletedAt !== null || isSameContent(stored, merged)) {
        return "dropped";
    }
    const isSameEdit = stored.updatedAt === merged.updatedAt && getRevision(stored) === getRevision(merged);
    if (isSameEdit && merged.deletedAt === null && stored.text === merged.text) {
        return "dropped";
    }
    const isSeen = hasDerivedRevision(merged) ? stored.locked === merged.locked : isAncestor(stored, merged);
    if (!isSeen) {
        return "conflict";
    }
    if (merged.locked && !stored.locked) {
        return "erased";
    }
    return merged.deletedAt === null ? "earlier-version" : "recently-deleted";
}
