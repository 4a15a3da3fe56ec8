import { parsePartialQuery, SUGGESTION_COUNT } from "@/models/search-query";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey } from "@/models/tags";

import { compareTagNames, findTaggedEntries, type IndexedTag, type Notebook } from "./notebook";

export type TagOrder = "name" | "count";

/** Returns the other tags of the items that carry all of `keys`, the most used first. */
function findRelatedTags(notebook: Notebook, keys: readonly string[]): IndexedTag[] {
    const relatedTags = new Set<IndexedTag>();
    for (const entry of findTaggedEntries(notebook, keys)) {
        entry.tags.forEach((tag) => relatedTags.add(tag));
    }
    return notebook.tags.filter((tag) => relatedTags.has(tag) && !keys.includes(tag.key));
}

/** Suggests tags for the last term of `query` that still give results: an exact match first, then the most used. */
export function suggestQueryTags(notebook: Notebook, query: string): IndexedTag[] {
    const { completeTags, prefix } = parsePartialQuery(query);
    const prefixKey = normalizeTagKey(prefix);
    const tags =
        completeTags.length === 0 ? notebook.tags : findRelatedTags(notebook, completeTags.map(normalizeTagKey));
    return tags
        .filter((tag) => tag.key.startsWith(prefixKey))
        .sort((first, second) => Number(second.key === prefixKey) - Number(first.key === prefixKey))
        .slice(0, SUGGESTION_COUNT);
}

/** Returns every tag in `order`. */
export function sortTags(notebook: Notebook, order: TagOrder): IndexedTag[] {
    return order === "count" ? notebook.tags : notebook.tags.toSorted(compareTagNames);
}

/** Keeps the `tags` that contain `filter`, ignoring case and accents. */
export function filterTags(tags: readonly IndexedTag[], filter: string): IndexedTag[] {
    const searchText = buildSearchText(filter.trim());
    return tags.filter((tag) => tag.searchText.includes(searchText));
}
