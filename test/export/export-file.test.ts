import * as fc from "fast-check";

import { buildBookmarksFile } from "@/export/bookmarks-file";
import { buildEntryItem } from "@/export/export-entry";
import { buildExportFile } from "@/export/export-file";
import { scanLiveItems } from "@/export/item-scan";
import { DatabaseDamagedError, isCorruptionError } from "@/models/damage";
import { buildItem, formatTimestamp } from "@/models/item";
import { readBatchItems } from "@/storage/export-queries";
import { createItem, deleteItems, editItem } from "@/storage/item-actions";

import { CIPHER, itemsArbitrary } from "../backup/arbitraries";
import { parseExportEntries } from "../support/parse-export";
import { readOutputFile } from "../support/read-output";
import { addItem, listItems, openTestStore, START_TIME, storeItems } from "../support/store";

let store;

beforeEach(async () => {
    store = await openTestStore();
});
afterEach(() => store.close());

/** Stores `count` items with `text`. The item `id0` is the oldest. */
function addItems(count, text = "body") {
    const items = Array.from({ length: count }, (_, index) =>
        buildItem(`id${index}`, { text, tags: ["a"], cipher: null }, formatTimestamp(START_TIME - count + index)),
    );
    return storeItems(store, items);
}

async function readExportedItems(source) {
    const text = await readOutputFile(buildExportFile(source));
    return parseExportEntries(text).map((entry) => buildEntryItem(entry, () => "unused", "unused"));
}

describe("buildExportFile", () => {
    test("holds any valid items exactly, newest first", async () => {
        const property = fc.asyncProperty(itemsArbitrary, async (items) => {
            const source = await openTestStore();
            await storeItems(source, items);
            expect(await readExportedItems(source)).toEqual(await listItems(source));
            await source.close();
        });
        await fc.assert(property, { seed: 2, numRuns: 60 });
    });

    test("holds every item of a store that takes several batches", async () => {
        await addItems(2000);
        expect(await readExportedItems(store)).toEqual(await listItems(store));
    });

    test("leaves out a deleted item", async () => {
        await addItems(2);
        await deleteItems(store, ["id0"]);
        expect(await readExportedItems(store)).toMatchObject([{ id: "id1" }]);
    });

    test("writes long items in chunks of under 1 MB", async () => {
        await addItems(20, "ก".repeat(100_000));
        const byteCounts = [];
        await buildExportFile(store).writeContent((text) => byteCounts.push(Buffer.byteLength(text)));
        expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    });

    test("fails when the platform returns only a part of a batch", async () => {
        await addItems(2);
        const truncateFields = (row) => ({ ...row, text: row.text?.slice(0, 20) });
        const readTruncated = (task) =>
            store.read((reader) =>
                task({ query: async (...query) => (await reader.query(...query)).map(truncateFields) }),
            );
        await expect(readExportedItems({ ...store, read: readTruncated })).rejects.toThrow(DatabaseDamagedError);
    });

    test.each([
        ["a NUL in its text", "text = 'a' || char(0) || 'b'"],
        ["a carriage return in its text", "text = 'a' || char(13) || 'b'"],
        ["malformed tag changes", "tag_changes = '{]'"],
    ])("reports an item with %s as damage", async (_, assignment) => {
        await addItems(2);
        await store.write((transaction) => transaction.run(`UPDATE items SET ${assignment} WHERE id = 'id1'`));
        expect(await readOutputFile(buildExportFile(store)).catch(isCorruptionError)).toBe(true);
    });

    test("reports a row that lacks its last column as damage", async () => {
        await addItems(2);
        await store.write(async (transaction) => {
            await transaction.run("ALTER TABLE items DROP COLUMN text");
            await transaction.run("ALTER TABLE items ADD COLUMN text");
        });
        await expect(readExportedItems(store)).rejects.toThrow(DatabaseDamagedError);
    });

    test("counts items as progress", async () => {
        await addItems(1500);
        const onProgress = jest.fn();
        await readOutputFile(buildExportFile(store, onProgress));
        expect(onProgress.mock.calls).toEqual([
            [1000, 1500],
            [1500, 1500],
        ]);
    });

    test("names the file by date", () => {
        expect(buildExportFile(store).name).toMatch(/^tagleaf-notes-2027-01-\d\d\.txt$/);
    });
});

