import { editItem } from "@/storage/item-actions";
import { postponeItem, setItemDone, setItemTag, undoItemChange } from "@/storage/item-tag-actions";

import { addItem, listItems, openTestStore } from "../support/store";

const CURRENT_MONTH = "2027-01";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

const describeReminder = ({ tags, doneAt }) => ({ tags: tags.join(" "), isDone: doneAt !== null });

test("pinning leaves the note's date and its position in Recent", async () => {
    const first = await addItem(store, "first", "a");
    const second = await addItem(store, "second", "a");
    await setItemTag(store, first.id, "pinned", true);
    expect(await listItems(store)).toMatchObject([second, { updatedAt: first.updatedAt, tags: ["a", "pinned"] }]);
});

test("a tag that the note has in another spelling is not added", async () => {
    const item = await addItem(store, "text", "Pinned");
    expect((await setItemTag(store, item.id, "pinned", true)).item).toEqual(item);
});

test("the last tag is not removed", async () => {
    const item = await addItem(store, "text", "unread");
    await expect(setItemTag(store, item.id, "unread", false)).rejects.toThrow("Add at least one tag");
});

test("the fallback tag replaces the last tag", async () => {
    const item = await addItem(store, "text", "unread");
    expect((await setItemTag(store, item.id, "unread", false, "read")).item.tags).toEqual(["read"]);
});

test("a 33rd tag is refused", async () => {
    const item = await addItem(store, "text", Array.from({ length: 32 }, (_, index) => `tag${index}`).join(" "));
    await expect(setItemTag(store, item.id, "pinned", true)).rejects.toThrow("A note can have up to 32 tags.");
});

test.each([
    ["a due:2027-01", "a due:2027-01", true],
    ["due:2026-11 due:2027-01", "due:2026-11 due:2027-01", true],
    ["due:2027-06", "due:2027-06", true],
    ["due:2026-12 due:2027-01 a due:2027-06", "a due:2027-06", false],
    ["due:2027-03 due:2027-06", "due:2027-06", false],
])("Mark done on %s gives %s, done: %s", async (tags, expectedTags, isDone) => {
    const { id } = await addItem(store, "text", tags);
    const { item } = await setItemDone(store, id, true, CURRENT_MONTH);
    expect(describeReminder(item)).toEqual({ tags: expectedTags, isDone });
});

test.each([
    ["a due:2026-05", "a due:2027-02"],
    ["due:2026-12 due:2027-01 due:2027-06", "due:2027-06 due:2027-02"],
    ["due:2027-01 due:2027-02", "due:2027-02"],
    ["due:2027-12", "due:2028-01"],
])("Next month turns %s into %s", async (tags, expectedTags) => {
    const { id } = await addItem(store, "text", tags);
    expect((await postponeItem(store, id, CURRENT_MONTH)).item.tags.join(" ")).toBe(expectedTags);
});

test("picking the same month reopens a done reminder, and is no edit", async () => {
    const item = await addItem(store, "text", "due:2027-01");
    await setItemDone(store, item.id, true, CURRENT_MONTH);
    await editItem(store, item.id, item, { reopensReminder: true });
    expect(await listItems(store)).toMatchObject([{ doneAt: null, updatedAt: item.updatedAt }]);
});

describe("Undo", () => {
    test.each([
        ["Mark done", "due:2027-01 a", (id) => setItemDone(store, id, true, CURRENT_MONTH)],
        [
            "Mark done with a later month",
            "due:2026-12 a due:2027-06",
            (id) => setItemDone(store, id, true, CURRENT_MONTH),
        ],
        ["Next month", "due:2027-01 a", (id) => postponeItem(store, id, CURRENT_MONTH)],
        ["Mark read", "unread a", (id) => setItemTag(store, id, "unread", false)],
        ["Mark read with a fallback tag", "unread", (id) => setItemTag(store, id, "unread", false, "read")],
    ])("of %s restores the tags in their order, and the open state", async (_, tags, change) => {
        const { id } = await addItem(store, "text", tags);
        const { item } = await undoItemChange(store, await change(id));
        expect(describeReminder(item)).toEqual({ tags, isDone: false });
    });

    test("of Reopen restores the time at which the reminder was done", async () => {
        const { id } = await addItem(store, "text", "due:2027-01");
        const { item: done } = await setItemDone(store, id, true, CURRENT_MONTH);
        store.clock.advance(1000);
        const { item } = await undoItemChange(store, await setItemDone(store, id, false, CURRENT_MONTH));
        expect(item.doneAt).toBe(done.doneAt);
    });

    test("keeps the tag changes made since", async () => {
        const { id } = await addItem(store, "text", "unread a b");
        const change = await setItemTag(store, id, "unread", false);
        await editItem(store, id, { tags: ["a", "c"] });
        expect((await undoItemChange(store, change)).item.tags).toEqual(["unread", "a", "c"]);
    });
});
