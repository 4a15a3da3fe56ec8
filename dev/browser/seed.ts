import type { Database } from "@/services/database";
import type { CoreServices } from "@/services/services";
import { BATCH_SIZE } from "@/storage/item-rows";
import { openStore, type StoreServices } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

import { writeSampleHistory } from "../sample-history";
import { writeSampleItems } from "../sample-items";
import { writeSchema1Database } from "../schema-1-database";
import { generateItems } from "../seeded-items";
import { openBrowserDatabase } from "./database";
import { createBrowserDatabaseFiles, readOriginFile, writeOriginFile } from "./database-files";

const LARGE_ITEM_COUNT = 50_000;
const SCHEMA_1_ITEM_COUNTS: Record<string, number> = { "1.0.0": 5000, "large-1.0.0": LARGE_ITEM_COUNT };
const PAGE_SIZE = 4096;
const ITEM_COUNT_BEFORE_PAUSE = 2000;
const PAUSED_BATCH_NUMBER = ITEM_COUNT_BEFORE_PAUSE / BATCH_SIZE + 1;

/** The page that each value of the `damage` parameter zeroes. */
const DAMAGED_PAGE_QUERIES: Record<string, string> = {
    header: "SELECT 1 AS pageNumber",
    index: "SELECT rootpage AS pageNumber FROM sqlite_schema WHERE name = 'item_tags'",
    notes: "SELECT pageno AS pageNumber FROM dbstat WHERE name = 'items' AND pagetype = 'leaf' ORDER BY path DESC",
};

async function seedDatabase(database: Database, parameters: URLSearchParams, services: StoreServices): Promise<void> {
    const seed = parameters.get("seed") ?? "";
    const generateSeededItems = (itemCount: number) =>
        generateItems({ itemCount, seed: Number(parameters.get("randomSeed") ?? 1), now: services.clock.getNow() });
    if (seed === "newer-version") {
        await database.execute("PRAGMA user_version = 999; CREATE TABLE unknown AS SELECT 1; DELETE FROM unknown;");
        await database.close();
        return;
    }
    const schema1ItemCount = SCHEMA_1_ITEM_COUNTS[seed];
    if (schema1ItemCount !== undefined) {
        await writeSchema1Database(database, services, generateSeededItems(schema1ItemCount));
        await database.close();
        return;
    }
    const store = await openStore(database, services);
    if (seed === "large") {
        const items = generateSeededItems(Number(parameters.get("itemCount") ?? LARGE_ITEM_COUNT));
        await store.write((transaction) => writeItems(transaction, items));
    } else {
        await writeSampleItems(store);
    }
    if (seed === "history") {
        await writeSampleHistory(store);
    }
    await store.close();
}

async function zeroPage(fileName: string, pageQuery: string): Promise<void> {
    const database = await openBrowserDatabase(fileName);
    const [{ pageNumber } = { pageNumber: 1 }] = await database.query<{ pageNumber: number }>(pageQuery);
    await database.close();
    const bytes = await readOriginFile(fileName);
    await writeOriginFile(fileName, bytes.fill(0, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE));
}

/** Returns `database` with a migration that stops for good after its first batches, so that its screen stays. */
function pauseMigration(database: Database): Database {
    let batchNumber = 0;
    return {
        ...database,
        run(sql, parameters) {
            batchNumber += 1;
            return batchNumber === PAUSED_BATCH_NUMBER ? new Promise(() => undefined) : database.run(sql, parameters);
        },
    };
}

/**
 * Returns the database services for the snapshot `fileName`. When it is first opened, it is filled as the `seed`
 * parameter says, and then damaged as the `damage` parameter says.
 */
export function createDatabaseServices(
    fileName: string,
    parameters: URLSearchParams,
    services: StoreServices,
): Pick<CoreServices, "openDatabase" | "databaseFiles"> {
    const databaseFiles = createBrowserDatabaseFiles(fileName);
    const seed = parameters.get("seed");
    const pageQuery = DAMAGED_PAGE_QUERIES[parameters.get("damage") ?? ""];

    async function openDatabase(): Promise<Database> {
        const isNew = (await databaseFiles.listFiles()).every((file) => file.byteCount === 0);
        if (isNew && seed !== null) {
            await seedDatabase(await openBrowserDatabase(fileName), parameters, services);
            if (pageQuery !== undefined) {
                await zeroPage(fileName, pageQuery);
            }
        }
        const database = await openBrowserDatabase(fileName, { savesSnapshot: parameters.get("snapshot") !== "off" });
        return parameters.get("migration") === "paused" ? pauseMigration(database) : database;
    }
    return { openDatabase, databaseFiles };
}
