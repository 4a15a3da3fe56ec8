import type { Database as SqliteConnection } from "@sqlite.org/sqlite-wasm";

import type { Database, SqlValue } from "@/services/database";

/** Implements `Database` on a connection of SQLite in WebAssembly. */
export function wrapWasmConnection(connection: SqliteConnection): Database {
    return {
        execute: async (sql) => void connection.exec(sql),
        run: async (sql, parameters = []) => void connection.exec({ sql, bind: [...parameters] }),
        query: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
            connection.exec({ sql, bind: [...parameters], rowMode: "object", returnValue: "resultRows" }) as Row[],
        close: async () => connection.close(),
    };
}
