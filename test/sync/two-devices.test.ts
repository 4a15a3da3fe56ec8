import { encryptText } from "@/lock/cipher";
import { changePassword, setPassword } from "@/lock/password";
import { formatTimestamp, MAX_TIMESTAMP } from "@/models/item";
import { deleteItems, editItem, restoreEntries } from "@/storage/item-actions";
import { setItemDone } from "@/storage/item-tag-actions";
import { addTagToItems, renameTag } from "@/storage/tag-actions";

import { decryptItems } from "../lock/keys";
import { importContent } from "../support/import";
import { addItem, listItems, storeItems } from "../support/store";
import { readAllConflicts, readAllDeletedEntries, readEarlierVersions, syncStores } from "../support/sync";
import { lockItem, openStorePair, readExportText } from "./support";

const BOOKMARKS =
    '<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><A HREF="https://a.example/">A</A><DT><A HREF="https://b.example/">B</A></DL>';

let clock, deviceA, deviceB, item;

beforeEach(async () => {
    ({ clock, first: deviceA, second: deviceB } = await openStorePair());
    item = await addItem(deviceA, "Door codes", "work todo");
    await storeItems(deviceB, [item]);
});

/** Runs `changes` one second apart. */
async function runInOrder(...changes) {
    for (const change of changes) {
        await change();
        clock.advance(1000);
    }
}

async function exchangeExports() {
    const [textOfA, textOfB] = [await readExportText(deviceA), await readExportText(deviceB)];
    await importContent(deviceA, textOfB);
    await importContent(deviceB, textOfA);
}

const listConflictItems = async (store) => (await readAllConflicts(store)).map((conflict) => conflict.item);

describe.each([
    ["a sync that A sends", () => syncStores(deviceA, deviceB)],
    ["a sync that B sends", () => syncStores(deviceB, deviceA)],
    ["an import of each other's export", exchangeExports],
])("after %s", (_, exchangeChanges) => {
    /** Exchanges the changes. Returns the note, which both devices must hold, and the conflicts of each. */
    async function mergeDevices() {
        await exchangeChanges();
        const [note] = await listItems(deviceA);
        expect(await listItems(deviceB)).toEqual([note]);
        return { note, conflictsOfA: await listConflictItems(deviceA), conflictsOfB: await listConflictItems(deviceB) };
    }

    const NO_CONFLICTS = { conflictsOfA: [], conflictsOfB: [] };

    test("a line that A added before B locked its older copy is a conflict on A", async () => {
        await runInOrder(
            () => editItem(deviceA, item.id, { text: "Door codes\nShed 2468" }),
            () => lockItem(deviceB, item),
        );
        expect(await mergeDevices()).toMatchObject({
            note: { locked: true },
            conflictsOfA: [{ text: "Door codes\nShed 2468" }],
            conflictsOfB: [],
        });
    });

    test("a reminder that A added before B edited the tags is a conflict on A", async () => {
        await runInOrder(
            () => editItem(deviceA, item.id, { tags: ["work", "todo", "due:2027-04"] }),
            () => editItem(deviceB, item.id, { tags: ["work", "todo", "money"] }),
        );
        expect(await mergeDevices()).toMatchObject({
            note: { tags: ["work", "todo", "money"] },
            conflictsOfA: [{ tags: ["work", "todo", "due:2027-04"] }],
            conflictsOfB: [],
        });
    });

    test("a lock that A set before B edited its older copy is a conflict on A", async () => {
        await runInOrder(
            () => lockItem(deviceA, item),
            () => editItem(deviceB, item.id, { text: "edited" }),
        );
        expect(await mergeDevices()).toMatchObject({ note: { text: "edited" }, conflictsOfA: [{ locked: true }] });
    });

    test("two renames both hold", async () => {
        await runInOrder(
            () => renameTag(deviceA, "work", "job"),
            () => renameTag(deviceB, "todo", "next"),
        );
        expect(await mergeDevices()).toMatchObject({ note: { tags: ["job", "next"] }, ...NO_CONFLICTS });
    });

    test("two bulk additions both hold", async () => {
        await runInOrder(
            () => addTagToItems(deviceA, [item.id], "first"),
            () => addTagToItems(deviceB, [item.id], "second"),
        );
        const { note, ...conflicts } = await mergeDevices();
        expect([note.tags.toSorted(), conflicts]).toEqual([["first", "second", "todo", "work"], NO_CONFLICTS]);
    });

    test("a password change and a rename both hold", async () => {
        const key = await setPassword(deviceA, "old password");
        await editItem(deviceA, item.id, { cipher: await encryptText(deviceA.crypto, key, "secret") });
        await exchangeChanges();
        await runInOrder(
            () => changePassword(deviceA, "old password", "new password"),
            () => renameTag(deviceB, "work", "job"),
        );
        const { note, ...conflicts } = await mergeDevices();
        expect([await decryptItems([note], "new password"), note.tags, conflicts]).toEqual([
            ["secret"],
            ["job", "todo"],
            NO_CONFLICTS,
        ]);
    });

    test.each([
        ["a lock", () => lockItem(deviceA, item), { locked: true }],
        ["an edit", () => editItem(deviceA, item.id, { text: "edited" }), { text: "edited" }],
    ])("%s and a later Mark done both hold", async (_, changeOnA, expected) => {
        await runInOrder(changeOnA, () => setItemDone(deviceB, item.id, true));
        expect(await mergeDevices()).toMatchObject({
            note: { ...expected, doneAt: expect.any(String) },
            ...NO_CONFLICTS,
        });
    });

    test("an edit of a note with the latest accepted date arrives", async () => {
        const dated = { ...item, updatedAt: formatTimestamp(MAX_TIMESTAMP) };
        await runInOrder(
            () => storeItems(deviceA, [dated]),
            () => storeItems(deviceB, [dated]),
        );
        await editItem(deviceA, item.id, { text: "edited" });
        expect((await mergeDevices()).note.text).toBe("edited");
    });
});

