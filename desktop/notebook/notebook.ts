import { processInBatches } from "@/models/batches";
import type { Item } from "@/models/item";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey, type TagSummary } from "@/models/tags";
import { compareStrings } from "@/models/text";

const BATCH_SIZE = 1000;

export interface IndexedItem extends Item {
    /** `text` as `buildSearchText` returns it. */
    searchText: string;
    indexedTags: IndexedTag[];
}

export interface IndexedTag extends TagSummary {
    key: string;
    /** `key` as `buildSearchText` returns it. */
    searchText: string;
    /** Most recently updated first. */
    items: IndexedItem[];
}

/** The items of one export file, indexed in memory. */
export interface Notebook {
    /** Most recently updated first. */
    items: IndexedItem[];
    /** Most recently created first. */
    itemsByCreation: IndexedItem[];
    /** The most used first, then by key. */
    tags: IndexedTag[];
    tagsByKey: Map<string, IndexedTag>;
}

/** Indexes `sourceItems`. Items with equal timestamps keep their order, and a tag takes its oldest spelling. */
export async function buildNotebook(sourceItems: readonly Item[]): Promise<Notebook> {
    const items: IndexedItem[] = [];
    await processInBatches(sourceItems, BATCH_SIZE, (batch) => {
        items.push(...batch.map((item) => ({ ...item, searchText: buildSearchText(item.text), indexedTags: [] })));
    });
    items.sort((first, second) => compareStrings(second.updatedAt, first.updatedAt));
    const itemsByCreation = items.toSorted((first, second) => compareStrings(second.createdAt, first.createdAt));

    const tagsByKey = new Map<string, IndexedTag>();
    for (const item of itemsByCreation.toReversed()) {
        item.indexedTags = item.tags.map((name) => {
            const key = normalizeTagKey(name);
            const tag = tagsByKey.get(key) ?? { key, name, searchText: buildSearchText(key), itemCount: 0, items: [] };
            tagsByKey.set(key, tag);
            return tag;
        });
    }
    for (const item of items) {
        for (const tag of item.indexedTags) {
            tag.items.push(item);
            tag.itemCount += 1;
        }
    }
    const tags = [...tagsByKey.values()].sort(
        (first, second) => second.itemCount - first.itemCount || compareStrings(first.key, second.key),
    );
    return { items, itemsByCreation, tags, tagsByKey };
}

/** Returns the items that carry the tags of all `keys`, most recently updated first. */
export function findTaggedItems(notebook: Notebook, keys: readonly string[]): IndexedItem[] {
    const tags = keys.flatMap((key) => notebook.tagsByKey.get(key) ?? []);
    if (tags.length < keys.length) {
        return [];
    }
    const [rarestTag, ...otherTags] = tags.sort((first, second) => first.itemCount - second.itemCount);
    return (rarestTag ?? notebook).items.filter((item) => otherTags.every((tag) => item.indexedTags.includes(tag)));
}
