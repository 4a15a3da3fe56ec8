import { readFileSync, truncateSync, writeFileSync } from "node:fs";

import { describeError } from "@/models/user-error";
import { editItem } from "@/storage/item-actions";
import { countItems } from "@/storage/item-queries";

import { openNodeDatabase } from "../../dev/node/database";
import { addItem, listItems, openTestStore } from "../support/store";
import { createDatabaseFiles } from "./database-files";
import { addManyItems, listAllTags, searchTexts } from "./queries";

const files = createDatabaseFiles();

async function createDatabase() {
    const store = await openTestStore({ path: files.path });
    await addManyItems(store, 200, (index) => [`note ${index}`, "a"]);
    await store.close();
}

test("notes and their indexes survive a restart", async () => {
    await createDatabase();
    const store = await openTestStore({ path: files.path });
    expect(await searchTexts(store, "a 199")).toEqual(["note 199"]);
    await store.close();
});

test("each commit is flushed to a write-ahead log", async () => {
    const store = await openTestStore({ path: files.path });
    const rows = await store.read((reader) => reader.query("SELECT * FROM pragma_journal_mode, pragma_synchronous"));
    expect(rows).toEqual([{ journal_mode: "wal", synchronous: 2 }]);
    await store.close();
});

test.each([
    [
        "from a newer version",
        async () => {
            const database = openNodeDatabase(files.path);
            await database.execute("PRAGMA user_version = 999");
            await database.close();
        },
        /newer version of Tagleaf/,
    ],
    ["that is not a database", () => writeFileSync(files.path, "plain text ".repeat(500)), /is damaged/],
    ["that is cut short", () => truncateSync(files.path, 6000), /is damaged/],
    [
        "with a damaged schema",
        () => writeFileSync(files.path, readFileSync(files.path).fill(7, 100, 4096)),
        /is damaged/,
    ],
])("refuses a file %s and leaves it untouched", async (_, alterFile, message) => {
    await createDatabase();
    await alterFile();
    const contents = files.readAll();
    expect(await openTestStore({ path: files.path }).catch(describeError)).toMatch(message);
    expect(files.readAll() === contents).toBe(true);
});

test("a full disk fails the write with its cause, changes nothing, and allows a retry", async () => {
    const store = await openTestStore({ path: files.path });
    const item = await addItem(store, "original", "a");
    const setPageLimit = (count) => store.read((reader) => reader.query(`PRAGMA max_page_count = ${count}`));
    const saveLongText = () => editItem(store, item.id, { text: "long ".repeat(20_000), tags: ["b"] });

    await setPageLimit(1);
    expect(await saveLongText().catch(describeError)).toMatch(/out of storage/);
    expect([await listItems(store), await listAllTags(store)]).toEqual([[item], [{ name: "a", itemCount: 1 }]]);
    expect(await searchTexts(store, "original")).toEqual(["original"]);

    await setPageLimit(100_000);
    await saveLongText();
    expect(await searchTexts(store, "long")).toHaveLength(1);
    await store.close();
});

test("a read waits for a write that yields, and never sees part of it", async () => {
    const store = await openTestStore();
    const [, itemCount] = await Promise.all([addManyItems(store, 3000, () => ["text", "a"]), store.read(countItems)]);
    expect(itemCount).toBe(3000);
});

test("subscribers hear of each commit until they unsubscribe, and not of a rollback", async () => {
    const store = await openTestStore();
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);
    await addItem(store, "text", "a");
    await expect(addItem(store, "", "a")).rejects.toThrow("Write or paste");
    unsubscribe();
    await addItem(store, "text", "a");
    expect(listener.mock.calls).toEqual([[{ type: "committed" }]]);
});
