import * as fc from "fast-check";

import { buildBookmarksFile } from "@/export/bookmarks-file";
import { buildExportFile } from "@/export/export-file";
import { encryptText } from "@/lock/cipher";
import { setPassword } from "@/lock/password";
import { unlockCipher } from "@/lock/unlock";
import { createItem } from "@/storage/item-actions";
import { writeItems } from "@/storage/write-items";

import { formatExportText } from "../../dev/node/export-text";
import { buildCipher, itemsArbitrary } from "../backup/arbitraries";
import { buildLinksCsv, getNonZeroCounts, importContent } from "../support/import";
import { readOutputFile } from "../support/read-output";
import { addItem, listItems, openTestStore } from "../support/store";

let store;
let otherStore;

beforeEach(async () => {
    [store, otherStore] = [await openTestStore(), await openTestStore()];
});
afterEach(() => Promise.all([store.close(), otherStore.close()]));

const exportText = (source) => readOutputFile(buildExportFile(source));
const importCounts = async (target, content) => getNonZeroCounts(await importContent(target, content));
const listTexts = async (target) => (await listItems(target)).map((item) => item.text);

describe("an export that is imported into an empty store", () => {
    test("gives any valid items, in their order", async () => {
        const property = fc.asyncProperty(itemsArbitrary, async (items) => {
            const [source, target] = [await openTestStore(), await openTestStore()];
            await source.write((transaction) => writeItems(transaction, items));
            await importContent(target, await exportText(source));
            expect(await listItems(target)).toEqual(await listItems(source));
            await Promise.all([source.close(), target.close()]);
        });
        await fc.assert(property, { seed: 2, numRuns: 40 });
    });

    test("keeps the order of many items with one date", async () => {
        await importContent(store, buildLinksCsv(2500));
        await importContent(otherStore, await exportText(store));
        expect(await listTexts(otherStore)).toEqual(await listTexts(store));
    });

    test("gives locked items that open with their password", async () => {
        const cipher = await encryptText(store.crypto, await setPassword(store, "correct horse"), "s3cret");
        await createItem(store, { text: "", tags: ["secret"], cipher });
        await importContent(otherStore, await exportText(store));
        const [item] = await listItems(otherStore);
        expect(await unlockCipher(otherStore, item.cipher, "correct horse")).toMatchObject({ text: "s3cret" });
    });

    test("keeps two items with equal content", async () => {
        await addItem(store, "same", "a");
        await addItem(store, "same", "a");
        expect(await importCounts(otherStore, await exportText(store))).toEqual({ addedCount: 2 });
    });
});

test("any export changes nothing in the store that it was imported into", async () => {
    const property = fc.asyncProperty(itemsArbitrary, async (items) => {
        const target = await openTestStore();
        await importContent(target, formatExportText(items));
        expect(await importCounts(target, formatExportText(items))).toEqual({ unchangedCount: items.length });
        await target.close();
    });
    await fc.assert(property, { seed: 3, numRuns: 40 });
});

test("exported links come back with their text, tags and date", async () => {
    const { text, tags, createdAt } = await addItem(
        store,
        'Fish & <chips>\nhttps://example.com/?a=1&b=2\nFor "four"',
        "recipe café",
    );
    await importContent(otherStore, await readOutputFile(buildBookmarksFile(store)));
    expect(await listItems(otherStore)).toMatchObject([{ text, tags, createdAt }]);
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

    test("is added once when a file with no metadata is imported twice", async () => {
        const text = "# a\nfirst\n---\n# a\nsecond\n---\n# a\nfirst";
        await importContent(store, text);
        await importContent(store, text);
        expect(await listTexts(store)).toEqual(["first", "second"]);
    });
});
