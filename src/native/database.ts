import { Directory, File, FileMode } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import type { Database } from "@/services/database";
import type { DatabaseFiles } from "@/services/database-files";

import { Privacy } from "../../modules/privacy";
import { wrapConnection } from "./sqlite-connection";

const DATABASE_NAME = "tagleaf.db";

/** Opens the app's database, outside the system's backups. Android's exclusion is in the manifest. */
export async function openNativeDatabase(): Promise<Database> {
    if (Platform.OS === "ios") {
        await Privacy.excludeDirectoryFromBackupAsync(defaultDatabaseDirectory);
    }
    // By default, closing also finalizes FTS5's internal statements, which SQLite then frees a second time.
    return wrapConnection(await openDatabaseAsync(DATABASE_NAME, { finalizeUnusedStatementsBeforeClosing: false }));
}

function getDirectory(): Directory {
    // expo-sqlite gives a plain path, and expo-file-system takes a URI.
    return new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`);
}

function getFile(suffix: string): File {
    return new File(getDirectory(), DATABASE_NAME + suffix);
}

/** The files in the database's directory, which is excluded from the system's backups as a whole. */
export const nativeDatabaseFiles: DatabaseFiles = {
    async listFiles() {
        const entries = getDirectory().list();
        const files = entries
            .filter((entry) => entry instanceof File)
            .filter(({ name }) => name.startsWith(DATABASE_NAME));
        return files.map((file) => ({ suffix: file.name.slice(DATABASE_NAME.length), byteCount: file.size }));
    },
    async readRange(suffix, offset, byteCount) {
        const handle = getFile(suffix).open(FileMode.ReadOnly);
        try {
            handle.offset = offset;
            return handle.readBytes(byteCount);
        } finally {
            handle.close();
        }
    },
    createEmptyFile: async (suffix) => getFile(suffix).create(),
    renameFile: async (suffix, newSuffix) => getFile(suffix).rename(DATABASE_NAME + newSuffix),
    deleteFile: async (suffix) => getFile(suffix).delete(),
};
