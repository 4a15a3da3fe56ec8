import { writeBackup } from "@/backup/write-backup";
import { readExportFile } from "@/export/export-reader";

import { MEMORY_LOCATION } from "../../dev/memory-backup-directory";
import { createMemoryFile } from "../support/memory-file";

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Writes one backup of `store` into `directory`. */
export function backUpStore(store, directory, yieldControl = async () => undefined) {
    return writeBackup(store, { directory, location: MEMORY_LOCATION, yieldControl });
}

/** Returns the texts in the backup `content`. Throws unless the file is complete. */
export async function readBackupTexts(content) {
    const { entries, ending } = await readExportFile(createMemoryFile(content));
    expect(ending).toBe("complete");
    return entries.map((entry) => entry.text);
}

/** Returns the texts in each file of a memory directory, oldest file first. */
export function listBackupTexts(directory) {
    const names = [...directory.files.keys()].sort();
    return Promise.all(names.map((name) => readBackupTexts(directory.files.get(name))));
}
