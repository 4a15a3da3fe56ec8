import type { Item } from "@/models/item";

export const PAGE_SIZE = 50;

/** Rows per statement in bulk reads and writes. Each statement is one call into native code on a phone. */
export const BATCH_SIZE = 1000;

/** The columns of `ItemRow`, common to `items` and `recently_deleted`. */
export const ITEM_COLUMNS = "id, text, tags, cipher, created_at, updated_at, done_at";

/** Sort keys exceed 2^53, so JavaScript holds them as text. */
export const CURSOR_COLUMN = "CAST(sort_key AS TEXT) AS cursor";

/** Greater than every sort key. */
export const MAX_SORT_KEY = "9223372036854775807";

/** Appended to a prefix, it bounds the range of strings with that prefix. LIKE would scan the table. */
export const MAX_CODE_POINT = "\u{10FFFF}";

export interface ItemRow {
    id: string;
    text: string;
    /** Separated by spaces, which no tag contains. */
    tags: string;
    cipher: string | null;
    created_at: string;
    updated_at: string;
    done_at: string | null;
}

export type CursorRow = ItemRow & { cursor: string };

/** A page of a keyset-paginated list. `nextCursor` is null on the last page. */
export interface Page<Value, Cursor> {
    values: Value[];
    nextCursor: Cursor | null;
}

/** Converts a row to a live item. */
export function convertItemRow(row: ItemRow): Item {
    return {
        id: row.id,
        text: row.text,
        tags: row.tags.split(" "),
        locked: row.cipher !== null,
        cipher: row.cipher,
        createdAt: row.created_at,
        updatedAt: row.updated_at,
        deletedAt: null,
        doneAt: row.done_at,
    };
}

/** Builds a page from the rows of a query whose limit is `PAGE_SIZE + 1`. */
export function buildPage<Row, Value, Cursor>(
    rows: Row[],
    convertRow: (row: Row) => Value,
    getCursor: (row: Row) => Cursor,
): Page<Value, Cursor> {
    const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
    return {
        values: rows.slice(0, PAGE_SIZE).map(convertRow),
        nextCursor: lastRow === undefined ? null : getCursor(lastRow),
    };
}
