import { yieldToEventLoop } from "@/models/batches";

import { BATCH_SIZE } from "./item-rows";
import type { Reader } from "./transaction";

interface HashRow {
    id: string;
    hash: string;
    cursor: string;
}

/** One keyset query per table, with a cursor that precedes every row. */
const HASH_QUERIES = [
    {
        sql: `SELECT id, hash, CAST(sort_key AS TEXT) AS cursor FROM items
              WHERE sort_key > CAST(? AS INTEGER) ORDER BY sort_key LIMIT ${BATCH_SIZE}`,
        firstCursor: "-1",
    },
    {
        sql: `SELECT id, hash, id AS cursor FROM tombstones WHERE id > ? ORDER BY id LIMIT ${BATCH_SIZE}`,
        firstCursor: "",
    },
];

/** Returns the hash of every item, oldest first, and then of every tombstone, by id. */
export async function readItemHashes(reader: Reader): Promise<Map<string, string>> {
    const hashes = new Map<string, string>();
    for (const { sql, firstCursor } of HASH_QUERIES) {
        let cursor: string | undefined = firstCursor;
        while (cursor !== undefined) {
            const rows: HashRow[] = await reader.query<HashRow>(sql, [cursor]);
            rows.forEach((row) => hashes.set(row.id, row.hash));
            cursor = rows[BATCH_SIZE - 1]?.cursor;
            await yieldToEventLoop();
        }
    }
    return hashes;
}

/** Returns a digest of all items and tombstones. Two devices are in sync exactly when theirs are equal. */
export async function readStoreDigest(
    reader: Reader,
    hasher: { computeSha256(text: string): string },
): Promise<string> {
    const [row] = await reader.query<{ hashes: string | null }>(
        `SELECT group_concat(hash, '' ORDER BY hash) AS hashes
         FROM (SELECT hash FROM items UNION ALL SELECT hash FROM tombstones)`,
    );
    return hasher.computeSha256(row?.hashes ?? "");
}
