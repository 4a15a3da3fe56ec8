import { execFileSync } from "node:child_process";
import { copyFileSync, existsSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";

import { isCorruptionError } from "@/models/damage";
import { deleteItems, editItem } from "@/storage/item-actions";
import { finishRepair, repairDatabase, repairStore } from "@/storage/repair/repair";
import { readSetting, writeSetting } from "@/storage/settings";
import { writeItems } from "@/storage/write-items";

import { createNodeServices } from "../../dev/node/store";
import { createRandom, generateItems } from "../../dev/seeded-items";
import { addLockedItem, createRandomKey } from "../lock/keys";
import { addItem, createTestClock, listItems, openTestStore, START_TIME } from "../support/store";
import { listPages, overwritePage, PAGE_SIZE, zeroFirstPage } from "./damaged-pages";
import { createDatabaseFiles } from "./database-files";
import { listAllEntries, listAllTags, searchTexts } from "./queries";

const LONG_TEXT = `\uFEFFЁлка 🎄 ${"long text ".repeat(1500)}`;
const BACKUP_RECORD = { fileName: "backup.txt" };

const files = createDatabaseFiles();
const createServices = () => createNodeServices(files.path, createTestClock());

/** The bytes and the content of a database whose items, tombstones and history each span several pages. */
let original;

async function createOriginal() {
    const store = await openTestStore({ path: files.path });
    const items = generateItems({ itemCount: 260, seed: 5, now: START_TIME });
    await store.write((transaction) => writeItems(transaction, items));
    await deleteItems(
        store,
        items.slice(0, 60).map((item) => item.id),
    );
    await editItem(store, items[100].id, { text: "An edited note" });
    await addLockedItem(store, "secret", createRandomKey());
    await addItem(store, LONG_TEXT, "long");
    await store.write((transaction) => writeSetting(transaction, "lastBackup", BACKUP_RECORD));
    const content = await readContent(store);
    await store.close();
    return { ...content, bytes: readFileSync(files.path), pages: listPages(files.path) };
}

async function readContent(store) {
    const tombstones = await store.read((reader) => reader.query("SELECT * FROM tombstones"));
    return {
        items: await listItems(store),
        entries: await listAllEntries(store),
        tags: await listAllTags(store),
        tombstones,
    };
}

function restoreOriginal() {
    readdirSync(files.directory).forEach((name) => rmSync(join(files.directory, name)));
    writeFileSync(files.path, original.bytes);
}

/** Repairs the file, and returns the report with the content of the new database. */
async function repairAndRead() {
    const report = await repairDatabase(createServices());
    const store = await openTestStore({ path: files.path });
    const content = await readContent(store);
    const storedReport = await store.read((reader) => readSetting(reader, "repairReport"));
    const [{ integrity_check: integrity }] = await store.read((reader) => reader.query("PRAGMA integrity_check"));
    await store.close();
    return { ...content, report, storedReport, integrity };
}

function listLostItems(items) {
    const ids = new Set(items.map((item) => item.id));
    return original.items.filter((item) => !ids.has(item.id));
}

beforeEach(async () => {
    original ??= await createOriginal();
    restoreOriginal();
});

test("zeroing a page of each kind in each table and index loses only the notes on that page", async () => {
    const pages = new Map(original.pages.map((page) => [`${page.name} ${page.type}`, page]));
    expect([...pages.keys()]).toEqual(expect.arrayContaining(["items internal", "items leaf", "items overflow"]));

    for (const [pageName, page] of pages) {
        restoreOriginal();
        overwritePage(files.path, page.pageNumber);
        const lostCountsByPage = { "items leaf": page.cellCount, "items overflow": 1 };
        const lostItemCount = lostCountsByPage[pageName] ?? 0;

        const { items, report, integrity } = await repairAndRead();

        const lostItems = listLostItems(items);
        expect({ pageName, integrity, lostItemCount: lostItems.length }).toEqual({
            pageName,
            integrity: "ok",
            lostItemCount,
        });
        expect({ pageName, ...report }).toMatchObject({ pageName, itemCount: items.length, lostItemCount });
        expect(items).toEqual(original.items.filter((item) => !lostItems.includes(item)));
    }
}, 120_000);

test.each([
    ["the first page", () => overwritePage(files.path, 1)],
    ["the root of the items", () => zeroFirstPage(files.path, "items", "internal")],
    ["the root of the history", () => zeroFirstPage(files.path, "item_history", "internal")],
    ["the tag index", () => zeroFirstPage(files.path, "item_tags")],
])("everything survives the loss of %s", async (_, damageFile) => {
    damageFile();
    const { items, entries, tags, tombstones } = original;
    expect(await repairAndRead()).toMatchObject({
        items,
        entries,
        tags,
        tombstones,
        report: { hasUncountedLoss: false },
    });
});

test("pages of random bytes lose only their own notes", async () => {
    const random = createRandom(11);
    const leaves = original.pages.filter((page) => page.name === "items" && page.type === "leaf").slice(0, 8);
    for (const { pageNumber } of leaves) {
        const bytes = Buffer.from(Array.from({ length: PAGE_SIZE }, () => Math.floor(random() * 256)));
        // The type and cell count of a real leaf, so that the cells are parsed.
        bytes.set([13, 0, 0, 0, 200]);
        overwritePage(files.path, pageNumber, bytes);
    }
    const { items } = await repairAndRead();
    expect(listLostItems(items)).toHaveLength(leaves.reduce((sum, page) => sum + page.cellCount, 0));
});

test("a file that was cut short keeps the notes before the cut", async () => {
    const lastLeaf = Math.max(
        ...original.pages
            .filter(({ name, type }) => name === "items" && type === "leaf")
            .map((page) => page.pageNumber),
    );
    truncateSync(files.path, (lastLeaf - 1) * PAGE_SIZE + 100);
    const { items } = await repairAndRead();
    expect(items.length).toBeGreaterThan(original.items.length - 20);
});

test("a file with no readable page gives an empty database, and says that notes may be missing", async () => {
    writeFileSync(files.path, "not a database ".repeat(1000));
    expect((await repairAndRead()).report).toMatchObject({ itemCount: 0, hasUncountedLoss: true });
});

test.each([
    ["tombstones", "deletions"],
    ["item_history", "history"],
    ["settings", "settings"],
])("a lost page of %s is reported as %s", async (table, part) => {
    zeroFirstPage(files.path, table);
    expect((await repairAndRead()).report.lostParts).toEqual([part]);
});

test.each([
    ["names the last backup when notes are lost", "items", BACKUP_RECORD],
    ["names no backup when none is lost", "item_tags", null],
])("the stored report %s", async (_, table, backup) => {
    zeroFirstPage(files.path, table);
    expect((await repairAndRead()).storedReport.backup).toEqual(backup);
});

describe("the write-ahead log of a damaged file", () => {
    const FRAME_SIZE = 24 + PAGE_SIZE;

    /** Leaves the files as a repair does before it fills the new database. The log ends in the commit of one note. */
    async function repairWithLog(alterLog) {
        const store = await openTestStore({ path: files.path });
        await addItem(store, "only in the log", "a");
        const [database, log] = [readFileSync(files.path), readFileSync(`${files.path}-wal`)];
        await store.close();
        rmSync(files.path);
        writeFileSync(`${files.path}.damaged-1`, database);
        writeFileSync(`${files.path}.damaged-1-wal`, alterLog(log));
        return (await repairAndRead()).items;
    }

    test("gives its commits", async () => {
        expect((await repairWithLog((log) => log))[0].text).toBe("only in the log");
    });

    test("gives nothing of an unfinished transaction", async () => {
        expect(await repairWithLog((log) => log.subarray(0, -FRAME_SIZE))).toEqual(original.items);
    });

    test("gives nothing from before its last restart, which changes the salt", async () => {
        expect(await repairWithLog((log) => log.fill(0, 16, 24))).toEqual(original.items);
    });
});

test.each([
    ["an index", () => zeroFirstPage(files.path, "item_tags")],
    ["its first page", () => overwritePage(files.path, 1)],
])("a database of 1.0.0 that lost %s is repaired and migrated", async (_, damageFile) => {
    copyFileSync(join(__dirname, "../fixtures/1.0.0/tagleaf.db"), files.path);
    damageFile();
    const { items, entries, tombstones } = await repairAndRead();
    expect([items.length, entries.length, tombstones.length]).toEqual([4, 1, 1]);
});

describe("a repair that fails", () => {
    beforeEach(async () => {
        const services = createServices();
        async function openDatabase() {
            const database = await services.openDatabase();
            const execute = (sql) =>
                sql === "COMMIT" ? Promise.reject(new Error("disk is full")) : database.execute(sql);
            return { ...database, execute };
        }
        await expect(repairDatabase({ ...services, openDatabase })).rejects.toThrow("disk is full");
    });

    test("does not let the app open as if it had no notes", async () => {
        expect(await openTestStore({ path: files.path }).catch(isCorruptionError)).toBe(true);
    });

    test("is completed by the next one", async () => {
        expect((await repairAndRead()).items).toEqual(original.items);
    });
});

describe("the damaged file", () => {
    test("is kept byte for byte", async () => {
        zeroFirstPage(files.path, "items");
        const damagedBytes = readFileSync(files.path);
        await repairDatabase(createServices());
        expect(readFileSync(`${files.path}.damaged-1`).equals(damagedBytes)).toBe(true);
    });

    test("is not replaced by that of a later repair", async () => {
        await repairDatabase(createServices());
        await repairDatabase(createServices());
        expect(readdirSync(files.directory).sort()).toEqual(["notes.db", "notes.db.damaged-1", "notes.db.damaged-2"]);
    });

    test("goes with its report when the user deletes it", async () => {
        await repairDatabase(createServices());
        const store = await openTestStore({ path: files.path });
        await finishRepair(store, createServices());
        expect(existsSync(`${files.path}.damaged-1`)).toBe(false);
        expect(await store.read((reader) => readSetting(reader, "repairReport"))).toBeNull();
        await store.close();
    });
});

describe("an open store", () => {
    let store;
    let eventTypes;

    /** Opens the damaged file, reads it, and waits until the store has recorded the damage. */
    async function openAndDetectDamage() {
        store = await openTestStore({ path: files.path });
        eventTypes = [];
        store.subscribe((event) => eventTypes.push(event.type));
        expect(await listItems(store).catch(isCorruptionError)).toBe(true);
        while (!existsSync(`${files.path}.needs-repair`)) {
            await setImmediate();
        }
    }

    function openWithDamagedPage(page) {
        overwritePage(files.path, page.pageNumber);
        return openAndDetectDamage();
    }

    async function restartStore() {
        await store.close();
        store = await openTestStore({ path: files.path });
    }

    const listItemPages = (type) => original.pages.filter((page) => page.name === "items" && page.type === type);
    afterEach(() => store.close());

    test("reports the first corruption error once", async () => {
        await openWithDamagedPage(listItemPages("leaf")[0]);
        expect(await listItems(store).catch(isCorruptionError)).toBe(true);
        expect(eventTypes).toEqual(["damaged"]);
    });

    test("notices a zeroed last page of a long note, which SQLite does not", async () => {
        await openWithDamagedPage(listItemPages("overflow").at(-1));
        expect(store.isDamaged()).toBe(true);
    });

    test("loses the note with that zeroed last page, and only that one, in the repair", async () => {
        await openWithDamagedPage(listItemPages("overflow").at(-1));
        await repairStore(store, createServices());
        expect(listLostItems(await listItems(store))).toMatchObject([{ text: LONG_TEXT }]);
    });

    test("notices a row with a changed byte, which the repair then leaves out", async () => {
        const bytes = readFileSync(files.path);
        const pageOffset = (listItemPages("leaf")[0].pageNumber - 1) * PAGE_SIZE;
        bytes.write("{", bytes.lastIndexOf("[]", pageOffset + PAGE_SIZE));
        writeFileSync(files.path, bytes);
        await openAndDetectDamage();

        await repairStore(store, createServices());

        expect(listLostItems(await listItems(store))).toHaveLength(1);
    });

    test("refuses every write after it", async () => {
        await openWithDamagedPage(listItemPages("leaf")[0]);
        expect(await addItem(store, "new", "a").catch(isCorruptionError)).toBe(true);
    });

    test("still refuses writes after a restart", async () => {
        await openWithDamagedPage(listItemPages("leaf")[0]);
        await restartStore();
        expect(await addItem(store, "new", "a").catch(isCorruptionError)).toBe(true);
    });

    test("is sound after a repair and a restart", async () => {
        await openWithDamagedPage(listItemPages("leaf")[0]);
        await restartStore();
        await repairStore(store, createServices());
        await restartStore();
        expect(store.isDamaged()).toBe(false);
    });

    test("saves and searches again after a repair", async () => {
        await openWithDamagedPage(listItemPages("leaf")[0]);
        await repairStore(store, createServices());
        await addItem(store, "written afterwards", "a");
        expect(await searchTexts(store, "afterwards")).toEqual(["written afterwards"]);
    });
});

test("the repair command prints the item count", () => {
    overwritePage(files.path, 1);
    const commandArguments = ["--import", "tsx", "dev/cli/main.ts", "--database", files.path, "repair"];
    const output = execFileSync(process.execPath, commandArguments, { encoding: "utf8" });
    expect(JSON.parse(output)).toEqual({ itemCount: original.items.length });
}, 60_000);
