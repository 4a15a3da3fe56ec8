import { processInBatches, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { changeTags } from "@/models/item-changes";
import { isSameTag, MAX_TAG_COUNT, normalizeTagKey, removeDuplicateTags, requireSingleTag } from "@/models/tags";

import { readLiveItems, readTaggedItems } from "./item-queries";
import { BATCH_SIZE } from "./item-rows";
import { readSetting, writeSetting } from "./settings";
import type { Store } from "./store";
import { readTagsByKey } from "./tag-queries";
import type { Reader, Transaction } from "./transaction";
import { writeItemRows } from "./write-items";

/** What a bulk change did, or would do. */
export interface BulkResult {
    changedCount: number;
    /** Items left unchanged because they would have no tag. */
    lastTagCount: number;
    /** Items left unchanged because they would exceed the tag limit. */
    tagLimitCount: number;
}

type TagTransform = (tags: string[]) => string[];

/** Passes each item that `transform` changes, with its new tags, to `onChange`. */
async function planTagChanges(
    items: readonly Item[],
    transform: TagTransform,
    onChange?: (item: Item, tags: string[]) => void,
): Promise<BulkResult> {
    const result: BulkResult = { changedCount: 0, lastTagCount: 0, tagLimitCount: 0 };
    function planItem(item: Item): void {
        const tags = removeDuplicateTags(transform(item.tags));
        if (tags.length === 0) {
            result.lastTagCount += 1;
        } else if (tags.length > MAX_TAG_COUNT) {
            result.tagLimitCount += 1;
        } else if (tags.join() !== item.tags.join()) {
            result.changedCount += 1;
            onChange?.(item, tags);
        }
    }
    await processInBatches(items, BATCH_SIZE, (batch) => batch.forEach(planItem));
    return result;
}

async function writeTagChanges(
    transaction: Transaction,
    items: readonly Item[],
    transform: TagTransform,
    onProgress: ProgressListener | undefined,
): Promise<BulkResult> {
    const storedItems = new Map<string, Item>();
    const changedItems: Item[] = [];
    const result = await planTagChanges(items, transform, (item, tags) => {
        storedItems.set(item.id, item);
        changedItems.push(changeTags(item, tags, transaction.now));
    });
    onProgress?.(0, changedItems.length);
    await writeItemRows(transaction, changedItems, storedItems, onProgress);
    return result;
}

function createTagAdder(name: string): TagTransform {
    const tag = requireSingleTag(name);
    return (tags) => [...tags, tag];
}

function createTagRemover(name: string): TagTransform {
    const key = normalizeTagKey(requireSingleTag(name));
    return (tags) => tags.filter((tag) => normalizeTagKey(tag) !== key);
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

/** Returns what `addTagToItems` would do. */
export async function previewTagAddition(reader: Reader, ids: readonly string[], name: string): Promise<BulkResult> {
    return planTagChanges(await readLiveItems(reader, ids), createTagAdder(name));
}

/** Returns what `removeTagFromItems` would do, or `removeTag` when `ids` is null. */
export async function previewTagRemoval(
    reader: Reader,
    ids: readonly string[] | null,
    name: string,
): Promise<BulkResult> {
    const items = await (ids === null ? readTaggedItems(reader, normalizeTagKey(name)) : readLiveItems(reader, ids));
    return planTagChanges(items, createTagRemover(name));
}

/** Adds one tag to the items in `ids`. */
export function addTagToItems(
    store: Store,
    ids: readonly string[],
    name: string,
    onProgress?: ProgressListener,
): Promise<BulkResult> {
    return store.write(async (transaction) =>
        writeTagChanges(transaction, await readLiveItems(transaction, ids), createTagAdder(name), onProgress),
    );
}

/** Removes one tag from the items in `ids`. */
export function removeTagFromItems(
    store: Store,
    ids: readonly string[],
    name: string,
    onProgress?: ProgressListener,
): Promise<BulkResult> {
    return store.write(async (transaction) =>
        writeTagChanges(transaction, await readLiveItems(transaction, ids), createTagRemover(name), onProgress),
    );
}

/** Removes `tag` from every item that has another tag. Clears the project if it is that tag and any item lost it. */
export function removeTag(store: Store, tag: string, onProgress?: ProgressListener): Promise<BulkResult> {
    return store.write(async (transaction) => {
        const items = await readTaggedItems(transaction, normalizeTagKey(tag));
        const result = await writeTagChanges(transaction, items, createTagRemover(tag), onProgress);
        if (result.changedCount > 0) {
            await replaceProject(transaction, tag, null);
        }
        return result;
    });
}

/** Renames `tag` on every item. If `newName` is another existing tag, they merge under that tag's spelling. */
export function renameTag(
    store: Store,
    tag: string,
    newName: string,
    onProgress?: ProgressListener,
): Promise<BulkResult> {
    return store.write(async (transaction) => {
        const key = normalizeTagKey(tag);
        const typedTag = requireSingleTag(newName);
        const [target] = isSameTag(tag, typedTag) ? [] : await readTagsByKey(transaction, [normalizeTagKey(typedTag)]);
        const newTag = target?.name ?? typedTag;
        await replaceProject(transaction, tag, newTag);
        return writeTagChanges(
            transaction,
            await readTaggedItems(transaction, key),
            (tags) => tags.map((name) => (normalizeTagKey(name) === key ? newTag : name)),
            onProgress,
        );
    });
}
