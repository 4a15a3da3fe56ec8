import { encryptText } from "@/lock/cipher";
import { findDisposition } from "@/models/history";
import { dismissConflicts, resolveConflict } from "@/storage/conflict-actions";
import { countConflicts } from "@/storage/history-queries";
import { deleteItems, editItem } from "@/storage/item-actions";
import { mergeIncomingItems } from "@/storage/merge-items";

import { createForeignKey, decryptItems, lockItem } from "../lock/keys";
import { deleteVersion, editVersion, lockVersion } from "../models/versions";
import { addItem, listItems, openTestStore } from "../support/store";
import { readAllConflicts, readAllDeletedEntries, readEarlierVersions } from "../support/sync";
import { createDatabaseFiles } from "./database-files";

const LATER_MS = 60_000;
const MY_TEXT = "my own line";

const files = createDatabaseFiles();
let store, item;
beforeEach(async () => {
    store = await openTestStore({ path: files.path });
    item = await addItem(store, "original", "a");
    await editItem(store, item.id, { text: MY_TEXT });
});
afterEach(() => store.close());

/** Merges `version`, which never saw this device's edit, and returns the conflict. */
async function createConflict(version) {
    await store.write((transaction) => mergeIncomingItems(transaction, [version]));
    return (await readAllConflicts(store)).at(-1);
}

const listVersions = async () => (await readEarlierVersions(store, item.id)).map((entry) => entry.item);
const listVersionTexts = async () => (await listVersions()).map((version) => version.text);

async function readStoredBytes() {
    await store.runPendingErasure();
    return files.readAll();
}

describe("between two edits", () => {
    let conflict;
    beforeEach(async () => {
        conflict = await createConflict(editVersion(item, { text: "theirs" }, LATER_MS));
    });

    test("Keep in use changes no note, and makes the other edit an earlier version", async () => {
        expect(await resolveConflict(store, conflict.entryId)).toBe(false);
        expect([await listItems(store), await listVersionTexts()]).toEqual([
            [conflict.currentItem],
            [MY_TEXT, "original"],
        ]);
    });

    test("Use other edit makes the version in use an earlier version", async () => {
        expect(await resolveConflict(store, conflict.entryId, { content: conflict.item })).toBe(true);
        expect([(await listItems(store))[0].text, await listVersionTexts()]).toEqual([MY_TEXT, ["theirs", "original"]]);
    });

    test("a combination makes both sides earlier versions", async () => {
        await resolveConflict(store, conflict.entryId, { content: { ...item, text: "both" } });
        expect(await listVersionTexts()).toEqual([MY_TEXT, "theirs", "original"]);
    });

    test("a combination gives no conflict on a device that holds either side", async () => {
        await resolveConflict(store, conflict.entryId, { content: { ...item, text: "both" } });
        const [result] = await listItems(store);
        expect([conflict.item, conflict.currentItem].map((side) => findDisposition(side, result))).toEqual([
            "earlier",
            "earlier",
        ]);
    });

    test("an invalid combination leaves the conflict", async () => {
        await expect(resolveConflict(store, conflict.entryId, { content: { ...item, tags: [] } })).rejects.toThrow(
            /tag/,
        );
        expect(await readAllConflicts(store)).toEqual([conflict]);
    });

    test("a second resolution is refused", async () => {
        await resolveConflict(store, conflict.entryId);
        await expect(resolveConflict(store, conflict.entryId)).rejects.toThrow("This note has already been reviewed.");
    });

    test("Keep all in use ends every conflict and keeps the other edits", async () => {
        const second = await createConflict(editVersion(item, { text: "third" }, 2 * LATER_MS));
        await dismissConflicts(store, [conflict.entryId, second.entryId]);
        expect([await readAllConflicts(store), await listVersionTexts()]).toEqual([
            [],
            ["theirs", MY_TEXT, "original"],
        ]);
    });

    test("two conflicts of one note count once", async () => {
        await createConflict(editVersion(item, { text: "third" }, 2 * LATER_MS));
        expect(await store.read(countConflicts)).toEqual({ itemCount: 1, unlockedCopyCount: 0, lostLockCount: 0 });
    });
});

describe("between an edit and a deletion", () => {
    test("Keep deleted puts the edit in Recently deleted", async () => {
        await resolveConflict(store, (await createConflict(deleteVersion(item, LATER_MS))).entryId);
        expect([await listItems(store), await readAllDeletedEntries(store)]).toMatchObject([
            [],
            [{ item: { text: MY_TEXT } }],
        ]);
    });

    test("restoring the edit of a note that was then deleted here keeps the deleted text", async () => {
        const conflict = await createConflict(editVersion(item, { text: "theirs" }, LATER_MS));
        await deleteItems(store, [item.id]);
        await resolveConflict(store, conflict.entryId, { content: conflict.item });
        expect(await listVersionTexts()).toEqual(["theirs", "original"]);
    });

    test("the restored edit follows the tombstone", async () => {
        const conflict = await createConflict(deleteVersion(item, LATER_MS));
        await resolveConflict(store, conflict.entryId, { content: conflict.item });
        const [restored] = await listItems(store);
        expect(restored).toMatchObject({
            text: MY_TEXT,
            revisions: expect.arrayContaining(conflict.currentItem.revisions),
        });
    });
});

describe("between an edit and a lock", () => {
    test.each([
        ["locked", () => lockVersion(item, LATER_MS)],
        ["locked and deleted", () => deleteVersion(lockVersion(item, LATER_MS), LATER_MS)],
    ])("the plaintext of a %s note is counted", async (_, buildVersion) => {
        await createConflict(buildVersion());
        expect(await store.read(countConflicts)).toEqual({ itemCount: 1, unlockedCopyCount: 1, lostLockCount: 0 });
    });

    test("a lock that an edit replaced is counted", async () => {
        await lockItem(store, item, await createForeignKey("password", 1));
        await createConflict(editVersion(item, { text: "theirs" }, LATER_MS));
        expect(await store.read(countConflicts)).toEqual({ itemCount: 1, unlockedCopyCount: 0, lostLockCount: 1 });
    });

    test("Keep all in use erases the plaintext from the disk", async () => {
        const conflict = await createConflict(lockVersion(item, LATER_MS));
        expect(await readStoredBytes()).toContain(MY_TEXT);
        await dismissConflicts(store, [conflict.entryId]);
        expect(await readStoredBytes()).not.toContain(MY_TEXT);
    });

    test("a review keeps the edit that was not chosen, encrypted", async () => {
        const key = await createForeignKey("password", 1);
        const conflict = await createConflict(lockVersion(item, LATER_MS));
        await store.runPendingErasure();
        await resolveConflict(store, conflict.entryId, { encryptText: (text) => encryptText(store.crypto, key, text) });
        expect(await decryptItems(await listVersions(), "password")).toEqual([MY_TEXT]);
        expect(await readStoredBytes()).not.toContain(MY_TEXT);
    });

    test("choosing the edit and locking it erases its plaintext from the disk", async () => {
        const key = await createForeignKey("password", 1);
        const conflict = await createConflict(lockVersion(item, LATER_MS));
        await store.runPendingErasure();
        const content = { ...conflict.item, cipher: await encryptText(store.crypto, key, MY_TEXT) };
        await resolveConflict(store, conflict.entryId, { content });
        expect(await readStoredBytes()).not.toContain(MY_TEXT);
    });
});
