import { useRunLongTask } from "@/context/progress-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import type { DuplicateGroup } from "@/models/duplicates";
import { formatCount } from "@/models/text";
import {
    listDuplicateGroups,
    mergeDuplicates,
    undoDuplicateMerge,
    type DuplicateMergeResult,
} from "@/storage/duplicates";

import { usePagedQuery, type PagedResult } from "./use-store-query";

function describeMerge({ merges, deletedEntryIds, oversizedGroupCount }: DuplicateMergeResult): string {
    const sentences: string[] = [];
    if (merges.length > 0) {
        const itemCount = merges.length + deletedEntryIds.length;
        sentences.push(`Merged ${formatCount(itemCount, "note")} into ${formatCount(merges.length, "note")}.`);
    }
    if (oversizedGroupCount > 0) {
        sentences.push(`${formatCount(oversizedGroupCount, "group")} had too many tags or too much text for one note.`);
    }
    return sentences.join(" ");
}

/** Reads every group of duplicates, as one page. */
export function useDuplicateGroups(): PagedResult<DuplicateGroup> {
    return usePagedQuery<DuplicateGroup, never>(["duplicates"], async (reader) => ({
        values: await listDuplicateGroups(reader),
        nextCursor: null,
    }));
}

/** Returns a function that merges `groups`, and reports the result in a toast with Undo. */
export function useMergeDuplicates(): (groups: readonly DuplicateGroup[]) => Promise<void> {
    const store = useStore();
    const runLongTask = useRunLongTask();
    const showToast = useShowToast();

    return async (groups) => {
        const ids = groups.flatMap((group) => group.items.map((item) => item.id));
        const result = await runLongTask("Merging…", (onProgress) => mergeDuplicates(store, ids, onProgress));
        const undoMerge = (): Promise<void> =>
            runLongTask("Restoring…", (onProgress) => undoDuplicateMerge(store, result, onProgress));
        if (result.merges.length > 0) {
            showToast({ message: describeMerge(result), onUndo: undoMerge });
        } else if (result.oversizedGroupCount > 0) {
            showToast({ message: describeMerge(result) });
        }
    };
}
