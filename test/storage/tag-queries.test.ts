import { countTags, listRecentTags, listTagsOfItems } from "@/storage/tag-queries";
import { listMentionedTags, listRelatedTags, suggestTags } from "@/storage/tag-suggestions";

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
        ["cafe", ["Café"]],
        ["елка", ["Ёлка"]],
        ["istan", ["İstanbul"]],
        ["ΟΔΟΣ", ["οδός"]],
        ["a_", ["a_b"]],
        ["%", []],
        ["a🙂", ["a🙂b"]],
    ])("completes %s", async (prefix, expected) => {
        await addItem(store, "text", "Café Ёлка İstanbul οδός a_b axb a🙂b");
        expect(await suggestNames(prefix)).toEqual(expected);
    });

    test("stops at 20", async () => {
        await addManyItems(store, 25, (index) => ["text", `tag${index}`]);
        expect(await suggestNames("tag")).toHaveLength(20);
    });

    test.each([
        ["chi", ["Recipe"], ["chicken"]],
        ["", ["recipe"], ["chicken"]],
        ["", ["récipe"], ["chicken"]],
        ["", ["recipe", "travel"], []],
        ["", ["unknown"], []],
    ])("offers for %j after %j only the tags that still give results", async (prefix, requiredTags, expected) => {
        await addItem(store, "one", "recipe chicken");
        await addItem(store, "two", "travel china");
        expect(await suggestNames(prefix, requiredTags)).toEqual(expected);
    });

    test("stays inside the project", async () => {
        await addItem(store, "one", "recipe chicken");
        await addItem(store, "two", "travel china");
        const request = { prefix: "chi", requiredTags: [], project: "travel" };
        expect(getNames(await store.read((reader) => suggestTags(reader, request)))).toEqual(["china"]);
    });
});

test("the tags that a text mentions are whole words, whatever their case, accents or punctuation", async () => {
    await addItem(store, "one", "Café node.js c++ cake art");
    const tags = await store.read((reader) => listMentionedTags(reader, "A cafe party: Node.js, C++ and cake."));
    expect(tags.sort()).toEqual(["Café", "c++", "cake", "node.js"]);
});

test("related tags are those that share an item with a chosen one, the most frequent first", async () => {
    await addItem(store, "one", "recipe baking");
    await addItem(store, "two", "recipe soup baking due:2027-03");
    await addItem(store, "three", "travel");
    expect(await store.read((reader) => listRelatedTags(reader, ["Recipe", "unknown"]))).toEqual(["baking", "soup"]);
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
