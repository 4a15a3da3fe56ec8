import { decodeCipher } from "@/models/cipher-layout";
import { validateContent, type ItemContent } from "@/models/item";
import { upgradeTags } from "@/models/tag-upgrade";
import { parseTags } from "@/models/tags";
import { normalizeText } from "@/models/text";
import { UserError } from "@/models/user-error";

import { EMPTY_METADATA, type ExportEntry } from "./export-entry";
import { LOCKED_PREFIX, unescapeLine } from "./export-syntax";
import { parseMetadataLine } from "./metadata-line";
import { createLineError } from "./unreadable-file-error";

/** The lines of one note in an export file. */
export interface EntryBlock {
    headerLineNumber: number;
    header: string;
    bodyLines: string[];
    metadataLine: string | null;
}

type Body = Omit<Required<ItemContent>, "tags">;

/** Returns whether `line` is empty or only whitespace. */
export function isBlankLine(line: string): boolean {
    return line.trim() === "";
}

/** Runs `parse`, and turns a `UserError` into a refusal of the file that names `lineNumber`. */
function parseAtLine<Result>(lineNumber: number, parse: () => Result): Result {
    try {
        return parse();
    } catch (error) {
        throw error instanceof UserError ? createLineError(lineNumber, error.message) : error;
    }
}

function parseLockedBody(lines: readonly string[], lockedIndex: number, formatVersion: number): Body {
    const cipher = (lines[lockedIndex] ?? "").slice(LOCKED_PREFIX.length).trim();
    const linesBefore = lines.slice(0, lockedIndex).filter((line) => line !== "");
    const hasTextAfter = !lines.slice(lockedIndex + 1).every(isBlankLine);
    if (/\s/.test(cipher) || linesBefore.length > 1 || hasTextAfter) {
        throw new UserError(
            "invalid-locked-line",
            "A locked note is one “locked:” line, under its title. If this is ordinary text, start it with “\\”.",
        );
    }
    decodeCipher(cipher);
    return { title: normalizeText(unescapeLine(linesBefore[0] ?? "", formatVersion)), text: "", cipher };
}

function parseBody({ headerLineNumber, bodyLines, metadataLine }: EntryBlock, formatVersion: number): Body {
    const lockedIndex = bodyLines.findIndex((line) => line.startsWith(LOCKED_PREFIX));
    if (lockedIndex !== -1) {
        const lineNumber = headerLineNumber + 1 + lockedIndex;
        return parseAtLine(lineNumber, () => parseLockedBody(bodyLines, lockedIndex, formatVersion));
    }
    // Only a metadata line shows where the text ends, so without one the trailing blank lines are layout.
    const lineCount =
        metadataLine === null ? bodyLines.findLastIndex((line) => !isBlankLine(line)) + 1 : bodyLines.length;
    const textLines = bodyLines.slice(0, lineCount).map((line) => unescapeLine(line, formatVersion));
    const text = normalizeText(textLines.join("\n"));
    if (isBlankLine(text)) {
        throw createLineError(headerLineNumber, "This note has tags but no text.");
    }
    return { title: "", text, cipher: null };
}

/** Version 1.0.0 accepted tags that the current rules split or drop, so the notes that it wrote are migrated. */
function parseHeader({ header, metadataLine }: EntryBlock, formatVersion: number): string[] {
    const isFromFirstRelease = formatVersion === 1 && metadataLine !== null && header.startsWith("# ");
    return isFromFirstRelease ? upgradeTags(header.slice("# ".length).split(" ")) : parseTags(header);
}

/** Parses and validates one note. Throws `UnreadableFileError` with a line number. */
export function parseEntryBlock(block: EntryBlock, formatVersion: number): ExportEntry {
    const { headerLineNumber, bodyLines, metadataLine } = block;
    const metadataLineNumber = headerLineNumber + 1 + bodyLines.length;
    const metadata =
        metadataLine === null ? EMPTY_METADATA : parseAtLine(metadataLineNumber, () => parseMetadataLine(metadataLine));
    const entry = { ...parseBody(block, formatVersion), tags: parseHeader(block, formatVersion), ...metadata };
    parseAtLine(headerLineNumber, () => validateContent(entry));
    return entry;
}