describe("a write between two batches of a scan", () => {
    /** Scans 1,500 items, awaits `write` after the first batch, and returns the ids that the scan passed. */
    async function scanWithWrite(write) {
        await addItems(1500);
        const ids = [];
        const yieldControl = jest.fn(async () => undefined).mockImplementationOnce(write);
        await scanLiveItems(store, readBatchItems, (items) => ids.push(...items.map((item) => item.id)), {
            yieldControl,
        });
        return ids;
    }

    test("does not lose an item that it moves ahead of the scan", async () => {
        const ids = await scanWithWrite(() => editItem(store, "id0", { text: "edited" }));
        expect([ids.length, ids.at(-1)]).toEqual([1500, "id0"]);
    });

    test("does not make it pass an item that is deleted before its turn", async () => {
        await addItems(1101);
        const movedIds = Array.from({ length: 101 }, (_, index) => `id${index}`);
        const passedItems = [];
        const writes = [
            () => Promise.all(movedIds.map((id) => editItem(store, id, { text: "edited" }))),
            async () => undefined,
            () => deleteItems(store, movedIds),
        ];
        await scanLiveItems(store, readBatchItems, (items) => passedItems.push(...items), {
            yieldControl: async () => writes.shift()?.(),
        });
        expect(passedItems).toHaveLength(1100);
    });

    test("does not repeat an item that it moves behind the scan", async () => {
        const olderItem = buildItem("id1499", { text: "older", tags: ["a"], cipher: null }, formatTimestamp(0));
        expect(await scanWithWrite(() => storeItems(store, [olderItem]))).toHaveLength(1500);
    });
});

describe("buildBookmarksFile", () => {
    const exportLinks = () => readOutputFile(buildBookmarksFile(store));
    const listLinks = async () =>
        Array.from((await exportLinks()).matchAll(/HREF="(.*?)".*>(.*)<\/A>/g), (match) => match.slice(1));

    test("writes a Netscape file with the title, dates, tags and description", async () => {
        const { id } = await addItem(store, "Curry\nhttps://example.com/curry\nFor four", "recipe");
        await editItem(store, id, { tags: ["recipe", "Café"] });
        const seconds = START_TIME / 1000;
        expect(await exportLinks()).toBe(`<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
    <DT><A HREF="https://example.com/curry" ADD_DATE="${seconds}" LAST_MODIFIED="${seconds + 1}" TAGS="recipe,Café">Curry</A>
    <DD>For four
</DL><p>
`);
    });

    test("writes each distinct web link of a note", async () => {
        await addItem(store, "Trip\nhttps://a.example/ and https://b.example/\nhttps://a.example/", "a");
        expect(await listLinks()).toEqual([
            ["https://a.example/", "Trip"],
            ["https://b.example/", "Trip"],
        ]);
    });

    test("leaves out an email address and a phone number", async () => {
        await addItem(store, "me@example.com\n+44 20 7946 0123", "a");
        expect(await listLinks()).toEqual([]);
    });

    test("writes the description of a note with several links once", async () => {
        await addItem(store, "Trip\nhttps://a.example/\nhttps://b.example/\nIn May", "a");
        expect((await exportLinks()).match(/In May/g)).toHaveLength(1);
    });

    test("leaves out a locked note, even one with a link as its title", async () => {
        await createItem(store, { title: "https://bank.example/", text: "", tags: ["a"], cipher: CIPHER });
        await addItem(store, "https://open.example/", "a");
        expect(await listLinks()).toEqual([["https://open.example/", "https://open.example/"]]);
    });

    test("keeps markup in a title, a link, a tag and a description as text", async () => {
        await addItem(store, "<script>\nhttps://example.com/?a=1&copy=2\n</DL>", 'x"y');
        expect(await exportLinks()).toMatch(
            /\?a=1&amp;copy=2" .* TAGS="x&quot;y">&lt;script&gt;<\/A>\n {4}<DD>&lt;\/DL&gt;\n/,
        );
    });
});
