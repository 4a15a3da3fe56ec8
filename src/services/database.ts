export type SqlValue = string | number | null;

/** One SQLite connection. Parameters are positional (`?`). */
export interface Database {
    /** Runs one or more statements that take no parameters. */
    execute(sql: string): Promise<void>;
    /** Runs one statement and discards its rows. */
    run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
    /** Runs one statement and returns its rows, keyed by column name. */
    query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
    close(): Promise<void>;
}
