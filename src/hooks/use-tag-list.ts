import { splitTags, type TagSummary } from "@/models/tags";
import { countTags, listTags, type TagOrder } from "@/storage/tag-queries";

import { usePagedQuery, useStoreQuery, type PagedResult } from "./use-store-query";

export type { TagOrder };

/** Reads the tags that contain `typedFilter`, with their number. */
export function useTagList(typedFilter: string, order: TagOrder): PagedResult<TagSummary> & { tagCount: number } {
    const filter = splitTags(typedFilter).join("");
    const tags = usePagedQuery<TagSummary, number>(["tags", filter, order], (reader, cursor) =>
        listTags(reader, { filter, order }, cursor),
    );
    const { data: tagCount = 0 } = useStoreQuery(["tag-count", filter], (reader) => countTags(reader, filter));
    return { ...tags, tagCount };
}
