import { countDays, type Day } from "@/models/calendar";

import type { BackupFile } from "./backup-names";

export const KEPT_DAY_COUNT = 7;
export const KEPT_WEEK_COUNT = 4;

const FIRST_MONDAY: Day = "1970-01-05";

function getWeekNumber(day: Day): number {
    return Math.floor(countDays(FIRST_MONDAY, day) / 7);
}

/** Returns the first of `files` in each of their first `periodCount` periods. */
function selectPerPeriod(
    files: readonly BackupFile[],
    periodCount: number,
    getPeriod: (file: BackupFile) => string | number,
): BackupFile[] {
    const filesByPeriod = new Map<string | number, BackupFile>();
    for (const file of files) {
        if (filesByPeriod.size < periodCount && !filesByPeriod.has(getPeriod(file))) {
            filesByPeriod.set(getPeriod(file), file);
        }
    }
    return [...filesByPeriod.values()];
}

/**
 * Returns the `earlierFiles`, given newest first, that `newFile` makes obsolete. The last copy of each of 7 days and
 * 4 weeks stays, unless it is of an earlier epoch. Only periods that have a copy count, so a pause costs no history.
 */
export function selectObsoleteFiles(newFile: BackupFile, earlierFiles: readonly BackupFile[]): BackupFile[] {
    // `newFile` goes first whatever its name says, because the clock may have been set back.
    const candidates = [newFile, ...earlierFiles.filter((file) => file.epoch >= newFile.epoch)];
    const keptFiles = new Set([
        ...selectPerPeriod(candidates, KEPT_DAY_COUNT, (file) => file.day),
        ...selectPerPeriod(candidates, KEPT_WEEK_COUNT, (file) => getWeekNumber(file.day)),
    ]);
    return earlierFiles.filter((file) => !keptFiles.has(file));
}
