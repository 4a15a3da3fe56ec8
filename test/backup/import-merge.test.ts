import * as fc from "fast-check";

import { buildExportFile } from "@/backup/export";
import { applyImport } from "@/backup/import-apply";
import { previewImport } from "@/backup/import-preview";
import { encryptText } from "@/lock/cipher";
import { setPassword } from "@/lock/password";
import { unlockCipher } from "@/lock/unlock";
import { getSuccessorTimestamp } from "@/models/item";
import { createItem, deleteItems, editItem, setItemDone } from "@/storage/item-actions";
import { countDeletedEntries, eraseAllEntries, listDeletedEntries } from "@/storage/recently-deleted";
import { writeItems } from "@/storage/write-items";

import { addItem, listItems, openTestStore } from "../support/store";
import { buildCipher, itemsArbitrary, textArbitrary } from "./arbitraries";
import { buildLinksCsv, exportText, getNonZeroCounts, importContent, pickContent } from "./import-support";

let store;
let otherStore;

beforeEach(async () => {
    [store, otherStore] = [await openTestStore(), await openTestStore()];
});
afterEach(() => Promise.all([store.close(), otherStore.close()]));

const storeItems = (target, items) => target.write((transaction) => writeItems(transaction, items));
const importCounts = async (target, content) => getNonZeroCounts(await importContent(target, content));
const listTexts = async (target) => (await listItems(target)).map((item) => item.text);

describe("export and import into a fresh store", () => {
    test("keeps any valid items and their order, and a second import changes nothing", async () => {
        const property = fc.asyncProperty(itemsArbitrary, async (items) => {
            const [source, target] = [await openTestStore(), await openTestStore()];
            await storeItems(source, items);
            const text = await exportText(source);
            expect(await importCounts(target, text)).toEqual({ addedCount: items.length });
            expect(await listItems(target)).toEqual(await listItems(source));
            expect(await importCounts(target, text)).toEqual({ unchangedCount: items.length });
            await Promise.all([source.close(), target.close()]);
        });
        await fc.assert(property, { seed: 2, numRuns: 60 });
    });

    test("opens locked items with their password", async () => {
        const key = await setPassword(store, "correct horse");
        const texts = fc.sample(textArbitrary, { seed: 3, numRuns: 4 });
        for (const text of texts) {
            await createItem(store, { text: "", tags: ["secret"], cipher: await encryptText(store.crypto, key, text) });
        }
        await importContent(otherStore, await exportText(store));
        const unlockedTexts = [];
        for (const item of await listItems(otherStore)) {
            unlockedTexts.unshift((await unlockCipher(otherStore, item.cipher, "correct horse")).text);
        }
        expect(unlockedTexts).toEqual(texts);
    });

    test("keeps two items with equal content", async () => {
        await addItem(store, "same", "a");
        await addItem(store, "same", "a");
        expect(await importCounts(otherStore, await exportText(store))).toEqual({ addedCount: 2 });
    });

    test("writes a large export in chunks, with progress", async () => {
        await importContent(store, buildLinksCsv(5000));
        const [chunks, onProgress] = [[], jest.fn()];
        await buildExportFile(store, onProgress).writeContent((text) => chunks.push(text));
        expect(chunks.length).toBeGreaterThan(1);
        expect(onProgress).toHaveBeenLastCalledWith(5000, 5000);
        await importContent(otherStore, chunks.join(""));
        expect(await listItems(otherStore)).toEqual(await listItems(store));
    });

    test("names the file by date", () => {
        expect(buildExportFile(store).name).toMatch(/^tagleaf-notes-2027-01-\d\d\.txt$/);
    });
});

describe("an unknown id", () => {
    test("is skipped when a stored item has its text and tag keys", async () => {
        await addItem(store, "body", "Café b");
        const text = "# B CAFÉ\nbody\n<!-- id=x -->\n---\n# b\nbody\n<!-- id=y -->";
        expect(await importCounts(store, text)).toEqual({ duplicateCount: 1, addedCount: 1 });
    });

    test("is a duplicate of a locked item only when the ciphers are equal", async () => {
        await createItem(store, { text: "", tags: ["a"], cipher: buildCipher(1, 1) });
        const text = `# a\nlocked:${buildCipher(1, 1)}\n---\n# a\nlocked:${buildCipher(1, 2)}`;
        expect(await importCounts(store, text)).toEqual({ duplicateCount: 1, addedCount: 1 });
    });

    test("is added when the item that it duplicates changes in the same import", async () => {
        const { id } = await addItem(store, "old", "a");
        await importContent(store, `# a\nold\n---\n# a\nnew\n<!-- id=${id} updated=2028-01-01T00:00Z -->`);
        expect(await listTexts(store)).toEqual(["new", "old"]);
    });

    test("is added once when the file has no metadata and is imported twice", async () => {
        const text = "# a\nfirst\n---\n# a\nsecond\n---\n# a\nfirst";
        expect(await importCounts(store, text)).toEqual({ addedCount: 2, duplicateCount: 1 });
        expect(await importCounts(store, text)).toEqual({ duplicateCount: 3 });
        expect(await listTexts(store)).toEqual(["first", "second"]);
    });
});

