import { formatTimestamp, MAX_TIMESTAMP } from "@/models/item";
import { createItem, deleteItems, editItem } from "@/storage/item-actions";
import { readItem, readItemsById } from "@/storage/item-queries";

import { buildCipher } from "../models/versions";
import { addItem, listItems, openTestStore, START_TIME } from "../support/store";
import { addManyItems, listAllTags, searchTexts } from "./queries";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

test.each([
    ["  pass word \n\n", "  pass word \n\n"],
    ["a\r\nb\rc\0d", "a\nb\ncd"],
    ["lone \uD83D surrogate", "lone \uFFFD surrogate"],
    ["'); DROP TABLE items; --", "'); DROP TABLE items; --"],
    ['["\\u0000", 1e3]', '["\\u0000", 1e3]'],
    ["007", "007"],
])("stores the text %j as %j", async (text, expected) => {
    const item = await addItem(store, text, "007");
    expect(await store.read((reader) => readItem(reader, item.id))).toEqual({ ...item, text: expected, tags: ["007"] });
});

test("accepts 100,000 code points", async () => {
    await addItem(store, "🙂".repeat(100_000), "long");
    expect(await searchTexts(store, "long")).toEqual(["🙂".repeat(100_000)]);
});

test.each([
    ["whitespace", " \n\t\u0085\0", ["a"], "Write or paste something to save."],
    ["long text", "x".repeat(100_001), ["a"], "A note can have up to 100,000 characters. This one has 100,001."],
    ["no tag", "text", ["#"], "Add at least one tag"],
    ["a long tag", "text", ["x".repeat(65)], "A tag can have up to 64 characters."],
])("refuses %s and stores nothing", async (_, text, tags, message) => {
    await expect(createItem(store, { text, tags, cipher: null })).rejects.toThrow(message);
    expect([await listItems(store), await listAllTags(store)]).toEqual([[], []]);
});

test("tags with equal keys collapse to the first", async () => {
    expect((await addItem(store, "text", "Café #café b")).tags).toEqual(["Café", "b"]);
});

test("an item keeps its spelling, and the tag list shows the first one still in use", async () => {
    const first = await addItem(store, "one", "Café");
    await addItem(store, "two", "CAFÉ");
    await addItem(store, "three", "café");
    expect(await listAllTags(store)).toEqual([{ name: "Café", itemCount: 3 }]);
    await deleteItems(store, [first.id]);
    expect(await listAllTags(store)).toEqual([{ name: "CAFÉ", itemCount: 2 }]);
    expect((await listItems(store)).map((item) => item.tags)).toEqual([["café"], ["CAFÉ"]]);
});

test("an edit takes the current time and keeps createdAt", async () => {
    const item = await addItem(store, "old", "a");
    const edited = await editItem(store, item.id, { text: "new" });
    expect(edited).toEqual({
        ...item,
        text: "new",
        updatedAt: formatTimestamp(START_TIME + 1000),
        revisions: [expect.any(String), ...item.revisions],
    });
});

test("an edit beats its previous version when the clock was set back", async () => {
    const item = await addItem(store, "old", "a");
    store.clock.setNow(START_TIME - 60_000);
    expect((await editItem(store, item.id, { text: "new" })).updatedAt).toBe(formatTimestamp(START_TIME + 1));
});

test("saving without a change writes nothing", async () => {
    const item = await addItem(store, "same\n", "a");
    const countChanges = () => store.read((reader) => reader.query("SELECT total_changes()"));
    const changeCount = await countChanges();
    expect(await editItem(store, item.id, { text: "same\r\n", tags: ["#a"] })).toEqual(item);
    expect(await countChanges()).toEqual(changeCount);
});

test("a clock beyond the latest accepted time gives that time", async () => {
    store.clock.setNow(MAX_TIMESTAMP + 5000);
    expect((await addItem(store, "text", "a")).updatedAt).toBe(formatTimestamp(MAX_TIMESTAMP));
});

test("removing the lock makes the title the first line", async () => {
    const { id } = await createItem(store, { title: "Bank", text: "", tags: ["a"], cipher: buildCipher(1) });
    expect(await editItem(store, id, { text: "1234", cipher: null })).toMatchObject({ title: "", text: "Bank\n1234" });
});

test.each([
    ["one\ntwo", "A title is one line."],
    ["x".repeat(101), "A title can have up to 100 characters. This one has 101."],
])("refuses the title %j", async (title, message) => {
    await expect(createItem(store, { title, text: "", tags: ["a"], cipher: buildCipher(1) })).rejects.toThrow(message);
});

test("deleting leaves a tombstone with no content", async () => {
    const item = await addItem(store, "text", "a");
    await deleteItems(store, [item.id]);
    const deletedAt = formatTimestamp(START_TIME + 1000);
    const stored = await store.read((reader) => readItemsById(reader, [item.id]));
    expect(stored.get(item.id)).toEqual({
        ...item,
        text: "",
        tags: [],
        updatedAt: deletedAt,
        deletedAt,
        revisions: [expect.any(String), ...item.revisions],
    });
});

test("refuses to edit a deleted item", async () => {
    const item = await addItem(store, "text", "a");
    await deleteItems(store, [item.id]);
    await expect(editItem(store, item.id, { text: "new" })).rejects.toThrow("This note no longer exists.");
});

test("items of one millisecond all persist, across batches, the last written first", async () => {
    const items = await addManyItems(store, 2500, (index) => [`note ${index}`, "a"]);
    expect(await listItems(store)).toEqual(items.toReversed());
});
