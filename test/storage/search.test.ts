import { countSearchResults } from "@/storage/search";

import { addItem, openTestStore } from "../support/store";
import { addManyItems, searchFirstPage, searchTexts } from "./queries";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

describe("by tag", () => {
    beforeEach(async () => {
        await addItem(store, "Curry", "recipe chicken");
        await addItem(store, "Soup", "Recipe");
        await addItem(store, "Print the recipe", "todo");
    });

    test("each term narrows the results, newest first", async () => {
        expect(await searchTexts(store, "RECIPE")).toEqual(["Soup", "Curry"]);
        expect(await searchTexts(store, "#recipe, chicken")).toEqual(["Curry"]);
    });

    test("part of a tag is not a tag match", async () => {
        expect(await searchFirstPage(store, "chick")).toMatchObject({ mode: "text", values: [], plan: null });
    });

    test("searching inside notes too adds the notes that mention the tag", async () => {
        expect(await searchTexts(store, "recipe", { isTextSearch: true })).toEqual([
            "Print the recipe",
            "Soup",
            "Curry",
        ]);
    });

    test.each([
        ["", ["Curry"]],
        ["recipe", ["Curry"]],
        ["soup", []],
        ["urr", ["Curry"]],
        ["oup", []],
    ])("the project scopes the query %j", async (query, expected) => {
        expect(await searchTexts(store, query, { project: "Chicken" })).toEqual(expected);
    });

    test("a project with no notes gives an empty Recent", async () => {
        expect(await searchFirstPage(store, "", { project: "new" })).toMatchObject({ mode: "recent", values: [] });
    });
});

describe("by text", () => {
    test.each([
        ["ssh deploy@host", "deploy"],
        ["ssh deploy@host", "server depl"],
        ["Crème BRÛLÉE", "creme brulee"],
        ["creme", "Crème"],
        ["Новогодняя ЁЛКА", "елка"],
        ["Die Straße", "STRASSE"],
        ["私は日本語を話す", "本"],
        ["私は日本語を話す", "日本"],
        ["สวัสดีครับ", "ครับ"],
        ["नमस्ते दुनिया", "दुनिया"],
        ["party🎉time", "🎉"],
        ["kubectl get pods", "ctl"],
        ["echo $?", "$?"],
    ])("finds %j with %j", async (text, query) => {
        await addItem(store, text, "server");
        await addItem(store, "unrelated", "server");
        expect(await searchFirstPage(store, query)).toMatchObject({ mode: "text", values: [{ text }] });
    });

    test("only the last term matches as a prefix", async () => {
        await addItem(store, "deploy hostname", "a");
        await addItem(store, "deployment hostname", "a");
        expect(await searchTexts(store, "deploy host")).toEqual(["deploy hostname"]);
    });

    test("substrings are searched only when no word matches", async () => {
        await addItem(store, "concatenate", "a");
        await addItem(store, "cat food", "a");
        expect(await searchTexts(store, "cat")).toEqual(["cat food"]);
    });

    test.each([30, 31, 32, 33, 200])("a prefix finds all of its %d words", async (wordCount) => {
        await addManyItems(store, wordCount, (index) => [`word${index}`, "a"]);
        await addItem(store, "sword", "a");
        expect(await searchTexts(store, "word")).toHaveLength(wordCount);
    });

    test.each(['"a"', 'a"', "a*", "-a", "tag_ids:1", "100%", "a_b", "AND", "NEAR(a", "^a", "{a}", "'a", "a\\"])(
        "%s is text, not an operator",
        async (query) => {
            await addItem(store, "a aa axb 1000 tag ids", "x");
            await addItem(store, `before ${query} after`, "x");
            expect(await searchTexts(store, query)).toEqual([`before ${query} after`]);
        },
    );

    test.each(["1", "\u0301"])("%j does not match every item", async (query) => {
        await addItem(store, "text", "a");
        expect(await searchTexts(store, query)).toEqual([]);
    });

    test.each(["a", "a.", "日", "-", "\u0301\u0316b"])(
        "a 100,000-character term of %j is compared whole",
        async (unit) => {
            const stem = unit.repeat(99_990 / unit.length);
            await addItem(store, `${stem}x`, "long");
            await addItem(store, `${stem}y`, "long");
            expect((await searchTexts(store, `${stem}x`)).map((text) => text.at(-1))).toEqual(["x"]);
        },
    );

    test("takes 100 terms that are all tags", async () => {
        const items = await addManyItems(store, 100, (index) => ["text", `tag.${index}`]);
        expect(await searchTexts(store, items.flatMap((item) => item.tags).join(" "))).toEqual([]);
    });
});

describe("with many results", () => {
    beforeEach(() => addManyItems(store, 1100, (index) => [`entry ${index}`, "all"]));

    test.each([null, "all"])("Recent is the newest 50 with the project %s", async (project) => {
        const texts = await searchTexts(store, "", { project });
        expect([texts.length, texts[0]]).toEqual([50, "entry 1099"]);
    });

    test.each(["all", "entry", "ntr"])("the pages of %s hold each result once", async (query) => {
        expect(await searchTexts(store, query)).toEqual(Array.from({ length: 1100 }, (_, i) => `entry ${1099 - i}`));
    });

    test("the count stops above 1,000", async () => {
        const { plan } = await searchFirstPage(store, "all");
        expect(await store.read((reader) => countSearchResults(reader, plan))).toBe(1001);
    });
});
