import { DomUtils, parseDocument } from "htmlparser2";

import type { Bookmark } from "./bookmark";
import type { RecordSource } from "./record-sources";
import { collectTexts, getText, type FieldValue, type SourceRecord } from "./records";
import { NotBookmarksError } from "./unreadable-file-error";

const PASSWORD_FIELD_PATTERN =
    /passwor[dt]|kennwort|motdepasse|contraseña|wachtwoord|lösenord|hasło|пароль|パスワード|密码|otpauth|^(?:pass|pwd|senha)$/;
const LIST_LITERAL_PATTERN = /^\[\s*(?:["']|\]$)/;
const QUOTED_STRING_PATTERN = /"([^"\\]*(?:\\.[^"\\]*)*)"?|'([^'\\]*(?:\\.[^'\\]*)*)'?/g;
const ESCAPE_PATTERN = /\\(?:u([\da-fA-F]{4})|(.))/g;

/** Refuses a password manager's file, whose secrets would be stored unlocked. */
export function refusePasswordFields(fieldNames: readonly string[]): void {
    if (fieldNames.some((name) => PASSWORD_FIELD_PATTERN.test(name))) {
        throw new NotBookmarksError(
            "It has a password column, and imported notes are not locked. Remove that column to import the links.",
        );
    }
}

/** Parses a JSON or Python list of strings. */
function parseListLiteral(text: string): string[] {
    return Array.from(text.matchAll(QUOTED_STRING_PATTERN), (match) =>
        (match[1] ?? match[2] ?? "").replace(ESCAPE_PATTERN, (_, code?: string, character?: string) =>
            code === undefined ? (character ?? "") : String.fromCharCode(parseInt(code, 16)),
        ),
    );
}

function parseTagField(value: FieldValue | undefined, separator: RegExp): string[] {
    if (typeof value !== "string") {
        return collectTexts(value);
    }
    return LIST_LITERAL_PATTERN.test(value.trim()) ? parseListLiteral(value) : value.split(separator);
}

function decodeEntities(text: string): string {
    return text.includes("&") ? DomUtils.textContent(parseDocument(text.replaceAll("<", "&lt;"))) : text;
}

function removePlaceholders(values: readonly string[], placeholders?: readonly string[]): readonly string[] {
    return placeholders ? values.filter((value) => !placeholders.includes(value.trim().toLowerCase())) : values;
}

function readDirectoryPath(record: SourceRecord, source: RecordSource): string[] {
    const directory = getText(record, source.directory);
    if (directory === "") {
        return [];
    }
    return source.directorySeparator === undefined ? [directory] : directory.split(source.directorySeparator);
}

/** Converts `record` as `source` describes. `directoryPath` is given when it comes from outside the record. */
export function convertRecord(
    record: SourceRecord,
    source: RecordSource,
    directoryPath: readonly string[] = readDirectoryPath(record, source),
): Bookmark {
    const [title = ""] = removePlaceholders([getText(record, source.title)], source.placeholders?.title);
    const notes = source.notes.flatMap((name) => collectTexts(record.get(name)));
    const tags = source.tags.flatMap((name) => parseTagField(record.get(name), source.tagSeparator));
    return {
        url: getText(record, source.url),
        title: source.hasEntitiesInTitle ? decodeEntities(title) : title,
        note: notes.join("\n") || getText(record, source.summary),
        tags: removePlaceholders(tags, source.placeholders?.tags),
        directoryPath: removePlaceholders(directoryPath, source.placeholders?.directory),
        date: getText(record, source.date),
    };
}
