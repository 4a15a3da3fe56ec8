import type { SqlValue } from "@/services/database";
import type { CoreServices } from "@/services/services";

import { createBackupDirectory } from "./backup-directory";
import type { HostConnection } from "./host-connection";
import { PAGE_SERVICES } from "./page-services";
import { downloadFile, pickFile } from "./web-files";

/** Builds the services of the desktop app on one connection to its host. */
export function createHostServices({ host, network }: HostConnection): CoreServices {
    return {
        ...PAGE_SERVICES,
        network,
        backupDirectory: createBackupDirectory(host),
        async openDatabase() {
            await host.openDatabase();
            return {
                execute: host.execute,
                run: host.run,
                query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
                    host.query(sql, parameters) as Promise<Row[]>,
                close: host.closeDatabase,
            };
        },
        fileSystem: {
            pickFile,
            saveFile: (file) => downloadFile(file).then(() => true),
            readDesktopPage: host.readDesktopPage,
        },
        preferences: { readValue: host.readPreference, writeValue: host.writePreference },
    };
}
