import type { ProgressListener } from "@/models/batches";
import { formatCount } from "@/models/text";

import { createOffsetError } from "../import-errors";
import { validateEntryCount } from "../limits";
import { parseCsvRows, type CsvLayout, type CsvRow } from "./csv-rows";
import { normalizeFieldName, type SourceRecord } from "./records";

/** Tab is first, so that a file with one column keeps the commas in its links. */
const DELIMITERS = ["\t", ",", ";"];
const HEADER_SEARCH_LENGTH = 8 * 1024;
const HEADER_SEARCH_LINE_COUNT = 30;

/** Text that was copied from a chat or a README ends with its code fence. */
const EMPTY_CELL_PATTERN = /^(?:\s*|```)$/;

/** Blank rows give no entry, but take time. */
const ROWS_PER_ENTRY = 4;
const ROWS_PER_REPORT = 250;

export interface CsvHeader extends CsvLayout {
    /** The column names as the file spells them. */
    labels: string[];
    /** Normalized and distinct. */
    columnNames: string[];
}

function splitHeaderLine(line: string, delimiter: string): string[] {
    const unquotedLine = line.replace(/"([^"]*)"/g, (_, content: string) => content.replaceAll(delimiter, " "));
    return unquotedLine.split(delimiter).map((label) => label.trim());
}

function listColumnNames(labels: readonly string[]): string[] {
    const names = new Set<string>();
    labels.forEach((label, index) => {
        const name = normalizeFieldName(label);
        names.add(names.has(name) ? `${name} ${index}` : name);
    });
    return [...names];
}

/** Reads each of the first lines of `text` as a header, with each delimiter. A file can have title rows. */
export function listHeaderCandidates(text: string): CsvHeader[] {
    const lines = Array.from(text.slice(0, HEADER_SEARCH_LENGTH).matchAll(/[^\r\n]+/g));
    const namedLines = lines.filter(([line]) => /[^\s,;"]/.test(line));
    const candidates: CsvHeader[] = [];
    for (const { 0: line, index } of namedLines.slice(0, HEADER_SEARCH_LINE_COUNT)) {
        for (const delimiter of DELIMITERS) {
            const labels = splitHeaderLine(line, delimiter);
            const columnNames = listColumnNames(labels);
            const isSpaced = labels.length > 1 && line.split(`${delimiter} `).length >= labels.length;
            candidates.push({ delimiter, labels, columnNames, isSpaced, endOffset: index + line.length });
        }
    }
    return candidates;
}

/** Maps column names to the cells that are not empty. Extra cells come from unquoted delimiters in the last column. */
function buildRowRecord(cells: readonly string[], { columnNames, delimiter }: CsvHeader): SourceRecord {
    const record = new Map<string, string>();
    const lastColumnIndex = columnNames.length - 1;
    const cellCount = cells.findLastIndex((cell) => cell !== "") + 1;
    columnNames.forEach((name, index) => {
        const cell = index < lastColumnIndex ? cells[index] : cells.slice(index, cellCount).join(delimiter);
        if (cell) {
            record.set(name, cell);
        }
    });
    return record;
}

/** Some exporters omit empty cells at the end of a row, so only a last row shorter than all others was cut. */
function validateLastRow(text: string, row: CsvRow, minimumCellCount: number): void {
    const hasLineEnd = text.endsWith("\n") || text.endsWith("\r");
    if (!hasLineEnd && row.cells.length < minimumCellCount) {
        const problem = `It is cut short: this row ends after ${formatCount(row.cells.length, "column")}.`;
        throw createOffsetError(text, row.startOffset, `${problem} Export or download it again.`);
    }
}

/**
 * Yields the rows under `header` that are not blank. A complete row has at least `requiredCellCount` cells.
 * `onProgress` counts characters.
 */
export function* iterateCsvRecords(
    text: string,
    header: CsvHeader,
    requiredCellCount: number,
    onProgress: ProgressListener,
): Generator<SourceRecord> {
    let minimumCellCount = requiredCellCount;
    let rowCount = 0;
    for (const row of parseCsvRows(text, header)) {
        rowCount++;
        validateEntryCount(rowCount, ROWS_PER_ENTRY);
        if (row.cells.every((cell) => EMPTY_CELL_PATTERN.test(cell))) {
            continue;
        }
        if (row.endOffset === text.length) {
            validateLastRow(text, row, minimumCellCount);
        }
        minimumCellCount = Math.min(minimumCellCount, row.cells.length);
        if (rowCount % ROWS_PER_REPORT === 0) {
            onProgress(row.endOffset, text.length);
        }
        yield buildRowRecord(row.cells, header);
    }
}
