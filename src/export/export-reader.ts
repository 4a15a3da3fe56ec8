import { yieldToEventLoop, type ProgressListener } from "@/models/batches";
import { MAX_TEXT_LENGTH } from "@/models/item";
import type { ReadableFile } from "@/services/file-system";

import { EmbeddedExportExtractor, isDesktopPage } from "./desktop-page";
import type { ExportEntry } from "./export-entry";
import { ExportParser, type ExportEnding } from "./export-parser";
import { FORMAT_LINE } from "./export-syntax";
import { NOT_UTF8_MESSAGE, UnreadableFileError } from "./unreadable-file-error";

/** In bytes or characters. One chunk takes under 30 ms in an engine with no JIT. */
const CHUNK_LENGTH = 64 * 1024;
const HEAD_BYTE_COUNT = 4 * 1024;

/** Enough for the longest note at 4 bytes per character, with its tags and metadata. */
const FIRST_NOTE_BYTE_COUNT = 5 * MAX_TEXT_LENGTH;

const FORMAT_LINE_START_PATTERN = /^\s*<!--\s*tagleaf format=/;
const HEADER_START_PATTERN = /^\s*(?:---\s+)?#/;
const WRITTEN_METADATA_PATTERN = /^<!-- id=\S+ created=/m;

/** The app wrote an `export` or a `desktopPage`. A `handWritten` file only starts like an export. */
export type ExportKind = "export" | "desktopPage" | "handWritten";

async function readHead(file: ReadableFile, byteCount: number): Promise<string> {
    return new TextDecoder().decode(await file.readRange(0, byteCount));
}

/** Returns what kind of export `file` is, by its content, or null when it is none. */
export async function detectExportKind(file: ReadableFile): Promise<ExportKind | null> {
    const head = await readHead(file, HEAD_BYTE_COUNT);
    const isTruncatedInFirstLine = head !== "" && FORMAT_LINE.startsWith(head);
    if (FORMAT_LINE_START_PATTERN.test(head) || isTruncatedInFirstLine) {
        return "export";
    }
    if (isDesktopPage(head)) {
        return "desktopPage";
    }
    if (!HEADER_START_PATTERN.test(head)) {
        return null;
    }
    const hasMetadata =
        WRITTEN_METADATA_PATTERN.test(head) ||
        WRITTEN_METADATA_PATTERN.test(await readHead(file, FIRST_NOTE_BYTE_COUNT));
    return hasMetadata ? "export" : "handWritten";
}

/** Passes `file` to `onText` as strict UTF-8, and returns whether it ends inside a character. */
async function decodeFile(
    file: ReadableFile,
    onText: (text: string) => void,
    onProgress?: ProgressListener,
): Promise<boolean> {
    const decoder = new TextDecoder("utf-8", { fatal: true });
    for (let offset = 0; offset < file.byteCount; offset += CHUNK_LENGTH) {
        const bytes = await file.readRange(offset, CHUNK_LENGTH);
        let text: string;
        try {
            text = decoder.decode(bytes, { stream: true });
        } catch {
            throw new UnreadableFileError(NOT_UTF8_MESSAGE);
        }
        onText(text);
        onProgress?.(offset + bytes.length, file.byteCount);
        await yieldToEventLoop();
    }
    try {
        decoder.decode();
        return false;
    } catch {
        return true;
    }
}

/**
 * Passes each note of an export file or a desktop page, of any size, to `onEntry`. `onProgress` counts bytes.
 * Throws `UnreadableFileError`.
 */
export async function scanExportFile(
    file: ReadableFile,
    onEntry: (entry: ExportEntry) => void,
    onProgress?: ProgressListener,
): Promise<ExportEnding> {
    const parser = new ExportParser(onEntry);
    if (isDesktopPage(await readHead(file, HEAD_BYTE_COUNT))) {
        const extractor = new EmbeddedExportExtractor();
        await decodeFile(file, (html) => parser.pushText(extractor.pushHtml(html)), onProgress);
        return parser.finish(extractor.finish());
    }
    const endsInsideCharacter = await decodeFile(file, (text) => parser.pushText(text), onProgress);
    return parser.finish(endsInsideCharacter);
}
