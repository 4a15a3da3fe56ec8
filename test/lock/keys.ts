import { createKeyDeriver, decryptCipher, encryptText } from "@/lock/cipher";
import { insertHistoryEntries } from "@/storage/history";
import { createItem, editItem } from "@/storage/item-actions";
import { readStoredCiphers } from "@/storage/stored-ciphers";

import { nodeCrypto } from "../../dev/node/store";

/** Returns a key with no password behind it, for tests that never unlock. */
export function createRandomKey(keyCreatedAt = 1) {
    const header = { iterationCount: 200_000, salt: nodeCrypto.createRandomBytes(16), keyCreatedAt };
    return { header, bytes: nodeCrypto.createRandomBytes(32) };
}

/** Returns the key that `password` would give on another device. */
export function createForeignKey(password, keyCreatedAt) {
    return createKeyDeriver(nodeCrypto, password)(createRandomKey(keyCreatedAt).header);
}

/** Returns a locked version of `item`, without storing it. */
export async function buildLockedItem(item, key, text = item.text) {
    return { ...item, text: "", locked: true, cipher: await encryptText(nodeCrypto, key, text) };
}

/** Saves a new locked item. */
export async function addLockedItem(store, text, key) {
    return createItem(store, { text: "", tags: ["secret"], cipher: await encryptText(nodeCrypto, key, text) });
}

/** Locks a stored item, as the editor does. */
export async function lockItem(store, item, key) {
    return editItem(store, item.id, { cipher: await encryptText(nodeCrypto, key, item.text) });
}

/** Returns the text of each of `items`, or null where `password` does not open it. */
export function decryptItems(items, password) {
    const deriveKey = createKeyDeriver(nodeCrypto, password);
    return Promise.all(
        items.map(async ({ cipher }) => (await decryptCipher(nodeCrypto, deriveKey, cipher))?.text ?? null),
    );
}

/** Stores `item` as an earlier version, a deleted item or a conflict, under a cipher of `text`. */
export async function addLockedCopy(store, kind, item, text, key) {
    const copy = await buildLockedItem(item, key, text);
    await store.write((transaction) => insertHistoryEntries(transaction, kind, [copy]));
}

/** Returns the sorted texts of all the stored ciphers that `password` opens. */
export async function listOpenedTexts(store, password) {
    const texts = await decryptItems(await store.read(readStoredCiphers), password);
    return texts.filter((text) => text !== null).sort();
}
