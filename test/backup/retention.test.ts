import { describeExposingCopies } from "@/backup/backup-messages";
import { readBackupStatus } from "@/backup/backup-status";
import { isBackupCurrent } from "@/backup/write-backup";
import { encryptText } from "@/lock/cipher";
import { changePassword, setPassword } from "@/lock/password";
import { buildTombstone, formatTimestamp } from "@/models/item";
import { createItem, deleteItems, editItem } from "@/storage/item-actions";
import { writeSetting } from "@/storage/settings";

import { createMemoryBackupDirectory, MEMORY_LOCATION } from "../../dev/memory-backup-directory";
import { addItem, openTestStore, START_TIME, storeItems } from "../support/store";
import { buildCipher } from "./arbitraries";
import { backUpStore, DAY_MS, listBackupTexts, LOCKED_CONTENT } from "./backup-support";

let store;
let directory;

beforeEach(async () => {
    store = await openTestStore();
    directory = createMemoryBackupDirectory();
});
afterEach(() => store.close());

const listDays = () =>
    [...directory.files.keys()].map((name) => name.slice("tagleaf-backup-".length).slice(0, 10)).sort();

async function backUpAt(localTime) {
    store.clock.setNow(localTime);
    return backUpStore(store, directory);
}

async function addAndLockItem() {
    const { id } = await addItem(store, "secret", "a");
    await editItem(store, id, LOCKED_CONTENT);
}

/** Backs up, makes `change`, and backs up again a day later. */
async function backUpAroundChange(change) {
    await backUpStore(store, directory);
    store.clock.advance(DAY_MS);
    await change();
    await backUpStore(store, directory);
}

describe("retention", () => {
    test("keeps the last copy of a day", async () => {
        await backUpAt("2027-01-11T09:00");
        const { fileName } = await backUpAt("2027-01-11T18:00");
        expect([...directory.files.keys()]).toEqual([fileName]);
    });

    test("keeps 7 days, and the last day of 4 weeks", async () => {
        let record;
        for (let day = 0; day < 48; day += 1) {
            record = await backUpAt(new Date(2027, 0, 1 + day, 12));
        }
        const sundays = ["2027-01-31", "2027-02-07"];
        expect(listDays()).toEqual([...sundays, ...[11, 12, 13, 14, 15, 16, 17].map((day) => `2027-02-${day}`)]);
        expect(record.copyCount).toBe(9);
    });

    test("deletes nothing for its age alone", async () => {
        await backUpAt("2027-01-11T12:00");
        await backUpAt("2028-01-11T12:00");
        expect(listDays()).toEqual(["2027-01-11", "2028-01-11"]);
    });

    test("keeps the new copy when the clock was set back", async () => {
        await backUpAt("2027-01-11T18:00");
        const { fileName } = await backUpAt("2027-01-11T09:00");
        expect([...directory.files.keys()]).toEqual([fileName]);
    });

    test("keeps recent days after the clock was years ahead for a week", async () => {
        for (let day = 1; day <= 7; day += 1) {
            await backUpAt(new Date(2037, 0, day, 12));
        }
        for (const day of ["11", "12", "13"]) {
            await backUpAt(`2027-01-${day}T12:00`);
        }
        expect(listDays().slice(0, 3)).toEqual(["2027-01-11", "2027-01-12", "2027-01-13"]);
    });

    test("leaves a whole copy when two backups run at once", async () => {
        await addItem(store, "Soup", "recipe");
        await backUpStore(store, directory);
        await Promise.allSettled([backUpStore(store, directory), backUpStore(store, directory)]);
        expect(listBackupTexts(directory)).toContainEqual(["Soup"]);
    });

    test("keeps the copies of an earlier install when a note is locked in a new one", async () => {
        const earlierStore = await openTestStore();
        await addItem(earlierStore, "Soup", "recipe");
        await backUpStore(earlierStore, directory);
        await earlierStore.close();
        await addAndLockItem();
        await backUpStore(store, directory);
        expect(listBackupTexts(directory)).toContainEqual(["Soup"]);
    });

    test("keeps the copy that a repair offers", async () => {
        const backup = await backUpAt("2027-01-11T09:00");
        await store.write((transaction) => writeSetting(transaction, "repairReport", { backup }));
        const { fileName } = await backUpAt("2027-01-11T18:00");
        expect([...directory.files.keys()]).toEqual([backup.fileName, fileName]);
    });

    test("deletes no file of the user's or of another device's", async () => {
        const { fileName } = await backUpStore(store, directory);
        const otherDeviceName = fileName.replace(/-[0-9a-f]{8}-0\.txt/, "-00000000-0.txt");
        const foreignNames = [
            "notes.txt",
            `${fileName}.bak`,
            `my-${fileName}`,
            otherDeviceName,
            `${otherDeviceName}.partial`,
        ];
        foreignNames.forEach((name) => directory.files.set(name, "foreign"));
        await backUpStore(store, directory);
        expect([...directory.files.keys()]).toEqual(expect.arrayContaining(foreignNames));
    });
});

