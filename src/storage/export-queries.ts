import { DatabaseDamagedError } from "@/models/damage";
import type { Item } from "@/models/item";

import { IN_JSON_LIST } from "./bulk-sql";
import { convertItemRow, ITEM_COLUMNS, MAX_SORT_KEY, type ItemRow } from "./item-rows";
import type { Reader } from "./transaction";

const MAX_BATCH_ITEM_COUNT = 1000;

/** Bounds the memory and the time of one batch. A single item may exceed it. */
const MAX_BATCH_BYTE_COUNT = 512 * 1024;

/** Ends a joined text, to show that all of it has arrived. No stored value contains a carriage return. */
const TERMINATOR = "\r\r";

/** `octet_length` does not load the text. */
const RANGE_SQL = `
    SELECT count(*) AS itemCount, count(size) AS textCount, sum(size) AS byteCount,
        group_concat(id, ' ') AS joinedIds, CAST(min(sort_key) AS TEXT) AS lastSortKey
    FROM (
        SELECT sort_key, id, coalesce(octet_length(cipher), octet_length(text)) AS size FROM items
        WHERE sort_key < CAST(? AS INTEGER) ORDER BY sort_key DESC LIMIT ?
    )`;

/** The last three fields are null when `itemCount` is 0. */
interface RangeRow {
    itemCount: number;
    /** SQLite reads the missing columns of a damaged row as NULL, and `text` is the last column. */
    textCount: number;
    byteCount: number;
    joinedIds: string;
    lastSortKey: string;
}

/** Live items that one statement can read. It holds only within the read task that found it. */
export interface ItemBatch {
    itemCount: number;
    /** Separated by spaces. One value crosses from native code much faster than a row for each item. */
    joinedIds: string;
    /** Selects the items from `items`, with `parameters`. */
    condition: string;
    parameters: string[];
}

/** Finds the next live items, newest first, within a limit on their size. A null `cursor` starts at the newest. */
export async function findNextBatch(
    reader: Reader,
    cursor: string | null,
    batchSize: number = MAX_BATCH_ITEM_COUNT,
): Promise<{ batch: ItemBatch; nextCursor: string | null }> {
    const startSortKey = cursor ?? MAX_SORT_KEY;
    const [range] = (await reader.query<RangeRow>(RANGE_SQL, [startSortKey, batchSize])) as [RangeRow];
    if (range.textCount !== range.itemCount) {
        throw new DatabaseDamagedError(`${range.itemCount} items after ${startSortKey} have ${range.textCount} texts`);
    }
    if (range.itemCount === 0) {
        return { batch: buildBatchOfIds([]), nextCursor: null };
    }
    if (range.itemCount > 1 && range.byteCount > MAX_BATCH_BYTE_COUNT) {
        return findNextBatch(reader, cursor, Math.ceil(batchSize / 4));
    }
    const { itemCount, joinedIds, lastSortKey } = range;
    const condition = "sort_key < CAST(? AS INTEGER) AND sort_key >= CAST(? AS INTEGER)";
    return {
        batch: { itemCount, joinedIds, condition, parameters: [startSortKey, lastSortKey] },
        nextCursor: itemCount === batchSize ? lastSortKey : null,
    };
}

function buildBatchOfIds(ids: readonly string[]): ItemBatch {
    const parameters = [JSON.stringify(ids)];
    return { itemCount: ids.length, joinedIds: ids.join(" "), condition: `id ${IN_JSON_LIST}`, parameters };
}

/** Finds the live items among `ids`. */
export async function findBatchOfIds(reader: Reader, ids: readonly string[]): Promise<ItemBatch> {
    const sql = `SELECT id FROM items WHERE id ${IN_JSON_LIST}`;
    const rows = await reader.query<{ id: string }>(sql, [JSON.stringify(ids)]);
    return buildBatchOfIds(rows.map((row) => row.id));
}

/** Reads the items of `batch`, newest first. */
export async function readBatchItems(reader: Reader, { condition, parameters }: ItemBatch): Promise<Item[]> {
    const sql = `SELECT ${ITEM_COLUMNS} FROM items WHERE ${condition} ORDER BY sort_key DESC`;
    return (await reader.query<ItemRow>(sql, parameters)).map(convertItemRow);
}

/** Joins the values of the SQL `expression` for the rows of `batch`, newest first. */
export async function readBatchText(reader: Reader, batch: ItemBatch, expression: string): Promise<string> {
    // Only a damaged page leaves a NUL in a value. `format` ends the text there, as iOS would.
    const [{ text }] = (await reader.query(
        `SELECT format('%s', concat(group_concat(part, ''), ?)) AS text
         FROM (SELECT ${expression} AS part FROM items WHERE ${batch.condition} ORDER BY sort_key DESC)`,
        [TERMINATOR, ...batch.parameters],
    )) as [{ text: string }];
    if (!text.endsWith(TERMINATOR)) {
        throw new DatabaseDamagedError(`the text of ${batch.itemCount} items contains a NUL`);
    }
    return text.slice(0, -TERMINATOR.length);
}

/** Lists the ids of all live items. */
export async function listItemIds(reader: Reader): Promise<string[]> {
    const [row] = await reader.query<{ ids: string | null }>("SELECT group_concat(id, ' ') AS ids FROM items");
    return row?.ids?.split(" ") ?? [];
}