describe("a live id", () => {
    test("takes a newer version, and the replaced text goes to Recently deleted", async () => {
        const item = await addItem(store, "old", "a");
        await storeItems(otherStore, [item]);
        const editedItem = await editItem(store, item.id, { text: "new" });
        expect(await importCounts(otherStore, await exportText(store))).toEqual({ updatedCount: 1 });
        expect(await listItems(otherStore)).toEqual([editedItem]);
        const page = await otherStore.read((reader) => listDeletedEntries(reader, null));
        expect(page.values).toMatchObject([{ reason: "replaced", item }]);
    });

    test("keeps this device's newer version", async () => {
        const item = await addItem(store, "old", "a");
        const text = await exportText(store);
        await editItem(store, item.id, { text: "new" });
        expect(await importCounts(store, text)).toEqual({ olderCount: 1 });
        expect(await listTexts(store)).toEqual(["new"]);
    });

    test.each([
        ["text", "body", "edited", { text: "edited" }],
        ["tags", "# a", "# b", { tags: ["b"] }],
    ])("takes a hand edit of its %s once, stamped 1 ms later", async (_, original, replacement, changes) => {
        const item = await addItem(store, "body", "a");
        const text = (await exportText(store)).replace(original, replacement);
        expect(await importCounts(store, text)).toEqual({ updatedCount: 1 });
        expect(await listItems(store)).toEqual([{ ...item, ...changes, updatedAt: getSuccessorTimestamp(item) }]);
        expect(await importCounts(store, text)).toEqual({ unchangedCount: 1 });
    });

    test("is reopened by a hand edit of its due tag", async () => {
        await setItemDone(store, (await addItem(store, "body", "due:2027-01")).id, true);
        await importContent(store, (await exportText(store)).replace("due:2027-01", "due:2027-06"));
        expect(await listItems(store)).toMatchObject([{ tags: ["due:2027-06"], doneAt: null }]);
    });

    test.each([
        ["an unchanged file", "# a"],
        ["a file with edited tags", "# b"],
    ])("keeps the cipher of a later password change against %s", async (_, header) => {
        const item = await createItem(store, { text: "", tags: ["a"], cipher: buildCipher(1) });
        const text = (await exportText(store)).replace("# a", header);
        await storeItems(store, [{ ...item, cipher: buildCipher(2) }]);
        await importContent(store, text);
        expect(await listItems(store)).toMatchObject([{ cipher: buildCipher(2), tags: [header.slice(2)] }]);
    });

    test("takes the cipher of a password change made elsewhere", async () => {
        const item = await createItem(store, { text: "", tags: ["a"], cipher: buildCipher(2) });
        await storeItems(otherStore, [{ ...item, cipher: buildCipher(1) }]);
        await importContent(otherStore, await exportText(store));
        expect(await listItems(otherStore)).toEqual([item]);
    });
});

describe("a deleted id", () => {
    test("comes back 1 ms after its tombstone, and leaves Recently deleted", async () => {
        const item = await addItem(store, "body", "a b");
        const text = await exportText(store);
        await deleteItems(store, [item.id]);
        expect(await importCounts(store, text)).toEqual({ restoredCount: 1 });
        const updatedAt = new Date(store.clock.getNow() + 1).toISOString();
        expect(await listItems(store)).toEqual([{ ...item, updatedAt }]);
        expect(await store.read(countDeletedEntries)).toBe(0);
        expect(await importCounts(store, text)).toEqual({ unchangedCount: 1 });
    });

    test("comes back 1 ms after a file version that is later than its tombstone", async () => {
        const { id } = await addItem(store, "old", "a");
        await deleteItems(store, [id]);
        await importContent(store, `# a\nnew\n<!-- id=${id} updated=2028-01-01T00:00Z -->`);
        expect(await listItems(store)).toMatchObject([{ text: "new", updatedAt: "2028-01-01T00:00:00.001Z" }]);
        expect(await store.read(countDeletedEntries)).toBe(1);
    });

    test.each([
        ["its newer Recently deleted copy", false, "new"],
        ["the file, when that copy was erased", true, "old"],
    ])("comes back from %s", async (_, isErased, expectedText) => {
        const { id } = await addItem(store, "old", "a");
        const text = await exportText(store);
        await editItem(store, id, { text: "new" });
        await deleteItems(store, [id]);
        if (isErased) {
            await store.write(eraseAllEntries);
        }
        await importContent(store, text);
        expect(await listTexts(store)).toEqual([expectedText]);
    });
});

describe("preview and apply", () => {
    test("the preview names the source, shows samples and writes nothing", async () => {
        const preview = await previewImport(store, pickContent("# a\n1\n---\n# a\n2\n---\n# a\n3\n---\n# a\n4"));
        expect(preview).toMatchObject({ source: "appFile", sourceName: "Tagleaf export", changeCount: 4 });
        expect(preview.sampleItems.map((item) => item.text)).toEqual(["1", "2", "3"]);
        expect(await listItems(store)).toEqual([]);
    });

    test("apply merges against the store as it is then", async () => {
        const preview = await previewImport(store, pickContent("# a\nbody"));
        await addItem(store, "body", "a");
        expect(await applyImport(store, preview)).toMatchObject({ addedCount: 0, duplicateCount: 1 });
    });

    test("progress grows in many steps and ends at the total", async () => {
        const [onPreviewProgress, onApplyProgress] = [jest.fn(), jest.fn()];
        const preview = await previewImport(store, pickContent(buildLinksCsv(3000)), onPreviewProgress);
        await applyImport(store, preview, onApplyProgress);
        expect(onPreviewProgress).toHaveBeenLastCalledWith(100, 100);
        expect(onApplyProgress).toHaveBeenLastCalledWith(3000, 3000);
        for (const listener of [onPreviewProgress, onApplyProgress]) {
            const counts = listener.mock.calls.map(([completedCount]) => completedCount);
            expect(counts.length).toBeGreaterThan(10);
            expect(counts).toEqual([...counts].sort((first, second) => first - second));
        }
    });
});
