import { MAX_LIST_LENGTH } from "../limits";
import { decodeEntities } from "../readers/html-events";
import { collectTexts, getText, type SourceRecord } from "../readers/records";
import { buildSourceEntry, type SourceEntry } from "../source-file";
import type { BookmarkSource, FieldValues } from "./record-sources";

const LIST_LITERAL_PATTERN = /^\[\s*(?:["']|\]$)/;
const QUOTED_STRING_PATTERN = /"([^"\\]*(?:\\.[^"\\]*)*)"?|'([^'\\]*(?:\\.[^'\\]*)*)'?/g;
const ESCAPE_PATTERN = /\\u[\da-fA-F]{4}|\\./g;

function decodeEscape(escape: string): string {
    return escape.length === 2 ? escape.charAt(1) : String.fromCharCode(parseInt(escape.slice(2), 16));
}

/** Parses a JSON or Python list of strings. */
function parseListLiteral(text: string): string[] {
    const values: string[] = [];
    for (const [, doubleQuoted, singleQuoted] of text.matchAll(QUOTED_STRING_PATTERN)) {
        values.push((doubleQuoted ?? singleQuoted ?? "").replace(ESCAPE_PATTERN, decodeEscape));
    }
    return values;
}

function parseTagField(value: unknown, separator: RegExp): string[] {
    if (typeof value !== "string") {
        return collectTexts(value);
    }
    return LIST_LITERAL_PATTERN.test(value.trim()) ? parseListLiteral(value) : value.split(separator, MAX_LIST_LENGTH);
}

function removePlaceholders(values: readonly string[], placeholders?: readonly string[]): readonly string[] {
    return placeholders ? values.filter((value) => !placeholders.includes(value.trim().toLowerCase())) : values;
}

function readDirectoryPath(record: SourceRecord, source: BookmarkSource): string[] {
    const directory = getText(record, ...source.directory);
    return source.directorySeparator === undefined
        ? [directory]
        : directory.split(source.directorySeparator, MAX_LIST_LENGTH);
}

function hasAnyValue(record: SourceRecord, fieldValues: FieldValues = {}): boolean {
    for (const name in fieldValues) {
        const value = record.get(name);
        const isScalar = value === null || typeof value !== "object";
        if (isScalar && fieldValues[name]?.includes(String(value).trim().toLowerCase())) {
            return true;
        }
    }
    return false;
}

/** Converts `record` as `source` describes. `directoryPath` is given when it comes from outside the record. */
export function convertBookmarkRecord(
    record: SourceRecord,
    source: BookmarkSource,
    directoryPath: readonly string[] = readDirectoryPath(record, source),
): SourceEntry {
    const { placeholders } = source;
    const [title = ""] = removePlaceholders([getText(record, ...source.title)], placeholders?.title);
    const notes = source.notes.flatMap((name) => collectTexts(record.get(name)));
    const tags = source.tags.flatMap((name) => parseTagField(record.get(name), source.tagSeparator));
    return buildSourceEntry({
        url: getText(record, ...source.url),
        title: source.hasEntitiesInTitle ? decodeEntities(title) : title,
        body: notes.join("\n") || getText(record, ...source.summary),
        tags: [
            ...removePlaceholders(directoryPath, placeholders?.directory),
            ...removePlaceholders(tags, placeholders?.tags),
        ],
        createdDate: getText(record, ...source.date),
        isUnread: hasAnyValue(record, source.unreadValues),
        isTrashed: hasAnyValue(record, source.trashedValues),
    });
}
