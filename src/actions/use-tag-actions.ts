import { useRunLongTask } from "@/context/progress-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import type { ProgressListener } from "@/models/batches";
import { isSameTag, MAX_TAG_COUNT, normalizeTagKey, type TagSummary } from "@/models/tags";
import { formatCount } from "@/models/text";
import {
    addTagToItems,
    removeTag,
    removeTagFromItems,
    renameTag,
    setProject,
    type BulkResult,
} from "@/storage/tag-actions";
import { readTagsByKey } from "@/storage/tag-queries";

import { useConfirm } from "./use-action-menu";
import { useRunAction } from "@/hooks/use-run-action";

/**
 * A bulk change reports its result or failure in a toast. Its function returns before the change ends, so that the
 * caller's dialog closes first: iOS cannot show the progress overlay above another modal.
 */
export interface TagActions {
    setProject(name: string | null): Promise<void>;
    /** Asks before merging into an existing tag. */
    renameTag(tag: TagSummary, newName: string): Promise<void>;
    /** Asks first. */
    removeTag(tag: TagSummary): Promise<void>;
    addTagToItems(ids: readonly string[], name: string, onChanged: () => void): void;
    removeTagFromItems(ids: readonly string[], name: string, onChanged: () => void): void;
}

function describeBulkResult(action: string, { changedCount, lastTagCount, tagLimitCount }: BulkResult): string {
    const sentences = [`${action} ${formatCount(changedCount, "note")}.`];
    if (lastTagCount > 0) {
        sentences.push(`${formatCount(lastTagCount, "note")} kept it, because a note needs at least one tag.`);
    }
    if (tagLimitCount > 0) {
        sentences.push(
            `${formatCount(tagLimitCount, "note")} had no room, because ${MAX_TAG_COUNT} tags is the limit.`,
        );
    }
    return sentences.join(" ");
}

/** Returns the actions that change the project, or the tags of many items at once. */
export function useTagActions(): TagActions {
    const store = useStore();
    const showToast = useShowToast();
    const confirm = useConfirm();
    const runAction = useRunAction();
    const runLongTask = useRunLongTask();

    function startBulkChange(
        action: string,
        change: (onProgress: ProgressListener) => Promise<BulkResult>,
        onChanged?: () => void,
    ): void {
        runAction(async () => {
            const result = await runLongTask("Changing tags…", change);
            onChanged?.();
            showToast({ message: describeBulkResult(action, result) });
        });
    }

    async function confirmRename(tag: TagSummary, newName: string): Promise<boolean> {
        const [target] = await store.read((reader) => readTagsByKey(reader, [normalizeTagKey(newName)]));
        if (target === undefined || isSameTag(tag.name, newName)) {
            return true;
        }
        return confirm({
            title: `Merge “${tag.name}” into “${target.name}”?`,
            message: `“${target.name}” is already on ${formatCount(target.itemCount, "note")}. The two tags become one, and this cannot be undone.`,
            confirmLabel: "Merge tags",
        });
    }

    return {
        async setProject(name) {
            await setProject(store, name);
            showToast({ message: name === null ? "Project cleared" : `Project set to “${name}”` });
        },
        async renameTag(tag, newName) {
            if (await confirmRename(tag, newName)) {
                startBulkChange("Renamed on", (onProgress) => renameTag(store, tag.name, newName, onProgress));
            }
        },
        async removeTag(tag) {
            const isConfirmed = await confirm({
                title: `Remove “${tag.name}” from ${formatCount(tag.itemCount, "note")}?`,
                message: "The notes stay. This cannot be undone.",
                confirmLabel: "Remove tag",
            });
            if (isConfirmed) {
                startBulkChange("Removed from", (onProgress) => removeTag(store, tag.name, onProgress));
            }
        },
        addTagToItems: (ids, name, onChanged) =>
            startBulkChange("Added to", (onProgress) => addTagToItems(store, ids, name, onProgress), onChanged),
        removeTagFromItems: (ids, name, onChanged) =>
            startBulkChange(
                "Removed from",
                (onProgress) => removeTagFromItems(store, ids, name, onProgress),
                onChanged,
            ),
    };
}
