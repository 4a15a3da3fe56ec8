import type { Item } from "@/models/item";

import {
    BATCH_SIZE,
    convertItemRow,
    CURSOR_COLUMN,
    ITEM_COLUMNS,
    MAX_SORT_KEY,
    type CursorRow,
    type Page,
} from "./item-rows";
import { queryCount, type Reader } from "./transaction";

/** Bounds the memory and the time of one batch. A single item may exceed it. */
const MAX_BATCH_BYTE_COUNT = 512 * 1024;

const BATCH_CLAUSE = "FROM items WHERE sort_key < CAST(? AS INTEGER) ORDER BY sort_key DESC LIMIT ?";

/** Returns how many items after `cursor` fit in one batch. `octet_length` does not load the text. */
async function findBatchSize(reader: Reader, cursor: string): Promise<number> {
    const sizeSql = `SELECT sum(size) AS count FROM (SELECT octet_length(coalesce(cipher, text)) AS size ${BATCH_CLAUSE})`;
    let batchSize = BATCH_SIZE;
    while (batchSize > 1 && (await queryCount(reader, sizeSql, [cursor, batchSize])) > MAX_BATCH_BYTE_COUNT) {
        batchSize = Math.ceil(batchSize / 4);
    }
    return batchSize;
}

/** Reads the next live items, newest first, within a limit on their size. A null `cursor` starts at the newest. */
export async function readExportBatch(reader: Reader, cursor: string | null): Promise<Page<Item, string>> {
    const startCursor = cursor ?? MAX_SORT_KEY;
    const batchSize = await findBatchSize(reader, startCursor);
    const rows = await reader.query<CursorRow>(`SELECT ${ITEM_COLUMNS}, ${CURSOR_COLUMN} ${BATCH_CLAUSE}`, [
        startCursor,
        batchSize,
    ]);
    return { values: rows.map(convertItemRow), nextCursor: rows[batchSize - 1]?.cursor ?? null };
}

/** Lists the ids of all live items. One joined value crosses from native code much faster than one row each. */
export async function listItemIds(reader: Reader): Promise<string[]> {
    const [row] = await reader.query<{ ids: string | null }>("SELECT group_concat(id, ' ') AS ids FROM items");
    return row?.ids?.split(" ") ?? [];
}
