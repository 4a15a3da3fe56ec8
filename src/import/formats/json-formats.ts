import { FIREFOX_CONTAINER_TYPE, iterateChromeEntries, iterateFirefoxEntries } from "../bookmarks/browser-json";
import { convertBookmarkRecord } from "../bookmarks/record-bookmarks";
import { countKnownFields, GENERIC_JSON_SOURCE, JSON_ARRAY_SOURCES } from "../bookmarks/record-sources";
import { iterateKarakeepEntries, iterateLinkwardenEntries } from "../bookmarks/service-json";
import { UnknownFormatError } from "../import-errors";
import { validateEntryCount, validateFieldCount } from "../limits";
import { convertKeepNote } from "../notes/keep";
import { iterateSimplenoteEntries } from "../notes/simplenote";
import { isStandardNotesBackup, readStandardNotesEntries } from "../notes/standard-notes";
import { isBitwardenExport, iterateBitwardenEntries } from "../passwords/bitwarden";
import { iterateLoginEntries } from "../passwords/password-records";
import { GENERIC_PASSWORD_SOURCE, hasSecretField } from "../passwords/password-sources";
import { visitValues } from "../progress";
import { collectEntries } from "../readers/entries";
import {
    buildRecord,
    findSource,
    getFirstRecord,
    isObject,
    iterateRecords,
    normalizeFieldName,
    type SourceRecord,
} from "../readers/records";
import type { SourceEntry, SourceFile, SourceKind } from "../source-file";

/** A source whose file is one JSON object. */
interface ObjectSource {
    name: string;
    kind: SourceKind;
    isMatch(root: SourceRecord): boolean;
    readEntries(root: SourceRecord): Iterable<SourceEntry> | Promise<SourceEntry[]>;
}

/** The first match wins. */
const OBJECT_SOURCES: readonly ObjectSource[] = [
    {
        name: "Google Keep",
        kind: "notes",
        isMatch: (root) => root.has("istrashed"),
        readEntries: (root) => [convertKeepNote(root)],
    },
    {
        name: "Simplenote",
        kind: "notes",
        isMatch: (root) => root.has("activenotes"),
        readEntries: iterateSimplenoteEntries,
    },
    { name: "Standard Notes", kind: "notes", isMatch: isStandardNotesBackup, readEntries: readStandardNotesEntries },
    { name: "Bitwarden", kind: "passwords", isMatch: isBitwardenExport, readEntries: iterateBitwardenEntries },
    {
        name: "Chrome",
        kind: "bookmarks",
        isMatch: (root) => isObject(root.get("roots")),
        readEntries: (root) => iterateChromeEntries(buildRecord(root.get("roots"))),
    },
    {
        name: "Firefox",
        kind: "bookmarks",
        isMatch: (root) => root.get("type") === FIREFOX_CONTAINER_TYPE,
        readEntries: iterateFirefoxEntries,
    },
    {
        name: "Linkwarden",
        kind: "bookmarks",
        isMatch: (root) => getFirstRecord(root.get("collections")).has("links"),
        readEntries: iterateLinkwardenEntries,
    },
    {
        name: "Karakeep",
        kind: "bookmarks",
        isMatch: (root) =>
            getFirstRecord(root.get("bookmarks")).has("content") && !getFirstRecord(root.get("bookmarks")).has("url"),
        readEntries: iterateKarakeepEntries,
    },
];

/** The fields of an unknown object that may hold its list of entries. */
const LIST_FIELDS = ["bookmarks", "links", "items", "logins", "entries"];

/** Returns the spelling of every field in `values`, by normalized name. A sample could miss the one with a password. */
async function collectFieldLabels(values: readonly unknown[]): Promise<Map<string, string>> {
    const labels = new Set<string>();
    await visitValues(values, (value) => {
        for (const label in isObject(value) ? value : {}) {
            labels.add(label);
            validateFieldCount(labels.size);
        }
    });
    return new Map([...labels].map((label) => [normalizeFieldName(label), label]));
}

function* convertRecords(
    values: readonly unknown[],
    convert: (record: SourceRecord) => SourceEntry,
): Generator<SourceEntry> {
    for (const record of iterateRecords(values)) {
        yield convert(record);
    }
}

async function readList(values: readonly unknown[]): Promise<SourceFile | null> {
    validateEntryCount(values.length);
    const labelsByName = await collectFieldLabels(values);
    const fieldNames = [...labelsByName.keys()];
    if (hasSecretField(fieldNames)) {
        const entries = iterateLoginEntries(iterateRecords(values), GENERIC_PASSWORD_SOURCE, labelsByName);
        return { kind: "passwords", sourceName: GENERIC_PASSWORD_SOURCE.name, entries: await collectEntries(entries) };
    }
    const source = findSource(JSON_ARRAY_SOURCES, fieldNames) ?? GENERIC_JSON_SOURCE;
    if (countKnownFields(source, fieldNames) === 0) {
        return null;
    }
    const entries = convertRecords(values, (record) => convertBookmarkRecord(record, source));
    return { kind: "bookmarks", sourceName: source.name, entries: await collectEntries(entries) };
}

/** Reads a parsed JSON file, whose source is recognized by its keys. Returns null when no source matches. */
export async function readJsonValue(value: unknown): Promise<SourceFile | null> {
    const root = buildRecord(value);
    const source = OBJECT_SOURCES.find((each) => each.isMatch(root));
    if (source !== undefined) {
        const entries = await collectEntries(await source.readEntries(root));
        return { kind: source.kind, sourceName: source.name, entries };
    }
    if (root.has("vaults")) {
        throw new UnknownFormatError("It is a Proton Pass JSON export. In Proton Pass, export as CSV.");
    }
    const list = [value, ...LIST_FIELDS.map((name) => root.get(name))].find(Array.isArray);
    return list === undefined ? null : readList(list);
}
