import { parseDueTag } from "@/models/due";
import { parsePartialQuery, SUGGESTION_COUNT } from "@/models/search-query";
import { isSameTag, removeDuplicateTags } from "@/models/tags";
import { listTagsForHost } from "@/storage/link-queries";
import { readSetting } from "@/storage/settings";
import { listRecentTags, suggestTags } from "@/storage/tag-queries";

import { useStoreQuery } from "./use-store-query";

export interface Suggestion {
    name: string;
    /** Absent where the tag's total would not be the number of results. */
    itemCount?: number;
}

/** Suggests the tags that complete or narrow a search `query` within the active project. */
export function useSearchSuggestions(query: string): Suggestion[] {
    const { data } = useStoreQuery(["search-suggestions", query], async (reader): Promise<Suggestion[]> => {
        const { prefix, completeTags } = parsePartialQuery(query);
        if (prefix === "" && completeTags.length === 0) {
            return [];
        }
        const project = await readSetting(reader, "activeProject");
        const requiredTags = project === null ? completeTags : [...completeTags, project];
        const tags = await suggestTags(reader, { prefix, requiredTags });
        return requiredTags.length === 0 ? tags : tags.map(({ name }) => ({ name }));
    });
    return data ?? [];
}

/** Suggests tags to add: those with the typed prefix, or else those used for `linkHost`, then recent ones. */
export function useTagSuggestions(
    typedText: string,
    excludedTags: readonly string[] = [],
    linkHost: string | null = null,
): Suggestion[] {
    const { prefix } = parsePartialQuery(typedText);
    const { data = [] } = useStoreQuery(
        ["tag-suggestions", prefix, linkHost],
        async (reader): Promise<Suggestion[]> => {
            if (prefix !== "") {
                const tags = await suggestTags(reader, { prefix, requiredTags: [] });
                // Typing "d" should not fill the row with months.
                return tags.filter((tag) => prefix.includes(":") || parseDueTag(tag.name) === null);
            }
            const hostTags = linkHost === null ? [] : await listTagsForHost(reader, linkHost);
            const names = removeDuplicateTags([...hostTags, ...(await listRecentTags(reader))]);
            return names.slice(0, SUGGESTION_COUNT).map((name) => ({ name }));
        },
    );
    return data.filter(({ name }) => !excludedTags.some((tag) => isSameTag(tag, name)));
}
