import { useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { TagPrompt } from "@/components/tag/TagPrompt";
import { useStore } from "@/context/store-context";
import { useItemActions } from "@/actions/use-item-actions";
import { useRunAction } from "@/hooks/use-run-action";
import { useTagActions } from "@/actions/use-tag-actions";
import type { TagSummary } from "@/models/tags";
import { formatCount } from "@/models/text";
import { listTagsOfItems } from "@/storage/tag-queries";

type Prompt = { type: "add" } | { type: "remove"; tags: TagSummary[] };

/** The actions on the selected items. Calls `onFinish` after one of them succeeds. */
export function SelectionBar({ ids, onFinish }: { ids: string[]; onFinish(): void }): ReactNode {
    const [prompt, setPrompt] = useState<Prompt | null>(null);
    const store = useStore();
    const itemActions = useItemActions();
    const tagActions = useTagActions();
    const runAction = useRunAction();
    const buttonProps = { disabled: ids.length === 0, className: "grow" };

    async function openRemovePrompt(): Promise<void> {
        setPrompt({ type: "remove", tags: await store.read((reader) => listTagsOfItems(reader, ids)) });
    }

    return (
        <>
            <Button label="Add tag" variant="secondary" {...buttonProps} onPress={() => setPrompt({ type: "add" })} />
            <Button
                label="Remove tag"
                variant="secondary"
                {...buttonProps}
                onPress={() => runAction(openRemovePrompt)}
            />
            <Button
                label="Delete"
                variant="destructive"
                {...buttonProps}
                onPress={() => itemActions.deleteItems(ids, onFinish)}
            />
            {prompt?.type === "add" && (
                <TagPrompt
                    title="Add a tag"
                    message={`It is added to ${formatCount(ids.length, "selected note")}.`}
                    submitLabel="Add"
                    onSubmit={(name) => tagActions.addTagToItems(ids, name, onFinish)}
                    onClose={() => setPrompt(null)}
                />
            )}
            {prompt?.type === "remove" && (
                <TagPrompt
                    title="Remove a tag"
                    message={`It is removed from ${formatCount(ids.length, "selected note")}.`}
                    submitLabel="Remove"
                    choices={prompt.tags}
                    onSubmit={(name) => tagActions.removeTagFromItems(ids, name, onFinish)}
                    onClose={() => setPrompt(null)}
                />
            )}
        </>
    );
}
