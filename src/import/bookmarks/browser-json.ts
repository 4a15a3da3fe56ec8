import { validateNestingDepth } from "../limits";
import { buildRecord, getText, isObject, iterateRecords, listRecords, type SourceRecord } from "../readers/records";
import type { SourceEntry } from "../source-file";
import { convertBookmarkRecord } from "./record-bookmarks";
import { CHROME_SOURCE, FIREFOX_SOURCE } from "./record-sources";

export const FIREFOX_CONTAINER_TYPE = "text/x-moz-place-container";

const FIREFOX_SEPARATOR_TYPE = "text/x-moz-place-separator";
const FIREFOX_NOTE_NAME = "bookmarkProperties/description";
const FIREFOX_TAGS_ROOT = "tagsFolder";

interface TreeLeaf {
    record: SourceRecord;
    directoryPath: readonly string[];
}

function isDirectory(record: SourceRecord): boolean {
    const type = record.get("type");
    return record.has("children") || type === "folder" || type === FIREFOX_CONTAINER_TYPE;
}

/** Yields the bookmarks below `directory`. Firefox's root containers are not part of any path. */
function* iterateLeaves(
    directory: SourceRecord,
    directoryPath: readonly string[] = [],
    depth = 0,
): Generator<TreeLeaf> {
    validateNestingDepth(depth);
    for (const record of iterateRecords(directory.get("children"))) {
        if (isDirectory(record)) {
            const path = record.has("root") ? directoryPath : [...directoryPath, getText(record, "title", "name")];
            if (record.get("root") !== FIREFOX_TAGS_ROOT) {
                yield* iterateLeaves(record, path, depth + 1);
            }
        } else if (record.get("type") !== FIREFOX_SEPARATOR_TYPE) {
            yield { record, directoryPath };
        }
    }
}

/** Yields the bookmarks in the `roots` of a Chromium profile. Opera groups further roots under `custom_root`. */
export function* iterateChromeEntries(roots: SourceRecord, depth = 0): Generator<SourceEntry> {
    validateNestingDepth(depth);
    for (const [name, value] of roots) {
        const root = buildRecord(value);
        if (isDirectory(root)) {
            for (const { record, directoryPath } of iterateLeaves(root)) {
                yield { ...convertBookmarkRecord(record, CHROME_SOURCE, directoryPath), isTrashed: name === "trash" };
            }
        } else if (isObject(value)) {
            yield* iterateChromeEntries(root, depth + 1);
        }
    }
}

/** An old backup has a root container whose directories are tags, and repeat the tagged entries. */
function readFirefoxTagsByUrl(root: SourceRecord): Map<string, string[]> {
    const tagsByUrl = new Map<string, string[]>();
    const tagsRoot = listRecords(root.get("children")).find((child) => child.get("root") === FIREFOX_TAGS_ROOT);
    for (const { record, directoryPath } of tagsRoot === undefined ? [] : iterateLeaves(tagsRoot)) {
        const url = getText(record, ...FIREFOX_SOURCE.url);
        const tags = tagsByUrl.get(url) ?? [];
        tags.push(...directoryPath);
        tagsByUrl.set(url, tags);
    }
    return tagsByUrl;
}

/** Yields the bookmarks of a Firefox backup. */
export function* iterateFirefoxEntries(root: SourceRecord): Generator<SourceEntry> {
    const tagsByUrl = readFirefoxTagsByUrl(root);
    for (const { record, directoryPath } of iterateLeaves(root)) {
        const entry = convertBookmarkRecord(record, FIREFOX_SOURCE, directoryPath);
        const note = listRecords(record.get("annos")).find((each) => each.get("name") === FIREFOX_NOTE_NAME);
        yield {
            ...entry,
            body: note === undefined ? entry.body : getText(note, "value"),
            tags: [...entry.tags, ...(tagsByUrl.get(entry.url) ?? [])],
        };
    }
}
