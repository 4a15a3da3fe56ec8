import { getSuccessorTimestamp } from "@/models/item";
import { computeItemVersion } from "@/models/item-version";
import { deleteItems, editItem } from "@/storage/item-actions";
import { eraseAllEntries, eraseEntry, eraseExpiredEntries } from "@/storage/recently-deleted";
import { openStore } from "@/storage/store";

import { openNodeDatabase } from "../../dev/node/database";
import { nodeCrypto } from "../../dev/node/store";
import { addLockedItem, buildLockedItem, createRandomKey, lockItem } from "../lock/keys";
import { addItem, createTestClock, openTestStore } from "../support/store";
import { createDatabaseFiles } from "./database-files";
import { mergeVersions, searchTexts } from "./queries";

const files = createDatabaseFiles();
const key = createRandomKey();

/** FTS5 stores a word without the prefix that it shares with the previous one, so the marker ends each word. */
const MARKER = "zqsecretzq";

let store;
beforeEach(async () => (store = await openTestStore({ path: files.path })));

/** Reads the files while the store is open, since closing it would remove the log. */
async function readDisk() {
    await store.read(async () => undefined);
    return files.readAll();
}

async function countMarkers() {
    return (await readDisk()).toLowerCase().split(MARKER).length - 1;
}

async function openFailingStore(failingSql) {
    await store.close();
    const database = openNodeDatabase(files.path);
    const execute = (sql) => (sql.includes(failingSql) ? Promise.reject(new Error("injected")) : database.execute(sql));
    return openStore({ ...database, execute }, { clock: createTestClock(), crypto: nodeCrypto });
}

describe("erasure", () => {
    afterEach(() => store.close());

    test("leaves no text, word or digest of hundreds of edited notes that were locked or deleted", async () => {
        const versions = [];
        const items = [];
        for (let index = 0; index < 300; index += 1) {
            const buildText = (version) => `V${version}n${index}${MARKER} ${"padding ".repeat((index * 37) % 900)}`;
            await addItem(store, `kept note ${index}`, "kept");
            versions.push(await addItem(store, buildText(1), "doomed"));
            versions.push(await editItem(store, versions.at(-1).id, { text: buildText(2) }));
            items.push(versions.at(-1));
        }
        const digests = versions.map((item) => computeItemVersion(item, nodeCrypto).contentHash);
        expect(await countMarkers()).toBeGreaterThan(600);
        expect(await readDisk()).toContain(digests.at(-1));

        const deletedIds = items.filter((_, index) => index % 2 === 0).map((item) => item.id);
        await deleteItems(store, deletedIds);
        await store.write(eraseAllEntries);
        for (const item of items.filter((_, index) => index % 2 === 1)) {
            await lockItem(store, item, key);
        }

        const disk = await readDisk();
        expect(await countMarkers()).toBe(0);
        expect(digests.filter((digest) => disk.includes(digest))).toEqual([]);
        expect(await searchTexts(store, "note")).toHaveLength(300);
    });

    test("leaves no word of a note that made up most of the full-text index", async () => {
        const words = Array.from({ length: 2000 }, (_, index) => `w${index}`).join(" ");
        const { id } = await addItem(store, `${MARKER} ${words}`, "a");
        await addItem(store, "kept", "a");
        await lockItem(store, await addItem(store, "first", "a"), key);
        await lockItem(store, await addItem(store, "second", "a"), key);
        await lockItem(store, await editItem(store, id, { tags: ["b"] }), key);
        expect(await countMarkers()).toBe(0);
    });

    test.each([
        ["locked in the editor", (item) => lockItem(store, item, key)],
        [
            "locked by a merge",
            async (item) =>
                mergeVersions(store, { ...(await buildLockedItem(item, key)), updatedAt: getSuccessorTimestamp(item) }),
        ],
        [
            "deleted, then brought back locked",
            async (item) => {
                await deleteItems(store, [item.id]);
                await mergeVersions(store, await buildLockedItem(item, key));
            },
        ],
        [
            "deleted forever",
            async (item) => {
                const [entryId] = await deleteItems(store, [item.id]);
                await store.write((transaction) => eraseEntry(transaction, entryId));
            },
        ],
        [
            "expired",
            async (item) => {
                await deleteItems(store, [item.id]);
                store.clock.advance(31 * 24 * 3_600_000);
                await store.write(eraseExpiredEntries);
            },
        ],
    ])("leaves nothing of a note that was %s", async (_, removeText) => {
        const item = await addItem(store, MARKER, "a");
        expect(await countMarkers()).toBeGreaterThan(0);
        await removeText(item);
        expect(await countMarkers()).toBe(0);
    });

    test("is reported when it fails, and completes at the next start", async () => {
        store = await openFailingStore("VACUUM");
        const item = await addItem(store, MARKER, "a");
        const eventTypes = [];
        store.subscribe((event) => eventTypes.push(event.type));
        await lockItem(store, item, key);
        await store.close();
        expect(eventTypes).toEqual(["committed", "erasure-failed"]);
        expect(files.readAll()).toContain(MARKER);

        store = await openTestStore({ path: files.path });
        expect(await countMarkers()).toBe(0);
    });

    test("does not run for a note that was locked from the start", async () => {
        store = await openFailingStore("VACUUM");
        const eventTypes = [];
        store.subscribe((event) => eventTypes.push(event.type));
        await addLockedItem(store, MARKER, key);
        expect(await countMarkers()).toBe(0);
        expect(eventTypes).toEqual(["committed"]);
    });
});
