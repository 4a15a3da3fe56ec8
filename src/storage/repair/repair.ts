import { isCorruptionError, DatabaseDamagedError } from "@/models/damage";
import { hasLostItems, type LostPart, type RepairReport } from "@/models/repair-report";
import type { StorageProgressListener } from "@/models/storage-progress";
import type { Database } from "@/services/database";
import type { CoreServices } from "@/services/services";

import { countItems } from "../item-queries";
import { configureConnection, readSchemaVersion, runMigrations, SCHEMA_VERSION, upgradeSchema } from "../migrations";
import type { SchemaTransaction } from "../schema/migration";
import { readSetting, writeSetting } from "../settings";
import { openStore, type Store } from "../store";
import { runInTransaction } from "../transaction";
import { copyTables } from "./copy-tables";
import { openDamagedDatabase, type DamagedDatabase } from "./damaged-database";
import {
    createDamageMarker,
    deleteDamagedFiles,
    hasDamagedFile,
    hasDamageMarker,
    moveDatabaseAside,
    openLatestDamagedFile,
} from "./damaged-files";
import { readRecords } from "./tree-pages";

export type RepairServices = Pick<CoreServices, "clock" | "crypto" | "databaseFiles" | "openDatabase">;

const LOST_PARTS_BY_TABLE: Record<string, LostPart> = {
    tombstones: "deletions",
    item_history: "history",
    recently_deleted: "history",
    settings: "settings",
};

/** In every schema, this index has one entry per item. */
const COUNTED_INDEX = "items_by_created_at";

/** Runs `task` on a new connection, and closes it. */
async function withConnection<Result>(
    services: RepairServices,
    task: (database: Database) => Promise<Result>,
): Promise<Result> {
    const database = await services.openDatabase();
    try {
        return await task(database);
    } finally {
        await database.close();
    }
}

/** A repair fills the new database in one transaction, so an interrupted one leaves it empty. */
async function isRepairUnfinished(database: Database, { databaseFiles }: RepairServices): Promise<boolean> {
    return (await readSchemaVersion(database)) === 0 && (await hasDamagedFile(databaseFiles));
}

async function canResumeRepair(services: RepairServices): Promise<boolean> {
    try {
        return await withConnection(services, (database) => isRepairUnfinished(database, services));
    } catch (error) {
        if (isCorruptionError(error)) {
            return false;
        }
        throw error;
    }
}

function findSchemaVersion(source: DamagedDatabase): number {
    const { schemaVersion } = source.file;
    if (schemaVersion !== null && schemaVersion >= 1 && schemaVersion <= SCHEMA_VERSION) {
        return schemaVersion;
    }
    return source.hasTree("tag_spellings") ? 1 : SCHEMA_VERSION;
}

/** Returns the number of items that `source` held, or null when the index that tells is damaged too. */
async function countIndexedItems(source: DamagedDatabase): Promise<number | null> {
    const { pageNumbers, isIntact } = source.locateTree(COUNTED_INDEX, "index");
    if (!isIntact) {
        return null;
    }
    let itemCount = 0;
    for (const pageNumber of pageNumbers) {
        itemCount += (await readRecords(source.file, pageNumber)).length;
    }
    return itemCount;
}

async function fillDatabase(
    transaction: SchemaTransaction,
    source: DamagedDatabase,
    onProgress: StorageProgressListener | undefined,
): Promise<RepairReport> {
    const schemaVersion = findSchemaVersion(source);
    await runMigrations(transaction, 0, schemaVersion);
    const damagedTables = await copyTables(transaction, source, (completedCount, totalCount) =>
        onProgress?.({ phase: "recovering", completedCount, totalCount }),
    );
    await upgradeSchema(transaction, schemaVersion, onProgress);

    const itemCount = await countItems(transaction);
    const previousItemCount = damagedTables.has("items") ? await countIndexedItems(source) : itemCount;
    const lostParts = [...damagedTables].flatMap((table) => LOST_PARTS_BY_TABLE[table] ?? []);
    const report: RepairReport = {
        itemCount,
        lostItemCount: Math.max(0, (previousItemCount ?? 0) - itemCount),
        hasUncountedLoss: previousItemCount === null,
        lostParts: lostParts.sort(),
        isShown: false,
    };
    const backup = hasLostItems(report) ? await readSetting(transaction, "lastBackup") : null;
    await writeSetting(transaction, "repairReport", { ...report, backup });
    return report;
}

/**
 * Renames the database, which must be closed, and copies every readable row into a new one. After a failure or a
 * crash, `openCheckedStore` refuses the empty new database, and the next repair starts again from the renamed one.
 */
export async function repairDatabase(
    services: RepairServices,
    onProgress?: StorageProgressListener,
): Promise<RepairReport> {
    if (!(await canResumeRepair(services))) {
        await moveDatabaseAside(services.databaseFiles);
    }
    onProgress?.({ phase: "recovering", completedCount: 0, totalCount: 0 });
    const source = await openDamagedDatabase(await openLatestDamagedFile(services.databaseFiles));
    return withConnection(services, async (database) => {
        await configureConnection(database);
        const transaction = { ...database, crypto: services.crypto, now: services.clock.getNow() };
        return runInTransaction(database, () => fillDatabase(transaction, source, onProgress));
    });
}

/** Repairs the database of an open `store`, which then continues on the new one. */
export function repairStore(
    store: Store,
    services: RepairServices,
    onProgress?: StorageProgressListener,
): Promise<void> {
    return store.replaceConnection(async () => {
        await repairDatabase(services, onProgress);
        return services.openDatabase();
    });
}

/** Opens the device's store, which remembers damage across restarts. Throws `DatabaseDamagedError` while a repair is unfinished. */
export async function openCheckedStore(services: RepairServices, onProgress?: StorageProgressListener): Promise<Store> {
    const database = await services.openDatabase();
    let isDamaged: boolean;
    try {
        isDamaged = await hasDamageMarker(services.databaseFiles);
        if (await isRepairUnfinished(database, services)) {
            throw new DatabaseDamagedError("the last repair did not finish");
        }
    } catch (error) {
        await database.close();
        throw error;
    }
    const store = await openStore(database, services, { onProgress, isDamaged });
    store.subscribe((event) => {
        if (event.type === "damaged") {
            // Without the marker, the next start only has to meet the damage again.
            createDamageMarker(services.databaseFiles).catch(() => undefined);
        }
    });
    return store;
}

/** Records that the user has seen the report. */
export function markReportShown(store: Store): Promise<void> {
    return store.write(async (transaction) => {
        const report = await readSetting(transaction, "repairReport");
        await writeSetting(transaction, "repairReport", report && { ...report, isShown: true });
    });
}

/** Deletes the damaged files and the report about them. */
export async function finishRepair(store: Store, { databaseFiles }: RepairServices): Promise<void> {
    await deleteDamagedFiles(databaseFiles);
    await store.write((transaction) => writeSetting(transaction, "repairReport", null));
}
