/** SQLite's messages for SQLITE_NOTADB and SQLITE_CORRUPT, then FTS5's own. Not every driver gives the code. */
const CORRUPTION_MESSAGES = [
    "file is not a database",
    "disk image is malformed",
    "malformed database schema",
    "vtable constructor failed",
    "fts5: corrupt",
    "fts5: missing row",
    "invalid fts5 file format",
];

/** Damage that the app has found itself, or that an earlier error has shown. */
export class DatabaseDamagedError extends Error {}

/** Returns whether `error` comes from a damaged database file. */
export function isCorruptionError(error: unknown): boolean {
    const text = String(error);
    return error instanceof DatabaseDamagedError || CORRUPTION_MESSAGES.some((message) => text.includes(message));
}
