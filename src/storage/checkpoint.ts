import type { Database, SqlValue } from "@/services/database";

/** In characters of statement parameters. It is reached by a change of a few thousand items. */
export const LARGE_WRITE_LENGTH = 1_000_000;

/** SQLite's default: the commit that takes the log past this many pages also runs a checkpoint. */
const CHECKPOINT_PAGE_COUNT = 1000;

/** Bounds the log to 100 MB while a checkpoint is deferred. */
const DEFERRED_CHECKPOINT_PAGE_COUNT = 25_000;

/** Returns the total length of the strings among `parameters`. */
export function sumParameterLengths(parameters: readonly SqlValue[] = []): number {
    return parameters.reduce<number>((sum, value) => sum + (typeof value === "string" ? value.length : 0), 0);
}

/** Keeps the next commits from running a checkpoint, which would write each page of a large change again. */
export function deferCheckpoint(database: Database): Promise<void> {
    return database.execute(`PRAGMA wal_autocheckpoint = ${DEFERRED_CHECKPOINT_PAGE_COUNT}`);
}

/** Copies the committed pages from the log to the database file, and ends the deferral. */
export function runCheckpoint(database: Database): Promise<void> {
    return database.execute(`PRAGMA wal_checkpoint; PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
}
