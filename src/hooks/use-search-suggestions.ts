import { parsePartialQuery } from "@/models/search-query";
import { readSetting } from "@/storage/settings";
import { suggestTags } from "@/storage/tag-suggestions";
import type { Reader } from "@/storage/transaction";

import { useStoreQuery } from "./use-store-query";
import type { Suggestion } from "./use-suggestions";

async function readSuggestions(reader: Reader, query: string, isOutsideProject: boolean): Promise<Suggestion[]> {
    const { prefix, completeTags } = parsePartialQuery(query);
    if (prefix === "" && completeTags.length === 0) {
        return [];
    }
    const project = isOutsideProject ? null : await readSetting(reader, "activeProject");
    const requiredTags = project === null ? completeTags : [...completeTags, project];
    const tags = await suggestTags(reader, { prefix, requiredTags });
    return requiredTags.length === 0 ? tags : tags.map(({ name }) => ({ name }));
}

/** Suggests the tags that complete or narrow `query`, within the active project unless `isOutsideProject`. */
export function useSearchSuggestions(query: string, isOutsideProject: boolean): Suggestion[] {
    const { data } = useStoreQuery(["search-suggestions", query, isOutsideProject], (reader) =>
        readSuggestions(reader, query, isOutsideProject),
    );
    return data ?? [];
}
