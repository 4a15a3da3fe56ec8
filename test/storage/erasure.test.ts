import { reviseItem } from "@/models/item-changes";
import { eraseDeletedEntries, eraseEntry, eraseExpiredEntries } from "@/storage/history";
import { deleteItems, editItem } from "@/storage/item-actions";
import { computeItemHash, HASH_HALF_LENGTH } from "@/storage/item-hash";
import { readItemsById } from "@/storage/item-queries";
import { mergeIncomingItems } from "@/storage/merge-items";
import { openStore } from "@/storage/store";

import { openNodeDatabase } from "../../desktop/host/database";
import { nodeCrypto } from "../../dev/node/store";
import { addLockedItem, buildLockedItem, createRandomKey, lockItem } from "../lock/keys";
import { addItem, createTestClock, openTestStore } from "../support/store";
import { createDatabaseFiles } from "./database-files";
import { listAllEntries, searchTexts } from "./queries";

const files = createDatabaseFiles();
const key = createRandomKey();

const MARKER = "zqsecretzq";

/** One trigram. FTS5 stores a term without the prefix that it shares with the previous one, so this one shares none. */
const TRIGRAM = "𓀀𓀁𓀂";

const SECRET_TEXT = `${MARKER}${TRIGRAM}\nhttps://${MARKER}.example/${MARKER}`;

let store;
let statements;
let failingSql;

async function openObservedStore() {
    const database = openNodeDatabase(files.path);
    function execute(sql) {
        statements.push(sql);
        return failingSql !== null && sql.includes(failingSql)
            ? Promise.reject(new Error("injected"))
            : database.execute(sql);
    }
    return openStore({ ...database, execute }, { clock: createTestClock(), crypto: nodeCrypto });
}

function countOccurrences(text) {
    return files.readAll().split(Buffer.from(text).toString("latin1")).length - 1;
}

const countVacuums = () => statements.filter((sql) => sql.includes("VACUUM")).length;

/** Merges a locked version of `item`, as made by an edit of `storedItem` on another device. */
async function mergeLockedVersion(item, storedItem = item) {
    const { cipher } = await buildLockedItem(item, key);
    const edit = reviseItem(
        { ...item, revisions: storedItem.revisions },
        { ...item, text: "", cipher },
        {
            now: store.clock.getNow() + 1000,
            crypto: nodeCrypto,
        },
    );
    await store.write((transaction) => mergeIncomingItems(transaction, [edit]));
}

describe("erasure", () => {
    beforeEach(async () => {
        statements = [];
        failingSql = null;
        store = await openObservedStore();
    });
    afterEach(() => store.close());

    test("leaves no text or digest of hundreds of edited notes that were locked or deleted", async () => {
        const versions = [];
        const items = [];
        for (let index = 0; index < 200; index += 1) {
            const buildText = (version) =>
                `V${version}n${index}${SECRET_TEXT} ${"padding ".repeat((index * 37) % 900)}`;
            await addItem(store, `kept note ${index}`, "kept");
            versions.push(await addItem(store, buildText(1), "doomed"));
            versions.push(await editItem(store, versions.at(-1).id, { text: buildText(2) }));
            items.push(versions.at(-1));
        }
        const digests = versions.map((item) => computeItemHash(item, nodeCrypto).slice(0, HASH_HALF_LENGTH));
        expect(files.readAll()).toContain(digests.at(-1));

        await deleteItems(
            store,
            items.filter((_, index) => index % 2 === 0).map((item) => item.id),
        );
        await store.write(eraseDeletedEntries);
        for (const item of items.filter((_, index) => index % 2 === 1)) {
            await lockItem(store, item, key);
        }
        await store.runPendingErasure();

        const disk = files.readAll();
        expect([countOccurrences(MARKER), countOccurrences(TRIGRAM)]).toEqual([0, 0]);
        expect(digests.filter((digest) => disk.includes(digest))).toEqual([]);
    });

    test.each([
        ["locked in the editor", (item) => lockItem(store, item, key)],
        ["locked by a merge", (item) => mergeLockedVersion(item)],
        [
            "deleted, then brought back locked",
            async (item) => {
                await deleteItems(store, [item.id]);
                const storedItems = await store.read((reader) => readItemsById(reader, [item.id]));
                await mergeLockedVersion(item, storedItems.get(item.id));
            },
        ],
        [
            "deleted forever",
            async (item) => {
                await deleteItems(store, [item.id]);
                const [{ entryId }] = await listAllEntries(store);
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
    ])("leaves no text, link or trigram of a note that was %s", async (_, removeText) => {
        await removeText(await addItem(store, SECRET_TEXT, "a"));
        expect(countOccurrences(TRIGRAM)).toBeGreaterThan(0);
        await store.runPendingErasure();
        expect([countOccurrences(MARKER), countOccurrences(TRIGRAM)]).toEqual([0, 0]);
    });

    test("keeps the other notes searchable", async () => {
        await addItem(store, "kept note", "a");
        await lockItem(store, await addItem(store, SECRET_TEXT, "a"), key);
        await store.runPendingErasure();
        expect(await searchTexts(store, "note")).toEqual(["kept note"]);
    });

    test("does not delay the read that follows a lock", async () => {
        await lockItem(store, await addItem(store, SECRET_TEXT, "a"), key);
        await searchTexts(store, "");
        expect(countVacuums()).toBe(0);
    });

    test("runs when the store closes", async () => {
        await lockItem(store, await addItem(store, SECRET_TEXT, "a"), key);
        await store.close();
        expect([countOccurrences(MARKER), countOccurrences(TRIGRAM)]).toEqual([0, 0]);
    });

    test("runs once per request", async () => {
        await lockItem(store, await addItem(store, SECRET_TEXT, "a"), key);
        await store.runPendingErasure();
        await store.runPendingErasure();
        expect(countVacuums()).toBe(1);
    });

    test("does not run for a note that was locked from the start", async () => {
        await addLockedItem(store, MARKER, key);
        await store.runPendingErasure();
        expect(countVacuums()).toBe(0);
    });

    describe("that fails", () => {
        beforeEach(async () => {
            await lockItem(store, await addItem(store, SECRET_TEXT, "a"), key);
            failingSql = "VACUUM";
        });

        test("is reported once", async () => {
            const eventTypes = [];
            store.subscribe((event) => eventTypes.push(event.type));
            await store.runPendingErasure();
            await store.runPendingErasure();
            expect(eventTypes).toEqual(["erasure-failed"]);
        });

        test("is retried at the next opportunity", async () => {
            await store.runPendingErasure();
            failingSql = null;
            await store.runPendingErasure();
            expect(countOccurrences(TRIGRAM)).toBe(0);
        });

        test("is still pending after a restart", async () => {
            await store.close();
            expect(countOccurrences(TRIGRAM)).toBeGreaterThan(0);
            store = await openTestStore({ path: files.path });
            await store.runPendingErasure();
            expect(countOccurrences(TRIGRAM)).toBe(0);
        });
    });
});
