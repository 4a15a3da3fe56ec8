import { format } from "date-fns/format";

import type { Day } from "@/models/calendar";

export const TEMPORARY_SUFFIX = ".partial";
export const SERIES_ID_LENGTH = 8;

const NAME_PATTERN = /^tagleaf-backup-(\d{4}-\d\d-\d\d)-\d{6}-([0-9a-f]{8})-(\d+)\.txt(\.partial)?$/;

/** A file that automatic backup wrote, as its name describes it. */
export interface BackupFile {
    name: string;
    day: Day;
    epoch: number;
    /** Whether it was never verified. */
    isTemporary: boolean;
}

/** Returns a name such as `tagleaf-backup-2027-01-10-094100-5f3a9c1e-0.txt`. `time` is in ms, and is written as local. */
export function formatBackupName(time: number, seriesId: string, epoch: number): string {
    return `tagleaf-backup-${format(time, "yyyy-MM-dd-HHmmss")}-${seriesId}-${epoch}.txt`;
}

/** Returns the files of the series `seriesId` among `names`, newest first. No other file is ever touched. */
export function listSeriesFiles(names: readonly string[], seriesId: string): BackupFile[] {
    const files: BackupFile[] = [];
    for (const name of [...names].sort().reverse()) {
        const [, day = "", fileSeriesId, epoch, temporarySuffix] = NAME_PATTERN.exec(name) ?? [];
        if (fileSeriesId === seriesId) {
            files.push({ name, day, epoch: Number(epoch), isTemporary: temporarySuffix !== undefined });
        }
    }
    return files;
}
