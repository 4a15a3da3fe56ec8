import { DatabaseDamagedError } from "@/models/damage";
import type { Item } from "@/models/item";

import { BATCH_SIZE, convertItemRow, MAX_SORT_KEY, type Page } from "./item-rows";
import { queryCount, type Reader } from "./transaction";

/** Bounds the memory and the time of one batch. A single item may exceed it. */
const MAX_BATCH_BYTE_COUNT = 512 * 1024;

const BATCH_CLAUSE = "FROM items WHERE sort_key < CAST(? AS INTEGER) ORDER BY sort_key DESC LIMIT ?";

/** No stored value contains a carriage return. */
const FIELD_SEPARATOR = "\r";
const FIELD_COUNT = 11;

/** One joined value crosses from native code much faster than a row for each item. */
const BATCH_SQL = `
    SELECT count(*) AS itemCount, CAST(min(sort_key) AS TEXT) AS cursor, group_concat(concat_ws(char(13),
        id, title, text, tags, ifnull(cipher, ''), created_at, updated_at,
        ifnull(done_at, ''), ifnull(done_changed_at, ''), revisions, tag_changes
    ), char(13)) AS fields
    FROM (SELECT * ${BATCH_CLAUSE})`;

/** `cursor` and `fields` are null when `itemCount` is 0. */
interface BatchRow {
    itemCount: number;
    cursor: string | null;
    fields: string | null;
}

/** Converts the `FIELD_COUNT` fields from `start`, in the order of `BATCH_SQL`. */
function convertFields(fields: readonly string[], start: number): Item {
    const getField = (index: number): string => fields[start + index] ?? "";
    return convertItemRow({
        id: getField(0),
        title: getField(1),
        text: getField(2),
        tags: getField(3),
        cipher: getField(4) || null,
        created_at: getField(5),
        updated_at: getField(6),
        done_at: getField(7) || null,
        done_changed_at: getField(8) || null,
        revisions: getField(9),
        tag_changes: getField(10),
    });
}

/** Returns how many items after `cursor` fit in one batch. `octet_length` does not load the text. */
async function findBatchSize(reader: Reader, cursor: string): Promise<number> {
    const sizeSql = `SELECT sum(size) AS count
                     FROM (SELECT coalesce(octet_length(cipher), octet_length(text)) AS size ${BATCH_CLAUSE})`;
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
    const [row] = (await reader.query<BatchRow>(BATCH_SQL, [startCursor, batchSize])) as [BatchRow];
    const fields = row.fields?.split(FIELD_SEPARATOR) ?? [];
    // On iOS a value ends at its first NUL, which only a damaged page leaves in it.
    if (fields.length !== row.itemCount * FIELD_COUNT) {
        throw new DatabaseDamagedError(`${row.itemCount} items after ${startCursor} have ${fields.length} fields`);
    }
    const items: Item[] = [];
    for (let start = 0; start < fields.length; start += FIELD_COUNT) {
        items.push(convertFields(fields, start));
    }
    return { values: items, nextCursor: row.itemCount === batchSize ? row.cursor : null };
}

/** Lists the ids of all live items. */
export async function listItemIds(reader: Reader): Promise<string[]> {
    const [row] = await reader.query<{ ids: string | null }>("SELECT group_concat(id, ' ') AS ids FROM items");
    return row?.ids?.split(" ") ?? [];
}
