import type { Bookmark } from "./bookmark";
import { validateNestingDepth } from "./limits";
import { convertRecord, refusePasswordFields } from "./record-bookmark";
import {
    CHROME_SOURCE,
    countKnownFields,
    findRecordSource,
    FIREFOX_SOURCE,
    GENERIC_JSON_SOURCE,
    JSON_ARRAY_SOURCES,
    KARAKEEP_SOURCE,
    LINKWARDEN_SOURCE,
    type RecordSource,
} from "./record-sources";
import { collectTexts, getRecords, getText, isRecord, type FieldValue, type SourceRecord } from "./records";
import { NotBookmarksError } from "./unreadable-file-error";

const SIGNATURE_RECORD_COUNT = 100;
const FIREFOX_CONTAINER_TYPE = "text/x-moz-place-container";
const FIREFOX_SEPARATOR_TYPE = "text/x-moz-place-separator";
const FIREFOX_NOTE_NAME = "bookmarkProperties/description";

export interface JsonEntry {
    record: SourceRecord;
    /** Undefined when the record itself names its directory. */
    directoryPath?: readonly string[];
}

/** Where the entries of one file are, and how each becomes a bookmark. */
export interface JsonLayout {
    source: RecordSource;
    entries: JsonEntry[];
    convertEntry(entry: JsonEntry): Bookmark;
}

function buildLayout(source: RecordSource, entries: JsonEntry[]): JsonLayout {
    return { source, entries, convertEntry: (entry) => convertRecord(entry.record, source, entry.directoryPath) };
}

/** Lists the entries below a browser's root containers, which are not part of any path. */
function listTreeEntries(rootContainers: readonly SourceRecord[]): JsonEntry[] {
    const entries: JsonEntry[] = [];
    function addChildren(directory: SourceRecord, directoryPath: readonly string[]): void {
        for (const record of getRecords(directory.get("children"))) {
            const type = record.get("type");
            if (record.has("children") || type === "folder" || type === FIREFOX_CONTAINER_TYPE) {
                const isRoot = record.has("root");
                addChildren(record, isRoot ? directoryPath : [...directoryPath, getText(record, ["title", "name"])]);
            } else if (type !== FIREFOX_SEPARATOR_TYPE) {
                entries.push({ record, directoryPath });
            }
        }
    }
    rootContainers.forEach((container) => addChildren(container, []));
    return entries;
}

/** Returns a function that gives the path of a directory, among `directories` that are linked by `parentId`. */
function createPathResolver(directories: readonly SourceRecord[]): (id: string) => string[] {
    const directoriesById = new Map(directories.map((directory) => [getText(directory, ["id"]), directory]));
    directoriesById.delete("");
    return (id) => {
        const path: string[] = [];
        let directory = directoriesById.get(id);
        while (directory !== undefined) {
            validateNestingDepth(path.unshift(getText(directory, ["name"])));
            directory = directoriesById.get(getText(directory, ["parentid"]));
        }
        return path;
    };
}

function buildFirefoxLayout(root: SourceRecord): JsonLayout {
    // An old backup has a root container whose directories are tags, and repeat the tagged entries.
    const tagContainers = getRecords(root.get("children")).filter((child) => child.get("root") === "tagsFolder");
    const tagEntries = listTreeEntries(tagContainers);
    const tagsByUrl = new Map<string, string[]>();
    for (const { record, directoryPath = [] } of tagEntries) {
        const url = getText(record, FIREFOX_SOURCE.url);
        tagsByUrl.set(url, [...(tagsByUrl.get(url) ?? []), ...directoryPath]);
    }
    const repeatedRecords = new Set(tagEntries.map((entry) => entry.record));
    return {
        source: FIREFOX_SOURCE,
        entries: listTreeEntries([root]).filter((entry) => !repeatedRecords.has(entry.record)),
        convertEntry({ record, directoryPath }) {
            const bookmark = convertRecord(record, FIREFOX_SOURCE, directoryPath);
            const annotation = getRecords(record.get("annos")).find((each) => each.get("name") === FIREFOX_NOTE_NAME);
            return {
                ...bookmark,
                note: annotation === undefined ? bookmark.note : getText(annotation, ["value"]),
                tags: [...bookmark.tags, ...(tagsByUrl.get(bookmark.url) ?? [])],
            };
        },
    };
}

function buildLinkwardenLayout(collections: readonly SourceRecord[]): JsonLayout {
    const getPath = createPathResolver(collections);
    const entries = collections.flatMap((collection) => {
        const directoryPath = [...getPath(getText(collection, ["parentid"])), getText(collection, ["name"])];
        return getRecords(collection.get("links")).map((record) => ({ record, directoryPath }));
    });
    return buildLayout(LINKWARDEN_SOURCE, entries);
}

function buildKarakeepLayout(records: readonly SourceRecord[], lists: readonly SourceRecord[]): JsonLayout {
    // A smart list is a saved query, not a directory.
    const getPath = createPathResolver(lists.filter((list) => list.get("type") !== "smart"));
    return {
        source: KARAKEEP_SOURCE,
        entries: records.map((record) => ({ record })),
        convertEntry({ record }) {
            const content = record.get("content");
            const directoryPath = collectTexts(record.get("lists")).flatMap(getPath);
            const url = isRecord(content) ? getText(content, KARAKEEP_SOURCE.url) : "";
            return { ...convertRecord(record, KARAKEEP_SOURCE, directoryPath), url };
        },
    };
}

/** Returns null when `records` have no link field. */
function buildArrayLayout(records: readonly SourceRecord[]): JsonLayout | null {
    const fieldNames = [...new Set(records.slice(0, SIGNATURE_RECORD_COUNT).flatMap((record) => [...record.keys()]))];
    const source = findRecordSource(JSON_ARRAY_SOURCES, fieldNames) ?? GENERIC_JSON_SOURCE;
    if (countKnownFields(source, fieldNames) === 0) {
        return null;
    }
    refusePasswordFields(fieldNames);
    return buildLayout(
        source,
        records.map((record) => ({ record })),
    );
}

function findObjectLayout(root: SourceRecord): JsonLayout | null {
    const chromeRoots = root.get("roots");
    if (isRecord(chromeRoots)) {
        return buildLayout(CHROME_SOURCE, listTreeEntries([...chromeRoots.values()].filter(isRecord)));
    }
    if (root.get("type") === FIREFOX_CONTAINER_TYPE) {
        return buildFirefoxLayout(root);
    }
    const collections = getRecords(root.get("collections"));
    if (collections.some((collection) => collection.has("links"))) {
        return buildLinkwardenLayout(collections);
    }
    const records = getRecords(root.get("bookmarks") ?? root.get("links") ?? root.get("items"));
    if (records.some((record) => isRecord(record.get("content")))) {
        return buildKarakeepLayout(records, getRecords(root.get("lists")));
    }
    return buildArrayLayout(records);
}

/** Recognizes the source of a parsed JSON file by its keys. */
export function findJsonLayout(root: FieldValue): JsonLayout {
    const layout = isRecord(root) ? findObjectLayout(root) : buildArrayLayout(getRecords(root));
    if (layout === null) {
        throw new NotBookmarksError("It is JSON, but has no list of bookmarks with a link field such as “url”.");
    }
    return layout;
}
