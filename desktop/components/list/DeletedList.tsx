import type { ReactNode } from "react";

import { useLockState } from "@/context/lock-context";
import { useDateFormatter } from "@/context/today-context";
import { useDeletedEntries, useDeletedEntryCount } from "@/hooks/use-deleted-entries";
import { useDescribeTimeLeft, useHistoryActions } from "@/hooks/use-history";
import { useItemCommands } from "@/hooks/use-item-commands";
import { useRunAction } from "@/hooks/use-run-action";
import { getVisibleText } from "@/lock/lock-session";
import { RECENTLY_DELETED_EXPLANATION, type HistoryEntry } from "@/models/history";

import { useShortcuts } from "../../hooks/use-shortcuts";
import { NoteText } from "../note/NoteText";
import { Button, IconButton } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { EmptyState } from "../ui/EmptyState";
import { ListPanes } from "./ListPanes";

function DeletedNoteView({ entry, backButton }: { entry: HistoryEntry; backButton: ReactNode }): ReactNode {
    const { item } = entry;
    const confirm = useConfirm();
    const actions = useHistoryActions(confirm);
    const commands = useItemCommands({ confirm });
    const dates = useDateFormatter();
    const runAction = useRunAction();
    const text = getVisibleText(useLockState(), item);
    const restoreNote = (): void => runAction(() => actions.restoreEntry({ ...entry, currentItem: null }));
    const deleteNote = (): void => runAction(() => actions.eraseEntry({ ...entry, currentItem: null }));
    const copyNote = (): void => commands.copyItem(item);
    const revealNote = (): void => commands.revealItem(item);
    useShortcuts({ restoreNote, deleteNote, copyNote, toggleReveal: revealNote });

    return (
        <>
            <div className="toolbar">
                {backButton}
                <span className="name">Deleted {dates.formatRelativeDay(entry.replacedAt)}</span>
                <IconButton icon="delete" label="Delete forever" shortcut="deleteNote" onClick={deleteNote} />
                <IconButton icon="copy" label="Copy" shortcut="copyNote" onClick={copyNote} />
                <Button variant="primary" icon="restore" shortcut="restoreNote" data-main-action onClick={restoreNote}>
                    Restore
                </Button>
            </div>
            <article key={entry.entryId} className="note-content" aria-label="Note text" tabIndex={0}>
                <NoteText item={item} text={text} onReveal={revealNote} />
                <p className="hint">{item.tags.map((tag) => `#${tag}`).join(" ")}</p>
            </article>
        </>
    );
}

/** The deleted notes, to read before they are restored or deleted forever. */
export function DeletedList(): ReactNode {
    const entries = useDeletedEntries();
    const entryCount = useDeletedEntryCount();
    const describeTimeLeft = useDescribeTimeLeft();
    const { emptyRecentlyDeleted } = useHistoryActions(useConfirm());
    const runAction = useRunAction();

    const emptyButton = entryCount > 0 && (
        <Button variant="plain" onClick={() => runAction(() => emptyRecentlyDeleted(entryCount))}>
            Delete all
        </Button>
    );
    return (
        <ListPanes
            title="Recently deleted"
            listKey="deleted"
            rows={entries.values.map((entry) => ({
                key: String(entry.entryId),
                item: entry.item,
                caption: describeTimeLeft(entry),
            }))}
            source={entries}
            action={emptyButton}
            emptyState={<EmptyState icon="delete" title="Nothing deleted" message={RECENTLY_DELETED_EXPLANATION} />}
            renderEntry={(index, backButton) => {
                const entry = entries.values[index];
                return entry && <DeletedNoteView entry={entry} backButton={backButton} />;
            }}
        />
    );
}
