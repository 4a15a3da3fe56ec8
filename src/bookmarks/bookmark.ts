/** One entry of a bookmark file, as the source wrote it. A missing field is empty. */
export interface Bookmark {
    url: string;
    title: string;
    note: string;
    tags: readonly string[];
    /** Outermost first, without root containers and read statuses. */
    directoryPath: readonly string[];
    date: string;
}

export type BookmarkFormat = "browserHtml" | "readLaterCsv" | "readLaterJson";

export interface BookmarkFile {
    format: BookmarkFormat;
    /** The name that the preview shows. */
    sourceName: string;
    /** Set when the source is known to write numeric dates with the day before the month. */
    isDayFirst?: boolean;
    bookmarks: Bookmark[];
}
