import Sqlite from "better-sqlite3";

import type { Database } from "@/services/database";

/** Opens the SQLite file at `path`, or an in-memory database for `:memory:`. */
export function openNodeDatabase(path: string): Database {
    const connection = new Sqlite(path);
    return {
        async execute(sql) {
            connection.exec(sql);
        },
        async run(sql, parameters = []) {
            connection.prepare(sql).run(parameters);
        },
        async query<Row>(sql: string, parameters: readonly unknown[] = []) {
            return connection.prepare(sql).all(parameters) as Row[];
        },
        async close() {
            connection.close();
        },
    };
}
