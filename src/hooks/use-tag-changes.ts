import { useRunLongTask } from "@/context/progress-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import type { ProgressListener } from "@/models/batches";
import type { Confirm } from "@/models/confirmation";
import { isSameTag, MAX_TAG_COUNT, normalizeTagKey, type TagSummary } from "@/models/tags";
import { formatCount } from "@/models/text";
import {
    addTagToItems,
    previewTagRemoval,
    removeTag,
    removeTagFromItems,
    renameTag,
    setProject,
    type BulkResult,
} from "@/storage/tag-actions";
import { listTagsOfItems, readTagsByKey } from "@/storage/tag-queries";

import { useRunAction } from "./use-run-action";

/**
 * A bulk change reports its result or failure in a toast. Its function returns before the change ends, so that the
 * caller's dialog closes first: iOS cannot show the progress overlay above another modal.
 */
export interface TagChanges {
    setProject(name: string | null): Promise<void>;
    /** Asks before merging into an existing tag. */
    renameTag(tag: TagSummary, newName: string): Promise<void>;
    /** Asks first, counting only the items that will change. */
    removeTag(tag: TagSummary): Promise<void>;
    addTagToItems(ids: readonly string[], name: string, onChanged: () => void): void;
    removeTagFromItems(ids: readonly string[], name: string, onChanged: () => void): void;
    /** Lists the tags that `removeTagFromItems` could remove, with the number of `ids` that carry each. */
    listTagsOfItems(ids: readonly string[]): Promise<TagSummary[]>;
}

const LAST_TAG_REASON = "because a note needs at least one tag";

function describeBulkResult(action: string, { changedCount, lastTagCount, tagLimitCount }: BulkResult): string {
    const sentences = [changedCount === 0 ? "No note changed." : `${action} ${formatCount(changedCount, "note")}.`];
    if (lastTagCount > 0) {
        sentences.push(`${formatCount(lastTagCount, "note")} kept it, ${LAST_TAG_REASON}.`);
    }
    if (tagLimitCount > 0) {
        sentences.push(
            `${formatCount(tagLimitCount, "note")} had no room, because ${MAX_TAG_COUNT} tags is the limit.`,
        );
    }
    return sentences.join(" ");
}

function describeRemoval({ lastTagCount }: BulkResult): string {
    const consequence = "The notes stay. This cannot be undone.";
    return lastTagCount === 0
        ? consequence
        : `${formatCount(lastTagCount, "other note")} will keep it, ${LAST_TAG_REASON}. ${consequence}`;
}

/** Returns the actions that change the project, or the tags of many items at once. */
export function useTagChanges(confirm: Confirm): TagChanges {
    const store = useStore();
    const showToast = useShowToast();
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

    async function confirmRemoval({ name }: TagSummary): Promise<boolean> {
        const preview = await store.read((reader) => previewTagRemoval(reader, null, name));
        if (preview.changedCount === 0) {
            showToast({ message: `“${name}” is the only tag of its notes, so it stays. You can rename it instead.` });
            return false;
        }
        return confirm({
            title: `Remove “${name}” from ${formatCount(preview.changedCount, "note")}?`,
            message: describeRemoval(preview),
            confirmLabel: "Remove tag",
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
            if (await confirmRemoval(tag)) {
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
        listTagsOfItems: (ids) => store.read((reader) => listTagsOfItems(reader, ids)),
    };
}
