/**
 * SQLite's messages for SQLITE_NOTADB and SQLITE_CORRUPT, for a damaged FTS5 index, and for a damaged JSON column.
 * Not every driver gives the code.
 */
const CORRUPTION_MESSAGES = [
    "file is not a database",
    "disk image is malformed",
    "malformed database schema",
    "vtable constructor failed",
    "fts5: corrupt",
    "fts5: missing row",
    "invalid fts5 file format",
    "malformed JSON",
];

/** Damage that the app has found itself, or that an earlier error has shown. */
export class DatabaseDamagedError extends Error {}

/** Returns whether `error` comes from a damaged database file. */
export function isCorruptionError(error: unknown): boolean {
    const text = String(error);
    return error instanceof DatabaseDamagedError || CORRUPTION_MESSAGES.some((message) => text.includes(message));
}
