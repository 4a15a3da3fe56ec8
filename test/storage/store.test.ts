import { readFileSync, truncateSync, writeFileSync } from "node:fs";

import { describeError } from "@/models/user-error";
import { editItem } from "@/storage/item-actions";
import { computeItemHash } from "@/storage/item-hash";
import { countItems } from "@/storage/item-queries";
import { addTagToItems } from "@/storage/tag-actions";

import { openNodeDatabase } from "../../desktop/host/database";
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

describe("on a full disk", () => {
    let store;
    let item;
    const setPageLimit = (count) => store.read((reader) => reader.query(`PRAGMA max_page_count = ${count}`));
    const saveLongText = () => editItem(store, item.id, { text: "long ".repeat(20_000), tags: ["b"] });

    beforeEach(async () => {
        store = await openTestStore({ path: files.path });
        item = await addItem(store, "original", "a");
        await setPageLimit(1);
    });
    afterEach(() => store.close());

    test("a write fails with its cause", async () => {
        expect(await saveLongText().catch(describeError)).toMatch(/out of storage/);
    });

    test("a failed write changes neither the item nor its indexes", async () => {
        await expect(saveLongText()).rejects.toMatchObject({ code: "SQLITE_FULL" });
        expect(await listItems(store)).toEqual([item]);
        expect(await listAllTags(store)).toEqual([{ name: "a", itemCount: 1 }]);
        expect(await searchTexts(store, "original")).toEqual(["original"]);
    });

    test("the write succeeds once there is space", async () => {
        await expect(saveLongText()).rejects.toMatchObject({ code: "SQLITE_FULL" });
        await setPageLimit(100_000);
        await saveLongText();
        expect(await searchTexts(store, "long")).toHaveLength(1);
    });
});

test("a read waits for a write that yields, and never sees part of it", async () => {
    const store = await openTestStore();
    const [, itemCount] = await Promise.all([addManyItems(store, 3000, () => ["text", "a"]), store.read(countItems)]);
    expect(itemCount).toBe(3000);
});

describe("a subscriber", () => {
    let store;
    let eventTypes;
    let unsubscribe;

    beforeEach(async () => {
        store = await openTestStore();
        eventTypes = [];
        unsubscribe = store.subscribe((event) => eventTypes.push(event.type));
    });

    test("hears of a commit", async () => {
        await addItem(store, "text", "a");
        expect(eventTypes).toEqual(["committed"]);
    });

    test("does not hear of a rollback", async () => {
        await expect(addItem(store, "", "a")).rejects.toThrow("Write or paste");
        expect(eventTypes).toEqual([]);
    });

    test("hears nothing after it unsubscribes", async () => {
        unsubscribe();
        await addItem(store, "text", "a");
        expect(eventTypes).toEqual([]);
    });
});

describe("the idle signal", () => {
    let store;
    let listener;

    beforeEach(async () => {
        store = await openTestStore();
        jest.useFakeTimers();
        listener = jest.fn();
        store.subscribeToIdle(listener);
    });
    afterEach(() => jest.useRealTimers());

    test("comes once, after 10 s with no read or write", () => {
        jest.advanceTimersByTime(9999);
        expect(listener).not.toHaveBeenCalled();
        jest.advanceTimersByTime(60_000);
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test.each([
        ["read", () => store.read(countItems)],
        ["write", () => addItem(store, "text", "a")],
    ])("is put off by a %s", async (_, useStore) => {
        jest.advanceTimersByTime(9000);
        await useStore();
        jest.advanceTimersByTime(9999);
        expect(listener).not.toHaveBeenCalled();
        jest.advanceTimersByTime(1);
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test("does not come during a long task", async () => {
        await store.read(async () => jest.advanceTimersByTime(60_000));
        expect(listener).not.toHaveBeenCalled();
    });
});

test("a tag change keeps the item in its position and does not write the text index", async () => {
    const store = await openTestStore();
    const [older] = [await addItem(store, "older", "a"), await addItem(store, "newer", "a")];
    const events = [];
    store.subscribe((event) => events.push(event));
    await addTagToItems(store, [older.id], "b");
    expect(await searchTexts(store, "")).toEqual(["newer", "older"]);
    expect(events[0].writtenResources).not.toContain("item_texts");
});

test("a bulk tag change stores the hash that a whole write of the item would", async () => {
    const store = await openTestStore();
    const { id } = await addItem(store, "text", "a");
    await addTagToItems(store, [id], "due:2027-03");
    const [item] = await listItems(store);
    const rows = await store.read((reader) => reader.query("SELECT hash FROM items"));
    expect(rows).toEqual([{ hash: computeItemHash(item, store.crypto) }]);
});
