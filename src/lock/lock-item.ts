import type { Item } from "@/models/item";
import { removeTitleLine } from "@/models/title";
import { editItem } from "@/storage/item-actions";
import type { Store } from "@/storage/store";

import { encryptText, type LockKey } from "./cipher";

/** Locks the unlocked `item` under `key`. `title` stays visible, and is "" for none. */
export async function lockItem(store: Store, item: Item, key: LockKey, title: string): Promise<Item> {
    const cipher = await encryptText(store.crypto, key, removeTitleLine(item.text, title));
    return editItem(store, item.id, { title, cipher });
}
