import { UnreadableFileError } from "@/export/unreadable-file-error";
import { yieldToEventLoop, type ProgressListener } from "@/models/batches";
import type { ReadableFile } from "@/services/file-system";

import { UnknownFormatError } from "../import-errors";
import { validateByteCount, validateEntryCount } from "../limits";
import { MARKDOWN_NAME_PATTERN } from "../notes/markdown";
import { readNoteArchive, type Archive } from "../notes/note-archive";
import { ignoreProgress } from "../progress";
import { decodeText } from "../readers/text";
import { unpackZipMember, type ZipMember } from "../readers/zip";
import type { SourceFile } from "../source-file";
import { readTextFile } from "./text-formats";

/** Directories, the resource forks that macOS adds, and what apps keep beside their notes. */
const IGNORED_PATH_PATTERN =
    /\/$|(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$|\.obsidian\/|\.git\/|_resources\/)|\.textbundle\/assets\//i;

/** Archives that are known, and cannot be imported as they are. */
const UNREADABLE_ARCHIVES = [
    { pattern: /(?:^|\/)data\.pgp$/, explanation: "It is an encrypted Proton Pass export. Export it again as CSV." },
    { pattern: /^export\.data$/, explanation: "It is a 1Password 1PUX export. In 1Password, export as CSV." },
    { pattern: /^(?:xl\/|Index\/Tables\/)/, explanation: "It is a spreadsheet. Open it and save it as CSV." },
    { pattern: /^word\//, explanation: "It is a Word document. Open it and save it as plain text." },
    { pattern: /^content\.xml$/, explanation: "It is an office document. Open it and save it as CSV or plain text." },
];

/**
 * The members that one app writes. Everything else in its archive repeats them or is an attachment, and is never
 * unpacked: the photos of Keep, the text copies of Simplenote, the articles of Omnivore and Matter.
 */
const APP_MEMBER_PATTERNS = [
    /(?:^|\/)(?:Google )?Keep\/[^/]+\.json$/i,
    /(?:^|\/)source\/notes\.json$/i,
    /(?:^|\/)Standard Notes Backup and Import File[^/]*$/i,
    /(?:^|\/)metadata_\d+_to_\d+\.json$/i,
    /(?:^|\/)_matter_history\.csv$/i,
];

/** Only the first of these groups that holds an export is read, so Safari's passwords and history are not. */
const FORMAT_MEMBER_PATTERNS = [/\.enex$/i, /\.(?:html?|xbel)$/i, /\.[ct]sv$/i, /\.json$/i, /\.aisb?$/i];

const NOTE_MEMBER_PATTERN = /\.(?:md|markdown|txt)$/i;
const README_PATTERN = /(?:^|\/)readme[^/]*$/i;

/** Returns the members that can hold something to import. Refuses an archive that is known to be unreadable. */
export async function selectContentMembers(members: readonly ZipMember[]): Promise<ZipMember[]> {
    for (const { pattern, explanation } of UNREADABLE_ARCHIVES) {
        if (members.some((member) => pattern.test(member.path))) {
            throw new UnreadableFileError(explanation);
        }
        await yieldToEventLoop();
    }
    // Where Keep's directory has a translated name, only this tells its pages from a bookmarks file.
    const paths = new Set(members.map((member) => member.path));
    const isKeepPage = (path: string): boolean =>
        /^Takeout\/.*\.html$/.test(path) && paths.has(path.replace(/html$/, "json"));
    return members.filter(({ path }) => !IGNORED_PATH_PATTERN.test(path) && !isKeepPage(path));
}

function validateGroup(group: readonly ZipMember[]): void {
    validateEntryCount(group.length);
    validateByteCount(group.reduce((sum, member) => sum + member.byteCount, 0));
}

/** Names the member in a refusal, since the user cannot see which one was being read. */
async function readMember<Result>(member: ZipMember, read: () => Promise<Result>): Promise<Result> {
    try {
        return await read();
    } catch (error) {
        if (error instanceof UnreadableFileError && !(error instanceof UnknownFormatError)) {
            throw new UnreadableFileError(`${error.explanation} (In “${member.path}”.)`);
        }
        throw error;
    }
}

/** Reads each member of `group` as an export, and joins those of the first one's kind. Adds to `refusals`. */
async function readGroup(
    archive: Archive,
    group: readonly ZipMember[],
    refusals: UnknownFormatError[],
): Promise<SourceFile | null> {
    validateGroup(group);
    let joinedFile: SourceFile | null = null;
    let skippedFileCount = 0;
    for (const [index, member] of group.entries()) {
        const text = await archive.readText(member);
        const file = await readMember(member, () => readTextFile(text, member.path, ignoreProgress)).catch(
            (error: unknown) => {
                if (!(error instanceof UnknownFormatError)) {
                    throw error;
                }
                refusals.push(error);
                return null;
            },
        );
        joinedFile ??= file === null ? null : { ...file, entries: [] };
        if (file !== null && file.kind === joinedFile?.kind) {
            for (const entry of file.entries) {
                joinedFile.entries.push(entry);
            }
            validateEntryCount(joinedFile.entries.length);
        } else {
            skippedFileCount++;
        }
        archive.onProgress(index + 1, group.length);
    }
    return joinedFile === null ? null : { ...joinedFile, skippedFileCount };
}

async function readFirstGroup(
    archive: Archive,
    members: readonly ZipMember[],
    patterns: readonly RegExp[],
    refusals: UnknownFormatError[],
): Promise<SourceFile | null> {
    for (const pattern of patterns) {
        await yieldToEventLoop();
        const group = members.filter((member) => pattern.test(member.path));
        const file = await readGroup(archive, group, refusals);
        if (file !== null) {
            return file;
        }
    }
    return null;
}

/**
 * Reads the ZIP `file` as one export. `members` is the result of `selectContentMembers(allMembers)`, and `onProgress`
 * counts them. Throws `UnreadableFileError`.
 */
export async function readZipFile(
    file: ReadableFile,
    allMembers: readonly ZipMember[],
    members: readonly ZipMember[],
    onProgress: ProgressListener,
): Promise<SourceFile> {
    const archive: Archive = {
        name: file.name,
        members: allMembers,
        onProgress,
        async readText(member) {
            const bytes = await unpackZipMember(file, member);
            return readMember(member, () => decodeText(bytes));
        },
    };
    const notes = members.filter((member) => NOTE_MEMBER_PATTERN.test(member.path));
    // Beside Markdown notes, a page or a table is an attachment.
    const hasMarkdown = notes.some(({ path }) => MARKDOWN_NAME_PATTERN.test(path) && !README_PATTERN.test(path));
    const patterns = hasMarkdown ? APP_MEMBER_PATTERNS : [...APP_MEMBER_PATTERNS, ...FORMAT_MEMBER_PATTERNS];
    const refusals: UnknownFormatError[] = [];
    const exportFile = await readFirstGroup(archive, members, patterns, refusals);
    if (exportFile !== null) {
        return exportFile;
    }
    if (notes.length === 0) {
        throw refusals[0] ?? new UnreadableFileError("This ZIP file has no notes, bookmarks or passwords in it.");
    }
    validateGroup(notes);
    return readNoteArchive(archive, notes);
}
