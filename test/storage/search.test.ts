import { encryptText } from "@/lock/cipher";
import { createItem, editItem } from "@/storage/item-actions";
import { countSearchResults, searchByTags } from "@/storage/search";

import { createRandomKey } from "../lock/keys";
import { addItem, openTestStore } from "../support/store";
import { addManyItems, searchFirstPage, searchTexts } from "./queries";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

const createCipher = () => encryptText(store.crypto, createRandomKey(), "secret");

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

describe("a tag with accents", () => {
    test.each([
        ["Café", "cafe"],
        ["Ёлка", "елка"],
        ["İstanbul", "istanbul"],
        ["οδός", "ΟΔΟΣ"],
    ])("%s is found by %s", async (tag, query) => {
        await addItem(store, "text", tag);
        expect(await searchFirstPage(store, query)).toMatchObject({ mode: "tags", values: [{ tags: [tag] }] });
    });

    test("gives way to the tag that is spelled as typed", async () => {
        await addItem(store, "accented", "résumé");
        await addItem(store, "plain", "resume");
        expect(await searchTexts(store, "resume")).toEqual(["plain"]);
    });

    test("joins that tag in a search inside notes", async () => {
        await addItem(store, "accented", "résumé");
        await addItem(store, "plain", "resume");
        expect(await searchTexts(store, "resume", { isTextSearch: true })).toEqual(["plain", "accented"]);
    });

    test("is not the project of the same letters", async () => {
        await addItem(store, "accented", "résumé");
        expect(await searchTexts(store, "", { project: "resume" })).toEqual([]);
    });
});

test("searchByTags does not fall back to the text", async () => {
    await addItem(store, "pinned to the wall", "a");
    expect((await store.read((reader) => searchByTags(reader, ["pinned"]))).values).toEqual([]);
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
        ["ซื้อกาแฟ", "กาแฟ"],
        ["Işık", "ışık"],
        ["שָׁלוֹם", "שלום"],
        ["Đà Nẵng", "da nang"],
        ["Grandma’s", "grandma's"],
        ["5000₽ paid", "5000 paid"],
        ["Ver\u00ADsiche\u00ADrung", "versicherung"],
        ["كتـــاب", "كتاب"],
        ["ab\u2066cd\u2069ef", "abcdef"],
    ])("finds %j with %j", async (text, query) => {
        await addItem(store, text, "server");
        await addItem(store, "unrelated", "server");
        expect(await searchFirstPage(store, query)).toMatchObject({ mode: "text", values: [{ text }] });
    });

    test("a word that stands alone does not hide the notes that have it inside a longer one", async () => {
        await addItem(store, "Hausratversicherung", "a");
        await addItem(store, "Die Versicherung", "a");
        expect(await searchTexts(store, "versicherung")).toEqual(["Die Versicherung", "Hausratversicherung"]);
    });

    test("a text that has the trigrams of a term, but not the term, is no match", async () => {
        await addItem(store, "def abc", "a");
        expect(await searchTexts(store, "abcdef")).toEqual([]);
    });

    test("a locked note is found by its title", async () => {
        const { id } = await createItem(store, {
            title: "Home router",
            text: "",
            tags: ["a"],
            cipher: await createCipher(),
        });
        expect((await searchFirstPage(store, "rout")).values).toMatchObject([{ id }]);
    });

    test("a locked note is not found by its cipher", async () => {
        const cipher = await createCipher();
        await createItem(store, { text: "", tags: ["a"], cipher });
        expect(await searchTexts(store, cipher.slice(0, 6))).toEqual([]);
    });

    test("an edit replaces the indexed text", async () => {
        const { id } = await addItem(store, "before", "a");
        await editItem(store, id, { text: "after" });
        expect([await searchTexts(store, "before"), await searchTexts(store, "after")]).toEqual([[], ["after"]]);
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

    test("Recent says that it leaves items out", async () => {
        expect(await searchFirstPage(store, "")).toMatchObject({ isTruncated: true, nextCursor: null });
    });

    test("searchByTags continues past the first page", async () => {
        expect((await store.read((reader) => searchByTags(reader, ["all"]))).nextCursor).not.toBeNull();
    });

    test.each(["all", "en", "entry", "ntr"])("the pages of %s hold each result once", async (query) => {
        expect(await searchTexts(store, query)).toEqual(Array.from({ length: 1100 }, (_, i) => `entry ${1099 - i}`));
    });

    test("the count stops above 1,000", async () => {
        const { plan } = await searchFirstPage(store, "all");
        expect(await store.read((reader) => countSearchResults(reader, plan))).toBe(1001);
    });
});
