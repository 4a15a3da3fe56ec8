import type { DatabaseFile, DatabaseFiles } from "@/services/database-files";

import { openPageFile, type PageFile } from "./page-file";

const LOG_SUFFIX = "-wal";
const LOG_INDEX_SUFFIX = "-shm";

/** An empty file that keeps writes refused after a restart. The database itself cannot record that. */
const MARKER_SUFFIX = ".needs-repair";

/** Each repair keeps its file under the next number. */
const DAMAGED_PREFIX = ".damaged-";

function listDamagedDatabases(files: readonly DatabaseFile[]): DatabaseFile[] {
    return files.filter(({ suffix }) => suffix.startsWith(DAMAGED_PREFIX) && !suffix.endsWith(LOG_SUFFIX));
}

function findLatestNumber(files: readonly DatabaseFile[]): number {
    const numbers = listDamagedDatabases(files).map(({ suffix }) => Number(suffix.slice(DAMAGED_PREFIX.length)));
    return Math.max(0, ...numbers.filter(Number.isInteger));
}

/** Returns whether a repair has kept a damaged database. */
export async function hasDamagedFile(databaseFiles: DatabaseFiles): Promise<boolean> {
    return findLatestNumber(await databaseFiles.listFiles()) > 0;
}

/** Records that the database has given a corruption error. */
export async function createDamageMarker(databaseFiles: DatabaseFiles): Promise<void> {
    await databaseFiles.createEmptyFile(MARKER_SUFFIX);
}

/** Returns whether the database has given a corruption error, and has not been repaired since. */
export async function hasDamageMarker(databaseFiles: DatabaseFiles): Promise<boolean> {
    return (await databaseFiles.listFiles()).some((file) => file.suffix === MARKER_SUFFIX);
}

/** Renames the closed database and its log, so that the next connection creates a new database. */
export async function moveDatabaseAside(databaseFiles: DatabaseFiles): Promise<void> {
    const files = await databaseFiles.listFiles();
    const hasFile = (suffix: string): boolean => files.some((file) => file.suffix === suffix);
    const newSuffix = DAMAGED_PREFIX + (findLatestNumber(files) + 1);
    // The log goes first: SQLite deletes one that it finds beside a new database.
    if (hasFile(LOG_SUFFIX)) {
        await databaseFiles.renameFile(LOG_SUFFIX, newSuffix + LOG_SUFFIX);
    }
    for (const suffix of [LOG_INDEX_SUFFIX, MARKER_SUFFIX].filter(hasFile)) {
        await databaseFiles.deleteFile(suffix);
    }
    await databaseFiles.renameFile("", newSuffix);
}

/** Opens the database that `moveDatabaseAside` renamed last. */
export async function openLatestDamagedFile(databaseFiles: DatabaseFiles): Promise<PageFile> {
    const files = await databaseFiles.listFiles();
    const suffix = DAMAGED_PREFIX + findLatestNumber(files);
    const file = files.find((candidate) => candidate.suffix === suffix);
    if (file === undefined) {
        throw new Error(`no database file has the suffix ${suffix}`);
    }
    const logFile = files.find((candidate) => candidate.suffix === suffix + LOG_SUFFIX);
    return openPageFile(databaseFiles, file, logFile);
}

/** Deletes every damaged database, with its log. */
export async function deleteDamagedFiles(databaseFiles: DatabaseFiles): Promise<void> {
    for (const { suffix } of await databaseFiles.listFiles()) {
        if (suffix.startsWith(DAMAGED_PREFIX)) {
            await databaseFiles.deleteFile(suffix);
        }
    }
}
