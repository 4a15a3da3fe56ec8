import type { Month } from "@/models/due";
import type { Item } from "@/models/item";

import {
    buildPage,
    convertItemRow,
    CURSOR_COLUMN,
    ITEM_COLUMNS,
    MAX_SORT_KEY,
    PAGE_SIZE,
    type CursorRow,
    type Page,
} from "./item-rows";
import { queryCount, type Reader } from "./transaction";

const OPEN_ITEMS = "items WHERE due_month IS NOT NULL AND done_at IS NULL";
const DONE_ITEMS = "items WHERE due_month IS NOT NULL AND done_at IS NOT NULL";

/** Sorts after every timestamp. */
const MAX_DONE_AT = "~";

/** `due` holds the open items up to the current month, and `later` holds the rest. */
export type DueSection = "due" | "later";

export type DueCursor = [dueMonth: Month, createdAt: string, sortKey: string];

export type DoneCursor = [doneAt: string, sortKey: string];

/** The number of reminders in each section, and of the finished ones. */
export type DueCounts = Record<DueSection | "done", number>;

/** Reads a page of open items, the earliest due month first. */
export async function listDueItems(
    reader: Reader,
    { section, currentMonth }: { section: DueSection; currentMonth: Month },
    cursor: DueCursor | null,
): Promise<Page<Item, DueCursor>> {
    const rows = await reader.query<CursorRow & { due_month: Month }>(
        `SELECT ${ITEM_COLUMNS}, ${CURSOR_COLUMN}, due_month FROM ${OPEN_ITEMS}
             AND due_month ${section === "due" ? "<=" : ">"} ?
             AND (due_month, created_at, sort_key) > (?, ?, CAST(? AS INTEGER))
         ORDER BY due_month, created_at, sort_key LIMIT ${PAGE_SIZE + 1}`,
        [currentMonth, ...(cursor ?? ["", "", "0"])],
    );
    return buildPage(rows, convertItemRow, (row) => [row.due_month, row.created_at, row.cursor]);
}

/** Reads a page of finished reminders, the most recently finished first. */
export async function listDoneItems(reader: Reader, cursor: DoneCursor | null): Promise<Page<Item, DoneCursor>> {
    const rows = await reader.query<CursorRow & { done_at: string }>(
        `SELECT ${ITEM_COLUMNS}, ${CURSOR_COLUMN} FROM ${DONE_ITEMS}
             AND (done_at, sort_key) < (?, CAST(? AS INTEGER))
         ORDER BY done_at DESC, sort_key DESC LIMIT ${PAGE_SIZE + 1}`,
        cursor ?? [MAX_DONE_AT, MAX_SORT_KEY],
    );
    return buildPage(rows, convertItemRow, (row) => [row.done_at, row.cursor]);
}

/** Counts the reminders as of `currentMonth`. */
export async function countDueItems(reader: Reader, currentMonth: Month): Promise<DueCounts> {
    return {
        due: await queryCount(reader, `SELECT count(*) AS count FROM ${OPEN_ITEMS} AND due_month <= ?`, [currentMonth]),
        later: await queryCount(reader, `SELECT count(*) AS count FROM ${OPEN_ITEMS} AND due_month > ?`, [
            currentMonth,
        ]),
        done: await queryCount(reader, `SELECT count(*) AS count FROM ${DONE_ITEMS}`, []),
    };
}
