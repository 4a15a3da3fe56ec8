import { getBlockedUntil } from "@/lock/attempt-limit";
import { readVerifier, setPassword, verifyPassword } from "@/lock/password";
import { adoptKey, relockCiphers, unlockCipher } from "@/lock/unlock";
import { MAX_KEY_CREATED_AT } from "@/models/cipher-layout";
import { createItem } from "@/storage/item-actions";

import { searchTexts } from "../storage/queries";
import { listItems, openTestStore, START_TIME } from "../support/store";
import {
    addLockedCopy,
    addLockedItem,
    buildLockedItem,
    createForeignKey,
    createRandomKey,
    listOpenedTexts,
} from "./keys";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

async function addForeignItem(password, keyCreatedAt) {
    return addLockedItem(store, "foreign", await createForeignKey(password, keyCreatedAt));
}

test("a device with no password opens a note and can adopt its password", async () => {
    const item = await addForeignItem("their password", 1);
    const { text, key, offer } = await unlockCipher(store, item.cipher, "their password");
    expect([text, offer, await readVerifier(store)]).toEqual(["foreign", "adopt", null]);
    await adoptKey(store, key);
    expect(await verifyPassword(store, "their password")).toEqual(key);
    expect(await listItems(store)).toEqual([item]);
});

describe("on a device with a password", () => {
    let deviceKey;
    let item;
    beforeEach(async () => {
        deviceKey = await setPassword(store, "password");
        item = await addLockedItem(store, "hunter2", deviceKey);
    });

    test("only that password opens its note", async () => {
        const expected = { text: "hunter2", key: deviceKey, deviceKey, offer: null };
        expect(await unlockCipher(store, item.cipher, "password")).toEqual(expected);
        await expect(unlockCipher(store, item.cipher, "guess")).rejects.toThrow("Wrong password");
    });

    test("search finds a locked note by tag, but not by its text or cipher", async () => {
        expect(await searchTexts(store, "secret")).toEqual([""]);
        expect([await searchTexts(store, "hunter2"), await searchTexts(store, item.cipher.slice(0, 6))]).toEqual([
            [],
            [],
        ]);
    });

    test("says when a note was locked with another password", async () => {
        const { cipher } = await addForeignItem("their password", 1);
        await expect(unlockCipher(store, cipher, "password")).rejects.toThrow("locked with another password");
    });

    test.each([
        ["their password", START_TIME + 1, "adopt"],
        ["their password", START_TIME - 1, "relock"],
        ["password", START_TIME + 1, null],
    ])("a note under %j with the key date %d gives the offer %s", async (password, keyCreatedAt, offer) => {
        const { cipher } = await addForeignItem(password, keyCreatedAt);
        expect(await unlockCipher(store, cipher, password)).toMatchObject({ text: "foreign", offer });
    });

    test("the stored key gives the same result as the password", async () => {
        const expected = await unlockCipher(store, item.cipher, "password");
        expect(await unlockCipher(store, item.cipher, deviceKey.bytes)).toEqual(expected);
    });

    test("another stored key does not open the note", async () => {
        const result = unlockCipher(store, item.cipher, createRandomKey().bytes);
        await expect(result).rejects.toMatchObject({ code: "wrong-key" });
    });

    test("wrong passwords count toward the attempt limit", async () => {
        await Promise.allSettled(Array.from({ length: 5 }, () => unlockCipher(store, item.cipher, "guess")));
        expect(await getBlockedUntil(store)).toBe(START_TIME + 30_000);
    });

    test("locking again moves every cipher under the older key, and no other", async () => {
        const olderKey = await createForeignKey("older password", 1);
        const olderItem = await addLockedItem(store, "live", olderKey);
        await addLockedCopy(store, "earlier", olderItem, "earlier", olderKey);
        await addForeignItem("their password", 1);
        await relockCiphers(store, olderKey, deviceKey);
        expect(await listOpenedTexts(store, "password")).toEqual(["earlier", "hunter2", "live"]);
    });

    test.each([
        [
            "a changed ciphertext",
            (cipher) => `${cipher.slice(0, 58)}${cipher[58] === "A" ? "B" : "A"}${cipher.slice(59)}`,
        ],
        ["a missing end", (cipher) => cipher.slice(0, -8)],
        ["only a header", (cipher) => cipher.slice(0, 40)],
    ])("a cipher with %s is reported as damaged, and nothing changes", async (_, alterCipher) => {
        await expect(unlockCipher(store, alterCipher(item.cipher), "password")).rejects.toThrow("note is damaged");
        expect(await listItems(store)).toEqual([item]);
    });

    test("a cipher whose key date is out of range is reported as damaged", async () => {
        const { cipher } = await buildLockedItem(item, createRandomKey(MAX_KEY_CREATED_AT + 1), "text");
        await expect(unlockCipher(store, cipher, "password")).rejects.toMatchObject({ code: "cipher-damaged" });
    });

    test("a cipher with an invalid layout is never stored", async () => {
        const content = { text: "", tags: ["a"], cipher: item.cipher.slice(0, 40) };
        await expect(createItem(store, content)).rejects.toThrow("note is damaged");
        expect(await listItems(store)).toEqual([item]);
    });
});
