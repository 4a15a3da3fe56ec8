import { isBlankLine, parseEntryBlock, type EntryBlock } from "./entry-block";
import type { ExportEntry } from "./export-entry";
import { classifyLine, END_LINE, FORMAT_LINE, FORMAT_VERSION, parseFormatLine } from "./export-syntax";
import { isMetadataLineClosed } from "./metadata-line";
import { createLineError, UnreadableFileError } from "./unreadable-file-error";

/**
 * How a file ends. A `truncated` file gives only its complete notes. A `possiblyTruncated` one has no first line,
 * and only its last note lacks metadata: that note was either typed by hand or cut, and it is included.
 */
export type ExportEnding = "complete" | "truncated" | "possiblyTruncated";

const LINE_END_PATTERN = /\r\n?|\n/;

/** Parses an export file that arrives in chunks of any size. Its methods throw `UnreadableFileError`. */
export class ExportParser {
    private readonly onEntry: (entry: ExportEntry) => void;
    private readonly ids = new Set<string | null>();
    private partialLine = "";
    private endsWithCarriageReturn = false;
    private lineNumber = 0;
    private block: EntryBlock | null = null;
    /** A file with no first line is in format 1. */
    private formatVersion = 1;
    private isEndLineExpected = false;
    private entryCount = 0;
    private metadataCount = 0;

    constructor(onEntry: (entry: ExportEntry) => void) {
        this.onEntry = onEntry;
    }

    /** Parses the next chunk, and passes each note that it completes to `onEntry`. */
    pushText(text: string): void {
        if (text === "") {
            return;
        }
        const continuesLineEnd = this.endsWithCarriageReturn && text.startsWith("\n");
        const lines = (continuesLineEnd ? text.slice(1) : text).split(LINE_END_PATTERN);
        this.endsWithCarriageReturn = text.endsWith("\r");
        lines[0] = this.partialLine + lines[0];
        this.partialLine = lines.pop() ?? "";
        for (const line of lines) {
            this.parseLine(line);
        }
    }

    /** Parses the last line. `isKnownTruncated` is set when the encoding or the enclosing page is incomplete. */
    finish(isKnownTruncated = false): ExportEnding {
        const isTruncated = isKnownTruncated || this.isLastLineTruncated();
        if (!isTruncated) {
            this.parseLine(this.partialLine);
        }
        if (isTruncated || this.isEndLineExpected) {
            if (this.block?.metadataLine) {
                this.closeBlock();
            }
            return "truncated";
        }
        const isOnlyLastBare =
            this.block?.metadataLine === null && this.entryCount > 0 && this.metadataCount === this.entryCount;
        this.closeBlock();
        return this.formatVersion === 1 && isOnlyLastBare ? "possiblyTruncated" : "complete";
    }

    /** Returns whether the text after the last line end is the start of a longer line. */
    private isLastLineTruncated(): boolean {
        const line = this.partialLine;
        const kind = classifyLine(line);
        if (kind === "metadata") {
            return !isMetadataLineClosed(line);
        }
        if (this.isEndLineExpected) {
            return kind !== "end";
        }
        return this.lineNumber === 0 && line !== "" && FORMAT_LINE.startsWith(line);
    }

    private parseLine(line: string): void {
        this.lineNumber += 1;
        const kind = classifyLine(line);
        const { block } = this;
        const isInBody = block !== null && block.metadataLine === null;
        if (kind === "separator") {
            this.closeBlock();
        } else if (kind === "end" && (this.formatVersion >= 2 || !isInBody)) {
            this.parseEndLine(line);
        } else if (!isInBody) {
            this.parseLineOutsideBody(line);
        } else if (kind === "metadata") {
            block.metadataLine = line;
        } else {
            block.bodyLines.push(line);
        }
    }

    private parseEndLine(line: string): void {
        if (line.trimEnd() !== END_LINE) {
            throw createLineError(this.lineNumber, `This text comes after “${END_LINE}”. Move it to the next line.`);
        }
        this.closeBlock();
        this.isEndLineExpected = false;
    }

    private parseLineOutsideBody(line: string): void {
        if (isBlankLine(line)) {
            return;
        }
        if (this.block !== null) {
            const problem = "This text comes after a note’s “<!-- … -->” line. Move it above, or add “---” first.";
            throw createLineError(this.lineNumber, problem);
        }
        const trimmedLine = line.trimStart();
        if (trimmedLine.startsWith("#")) {
            this.block = { headerLineNumber: this.lineNumber, header: line, bodyLines: [], metadataLine: null };
            return;
        }
        const formatVersion = parseFormatLine(trimmedLine);
        if (formatVersion === null) {
            throw createLineError(this.lineNumber, "A note starts with “#” and its tags, like “# recipe chicken”.");
        }
        if (formatVersion > FORMAT_VERSION) {
            throw new UnreadableFileError("It was written by a newer version of Tagleaf. Update the app to read it.");
        }
        this.formatVersion = formatVersion;
        this.isEndLineExpected = formatVersion >= 2;
    }

    private closeBlock(): void {
        if (this.block === null) {
            return;
        }
        const entry = parseEntryBlock(this.block, this.formatVersion);
        if (this.ids.has(entry.id)) {
            entry.id = null;
        }
        this.ids.add(entry.id);
        this.entryCount += 1;
        this.metadataCount += this.block.metadataLine === null ? 0 : 1;
        this.block = null;
        this.onEntry(entry);
    }
}
