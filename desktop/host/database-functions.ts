import { join } from "node:path";

import type { Database } from "@/services/database";

import type { DatabaseFunctions } from "../protocol";
import { openNodeDatabase } from "./database";
import { createDatabaseFiles } from "./database-files";
import { ensurePrivateFile } from "./private-files";

const DATABASE_FILE_NAME = "tagleaf.db";

/** The SQLite connection of one tab. Closing it rolls back an open transaction. */
export function createDatabaseFunctions(dataDirectory: string): DatabaseFunctions {
    const path = join(dataDirectory, DATABASE_FILE_NAME);
    const files = createDatabaseFiles(path);
    let database: Database | null = null;

    function getDatabase(): Database {
        if (database === null) {
            throw new Error("The database is closed.");
        }
        return database;
    }

    async function closeDatabase(): Promise<void> {
        const closingDatabase = database;
        database = null;
        await closingDatabase?.close();
    }

    return {
        closeDatabase,
        async openDatabase() {
            await closeDatabase();
            // SQLite gives its log files the mode of the database file.
            ensurePrivateFile(path);
            database = openNodeDatabase(path);
        },
        listDatabaseFiles: files.listFiles,
        readDatabaseRange: async (...range) => Buffer.from(await files.readRange(...range)).toString("base64"),
        createEmptyDatabaseFile: files.createEmptyFile,
        renameDatabaseFile: files.renameFile,
        deleteDatabaseFile: files.deleteFile,
        execute: (sql) => getDatabase().execute(sql),
        run: (sql, parameters) => getDatabase().run(sql, parameters ?? []),
        query: (sql, parameters) => getDatabase().query(sql, parameters ?? []),
    };
}
