import { countDays, type Day } from "@/models/calendar";
import { RETENTION_MS } from "@/models/history";
import type { BackupCopy, BackupRecord } from "@/storage/backup-settings";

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

/** A file that is dated after `newFile` comes from a wrong clock. It goes last, or it would take a period forever. */
function sortByRecency(newFile: BackupFile, earlierFiles: readonly BackupFile[]): BackupFile[] {
    const pastFiles = earlierFiles.filter((file) => file.day <= newFile.day);
    const futureFiles = earlierFiles.filter((file) => file.day > newFile.day);
    return [newFile, ...pastFiles, ...futureFiles];
}

/**
 * Returns the `earlierFiles`, given newest first, that `newFile` makes obsolete. The last copy of each of 7 days and
 * 4 weeks stays, and so does `largerFileName`, unless they are of an earlier epoch. Only periods that have a copy
 * count, so a pause costs no history.
 */
export function selectObsoleteFiles(
    newFile: BackupFile,
    earlierFiles: readonly BackupFile[],
    largerFileName: string | undefined,
): BackupFile[] {
    const candidates = sortByRecency(newFile, earlierFiles).filter((file) => file.epoch === newFile.epoch);
    const keptFiles = new Set([
        ...selectPerPeriod(candidates, KEPT_DAY_COUNT, (file) => file.day),
        ...selectPerPeriod(candidates, KEPT_WEEK_COUNT, (file) => getWeekNumber(file.day)),
        ...candidates.filter((file) => file.name === largerFileName),
    ]);
    return earlierFiles.filter((file) => !keptFiles.has(file));
}

/**
 * Returns the copy from before a deletion of most items, for as long as Recently deleted keeps them. A new copy of
 * `itemCount` items would otherwise replace it within seconds.
 */
export function findLargerCopy(
    lastBackup: BackupRecord | null,
    itemCount: number,
    now: number,
): BackupCopy | undefined {
    for (const copy of [lastBackup?.largerCopy, lastBackup]) {
        if (copy && copy.itemCount > 2 * itemCount && now - copy.writtenAt < RETENTION_MS) {
            return { fileName: copy.fileName, writtenAt: copy.writtenAt, itemCount: copy.itemCount };
        }
    }
    return undefined;
}
