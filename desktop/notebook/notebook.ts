import { processInBatches } from "@/models/batches";
import type { Item } from "@/models/item";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey, type TagSummary } from "@/models/tags";
import { compareStrings } from "@/models/text";

const BATCH_SIZE = 1000;

/** What a search reads of an item. A scan visits every entry, and is several times faster on this small shape. */
export interface IndexEntry {
    item: Item;
    /** `item.text` as `buildSearchText` returns it. */
    searchText: string;
    tags: IndexedTag[];
}

export interface IndexedTag extends TagSummary {
    key: string;
    /** `key` as `buildSearchText` returns it. */
    searchText: string;
    /** Most recently updated first. */
    entries: IndexEntry[];
}

/** The items of one export file, indexed in memory. */
export interface Notebook {
    /** Most recently updated first. */
    entries: IndexEntry[];
    /** Most recently created first. */
    entriesByCreation: IndexEntry[];
    /** The most used first, then by name. */
    tags: IndexedTag[];
    tagsByKey: Map<string, IndexedTag>;
}

/** Orders tags by name, with an accented letter beside its base letter. */
export function compareTagNames(first: IndexedTag, second: IndexedTag): number {
    return compareStrings(first.searchText, second.searchText) || compareStrings(first.key, second.key);
}

/** Indexes `items`. Those with equal timestamps keep their order, and a tag takes the spelling on its last item. */
export async function buildNotebook(items: readonly Item[]): Promise<Notebook> {
    const tagsByKey = new Map<string, IndexedTag>();
    const tagsBySpelling = new Map<string, IndexedTag>();
    function addSpelling(name: string): IndexedTag {
        const key = normalizeTagKey(name);
        const tag = tagsByKey.get(key) ?? { key, name, searchText: buildSearchText(key), itemCount: 0, entries: [] };
        tagsByKey.set(key, tag);
        tagsBySpelling.set(name, tag);
        return tag;
    }

    const entries: IndexEntry[] = [];
    const sortedItems = items.toSorted((first, second) => compareStrings(second.updatedAt, first.updatedAt));
    await processInBatches(sortedItems, BATCH_SIZE, (batch) => {
        for (const item of batch) {
            const tags = item.tags.map((name) => tagsBySpelling.get(name) ?? addSpelling(name));
            const entry = { item, searchText: buildSearchText(item.text), tags };
            entries.push(entry);
            tags.forEach((tag, index) => {
                tag.entries.push(entry);
                tag.itemCount += 1;
                tag.name = item.tags[index] as string;
            });
        }
    });
    return {
        entries,
        entriesByCreation: entries.toSorted((first, second) =>
            compareStrings(second.item.createdAt, first.item.createdAt),
        ),
        tags: [...tagsByKey.values()].sort(
            (first, second) => second.itemCount - first.itemCount || compareTagNames(first, second),
        ),
        tagsByKey,
    };
}

/** Returns the entries that carry the tags of all `keys`, most recently updated first. */
export function findTaggedEntries(notebook: Notebook, keys: readonly string[]): IndexEntry[] {
    const tags = keys.flatMap((key) => notebook.tagsByKey.get(key) ?? []);
    if (tags.length < keys.length) {
        return [];
    }
    const [rarestTag, ...otherTags] = tags.sort((first, second) => first.itemCount - second.itemCount);
    return (rarestTag ?? notebook).entries.filter((entry) => otherTags.every((tag) => entry.tags.includes(tag)));
}

/** Returns the items of `entries`. */
export function getItems(entries: readonly IndexEntry[]): Item[] {
    return entries.map((entry) => entry.item);
}
