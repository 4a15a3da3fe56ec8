import type { Month } from "@/models/due";
import type { Item } from "@/models/item";

import {
    buildPage,
    convertItemRow,
    CURSOR_COLUMN,
    ITEM_COLUMNS,
    PAGE_SIZE,
    type CursorRow,
    type Page,
} from "./item-rows";
import type { Reader } from "./transaction";

const OPEN_ITEMS = "items WHERE due_month IS NOT NULL AND done_at IS NULL";

/** `due` holds the open items up to the current month, and `later` holds the rest. */
export type DueSection = "due" | "later";

export type DueCursor = [dueMonth: Month, createdAt: string, sortKey: string];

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

/** Counts the open items of each section. */
export async function countDueItems(reader: Reader, currentMonth: Month): Promise<Record<DueSection, number>> {
    const [counts] = await reader.query<Record<DueSection, number>>(
        `SELECT count(*) FILTER (WHERE due_month <= ?) AS due, count(*) FILTER (WHERE due_month > ?) AS later
         FROM ${OPEN_ITEMS}`,
        [currentMonth, currentMonth],
    );
    return counts ?? { due: 0, later: 0 };
}
