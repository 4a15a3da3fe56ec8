import { processInBatches, type ProgressListener } from "@/models/batches";
import type { SqlValue } from "@/services/database";

import { insertRows, type SqlRow } from "../bulk-sql";
import { DERIVED_TABLES } from "../item-indexes";
import type { Reader, Transaction } from "../transaction";
import type { DamagedDatabase } from "./damaged-database";
import type { RecordValue } from "./records";
import { readRecords, type TreeRecord } from "./tree-pages";

/** About as many rows of `items` as one statement of a bulk write takes. */
const PAGE_BATCH_SIZE = 50;

/** Schema 1 also derived `tag_spellings`. */
const SKIPPED_TABLES = [...DERIVED_TABLES, "tag_spellings"];

/** The columns that are parsed on each read, where a changed byte would fail again after the repair. */
const JSON_COLUMNS = ["tag_changes", "value"];

interface Column {
    name: string;
    type: string;
    isRequired: number;
    /** From 1, or 0 for a column outside the primary key. */
    keyIndex: number;
}

interface TableLayout {
    name: string;
    hasRowId: boolean;
    /** In the order of a record's values. */
    columns: Column[];
    /** The INTEGER PRIMARY KEY, whose value is the row id and not part of the record. */
    rowIdColumn: Column | undefined;
}

async function readTableLayout(reader: Reader, name: string, hasRowId: boolean): Promise<TableLayout> {
    const columns = await reader.query<Column>(
        'SELECT name, type, "notnull" AS isRequired, pk AS keyIndex FROM pragma_table_info(?) ORDER BY cid',
        [name],
    );
    const keyColumns = columns.filter((column) => column.keyIndex > 0);
    keyColumns.sort((first, second) => first.keyIndex - second.keyIndex);
    if (hasRowId) {
        const isRowIdAlias = keyColumns.length === 1 && keyColumns[0]?.type === "INTEGER";
        return { name, hasRowId, columns, rowIdColumn: isRowIdAlias ? keyColumns[0] : undefined };
    }
    const otherColumns = columns.filter((column) => column.keyIndex === 0);
    return { name, hasRowId, columns: [...keyColumns, ...otherColumns], rowIdColumn: undefined };
}

/** Reads the layout of every table that holds data of its own. */
async function readTableLayouts(reader: Reader): Promise<TableLayout[]> {
    const tables = await reader.query<{ name: string; isWithoutRowId: number }>(
        `SELECT name, wr AS isWithoutRowId FROM pragma_table_list
         WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%'`,
    );
    const layouts: TableLayout[] = [];
    for (const { name, isWithoutRowId } of tables.filter((table) => !SKIPPED_TABLES.includes(table.name))) {
        layouts.push(await readTableLayout(reader, name, isWithoutRowId === 0));
    }
    return layouts;
}

function isJson(text: string): boolean {
    try {
        JSON.parse(text);
        return true;
    } catch {
        return false;
    }
}

/** Returns undefined when `value` cannot belong to `column`. */
function convertValue(value: RecordValue | undefined, column: Column): SqlValue | undefined {
    if (value === null) {
        return column.isRequired ? undefined : null;
    }
    if (column.type === "TEXT") {
        const isValid = typeof value === "string" && (!JSON_COLUMNS.includes(column.name) || isJson(value));
        return isValid ? value : undefined;
    }
    if (typeof value === "bigint") {
        return String(value);
    }
    return typeof value === "number" ? value : undefined;
}

/** Returns null when the number or the types of the values show that `record` is not a row of this table. */
function convertRecord(record: TreeRecord | null, { columns, rowIdColumn }: TableLayout): SqlRow | null {
    if (record?.values.length !== columns.length) {
        return null;
    }
    const row: SqlRow = {};
    for (const [index, column] of columns.entries()) {
        const value = convertValue(column === rowIdColumn ? record.rowId : record.values[index], column);
        if (value === undefined) {
            return null;
        }
        row[column.name] = value;
    }
    return row;
}

/** Copies the rows on `pageNumbers`. Returns whether every record there was one. */
async function copyPages(
    transaction: Transaction,
    source: DamagedDatabase,
    layout: TableLayout,
    pageNumbers: readonly number[],
): Promise<boolean> {
    const rows: (SqlRow | null)[] = [];
    for (const pageNumber of pageNumbers) {
        const records = await readRecords(source.file, pageNumber);
        rows.push(...records.map((record) => convertRecord(record, layout)));
    }
    const validRows = rows.filter((row) => row !== null);
    await insertRows(transaction, layout.name, validRows, "INSERT OR IGNORE");
    return validRows.length === rows.length;
}

/**
 * Copies every readable row of `source` into the empty tables of the same schema, except the derived ones.
 * Returns the tables that may have lost rows. Progress counts pages.
 */
export async function copyTables(
    transaction: Transaction,
    source: DamagedDatabase,
    onProgress: ProgressListener,
): Promise<Set<string>> {
    const tables = (await readTableLayouts(transaction)).map((layout) => {
        return { layout, ...source.locateTree(layout.name, layout.hasRowId ? "table" : "index") };
    });
    const totalCount = tables.reduce((sum, table) => sum + table.pageNumbers.length, 0);
    const damagedTables = new Set<string>();
    let completedCount = 0;

    for (const { layout, pageNumbers, isIntact } of tables) {
        if (!isIntact) {
            damagedTables.add(layout.name);
        }
        await processInBatches(pageNumbers, PAGE_BATCH_SIZE, async (batch) => {
            if (!(await copyPages(transaction, source, layout, batch))) {
                damagedTables.add(layout.name);
            }
            completedCount += batch.length;
            onProgress(completedCount, totalCount);
        });
    }
    return damagedTables;
}
