import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import type { Database, SqlValue } from "@/services/database";

import { Privacy } from "../../modules/privacy";

const DATABASE_NAME = "tagleaf.db";

/** Opens the app's database, outside the system's backups. Android's exclusion is in the manifest. */
export async function openNativeDatabase(): Promise<Database> {
    if (Platform.OS === "ios") {
        await Privacy.excludeDirectoryFromBackupAsync(defaultDatabaseDirectory);
    }
    // By default, closing also finalizes FTS5's internal statements, which SQLite then frees a second time.
    // runAsync and getAllAsync finalize their own.
    const connection = await openDatabaseAsync(DATABASE_NAME, { finalizeUnusedStatementsBeforeClosing: false });
    return {
        execute: (sql) => connection.execAsync(sql),
        async run(sql, parameters = []) {
            await connection.runAsync(sql, [...parameters]);
        },
        query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
            connection.getAllAsync<Row>(sql, [...parameters]),
        close: () => connection.closeAsync(),
    };
}
