import { yieldToEventLoop } from "@/models/batches";
import type { ItemVersion } from "@/models/item-version";

import { BATCH_SIZE, CURSOR_COLUMN } from "./item-rows";
import type { Reader } from "./transaction";

interface VersionRow {
    id: string;
    updated_at: string;
    is_deleted: number;
    key_created_at: number;
    content_hash: string;
    cursor: string;
}

/** One keyset query per table, with a cursor that precedes every row. */
const VERSION_QUERIES = [
    {
        sql: `SELECT id, updated_at, 0 AS is_deleted, key_created_at, content_hash, ${CURSOR_COLUMN} FROM items
              WHERE sort_key > CAST(? AS INTEGER) ORDER BY sort_key LIMIT ${BATCH_SIZE}`,
        firstCursor: "-1",
    },
    {
        sql: `SELECT id, deleted_at AS updated_at, 1 AS is_deleted, 0 AS key_created_at, '' AS content_hash, id AS cursor
              FROM tombstones WHERE id > ? ORDER BY id LIMIT ${BATCH_SIZE}`,
        firstCursor: "",
    },
];

/** Passes the version of every item, oldest first, and then of every tombstone to `onVersion`. */
export async function scanItemVersions(
    reader: Reader,
    onVersion: (id: string, version: ItemVersion) => void,
): Promise<void> {
    for (const { sql, firstCursor } of VERSION_QUERIES) {
        let cursor: string | undefined = firstCursor;
        while (cursor !== undefined) {
            const rows: VersionRow[] = await reader.query<VersionRow>(sql, [cursor]);
            for (const row of rows) {
                onVersion(row.id, {
                    updatedAt: row.updated_at,
                    isDeleted: row.is_deleted === 1,
                    keyCreatedAt: row.key_created_at,
                    contentHash: row.content_hash,
                });
            }
            cursor = rows[BATCH_SIZE - 1]?.cursor;
            await yieldToEventLoop();
        }
    }
}
