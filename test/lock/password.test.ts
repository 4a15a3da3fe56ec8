import { changePassword, readVerifier, setPassword, verifyPassword } from "@/lock/password";
import { MAX_KEY_CREATED_AT } from "@/models/cipher-layout";
import { compareItemVersions, computeItemVersion } from "@/models/item-version";
import { deleteItems } from "@/storage/item-actions";

import { listAllEntries } from "../storage/queries";
import { listItems, openTestStore, START_TIME } from "../support/store";
import { addLockedItem, createForeignKey, createRandomKey, decryptItems } from "./keys";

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

    test("makes a usable key when a note has the latest possible key date", async () => {
        await addLockedItem(store, "text", createRandomKey(MAX_KEY_CREATED_AT));
        const key = await setPassword(store, "password");
        expect(await verifyPassword(store, "password")).toEqual(key);
    });
});

describe("changePassword", () => {
    let item;
    beforeEach(async () => (item = await addLockedItem(store, "own", await setPassword(store, "old password"))));

    test("re-encrypts all that the old password opens, whatever its salt, and reports the rest", async () => {
        await deleteItems(store, [
            (await addLockedItem(store, "deleted", await verifyPassword(store, "old password"))).id,
        ]);
        await addLockedItem(store, "other salt", await createForeignKey("old password", 1));
        const foreignItem = await addLockedItem(store, "foreign", createRandomKey());

        const change = await changePassword(store, "old password", "new password");
        expect(change).toMatchObject({ reencryptedCount: 3, skippedCount: 1 });
        const items = [...(await listItems(store)), (await listAllEntries(store))[0].item];
        expect((await decryptItems(items, "new password")).sort()).toEqual(["deleted", null, "other salt", "own"]);
        expect(items).toContainEqual(foreignItem);
        await expect(verifyPassword(store, "old password")).rejects.toThrow("Wrong password");
    });

    test("keeps updatedAt and adds no copy, yet wins a merge", async () => {
        await changePassword(store, "old password", "new password");
        const [changed] = await listItems(store);
        expect({ ...changed, cipher: item.cipher }).toEqual(item);
        expect(await listAllEntries(store)).toEqual([]);
        const versions = [changed, item].map((version) => computeItemVersion(version, store.crypto));
        expect(compareItemVersions(...versions)).toBeGreaterThan(0);
    });

    test.each([
        ["guess", "new password", "Wrong password"],
        ["old password", "short", "Use at least 6 characters."],
    ])("from %j to %j changes nothing", async (oldPassword, newPassword, message) => {
        const verifier = await readVerifier(store);
        await expect(changePassword(store, oldPassword, newPassword)).rejects.toThrow(message);
        expect([await listItems(store), await readVerifier(store)]).toEqual([[item], verifier]);
    });
});
