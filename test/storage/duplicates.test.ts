import { listDuplicateGroups, mergeDuplicates, undoDuplicateMerge } from "@/storage/duplicates";
import { editItem } from "@/storage/item-actions";
import { setItemDone } from "@/storage/item-tag-actions";
import { eraseEntry } from "@/storage/history";

import { addLockedItem } from "../support/locked-items";
import { addItem, listItems, openTestStore } from "../support/store";

let store;

beforeEach(async () => {
    store = await openTestStore();
});

afterEach(() => store.close());

async function addItems(...notes) {
    const items = [];
    for (const [text, tags = "a"] of notes) {
        items.push(await addItem(store, text, tags));
    }
    return items;
}

async function mergeAllItems() {
    const ids = (await listItems(store)).map((item) => item.id);
    return mergeDuplicates(store, ids);
}

async function listContents() {
    return (await listItems(store)).map((item) => [item.text, item.tags.join(" ")]).sort();
}

describe("listDuplicateGroups", () => {
    test.each([
        ["link", "Essay\nhttps://example.com/a", "http://www.example.com/a/?utm_source=mail#top"],
        ["text", "Call the plumber", "Call the plumber\n"],
    ])("groups notes with the same %s", async (kind, firstText, secondText) => {
        const items = await addItems([firstText], [secondText, "b"], ["Another note"]);

        const groups = await store.read(listDuplicateGroups);

        expect(groups).toEqual([{ key: expect.objectContaining({ kind }), items: items.slice(0, 2) }]);
    });

    test.each([
        ["commands that call one address", "curl -I https://example.com/a", "curl -X POST https://example.com/a"],
        ["a link and a note that mentions it", "https://example.com/a", "Trip\nPack\nSee https://example.com/a"],
        ["a link and a list of links", "https://example.com/a", "https://example.com/a\nhttps://example.com/b"],
        ["texts in different letter case", "hunter2", "Hunter2"],
    ])("does not group %s", async (_, firstText, secondText) => {
        await addItems([firstText], [secondText]);

        expect(await store.read(listDuplicateGroups)).toEqual([]);
    });

    test("does not group locked notes", async () => {
        await addLockedItem(store, "s3cret", "a");
        await addLockedItem(store, "s3cret", "a");

        expect(await store.read(listDuplicateGroups)).toEqual([]);
    });
});

describe("mergeDuplicates", () => {
    test("keeps every tag and every distinct line", async () => {
        await addItems(
            ["Essay\nhttps://example.com/a", "read"],
            ["Essay\nhttps://example.com/a?utm_source=x\nFrom Sam", "Read dev"],
            ["An essay\nhttps://example.com/a", "later"],
        );

        await mergeAllItems();

        expect(await listContents()).toEqual([
            ["Essay\nhttps://example.com/a?utm_source=x\nFrom Sam\nAn essay", "Read dev later"],
        ]);
    });

    test("does not move a note that only gains tags", async () => {
        const [first] = await addItems(["Soup", "a"], ["Soup", "b"]);

        await mergeAllItems();

        expect(await listItems(store)).toMatchObject([{ id: first.id, updatedAt: first.updatedAt }]);
    });

    test("keeps a reminder open when one copy is open", async () => {
        const [first] = await addItems(["Tax", "due:2027-01"], ["Tax", "due:2027-01"]);
        await setItemDone(store, first.id, true);

        await mergeAllItems();

        expect(await listItems(store)).toMatchObject([{ doneAt: null }]);
    });

    test("keeps a reminder done when only a done copy had one", async () => {
        const [, second] = await addItems(["Tax", "a"], ["Tax", "due:2027-01"]);
        await setItemDone(store, second.id, true);

        await mergeAllItems();

        expect(await listItems(store)).toMatchObject([{ doneAt: expect.any(String) }]);
    });

    test("leaves a group whose tags do not fit one note", async () => {
        const buildTags = (prefix) => Array.from({ length: 20 }, (_, index) => prefix + index).join(" ");
        await addItems(["Soup", buildTags("a")], ["Soup", buildTags("b")]);

        const { oversizedGroupCount } = await mergeAllItems();

        expect(oversizedGroupCount).toBe(1);
        expect(await listItems(store)).toHaveLength(2);
    });

    test("leaves a note that was edited after it was listed", async () => {
        const items = await addItems(["Soup"], ["Soup"]);
        await editItem(store, items[1].id, { text: "Stew" });

        await mergeAllItems();

        expect(await listItems(store)).toHaveLength(2);
    });
});

describe("undoDuplicateMerge", () => {
    beforeEach(() => addItems(["One\nhttps://example.com/a", "a"], ["Two\nhttps://example.com/a", "b"]));

    test("brings back each note's text and tags", async () => {
        const contents = await listContents();

        await undoDuplicateMerge(store, await mergeAllItems());

        expect(await listContents()).toEqual(contents);
    });

    test("keeps an edit made after the merge", async () => {
        const result = await mergeAllItems();
        await editItem(store, result.merges[0].merged.id, { text: "Edited" });

        await undoDuplicateMerge(store, result);

        expect(await listContents()).toContainEqual(["Edited", "a b"]);
    });

    test("keeps the merged lines of a copy that was deleted forever", async () => {
        await addItems(["Three\nhttps://example.com/a", "c"]);
        const result = await mergeAllItems();
        await store.write((transaction) => eraseEntry(transaction, result.deletedEntryIds[0]));

        await undoDuplicateMerge(store, result);

        expect(await listContents()).toContainEqual(["One\nhttps://example.com/a\nTwo\nThree", "a b c"]);
    });
});
