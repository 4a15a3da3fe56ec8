import Sqlite from "better-sqlite3";

import { BLOCK_SQL, escapeBlocks, EXPORT_END, EXPORT_START, removeFirstSeparator } from "@/export/export-writer";
import type { Item } from "@/models/item";
import { buildItemRow, ITEM_COLUMNS } from "@/storage/item-rows";

/** Formats live `items`, in their order, as a whole export file. It needs no store. */
export function formatExportText(items: readonly Item[]): string {
    const connection = new Sqlite(":memory:");
    const columns = ITEM_COLUMNS.split(", ").map((column) => `@${column} AS ${column}`);
    const statement = connection.prepare(`SELECT ${BLOCK_SQL} FROM (SELECT ${columns.join()})`).pluck();
    const blocks = items.map((item) => statement.get(buildItemRow(item))).join("");
    connection.close();
    return EXPORT_START + removeFirstSeparator(escapeBlocks(blocks)) + EXPORT_END;
}
