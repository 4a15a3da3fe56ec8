import type { ProgressListener } from "@/models/batches";

import { convertBookmarkRecord } from "../bookmarks/record-bookmarks";
import { countKnownFields, CSV_SOURCES, GENERIC_CSV_SOURCE, type BookmarkSource } from "../bookmarks/record-sources";
import { iterateLoginEntries } from "../passwords/password-records";
import {
    findPasswordField,
    GENERIC_PASSWORD_SOURCE,
    hasSecretField,
    isKnownField,
    PASSWORD_SOURCES,
} from "../passwords/password-sources";
import { iterateCsvRecords, listHeaderCandidates, type CsvHeader } from "../readers/csv-table";
import { collectEntries } from "../readers/entries";
import { findSource, type SourceRecord } from "../readers/records";
import type { SourceEntry, SourceFile } from "../source-file";

const CSV_NAME_PATTERN = /\.[ct]sv$/i;
const TEXT_NAME_PATTERN = /\.txt$/i;
const TABLE_SAMPLE_LENGTH = 4 * 1024;
const TABLE_SAMPLE_LINE_COUNT = 3;

/** A scheme or a bare host. It excludes what else a link column can hold: a repeated header, a total, "N/A". */
const LINK_PATTERN = /^(?:[a-z][a-z\d+.-]*:\S|javascript:|[^\s.]+\.\S+$)/i;

function findBookmarkSource({ columnNames }: CsvHeader): BookmarkSource {
    return findSource(CSV_SOURCES, columnNames) ?? GENERIC_CSV_SOURCE;
}

/** Counts the columns that a source knows. A header needs a link column, or a password column among others. */
function countKnownColumns(header: CsvHeader): number {
    const { columnNames } = header;
    if (columnNames.length > 1 && findPasswordField(columnNames) !== undefined) {
        // The password column counts twice: in another language, it is the only one that is known.
        return 2 + columnNames.filter((name) => isKnownField(GENERIC_PASSWORD_SOURCE, name)).length;
    }
    return countKnownFields(findBookmarkSource(header), columnNames);
}

/** A note can have a line that says only "Address" or "Link". In a table, a link follows it. */
function hasLinkBelow(text: string, header: CsvHeader): boolean {
    const [nextLine = ""] = text
        .slice(header.endOffset, header.endOffset + TABLE_SAMPLE_LENGTH)
        .trim()
        .split(/[\r\n]/);
    return nextLine.split(header.delimiter).some((cell) => LINK_PATTERN.test(cell.replaceAll('"', "").trim()));
}

/** Returns the first of the lines of `text` that name the most known columns, or null when it is no table to import. */
export function findCsvHeader(text: string, fileName: string): CsvHeader | null {
    let header: CsvHeader | null = null;
    let maximumCount = 0;
    for (const candidate of listHeaderCandidates(text)) {
        const count = countKnownColumns(candidate);
        if (count > maximumCount) {
            header = candidate;
            maximumCount = count;
        }
    }
    if (header === null || CSV_NAME_PATTERN.test(fileName)) {
        return header;
    }
    // A sentence can list "name, address" too, but with spaces.
    const minimumCount = header.isSpaced ? 4 : 2;
    return maximumCount >= minimumCount || hasLinkBelow(text, header) ? header : null;
}

/** Returns whether `text` is a table rather than a note: its first lines have equally many unspaced delimiters. */
export function isTable(text: string, fileName: string): boolean {
    if (CSV_NAME_PATTERN.test(fileName) || TEXT_NAME_PATTERN.test(fileName)) {
        return CSV_NAME_PATTERN.test(fileName);
    }
    const lines = text
        .slice(0, TABLE_SAMPLE_LENGTH)
        .trim()
        .split(/[\r\n]+/, TABLE_SAMPLE_LINE_COUNT);
    const delimiterCounts = lines.map((line) => line.match(/\S[,;\t](?=\S)/g)?.length ?? 0);
    return lines.length > 1 && delimiterCounts.every((count) => count > 0 && count === delimiterCounts[0]);
}

function* iterateBookmarkEntries(records: Iterable<SourceRecord>, source: BookmarkSource): Generator<SourceEntry> {
    for (const record of records) {
        const entry = convertBookmarkRecord(record, source);
        yield LINK_PATTERN.test(entry.url) ? entry : { ...entry, url: "" };
    }
}

/** Reads the table under `header`. Any table with a password column is a password export, links or not. */
export async function readCsvFile(text: string, header: CsvHeader, onProgress: ProgressListener): Promise<SourceFile> {
    const { columnNames, labels } = header;
    const namedColumnCount = labels.findLastIndex((label) => label !== "") + 1;
    if (hasSecretField(columnNames)) {
        const source = findSource(PASSWORD_SOURCES, columnNames) ?? GENERIC_PASSWORD_SOURCE;
        const requiredCellCount = source.hasShortRows
            ? Math.min(namedColumnCount, source.signature.length)
            : namedColumnCount;
        const records = iterateCsvRecords(text, header, requiredCellCount, onProgress);
        const labelsByName = new Map(columnNames.map((name, index) => [name, labels[index] ?? name]));
        const entries = await collectEntries(iterateLoginEntries(records, source, labelsByName));
        return { kind: "passwords", sourceName: source.name, entries };
    }
    const source = findBookmarkSource(header);
    const records = iterateCsvRecords(text, header, namedColumnCount, onProgress);
    const entries = await collectEntries(iterateBookmarkEntries(records, source));
    return { kind: "bookmarks", sourceName: source.name, isDayFirst: source.isDayFirst, entries };
}
