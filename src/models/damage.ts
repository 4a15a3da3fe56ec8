/** SQLite's messages for SQLITE_NOTADB, SQLITE_CORRUPT and FTS5's own checks. Not every driver gives the code. */
const CORRUPTION_PATTERN =
    /file is not a database|disk image is malformed|malformed database schema|vtable constructor failed|fts5: (?:corrupt|missing row)|invalid fts5 file format/i;

/** Returns whether `error` comes from a damaged database file. */
export function isCorruptionError(error: unknown): boolean {
    return error instanceof Error && CORRUPTION_PATTERN.test(error.message);
}