describe("when A locks a note and then deletes it", () => {
    beforeEach(() =>
        runInOrder(
            () => editItem(deviceB, item.id, { text: "Door codes 1111" }),
            () => syncStores(deviceA, deviceB),
            () => lockItem(deviceA, item),
            () => deleteItems(deviceA, [item.id]),
        ),
    );

    test("a sync leaves B no plaintext", async () => {
        await syncStores(deviceA, deviceB);
        const lists = [
            listItems(deviceB),
            readAllDeletedEntries(deviceB),
            readEarlierVersions(deviceB, item.id),
            readAllConflicts(deviceB),
        ];
        expect(await Promise.all(lists)).toEqual([[], [], [], []]);
    });

    test("an import of B's export brings it back locked", async () => {
        await importContent(deviceA, await readExportText(deviceB));
        expect(await listItems(deviceA)).toMatchObject([{ id: item.id, locked: true }]);
    });
});

describe("when A removes a note's lock, edits it and deletes it", () => {
    let lockedExportText;

    beforeEach(() =>
        runInOrder(
            () => lockItem(deviceA, item),
            () => syncStores(deviceA, deviceB),
            async () => (lockedExportText = await readExportText(deviceB)),
            () => editItem(deviceA, item.id, { text: "Shed 2468", cipher: null }),
            () => deleteItems(deviceA, [item.id]),
            () => syncStores(deviceA, deviceB),
        ),
    );

    async function restoreDeletedCopy() {
        const [{ entryId }] = await readAllDeletedEntries(deviceB);
        await restoreEntries(deviceB, [entryId]);
    }

    test.each([
        ["restores", restoreDeletedCopy],
        ["imports", () => importContent(deviceB, lockedExportText)],
    ])("the deleted text is a conflict on A once B %s its locked copy", async (_, bringBack) => {
        await bringBack();
        await syncStores(deviceA, deviceB);
        expect(await readAllConflicts(deviceA)).toMatchObject([
            { item: { text: "Shed 2468" }, currentItem: { locked: true } },
        ]);
    });
});

describe("when B deletes a note, and A later locks and deletes its own copy", () => {
    const deleteOnBothAndSync = () =>
        runInOrder(
            () => deleteItems(deviceB, [item.id]),
            () => lockItem(deviceA, item),
            () => deleteItems(deviceA, [item.id]),
            () => syncStores(deviceA, deviceB),
        );

    test("B keeps no plaintext that A has locked", async () => {
        await deleteOnBothAndSync();
        expect([await readAllDeletedEntries(deviceB), await readAllConflicts(deviceB)]).toEqual([[], []]);
    });

    test("an edit that A never saw is a conflict on B", async () => {
        await editItem(deviceB, item.id, { text: "Shed 2468" });
        await deleteOnBothAndSync();
        expect(await listConflictItems(deviceB)).toMatchObject([{ text: "Shed 2468" }]);
    });
});

test.each([
    ["a sync", () => syncStores(deviceA, deviceB)],
    ["an import of each other's export", exchangeExports],
])("bookmarks that both devices imported exist once after %s", async (_, exchangeChanges) => {
    await runInOrder(
        () => importContent(deviceA, BOOKMARKS),
        () => importContent(deviceB, BOOKMARKS),
    );
    await exchangeChanges();
    for (const store of [deviceA, deviceB]) {
        const texts = (await listItems(store)).map(({ text }) => text);
        expect(texts.sort()).toEqual(["A\nhttps://a.example/", "B\nhttps://b.example/", "Door codes"]);
    }
});
