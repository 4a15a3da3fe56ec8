import { getKeyCreatedAt } from "./cipher-layout";
import type { Item, TagChange } from "./item";
import { indexTagChanges, sortTagChanges } from "./item-changes";
import { serializeEdit, serializeTagState } from "./item-serialization";
import { MAX_TAG_COUNT, normalizeTagKey } from "./tags";
import { compareStrings } from "./text";

function getRevision(item: Item): string {
    return item.revisions[0] ?? "";
}

/** Returns whether `descendant` is `ancestor`, or was made from it by edits. */
export function isAncestor(ancestor: Item, descendant: Item): boolean {
    return descendant.revisions.includes(getRevision(ancestor));
}

function findLatestTagChange({ tagChanges }: Item): string {
    return tagChanges.reduce((latest, { changedAt }) => (changedAt > latest ? changedAt : latest), "");
}

/** Returns a positive number when `first` wins the merge, a negative one when `second` does, and 0 for a tie. */
function compareItems(first: Item, second: Item): number {
    return (
        compareStrings(first.updatedAt, second.updatedAt) ||
        // An edit has the `updatedAt` of its ancestor only at MAX_TIMESTAMP, where the time cannot advance.
        Number(isAncestor(second, first)) - Number(isAncestor(first, second)) ||
        Number(first.deletedAt !== null) - Number(second.deletedAt !== null) ||
        getKeyCreatedAt(first.cipher) - getKeyCreatedAt(second.cipher) ||
        compareStrings(getRevision(first), getRevision(second)) ||
        // Of two copies of one edit, the one with the latest tag change gives the order of the tags.
        compareStrings(findLatestTagChange(first), findLatestTagChange(second)) ||
        compareStrings(serializeEdit(first), serializeEdit(second)) ||
        compareStrings(serializeTagState(first), serializeTagState(second))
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
    const changesByKey = indexTagChanges(tagChanges);
    const keys = new Set(tags.map(normalizeTagKey));
    const additions = new Set(
        tagChanges.filter(({ name, isPresent }) => isPresent && !keys.has(normalizeTagKey(name))),
    );
    const result: string[] = [];
    for (const tag of tags) {
        const change = changesByKey.get(normalizeTagKey(tag));
        if (change === undefined || change.isPresent) {
            result.push(change?.name ?? tag);
            continue;
        }
        // A rename is a removal and an addition at one time. The new name takes the position of the old one.
        const replacement = [...additions].find((addition) => addition.changedAt === change.changedAt);
        if (replacement !== undefined) {
            result.push(replacement.name);
            additions.delete(replacement);
        }
    }
    additions.forEach((addition) => result.push(addition.name));
    return result.length === 0 || result.length > MAX_TAG_COUNT ? tags : result;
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

/** Returns whether two versions of one item are equal in every field. */
export function isSameItem(first: Item, second: Item): boolean {
    return serializeEdit(first) === serializeEdit(second) && serializeTagState(first) === serializeTagState(second);
}
