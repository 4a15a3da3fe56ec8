import type { BookmarkFile } from "./bookmark";
import type { Checkpoint } from "./checkpoint";
import { readCsvBookmarks } from "./csv-reader";
import { readHtmlBookmarks } from "./html-reader";
import { readJsonBookmarks } from "./json-reader";
import { NotBookmarksError } from "./unreadable-file-error";

/** Reads bookmarks from `text`, whose format is recognized by its first character. */
export async function readTextBookmarks(text: string, checkpoint: Checkpoint): Promise<BookmarkFile> {
    switch (/\S/.exec(text)?.[0]) {
        case undefined:
            throw new NotBookmarksError("It is empty.");
        case "<":
            return readHtmlBookmarks(text, checkpoint);
        case "{":
        case "[":
            return readJsonBookmarks(text, checkpoint);
        default:
            return readCsvBookmarks(text, checkpoint);
    }
}
