import * as fc from "fast-check";

import { createItem, deleteItems, editItem } from "@/storage/item-actions";
import { readItem } from "@/storage/item-queries";
import { countSearchResults, listSearchResultIds } from "@/storage/search";
import { addTagToItems, removeTagFromItems } from "@/storage/tag-actions";
import { suggestTags } from "@/storage/tag-suggestions";
import { writeItems } from "@/storage/write-items";

import { createRandom, generateItems, pickValue } from "../../dev/seeded-items";
import { openTestStore, START_TIME } from "../support/store";
import { listAllTags, searchAllItems, searchFirstPage } from "./queries";
import { SearchModel } from "./search-model";

const TAGS = "work Work WORK wo word Café cafe\u0301 cafe cafè Ёлка ёлка Straße STRASSE c++ 100% a_b 日本 🙂 7".split(
    " ",
);
const WORDS = [...TAGS, ...'deploy deployment kubectl --force node.js $? AND NEAR a*b "quoted" 日本語 1 12'.split(" ")];
const FRAGMENTS = ["w", "c", "caf", "ё", "dep", "ctl", "本", "%", "_", '"', "*", "node.", "missing"];

const tagArbitrary = fc.constantFrom(...TAGS);
const contentArbitrary = fc.record({
    text: fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 5 }).map((words) => words.join(" ")),
    tags: fc.array(tagArbitrary, { minLength: 1, maxLength: 4 }),
    cipher: fc.constant(null),
});
const stepArbitrary = fc.record({
    action: fc.constantFrom("save", "save", "edit", "delete", "add-tag", "remove-tag"),
    target: fc.nat(),
    content: contentArbitrary,
    search: fc.record({
        query: fc.array(fc.constantFrom(...WORDS, ...FRAGMENTS), { maxLength: 3 }).map((terms) => terms.join(" ")),
        project: fc.option(tagArbitrary, { freq: 2 }),
        isTextSearch: fc.boolean(),
    }),
    suggestion: fc.record({
        prefix: fc.constantFrom("", "W", "wo", ...FRAGMENTS, ...TAGS),
        requiredTags: fc.array(tagArbitrary, { maxLength: 2 }),
    }),
});

async function applyStep(store, model, { action, target, content }) {
    const previous = model.items[target % model.items.length];
    store.clock.advance(10);
    if (action === "save" || previous === undefined) {
        model.saveItem(await createItem(store, content));
    } else if (action === "delete") {
        await deleteItems(store, [previous.id]);
        model.deleteItem(previous.id);
    } else if (action === "add-tag" || action === "remove-tag") {
        const changeTag = action === "add-tag" ? addTagToItems : removeTagFromItems;
        await changeTag(store, [previous.id], content.tags[0]);
        model.replaceItem(await store.read((reader) => readItem(reader, previous.id)));
    } else {
        const item = await editItem(store, previous.id, content);
        if (item.updatedAt !== previous.updatedAt) {
            model.saveItem(item);
        }
    }
}

async function expectSameSearch(store, model, { query, ...options }) {
    const expected = model.searchItems({ query, ...options });
    const { mode, plan } = await searchFirstPage(store, query, options);
    const ids = (await searchAllItems(store, query, options)).map((item) => item.id);
    expect({ query, mode, ids }).toEqual({ query, ...expected });
    if (plan !== null && mode !== "recent") {
        expect(await store.read((reader) => listSearchResultIds(reader, plan))).toEqual(ids);
        expect(await store.read((reader) => countSearchResults(reader, plan))).toBe(Math.min(ids.length, 1001));
    }
}

async function expectSameSuggestions(store, model, request) {
    const tags = await store.read((reader) => suggestTags(reader, request));
    expect({ request, tags }).toEqual({ request, tags: model.suggestTags(request) });
}

test("search, suggestions and tag counts equal a plain model after random saves, edits, tag changes and deletes", async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: "max" }), async (steps) => {
        const store = await openTestStore();
        const model = new SearchModel();
        for (const step of steps) {
            await applyStep(store, model, step);
            await expectSameSearch(store, model, step.search);
            await expectSameSuggestions(store, model, step.suggestion);
            expect(await listAllTags(store, { order: "count" })).toEqual(model.listTags());
        }
        await store.write(({ run }) =>
            run("INSERT INTO item_search (item_search, rank) VALUES ('integrity-check', 1)"),
        );
        await store.close();
    });
    await fc.assert(property, { seed: 20270110, numRuns: 80 });
});

test("the plans for common tags, large scopes and short prefixes equal the model too", async () => {
    const random = createRandom(7);
    const tagChoices = [
        ["big", "x"],
        ["large", "x"],
        ["medium", "mid", "y", "z"],
        Array.from("abcdefghijklmnopqrstuvw"),
    ];
    const items = generateItems({ itemCount: 2400, seed: 7, now: START_TIME }).map((item) => {
        const tags = [...new Set(tagChoices.map((choices) => pickValue(random, choices)))];
        return { ...item, updatedAt: item.createdAt, tags };
    });
    const store = await openTestStore();
    await store.write((transaction) => writeItems(transaction, items));
    const model = new SearchModel();
    model.items = items.toReversed();
    model.updateSpellings();

    for (const query of ["big", "big large", "big large mid", "a big", "d", "for", "big the", "example.com", "ctl"]) {
        await expectSameSearch(store, model, { query, project: null });
        await expectSameSearch(store, model, { query, project: "large" });
        await expectSameSearch(store, model, { query, project: "mid" });
    }
    for (const requiredTags of [[], ["big"], ["big", "large"], ["a"], ["a", "big"], ["mid", "medium"]]) {
        await expectSameSuggestions(store, model, { prefix: "", requiredTags });
        await expectSameSuggestions(store, model, { prefix: "m", requiredTags });
    }
});
