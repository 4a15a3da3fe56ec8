import type { BackupLocation } from "@/services/backup-directory";
import type { ExportOutcome } from "@/services/file-system";
import type { BackupRecord, BackupSettings } from "@/storage/backup-settings";
import { readChangeCounters, readPendingChanges, recordCopy, type PendingChanges } from "@/storage/change-log";
import { countItems } from "@/storage/item-queries";
import { readSetting, writeSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";
import type { Reader } from "@/storage/transaction";

/** A change without a copy gets a reminder after this long, and Later silences it for as long again. */
const REMINDER_DELAY_MS = 14 * 24 * 60 * 60 * 1000;

/** What the database knows about the copies of its notes. Times are in ms. */
export interface BackupStatus extends PendingChanges {
    itemCount: number;
    lastCopy: BackupSettings["lastCopy"] | null;
    /** When an export last went to another app that did not report what became of it. */
    handedOverAt: number | null;
    /** Null while automatic backup is off. */
    location: BackupLocation | null;
    lastBackup: BackupRecord | null;
    /** Whether the copies up to `lastBackup` hold text that is now locked, or ciphers of an earlier password. */
    hasExposingCopies: boolean;
    /** The same for the copy that a repair offers, which no backup replaces. */
    hasExposingRepairCopy: boolean;
    reminderPostponedAt: number | null;
}

/** Reads the status. */
export async function readBackupStatus(reader: Reader): Promise<BackupStatus> {
    const lastBackup = await readSetting(reader, "lastBackup");
    const repairBackup = (await readSetting(reader, "repairReport"))?.backup ?? null;
    const { epoch } = await readChangeCounters(reader);
    return {
        ...(await readPendingChanges(reader)),
        itemCount: await countItems(reader),
        lastCopy: await readSetting(reader, "lastCopy"),
        handedOverAt: await readSetting(reader, "lastExportAt"),
        location: await readSetting(reader, "backupLocation"),
        lastBackup,
        hasExposingCopies: lastBackup !== null && lastBackup.epoch < epoch,
        hasExposingRepairCopy: repairBackup !== null && repairBackup.epoch < epoch,
        reminderPostponedAt: await readSetting(reader, "backupReminderPostponedAt"),
    };
}

/** Returns whether Search shows the reminder at `now`. An export that was handed over postpones it, like Later. */
export function isReminderDue(status: BackupStatus, now: number): boolean {
    if (status.oldestChangedAt === null || status.itemCount === 0) {
        return false;
    }
    const waitingSince = Math.max(status.oldestChangedAt, status.reminderPostponedAt ?? 0, status.handedOverAt ?? 0);
    return now - waitingSince >= REMINDER_DELAY_MS;
}

/** Hides the reminder for `REMINDER_DELAY_MS`. */
export function postponeReminder(store: Store): Promise<void> {
    return store.write((transaction) => writeSetting(transaction, "backupReminderPostponedAt", transaction.now));
}

/** Runs `exportItems`, which exports every item, and records its outcome. Only a saved export counts as a copy. */
export async function trackExport(store: Store, exportItems: () => Promise<ExportOutcome>): Promise<ExportOutcome> {
    const { changeNumber } = await store.read(readChangeCounters);
    const outcome = await exportItems();
    if (outcome === "saved") {
        await store.write((transaction) => recordCopy(transaction, "export", changeNumber));
    } else if (outcome === "handedOver") {
        await store.write((transaction) => writeSetting(transaction, "lastExportAt", transaction.now));
    }
    return outcome;
}
