import { changePassword, readVerifier, setPassword, verifyPassword } from "@/lock/password";
import { MAX_KEY_CREATED_AT } from "@/models/cipher-layout";
import { mergeItems } from "@/models/item-merge";
import { readChangeCounters } from "@/storage/change-log";
import { deleteItems } from "@/storage/item-actions";
import { readStoredCiphers } from "@/storage/stored-ciphers";

import { listItems, openTestStore, START_TIME } from "../support/store";
import { addLockedCopy, addLockedItem, createForeignKey, createRandomKey, listOpenedTexts } from "./keys";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

describe("setPassword", () => {
    test.each(["12345", "🙂🙂🙂🙂🙂"])("refuses %s", async (password) => {
        await expect(setPassword(store, password)).rejects.toThrow("Use at least 6 characters.");
        expect(await readVerifier(store)).toBeNull();
    });

    test("stores a verifier that gives the key only with the password", async () => {
        const key = await setPassword(store, "123456");
        expect(key.header).toMatchObject({ iterationCount: 200_000, keyCreatedAt: START_TIME });
        expect(Buffer.from(await readVerifier(store), "base64").includes(key.bytes)).toBe(false);
        expect(await verifyPassword(store, "123456")).toEqual(key);
        await expect(verifyPassword(store, "1234567")).rejects.toThrow("Wrong password");
    });

    test("after a forgotten password, leaves ciphers untouched and makes a newer key", async () => {
        const item = await addLockedItem(store, "text", await setPassword(store, "forgotten"));
        store.clock.setNow("2020-01-01");
        expect((await setPassword(store, "new password")).header.keyCreatedAt).toBe(START_TIME + 1);
        expect(await listItems(store)).toEqual([item]);
    });

    test("makes a key that is newer than that of a deleted note", async () => {
        await deleteItems(store, [(await addLockedItem(store, "text", createRandomKey(START_TIME + 500))).id]);
        expect((await setPassword(store, "password")).header.keyCreatedAt).toBe(START_TIME + 501);
    });

    test("sets nothing when it is canceled while the key is derived", async () => {
        const controller = new AbortController();
        const result = setPassword(store, "password", { signal: controller.signal });
        controller.abort();
        await expect(result).rejects.toMatchObject({ code: "canceled" });
        expect(await readVerifier(store)).toBeNull();
    });

    test("gives each key a salt of its own", async () => {
        const firstKey = await setPassword(store, "password");
        expect((await setPassword(store, "password")).bytes).not.toEqual(firstKey.bytes);
    });

    test("makes a key that is newer than the former one when no note uses it", async () => {
        await setPassword(store, "forgotten");
        expect((await setPassword(store, "password")).header.keyCreatedAt).toBe(START_TIME + 1);
    });

    test("makes a usable key when a note has the latest possible key date", async () => {
        await addLockedItem(store, "text", createRandomKey(MAX_KEY_CREATED_AT));
        const key = await setPassword(store, "password");
        expect(await verifyPassword(store, "password")).toEqual(key);
    });
});

describe("changePassword", () => {
    let item;
    beforeEach(async () => (item = await addLockedItem(store, "own", await setPassword(store, "old password"))));

    test("re-encrypts a note that the old password opens under another salt", async () => {
        await addLockedItem(store, "other salt", await createForeignKey("old password", 1));
        await changePassword(store, "old password", "new password");
        expect(await listOpenedTexts(store, "new password")).toEqual(["other salt", "own"]);
    });

    test.each(["deleted", "earlier", "conflict"])("re-encrypts a copy of the kind %s", async (kind) => {
        await addLockedCopy(store, kind, item, "copy", await verifyPassword(store, "old password"));
        await changePassword(store, "old password", "new password");
        expect(await listOpenedTexts(store, "new password")).toEqual(["copy", "own"]);
    });

    test("counts a note once, however many versions it has", async () => {
        await addLockedCopy(store, "earlier", item, "copy", await verifyPassword(store, "old password"));
        expect(await changePassword(store, "old password", "new password")).toMatchObject({ reencryptedCount: 1 });
    });

    test("reports a note that the old password does not open, and leaves it unchanged", async () => {
        const foreignItem = await addLockedItem(store, "foreign", createRandomKey());
        expect(await changePassword(store, "old password", "new password")).toMatchObject({ skippedCount: 1 });
        expect(await listItems(store)).toContainEqual(foreignItem);
    });

    test("ends the old password", async () => {
        await changePassword(store, "old password", "new password");
        await expect(verifyPassword(store, "old password")).rejects.toThrow("Wrong password");
    });

    test("changes only the cipher of a note, and keeps no copy of the former one", async () => {
        await changePassword(store, "old password", "new password");
        const [changedItem] = await listItems(store);
        expect({ ...changedItem, cipher: item.cipher }).toEqual(item);
        expect(await store.read(readStoredCiphers)).toHaveLength(1);
    });

    test("gives a version that wins a merge, even when the clock was set back", async () => {
        store.clock.setNow("2020-01-01");
        await changePassword(store, "old password", "new password");
        const [changedItem] = await listItems(store);
        expect(mergeItems(item, changedItem).cipher).toBe(changedItem.cipher);
    });

    test("makes a key that is newer than that of a note which it does not open", async () => {
        await addLockedItem(store, "foreign", createRandomKey(START_TIME + 500));
        const { key } = await changePassword(store, "old password", "new password");
        expect(key.header.keyCreatedAt).toBe(START_TIME + 501);
    });

    test("makes the next backup replace the earlier ones, even when the only locked note is deleted", async () => {
        await deleteItems(store, [item.id]);
        const { epoch } = await store.read(readChangeCounters);
        await changePassword(store, "old password", "new password");
        expect((await store.read(readChangeCounters)).epoch).toBeGreaterThan(epoch);
    });

    test("changes nothing when it is canceled after the last note", async () => {
        const controller = new AbortController();
        const options = { signal: controller.signal, onProgress: () => controller.abort() };
        await expect(changePassword(store, "old password", "new password", options)).rejects.toThrow("Canceled");
        expect(await listOpenedTexts(store, "old password")).toEqual(["own"]);
    });

    test.each([
        ["guess", "new password", "Wrong password"],
        ["old password", "old password", "differs from the current one"],
        ["old password", "ｏld password", "differs from the current one"],
        ["old password", "short", "Use at least 6 characters."],
    ])("from %j to %j changes nothing", async (oldPassword, newPassword, message) => {
        const verifier = await readVerifier(store);
        await expect(changePassword(store, oldPassword, newPassword)).rejects.toThrow(message);
        expect([await listItems(store), await readVerifier(store)]).toEqual([[item], verifier]);
    });
});
