import { getKeyCreatedAt } from "@/models/cipher-layout";
import { isSameContent, type Item, type ItemContent } from "@/models/item";
import { changeDone, indexTagChanges, reviseItem, reviveItem, type EditContext } from "@/models/item-changes";
import { applyTagChanges, isSameItem, mergeItems } from "@/models/item-merge";
import { normalizeTagKey } from "@/models/tags";

import { buildEntryItem, type ExportEntry } from "./export-entry";

export interface RestoreOptions extends EditContext {
    /** Whether an entry that is older than the stored item replaces it anyway, as an edit. */
    takesOlder: boolean;
}

/** What happens to an entry whose id is live. `item` is the version to store. */
export type LiveRestore = { outcome: "updated"; item: Item } | { outcome: "unchanged" | "older" };

/** An edit is stamped `max(now, previous + 1 ms)`, so this context gives `previous + 1 ms`. */
function getSuccessorContext({ crypto }: EditContext): EditContext {
    return { crypto, now: 0 };
}

/** Builds the file's version of `stored`. What the entry omits is taken from `stored`, if that is the same edit. */
function buildFileItem(entry: ExportEntry, stored: Item): Item {
    const item = buildEntryItem(entry, () => stored.id, stored.updatedAt);
    const revisions =
        entry.revisions === null && item.updatedAt === stored.updatedAt ? stored.revisions : item.revisions;
    return { ...item, createdAt: entry.createdAt ?? stored.createdAt, revisions };
}

/** Two devices can stamp different edits with one time, so the revision must be equal too. */
function isSameEdit(first: Item, second: Item): boolean {
    return first.updatedAt === second.updatedAt && first.revisions[0] === second.revisions[0];
}

function listTagDifferences(first: readonly string[], second: readonly string[]): string[] {
    return [...first.filter((tag) => !second.includes(tag)), ...second.filter((tag) => !first.includes(tag))];
}

function hasUnexplainedTags(fileItem: Item, stored: Item): boolean {
    const differences = listTagDifferences(fileItem.tags, stored.tags);
    if (differences.length === 0) {
        return false;
    }
    const changesByKey = indexTagChanges([...fileItem.tagChanges, ...stored.tagChanges]);
    const recordedTags = applyTagChanges(fileItem.tags, fileItem.tagChanges);
    const contradictsOwnChanges = listTagDifferences(fileItem.tags, recordedTags).length > 0;
    return contradictsOwnChanges || differences.some((tag) => !changesByKey.has(normalizeTagKey(tag)));
}

/** A cipher alone can differ within one edit: a password change does that. */
function isEditedByHand(fileItem: Item, stored: Item): boolean {
    return (
        isSameEdit(fileItem, stored) &&
        (fileItem.title !== stored.title || fileItem.text !== stored.text || hasUnexplainedTags(fileItem, stored))
    );
}

/** Returns the file's content, with the stored cipher when that holds the same text under a newer key. */
function getFileContent(fileItem: Item, stored: Item): ItemContent {
    const hasOlderKey =
        fileItem.locked &&
        isSameEdit(fileItem, stored) &&
        getKeyCreatedAt(fileItem.cipher) < getKeyCreatedAt(stored.cipher);
    return hasOlderKey ? { ...fileItem, cipher: stored.cipher } : fileItem;
}

/** The file wins, but the tag changes and the done state that this device recorded since the export stay. */
function applyHandEdit(fileItem: Item, stored: Item, context: EditContext): Item {
    const { tagChanges, doneAt, doneChangedAt } = mergeItems(stored, fileItem);
    const fileChanges = indexTagChanges(fileItem.tagChanges);
    const laterChanges = tagChanges.filter(
        ({ name, changedAt }) => fileChanges.get(normalizeTagKey(name))?.changedAt !== changedAt,
    );
    const base = { ...stored, tags: applyTagChanges(stored.tags, tagChanges), tagChanges, doneAt, doneChangedAt };
    const content = { ...getFileContent(fileItem, stored), tags: applyTagChanges(fileItem.tags, laterChanges) };
    return reviseItem(base, content, getSuccessorContext(context));
}

function hasSameDoneState(first: Item, second: Item): boolean {
    return (first.doneAt === null) === (second.doneAt === null);
}

function takeOlderVersion(fileItem: Item, stored: Item, context: EditContext): Item {
    // A lock erases the unlocked versions that it follows, so this edit leaves `stored` as a conflict instead.
    const revisions = fileItem.locked && !stored.locked ? fileItem.revisions : stored.revisions;
    const item = reviseItem({ ...stored, revisions }, getFileContent(fileItem, stored), context);
    return hasSameDoneState(item, fileItem) ? item : changeDone(item, fileItem.doneAt !== null, context.now);
}

/** Decides what `entry` does to the live item `stored`. */
export function restoreOverLiveItem(entry: ExportEntry, stored: Item, options: RestoreOptions): LiveRestore {
    const fileItem = buildFileItem(entry, stored);
    if (isSameItem(fileItem, stored)) {
        return { outcome: "unchanged" };
    }
    if (isEditedByHand(fileItem, stored)) {
        return { outcome: "updated", item: applyHandEdit(fileItem, stored, options) };
    }
    const merged = mergeItems(stored, fileItem);
    if (!isSameItem(merged, stored)) {
        return { outcome: "updated", item: merged };
    }
    const { title, text, cipher } = getFileContent(fileItem, stored);
    const hasSameBody = isSameContent({ title, text, cipher, tags: stored.tags }, stored);
    const hasSameTags = listTagDifferences(fileItem.tags, stored.tags).length === 0;
    if (hasSameBody && hasSameTags && hasSameDoneState(fileItem, stored)) {
        return { outcome: "unchanged" };
    }
    return options.takesOlder
        ? { outcome: "updated", item: takeOlderVersion(fileItem, stored, options) }
        : { outcome: "older" };
}

/** Brings back the item that `tombstone` replaced: from `entry`, or from `deletedCopy` when that is newer. */
export function restoreOverTombstone(
    entry: ExportEntry,
    tombstone: Item,
    deletedCopy: Item | undefined,
    context: EditContext,
): Item {
    const successorContext = getSuccessorContext(context);
    if (deletedCopy === undefined) {
        return reviveItem(tombstone, buildFileItem(entry, tombstone), successorContext);
    }
    const restore = restoreOverLiveItem(entry, deletedCopy, { ...context, takesOlder: false });
    return reviveItem(tombstone, restore.outcome === "updated" ? restore.item : deletedCopy, successorContext);
}
