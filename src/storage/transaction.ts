import type { Crypto } from "@/services/crypto";
import type { Database } from "@/services/database";

/** The connection as a read task sees it. */
export type Reader = Pick<Database, "query">;

/** The connection as a write task sees it. Only `Store.write` creates one. */
export interface Transaction extends Pick<Database, "query" | "run"> {
    /** The time at which the transaction began, in ms. */
    now: number;
    crypto: Crypto;
}

/** Runs `task` between BEGIN and COMMIT, and rolls back when either the task or the commit fails. */
export async function runInTransaction<Result>(database: Database, task: () => Promise<Result>): Promise<Result> {
    await database.execute("BEGIN IMMEDIATE");
    try {
        const result = await task();
        await database.execute("COMMIT");
        return result;
    } catch (error) {
        // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
        await database.execute("ROLLBACK").catch(() => undefined);
        throw error;
    }
}

/** Runs a query that selects one column named `count`. */
export async function queryCount(reader: Reader, ...query: Parameters<Reader["query"]>): Promise<number> {
    const [row] = await reader.query<{ count: number }>(...query);
    return row?.count ?? 0;
}
