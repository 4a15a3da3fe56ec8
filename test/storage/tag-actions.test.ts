import { readSetting } from "@/storage/settings";
import {
    addTagToItems,
    previewTagRemoval,
    removeTag,
    removeTagFromItems,
    renameTag,
    setProject,
} from "@/storage/tag-actions";

import { addItem, listItems, openTestStore } from "../support/store";
import { addManyItems, listAllTags, searchTexts } from "./queries";

let store;
beforeEach(async () => (store = await openTestStore()));
afterEach(() => store.close());

const listItemTags = async () => (await listItems(store)).map((item) => item.tags.join(" "));
const readProject = () => store.read((reader) => readSetting(reader, "activeProject"));

test("a rename leaves updatedAt and the order of Recent", async () => {
    const renamed = await addItem(store, "one", "a Old z");
    const other = await addItem(store, "two", "b");
    expect(await renameTag(store, "old", "#new")).toEqual({ changedCount: 1, lastTagCount: 0, tagLimitCount: 0 });
    expect(await listItems(store)).toEqual([
        other,
        { ...renamed, tags: ["a", "new", "z"], tagChanges: expect.any(Array) },
    ]);
});

test("a rename onto an existing tag merges the two", async () => {
    await addItem(store, "one", "old new");
    await addItem(store, "two", "old");
    await renameTag(store, "old", "new");
    expect(await listAllTags(store)).toEqual([{ name: "new", itemCount: 2 }]);
});

test("a merge writes the spelling of the existing tag", async () => {
    await addItem(store, "one", "JavaScript");
    await addItem(store, "two", "js");
    await renameTag(store, "js", "javascript");
    expect(await listItemTags()).toEqual(["JavaScript", "JavaScript"]);
});

test("a rename can change only the spelling, across batches", async () => {
    await addManyItems(store, 1500, () => ["text", "work"]);
    await renameTag(store, "work", "Work");
    expect(await listAllTags(store)).toEqual([{ name: "Work", itemCount: 1500 }]);
    expect(await searchTexts(store, "work")).toHaveLength(1500);
});

describe("the project", () => {
    beforeEach(() => setProject(store, "#Old"));

    test("follows a rename of its tag", async () => {
        await renameTag(store, "old", "new");
        expect(await readProject()).toBe("new");
    });

    test("ignores a rename of another tag", async () => {
        await renameTag(store, "other", "another");
        expect(await readProject()).toBe("Old");
    });

    test("is cleared with its tag", async () => {
        await addItem(store, "one", "old kept");
        await removeTag(store, "OLD");
        expect(await readProject()).toBeNull();
    });

    test("stays when its tag is removed from no note", async () => {
        await addItem(store, "one", "old");
        await removeTag(store, "old");
        expect(await readProject()).toBe("Old");
    });
});

test.each(["", "two words", "x".repeat(65)])("refuses the name %j", async (name) => {
    const item = await addItem(store, "one", "old");
    await expect(renameTag(store, "old", name)).rejects.toThrow(/tag/);
    await expect(addTagToItems(store, [item.id], name)).rejects.toThrow(/tag/);
    await expect(setProject(store, name)).rejects.toThrow(/tag/);
    expect(await listItems(store)).toEqual([item]);
});

test("removing a tag leaves the notes that have no other", async () => {
    await addItem(store, "one", "old");
    await addItem(store, "two", "OLD kept");
    expect(await removeTag(store, "old")).toEqual({ changedCount: 1, lastTagCount: 1, tagLimitCount: 0 });
    expect(await listItemTags()).toEqual(["kept", "old"]);
});

test("a preview counts the notes that would change, and changes none", async () => {
    const items = await addManyItems(store, 3, (index) => ["text", ["old", "old a", "a"][index]]);
    const ids = items.map((item) => item.id);
    const previews = await store.read(async (reader) => [
        await previewTagRemoval(reader, null, "old"),
        await previewTagRemoval(reader, ids.slice(1), "old"),
    ]);
    expect(previews).toMatchObject([
        { changedCount: 1, lastTagCount: 1 },
        { changedCount: 1, lastTagCount: 0 },
    ]);
    expect(await listItems(store)).toEqual(items.toReversed());
});

test("adding a tag leaves the notes that have it or are at the limit", async () => {
    const fullTags = Array.from({ length: 32 }, (_, index) => `tag${index}`).join(" ");
    const items = await addManyItems(store, 3, (index) => ["text", [fullTags, "NEW", "a"][index]]);
    const ids = items.map((item) => item.id);
    expect(await addTagToItems(store, ids, "new")).toEqual({ changedCount: 1, lastTagCount: 0, tagLimitCount: 1 });
    expect(await listItemTags()).toEqual(["a new", "NEW", fullTags]);
});

test("a selection changes only its live notes, each once", async () => {
    const selected = await addItem(store, "one", "a b");
    await addItem(store, "two", "a b");
    await removeTagFromItems(store, [selected.id, selected.id, "unknown"], "b");
    expect(await listItemTags()).toEqual(["a b", "a"]);
});

test("notes of one millisecond keep their order, whatever the order of the selection", async () => {
    await addManyItems(store, 3, (index) => [`note ${index}`, "a"]);
    const ids = (await listItems(store)).map((item) => item.id);
    await addTagToItems(store, ids, "b");
    expect(await searchTexts(store, "b")).toEqual(["note 2", "note 1", "note 0"]);
});

test("a failure in a later batch undoes the whole rename", async () => {
    const items = await addManyItems(store, 1500, (index) => [`note ${index}`, "old"]);
    await setProject(store, "old");
    await store.write(({ run }) =>
        run(
            "CREATE TRIGGER fail AFTER UPDATE ON items WHEN new.text = 'note 1499' BEGIN SELECT RAISE(FAIL, 'injected'); END",
        ),
    );
    await expect(renameTag(store, "old", "new")).rejects.toMatchObject({ message: "injected" });
    expect(await listItems(store)).toEqual(items.toReversed());
    expect([await listAllTags(store), await readProject()]).toEqual([[{ name: "old", itemCount: 1500 }], "old"]);
});