describe("the copy from before most notes were deleted", () => {
    let items;
    let fileName;

    beforeEach(async () => {
        items = await Promise.all(["a", "b", "c"].map((text) => addItem(store, text, "a")));
        ({ fileName } = await backUpAt("2027-01-11T09:00"));
        await deleteItems(store, [items[0].id, items[1].id]);
        await backUpAt("2027-01-11T10:00");
    });

    test("stays through later copies of that day", async () => {
        await deleteItems(store, [items[2].id]);
        await backUpAt("2027-01-11T11:00");
        expect(listBackupTexts(directory)).toEqual([["c", "b", "a"], []]);
    });

    test("goes after 30 days", async () => {
        await backUpAt("2027-02-10T10:00");
        expect(directory.files.has(fileName)).toBe(false);
    });

    test("goes when it would expose a locked note", async () => {
        await editItem(store, items[2].id, LOCKED_CONTENT);
        await backUpAt("2027-01-11T11:00");
        expect(listBackupTexts(directory)).toEqual([[""]]);
    });
});

describe("the copy that a repair offers, once a note in it is locked", () => {
    const checkBackup = () => isBackupCurrent(store, { directory, location: MEMORY_LOCATION });

    beforeEach(async () => {
        const { id } = await addItem(store, "secret", "a");
        const backup = await backUpStore(store, directory);
        await store.write((transaction) => writeSetting(transaction, "repairReport", { backup }));
        await editItem(store, id, LOCKED_CONTENT);
        await backUpStore(store, directory);
    });

    test("gets a warning", async () => {
        expect(describeExposingCopies(await store.read(readBackupStatus))).toMatch(/^The copy that Repair offers/);
    });

    test("makes no backup due while the report is stored", async () => {
        expect(await checkBackup()).toBe(true);
    });

    test("makes a backup due when the report is deleted", async () => {
        await store.write((transaction) => writeSetting(transaction, "repairReport", null));
        expect(await checkBackup()).toBe(false);
    });
});

test("after a repair lost the counters, the copies of a later epoch stay", async () => {
    await addAndLockItem();
    const { fileName } = await backUpStore(store, directory);
    await store.write((transaction) => writeSetting(transaction, "changeCounters", null));
    await backUpStore(store, directory);
    expect(directory.files.has(fileName)).toBe(true);
});

describe("the next copy replaces the earlier ones", () => {
    test("after a note is locked", async () => {
        const { id } = await addItem(store, "secret", "a");
        await backUpAroundChange(() => editItem(store, id, LOCKED_CONTENT));
        expect(listBackupTexts(directory)).toEqual([[""]]);
    });

    test("after a note that was locked and deleted elsewhere arrives", async () => {
        const item = await addItem(store, "secret", "a");
        const tombstone = buildTombstone({ ...item, locked: true }, formatTimestamp(START_TIME + 1));
        await backUpAroundChange(() => storeItems(store, [tombstone]));
        expect(listBackupTexts(directory)).toEqual([[]]);
    });

    test("after another device's password change arrives", async () => {
        const item = await createItem(store, { ...LOCKED_CONTENT, tags: ["a"] });
        await backUpAroundChange(() => storeItems(store, [{ ...item, cipher: buildCipher(2) }]));
        expect(directory.files.size).toBe(1);
    });

    test("after a password change, even when only a deleted note was locked", async () => {
        const cipher = await encryptText(store.crypto, await setPassword(store, "old password"), "secret");
        const { id } = await createItem(store, { text: "", cipher, tags: ["a"] });
        await backUpAroundChange(async () => {
            await deleteItems(store, [id]);
            await changePassword(store, "old password", "new password");
        });
        expect(directory.files.size).toBe(1);
    });

    test("when a note was locked while the earlier copy was written", async () => {
        const { id } = await addItem(store, "secret", "a");
        const lockOnce = jest
            .fn(async () => undefined)
            .mockImplementationOnce(() => editItem(store, id, LOCKED_CONTENT));
        await backUpStore(store, directory, lockOnce);
        await backUpAt(START_TIME + DAY_MS);
        expect(listBackupTexts(directory)).toEqual([[""]]);
    });
});

describe("the earlier copies stay", () => {
    test("after a new note is saved locked", async () => {
        await backUpAroundChange(() => createItem(store, { ...LOCKED_CONTENT, tags: ["a"] }));
        expect(directory.files.size).toBe(2);
    });

    test.each([
        ["edited", (id) => editItem(store, id, { cipher: buildCipher(1, 7) })],
        ["deleted", (id) => deleteItems(store, [id])],
    ])("after a locked note is %s", async (_, changeItem) => {
        const { id } = await createItem(store, { ...LOCKED_CONTENT, tags: ["a"] });
        await backUpAroundChange(() => changeItem(id));
        expect(directory.files.size).toBe(2);
    });

    test("after an unlocked note is edited", async () => {
        const { id } = await addItem(store, "first", "a");
        await backUpAroundChange(() => editItem(store, id, { text: "second" }));
        expect(listBackupTexts(directory)).toEqual([["first"], ["second"]]);
    });
});
