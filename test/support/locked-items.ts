import { encryptText } from "@/lock/cipher";
import { setPassword } from "@/lock/password";
import { createItem } from "@/storage/item-actions";

export const PASSWORD = "correct horse";

/** Makes `password` the store's lock password, and saves one item locked with it. */
export async function addLockedItem(store, text, tags, password = PASSWORD) {
    const cipher = await encryptText(store.crypto, await setPassword(store, password), text);
    const item = await createItem(store, { text: "", tags: tags.split(" "), cipher });
    store.clock.advance(1000);
    return item;
}
