import { Keyboard } from "react-native";

import { useRunLongTask } from "@/context/progress-context";
import { useServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { encryptText } from "@/lock/cipher";
import type { Item } from "@/models/item";
import { formatCount } from "@/models/text";
import { useStackNavigation } from "@/routing/routes";
import { deleteItems, editItem, restoreEntries, setItemDone } from "@/storage/item-actions";
import { RETENTION_DAY_COUNT } from "@/storage/recently-deleted";

import { useConfirm } from "./use-action-menu";
import { useLockPrompts } from "./use-lock-prompts";
import { useRunAction } from "@/hooks/use-run-action";

export interface ItemActions {
    openItem(item: Item): void;
    revealItem(item: Item): void;
    copyItem(item: Item): void;
    shareItem(item: Item): void;
    editItem(item: Item): void;
    /** Locks an unlocked item, or removes the lock of a locked one. */
    toggleLock(item: Item): void;
    markDone(item: Item, isDone: boolean): void;
    /** Asks first. Calls `onDeleted` after the commit. */
    deleteItems(ids: readonly string[], onDeleted?: () => void): void;
}

/** Returns what the user can do with an item from any screen. A locked item goes through Unlock first. */
export function useItemActions(): ItemActions {
    const { clipboard, haptics, shareSheet } = useServices();
    const navigation = useStackNavigation();
    const store = useStore();
    const showToast = useShowToast();
    const runAction = useRunAction();
    const runLongTask = useRunLongTask();
    const confirm = useConfirm();
    const { requestText, requestKey } = useLockPrompts();

    function runWithText(item: Item, action: (text: string) => Promise<void> | void): void {
        runAction(async () => {
            const text = await requestText(item);
            if (text !== null) {
                await action(text);
            }
        });
    }

    async function lockItem(item: Item): Promise<void> {
        const key = await requestKey("save");
        if (key !== null) {
            await editItem(store, item.id, { cipher: await encryptText(store.crypto, key, item.text) });
            showToast({ message: "Note locked" });
        }
    }

    async function removeLock(item: Item, text: string): Promise<void> {
        await editItem(store, item.id, { text, cipher: null });
        showToast({ message: "Lock removed" });
    }

    return {
        toggleLock: (item) => runWithText(item, (text) => (item.locked ? removeLock(item, text) : lockItem(item))),
        openItem(item) {
            Keyboard.dismiss();
            navigation.navigate("Detail", { itemId: item.id });
        },
        revealItem: (item) => runAction(() => requestText(item)),
        shareItem: (item) => runWithText(item, (text) => shareSheet.shareText(text)),
        editItem: (item) => runWithText(item, () => navigation.navigate("Editor", { itemId: item.id })),
        copyItem: (item) =>
            runWithText(item, async (text) => {
                await (item.locked ? clipboard.copySecret(text) : clipboard.copyText(text));
                haptics.playSuccess();
                showToast({ message: "Copied" });
            }),
        markDone: (item, isDone) =>
            runAction(async () => {
                await setItemDone(store, item.id, isDone);
                haptics.playSuccess();
                const message = isDone ? "Marked done" : "Reminder reopened";
                showToast({ message, onUndo: () => setItemDone(store, item.id, !isDone) });
            }),
        deleteItems: (ids, onDeleted) =>
            runAction(async () => {
                const isSingle = ids.length === 1;
                const isConfirmed = await confirm({
                    title: isSingle ? "Delete this note?" : `Delete ${formatCount(ids.length, "note")}?`,
                    message: `You can restore ${isSingle ? "it" : "them"} from Recently deleted for ${RETENTION_DAY_COUNT} days.`,
                    confirmLabel: isSingle ? "Delete note" : "Delete notes",
                });
                if (isConfirmed) {
                    const entryIds = await runLongTask("Deleting…", (onProgress) =>
                        deleteItems(store, ids, onProgress),
                    );
                    onDeleted?.();
                    const message = isSingle ? "Note deleted" : `${formatCount(entryIds.length, "note")} deleted`;
                    showToast({
                        message,
                        onUndo: () =>
                            runLongTask("Restoring…", (onProgress) => restoreEntries(store, entryIds, onProgress)),
                    });
                }
            }),
    };
}
