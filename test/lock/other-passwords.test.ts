import { getBlockedUntil } from "@/lock/attempt-limit";
import { summarizeOtherPasswords, unifyPasswords } from "@/lock/other-passwords";
import { setPassword, verifyPassword } from "@/lock/password";
import { mergeItems } from "@/models/item-merge";

import { listItems, openTestStore, START_TIME } from "../support/store";
import { addLockedCopy, addLockedItem, createForeignKey, createRandomKey, listOpenedTexts } from "./keys";

const KEEP_DEVICE = { otherPassword: "their password", devicePassword: "my password", keptPassword: "device" };

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

const readSummary = () => store.read(summarizeOtherPasswords);

test("a device with no password takes the other one", async () => {
    const theirKey = await createForeignKey("their password", 1);
    await addLockedItem(store, "theirs", theirKey);

    await unifyPasswords(store, { ...KEEP_DEVICE, devicePassword: null });

    expect(await verifyPassword(store, "their password")).toEqual(theirKey);
});

describe("on a device with a password", () => {
    beforeEach(async () => addLockedItem(store, "mine", await setPassword(store, "my password")));

    async function addTheirItem(keyCreatedAt, password = "their password") {
        const key = await createForeignKey(password, keyCreatedAt);
        return { key, item: await addLockedItem(store, "theirs", key) };
    }

    test("its own notes are not counted", async () => {
        expect(await readSummary()).toEqual({ itemCount: 0, copyCount: 0, hasNewerKey: false });
    });

    test("live notes and copies under another key are counted apart", async () => {
        const { item, key } = await addTheirItem(START_TIME + 1);
        await addLockedCopy(store, "earlier", item, "first", key);
        await addLockedCopy(store, "conflict", item, "second", key);

        expect(await readSummary()).toEqual({ itemCount: 1, copyCount: 2, hasNewerKey: true });
    });

    test.each(["deleted", "earlier", "conflict"])("a copy of the kind %s moves too", async (kind) => {
        const { item, key } = await addTheirItem(1);
        await addLockedCopy(store, kind, item, "copy", key);

        await unifyPasswords(store, KEEP_DEVICE);

        expect(await listOpenedTexts(store, "my password")).toEqual(["copy", "mine", "theirs"]);
    });

    test("keeping the other password moves this device's notes to it", async () => {
        const { key } = await addTheirItem(START_TIME + 1);

        await unifyPasswords(store, { ...KEEP_DEVICE, keptPassword: "other" });

        expect(await listOpenedTexts(store, "their password")).toEqual(["mine", "theirs"]);
        expect(await verifyPassword(store, "their password")).toEqual(key);
    });

    test("a note that moved from a newer key is not moved back by a sync", async () => {
        const { item } = await addTheirItem(START_TIME + 5000);

        await unifyPasswords(store, KEEP_DEVICE);

        const movedItem = (await listItems(store)).find(({ id }) => id === item.id);
        expect(movedItem.cipher).not.toBe(item.cipher);
        expect(mergeItems(item, movedItem).cipher).toBe(movedItem.cipher);
    });

    test("one password that was set on two devices ends under the newer key", async () => {
        const { key } = await addTheirItem(START_TIME + 1, "my password");

        await unifyPasswords(store, { ...KEEP_DEVICE, otherPassword: "my password" });

        expect(await verifyPassword(store, "my password")).toEqual(key);
        expect(await readSummary()).toMatchObject({ itemCount: 0 });
    });

    test("a note under a third password is reported", async () => {
        await addTheirItem(1);
        await addLockedItem(store, "third", createRandomKey());

        expect(await unifyPasswords(store, KEEP_DEVICE)).toMatchObject({ reencryptedCount: 1, skippedCount: 1 });
    });

    test.each([
        [{ otherPassword: "guess" }, "wrong-other-password"],
        [{ devicePassword: "guess" }, "wrong-password"],
        [{ devicePassword: "guess", keptPassword: "other" }, "wrong-password"],
    ])("%j changes nothing", async (changes, code) => {
        await addTheirItem(1);
        const items = await listItems(store);

        await expect(unifyPasswords(store, { ...KEEP_DEVICE, ...changes })).rejects.toMatchObject({ code });

        expect(await listItems(store)).toEqual(items);
    });

    test("guesses at the other password count toward the attempt limit", async () => {
        await addTheirItem(1);

        for (let attempt = 1; attempt <= 5; attempt += 1) {
            await expect(unifyPasswords(store, { ...KEEP_DEVICE, otherPassword: "guess" })).rejects.toThrow("none");
        }

        expect(await getBlockedUntil(store)).toBe(START_TIME + 30_000);
    });
});
