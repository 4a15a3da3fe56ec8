import { countItems } from "@/storage/item-queries";
import { isAffected } from "@/storage/resources";
import { searchItems } from "@/storage/search";
import { readSetting, writeSetting } from "@/storage/settings";

import { addItem, openTestStore } from "../support/store";

const READS = {
    "the item count": countItems,
    "a search with no match": (reader) => searchItems(reader, { query: "missing", project: null }),
    "the project": (reader) => readSetting(reader, "activeProject"),
    "every setting": (reader) => reader.query("SELECT * FROM settings"),
    "the trigram index": (reader) => reader.query("SELECT rowid FROM item_search WHERE item_search MATCH 'abc'"),
};

const WRITES = {
    "a new item": (store) => addItem(store, "text", "a"),
    "the project": (store) => store.write((transaction) => writeSetting(transaction, "activeProject", "a")),
    "a cleared project": (store) => store.write((transaction) => writeSetting(transaction, "activeProject", null)),
    "another setting": (store) => store.write((transaction) => writeSetting(transaction, "lockVerifier", "a")),
    "every setting": (store) => store.write((transaction) => transaction.run("DELETE FROM settings")),
    "nothing but a read": (store) => store.write(countItems),
};

test.each([
    ["a new item", "the item count", true],
    ["a new item", "a search with no match", true],
    ["a new item", "the trigram index", true],
    ["a new item", "the project", false],
    ["the project", "the project", true],
    ["a cleared project", "the project", true],
    ["the project", "every setting", true],
    ["every setting", "the project", true],
    ["another setting", "the project", false],
    ["another setting", "a search with no match", false],
    ["nothing but a read", "the item count", false],
])("a commit of %s affects a read of %s: %s", async (writeName, readName, expected) => {
    const store = await openTestStore();
    const readResources = new Set();
    const events = [];
    await store.read(READS[readName], readResources);
    store.subscribe((event) => events.push(event));

    await WRITES[writeName](store);

    expect(isAffected(readResources, events[0].writtenResources)).toBe(expected);
});
