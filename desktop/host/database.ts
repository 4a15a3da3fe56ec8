import Sqlite from "better-sqlite3";

import type { Database } from "@/services/database";
import { createStatementCache } from "@/services/statement-cache";

/** Opens the SQLite file at `path`, or an in-memory database for `:memory:`. */
export function openNodeDatabase(path: string): Database {
    const connection = new Sqlite(path);
    const cache = createStatementCache<Sqlite.Statement>();

    /** Calls are synchronous, so a statement goes back at once. better-sqlite3 finalizes the ones that are dropped. */
    function prepareStatement(sql: string): Sqlite.Statement {
        const statement = cache.takeStatement(sql) ?? connection.prepare(sql);
        cache.putStatement(sql, statement);
        return statement;
    }

    return {
        async execute(sql) {
            connection.exec(sql);
        },
        async run(sql, parameters = []) {
            prepareStatement(sql).run(parameters);
        },
        async query<Row>(sql: string, parameters: readonly unknown[] = []) {
            return prepareStatement(sql).all(parameters) as Row[];
        },
        async close() {
            connection.close();
        },
    };
}
