import { formatTimestamp } from "@/models/item";
import { countDueItems, listDueItems } from "@/storage/due-queries";
import { editItem, setItemDone } from "@/storage/item-actions";
import { setProject } from "@/storage/tag-actions";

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

test("lists items up to this month, oldest first, and later ones apart, whatever the project", async () => {
    await addItem(store, "this month", "due:2027-01");
    await addItem(store, "next month", "due:2027-02");
    await addItem(store, "overdue", "due:2027-09 due:2026-12");
    await addItem(store, "invalid", "due:2026-13");
    await setProject(store, "other");
    expect([await listTexts("due"), await listTexts("later")]).toEqual([["overdue", "this month"], ["next month"]]);
    expect(await store.read((reader) => countDueItems(reader, currentMonth))).toEqual({ due: 2, later: 1 });
});

test("pages through items of one month and one millisecond", async () => {
    const items = await addManyItems(store, 120, (index) => [`note ${index}`, "due:2027-01"]);
    expect(await listTexts("due")).toEqual(items.map((item) => item.text));
});

test("marking done is an edit, and can be undone", async () => {
    const item = await addItem(store, "rent", "due:2027-01");
    const timestamp = formatTimestamp(store.clock.getNow());
    expect(await setItemDone(store, item.id, true)).toEqual({ ...item, doneAt: timestamp, updatedAt: timestamp });
    expect(await listTexts("due")).toEqual([]);
    await setItemDone(store, item.id, false);
    expect(await listTexts("due")).toEqual(["rent"]);
});

test("marking done twice changes nothing", async () => {
    const doneItem = await setItemDone(store, (await addItem(store, "rent", "due:2027-01")).id, true);
    store.clock.advance(1000);
    expect(await setItemDone(store, doneItem.id, true)).toEqual(doneItem);
});

test.each([
    ["due:2027-02", false],
    ["due:2027-01 due:2027-06", false],
    ["home", false],
    ["home DUE:2027-01", true],
])("after the tags become %j, the item is still done: %s", async (tags, isDone) => {
    const { id } = await addItem(store, "rent", "due:2027-01");
    await setItemDone(store, id, true);
    expect((await editItem(store, id, { text: "new", tags: tags.split(" ") })).doneAt !== null).toBe(isDone);
});
