import type { ReactNode } from "react";

import { useItemCommands } from "@/hooks/use-item-commands";
import { useRunAction } from "@/hooks/use-run-action";
import { useTagChanges } from "@/hooks/use-tag-changes";
import { formatNumber } from "@/models/text";

import { useShortcuts } from "../../hooks/use-shortcuts";
import { Button, IconButton } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { useOpenMenu } from "../ui/Menu";
import { usePromptTag } from "../ui/tag-prompt";

interface SelectionBarProps {
    ids: string[];
    onSelectAll: () => void;
    onFinish: () => void;
}

/** The actions on the selected notes. Calls `onFinish` after one of them succeeds. */
export function SelectionBar({ ids, onSelectAll, onFinish }: SelectionBarProps): ReactNode {
    const confirm = useConfirm();
    const commands = useItemCommands({ confirm });
    const tagChanges = useTagChanges(confirm);
    const promptTag = usePromptTag();
    const openMenu = useOpenMenu();
    const runAction = useRunAction();
    const hasIds = ids.length > 0;

    function addTag(): void {
        runAction(async () => {
            const message = "It is added to each selected note that does not have it.";
            const name = await promptTag({ title: "Add a tag", message, submitLabel: "Add" });
            if (name !== null) {
                tagChanges.addTagToItems(ids, name, onFinish);
            }
        });
    }

    function removeTag(): void {
        runAction(async () => {
            const message = "It is removed from each selected note that has another tag too.";
            const choices = await tagChanges.listTagsOfItems(ids);
            const name = await promptTag({ title: "Remove a tag", message, submitLabel: "Remove", choices });
            if (name !== null) {
                tagChanges.removeTagFromItems(ids, name, onFinish);
            }
        });
    }

    function deleteNotes(): void {
        commands.deleteItems(ids, onFinish);
    }

    function showMenu(): void {
        void openMenu("Selected notes", document.querySelector(".selection-bar"), [
            { label: "Add tag", icon: "tag", onSelect: addTag },
            { label: "Remove tag", icon: "remove", onSelect: removeTag },
            { label: "Delete", icon: "delete", shortcut: "deleteNote", isDestructive: true, onSelect: deleteNotes },
        ]);
    }

    useShortcuts({ deleteNote: hasIds && deleteNotes, showMenu: hasIds && showMenu });

    return (
        <div className="selection-bar">
            <div className="section-header">
                <strong className="name" aria-live="polite">
                    {formatNumber(ids.length)} selected
                </strong>
                <Button variant="plain" shortcut="checkAll" onClick={onSelectAll}>
                    Select all
                </Button>
                <IconButton icon="close" label="Stop selecting" shortcut="goBack" onClick={onFinish} />
            </div>
            <div className="button-row">
                <Button disabled={!hasIds} onClick={addTag}>
                    Add tag
                </Button>
                <Button disabled={!hasIds} onClick={removeTag}>
                    Remove tag
                </Button>
                <Button variant="danger" disabled={!hasIds} shortcut="deleteNote" onClick={deleteNotes}>
                    Delete
                </Button>
            </div>
        </div>
    );
}
