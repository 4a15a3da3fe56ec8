import { processInBatches, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { changeTags } from "@/models/item-changes";
import { MAX_TAG_COUNT, normalizeTagKey, isSameTag, removeDuplicateTags, requireSingleTag } from "@/models/tags";

import { readLiveItems, readTaggedItems } from "./item-queries";
import { BATCH_SIZE } from "./item-rows";
import { readSetting, writeSetting } from "./settings";
import type { Store } from "./store";
import type { Transaction } from "./transaction";
import { writeItems } from "./write-items";

export interface BulkResult {
    changedCount: number;
    /** Items left unchanged because they would have no tag. */
    lastTagCount: number;
    /** Items left unchanged because they would exceed the tag limit. */
    tagLimitCount: number;
}

type TagTransform = (tags: string[]) => string[];

async function transformTags(
    transaction: Transaction,
    items: readonly Item[],
    transform: TagTransform,
    onProgress: ProgressListener | undefined,
): Promise<BulkResult> {
    const changedItems: Item[] = [];
    const storedItems = new Map<string, Item>();
    const result: BulkResult = { changedCount: 0, lastTagCount: 0, tagLimitCount: 0 };
    function transformItem(item: Item): void {
        const tags = removeDuplicateTags(transform(item.tags));
        if (tags.length === 0) {
            result.lastTagCount += 1;
        } else if (tags.length > MAX_TAG_COUNT) {
            result.tagLimitCount += 1;
        } else if (tags.join() !== item.tags.join()) {
            storedItems.set(item.id, item);
            changedItems.push(changeTags(item, tags, transaction.now));
        }
    }
    await processInBatches(items, BATCH_SIZE, (batch) => batch.forEach(transformItem));
    onProgress?.(0, changedItems.length);
    await writeItems(transaction, changedItems, { storedItems, onProgress });
    return { ...result, changedCount: changedItems.length };
}

function createTagRemover(key: string): TagTransform {
    return (tags) => tags.filter((name) => normalizeTagKey(name) !== key);
}

async function replaceProject(transaction: Transaction, tag: string, replacement: string | null): Promise<void> {
    const project = await readSetting(transaction, "activeProject");
    if (project !== null && isSameTag(project, tag)) {
        await writeSetting(transaction, "activeProject", replacement);
    }
}

/** Sets the active project to one tag, or clears it when `name` is null. */
export function setProject(store: Store, name: string | null): Promise<void> {
    return store.write((transaction) =>
        writeSetting(transaction, "activeProject", name === null ? null : requireSingleTag(name)),
    );
}

/** Adds one tag to the items in `ids`. */
export function addTagToItems(
    store: Store,
    ids: readonly string[],
    name: string,
    onProgress?: ProgressListener,
): Promise<BulkResult> {
    return store.write(async (transaction) => {
        const tag = requireSingleTag(name);
        return transformTags(transaction, await readLiveItems(transaction, ids), (tags) => [...tags, tag], onProgress);
    });
}

/** Removes one tag from the items in `ids`. */
export function removeTagFromItems(
    store: Store,
    ids: readonly string[],
    name: string,
    onProgress?: ProgressListener,
): Promise<BulkResult> {
    return store.write(async (transaction) => {
        const key = normalizeTagKey(requireSingleTag(name));
        return transformTags(transaction, await readLiveItems(transaction, ids), createTagRemover(key), onProgress);
    });
}

/** Removes `tag` from every item, and clears the project if it is that tag. */
export function removeTag(store: Store, tag: string, onProgress?: ProgressListener): Promise<BulkResult> {
    return store.write(async (transaction) => {
        const key = normalizeTagKey(tag);
        await replaceProject(transaction, tag, null);
        return transformTags(transaction, await readTaggedItems(transaction, key), createTagRemover(key), onProgress);
    });
}

/** Renames `tag` on every item, merging it into `newName` if that tag exists. The project follows. */
export function renameTag(
    store: Store,
    tag: string,
    newName: string,
    onProgress?: ProgressListener,
): Promise<BulkResult> {
    return store.write(async (transaction) => {
        const key = normalizeTagKey(tag);
        const newTag = requireSingleTag(newName);
        await replaceProject(transaction, tag, newTag);
        return transformTags(
            transaction,
            await readTaggedItems(transaction, key),
            (tags) => tags.map((name) => (normalizeTagKey(name) === key ? newTag : name)),
            onProgress,
        );
    });
}
