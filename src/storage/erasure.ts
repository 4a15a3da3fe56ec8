import type { Database } from "@/services/database";

import { readSetting, writeSetting } from "./settings";
import type { Transaction } from "./transaction";

/** Requests that removed text be erased from disk after the commit. The stored flag survives a crash. */
export async function scheduleErasure(transaction: Transaction): Promise<void> {
    await writeSetting(transaction, "isErasurePending", true);
}

/** Erases removed text from the full-text index, the database file and its log, if an erasure is scheduled. */
export async function runPendingErasure(database: Database): Promise<void> {
    if ((await readSetting(database, "isErasurePending")) === null) {
        return;
    }
    // Every step is required: FTS5 keeps deleted words, pages keep stale copies of rows, and the log keeps former pages.
    // 'optimize' is faster than 'rebuild', but keeps the deleted words when all segments are on a lower level.
    await database.execute(`
        INSERT INTO item_search (item_search) VALUES ('rebuild');
        VACUUM;
        PRAGMA wal_checkpoint(TRUNCATE);
    `);
    await writeSetting(database, "isErasurePending", null);
}
