import { readBackupStatus } from "@/backup/backup-status";
import { buildItem, formatTimestamp } from "@/models/item";
import { editItem } from "@/storage/item-actions";

import { createMemoryBackupDirectory } from "../../dev/memory-backup-directory";
import { addItem, openTestStore, storeItems } from "../support/store";
import { backUpStore, listBackupTexts, LOCKED_CONTENT } from "./backup-support";

let store;
let directory;

beforeEach(async () => {
    store = await openTestStore();
    directory = createMemoryBackupDirectory();
});
afterEach(() => store.close());

test("a backup is one complete export, with its name and counts in the result", async () => {
    await addItem(store, "Soup", "recipe");
    store.clock.setNow("2027-01-11T09:41:05");
    const record = await backUpStore(store, directory);
    expect(listBackupTexts(directory)).toEqual([["Soup"]]);
    expect(record).toMatchObject({ fileName: [...directory.files.keys()][0], itemCount: 1, copyCount: 1 });
    expect(record.fileName).toMatch(/^tagleaf-backup-2027-01-11-094105-[0-9a-f]{8}-0\.txt$/);
});

test("a second backup in the same second does not overwrite the first", async () => {
    const first = await backUpStore(store, directory);
    const second = await backUpStore(store, directory);
    expect(second.fileName).not.toBe(first.fileName);
});

describe.each([
    ["missing", "backup-directory-missing"],
    ["denied", "backup-directory-denied"],
    ["full", "backup-directory-full"],
    ["corrupt", "backup-mismatch"],
])("a directory that is %s", (fault, code) => {
    beforeEach(async () => {
        const { id } = await addItem(store, "first", "a");
        await backUpStore(store, directory);
        await editItem(store, id, LOCKED_CONTENT);
        directory.fault = fault;
    });

    test("fails the backup, and holds only the earlier copy", async () => {
        await expect(backUpStore(store, directory)).rejects.toMatchObject({ code });
        expect(listBackupTexts(directory)).toEqual([["first"]]);
    });

    test("leaves the change pending", async () => {
        await backUpStore(store, directory).catch(() => undefined);
        expect(await store.read(readBackupStatus)).toMatchObject({ changedCount: 1, hasExposingCopies: true });
    });
});

test.each([
    ["shorter", (text) => text.slice(0, -1)],
    ["longer", (text) => `${text}\n`],
])("a copy that reads back %s is refused", async (_, changeText) => {
    const { writeFile } = directory;
    directory.writeFile = async (location, file) => {
        await writeFile(location, file);
        directory.files.set(file.name, changeText(directory.files.get(file.name)));
    };
    await expect(backUpStore(store, directory)).rejects.toMatchObject({ code: "backup-mismatch" });
});

test("the file that was read back is disposed of", async () => {
    const [{ openFile }, dispose] = [directory, jest.fn()];
    directory.openFile = async (location, name) => ({ ...(await openFile(location, name)), dispose });
    await backUpStore(store, directory);
    expect(dispose).toHaveBeenCalledTimes(1);
});

describe("a save during a backup", () => {
    test("completes before the backup has read all notes", async () => {
        const content = { text: "body", tags: ["a"], cipher: null };
        await storeItems(
            store,
            Array.from({ length: 3000 }, (_, index) => buildItem(`id${index}`, content, formatTimestamp(index))),
        );
        const events = [];
        async function saveOrRecord() {
            if (events.length === 0) {
                await addItem(store, "new", "a");
            }
            events.push([...directory.files.values()][0].includes("<!-- end -->") ? "read back" : "written");
        }
        await backUpStore(store, directory, saveOrRecord);
        expect(new Set(events)).toEqual(new Set(["written", "read back"]));
    });

    test("stays pending", async () => {
        const { id } = await addItem(store, "first", "a");
        const editOnce = jest
            .fn(async () => undefined)
            .mockImplementationOnce(() => editItem(store, id, { text: "second" }));
        await backUpStore(store, directory, editOnce);
        expect(await store.read(readBackupStatus)).toMatchObject({ changedCount: 1 });
    });
});
