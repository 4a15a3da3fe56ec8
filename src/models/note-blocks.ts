import { findLinks } from "./links";
import { isSentence, parseLine, type NoteLine } from "./note-lines";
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

/** A note as its screen shows it. */
export interface NoteLayout {
    /** The first line, when it reads as a title. A locked note has none, because it has its `title`. */
    heading: string | null;
    blocks: NoteBlock[];
}

const MAX_HEADING_LENGTH = 140;
const MAX_SECRET_LENGTH = 200;
const CODE_FENCE = "```";
const MARKDOWN_HEADING_PATTERN = /^#{1,6} /;

/** Returns whether `block` has a value of its own to copy. */
export function isValueBlock(block: NoteBlock | undefined): block is ValueBlock {
    return block !== undefined && "value" in block;
}

/** Returns whether the value of `block` is typed character by character, and is copied as sensitive. */
export function isSecretBlock(block: ValueBlock): boolean {
    return block.kind === "secret" || (block.kind === "field" && (block.role === "password" || block.role === "code"));
}

/** Returns the index of the line that closes a code fence opened at `lineIndex`, or -1. */
function findFenceEnd(lines: readonly string[], lineIndex: number): number {
    return lines[lineIndex]?.startsWith(CODE_FENCE) ? lines.indexOf(CODE_FENCE, lineIndex + 1) : -1;
}

/** Makes a block of each line, except that a fenced script, or a command continued with backslashes, is one block. */
function parseLines(lines: readonly string[]): NoteBlock[] {
    const blocks: NoteBlock[] = [];
    for (let lineIndex = 0; lineIndex < lines.length; lineIndex += 1) {
        const line = lines[lineIndex] ?? "";
        const previousBlock = blocks.at(-1);
        const fenceEnd = findFenceEnd(lines, lineIndex);
        if (fenceEnd > lineIndex + 1) {
            blocks.push({ kind: "command", value: lines.slice(lineIndex + 1, fenceEnd).join("\n"), lineIndex });
            lineIndex = fenceEnd;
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

function markSecret(block: NoteBlock, isOnlyBlock: boolean): NoteBlock {
    if (block.kind !== "text" || isBlankBlock(block) || block.text.length > MAX_SECRET_LENGTH) {
        return block;
    }
    const isSecret = (isOnlyBlock || !isSentence(block.text)) && findLinks(block.text).length === 0;
    return isSecret ? { kind: "secret", value: block.text, lineIndex: block.lineIndex } : block;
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
        return { heading: null, blocks: joinProse(blocks.map((block) => markSecret(block, !secondBlock))) };
    }
    const heading = firstBlock ? findHeading(lines[firstBlock.lineIndex] ?? "", firstBlock, secondBlock) : null;
    return { heading, blocks: joinProse(heading === null ? blocks : blocks.filter((block) => block !== firstBlock)) };
}
