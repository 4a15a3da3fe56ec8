import { toByteArray } from "base64-js";

import type { SqlValue } from "@/services/database";
import type { CoreServices } from "@/services/services";

import { createBackupDirectory } from "./backup-directory";
import type { HostConnection } from "./host-connection";
import { PAGE_SERVICES } from "./page-services";
import { downloadFile, pickFile } from "./web-files";

/** Builds the services of the desktop app on its host. Opening the database also connects. */
export function createHostServices({ host, network, connect, getStatus }: HostConnection): CoreServices {
    return {
        ...PAGE_SERVICES,
        network,
        backupDirectory: createBackupDirectory(host),
        async openDatabase() {
            await connect();
            await host.openDatabase();
            return {
                execute: host.execute,
                run: host.run,
                query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
                    host.query(sql, parameters) as Promise<Row[]>,
                // The host closes the database of a tab that it has lost.
                close: async () => (getStatus() === "connected" ? host.closeDatabase() : undefined),
            };
        },
        databaseFiles: {
            listFiles: host.listDatabaseFiles,
            readRange: (...range) => host.readDatabaseRange(...range).then(toByteArray),
            createEmptyFile: host.createEmptyDatabaseFile,
            renameFile: host.renameDatabaseFile,
            deleteFile: host.deleteDatabaseFile,
        },
        fileSystem: {
            pickFile,
            saveFile: (file) => downloadFile(file).then(() => true),
            readDesktopPage: host.readDesktopPage,
        },
        preferences: { readValue: host.readPreference, writeValue: host.writePreference },
    };
}
