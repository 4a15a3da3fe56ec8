import { spawnSync } from "node:child_process";
import { copyFileSync } from "node:fs";
import { join } from "node:path";

import { createKeyDeriver, decryptCipher } from "@/lock/cipher";
import { changePassword, readVerifier, setPassword } from "@/lock/password";
import { deleteItems } from "@/storage/item-actions";

import { createDatabaseFiles } from "../storage/database-files";
import { addManyItems, listAllEntries, mergeVersions } from "../storage/queries";
import { listItems } from "../support/store";
import { fastCrypto, openObservedStore } from "./interrupted-change";
import { buildLockedItem } from "./keys";

const files = createDatabaseFiles();

/** Stores `itemCount` locked items, one of them in Recently deleted, and returns them. */
async function createLockedDatabase(itemCount) {
    const store = await openObservedStore(files.path);
    const key = await setPassword(store, "old password");
    const items = await addManyItems(store, itemCount, () => ["text", "a"]);
    const lockedItems = await Promise.all(items.map((item) => buildLockedItem(item, key)));
    await mergeVersions(store, ...lockedItems);
    await deleteItems(store, [items[0].id]);
    await store.close();
    return lockedItems;
}

/** Returns how many ciphers the old and the new password open, the verifier included. */
async function countOpenedCiphers(path) {
    const store = await openObservedStore(path);
    const items = [...(await listItems(store)), ...(await listAllEntries(store)).map((entry) => entry.item)];
    const ciphers = [await readVerifier(store), ...items.map((item) => item.cipher)];
    await store.close();
    async function countOpened(password) {
        const deriveKey = createKeyDeriver(fastCrypto, password);
        return (await Promise.all(ciphers.map((cipher) => decryptCipher(fastCrypto, deriveKey, cipher)))).filter(
            Boolean,
        ).length;
    }
    return { old: await countOpened("old password"), new: await countOpened("new password") };
}

test("a failure at any database call leaves every cipher under the password that the result names", async () => {
    await createLockedDatabase(3);
    const outcomes = new Set();
    // The last iteration is the first whose change makes fewer calls than `failingCall`.
    for (let failingCall = 1, callCount = 0; callCount >= failingCall - 1; failingCall += 1) {
        const path = join(files.directory, `${failingCall}.db`);
        copyFileSync(files.path, path);
        callCount = -Infinity;
        const store = await openObservedStore(path, () => {
            if (++callCount === failingCall) {
                throw new Error("injected");
            }
        });
        callCount = 0;
        const [{ status }] = await Promise.allSettled([changePassword(store, "old password", "new password")]);
        await store.close();
        expect(await countOpenedCiphers(path)).toEqual(
            status === "fulfilled" ? { old: 0, new: 4 } : { old: 4, new: 0 },
        );
        outcomes.add(status);
    }
    expect(outcomes).toEqual(new Set(["fulfilled", "rejected"]));
});

test.each([
    ["between two batches", "UPDATE items SET", { old: 1101, new: 0 }],
    ["before the commit", "COMMIT", { old: 1101, new: 0 }],
    ["before the erasure", "VACUUM", { old: 0, new: 1101 }],
])("a process killed %s leaves every cipher under one password", async (_, fatalSql, expected) => {
    await createLockedDatabase(1100);
    const childArguments = ["--import", "tsx", join(__dirname, "interrupted-change.ts"), files.path, fatalSql];
    expect(spawnSync(process.execPath, childArguments).signal).toBe("SIGKILL");
    expect(await countOpenedCiphers(files.path)).toEqual(expected);
});

test.each([
    ["live and deleted notes", 20],
    ["a deleted note alone", 1],
])("a change erases the old ciphers of %s from the files", async (_, itemCount) => {
    const items = await createLockedDatabase(itemCount);
    const store = await openObservedStore(files.path);
    const countOldCiphers = () => items.filter((item) => files.readAll().includes(item.cipher)).length;
    expect(countOldCiphers()).toBe(itemCount);
    await changePassword(store, "old password", "new password");
    await store.runPendingErasure();
    expect(countOldCiphers()).toBe(0);
    await store.close();
});
