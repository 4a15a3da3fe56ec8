import { undoImport } from "@/import/undo";
import { RETENTION_MS } from "@/models/history";
import { mergeItems } from "@/models/item-merge";
import { listDeletedEntries } from "@/storage/history-queries";
import { buildImportPlan, listUndoableImports } from "@/storage/imports";
import { deleteItems, editItem } from "@/storage/item-actions";
import { readItemsById } from "@/storage/item-queries";
import { listSearchResultIds } from "@/storage/search";
import { renameTag } from "@/storage/tag-actions";

import { formatExportText } from "../../dev/node/export-text";
import { buildLinksCsv, importContent } from "../support/import";
import { addItem, listItems, openTestStore } from "../support/store";
import { syncStores } from "../support/sync";

let store;

beforeEach(async () => {
    store = await openTestStore();
});
afterEach(() => store.close());

const listTexts = async () => (await listItems(store)).map((item) => item.text);
const listImports = () => store.read((reader) => listUndoableImports(reader, store.clock.getNow()));
const readVersion = async (id) => (await store.read((reader) => readItemsById(reader, [id]))).get(id);

/** Returns a note of another device. */
async function createForeignItem() {
    const otherStore = await openTestStore();
    const item = await addItem(otherStore, "From the phone", "a");
    await otherStore.close();
    return item;
}

test("removes the notes that the import added, and no others", async () => {
    await addItem(store, "Mine", "a");
    const { importId } = await importContent(store, buildLinksCsv(3));
    expect(await undoImport(store, importId)).toEqual({ removedCount: 3, keptCount: 0 });
    expect(await listTexts()).toEqual(["Mine"]);
});

test("moves them to Recently deleted", async () => {
    await undoImport(store, (await importContent(store, buildLinksCsv(2))).importId);
    const page = await store.read((reader) => listDeletedEntries(reader, null));
    expect(page.values).toHaveLength(2);
});

test("keeps and counts a note that was edited since", async () => {
    const { importId } = await importContent(store, buildLinksCsv(3));
    await editItem(store, (await listItems(store))[0].id, { text: "Edited" });
    expect(await undoImport(store, importId)).toEqual({ removedCount: 2, keptCount: 1 });
    expect(await listTexts()).toEqual(["Edited"]);
});

test("removes notes whose tag was renamed, which is no edit", async () => {
    const { importId } = await importContent(store, buildLinksCsv(2));
    await renameTag(store, "bookmarks", "pocket");
    expect(await undoImport(store, importId)).toEqual({ removedCount: 2, keptCount: 0 });
});

test("does not count a note that was deleted since", async () => {
    const { importId } = await importContent(store, buildLinksCsv(2));
    await deleteItems(store, [(await listItems(store))[0].id]);
    expect(await undoImport(store, importId)).toEqual({ removedCount: 1, keptCount: 0 });
});

test("leaves a note that the import only updated", async () => {
    const item = await addItem(store, "Before", "a");
    const { importId } = await importContent(store, `${formatExportText([{ ...item, text: "After" }])}# b\nTyped`);
    await undoImport(store, importId);
    expect(await listTexts()).toEqual(["After"]);
});

test("leaves a deletion that wins a sync against the imported bookmark", async () => {
    const { importId } = await importContent(store, buildLinksCsv(1));
    const [syncedCopy] = await listItems(store);
    await undoImport(store, importId);
    expect(mergeItems(await readVersion(syncedCopy.id), syncedCopy).deletedAt).not.toBeNull();
});

test("leaves a deletion that loses a sync against the original of a restored note", async () => {
    const original = await createForeignItem();
    await undoImport(store, (await importContent(store, formatExportText([original]))).importId);
    expect(await listTexts()).toEqual([]);
    expect(mergeItems(await readVersion(original.id), original)).toEqual(original);
});

describe("after a sync", () => {
    let otherStore;

    beforeEach(async () => {
        otherStore = await openTestStore();
    });
    afterEach(() => otherStore.close());

    test("removes the notes from the other device too", async () => {
        const { importId } = await importContent(store, buildLinksCsv(2));
        await syncStores(store, otherStore);
        await undoImport(store, importId);
        await syncStores(store, otherStore);
        expect(await listItems(otherStore)).toEqual([]);
    });

    test("keeps a note that the other device edited", async () => {
        const { importId } = await importContent(store, buildLinksCsv(2));
        await syncStores(store, otherStore);
        await editItem(otherStore, (await listItems(otherStore))[0].id, { text: "Edited" });
        await syncStores(store, otherStore);
        expect(await undoImport(store, importId)).toEqual({ removedCount: 1, keptCount: 1 });
    });

    test("keeps the notes that the other device had on its own", async () => {
        // Either twin of a pair may stay, so there are enough pairs for both cases.
        await importContent(otherStore, buildLinksCsv(30));
        const { importId } = await importContent(store, buildLinksCsv(31));
        await syncStores(store, otherStore);
        await undoImport(store, importId);
        expect(await listItems(store)).toHaveLength(30);
    });
});

test.each([
    ["bookmarks", async () => buildLinksCsv(1)],
    ["an app file", async () => formatExportText([await createForeignItem()])],
])("lets %s be imported again", async (_, buildContent) => {
    const content = await buildContent();
    await undoImport(store, (await importContent(store, content)).importId);
    await importContent(store, content);
    expect(await listItems(store)).toHaveLength(1);
});

test("with no id, takes the latest import that added notes", async () => {
    await importContent(store, "First");
    await importContent(store, "Second");
    await importContent(store, "Second");
    await undoImport(store, null);
    expect(await listTexts()).toEqual(["First"]);
});

test("still works after a later import", async () => {
    const { importId } = await importContent(store, "First");
    await importContent(store, "Second");
    await undoImport(store, importId);
    expect(await listTexts()).toEqual(["Second"]);
});

test("refuses a second time", async () => {
    const { importId } = await importContent(store, "First");
    await undoImport(store, importId);
    await expect(undoImport(store, importId)).rejects.toMatchObject({ code: "import-not-found" });
});

test.each([
    ["just under", RETENTION_MS - 1, [{ sourceName: "CSV file", addedCount: 2 }]],
    ["after", RETENTION_MS, []],
])("is offered for 30 days: %s that", async (_, elapsedMs, expectedImports) => {
    await importContent(store, buildLinksCsv(2));
    store.clock.advance(elapsedMs);
    expect(await listImports()).toMatchObject(expectedImports);
});

test("the list of an import has its notes only", async () => {
    await importContent(store, "First");
    const { importId } = await importContent(store, "Second");
    const [second] = await listItems(store);
    expect(await store.read((reader) => listSearchResultIds(reader, buildImportPlan(importId)))).toEqual([second.id]);
});
