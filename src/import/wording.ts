import { formatCount, formatNumber } from "@/models/text";

import type { ImportResult } from "./apply";
import { hasSecrets, type ImportFile } from "./import-file";
import type { ImportOptions } from "./plan";
import type { ImportCounts, ImportPreview } from "./preview";
import { getPercentage, type ImportPhase, type ImportProgress } from "./progress";
import type { UndoResult } from "./undo";

export const PHASE_LABELS: Record<ImportPhase, string> = {
    reading: "Reading the file…",
    parsing: "Finding the entries…",
    converting: "Preparing the notes…",
    checking: "Checking for duplicates…",
    locking: "Locking…",
    saving: "Importing…",
};

const DELETE_FILE_MESSAGE =
    "Now delete the file that you exported. It is not encrypted, so anyone who finds it can read your passwords.";

/** In display order. */
const COUNT_LABELS: readonly (readonly [keyof ImportCounts, string])[] = [
    ["addedCount", "New"],
    ["updatedCount", "Updated"],
    ["restoredCount", "Deleted here, coming back"],
    ["unchangedCount", "Unchanged"],
    ["olderCount", "Older than your copy, skipped"],
    ["conflictCount", "Changed here too, to review"],
    ["duplicateCount", "Duplicates, skipped"],
    ["alreadySavedCount", "Already saved, skipped"],
    ["trashedCount", "In the trash, skipped"],
    ["noLinkCount", "Without a link, skipped"],
    ["emptyCount", "Nothing to keep, skipped"],
    ["skippedFileCount", "Other files, skipped"],
    ["omittedPartsCount", "Attachments or encrypted parts left out"],
    ["splitCount", "Too long, continued in another note"],
    ["truncatedCount", "Shortened to fit"],
    ["invalidDateCount", "Date unreadable, set to today"],
];

export interface CountLine {
    name: keyof ImportCounts;
    label: string;
    count: number;
}

export interface ImportNotice {
    tone: "success" | "warning" | "lock";
    message: string;
}

/** A switch of the preview. */
export interface OptionLine {
    name: keyof ImportOptions;
    label: string;
    description: string;
    isOn: boolean;
}

/** Formats the count of a phase: "1,200 of 50,000" for entries, and a percentage for any other unit. */
export function formatProgressCount(progress: ImportProgress): string {
    const { phase, completedCount, totalCount } = progress;
    if (phase === "reading" || phase === "parsing") {
        return `${getPercentage(progress)}%`;
    }
    return `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`;
}

/** Lists the new notes, and every other count that is not 0. */
export function listCountLines(counts: ImportCounts): CountLine[] {
    const lines = COUNT_LABELS.map(([name, label]) => ({ name, label, count: counts[name] }));
    return lines.filter(({ name, count }) => name === "addedCount" || count > 0);
}

/** Lists the switches that would change this import, or that already do. */
export function listOptionLines({ counts, options }: ImportPreview): OptionLine[] {
    const lines: OptionLine[] = [];
    if (counts.alreadySavedCount > 0 || !options.skipsAlreadySaved) {
        lines.push({
            name: "skipsAlreadySaved",
            label: "Skip what is already saved",
            description: "You have the same link or text, maybe under other tags",
            isOn: options.skipsAlreadySaved,
        });
    }
    if (counts.olderCount > 0 || options.takesOlder) {
        lines.push({
            name: "takesOlder",
            label: "Use the older versions anyway",
            description: "Your current text stays under Earlier versions",
            isOn: options.takesOlder,
        });
    }
    return lines;
}

function describeEnding({ ending, entries }: ImportFile): string | null {
    if (ending === "truncated") {
        return `This file was cut short. You can still import its ${formatCount(entries.length, "complete note")}.`;
    }
    return ending === "possiblyTruncated"
        ? "The last note has no closing line. Unless you typed it yourself, this file may have been cut short."
        : null;
}

/** Lists the warnings about a file: that it is truncated, removes locks, or may repeat locked notes. */
export function listFileWarnings(file: ImportFile, counts: ImportCounts): ImportNotice[] {
    const notices: ImportNotice[] = [];
    const endingMessage = describeEnding(file);
    if (endingMessage !== null) {
        notices.push({ tone: "warning", message: endingMessage });
    }
    if (counts.unlockedCount > 0) {
        const message = `This removes the lock from ${formatCount(counts.unlockedCount, "note")}, which the file has unlocked.`;
        notices.push({ tone: "warning", message });
    }
    if (counts.uncomparedCount > 0) {
        const message =
            `You may already have ${formatNumber(counts.uncomparedCount)} of these, locked with another password. ` +
            "They come in again unless you first open “Notes under another password” in Settings.";
        notices.push({ tone: "warning", message });
    }
    return notices;
}

/** Lists what the user should know before importing. */
export function listPreviewNotices({ file, counts, changeCount }: ImportPreview): ImportNotice[] {
    const notices = listFileWarnings(file, counts);
    if (file.asOneNote !== undefined && file.kind === "appFile") {
        const message =
            "The “#” line of each note is read as its tags. If it is a heading, import the file as one note.";
        notices.push({ tone: "warning", message });
    }
    if (changeCount === 0) {
        const message =
            counts.olderCount > 0
                ? "Nothing in this file is newer than your notes."
                : "There is nothing new in this file.";
        notices.push({ tone: "success", message });
    } else if (hasSecrets(file)) {
        const subject = file.kind === "passwords" ? "Every entry is" : "Notes with one-time codes are";
        notices.push({
            tone: "lock",
            message: `${subject} locked before anything is saved. Each name or site becomes a title, which stays visible, like the tags. Any that you already have are skipped.`,
        });
    }
    if (changeCount === 0 && hasSecrets(file)) {
        notices.push({ tone: "warning", message: DELETE_FILE_MESSAGE });
    }
    return notices;
}

/** Returns the label of the button that applies `preview`. */
export function formatImportAction({ file, changeCount }: ImportPreview): string {
    return `Import ${formatCount(changeCount, file.kind === "passwords" ? "password" : "note")}`;
}

/** Says what an import did. */
export function describeResult(file: ImportFile, { changeCount }: ImportResult): string {
    const noun = file.kind === "passwords" ? "password" : "note";
    return changeCount === 0 ? "Nothing new to import" : `Imported ${formatCount(changeCount, noun)}`;
}

/** Lists what is left for the user to do after an import. */
export function listResultNotices(file: ImportFile, { counts }: ImportResult): ImportNotice[] {
    const notices: ImportNotice[] = [];
    if (hasSecrets(file)) {
        notices.push({ tone: "warning", message: DELETE_FILE_MESSAGE });
    }
    if (counts.conflictCount > 0) {
        const message = `${formatCount(counts.conflictCount, "note")} changed both here and in the file. Both versions are kept for you to review.`;
        notices.push({ tone: "warning", message });
    }
    return notices;
}

/** Says what undoing an import did. */
export function describeUndo({ removedCount, keptCount }: UndoResult): string {
    const removed = `Removed ${formatCount(removedCount, "imported note")}`;
    return keptCount === 0 ? removed : `${removed}. Kept ${formatNumber(keptCount)} that you have edited.`;
}
