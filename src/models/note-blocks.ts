import { MAX_CLASSIFIED_LENGTH } from "./character-classes";
import { findLinks, findWebLink } from "./links";
import { isSentence, MAX_BLOCK_LENGTH, parseLine, type NoteLine } from "./note-lines";
import { splitIntoChunks } from "./text-chunks";

/** A line of a locked note that has no label and is not prose, such as a bare password. */
export interface SecretLine {
    kind: "secret";
    value: string;
}

/** One unit of a note's screen. `lineIndex` is the index of its first line in the text. */
export type NoteBlock = (NoteLine | SecretLine) & { lineIndex: number };

/** A block that is shown in a card, with a Copy of its own. */
export type ValueBlock = Extract<NoteBlock, { value: string }>;

export type CheckboxBlock = Extract<NoteBlock, { kind: "checkbox" }>;

/** A note as its screen shows it. */
export interface NoteLayout {
    /** The first line, when it reads as a title. A locked note has none, because it has its `title`. */
    heading: string | null;
    blocks: NoteBlock[];
}

const MAX_HEADING_LENGTH = 140;
const MAX_FENCED_LINE_COUNT = 100;
const CODE_FENCE = "```";
/** Four or more characters with a digit and no space, such as a door code or a serial number. */
const CODE_VALUE_PATTERN = /^(?=.*\d)\S{4,}$/;
const MARKDOWN_HEADING_PATTERN = /^#{1,6} /;

/** Returns whether `block` has a value of its own to copy. */
export function isValueBlock(block: NoteBlock | undefined): block is ValueBlock {
    return block !== undefined && "value" in block;
}

/** Returns whether the value of `block` is typed character by character, and is copied as sensitive. */
export function isSecretBlock(block: ValueBlock): boolean {
    return block.kind === "secret" || (block.kind === "field" && (block.role === "password" || block.role === "code"));
}

/** Returns whether the value of `block` is one that people type character by character. */
export function canShowInLargeType(block: ValueBlock): boolean {
    if (block.value.length > MAX_CLASSIFIED_LENGTH) {
        return false;
    }
    const isPlainField = block.kind === "field" && block.role === null;
    const isCode = isPlainField && CODE_VALUE_PATTERN.test(block.value) && findLinks(block.value).length === 0;
    return isCode || isSecretBlock(block);
}

/** Returns whether the value of `block` is words or a link, which are not shown in the monospaced font. */
export function isProseField(block: ValueBlock): boolean {
    return block.kind === "field" && block.role === null && !canShowInLargeType(block);
}

/** Returns the lines inside a code fence that opens at `lineIndex`, or null when no fence of a block's size does. */
function readFencedLines(lines: readonly string[], lineIndex: number): string[] | null {
    if (!lines[lineIndex]?.startsWith(CODE_FENCE)) {
        return null;
    }
    const followingLines = lines.slice(lineIndex + 1, lineIndex + 1 + MAX_FENCED_LINE_COUNT);
    const fencedLines = followingLines.slice(0, Math.max(0, followingLines.indexOf(CODE_FENCE)));
    const length = fencedLines.join("").length;
    return length > 0 && length <= MAX_BLOCK_LENGTH ? fencedLines : null;
}

/** Makes a block of each line, except that a fenced script, or a command continued with backslashes, is one block. */
function parseLines(lines: readonly string[]): NoteBlock[] {
    const blocks: NoteBlock[] = [];
    for (let lineIndex = 0; lineIndex < lines.length; lineIndex += 1) {
        const line = lines[lineIndex] ?? "";
        const previousBlock = blocks.at(-1);
        const fencedLines = readFencedLines(lines, lineIndex);
        if (fencedLines !== null) {
            blocks.push({ kind: "command", value: fencedLines.join("\n"), lineIndex });
            lineIndex += fencedLines.length + 1;
        } else if (previousBlock?.kind === "command" && lines[lineIndex - 1]?.endsWith("\\")) {
            previousBlock.value += `\n${line}`;
        } else {
            blocks.push({ ...parseLine(line), lineIndex });
        }
    }
    return blocks;
}

function isBlankBlock(block: NoteBlock): boolean {
    return block.kind === "text" && block.text.trim() === "";
}

/** Returns `block` as a secret when it could be one. A generated password can look like a link or a path. */
function markSecret(block: NoteBlock, line: string, isOnlyBlock: boolean): NoteBlock {
    const isUnlabeled = block.kind === "text" || block.kind === "path";
    if (!isUnlabeled || isBlankBlock(block) || line.length > MAX_CLASSIFIED_LENGTH) {
        return block;
    }
    const isSecret = (isOnlyBlock || !isSentence(line)) && findWebLink(line) === null;
    return isSecret ? { kind: "secret", value: line, lineIndex: block.lineIndex } : block;
}

/** Returns the title that `line` holds, or null. "Python: the good parts" is a title, and "Gate: 4711" is a field. */
function findHeading(line: string, block: NoteBlock, nextBlock: NoteBlock | undefined): string | null {
    const isTitleWithColon =
        block.kind === "field" &&
        block.role === null &&
        nextBlock?.kind !== "field" &&
        /\p{L} \p{L}/u.test(block.value);
    const isProse = block.kind === "text" || isTitleWithColon;
    const isHeading = isProse && line.length <= MAX_HEADING_LENGTH && findLinks(line).length === 0;
    return isHeading ? line.trim().replace(MARKDOWN_HEADING_PATTERN, "") : null;
}

/** Joins neighboring lines of prose, drops the blank lines around them, and splits the result into chunks. */
function joinProse(blocks: readonly NoteBlock[]): NoteBlock[] {
    const joinedBlocks: NoteBlock[] = [];
    for (const block of blocks) {
        const previousBlock = joinedBlocks.at(-1);
        if (block.kind === "text" && previousBlock?.kind === "text") {
            previousBlock.text += `\n${block.text}`;
        } else if (!isBlankBlock(block)) {
            joinedBlocks.push({ ...block });
        }
    }
    return joinedBlocks.flatMap((block): NoteBlock[] =>
        block.kind === "text" ? splitIntoChunks(block.text.trimEnd()).map((text) => ({ ...block, text })) : [block],
    );
}

/** Reads `text` line by line. For a locked note, `text` is its revealed text. */
export function buildNoteLayout(text: string, isLocked: boolean): NoteLayout {
    const lines = text.split("\n");
    const blocks = parseLines(lines);
    const [firstBlock, secondBlock] = blocks.filter((block) => !isBlankBlock(block));
    if (isLocked) {
        const markedBlocks = blocks.map((block) => markSecret(block, lines[block.lineIndex] ?? "", !secondBlock));
        return { heading: null, blocks: joinProse(markedBlocks) };
    }
    const heading = firstBlock ? findHeading(lines[firstBlock.lineIndex] ?? "", firstBlock, secondBlock) : null;
    return { heading, blocks: joinProse(heading === null ? blocks : blocks.filter((block) => block !== firstBlock)) };
}

/** Returns the block on line `lineIndex` of `text` if it can be shown in large type, or null. */
export function findLargeTypeBlock(text: string, isLocked: boolean, lineIndex: number): ValueBlock | null {
    const block = buildNoteLayout(text, isLocked).blocks.find((candidate) => candidate.lineIndex === lineIndex);
    return isValueBlock(block) && canShowInLargeType(block) ? block : null;
}
