import type { BackupLocation } from "@/services/backup-directory";

/** The ways in which every note gets a copy outside the database. */
export type CopyKind = "backup" | "export" | "sync";

export interface ChangeCounters {
    /** Grows with each write of items. */
    changeNumber: number;
    /** Grows when stored text is locked or a key changes. A backup of a lower epoch would expose that text. */
    epoch: number;
}

/** One verified file of automatic backup. */
export interface BackupCopy {
    fileName: string;
    /** In ms. */
    writtenAt: number;
    itemCount: number;
}

/** The newest good automatic backup, and the counters at the moment that it began. */
export interface BackupRecord extends BackupCopy, ChangeCounters {
    location: BackupLocation;
    /** An earlier copy that is kept because most of its items have been deleted since. */
    largerCopy?: BackupCopy;
    /** This device's backups in the directory, this one included. */
    copyCount: number;
}

/** The settings of backups and their status. */
export interface BackupSettings {
    changeCounters: ChangeCounters;
    /** The last complete copy of any kind. `copiedAt` is in ms. */
    lastCopy: { kind: CopyKind; copiedAt: number };
    /** Set while automatic backup is on. */
    backupLocation: BackupLocation;
    /** Part of each file name. It tells this database's backups from those of another one in the same directory. */
    backupSeriesId: string;
    lastBackup: BackupRecord;
    /** In ms. */
    backupReminderPostponedAt: number;
}
