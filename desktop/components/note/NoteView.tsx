import { useRef, useState, type ReactNode } from "react";

import { useLockSession, useLockState } from "@/context/lock-context";
import { useItemCommands } from "@/hooks/use-item-commands";
import { getVisibleText } from "@/lock/lock-session";
import { findDueMonth } from "@/models/due";
import type { Item } from "@/models/item";
import { isPinned } from "@/models/item-status";
import { summarizeItem, type ItemKind } from "@/models/item-summary";
import { buildItemTile } from "@/models/item-tile";
import type { ValueBlock } from "@/models/note-blocks";

import { useNavigation } from "../../context/navigation-context";
import { useCanEdit } from "../../context/read-only-context";
import { useShortcuts } from "../../hooks/use-shortcuts";
import { EarlierVersionsDialog } from "../history/EarlierVersionsDialog";
import { Button, IconButton } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { NoteTile } from "../ui/Icon";
import { useOpenMenu } from "../ui/Menu";
import { NoteDetails } from "./NoteDetails";
import { LargeTypeDialog, QrDialog } from "./NoteDialogs";
import { NoteText } from "./NoteText";

const KIND_LABELS: Record<ItemKind, string> = {
    link: "Link",
    command: "Command",
    path: "Path",
    checklist: "Checklist",
    note: "Note",
    locked: "Locked note",
};

type NoteDialog = { name: "versions" | "qr" } | { name: "large-type"; block: ValueBlock };

interface NoteViewProps {
    item: Item;
    backButton: ReactNode;
    /** False while the keys act on a selection. */
    hasShortcuts: boolean;
}

/** The open note and its actions. */
export function NoteView({ item, backButton, hasShortcuts }: NoteViewProps): ReactNode {
    const canEdit = useCanEdit();
    const { openEditor } = useNavigation();
    const commands = useItemCommands({ confirm: useConfirm() });
    const session = useLockSession();
    const openMenu = useOpenMenu();
    const text = getVisibleText(useLockState(), item);
    const summary = summarizeItem(item);
    const { link } = summary;
    const menuButtonRef = useRef<HTMLButtonElement>(null);
    const [dialog, setDialog] = useState<NoteDialog | null>(null);
    // A dialog that shows the text closes when the note locks again.
    if (text === null && dialog !== null && dialog.name !== "versions") {
        setDialog(null);
    }

    const closeDialog = (): void => setDialog(null);
    const revealNote = (): void => commands.revealItem(item);
    const editNote = (): void => commands.runWithText(item, () => openEditor({ itemId: item.id }));
    const togglePin = (): void => commands.setPinned(item, !isPinned(item));
    const toggleLock = (): void => commands.toggleLock(item);
    const deleteNote = (): void => commands.deleteItems([item.id]);
    const openLink = link && ((): void => void window.open(link.url, "_blank", "noreferrer"));
    const toggleReveal = text === null ? revealNote : session.hideRevealedTexts;

    function showMenu(): void {
        const showQrCode = (): void => commands.runWithText(item, () => setDialog({ name: "qr" }));
        void openMenu("Note actions", menuButtonRef.current, [
            { label: "Show as QR code", icon: "qr", onSelect: showQrCode },
            canEdit && {
                label: "Earlier versions",
                icon: "timeline",
                onSelect: () => setDialog({ name: "versions" }),
            },
            canEdit && item.locked && { label: "Remove lock", icon: "unlock", onSelect: toggleLock },
            canEdit &&
                !item.locked && { label: "Lock note", icon: "lock", shortcut: "toggleReveal", onSelect: toggleLock },
            canEdit && {
                label: "Delete",
                icon: "delete",
                shortcut: "deleteNote",
                isDestructive: true,
                onSelect: deleteNote,
            },
        ]);
    }

    const readingShortcuts = {
        showMenu,
        openLink,
        copyNote: () => commands.copyFromRow(item),
        toggleReveal: item.locked ? toggleReveal : canEdit && toggleLock,
    };
    const toggleDone = findDueMonth(item.tags) !== null && (() => commands.markDone(item, item.doneAt === null));
    const editingShortcuts = canEdit ? { editNote, togglePin, toggleDone, deleteNote } : {};
    useShortcuts(hasShortcuts ? { ...readingShortcuts, ...editingShortcuts } : {});

    return (
        <>
            <div className="toolbar">
                {backButton || <NoteTile tile={buildItemTile(summary)} />}
                <span className="name">{link?.host ?? KIND_LABELS[summary.kind]}</span>
                {canEdit && (
                    <IconButton
                        icon={isPinned(item) ? "pinned" : "pin"}
                        label="Pin"
                        aria-pressed={isPinned(item)}
                        shortcut="togglePin"
                        onClick={togglePin}
                    />
                )}
                {canEdit && <IconButton icon="edit" label="Edit" shortcut="editNote" onClick={editNote} />}
                <IconButton
                    ref={menuButtonRef}
                    icon="more"
                    label="More actions"
                    shortcut="showMenu"
                    onClick={showMenu}
                />
                {openLink && (
                    <Button icon="open" shortcut="openLink" onClick={openLink}>
                        Open
                    </Button>
                )}
                <Button variant="primary" icon="copy" data-main-action onClick={() => commands.copyItem(item)}>
                    Copy
                </Button>
            </div>
            <article key={item.id} className="note-content" aria-label="Note text" tabIndex={0}>
                <NoteText
                    item={item}
                    text={text}
                    onReveal={revealNote}
                    onCopyValue={(block) => commands.copyBlock(block, item.locked)}
                    onEnlargeValue={(block) => setDialog({ name: "large-type", block })}
                    onToggleCheckbox={canEdit ? (block) => commands.toggleCheckbox(item, block) : undefined}
                />
                <NoteDetails item={item} commands={commands} />
            </article>
            {dialog?.name === "versions" && <EarlierVersionsDialog item={item} onClose={closeDialog} />}
            {dialog?.name === "qr" && text !== null && <QrDialog text={text} onClose={closeDialog} />}
            {dialog?.name === "large-type" && <LargeTypeDialog block={dialog.block} onClose={closeDialog} />}
        </>
    );
}
