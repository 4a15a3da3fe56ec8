import { parseIsoDate } from "@/bookmarks/iso-date";
import { createLineError } from "@/bookmarks/unreadable-file-error";
import { decodeCipher } from "@/models/cipher-layout";
import {
    buildItem,
    formatTimestamp,
    ITEM_ID_PATTERN,
    MAX_TIMESTAMP,
    validateContent,
    type Item,
    type ItemContent,
} from "@/models/item";
import { parseTags } from "@/models/tags";
import { normalizeText, truncateText } from "@/models/text";
import { UserError } from "@/models/user-error";

import { classifyLine, LOCKED_PREFIX, unescapeLine } from "./export-syntax";

/** The form that the writer uses, which needs no formatting. */
const WRITTEN_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const TIMESTAMP_FIELDS = new Map<string, "createdAt" | "updatedAt" | "doneAt">([
    ["created", "createdAt"],
    ["updated", "updatedAt"],
    ["done", "doneAt"],
]);

/** A field is null when the file omits it. `id` is also null when it is invalid or repeated. */
type Metadata = Record<"id" | "createdAt" | "updatedAt" | "doneAt", string | null>;

/** One note of an export file, with valid content. */
export type ExportEntry = ItemContent & Metadata;

/** The lines between two separators. */
interface Block {
    firstLineNumber: number;
    lines: string[];
    endOffset: number;
}

const EMPTY_METADATA: Metadata = { id: null, createdAt: null, updatedAt: null, doneAt: null };

function isBlank(line: string): boolean {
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

/** Yields the blocks that are not blank, without their leading blank lines. */
function* splitBlocks(text: string): Generator<Block> {
    const lineEndPattern = /\r\n?|\n|$/g;
    let lines: string[] = [];
    let lineNumber = 1;
    for (let offset = text.startsWith("\uFEFF") ? 1 : 0; offset < text.length; lineNumber++) {
        lineEndPattern.lastIndex = offset;
        const line = text.slice(offset, lineEndPattern.exec(text)?.index);
        offset = lineEndPattern.lastIndex;
        if (classifyLine(line) !== "separator") {
            if (lines.length > 0 || !isBlank(line)) {
                lines.push(line);
            }
        } else if (lines.length > 0) {
            yield { firstLineNumber: lineNumber - lines.length, lines, endOffset: offset };
            lines = [];
        }
    }
    if (lines.length > 0) {
        yield { firstLineNumber: lineNumber - lines.length, lines, endOffset: text.length };
    }
}

function parseTimestamp(value: string): string {
    const time = parseIsoDate(value);
    if (time === null || time > MAX_TIMESTAMP) {
        throw new UserError(
            "invalid-timestamp",
            `“${truncateText(value, 40)}” is not a date before 2200, like 2027-01-03T18:02Z.`,
        );
    }
    return WRITTEN_TIMESTAMP_PATTERN.test(value) ? value : formatTimestamp(time);
}

function parseMetadata(line: string): Metadata {
    const comment = line.trimEnd();
    if (!comment.endsWith("-->")) {
        throw new UserError("truncated-line", "This line is cut short. It should end with “-->”.");
    }
    const metadata = { ...EMPTY_METADATA };
    for (const field of comment.slice("<!--".length, -"-->".length).trim().split(/\s+/)) {
        const [name = "", value = ""] = field.split("=");
        const timestampField = TIMESTAMP_FIELDS.get(name);
        if (name === "id") {
            metadata.id = ITEM_ID_PATTERN.test(value) ? value : null;
        } else if (timestampField !== undefined) {
            metadata[timestampField] = value === "" ? null : parseTimestamp(value);
        } else {
            throw new UserError(
                "unknown-field",
                `“${truncateText(field, 40)}” is not one of id=, created=, updated= and done=.`,
            );
        }
    }
    return metadata;
}

function parseBody(lines: readonly string[], firstLineNumber: number): Pick<ItemContent, "text" | "cipher"> {
    const lockedIndex = lines.findIndex((line) => classifyLine(line) === "locked");
    const lockedLine = lines[lockedIndex];
    if (lockedLine === undefined) {
        return { text: normalizeText(lines.map(unescapeLine).join("\n")), cipher: null };
    }
    return parseAtLine(firstLineNumber + lockedIndex, () => {
        const cipher = lockedLine.slice(LOCKED_PREFIX.length).trim();
        if (/\s/.test(cipher) || lines.some((line, index) => index !== lockedIndex && !isBlank(line))) {
            throw new UserError(
                "invalid-locked-line",
                "A locked note is one “locked:” line. If this is ordinary text, start it with “\\”.",
            );
        }
        decodeCipher(cipher);
        return { text: "", cipher };
    });
}

function parseBlock({ lines, firstLineNumber }: Block): ExportEntry {
    const header = lines[0] ?? "";
    if (!isExportText(header)) {
        throw createLineError(firstLineNumber, "A note starts with “#” and its tags, like “# recipe chicken”.");
    }
    const contentLineCount = lines.findLastIndex((line) => !isBlank(line)) + 1;
    const metadataIndex = lines.findIndex((line) => classifyLine(line) === "metadata");
    const metadataLine = lines[metadataIndex];
    let metadata = EMPTY_METADATA;
    if (metadataLine !== undefined) {
        metadata = parseAtLine(firstLineNumber + metadataIndex, () => parseMetadata(metadataLine));
        const strayIndex = lines.findIndex((line, index) => index > metadataIndex && !isBlank(line));
        if (strayIndex !== -1) {
            const problem = "This text comes after a note’s “<!-- … -->” line. Move it above, or add “---” first.";
            throw createLineError(firstLineNumber + strayIndex, problem);
        }
    }
    const bodyLines = lines.slice(1, metadataLine === undefined ? contentLineCount : metadataIndex);
    const { text, cipher } = parseBody(bodyLines, firstLineNumber + 1);
    const entry = { text, cipher, tags: parseTags(header), ...metadata };
    if (cipher === null && isBlank(text)) {
        throw createLineError(firstLineNumber, "This note has tags but no text.");
    }
    parseAtLine(firstLineNumber, () => validateContent(entry));
    return entry;
}

/** Returns whether `text` starts like an export file: with a header line, after any blank lines and separators. */
export function isExportText(text: string): boolean {
    return /^\s*(?:---\s+)?#/.test(text);
}

/** Yields each entry of `text` with the offset at which it ends. Throws `UnreadableFileError` with a line number. */
export function* readExportEntries(text: string): Generator<{ entry: ExportEntry; endOffset: number }> {
    const ids = new Set<string | null>();
    for (const block of splitBlocks(text)) {
        const entry = parseBlock(block);
        if (ids.has(entry.id)) {
            entry.id = null;
        }
        ids.add(entry.id);
        yield { entry, endOffset: block.endOffset };
    }
}

/** Builds the item of `entry`. One timestamp stands in for the other, and `defaultTimestamp` for both. */
export function buildEntryItem(entry: ExportEntry, createId: () => string, defaultTimestamp: string): Item {
    const item = buildItem(entry.id ?? createId(), entry, entry.updatedAt ?? entry.createdAt ?? defaultTimestamp);
    return { ...item, createdAt: entry.createdAt ?? item.updatedAt, doneAt: entry.doneAt };
}
