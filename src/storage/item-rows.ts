import { getKeyCreatedAt } from "@/models/cipher-layout";
import { DatabaseDamagedError } from "@/models/damage";
import { findDueMonth } from "@/models/due";
import { buildTombstone, type Item, type TagChange } from "@/models/item";
import type { TagState } from "@/models/item-changes";
import type { Crypto } from "@/services/crypto";
import type { SqlValue } from "@/services/database";

import { computeItemHash } from "./item-hash";

export const PAGE_SIZE = 50;

/**
 * Rows per statement in bulk reads and writes. Each statement is one call into native code on a phone. Without a JIT
 * compiler, a larger batch can block the event loop for over 100 ms.
 */
export const BATCH_SIZE = 500;

/** The columns of `ItemRow`, common to every table that stores whole items. */
export const ITEM_COLUMNS =
    "id, title, text, tags, cipher, created_at, updated_at, done_at, done_changed_at, revisions, tag_changes";

/** Sort keys exceed 2^53, so JavaScript holds them as text. */
export const CURSOR_COLUMN = "CAST(sort_key AS TEXT) AS cursor";

/** Greater than every sort key. */
export const MAX_SORT_KEY = "9223372036854775807";

export type ItemRow = {
    id: string;
    title: string;
    text: string;
    /** Separated by spaces, which no tag contains. */
    tags: string;
    cipher: string | null;
    created_at: string;
    updated_at: string;
    done_at: string | null;
    done_changed_at: string | null;
    /** Separated by spaces. */
    revisions: string;
    /** A JSON array of `TagChange`. */
    tag_changes: string;
};

export type TombstoneRow = {
    id: string;
    created_at: string;
    deleted_at: string;
    is_locked: number;
    revisions: string;
    hash: string;
};

export type CursorRow = ItemRow & { cursor: string };

/** A page of a keyset-paginated list. `nextCursor` is null on the last page. */
export interface Page<Value, Cursor> {
    values: Value[];
    nextCursor: Cursor | null;
}

function parseItemRow(row: ItemRow): Item {
    if ((row.cipher ?? row.text).endsWith("\0")) {
        throw new Error("the text ends in a NUL");
    }
    return {
        id: row.id,
        title: row.title,
        text: row.text,
        tags: row.tags.split(" "),
        locked: row.cipher !== null,
        cipher: row.cipher,
        createdAt: row.created_at,
        updatedAt: row.updated_at,
        deletedAt: null,
        doneAt: row.done_at,
        doneChangedAt: row.done_changed_at,
        revisions: row.revisions.split(" "),
        // Most items have none, so most rows skip the parser.
        tagChanges: row.tag_changes === "[]" ? [] : (JSON.parse(row.tag_changes) as TagChange[]),
    };
}

/** Converts a row to a live item. SQLite has no checksums, so it can return a damaged row without an error. */
export function convertItemRow(row: ItemRow): Item {
    try {
        return parseItemRow(row);
    } catch (error) {
        throw new DatabaseDamagedError(`the row of item ${row.id} is malformed`, { cause: error });
    }
}

/** Converts a live item to a row. */
export function buildItemRow(item: Item): ItemRow {
    return {
        id: item.id,
        title: item.title,
        text: item.text,
        tags: item.tags.join(" "),
        cipher: item.cipher,
        created_at: item.createdAt,
        updated_at: item.updatedAt,
        done_at: item.doneAt,
        done_changed_at: item.doneChangedAt,
        revisions: item.revisions.join(" "),
        tag_changes: JSON.stringify(item.tagChanges),
    };
}

/** Converts a row of `tombstones` to an item. */
export function convertTombstoneRow(row: TombstoneRow): Item {
    const fields = { id: row.id, createdAt: row.created_at, locked: row.is_locked === 1 };
    return buildTombstone({ ...fields, revisions: row.revisions.split(" ") }, row.deleted_at);
}

/** Converts a deleted item to a row of `tombstones`. */
export function buildTombstoneRow(item: Item, crypto: Crypto): TombstoneRow {
    return {
        id: item.id,
        created_at: item.createdAt,
        deleted_at: item.updatedAt,
        is_locked: Number(item.locked),
        revisions: item.revisions.join(" "),
        hash: computeItemHash(item, crypto),
    };
}

/** Returns the columns of `items` that a tag change writes, except `hash`. */
export function buildTagStateColumns(state: TagState): Record<string, SqlValue> {
    return {
        tags: state.tags.join(" "),
        tag_changes: JSON.stringify(state.tagChanges),
        done_at: state.doneAt,
        done_changed_at: state.doneChangedAt,
        due_month: findDueMonth(state.tags),
    };
}

/** Returns the id of a live item, then the columns of `items` that can change while its text and dates stay. */
export function buildMutableColumns(item: Item, crypto: Crypto): Record<string, SqlValue> {
    const columns = {
        id: item.id,
        cipher: item.cipher,
        revisions: item.revisions.join(" "),
        key_created_at: getKeyCreatedAt(item.cipher),
        hash: computeItemHash(item, crypto),
    };
    // In bulk writes, Object.assign is several times faster than a spread.
    return Object.assign(columns, buildTagStateColumns(item));
}

/** Converts a live item to a row of `items`. */
export function buildStoredItemRow(sortKey: string, item: Item, crypto: Crypto): Record<string, SqlValue> {
    const { title, text, createdAt, updatedAt } = item;
    const fixedColumns = { sort_key: sortKey, title, text, created_at: createdAt, updated_at: updatedAt };
    return Object.assign(buildMutableColumns(item, crypto), fixedColumns);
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
