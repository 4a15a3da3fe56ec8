import { useLockSession } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import { useLockPrompts } from "@/hooks/use-lock-prompts";
import { encryptText } from "@/lock/cipher";
import { getVisibleText } from "@/lock/lock-session";
import type { Item } from "@/models/item";
import { normalizeText } from "@/models/text";
import { createItem, editItem } from "@/storage/item-actions";

import { getDraftTags, type Draft } from "./draft";

/** Returns a function that stores a valid draft. It resolves to false when the user cancels a password screen. */
export function useSaveDraft(item: Item | null, project: string | null): (draft: Draft) => Promise<boolean> {
    const store = useStore();
    const session = useLockSession();
    const { requestKey } = useLockPrompts();

    async function requestCipher(text: string): Promise<string | null> {
        if (item?.locked && getVisibleText(session.getState(), item) === text) {
            return item.cipher;
        }
        const key = await requestKey("save");
        if (key === null) {
            return null;
        }
        const { epoch } = session.getState();
        const cipher = await encryptText(store.crypto, key, text);
        // An edited item stays revealed, while a newly locked one is masked at once.
        if (item?.locked) {
            session.addSecrets(epoch, { revealed: { cipher, text, key } });
        }
        return cipher;
    }

    return async (draft) => {
        const text = normalizeText(draft.text);
        const cipher = draft.isLocked ? await requestCipher(text) : null;
        if (draft.isLocked && cipher === null) {
            return false;
        }
        const content = { text, cipher, tags: getDraftTags(draft, project) };
        await (item === null ? createItem(store, content) : editItem(store, item.id, content));
        return true;
    };
}
