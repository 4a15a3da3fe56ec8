import type { BookmarkFile, BookmarkFormat } from "@/bookmarks/bookmark";
import { convertBookmarks, type ConversionCounts } from "@/bookmarks/bookmark-content";
import { scaleCheckpoint, visitTextParts, visitValues, type Checkpoint } from "@/bookmarks/checkpoint";
import { hasCsvHeader } from "@/bookmarks/csv-reader";
import { decodeText } from "@/bookmarks/decode-text";
import { MAX_BOOKMARK_BYTE_COUNT, MAX_EXPORT_BYTE_COUNT, validateByteCount } from "@/bookmarks/limits";
import { readTextBookmarks } from "@/bookmarks/text-reader";
import { UnreadableFileError } from "@/bookmarks/unreadable-file-error";
import { readZipBookmarks } from "@/bookmarks/zip-reader";
import { describeError } from "@/models/user-error";
import type { PickedFile } from "@/services/file-system";

import { isExportText, readExportEntries, type ExportEntry } from "./export-reader";

const ZIP_SIGNATURE = "PK\x03\x04";
const FIREFOX_COMPRESSED_SIGNATURE = "mozLz40\0";
const SIGNATURE_BYTE_COUNT = 1024;

export type ImportSource = "appFile" | BookmarkFormat;

/** The content of an imported file. A bookmark is an entry with no id. */
export interface ImportFile {
    source: ImportSource;
    sourceName: string;
    entries: ExportEntry[];
    counts: ConversionCounts;
}

/** A CSV file can start with `#` too: as a comment row, or as the name of its first column. */
function isAppFile(text: string): boolean {
    return isExportText(text) && (text.includes("<!-- id=") || !hasCsvHeader(text));
}

async function readBytes(file: PickedFile): Promise<Uint8Array> {
    try {
        return await file.readBytes();
    } catch (error) {
        throw new UnreadableFileError(describeError(error));
    }
}

async function readAppFile(text: string, checkpoint: Checkpoint): Promise<ImportFile> {
    const entries: ExportEntry[] = [];
    await visitTextParts(readExportEntries(text), text.length, checkpoint, ({ entry }) => entries.push(entry));
    const counts = { noLinkCount: 0, shortenedCount: 0, invalidDateCount: 0 };
    return { source: "appFile", sourceName: "Tagleaf export", entries, counts };
}

async function convertBookmarkFile(file: BookmarkFile, now: number, checkpoint: Checkpoint): Promise<ImportFile> {
    if (file.bookmarks.length === 0) {
        throw new UnreadableFileError("It has no bookmarks.");
    }
    const { contents, counts } = await convertBookmarks(file, now, scaleCheckpoint(checkpoint, 0, 0.95));
    const entries: ExportEntry[] = [];
    await visitValues(contents, scaleCheckpoint(checkpoint, 0.95, 1), ({ text, tags, createdAt }) =>
        entries.push({ text, tags, cipher: null, id: null, createdAt, updatedAt: createdAt, doneAt: null }),
    );
    return { source: file.format, sourceName: file.sourceName, entries, counts };
}

/** Reads an export file or a bookmark file, recognized by its content. Throws `UnreadableFileError`. */
export async function readImportFile(file: PickedFile, now: number, checkpoint: Checkpoint): Promise<ImportFile> {
    validateByteCount(file.byteCount, MAX_EXPORT_BYTE_COUNT);
    const bytes = await readBytes(file);
    const signature = new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
    const convertCheckpoint = scaleCheckpoint(checkpoint, 0.7, 1);
    if (signature.startsWith(ZIP_SIGNATURE)) {
        const bookmarkFile = await readZipBookmarks(bytes, scaleCheckpoint(checkpoint, 0, 0.7));
        return convertBookmarkFile(bookmarkFile, now, convertCheckpoint);
    }
    if (signature.startsWith(FIREFOX_COMPRESSED_SIGNATURE)) {
        throw new UnreadableFileError("It is a compressed Firefox backup. In Firefox, use Export Bookmarks to HTML.");
    }
    validateByteCount(bytes.length, isExportText(signature) ? MAX_EXPORT_BYTE_COUNT : MAX_BOOKMARK_BYTE_COUNT);
    const text = await decodeText(bytes, scaleCheckpoint(checkpoint, 0, 0.15));
    if (isAppFile(text)) {
        return readAppFile(text, scaleCheckpoint(checkpoint, 0.15, 1));
    }
    validateByteCount(bytes.length, MAX_BOOKMARK_BYTE_COUNT);
    const bookmarkFile = await readTextBookmarks(text, scaleCheckpoint(checkpoint, 0.15, 0.7));
    return convertBookmarkFile(bookmarkFile, now, convertCheckpoint);
}
