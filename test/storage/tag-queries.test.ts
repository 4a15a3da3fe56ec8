import { countTags, listRecentTags, listTagsOfItems, suggestTags } from "@/storage/tag-queries";

import { addItem, openTestStore } from "../support/store";
import { addManyItems, listAllTags } from "./queries";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

const getNames = (tags) => tags.map((tag) => tag.name);

async function suggestNames(prefix, requiredTags = []) {
    return getNames(await store.read((reader) => suggestTags(reader, { prefix, requiredTags })));
}

describe("suggestTags", () => {
    test("puts an exact match first, then the most used", async () => {
        await addItem(store, "one", "git github gitlab");
        await addItem(store, "two", "github gitlab");
        await addItem(store, "three", "gitlab digit");
        expect(await suggestNames("GIT")).toEqual(["git", "gitlab", "github"]);
    });

    test.each([
        ["CAF", ["Café"]],
        ["ёЛ", ["Ёлка"]],
        ["a_", ["a_b"]],
        ["%", []],
        ["a🙂", ["a🙂b"]],
    ])("completes %s", async (prefix, expected) => {
        await addItem(store, "text", "Café Ёлка a_b axb a🙂b");
        expect(await suggestNames(prefix)).toEqual(expected);
    });

    test("stops at 20", async () => {
        await addManyItems(store, 25, (index) => ["text", `tag${index}`]);
        expect(await suggestNames("tag")).toHaveLength(20);
    });

    test("offers only tags that still give results", async () => {
        await addItem(store, "one", "recipe chicken");
        await addItem(store, "two", "travel china");
        expect(await suggestNames("chi", ["Recipe"])).toEqual(["chicken"]);
        expect(await suggestNames("", ["recipe"])).toEqual(["chicken"]);
        expect(await suggestNames("", ["recipe", "travel"])).toEqual([]);
        expect(await suggestNames("", ["unknown"])).toEqual([]);
    });
});

describe("listTags", () => {
    beforeEach(async () => {
        await addItem(store, "one", "Zoo école apple");
        await addItem(store, "two", "Zoo");
    });

    test("sorts by name ignoring case and accents, or by count", async () => {
        expect(getNames(await listAllTags(store))).toEqual(["apple", "école", "Zoo"]);
        expect(getNames(await listAllTags(store, { order: "count" }))).toEqual(["Zoo", "apple", "école"]);
    });

    test("filters by any part of the name", async () => {
        expect(getNames(await listAllTags(store, { filter: "ECO" }))).toEqual(["école"]);
        expect(await store.read((reader) => countTags(reader, "LE"))).toBe(2);
    });

    test("pages through every tag once", async () => {
        await addManyItems(store, 120, (index) => ["text", `tag${index}`]);
        expect(new Set(getNames(await listAllTags(store, { order: "count" }))).size).toBe(123);
    });
});

test("recent tags are the newest first, without due tags", async () => {
    await addItem(store, "one", "old shared");
    await addItem(store, "two", "new due:2027-03 SHARED");
    expect(await store.read(listRecentTags)).toEqual(["new", "SHARED", "old"]);
});

test("the tags of a selection are counted within it", async () => {
    const items = await addManyItems(store, 3, (index) => ["text", `shared own${index}`]);
    const tags = await store.read((reader) => listTagsOfItems(reader, [items[0].id, items[1].id]));
    expect(tags.map(({ name, itemCount }) => `${name} ${itemCount}`)).toEqual(["shared 2", "own0 1", "own1 1"]);
});
