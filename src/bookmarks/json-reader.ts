import type { Bookmark, BookmarkFile } from "./bookmark";
import { scaleCheckpoint, visitValues, type Checkpoint } from "./checkpoint";
import { findJsonLayout } from "./json-layouts";
import { parseJson } from "./json-parser";

/** Reads the JSON export of a browser or a service. */
export async function readJsonBookmarks(text: string, checkpoint: Checkpoint): Promise<BookmarkFile> {
    const root = await parseJson(text, scaleCheckpoint(checkpoint, 0, 0.7));
    const { source, entries, convertEntry } = findJsonLayout(root);
    const bookmarks: Bookmark[] = [];
    await visitValues(entries, scaleCheckpoint(checkpoint, 0.7, 1), (entry) => bookmarks.push(convertEntry(entry)));
    return { format: "readLaterJson", sourceName: source.name, bookmarks };
}
