import { parseEmbeddedJson } from "../readers/json";
import { formatValue, getFlag, getText, isObject, normalizeFieldName, type SourceRecord } from "../readers/records";
import { buildSourceEntry, type SourceEntry } from "../source-file";
import { buildLoginEntry, formatField, formatLabel, listFieldLines } from "./login";
import { findPasswordField, isKnownField, type PasswordSource } from "./password-sources";

type LoginRole = "title" | "url" | "username" | "notes";

const LOGIN_ROLES: readonly LoginRole[] = ["title", "url", "username", "notes"];

const TYPED_NOTE_PREFIX = "NoteType:";

interface Notes {
    lines: string[];
    text: string;
}

/** No normalized field name has a hyphen. */
const NO_FIELD = "-";

/** Which field of one file holds each value. */
interface FieldLayout extends Record<LoginRole | "password", string> {
    /** The labels of the remaining fields, by normalized name. */
    otherLabels: Map<string, string>;
}

/** A role takes the first field that fits. Any further one becomes a labelled line, so that no value is lost. */
function buildFieldLayout(source: PasswordSource, labelsByName: ReadonlyMap<string, string>): FieldLayout {
    const password = findPasswordField([...labelsByName.keys()]) ?? NO_FIELD;
    const layout = { title: NO_FIELD, url: NO_FIELD, username: NO_FIELD, notes: NO_FIELD, password };
    for (const role of LOGIN_ROLES) {
        layout[role] = source[role].find((name) => labelsByName.has(name)) ?? NO_FIELD;
    }
    const assignedNames = Object.values(layout);
    const otherLabels = new Map<string, string>();
    for (const [name, label] of labelsByName) {
        const isSpare = LOGIN_ROLES.some((role) => source[role].includes(name));
        if (!assignedNames.includes(name) && (isSpare || !isKnownField(source, name))) {
            otherLabels.set(name, formatLabel(label));
        }
    }
    return { ...layout, otherLabels };
}

function listUrls(cell: string, source: PasswordSource): string[] {
    const urls = source.urlSeparator === undefined ? [cell] : cell.split(source.urlSeparator);
    return urls.filter((url) => url !== "" && !source.urlPlaceholders?.includes(url));
}

function readDirectoryPath(record: SourceRecord, source: PasswordSource): string[] {
    const path = source.directory.flatMap((name) => {
        return record.has(name) ? getText(record, name).split(source.directorySeparator) : [];
    });
    return source.hasRootDirectory ? path.slice(1) : path;
}

/** Parses a card or another form of LastPass: `key:value` lines, and then `Notes:` with free text. */
function parseTypedNote(text: string): Notes {
    const [fieldText = "", ...noteParts] = text.split("\nNotes:");
    const lines = fieldText.split(/\r?\n/).map((line) => {
        const [, label, value = ""] = /^([^:]+):(.*)$/.exec(line.replace(/\r$/, "")) ?? [];
        return label === undefined ? line : formatField(label === "NoteType" ? "Note type" : label, value);
    });
    return { lines, text: noteParts.join("\nNotes:") };
}

/** Splits the notes of an entry into labelled lines and free text. */
function readNotes(record: SourceRecord, source: PasswordSource, cell: string): Notes {
    const hasJsonNotes = source.jsonNoteTypes?.includes(normalizeFieldName(getText(record, "type")));
    const fields = hasJsonNotes ? parseEmbeddedJson(cell) : undefined;
    if (isObject(fields)) {
        const { note, ...otherFields } = fields;
        return { lines: listFieldLines("", otherFields), text: formatValue(note) };
    }
    // LastPass writes CR CR LF for one line end.
    const text = cell.replaceAll("\r\r\n", "\n");
    return text.startsWith(TYPED_NOTE_PREFIX) ? parseTypedNote(text) : { lines: [], text };
}

function convertRecord(record: SourceRecord, source: PasswordSource, layout: FieldLayout): SourceEntry {
    const getValue = (name: string): string => formatValue(record.get(name));
    if (getValue(layout.url) === source.internalUrl) {
        return buildSourceEntry({ isSecret: true });
    }
    const notes = readNotes(record, source, getValue(layout.notes));
    const labelledLines = [...record].flatMap(([name, value]) => {
        const label = layout.otherLabels.get(name);
        return label === undefined ? [] : listFieldLines(label, value);
    });
    const directoryPath = readDirectoryPath(record, source);
    const login = {
        name: getText(record, layout.title),
        urls: listUrls(getValue(layout.url), source),
        username: getValue(layout.username),
        password: getValue(layout.password),
        otherLines: [...labelledLines, ...source.verbatim.map(getValue), ...notes.lines],
        notes: notes.text,
    };
    return buildLoginEntry(login, {
        tags: [...directoryPath, ...getText(record, ...source.tags).split(/[;,]/)],
        createdDate: getText(record, ...source.createdDate),
        updatedDate: getText(record, ...source.updatedDate),
        isArchived: getFlag(record, "archived") || getText(record, "archiveddate") !== "",
        isTrashed: source.trashPattern?.test(directoryPath[0] ?? "") ?? false,
    });
}

/** Converts `records` as `source` describes. `labelsByName` gives the file's spelling of each normalized field name. */
export function* iterateLoginEntries(
    records: Iterable<SourceRecord>,
    source: PasswordSource,
    labelsByName: ReadonlyMap<string, string>,
): Generator<SourceEntry> {
    const layout = buildFieldLayout(source, labelsByName);
    for (const record of records) {
        yield convertRecord(record, source, layout);
    }
}
