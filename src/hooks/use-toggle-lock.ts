import { usePromptController } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { lockItem } from "@/lock/lock-item";
import type { Item } from "@/models/item";
import { editItem } from "@/storage/item-actions";

import { useLockPrompts } from "./use-lock-prompts";

/** Returns a function that locks an unlocked item, offering a title first, or removes the lock of a locked one. */
export function useToggleLock(): (item: Item) => Promise<void> {
    const store = useStore();
    const showToast = useShowToast();
    const { openPrompt } = usePromptController();
    const { requestKey, requestText } = useLockPrompts();

    async function addLock(item: Item): Promise<void> {
        const result = await openPrompt({ type: "title", text: item.text });
        if (result.status !== "title-chosen") {
            return;
        }
        const key = await requestKey("save");
        if (key !== null) {
            await lockItem(store, item, key, result.title);
            showToast({ message: "Note locked" });
        }
    }

    async function removeLock(item: Item): Promise<void> {
        const text = await requestText(item);
        if (text !== null) {
            await editItem(store, item.id, { text, cipher: null });
            showToast({ message: "Lock removed" });
        }
    }

    return (item) => (item.locked ? removeLock(item) : addLock(item));
}
