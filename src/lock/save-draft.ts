import { getDraftTags, type Draft } from "@/models/draft";
import type { Item } from "@/models/item";
import { normalizeText } from "@/models/text";
import { resolveConflict } from "@/storage/conflict-actions";
import { createItem, editItem, requireItem } from "@/storage/item-actions";
import type { Store } from "@/storage/store";

import { encryptText, type LockKey } from "./cipher";
import { getVisibleText, type LockSession } from "./lock-session";

export interface DraftTarget {
    /** Null for a new item. */
    itemId: string | null;
    /** The conflict that the draft combines, which the save ends. */
    conflictId: number | null;
    /** The tag that the item gets when the draft has none. */
    fallbackTag: string | null;
}

/** Returns the cipher for `text`. An unchanged text keeps its cipher, so that saving it writes nothing. */
async function buildCipher(
    store: Store,
    session: LockSession,
    item: Item | null,
    text: string,
    key: LockKey,
): Promise<string> {
    const state = session.getState();
    if (item?.cipher && getVisibleText(state, item) === text) {
        return item.cipher;
    }
    const cipher = await encryptText(store.crypto, key, text);
    // An edited item stays revealed, while a newly locked one is masked at once.
    if (item?.locked) {
        session.addSecrets(state.epoch, { revealed: { cipher, text, key } });
    }
    return cipher;
}

/** Stores a valid `draft` and returns the item. `key` locks it, and is null exactly when its Lock is off. */
export async function saveDraft(
    store: Store,
    session: LockSession,
    draft: Draft,
    { itemId, conflictId, fallbackTag }: DraftTarget,
    key: LockKey | null,
): Promise<Item> {
    // It is read now, since an Unlock during the save may have moved the item to another key.
    const item = itemId === null ? null : await store.read((reader) => requireItem(reader, itemId));
    const text = normalizeText(draft.text);
    const cipher = key === null ? null : await buildCipher(store, session, item, text, key);
    const content = { title: draft.title, text, cipher, tags: getDraftTags(draft, fallbackTag) };

    if (item === null) {
        return createItem(store, content);
    }
    if (conflictId === null) {
        return editItem(store, item.id, content, { reopensReminder: draft.reopensReminder });
    }
    await resolveConflict(store, conflictId, {
        content,
        encryptText: key === null ? undefined : (plaintext) => encryptText(store.crypto, key, plaintext),
    });
    return store.read((reader) => requireItem(reader, item.id));
}
