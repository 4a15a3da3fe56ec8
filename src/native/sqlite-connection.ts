import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

import type { Database, SqlValue } from "@/services/database";
import { createStatementCache } from "@/services/statement-cache";

/** Implements `Database` on expo-sqlite. Reusing a statement also saves each call two trips to native code. */
export function wrapConnection(connection: SQLiteDatabase): Database {
    const cache = createStatementCache<SQLiteStatement>();

    async function query<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
        const statement = cache.takeStatement(sql) ?? (await connection.prepareAsync(sql));
        let rows: Row[];
        try {
            const result = await statement.executeAsync<Row>([...parameters]);
            rows = await result.getAllAsync();
        } catch (error) {
            // Finalizing a failed statement reports its error again.
            await statement.finalizeAsync().catch(() => undefined);
            throw error;
        }
        await cache.putStatement(sql, statement)?.finalizeAsync();
        return rows;
    }

    return {
        query,
        execute: (sql) => connection.execAsync(sql),
        // A statement with unread rows would stay active, and block the commit.
        run: async (sql, parameters) => void (await query(sql, parameters)),
        async close() {
            for (const statement of cache.takeAllStatements()) {
                await statement.finalizeAsync();
            }
            await connection.closeAsync();
        },
    };
}
