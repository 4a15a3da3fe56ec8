import type { DateFormatter } from "@/models/date-formatter";
import { formatCount, formatNumber } from "@/models/text";
import { describeError } from "@/models/user-error";
import { DirectoryAccessError, DirectoryMissingError } from "@/services/backup-directory";
import type { CopyKind } from "@/storage/backup-settings";

import type { BackupActivity } from "./backup-scheduler";
import { isReminderDue, type BackupStatus } from "./backup-status";
import { KEPT_DAY_COUNT, KEPT_WEEK_COUNT } from "./retention";

export const RETENTION_MESSAGE =
    `${KEPT_DAY_COUNT} daily and ${KEPT_WEEK_COUNT} weekly copies are kept. ` +
    "Locking a note or changing the password replaces them with a new one.";

const EXPOSING_REPAIR_COPY_MESSAGE =
    "The copy that Repair offers is from before you locked a note or changed the password. " +
    "It stays until you delete the damaged file.";

const COPY_VERBS: Record<CopyKind, string> = { backup: "backed up", export: "exported", sync: "synced" };
const COPY_DETAILS: Record<CopyKind, string> = {
    backup: "checked after writing",
    export: "in the file that you saved",
    sync: "also on your other device",
};

/** The status card of Backup & Import. */
export interface StatusSummary {
    /** `pending` changes get an automatic backup soon, and `unprotected` ones do not. */
    kind: "empty" | "safe" | "pending" | "unprotected" | "failed";
    title: string;
    message: string;
    /** The button that helps, if any. */
    remedy: "backUpNow" | "retry" | "chooseDirectory" | null;
}

/** The notice on Search. Only a reminder can be postponed. */
export interface BackupAlert {
    kind: "failure" | "reminder";
    message: string;
}

export const REMEDY_LABELS = {
    backUpNow: "Back up now",
    retry: "Try again",
    chooseDirectory: "Choose folder",
} as const;

function capitalizeFirstLetter(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

function describeChanges({ changedCount, lastCopy, itemCount }: BackupStatus): string {
    return lastCopy === null
        ? `${formatCount(itemCount, "note")} not backed up`
        : `${formatCount(changedCount, "note")} changed since the last ${lastCopy.kind}`;
}

function describeLastCopy({ lastCopy, handedOverAt }: BackupStatus, dates: DateFormatter): string {
    if (handedOverAt !== null && handedOverAt >= (lastCopy?.copiedAt ?? 0)) {
        const day = dates.formatRelativeDay(handedOverAt);
        return `An export was handed to another app ${day}. Tagleaf cannot tell whether it was saved.`;
    }
    return lastCopy === null
        ? "Your notes are only on this device, and in no cloud backup."
        : `Last ${lastCopy.kind}: ${dates.formatDateTime(lastCopy.copiedAt)}`;
}

function summarizeFailure(error: unknown, { lastBackup }: BackupStatus, dates: DateFormatter): StatusSummary {
    const needsDirectory = error instanceof DirectoryMissingError || error instanceof DirectoryAccessError;
    const lastGoodCopy = lastBackup === null ? "" : ` Last good copy: ${dates.formatDateTime(lastBackup.writtenAt)}.`;
    return {
        kind: "failed",
        title: "Automatic backup failed",
        message: describeError(error) + lastGoodCopy,
        remedy: needsDirectory ? "chooseDirectory" : "retry",
    };
}

/** Describes how safe the notes are. */
export function summarizeStatus(status: BackupStatus, activity: BackupActivity, dates: DateFormatter): StatusSummary {
    const { itemCount, changedCount, lastCopy, location } = status;
    if (activity.isWriting) {
        const message = "You can keep using Tagleaf meanwhile.";
        return { kind: "pending", title: `Backing up ${formatCount(itemCount, "note")}…`, message, remedy: null };
    }
    if (activity.failure !== null) {
        return summarizeFailure(activity.failure.error, status, dates);
    }
    if (itemCount === 0) {
        const message = "Write a note, or start with an import.";
        return { kind: "empty", title: "Nothing to back up yet", message, remedy: null };
    }
    if (changedCount === 0 && lastCopy !== null) {
        const subject = itemCount === 1 ? "Your note is" : `All ${formatNumber(itemCount)} notes`;
        const message = `${capitalizeFirstLetter(dates.formatDateTime(lastCopy.copiedAt))} · ${COPY_DETAILS[lastCopy.kind]}`;
        return { kind: "safe", title: `${subject} ${COPY_VERBS[lastCopy.kind]}`, message, remedy: null };
    }
    const text = { title: describeChanges(status), message: describeLastCopy(status, dates) };
    return location === null
        ? { ...text, kind: "unprotected", remedy: null }
        : { ...text, kind: "pending", remedy: "backUpNow" };
}

/** Returns the notice that Search shows at `now`, or null. */
export function findBackupAlert(status: BackupStatus, activity: BackupActivity, now: number): BackupAlert | null {
    if (activity.failure !== null) {
        return { kind: "failure", message: `Backup failed. ${describeError(activity.failure.error)}` };
    }
    return isReminderDue(status, now) ? { kind: "reminder", message: describeChanges(status) } : null;
}

/** Returns the line under the switch: "Documents / Tagleaf · 9 copies". */
export function describeLocation({ location, lastBackup }: BackupStatus): string {
    if (location === null) {
        return "Written after every change, and checked";
    }
    if (lastBackup?.location.label !== location.label) {
        return location.label;
    }
    return `${location.label} · ${lastBackup.copyCount === 1 ? "1 copy" : `${lastBackup.copyCount} copies`}`;
}

/** Returns the warning about copies that a lock or a password change has made revealing, or null. */
export function describeExposingCopies(status: BackupStatus): string | null {
    const { hasExposingCopies, hasExposingRepairCopy, location, lastBackup } = status;
    if (!hasExposingCopies || lastBackup === null) {
        return hasExposingRepairCopy ? EXPOSING_REPAIR_COPY_MESSAGE : null;
    }
    const remedy =
        location?.label === lastBackup.location.label
            ? "The next copy replaces them."
            : "Delete them, or back up to that folder again.";
    return `The copies in ${lastBackup.location.label} are from before you locked a note or changed the password. ${remedy}`;
}
