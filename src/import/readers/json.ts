import { TRUNCATED_FILE_MESSAGE, UnreadableFileError } from "@/export/unreadable-file-error";

import { createOffsetError } from "../import-errors";
import { validateEntryCount } from "../limits";
import { parseJsonIncrementally } from "./incremental-json";
import { visitChunks } from "./text";

/** Real exports have 10 to 15 values in an entry. */
const VALUES_PER_ENTRY = 16;

/** Each of these precedes at most one value, so their count bounds the memory that parsing takes. */
const VALUE_START_PATTERN = /[{[,]/g;

const OBJECT_START_PATTERN = /^\s*\{\s*(?:["}]|\/[/*])/;
/** An array of objects or strings, or an empty one. Text such as `[ ] milk` and `[1] Footnote` is not. */
const ARRAY_START_PATTERN = /^\s*\[[\s[]*(?:[{"]|\/[/*]|[\s\]]*$)/;
const LEADING_COMMENTS_PATTERN = /^\s*(?:(?:\/\/.*|#.*|\/\*[^]*?\*\/)\s+){1,20}/;
const COMMENT_LINE_PATTERN = /^[ \t]*(?:\/\/|\/\*|#)/m;
const CLOSING_BRACKETS = new Map([
    ["[", "]"],
    ["{", "}"],
]);
const START_LENGTH = 4 * 1024;
const MAX_EMBEDDED_LENGTH = 4 * 1024 * 1024;

/** Returns whether `text` starts like a JSON document. */
export function startsLikeJson(text: string): boolean {
    const start = text.slice(0, START_LENGTH);
    return OBJECT_START_PATTERN.test(start) || ARRAY_START_PATTERN.test(start);
}

/** Returns `text` without the comment lines at its start. */
export function removeLeadingComments(text: string): string {
    const comments = LEADING_COMMENTS_PATTERN.exec(text.slice(0, START_LENGTH))?.[0] ?? "";
    return text.slice(comments.length);
}

/** Names the cause from the text itself. The engine's own message differs by engine, and can quote a password. */
export function createJsonError(text: string): UnreadableFileError {
    const commentOffset = text.search(COMMENT_LINE_PATTERN);
    if (commentOffset !== -1) {
        return createOffsetError(text, commentOffset, "This is a comment, which JSON does not allow. Remove it.");
    }
    const closingBracket = CLOSING_BRACKETS.get(text.trimStart().charAt(0));
    if (closingBracket !== undefined && !text.trimEnd().endsWith(closingBracket)) {
        return new UnreadableFileError(TRUNCATED_FILE_MESSAGE);
    }
    return new UnreadableFileError("It is not valid JSON. It may have been edited or cut short. Export it again.");
}

/** Parses `text`, unless it holds more values than the entry limit allows. Throws `UnreadableFileError`. */
export async function parseJson(text: string): Promise<unknown> {
    let valueCount = 0;
    await visitChunks(text.length, (startOffset, endOffset) => {
        valueCount += text.slice(startOffset, endOffset).match(VALUE_START_PATTERN)?.length ?? 0;
        validateEntryCount(valueCount, VALUES_PER_ENTRY);
    });
    try {
        return await parseJsonIncrementally(text);
    } catch {
        throw createJsonError(text);
    }
}

/** Parses JSON that a field of an entry may hold. Returns undefined when `text` is something else. */
export function parseEmbeddedJson(text: string): unknown {
    if (text.length > MAX_EMBEDDED_LENGTH || !startsLikeJson(text)) {
        return undefined;
    }
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}
