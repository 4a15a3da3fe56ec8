import { open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { basename, dirname } from "node:path";

import type { DatabaseFile, DatabaseFiles } from "@/services/database-files";

import { PRIVATE_FILE_MODE } from "./private-files";

const SUFFIX_PATTERN = /^[\w.-]*$/;

/** Gives access to the files whose path starts with `databasePath`, and to no others. */
export function createDatabaseFiles(databasePath: string): DatabaseFiles {
    function getPath(suffix: string): string {
        if (!SUFFIX_PATTERN.test(suffix)) {
            throw new Error(`suffix ${JSON.stringify(suffix)} is not part of a file name`);
        }
        return databasePath + suffix;
    }

    return {
        async listFiles() {
            const databaseName = basename(databasePath);
            const files: DatabaseFile[] = [];
            for (const name of await readdir(dirname(databasePath))) {
                if (name.startsWith(databaseName)) {
                    const suffix = name.slice(databaseName.length);
                    files.push({ suffix, byteCount: (await stat(databasePath + suffix)).size });
                }
            }
            return files;
        },
        async readRange(suffix, offset, byteCount) {
            const file = await open(getPath(suffix));
            try {
                const { buffer, bytesRead } = await file.read(new Uint8Array(byteCount), 0, byteCount, offset);
                return buffer.subarray(0, bytesRead);
            } finally {
                await file.close();
            }
        },
        createEmptyFile: async (suffix) => writeFile(getPath(suffix), "", { flag: "wx", mode: PRIVATE_FILE_MODE }),
        renameFile: async (suffix, newSuffix) => rename(getPath(suffix), getPath(newSuffix)),
        deleteFile: async (suffix) => rm(getPath(suffix)),
    };
}
