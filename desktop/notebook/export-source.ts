import { EMBEDDED_EXPORT_ID } from "@/backup/desktop-page";
import { buildEntryItem, isExportText, readExportEntries } from "@/backup/export-reader";
import { visitTextParts } from "@/bookmarks/checkpoint";
import { decodeText } from "@/bookmarks/decode-text";
import { MAX_EXPORT_BYTE_COUNT, validateByteCount } from "@/bookmarks/limits";
import { TRUNCATED_FILE_MESSAGE, UnreadableFileError } from "@/bookmarks/unreadable-file-error";
import { yieldToEventLoop } from "@/models/batches";
import { formatTimestamp, type Item } from "@/models/item";

import { buildNotebook, type Notebook } from "./notebook";

/** An export file that has not been read yet. */
export interface ExportSource {
    name: string;
    /** In ms. It dates the notes that have no metadata line. */
    modifiedAt: number;
    readText(): Promise<string>;
}

/** Returns the source for a file that was chosen or dropped. */
export function createFileSource(file: File): ExportSource {
    return {
        name: file.name,
        modifiedAt: file.lastModified,
        async readText() {
            validateByteCount(file.size, MAX_EXPORT_BYTE_COUNT);
            const buffer = await file.arrayBuffer().catch(() => {
                throw new UnreadableFileError("It is a folder, or it was moved or deleted.");
            });
            return decodeText(new Uint8Array(buffer), yieldToEventLoop);
        },
    };
}

/** Returns the export that the phone wrote into this page, or null for the page without notes. */
export function readEmbeddedExport(): ExportSource | null {
    const json = document.getElementById(EMBEDDED_EXPORT_ID)?.textContent;
    if (!json) {
        return null;
    }
    return {
        name: "Notes from your phone",
        modifiedAt: Date.parse(document.lastModified),
        async readText() {
            try {
                return JSON.parse(json) as string;
            } catch {
                throw new UnreadableFileError(TRUNCATED_FILE_MESSAGE);
            }
        },
    };
}

/** Reads and indexes `source`. Throws `UnreadableFileError` with the cause. */
export async function loadNotebook(source: ExportSource): Promise<Notebook> {
    const text = await source.readText();
    if (/\S/.test(text) && !isExportText(text)) {
        throw new UnreadableFileError(
            "It is not a Tagleaf export. Choose the text file that Export makes on your phone.",
        );
    }
    const defaultTimestamp = formatTimestamp(source.modifiedAt);
    const items: Item[] = [];
    await visitTextParts(readExportEntries(text), text.length, yieldToEventLoop, ({ entry }) =>
        items.push(buildEntryItem(entry, () => crypto.randomUUID(), defaultTimestamp)),
    );
    return buildNotebook(items);
}
