import { createPathResolver, type LinkedDirectory } from "../readers/directory-paths";
import { buildRecord, collectTexts, getText, iterateRecords, listRecords, type SourceRecord } from "../readers/records";
import type { SourceEntry } from "../source-file";
import { convertBookmarkRecord } from "./record-bookmarks";
import { KARAKEEP_SOURCE, LINKWARDEN_SOURCE } from "./record-sources";

function convertDirectory(record: SourceRecord): LinkedDirectory {
    return { id: getText(record, "id"), name: getText(record, "name"), parentId: getText(record, "parentid") };
}

/** Yields the links of every collection of a Linkwarden export. */
export function* iterateLinkwardenEntries(root: SourceRecord): Generator<SourceEntry> {
    const collections = listRecords(root.get("collections"));
    const getPath = createPathResolver(collections.map(convertDirectory));
    for (const collection of collections) {
        const { name, parentId } = convertDirectory(collection);
        const directoryPath = [...getPath(parentId), name];
        for (const record of iterateRecords(collection.get("links"))) {
            yield convertBookmarkRecord(record, LINKWARDEN_SOURCE, directoryPath);
        }
    }
}

/** Yields the bookmarks of a Karakeep export. */
export function* iterateKarakeepEntries(root: SourceRecord): Generator<SourceEntry> {
    // A smart list is a saved query, not a directory.
    const lists = listRecords(root.get("lists")).filter((list) => list.get("type") !== "smart");
    const getPath = createPathResolver(lists.map(convertDirectory));
    for (const record of iterateRecords(root.get("bookmarks"))) {
        const directoryPath = collectTexts(record.get("lists")).flatMap((id) => getPath(id));
        const url = getText(buildRecord(record.get("content")), ...KARAKEEP_SOURCE.url);
        yield { ...convertBookmarkRecord(record, KARAKEEP_SOURCE, directoryPath), url };
    }
}
