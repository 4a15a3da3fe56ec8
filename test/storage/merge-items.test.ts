import { buildTwinTombstone } from "@/models/twins";
import { mergeIncomingItems } from "@/storage/merge-items";

import { buildLockedItem, createRandomKey, lockItem } from "../lock/keys";
import { deleteVersion, lockVersion } from "../models/versions";
import { addItem, openTestStore } from "../support/store";
import { createDatabaseFiles } from "./database-files";

const LATER_MS = 60_000;

const files = createDatabaseFiles();
let store, item;
beforeEach(async () => {
    store = await openTestStore({ path: files.path });
    item = await addItem(store, "hunter2", "wifi");
});
afterEach(() => store.close());

/** Merges `version`, and returns the database's files after any pending erasure. */
async function mergeAndReadFiles(version) {
    await store.write((transaction) => mergeIncomingItems(transaction, [version]));
    await store.runPendingErasure();
    return files.readAll();
}

test.each([
    ["locked", () => lockVersion(item, LATER_MS)],
    ["locked and deleted", () => deleteVersion(lockVersion(item, LATER_MS), LATER_MS)],
    ["joined with its twin", () => buildTwinTombstone(item)],
])("the text of a note that another device %s leaves the disk", async (_, buildVersion) => {
    expect(files.readAll()).toContain("hunter2");
    expect(await mergeAndReadFiles(buildVersion())).not.toContain("hunter2");
});

test("the cipher that another device's password change replaced leaves the disk", async () => {
    const locked = await lockItem(store, item, createRandomKey(1));
    expect(await mergeAndReadFiles(locked)).toContain(locked.cipher);
    expect(await mergeAndReadFiles(await buildLockedItem(locked, createRandomKey(2), item.text))).not.toContain(
        locked.cipher,
    );
});
