import { splitTags, type TagSummary } from "@/models/tags";
import { countTags, listTags, type TagOrder } from "@/storage/tag-queries";

import { usePagedQuery, useStoreQuery, type PagedResult } from "./use-store-query";

export type { TagOrder };

export interface TagList extends PagedResult<TagSummary> {
    tagCount: number;
    /** Names the filter and order of `values`. It trails the arguments while newer rows load. */
    listKey: string | undefined;
}

/** Reads the tags that contain `typedFilter`, with their number. */
export function useTagList(typedFilter: string, order: TagOrder): TagList {
    const filter = splitTags(typedFilter).join("");
    const tags = usePagedQuery<TagSummary, number, { listKey: string }>(
        ["tags", filter, order],
        async (reader, cursor) => ({
            ...(await listTags(reader, { filter, order }, cursor)),
            listKey: `${order} ${filter}`,
        }),
    );
    const { data: tagCount = 0 } = useStoreQuery(["tag-count", filter], (reader) => countTags(reader, filter));
    return { ...tags, tagCount, listKey: tags.firstPage?.listKey };
}
