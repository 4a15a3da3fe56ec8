import { TRUNCATED_FILE_MESSAGE, UnreadableFileError } from "@/export/unreadable-file-error";
import type { ProgressListener } from "@/models/batches";

import { MAX_LIST_LENGTH, validateEntryCount, validateNestingDepth } from "../limits";
import { emitHtmlEvents, type Attributes, type HtmlHandler } from "../readers/html-events";
import { removeEmbeddedData } from "../readers/text";
import { buildSourceEntry, type SourceEntry, type SourceFile } from "../source-file";
import { isMarkup, LINE_BREAK_ELEMENTS, type Field } from "./html-markup";
import type { HtmlSource } from "./html-sources";

const LIST_ELEMENTS = { netscape: ["dl"], list: ["ul", "ol"] };
const HEADING_ELEMENTS = { netscape: "h3", list: "h1" };
const STATUS_TAGS = ["linkding:bookmarks.archived"];
const NOTE_MARKER_PATTERN = /\[\/?linkding-notes\]/g;

function isRootContainer(attributes: Attributes): boolean {
    return (
        attributes.has("personal_toolbar_folder") ||
        attributes.has("unfiled_bookmarks_folder") ||
        attributes.get("id") === "com.apple.ReadingList"
    );
}

/** Collects the bookmarks of one file from its HTML events. */
class BookmarkCollector implements HtmlHandler {
    readonly bookmarks: SourceEntry[] = [];
    /** The directory path of each open list. */
    private readonly openPaths: (readonly string[])[] = [];
    private field: Field | null = null;
    private fieldText = "";
    /** The entry that a `DD` describes. Null after a heading, whose `DD` describes the directory. */
    private bookmark: SourceEntry | null = null;
    private isRootHeading = false;
    private isUnreadSection = false;
    /** The name that the next list takes. */
    private directoryName: string | null = null;

    constructor(
        private readonly html: string,
        private readonly source: HtmlSource,
    ) {}

    isMarkup(offset: number): boolean {
        return isMarkup(this.html, offset, this.field);
    }

    onText(text: string): void {
        if (this.field !== null) {
            this.fieldText += text;
        }
    }

    onOpenTag(name: string, attributes: Attributes): void {
        if (this.continueNote(name)) {
            return;
        }
        this.endField();
        if (name === "a") {
            this.startBookmark(attributes);
        } else if (name === "dd") {
            this.field = "note";
        } else if (name === HEADING_ELEMENTS[this.source.layout]) {
            this.field = "heading";
            this.bookmark = null;
            this.isRootHeading = isRootContainer(attributes);
        } else if (LIST_ELEMENTS[this.source.layout].includes(name)) {
            this.openList();
        }
    }

    onCloseTag(name: string): void {
        if (this.continueNote(name)) {
            return;
        }
        this.endField();
        if (LIST_ELEMENTS[this.source.layout].includes(name)) {
            this.openPaths.pop();
            this.bookmark = null;
        }
    }

    /** Ends the last field. Returns false when a list or a title is still open. */
    finish(): boolean {
        const isComplete = this.openPaths.length === 0 && (this.field === null || this.field === "note");
        this.endField();
        return isComplete;
    }

    /** Returns whether the element `name` is formatting inside a note, which keeps only its line break. */
    private continueNote(name: string): boolean {
        if (this.field !== "note" || name === "dt" || name === "dd" || name === "dl") {
            return false;
        }
        if (LINE_BREAK_ELEMENTS.includes(name)) {
            this.fieldText += "\n";
        }
        return true;
    }

    private getDirectoryPath(): readonly string[] {
        return this.openPaths[this.openPaths.length - 1] ?? [];
    }

    private openList(): void {
        const parentPath = this.getDirectoryPath();
        // The outermost list is the file itself, not a level.
        validateNestingDepth(this.openPaths.length);
        this.openPaths.push(this.directoryName === null ? parentPath : [...parentPath, this.directoryName]);
        this.directoryName = null;
    }

    private startBookmark(attributes: Attributes): void {
        this.field = "title";
        this.directoryName = null;
        const tags = (attributes.get("tags")?.split(",", MAX_LIST_LENGTH) ?? []).filter(
            (tag) => !STATUS_TAGS.includes(tag.trim()),
        );
        this.bookmark = buildSourceEntry({
            url: attributes.get("href") ?? "",
            body: attributes.get("description") ?? "",
            tags: [...this.getDirectoryPath(), ...tags],
            createdDate: attributes.get("add_date") ?? attributes.get("time_added") ?? "",
            isUnread: this.isUnreadSection || attributes.get("toread") === "1",
        });
        this.bookmarks.push(this.bookmark);
        validateEntryCount(this.bookmarks.length);
    }

    private endHeading(text: string): void {
        const isTopLevel = this.openPaths.length <= 1 && this.getDirectoryPath().length === 0;
        const isRootName = isTopLevel && this.source.rootPattern?.test(text);
        this.directoryName = this.isRootHeading || isRootName ? null : text;
        this.isUnreadSection = this.source.layout === "list" && text.toLowerCase() === "unread";
    }

    private endField(): void {
        const text = this.fieldText.trim();
        if (this.field === "heading") {
            this.endHeading(text);
        } else if (this.field === "title" && this.bookmark !== null) {
            this.bookmark.title = text;
        } else if (this.field === "note" && this.bookmark !== null && text !== "") {
            this.bookmark.body += `\n${text.replace(NOTE_MARKER_PATTERN, "\n")}`;
        }
        this.field = null;
        this.fieldText = "";
    }
}

/** Reads a Netscape bookmark file, or the HTML list of Pocket or Instapaper. `onProgress` counts characters. */
export async function readHtmlBookmarks(
    text: string,
    source: HtmlSource,
    onProgress: ProgressListener,
): Promise<SourceFile> {
    const html = await removeEmbeddedData(text, ' ICON="data:', '"');
    const collector = new BookmarkCollector(html, source);
    const areTagsComplete = await emitHtmlEvents(html, collector, onProgress);
    if (!collector.finish() || !areTagsComplete) {
        throw new UnreadableFileError(TRUNCATED_FILE_MESSAGE);
    }
    return { kind: "bookmarks", sourceName: source.name, entries: collector.bookmarks };
}
