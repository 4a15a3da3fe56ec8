import { getKeyCreatedAt } from "@/models/cipher-layout";
import { getSuccessorTimestamp, isSameContent, reviseItem, type Item } from "@/models/item";
import { compareItemVersions, computeItemVersion } from "@/models/item-version";
import type { Crypto } from "@/services/crypto";

import { buildEntryItem, type ExportEntry } from "./export-reader";

/** What happens to an entry whose id is live. `item` is the version to store. */
export type MergeResult = { outcome: "updated"; item: Item } | { outcome: "unchanged" | "older" };

/** Builds the file's version of `stored`. An entry with no dates counts as an edit of `stored` by hand. */
function buildFileItem(entry: ExportEntry, stored: Item): Item {
    const item = buildEntryItem(entry, () => stored.id, stored.updatedAt);
    return { ...item, createdAt: entry.createdAt ?? stored.createdAt };
}

/** A cipher alone can differ at one `updatedAt` without an edit: a password change does that. */
function isEditedByHand(fileItem: Item, stored: Item): boolean {
    return fileItem.updatedAt === stored.updatedAt && !isSameContent({ ...fileItem, cipher: stored.cipher }, stored);
}

/** Merges `entry` with the live item `stored`. */
export function mergeWithLiveItem(entry: ExportEntry, stored: Item, crypto: Crypto): MergeResult {
    const fileItem = buildFileItem(entry, stored);
    const isSame = isSameContent(fileItem, stored) && fileItem.doneAt === stored.doneAt;
    if (isSame && fileItem.updatedAt <= stored.updatedAt) {
        return { outcome: "unchanged" };
    }
    if (isEditedByHand(fileItem, stored)) {
        const hasOlderKey = fileItem.locked && getKeyCreatedAt(fileItem.cipher) < getKeyCreatedAt(stored.cipher);
        const content = hasOlderKey ? { ...fileItem, cipher: stored.cipher } : fileItem;
        const item = reviseItem({ ...fileItem, tags: stored.tags }, content, getSuccessorTimestamp(stored));
        return { outcome: "updated", item };
    }
    const isNewer = compareItemVersions(computeItemVersion(fileItem, crypto), computeItemVersion(stored, crypto)) > 0;
    return isNewer ? { outcome: "updated", item: fileItem } : { outcome: "older" };
}

/** Brings back the item that `tombstone` replaced: from `entry`, or from `deletedCopy` when that is newer. */
export function mergeWithTombstone(
    entry: ExportEntry,
    tombstone: Item,
    deletedCopy: Item | undefined,
    crypto: Crypto,
): Item {
    const fileItem = buildFileItem(entry, tombstone);
    const updatedAt = getSuccessorTimestamp(fileItem.updatedAt > tombstone.updatedAt ? fileItem : tombstone);
    if (deletedCopy === undefined) {
        return { ...fileItem, updatedAt };
    }
    const result = mergeWithLiveItem(entry, deletedCopy, crypto);
    return { ...("item" in result ? result.item : deletedCopy), updatedAt };
}
