import { createOffsetError } from "../import-errors";
import { validateFieldCount } from "../limits";

export interface CsvLayout {
    delimiter: string;
    /** Whether a space follows every delimiter. That space is then no part of a value. */
    isSpaced: boolean;
    /** Where the header ends. */
    endOffset: number;
}

export interface CsvRow {
    cells: string[];
    startOffset: number;
    endOffset: number;
}

/** Returns the index of the quote that closes the cell whose content starts at `offset`, or -1. */
function findClosingQuote(text: string, offset: number): number {
    let index = text.indexOf('"', offset);
    while (index !== -1 && text[index + 1] === '"') {
        index = text.indexOf('"', index + 2);
    }
    return index;
}

/** Yields the rows of `text` under its header. A quoted cell can hold delimiters, line ends and `""`. */
export function* parseCsvRows(text: string, { delimiter, isSpaced, endOffset }: CsvLayout): Generator<CsvRow> {
    const unquotedPattern = new RegExp(`[^${delimiter}\\r\\n]*`, "y");
    let offset = endOffset;

    function peekUnquoted(): string {
        unquotedPattern.lastIndex = offset;
        return unquotedPattern.exec(text)?.[0] ?? "";
    }

    function readCell(): string {
        const cellOffset = offset;
        const unquoted = peekUnquoted();
        if (!unquoted.trimStart().startsWith('"')) {
            offset += unquoted.length;
            return unquoted;
        }
        const contentOffset = text.indexOf('"', offset) + 1;
        const closingIndex = findClosingQuote(text, contentOffset);
        if (closingIndex === -1) {
            throw createOffsetError(text, cellOffset, "A quotation mark is never closed. The file may be cut short.");
        }
        const content = text.slice(contentOffset, closingIndex);
        offset = closingIndex + 1;
        const rest = peekUnquoted();
        offset += rest.length;
        if (rest.trim() === "") {
            return content.replaceAll('""', '"');
        }
        // The quotes are part of the text, as in `"Dune" review`. Across lines they would have swallowed rows.
        if (/[\r\n]/.test(content)) {
            throw createOffsetError(text, cellOffset, "A quotation mark is not closed where its cell ends.");
        }
        return text.slice(cellOffset, offset);
    }

    while (offset < text.length) {
        const rowOffset = offset;
        const cells = [readCell()];
        while (text[offset] === delimiter) {
            offset += isSpaced && text[offset + 1] === " " ? 2 : 1;
            cells.push(readCell());
            validateFieldCount(cells.length);
        }
        offset += text.startsWith("\r\n", offset) ? 2 : 1;
        yield { cells, startOffset: rowOffset, endOffset: Math.min(offset, text.length) };
    }
}
