import { buildItem, formatTimestamp, MAX_TIMESTAMP } from "@/models/item";
import { openStore } from "@/storage/store";

import { openNodeDatabase } from "../../desktop/host/database";
import { nodeCrypto } from "../../dev/node/store";
import { writeSchema1Database } from "../../dev/schema-1-database";
import { buildCipher } from "../models/versions";
import { createTestClock, listItems, START_TIME } from "../support/store";
import { readAllConflicts, readAllDeletedEntries, syncStores } from "../support/sync";

const services = { clock: createTestClock(), crypto: nodeCrypto };

const formatOffset = (offsetMs) => formatTimestamp(START_TIME + offsetMs);

const REMINDER = buildItem("id", { text: "Boiler", tags: ["due:2027-01"], cipher: null }, formatOffset(-9000));
const DONE_REMINDER = { ...REMINDER, updatedAt: formatOffset(-5000), doneAt: formatOffset(-5000) };

/** Deletes every item at `deletedAt`, as version 1.0.0 did. */
function deleteSchema1Items(database, deletedAt) {
    return database.execute(`
        INSERT INTO recently_deleted (reason, removed_at, id, text, tags, cipher, created_at, updated_at, done_at)
            SELECT 'deleted', ${START_TIME}, id, text, tags, cipher, created_at, updated_at, done_at FROM items;
        INSERT INTO tombstones (id, created_at, deleted_at) SELECT id, created_at, '${deletedAt}' FROM items;
        DELETE FROM items;
    `);
}

/** Migrates a schema 1 database that holds `item`, deleted if it has `deletedAt`. */
async function openMigratedStore(item) {
    const database = openNodeDatabase(":memory:");
    await writeSchema1Database(database, services, [item]);
    if (item.deletedAt !== null) {
        await deleteSchema1Items(database, item.deletedAt);
    }
    return openStore(database, services);
}

/** Migrates two devices that hold versions of one item, syncs them, and returns the store that had `olderItem`. */
async function migrateAndSync(olderItem, newerItem) {
    const store = await openMigratedStore(olderItem);
    const { sender } = await syncStores(store, await openMigratedStore(newerItem));
    expect(sender).toMatchObject({ status: "done", summary: { isInSync: true } });
    return store;
}

describe("after both devices update from 1.0.0, the first sync carries", () => {
    test("Mark done", async () => {
        const store = await migrateAndSync(REMINDER, DONE_REMINDER);
        expect(await listItems(store)).toMatchObject([{ doneAt: DONE_REMINDER.doneAt }]);
    });

    test.each([
        ["Reopen", REMINDER.tags],
        ["a new month for a done reminder", ["due:2028-01"]],
    ])("%s", async (_, tags) => {
        const store = await migrateAndSync(DONE_REMINDER, { ...REMINDER, tags, updatedAt: formatOffset(-1000) });
        expect(await listItems(store)).toMatchObject([{ tags, doneAt: null }]);
    });

    test("a lock and a deletion, and the plaintext leaves Recently deleted for a review", async () => {
        const lockedItem = { ...REMINDER, text: "", cipher: buildCipher(1), updatedAt: formatOffset(-5000) };
        const store = await migrateAndSync(REMINDER, { ...lockedItem, deletedAt: formatOffset(-1000) });
        expect([await readAllDeletedEntries(store), await readAllConflicts(store)]).toMatchObject([
            [],
            [{ item: { text: "Boiler" }, currentItem: { locked: true } }],
        ]);
    });

    describe("of a note with the latest accepted date", () => {
        const latestItem = { ...REMINDER, updatedAt: formatTimestamp(MAX_TIMESTAMP) };
        const refusedTimestamp = formatTimestamp(MAX_TIMESTAMP + 1);

        test("an edit", async () => {
            const store = await migrateAndSync(latestItem, { ...latestItem, text: "A", updatedAt: refusedTimestamp });
            expect(await listItems(store)).toMatchObject([{ text: "A", updatedAt: latestItem.updatedAt }]);
        });

        test("a deletion", async () => {
            const store = await migrateAndSync(latestItem, { ...latestItem, deletedAt: refusedTimestamp });
            expect(await listItems(store)).toEqual([]);
        });
    });
});
