import type { ExportEntry } from "@/export/export-entry";
import type { ExportEnding } from "@/export/export-parser";

import type { SourceKind } from "./source-file";

export type ImportKind = SourceKind | "appFile";

/** One note to import, with valid content. An entry from another app has no id. */
export interface ImportEntry extends ExportEntry {
    /** Set when `text` is a secret, which is encrypted before it is stored. Only then can `title` go with `text`. */
    isSecret?: boolean;
    /** The link of a bookmark that brings no description of its own. */
    bareLink?: string;
}

/** What happened to the entries of another app's file on their way to notes. */
export interface ConversionCounts {
    /** Skipped: bookmarks with no link, and Firefox's saved queries. */
    noLinkCount: number;
    /** Skipped: notes and logins with nothing in them that the app can keep. */
    emptyCount: number;
    /** Skipped: in the source's trash. */
    trashedCount: number;
    /** Skipped: members of a ZIP file that held something else. */
    skippedFileCount: number;
    /** Entries whose tags, or a bookmark's text, were truncated to the limits. */
    truncatedCount: number;
    /** Entries over the text limit, which continue in further notes. */
    splitCount: number;
    /** Entries that had an attachment, a passkey or an encrypted part. */
    omittedPartsCount: number;
    /** Entries whose date is unreadable or in the future. They get the import time. */
    invalidDateCount: number;
}

export const EMPTY_CONVERSION_COUNTS: Readonly<ConversionCounts> = {
    noLinkCount: 0,
    emptyCount: 0,
    trashedCount: 0,
    skippedFileCount: 0,
    truncatedCount: 0,
    splitCount: 0,
    omittedPartsCount: 0,
    invalidDateCount: 0,
};

/** The content of a file, before it is compared with the store. */
export interface ImportFile {
    kind: ImportKind;
    /** For display: "Tagleaf export", "Pocket", "Bitwarden". */
    sourceName: string;
    entries: ImportEntry[];
    counts: ConversionCounts;
    ending: ExportEnding;
    /** The same file as one note, when it only looks like an export. */
    asOneNote?: ImportFile;
}

/** Returns whether importing `file` needs this device's key. */
export function hasSecrets(file: ImportFile): boolean {
    return file.entries.some((entry) => entry.isSecret);
}
