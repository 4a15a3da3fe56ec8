import type { ProgressListener } from "@/models/batches";
import { changeTags, type TagState } from "@/models/item-changes";
import { isSameTag, MAX_TAG_COUNT, normalizeTagKey, removeDuplicateTags, requireSingleTag } from "@/models/tags";

import { readSetting, writeSetting } from "./settings";
import type { Store } from "./store";
import { readTagsByKey } from "./tag-queries";
import { scanTagStates, updateTagStates, type ItemSelection } from "./tag-states";
import type { Reader, Transaction } from "./transaction";

/** What a bulk change did, or would do. */
export interface BulkResult {
    changedCount: number;
    /** Items left unchanged because they would have no tag. */
    lastTagCount: number;
    /** Items left unchanged because they would exceed the tag limit. */
    tagLimitCount: number;
}

type TagTransform = (tags: string[]) => string[];

function createEmptyResult(): BulkResult {
    return { changedCount: 0, lastTagCount: 0, tagLimitCount: 0 };
}

/** Returns the tags that `transform` gives an item, or null when the item stays as it is. Counts it in `result`. */
function planTagChange(previousTags: string[], transform: TagTransform, result: BulkResult): string[] | null {
    const tags = removeDuplicateTags(transform(previousTags));
    if (tags.length === 0) {
        result.lastTagCount += 1;
    } else if (tags.length > MAX_TAG_COUNT) {
        result.tagLimitCount += 1;
    } else if (tags.length !== previousTags.length || tags.some((tag, index) => tag !== previousTags[index])) {
        result.changedCount += 1;
        return tags;
    }
    return null;
}

async function previewTagChanges(
    reader: Reader,
    selection: ItemSelection,
    transform: TagTransform,
): Promise<BulkResult> {
    const result = createEmptyResult();
    await scanTagStates(reader, selection, (batch) =>
        batch.forEach(({ state }) => planTagChange(state.tags, transform, result)),
    );
    return result;
}

async function writeTagChanges(
    transaction: Transaction,
    selection: ItemSelection,
    transform: TagTransform,
    onProgress: ProgressListener | undefined,
): Promise<BulkResult> {
    const result = createEmptyResult();
    function changeState(state: TagState): TagState | null {
        const tags = planTagChange(state.tags, transform, result);
        return tags === null ? null : changeTags(state, tags, transaction.now);
    }
    await updateTagStates(transaction, selection, changeState, onProgress);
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

/** Returns what `removeTagFromItems` would do, or `removeTag` when `ids` is null. */
export async function previewTagRemoval(
    reader: Reader,
    ids: readonly string[] | null,
    name: string,
): Promise<BulkResult> {
    const selection = ids === null ? { tagKey: normalizeTagKey(name) } : { ids };
    return previewTagChanges(reader, selection, createTagRemover(name));
}

/** Adds one tag to the items in `ids`. */
export function addTagToItems(
    store: Store,
    ids: readonly string[],
    name: string,
    onProgress?: ProgressListener,
): Promise<BulkResult> {
    return store.write(async (transaction) => writeTagChanges(transaction, { ids }, createTagAdder(name), onProgress));
}

/** Removes one tag from the items in `ids`. */
export function removeTagFromItems(
    store: Store,
    ids: readonly string[],
    name: string,
    onProgress?: ProgressListener,
): Promise<BulkResult> {
    return store.write(async (transaction) =>
        writeTagChanges(transaction, { ids }, createTagRemover(name), onProgress),
    );
}

/** Removes `tag` from every item that has another tag. Clears the project if it is that tag and any item lost it. */
export function removeTag(store: Store, tag: string, onProgress?: ProgressListener): Promise<BulkResult> {
    return store.write(async (transaction) => {
        const selection = { tagKey: normalizeTagKey(tag) };
        const result = await writeTagChanges(transaction, selection, createTagRemover(tag), onProgress);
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
            { tagKey: key },
            (tags) => tags.map((name) => (normalizeTagKey(name) === key ? newTag : name)),
            onProgress,
        );
    });
}
