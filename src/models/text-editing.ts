const EMPTY_CHECKBOX = "- [ ] ";

/** Captures the indentation of a line, then any list marker or checkbox after it. */
const LINE_PREFIX_PATTERN = /^([ \t]*)((?:[-*+] (?:\[[ xX]\] ?)?)?)/;

/** Offsets in UTF-16 code units. They are equal for a caret. */
export interface TextSelection {
    start: number;
    end: number;
}

/** A changed text, with the offset at which the caret belongs. */
export interface TextEdit {
    text: string;
    caret: number;
}

function findLineStart(text: string, offset: number): number {
    return offset === 0 ? 0 : text.lastIndexOf("\n", offset - 1) + 1;
}

function findLineEnd(text: string, offset: number): number {
    const index = text.indexOf("\n", offset);
    return index === -1 ? text.length : index;
}

function splitLinePrefix(line: string): { indentation: string; marker: string; content: string } {
    const [prefix = "", indentation = "", marker = ""] = LINE_PREFIX_PATTERN.exec(line) ?? [];
    return { indentation, marker, content: line.slice(prefix.length) };
}

function isCheckboxLine(line: string): boolean {
    return splitLinePrefix(line).marker.includes("[");
}

function replaceRange(text: string, { start, end }: TextSelection, replacement: string): TextEdit {
    return { text: text.slice(0, start) + replacement + text.slice(end), caret: start + replacement.length };
}

/** Makes a checkbox of each line that `selection` touches, or plain lines of them when all are checkboxes. */
export function toggleChecklist(text: string, selection: TextSelection): TextEdit {
    const range = { start: findLineStart(text, selection.start), end: findLineEnd(text, selection.end) };
    const lines = text.slice(range.start, range.end).split("\n");
    const isSeparator = (line: string): boolean => lines.length > 1 && line.trim() === "";
    const isChecklist = lines.every((line) => isSeparator(line) || isCheckboxLine(line));

    const changedLines = lines.map((line) => {
        const { indentation, content } = splitLinePrefix(line);
        if (isChecklist) {
            return indentation + content;
        }
        return isSeparator(line) || isCheckboxLine(line) ? line : indentation + EMPTY_CHECKBOX + content;
    });
    return replaceRange(text, range, changedLines.join("\n"));
}

/** Returns the offset at which `text` is `previousText` with one more line end, or null. */
function findInsertedLineEnd(previousText: string, text: string, previousCaret: number): number | null {
    if (text.length !== previousText.length + 1) {
        return null;
    }
    const isInsertedAt = (offset: number): boolean =>
        text[offset] === "\n" && text.slice(0, offset) + text.slice(offset + 1) === previousText;
    // Next to another line end, the texts alone do not tell the offset.
    return [previousCaret, previousText.length].find(isInsertedAt) ?? null;
}

/**
 * Handles the change from `previousText` to `text` when it is Enter in a checklist: it starts the next checkbox, or
 * ends the list after an empty one. Returns null for any other change.
 */
export function continueChecklist(previousText: string, text: string, previousCaret: number): TextEdit | null {
    const offset = findInsertedLineEnd(previousText, text, previousCaret);
    if (offset === null) {
        return null;
    }
    const lineStart = findLineStart(previousText, offset);
    const lineEnd = findLineEnd(previousText, offset);
    if (!isCheckboxLine(previousText.slice(lineStart, offset))) {
        return null;
    }
    const { indentation, content } = splitLinePrefix(previousText.slice(lineStart, lineEnd));
    if (content.trim() === "") {
        return replaceRange(previousText, { start: lineStart, end: lineEnd }, "");
    }
    return replaceRange(previousText, { start: offset, end: offset }, `\n${indentation}${EMPTY_CHECKBOX}`);
}

/**
 * Puts `password` in place of selected text, or after a label that waits for its value. Anywhere else it adds a
 * `Password:` field on a line of its own, so that Copy takes the value alone.
 */
export function insertPassword(text: string, selection: TextSelection, password: string): TextEdit {
    if (selection.start !== selection.end) {
        return replaceRange(text, selection, password);
    }
    const lineEnd = findLineEnd(text, selection.end);
    const line = text.slice(findLineStart(text, selection.start), lineEnd);
    const insertAtLineEnd = (insertion: string): TextEdit =>
        replaceRange(text, { start: lineEnd, end: lineEnd }, insertion);
    if (line.trimEnd().endsWith(":")) {
        return insertAtLineEnd(line.endsWith(":") ? ` ${password}` : password);
    }
    return insertAtLineEnd(`${line === "" ? "" : "\n"}Password: ${password}`);
}
