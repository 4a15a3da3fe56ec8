import type { TimestampRange } from "@/models/calendar";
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

/** Sorts after every timestamp. */
const OPEN_END = "~";

export type TimelineCursor = [createdAt: string, sortKey: string];

/** Reads a page of the items created in `range`, newest first. */
export async function listTimelineItems(
    reader: Reader,
    range: TimestampRange,
    cursor: TimelineCursor | null,
): Promise<Page<Item, TimelineCursor>> {
    const [createdAt, sortKey] = cursor ?? [range.end ?? OPEN_END, "0"];
    // A row-value comparison would seek only on created_at, then step over a whole import with one timestamp.
    const rows = await reader.query<CursorRow>(
        `SELECT ${ITEM_COLUMNS}, ${CURSOR_COLUMN} FROM (
             SELECT ${ITEM_COLUMNS}, sort_key FROM items WHERE created_at = ? AND sort_key < CAST(? AS INTEGER)
             UNION ALL
             SELECT ${ITEM_COLUMNS}, sort_key FROM items WHERE created_at >= ? AND created_at < ?
             ORDER BY created_at DESC, sort_key DESC LIMIT ${PAGE_SIZE + 1}
         )`,
        [createdAt, sortKey, range.start ?? "", createdAt],
    );
    return buildPage(rows, convertItemRow, (row) => [row.created_at, row.cursor]);
}
