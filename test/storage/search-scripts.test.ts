import { parseTags } from "@/models/tags";
import { suggestTags } from "@/storage/tag-suggestions";

import { addItem, openTestStore } from "../support/store";
import { listAllTags, searchTexts } from "./queries";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

test("a word is found inside a compound although another note has it bare", async () => {
    await addItem(store, "Hausratversicherung", "home");
    await addItem(store, "Versicherung", "home");
    expect(await searchTexts(store, "versicherung")).toEqual(["Versicherung", "Hausratversicherung"]);
});

test.each([
    ["กาแฟ", "ซื้อกาแฟ"],
    ["ışık", "Işık"],
    ["שלום", "שָׁלוֹם"],
    ["da nang", "Đà Nẵng"],
    ["grandma's", "Grandma’s"],
    ["5000 paid", "5000₽ paid"],
    ["versicherung", "Ver\u00ADsicherung"],
    ["مرحبا", "مرحـــبا"],
    ["report.pdf", "\u2068report\u2069.pdf"],
    ["猫", "我的猫很可爱"],
    ["$?", "echo $?"],
])("%s finds %j", async (query, text) => {
    await addItem(store, text, "a");
    await addItem(store, "Unrelated", "a");
    expect(await searchTexts(store, query)).toEqual([text]);
});

describe.each([
    ["cafe", "Café"],
    ["елка", "Ёлка"],
    ["istanbul", "İstanbul"],
    ["ΟΔΟΣ", "οδός"],
])("typing %s", (query, tag) => {
    beforeEach(() => addItem(store, "Note", tag));

    test(`suggests ${tag}`, async () => {
        const suggestions = await store.read((reader) => suggestTags(reader, { prefix: query, requiredTags: [] }));
        expect(suggestions).toEqual([{ name: tag, itemCount: 1 }]);
    });

    test(`finds the note tagged ${tag}`, async () => {
        expect(await searchTexts(store, query)).toEqual(["Note"]);
    });
});

test("an ideographic comma and a full-width hash mark leave plain tags", async () => {
    await addItem(store, "Note", parseTags("料理、週末 ＃旅行").join(" "));
    expect((await listAllTags(store)).map((tag) => tag.name).sort()).toEqual(["料理", "旅行", "週末"]);
});

test.each([
    ["travel", "travel\u200B"],
    ["❤", "❤\uFE0F"],
])("%s and its twin with an invisible character are one tag", async (tag, twin) => {
    await addItem(store, "First", tag);
    await addItem(store, "Second", twin);
    expect(await listAllTags(store)).toEqual([{ name: tag, itemCount: 2 }]);
});

test("100,000 × U+0F73 is saved and found", async () => {
    await addItem(store, "\u0F73".repeat(100_000), "a");
    expect(await searchTexts(store, "\u0F71\u0F72")).toHaveLength(1);
});
