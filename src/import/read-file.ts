import { detectExportKind, scanExportFile } from "@/export/export-reader";
import { TRUNCATED_FILE_MESSAGE, UnreadableFileError } from "@/export/unreadable-file-error";
import { describeError, UserError } from "@/models/user-error";
import type { ReadableFile } from "@/services/file-system";

import { convertSourceFile } from "./convert/convert-file";
import { describeUnreadableFormat, isZipFile, SIGNATURE_BYTE_COUNT } from "./formats/binary-formats";
import { buildOneNoteFile, readTextFile } from "./formats/text-formats";
import { readZipFile, selectContentMembers } from "./formats/zip-formats";
import { EMPTY_CONVERSION_COUNTS, type ImportEntry, type ImportFile } from "./import-file";
import { validateByteCount, validateEntryCount } from "./limits";
import { isAisDump, readAisDump, removeAisSyncHeader } from "./notes/ais";
import { MARKDOWN_NAME_PATTERN } from "./notes/markdown";
import { bindPhase, ignoreProgress, type ImportProgressListener } from "./progress";
import { decodeText } from "./readers/text";
import { listZipMembers, unpackZipMember } from "./readers/zip";

/** A tag line. A script's `#!` and a `#include` have no space. */
const HAND_WRITTEN_START_PATTERN = /^\s*(?:---\s+)?#[ \t]/;

/** The refusal of text that starts like a hand-written export and is not a valid one. It may be an ordinary note. */
export class HandWrittenExportError extends UnreadableFileError {
    readonly asOneNote: ImportFile;

    constructor(explanation: string, asOneNote: ImportFile) {
        super(explanation);
        this.asOneNote = asOneNote;
    }
}

interface ReadContext {
    now: number;
    onProgress: ImportProgressListener;
}

/** The app must read back whatever it wrote, so only the notes that were typed, with no id, have a limit. */
async function readAppFile(file: ReadableFile, { onProgress }: ReadContext): Promise<ImportFile> {
    const entries: ImportEntry[] = [];
    let typedCount = 0;
    function addEntry(entry: ImportEntry): void {
        entries.push(entry);
        typedCount += Number(entry.id === null);
        validateEntryCount(typedCount);
    }
    const ending = await scanExportFile(file, addEntry, bindPhase(onProgress, "reading"));
    if (ending === "truncated" && entries.length === 0) {
        throw new UnreadableFileError(TRUNCATED_FILE_MESSAGE);
    }
    return { kind: "appFile", sourceName: "Tagleaf export", entries, ending, counts: EMPTY_CONVERSION_COUNTS };
}

async function readHandWrittenExport(
    file: ReadableFile,
    asOneNote: ImportFile,
    context: ReadContext,
): Promise<ImportFile> {
    try {
        return { ...(await readAppFile(file, context)), sourceName: "Hand-written notes", asOneNote };
    } catch (error) {
        throw error instanceof UnreadableFileError ? new HandWrittenExportError(error.explanation, asOneNote) : error;
    }
}

/** Reads any file but a ZIP file, whose first bytes are `start`. */
async function readSingleFile(file: ReadableFile, start: Uint8Array, context: ReadContext): Promise<ImportFile> {
    const { now, onProgress } = context;
    const explanation = describeUnreadableFormat(start);
    if (explanation !== undefined) {
        throw new UnreadableFileError(explanation);
    }
    const exportKind = await detectExportKind(file);
    if (exportKind === "export" || exportKind === "desktopPage") {
        return readAppFile(file, context);
    }
    validateByteCount(file.byteCount);
    const bytes = removeAisSyncHeader(await file.readRange(0, file.byteCount));
    const text = await decodeText(bytes, bindPhase(onProgress, "reading"));
    const sourceFile = await readTextFile(text, file.name, bindPhase(onProgress, "parsing"));
    if (sourceFile !== null) {
        return convertSourceFile(sourceFile, now, bindPhase(onProgress, "converting"));
    }
    const asOneNote = await convertSourceFile(buildOneNoteFile(text), now);
    if (isAisDump(text)) {
        return { ...(await convertSourceFile(await readAisDump(text), now)), asOneNote };
    }
    return HAND_WRITTEN_START_PATTERN.test(text) ? readHandWrittenExport(file, asOneNote, context) : asOneNote;
}

async function readArchive(file: ReadableFile, context: ReadContext): Promise<ImportFile> {
    const allMembers = await listZipMembers(file);
    const members = await selectContentMembers(allMembers);
    const [member] = members;
    // One zipped file is that file, whatever it is. A Markdown note still takes tags from its directories.
    if (member !== undefined && members.length === 1 && !MARKDOWN_NAME_PATTERN.test(member.path)) {
        const bytes = await unpackZipMember(file, member);
        const readRange = async (offset: number, byteCount: number): Promise<Uint8Array> =>
            bytes.subarray(offset, offset + byteCount);
        return readSingleFile({ name: member.path, byteCount: bytes.length, readRange }, bytes, context);
    }
    const sourceFile = await readZipFile(file, allMembers, members, bindPhase(context.onProgress, "reading"));
    return convertSourceFile(sourceFile, context.now, bindPhase(context.onProgress, "converting"));
}

/**
 * Reads any file that the app can import, recognized by its content. `now`, in ms, is the latest date that an entry
 * from another app can have. Throws `UnreadableFileError`.
 */
export async function readImportFile(
    file: ReadableFile,
    now: number,
    onProgress: ImportProgressListener = ignoreProgress,
): Promise<ImportFile> {
    try {
        const start = await file.readRange(0, SIGNATURE_BYTE_COUNT);
        return await (isZipFile(start)
            ? readArchive(file, { now, onProgress })
            : readSingleFile(file, start, { now, onProgress }));
    } catch (error) {
        throw error instanceof UserError ? error : new UnreadableFileError(describeError(error));
    }
}
