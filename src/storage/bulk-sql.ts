import { yieldToEventLoop } from "@/models/batches";
import type { SqlValue } from "@/services/database";

import { BATCH_SIZE } from "./item-rows";
import type { Reader, Transaction } from "./transaction";

/** Follows a column name, and takes a JSON array as its one parameter. */
export const IN_JSON_LIST = "IN (SELECT value FROM json_each(?))";

/** A row whose keys are column names. */
export type SqlRow = Record<string, SqlValue>;

/** Parses each row of the JSON parameter once, not once per column. */
const SOURCE_ROWS = "WITH source (fields) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))";

function serializeRows(rows: readonly SqlRow[]): string {
    return JSON.stringify(rows.map(Object.values));
}

/** Inserts `rows`, which have the same keys in the same order, in one statement. */
export async function insertRows(
    transaction: Transaction,
    table: string,
    rows: readonly SqlRow[],
    verb: "INSERT" | "INSERT OR IGNORE" = "INSERT",
): Promise<void> {
    if (rows[0] === undefined) {
        return;
    }
    const columns = Object.keys(rows[0]);
    const insertClause = `${verb} INTO ${table} (${columns.join()})`;
    // The JSON form would put a single save over its budget.
    if (rows.length === 1) {
        await transaction.run(`${insertClause} VALUES (${columns.map(() => "?").join()})`, Object.values(rows[0]));
        return;
    }
    const values = columns.map((_, index) => `fields ->> ${index}`);
    await transaction.run(`${SOURCE_ROWS} ${insertClause} SELECT ${values.join()} FROM source`, [serializeRows(rows)]);
}

function buildUpdateSql(table: string, row: SqlRow): string {
    const [condition, ...assignments] = Object.keys(row).map((column, index) => `${column} = fields ->> ${index}`);
    return `${SOURCE_ROWS} UPDATE ${table} SET ${assignments.join()} FROM source WHERE ${condition}`;
}

/** Updates rows in one statement. The first key of each of `rows` selects the row, and the others are assigned. */
export async function updateRows(transaction: Transaction, table: string, rows: readonly SqlRow[]): Promise<void> {
    if (rows[0] !== undefined) {
        await transaction.run(buildUpdateSql(table, rows[0]), [serializeRows(rows)]);
    }
}

/** Like `updateRows`, and returns `resultColumns` of the updated rows, in no defined order. */
export async function updateAndReadRows<Result>(
    transaction: Transaction,
    table: string,
    rows: readonly SqlRow[],
    resultColumns: string,
): Promise<Result[]> {
    if (rows[0] === undefined) {
        return [];
    }
    return transaction.query(`${buildUpdateSql(table, rows[0])} RETURNING ${resultColumns}`, [serializeRows(rows)]);
}

/** A table to scan. `columns` must select the unique column `key` under the name `cursor`. */
export interface ScanSource {
    table: string;
    columns: string;
    key: string;
}

/** Passes every row to `processBatch` in ascending order of `key`, yielding to the event loop between batches. */
export async function scanRows<Row extends { cursor: SqlValue }>(
    reader: Reader,
    { table, columns, key }: ScanSource,
    processBatch: (rows: Row[]) => Promise<void> | void,
): Promise<void> {
    const select = `SELECT ${columns} FROM ${table}`;
    const order = `ORDER BY ${key} LIMIT ${BATCH_SIZE}`;
    let rows = await reader.query<Row>(`${select} ${order}`);
    while (rows.length > 0) {
        await processBatch(rows);
        await yieldToEventLoop();
        const lastRow = rows[BATCH_SIZE - 1];
        rows = lastRow === undefined ? [] : await reader.query(`${select} WHERE ${key} > ? ${order}`, [lastRow.cursor]);
    }
}
