import { copyFileSync, cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import Sqlite from "better-sqlite3";

import { buildItem } from "@/models/item";
import { upgradeTags } from "@/models/tag-upgrade";
import { findItemWithLink } from "@/storage/link-queries";
import { readSetting } from "@/storage/settings";
import { openStore } from "@/storage/store";

import { openNodeDatabase } from "../../desktop/host/database";
import { nodeCrypto } from "../../dev/node/store";
import { writeSchema1Database } from "../../dev/schema-1-database";
import { generateItems } from "../../dev/seeded-items";
import { createTestClock, listItems, openTestStore, START_TIME } from "../support/store";
import { createDatabaseFiles } from "./database-files";
import { listAllEntries, listAllTags, searchTexts } from "./queries";

const FIXTURE_PATH = join(__dirname, "../fixtures/1.0.0/tagleaf.db");
const files = createDatabaseFiles();
const services = { clock: createTestClock(), crypto: nodeCrypto };

async function createSchema1File(items) {
    const database = openNodeDatabase(files.path);
    await writeSchema1Database(database, services, items);
    await database.close();
}

function runOnFile(path, task) {
    const connection = new Sqlite(path);
    try {
        return task(connection);
    } finally {
        connection.close();
    }
}

/** Returns the schema version, the schema and the user's rows of a schema 1 file. */
function dumpSchema1File(path) {
    const tables = ["pragma_user_version", "sqlite_schema", "items", "tombstones", "recently_deleted", "settings"];
    return runOnFile(path, (connection) => tables.map((table) => connection.prepare(`SELECT * FROM ${table}`).all()));
}

/** Returns a connection to `files.path` that calls `onStatement` before each statement. */
function openObservedDatabase(onStatement) {
    const database = openNodeDatabase(files.path);
    const observeCalls = (method) => async (sql, parameters) => {
        onStatement(sql);
        return method(sql, parameters);
    };
    return {
        ...database,
        execute: observeCalls(database.execute),
        run: observeCalls(database.run),
        query: observeCalls(database.query),
    };
}

describe("upgradeTags", () => {
    const manyTags = Array.from({ length: 31 }, (_, index) => `t${index}`);

    test.each([
        ["splits at an ideographic comma", ["料理、週末"], ["料理", "週末"]],
        ["removes a full-width mark", ["＃旅行"], ["旅行"]],
        ["joins twins that differ in a variation selector", ["❤", "❤\uFE0F"], ["❤"]],
        ["keeps ordinary tags as they are", ["c#", "Café", "due:2027-01"], ["c#", "Café", "due:2027-01"]],
        ["leaves no item without a tag", ["\u200B"], ["untagged"]],
        ["keeps every word within the tag limit", [...manyTags, "a、b"], [...manyTags, "a-b"]],
    ])("%s", (_, tags, expected) => {
        expect(upgradeTags(tags)).toEqual(expected);
    });
});

describe("the migration from schema 1", () => {
    test("keeps every item over several batches, in order, and gives it a derived revision", async () => {
        const items = generateItems({ itemCount: 2100, seed: 3, now: START_TIME }).map((item) =>
            buildItem(item.id, item, item.createdAt),
        );
        await createSchema1File(items);
        const store = await openTestStore({ path: files.path });
        expect(await listItems(store)).toEqual(items.toReversed());
        await store.close();
    });

    test("reports the progress of both phases up to the item count", async () => {
        await createSchema1File(generateItems({ itemCount: 1200, seed: 3, now: START_TIME }));
        const onProgress = jest.fn();
        await (await openStore(openNodeDatabase(files.path), services, { onProgress })).close();
        expect(onProgress).toHaveBeenNthCalledWith(1, { phase: "converting", completedCount: 0, totalCount: 1200 });
        expect(onProgress).toHaveBeenCalledWith({ phase: "converting", completedCount: 1200, totalCount: 1200 });
        expect(onProgress).toHaveBeenLastCalledWith({ phase: "indexing", completedCount: 1200, totalCount: 1200 });
    });

    describe("of tags that the new rules change", () => {
        let store;

        beforeEach(async () => {
            copyFileSync(FIXTURE_PATH, files.path);
            runOnFile(files.path, (connection) =>
                connection.exec(`
                    UPDATE items SET tags = 'travel 料理、週末';
                    UPDATE items SET tags = 'travel\u200B' WHERE text LIKE 'Book%';
                    UPDATE recently_deleted SET tags = '＃旅行';
                    UPDATE settings SET value = '"＃travel"' WHERE name = 'activeProject';
                `),
            );
            store = await openTestStore({ path: files.path });
        });
        afterEach(() => store.close());

        test("counts twins as one tag, and split tags apart", async () => {
            expect(await listAllTags(store)).toEqual([
                { name: "travel", itemCount: 4 },
                { name: "料理", itemCount: 3 },
                { name: "週末", itemCount: 3 },
            ]);
        });

        test("is no edit", async () => {
            expect((await listItems(store)).at(-1)).toMatchObject({
                updatedAt: "2027-01-10T09:41:00.000Z",
                tagChanges: [],
            });
        });

        test("covers Recently deleted", async () => {
            expect(await listAllEntries(store)).toMatchObject([{ item: { tags: ["旅行"] } }]);
        });

        test("covers the project", async () => {
            expect(await store.read((reader) => readSetting(reader, "activeProject"))).toBe("travel");
        });
    });

    test("builds the trigram and link indexes", async () => {
        copyFileSync(FIXTURE_PATH, files.path);
        const store = await openTestStore({ path: files.path });
        const link = "http://cooking.example.com/curry#top";
        expect(await searchTexts(store, "oiler")).toEqual(["Book the boiler service"]);
        expect((await store.read((reader) => findItemWithLink(reader, link, null))).text).toMatch(/^Weeknight/);
        await store.close();
    });

    test("leaves the old database intact when the process ends before any of its statements", async () => {
        copyFileSync(FIXTURE_PATH, files.path);
        const expected = dumpSchema1File(files.path);
        const crashDirectory = mkdtempSync(join(tmpdir(), "tagleaf-crash-"));
        const dumps = [];
        let isCommitted = false;
        // A copy of the open files is what a killed process leaves. The small cache spills the transaction to the log.
        const database = openObservedDatabase((sql) => {
            if (!isCommitted) {
                cpSync(files.directory, crashDirectory, { recursive: true });
                dumps.push(dumpSchema1File(join(crashDirectory, "notes.db")));
            }
            isCommitted ||= sql === "COMMIT";
        });
        const execute = (sql) => database.execute(sql.replace(/cache_size = -\d+/, "cache_size = 1"));

        await (await openStore({ ...database, execute }, services)).close();

        rmSync(crashDirectory, { recursive: true });
        expect(dumps.length).toBeGreaterThan(20);
        dumps.forEach((dump) => expect(dump).toEqual(expected));
    });

    test("leaves the old database intact when its last statement fails", async () => {
        copyFileSync(FIXTURE_PATH, files.path);
        const expected = dumpSchema1File(files.path);
        const database = openObservedDatabase((sql) => {
            if (sql === "COMMIT") {
                throw new Error("database or disk is full");
            }
        });
        await expect(openStore(database, services)).rejects.toThrow("disk is full");
        expect(dumpSchema1File(files.path)).toEqual(expected);
    });
});
