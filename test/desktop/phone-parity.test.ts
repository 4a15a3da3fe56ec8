import { buildExportFile } from "@/backup/export";
import { getTimestampRange } from "@/models/dates";
import { getLocalMonth } from "@/models/due";
import { buildItem, formatTimestamp } from "@/models/item";
import { parsePartialQuery } from "@/models/search-query";
import { parseTags } from "@/models/tags";
import { listDueItems } from "@/storage/due-queries";
import { listSearchResultIds, searchItems } from "@/storage/search";
import { listTags, suggestTags } from "@/storage/tag-queries";
import { listTimelineItems } from "@/storage/timeline-queries";
import { writeItems } from "@/storage/write-items";

import { findDueItems, findTimelineItems } from "../../desktop/notebook/dated-lists";
import { loadNotebook } from "../../desktop/notebook/export-source";
import { searchNotebook } from "../../desktop/notebook/search";
import { filterTags, sortTags, suggestQueryTags } from "../../desktop/notebook/tag-lists";
import { createRandom, generateItems, pickValue } from "../../dev/seeded-items";
import { openTestStore, START_TIME } from "../support/store";
import { readOutputFile } from "../support/read-output";

const DAY_MS = 24 * 60 * 60 * 1000;
const QUERY_COUNT = 1500;
const EDGE_CASE_WORDS = (
    "Café cafe CAFÉ Ёлка елка Straße STRASSE c++ c# .net 100% a_b a-b $? --force kubectl ctl node.js AND NEAR " +
    '"quoted" (x) a*b ^top ｆｕｌｌ 東京 東京タワー 京 🌿 go🌿 שָׁלוֹם नमस्ते สวัสดี 한국어 İstanbul ΟΔΟΣ 42 x² ' +
    "due:2026-12 due:2027-01 DUE:2027-02 due:2027-13"
).split(" ");

let store;
let notebook;
let queries;

/** Pairs of items share a timestamp, and every fifth item is done. */
function generateEdgeCaseItems(random) {
    const pickWords = (count) => Array.from({ length: count }, () => pickValue(random, EDGE_CASE_WORDS));
    return Array.from({ length: 200 }, (_, index) => {
        const text = pickWords(4).join(pickValue(random, [" ", "\n", "/", ""]));
        const timestamp = formatTimestamp(START_TIME - (100 - Math.floor(index / 2)) * DAY_MS);
        const item = buildItem(
            `edge-${index}`,
            { text, tags: parseTags(pickWords(2).join(" ")), cipher: null },
            timestamp,
        );
        return { ...item, doneAt: index % 5 === 0 ? timestamp : null };
    });
}

/** Takes up to three terms, mostly from one item: its tags, its words, their prefixes and their suffixes. */
function generateQuery(random, items) {
    const item = pickValue(random, items);
    const terms = Array.from({ length: pickValue(random, [1, 1, 2, 3]) }, () => {
        const word = pickValue(random, pickValue(random, [item.tags, item.text.split(/\s/), EDGE_CASE_WORDS]));
        const characters = Array.from(word);
        const index = Math.ceil(random() * characters.length);
        const parts = [characters.slice(0, index).join(""), characters.slice(index - 1).join("")];
        return pickValue(random, [word, word, word.toUpperCase(), ...parts]);
    });
    return terms.join(" ") + pickValue(random, ["", "", " "]);
}

async function readAllPages(readPage) {
    const values = [];
    let cursor = null;
    do {
        const page = await store.read((reader) => readPage(reader, cursor));
        values.push(...page.values);
        cursor = page.nextCursor;
    } while (cursor !== null);
    return values;
}

const getIds = (items) => items.map((item) => item.id);
const getSummaries = (tags) => tags.map(({ name, itemCount }) => ({ name, itemCount }));

beforeAll(async () => {
    const random = createRandom(7);
    const itemGroups = [generateItems({ itemCount: 800, seed: 7, now: START_TIME }), generateEdgeCaseItems(random)];
    const items = itemGroups.flat().sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    store = await openTestStore();
    await store.write((transaction) => writeItems(transaction, items));
    const exportFile = buildExportFile(store);
    notebook = await loadNotebook({ name: exportFile.name, modifiedAt: 0, readText: () => readOutputFile(exportFile) });
    queries = Array.from({ length: QUERY_COUNT }, () => generateQuery(random, pickValue(random, itemGroups)));
});

afterAll(() => store.close());

test("the seeded queries include tag matches, text matches and misses", () => {
    const results = queries.map((query) => searchNotebook(notebook, { query }));
    for (const outcome of ["tags", "text", "none"]) {
        const count = results.filter(({ mode, items }) => (items.length > 0 ? mode : "none") === outcome).length;
        expect(count).toBeGreaterThan(QUERY_COUNT / 10);
    }
});

test.each([false, true])("results equal the phone's when isTextSearch is %s", async (isTextSearch) => {
    for (const query of queries.filter((candidate) => parseTags(candidate).length > 0)) {
        const expected = await store.read(async (reader) => {
            const { mode, plan } = await searchItems(reader, { query, project: null, isTextSearch });
            return { query, mode, ids: plan === null ? [] : await listSearchResultIds(reader, plan) };
        });
        const { mode, items } = searchNotebook(notebook, { query, isTextSearch });
        expect({ query, mode, ids: getIds(items) }).toEqual(expected);
    }
});

test("an empty query starts with the phone's Recent", async () => {
    const { values } = await store.read((reader) => searchItems(reader, { query: "", project: null }));
    expect(searchNotebook(notebook, { query: "" }).items.slice(0, 50)).toMatchObject(values);
});

test("suggestions equal the phone's", async () => {
    for (const query of queries) {
        const { prefix, completeTags } = parsePartialQuery(query);
        const tags = await store.read((reader) => suggestTags(reader, { prefix, requiredTags: completeTags }));
        expect({ query, tags: getSummaries(suggestQueryTags(notebook, query)) }).toEqual({ query, tags });
    }
});

test.each([
    ["count", ""],
    ["name", ""],
    ["name", "É"],
])("the tags by %s with the filter %j equal the phone's", async (order, filter) => {
    const expected = await readAllPages((reader, cursor) => listTags(reader, { filter, order }, cursor));
    expect(getSummaries(filterTags(sortTags(notebook, order), filter))).toEqual(expected);
});

test.each(["due", "later"])("the %s reminders equal the phone's", async (section) => {
    const currentMonth = getLocalMonth(START_TIME);
    const expected = await readAllPages((reader, cursor) => listDueItems(reader, { section, currentMonth }, cursor));
    expect(expected).not.toEqual([]);
    expect(getIds(findDueItems(notebook, currentMonth)[section])).toEqual(getIds(expected));
});

test("a Timeline range equals the phone's", async () => {
    const range = { from: new Date(START_TIME - 60 * DAY_MS), to: new Date(START_TIME - 20 * DAY_MS) };
    const expected = await readAllPages((reader, cursor) =>
        listTimelineItems(reader, getTimestampRange(range), cursor),
    );
    expect(expected).not.toEqual([]);
    expect(getIds(findTimelineItems(notebook, range))).toEqual(getIds(expected));
});
