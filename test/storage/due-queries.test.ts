import { countDueItems, listDoneItems, listDueItems } from "@/storage/due-queries";
import { editItem } from "@/storage/item-actions";
import { setItemDone } from "@/storage/item-tag-actions";

import { addItem, openTestStore } from "../support/store";
import { addManyItems, readAllPages } from "./queries";

const currentMonth = "2027-01";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

async function listTexts(section) {
    const items = await readAllPages(store, (reader, cursor) =>
        listDueItems(reader, { section, currentMonth }, cursor),
    );
    return items.map((item) => item.text);
}

async function addDoneItem(text) {
    const { id } = await addItem(store, text, "due:2027-01");
    await setItemDone(store, id, true, currentMonth);
    return id;
}

test("lists the earliest month first", async () => {
    await addItem(store, "this month", "due:2027-01");
    await addItem(store, "overdue", "due:2026-12");
    expect(await listTexts("due")).toEqual(["overdue", "this month"]);
});

test("keeps a future month in its own section", async () => {
    await addItem(store, "next month", "due:2027-02");
    expect([await listTexts("due"), await listTexts("later")]).toEqual([[], ["next month"]]);
});

test("the earliest of several due tags governs", async () => {
    await addItem(store, "twice", "due:2027-09 due:2026-12");
    expect([await listTexts("due"), await listTexts("later")]).toEqual([["twice"], []]);
});

test("a tag with an invalid month is no reminder", async () => {
    await addItem(store, "invalid", "due:2026-13");
    expect([await listTexts("due"), await listTexts("later")]).toEqual([[], []]);
});

test("a done item is not listed as due", async () => {
    await addDoneItem("rent");
    expect(await listTexts("due")).toEqual([]);
});

test("counts each section", async () => {
    await addManyItems(store, 3, (index) => [`due ${index}`, "due:2027-01"]);
    await addManyItems(store, 2, (index) => [`later ${index}`, "due:2027-02"]);
    await addDoneItem("done");
    expect(await store.read((reader) => countDueItems(reader, currentMonth))).toEqual({ due: 3, later: 2, done: 1 });
});

test("pages through items of one month and one millisecond", async () => {
    const items = await addManyItems(store, 120, (index) => [`note ${index}`, "due:2027-01"]);
    expect(await listTexts("due")).toEqual(items.map((item) => item.text));
});

test("pages through done items, the most recently finished first", async () => {
    const items = await addManyItems(store, 60, (index) => [`note ${index}`, "due:2027-01"]);
    for (const { id } of [...items].reverse()) {
        await setItemDone(store, id, true, currentMonth);
        store.clock.advance(1000);
    }
    const doneItems = await readAllPages(store, listDoneItems);
    expect(doneItems.map((item) => item.text)).toEqual(items.map((item) => item.text));
});

test.each([
    ["due:2027-02", false],
    ["due:2027-01 due:2027-06", false],
    ["home", false],
    ["home DUE:2027-01", true],
])("after the tags become %j, the item is still done: %s", async (tags, isDone) => {
    const id = await addDoneItem("rent");
    expect((await editItem(store, id, { text: "new", tags: tags.split(" ") })).doneAt !== null).toBe(isDone);
});
