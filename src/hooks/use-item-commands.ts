import { useLockSession } from "@/context/lock-context";
import { useRunLongTask } from "@/context/progress-context";
import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { useDateFormatter } from "@/context/today-context";
import { getVisibleText } from "@/lock/lock-session";
import { toggleCheckbox } from "@/models/checklist";
import type { Confirm } from "@/models/confirmation";
import { buildBlockCopy, buildRowCopy, buildTextCopy, type CopyRequest } from "@/models/copy-request";
import { INBOX_TAG } from "@/models/draft";
import { findDueMonth } from "@/models/due";
import { RETENTION_DAY_COUNT } from "@/models/history";
import type { Item } from "@/models/item";
import { READ_TAG, UNREAD_TAG } from "@/models/item-status";
import type { CheckboxBlock, ValueBlock } from "@/models/note-blocks";
import { PINNED_TAG } from "@/models/tags";
import { formatCount } from "@/models/text";
import { deleteItems, requireItem, restoreEntries, writeEdit } from "@/storage/item-actions";
import { postponeItem, setItemDone, setItemTag, undoItemChange, type ItemChange } from "@/storage/item-tag-actions";

import { useLockPrompts } from "./use-lock-prompts";
import { useRunAction } from "./use-run-action";
import { useToggleLock } from "./use-toggle-lock";

/** What each platform supplies to the commands. */
export interface ItemCommandOptions {
    confirm: Confirm;
    /** Called after a copy or a Mark done, for a haptic. */
    onSuccess?(): void;
}

/** Each command reports its result or failure in a toast. A locked item goes through Unlock first. */
export interface ItemCommands {
    /** Calls `action` with the text of `item`, unless the user cancels Unlock. */
    runWithText(item: Item, action: (text: string) => unknown): void;
    revealItem(item: Item): void;
    /** Copies the whole text. */
    copyItem(item: Item): void;
    /** Copies what a row's button does: the password or the command, where the note has one. */
    copyFromRow(item: Item): void;
    copyBlock(block: ValueBlock, isLocked: boolean): void;
    toggleCheckbox(item: Item, block: CheckboxBlock): void;
    /** Locks an unlocked item, or removes the lock of a locked one. */
    toggleLock(item: Item): void;
    setPinned(item: Item, isPinned: boolean): void;
    markRead(item: Item): void;
    markDone(item: Item, isDone: boolean): void;
    postponeItem(item: Item): void;
    /** Asks first. Calls `onDeleted` after the commit. */
    deleteItems(ids: readonly string[], onDeleted?: () => void): void;
}

/** Returns what the user can do with an item, on the phone and on the desktop. */
export function useItemCommands({ confirm, onSuccess }: ItemCommandOptions): ItemCommands {
    const { clipboard } = useCoreServices();
    const store = useStore();
    const session = useLockSession();
    const dates = useDateFormatter();
    const showToast = useShowToast();
    const runAction = useRunAction();
    const runLongTask = useRunLongTask();
    const toggleLock = useToggleLock();
    const { requestText, encryptRevealedText } = useLockPrompts();

    function runWithText(item: Item, action: (text: string) => unknown): void {
        runAction(async () => {
            const text = await requestText(item);
            if (text !== null) {
                await action(text);
            }
        });
    }

    async function copyToClipboard({ text, isSecret, message }: CopyRequest): Promise<void> {
        await (isSecret ? clipboard.copySecret(text) : clipboard.copyText(text));
        onSuccess?.();
        showToast({ message });
    }

    /** Reads the text inside the transaction, so that quick ticks build on each other. */
    function writeCheckbox(id: string, block: CheckboxBlock): Promise<void> {
        return store.write(async (transaction) => {
            const item = await requireItem(transaction, id);
            const currentText = getVisibleText(session.getState(), item);
            if (currentText === null) {
                return;
            }
            const text = toggleCheckbox(currentText, block.lineIndex, block.text);
            const cipher = item.locked ? await encryptRevealedText(item, text) : null;
            // A null cipher would remove the lock. It means that the note was masked meanwhile.
            if (text !== currentText && item.locked === (cipher !== null)) {
                await writeEdit(transaction, item, { text, cipher }, { keepsVersion: false });
            }
        });
    }

    function offerUndo(message: string, change: ItemChange): void {
        showToast({ message, onUndo: () => undoItemChange(store, change) });
    }

    function formatDueMonth({ tags }: Item): string {
        return dates.formatMonth(findDueMonth(tags) ?? dates.currentMonth);
    }

    async function setPinned(id: string, isPinned: boolean): Promise<void> {
        offerUndo(isPinned ? "Pinned" : "Unpinned", await setItemTag(store, id, PINNED_TAG, isPinned, INBOX_TAG));
    }

    async function markRead(id: string): Promise<void> {
        offerUndo("Marked read", await setItemTag(store, id, UNREAD_TAG, false, READ_TAG));
    }

    async function markDone(id: string, isDone: boolean): Promise<void> {
        const change = await setItemDone(store, id, isDone, dates.currentMonth);
        const isDueAgain = change.item.doneAt === null;
        const doneMessage = isDueAgain ? `Marked done. Due again in ${formatDueMonth(change.item)}` : "Marked done";
        onSuccess?.();
        offerUndo(isDone ? doneMessage : "Reminder reopened", change);
    }

    async function postponeReminder(id: string): Promise<void> {
        const change = await postponeItem(store, id, dates.currentMonth);
        offerUndo(`Moved to ${formatDueMonth(change.item)}`, change);
    }

    async function confirmAndDelete(ids: readonly string[], onDeleted?: () => void): Promise<void> {
        const isSingle = ids.length === 1;
        const isConfirmed = await confirm({
            title: isSingle ? "Delete this note?" : `Delete ${formatCount(ids.length, "note")}?`,
            message: `You can restore ${isSingle ? "it" : "them"} from Recently deleted for ${RETENTION_DAY_COUNT} days.`,
            confirmLabel: isSingle ? "Delete note" : "Delete notes",
        });
        if (!isConfirmed) {
            return;
        }
        const entryIds = await runLongTask("Deleting…", (onProgress) => deleteItems(store, ids, onProgress));
        onDeleted?.();
        showToast({
            message: isSingle ? "Note deleted" : `${formatCount(entryIds.length, "note")} deleted`,
            onUndo: () => runLongTask("Restoring…", (onProgress) => restoreEntries(store, entryIds, onProgress)),
        });
    }

    return {
        runWithText,
        revealItem: (item) => runAction(() => requestText(item)),
        copyItem: (item) => runWithText(item, (text) => copyToClipboard(buildTextCopy(text, item.locked))),
        copyFromRow: (item) => runWithText(item, (text) => copyToClipboard(buildRowCopy(text, item.locked))),
        copyBlock: (block, isLocked) => runAction(() => copyToClipboard(buildBlockCopy(block, isLocked))),
        toggleCheckbox: (item, block) => runAction(() => writeCheckbox(item.id, block)),
        toggleLock: (item) => runAction(() => toggleLock(item)),
        setPinned: (item, isPinned) => runAction(() => setPinned(item.id, isPinned)),
        markRead: (item) => runAction(() => markRead(item.id)),
        markDone: (item, isDone) => runAction(() => markDone(item.id, isDone)),
        postponeItem: (item) => runAction(() => postponeReminder(item.id)),
        deleteItems: (ids, onDeleted) => runAction(() => confirmAndDelete(ids, onDeleted)),
    };
}
