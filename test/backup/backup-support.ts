import { writeBackup } from "@/backup/write-backup";

import { MEMORY_LOCATION } from "../../dev/memory-backup-directory";
import { parseExportEntries } from "../support/parse-export";
import { buildCipher } from "./arbitraries";

export const DAY_MS = 24 * 60 * 60 * 1000;

export const LOCKED_CONTENT = { text: "", cipher: buildCipher(1) };

/** Writes one backup of `store` into `directory`. */
export function backUpStore(store, directory, yieldControl = async () => undefined) {
    return writeBackup(store, { directory, location: MEMORY_LOCATION, yieldControl });
}

/** Returns the texts in the backup `content`. Throws unless the file is complete. */
export function parseBackupTexts(content) {
    expect(content.endsWith("\n<!-- end -->\n")).toBe(true);
    return parseExportEntries(content).map((entry) => entry.text);
}

/** Returns the texts in each file of a memory directory, oldest file first. */
export function listBackupTexts(directory) {
    const names = [...directory.files.keys()].sort();
    return names.map((name) => parseBackupTexts(directory.files.get(name)));
}
