import type { Bookmark, BookmarkFile } from "./bookmark";
import { visitTextParts, type Checkpoint } from "./checkpoint";
import { parseCsvRows } from "./csv-rows";
import { convertRecord, refusePasswordFields } from "./record-bookmark";
import {
    countKnownFields,
    CSV_SOURCES,
    findRecordSource,
    GENERIC_CSV_SOURCE,
    type RecordSource,
} from "./record-sources";
import { normalizeFieldName, type SourceRecord } from "./records";
import { NotBookmarksError } from "./unreadable-file-error";

/** Tab is first, so that a file with one column keeps the commas in its links. */
const DELIMITERS = ["\t", ",", ";"];
const HEADER_SEARCH_LENGTH = 8 * 1024;
const HEADER_SEARCH_LINE_COUNT = 30;

/** A scheme or a bare host. It excludes what else a link column can hold: a repeated header, a total, "N/A". */
const LINK_PATTERN = /^(?:[a-z][a-z\d+.-]*:\S|javascript:|[^\s.]+\.\S+$)/i;

interface CsvHeader {
    delimiter: string;
    columnNames: string[];
    source: RecordSource;
    knownColumnCount: number;
    endOffset: number;
}

/** Reads each of the first lines as a header, with each delimiter. */
function listHeaderCandidates(text: string): CsvHeader[] {
    const lines = [...text.slice(0, HEADER_SEARCH_LENGTH).matchAll(/[^\r\n]+/g)].filter(([line]) => /\w/.test(line));
    return lines.slice(0, HEADER_SEARCH_LINE_COUNT).flatMap((line) =>
        DELIMITERS.map((delimiter) => {
            const cells = line[0].replace(/"[^"]*"/g, (cell) => cell.replaceAll(delimiter, "")).split(delimiter);
            const columnNames = cells.map((cell) => normalizeFieldName(cell.replaceAll('"', "")));
            const source = findRecordSource(CSV_SOURCES, columnNames) ?? GENERIC_CSV_SOURCE;
            const knownColumnCount = countKnownFields(source, columnNames);
            return { delimiter, columnNames, source, knownColumnCount, endOffset: line.index + line[0].length };
        }),
    );
}

/** Returns whether one of the first lines of `text` names a link column and another known column. */
export function hasCsvHeader(text: string): boolean {
    return listHeaderCandidates(text).some((candidate) => candidate.knownColumnCount > 1);
}

/** Returns the first of the candidates that name the most known columns. */
function findHeader(text: string): CsvHeader {
    const candidates = listHeaderCandidates(text);
    const [header] = [...candidates].sort((first, second) => second.knownColumnCount - first.knownColumnCount);
    if (header === undefined || header.knownColumnCount === 0) {
        refusePasswordFields(candidates.find((candidate) => candidate.columnNames.length > 1)?.columnNames ?? []);
        throw new NotBookmarksError(
            "It has no link column. A CSV file needs a column named “URL”, and a Tagleaf file starts with “#” and tags.",
        );
    }
    refusePasswordFields(header.columnNames);
    return header;
}

/** Maps column names to the cells that are not blank. Extra cells come from unquoted delimiters in the last column. */
function buildRecord(cells: readonly string[], { columnNames, delimiter }: CsvHeader): SourceRecord {
    const record: SourceRecord = new Map();
    const cellCount = cells.findLastIndex((cell) => cell.trim() !== "") + 1;
    columnNames.forEach((name, index) => {
        const cell = index < columnNames.length - 1 ? cells[index] : cells.slice(index, cellCount).join(delimiter);
        if (cell?.trim() && !record.has(name)) {
            record.set(name, cell);
        }
    });
    return record;
}

/** Reads a CSV export. Columns are found by name, under any title rows. */
export async function readCsvBookmarks(text: string, checkpoint: Checkpoint): Promise<BookmarkFile> {
    const header = findHeader(text);
    const { delimiter, source, endOffset } = header;
    const bookmarks: Bookmark[] = [];
    await visitTextParts(parseCsvRows(text, delimiter, endOffset), text.length, checkpoint, ({ cells }) => {
        const record = buildRecord(cells, header);
        if (record.size > 0) {
            const bookmark = convertRecord(record, source);
            bookmarks.push(LINK_PATTERN.test(bookmark.url) ? bookmark : { ...bookmark, url: "" });
        }
    });
    return { format: "readLaterCsv", sourceName: source.name, isDayFirst: source.isDayFirst, bookmarks };
}
