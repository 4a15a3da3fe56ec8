import type { Bookmark, BookmarkFile } from "./bookmark";
import type { Checkpoint } from "./checkpoint";
import { emitHtmlEvents, type Attributes, type HtmlHandler } from "./html-events";
import { findHtmlSource, type HtmlSource } from "./html-sources";
import { validateNestingDepth } from "./limits";
import { TRUNCATED_FILE_MESSAGE, NotBookmarksError, UnreadableFileError } from "./unreadable-file-error";

/** The text that is being read: an entry's title, its note, or a directory's name. */
type Field = "title" | "note" | "heading";

const LIST_ELEMENTS = { netscape: ["dl"], list: ["ul", "ol"] };
const HEADING_ELEMENTS = { netscape: "h3", list: "h1" };
const LINE_BREAK_ELEMENTS = ["br", "p", "div", "li", "blockquote", "pre"];
const STATUS_TAGS = ["linkding:bookmarks.archived"];
const NOTE_MARKER_PATTERN = /\[\/?linkding-notes\]/g;

const NEXT_ENTRY = String.raw`<dt\b[^<>]*>\s*<(?:a|h3|hr|img)\b`;
const LIST_BOUNDARY = String.raw`<\/?dl\b[^<>]*>\s*(?:<|$)`;
/** The end of a title that lacks its closing tag. If one follows on the line, the title only mentions the element. */
const UNCLOSED_TITLE_END = String.raw`<\/?(?:dd|dl|ul|ol|li)\b(?![^\n]{0,300}<\/(?:a|h[13])>)`;
const FORMATTING_ELEMENTS = `a|b|i|u|em|strong|code|span|img|ul|ol|hr|dd|body|html|${LINE_BREAK_ELEMENTS.join("|")}`;
const ATTRIBUTE = String.raw`\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+)`;
const FORMATTING_TAG = String.raw`<\/?(?:${FORMATTING_ELEMENTS})(?:${ATTRIBUTE}){0,20}\s*\/?>`;

/**
 * The tags that count as markup, by field. Exporters leave `<` unescaped in titles and notes, where `<script>`
 * or `<!--` would otherwise swallow the later entries, and `Vec<T>` would lose a word.
 */
const MARKUP_PATTERNS: Record<Field | "none", RegExp> = {
    none: /<!--|<\/?(?:a|h1|h3|dl|dt|dd|ul|ol)[\s>]/iy,
    title: new RegExp(String.raw`<\/a\s*>|<li>\s*<a\s|${NEXT_ENTRY}|${UNCLOSED_TITLE_END}`, "iy"),
    heading: new RegExp(String.raw`<\/h[13]\s*>|${NEXT_ENTRY}|${UNCLOSED_TITLE_END}`, "iy"),
    note: new RegExp(`${NEXT_ENTRY}|</dt>|${LIST_BOUNDARY}|${FORMATTING_TAG}`, "iy"),
};

function isRootContainer(attributes: Attributes): boolean {
    return (
        attributes.has("personal_toolbar_folder") ||
        attributes.has("unfiled_bookmarks_folder") ||
        attributes.get("id") === "com.apple.ReadingList"
    );
}

/** Collects the bookmarks of one file from its HTML events. */
class BookmarkCollector implements HtmlHandler {
    readonly bookmarks: Bookmark[] = [];
    /** The directory path of each open list. */
    private readonly openPaths: (readonly string[])[] = [];
    private field: Field | null = null;
    private fieldText = "";
    /** The entry that a `DD` describes. Null after a heading, whose `DD` describes the directory. */
    private bookmark: Bookmark | null = null;
    private isRootHeading = false;
    /** The name that the next list takes. */
    private directoryName: string | null = null;

    constructor(
        private readonly html: string,
        private readonly source: HtmlSource,
    ) {}

    isMarkup(offset: number): boolean {
        const pattern = MARKUP_PATTERNS[this.field ?? "none"];
        pattern.lastIndex = offset;
        return pattern.test(this.html);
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
        this.bookmark = {
            url: attributes.get("href") ?? "",
            title: "",
            note: attributes.get("description") ?? "",
            tags: (attributes.get("tags")?.split(",") ?? []).filter((tag) => !STATUS_TAGS.includes(tag.trim())),
            directoryPath: this.getDirectoryPath(),
            date: attributes.get("add_date") ?? attributes.get("time_added") ?? "",
        };
        this.bookmarks.push(this.bookmark);
    }

    private endField(): void {
        const text = this.fieldText.trim();
        if (this.field === "heading") {
            const isRootName =
                this.openPaths.length <= 1 &&
                this.getDirectoryPath().length === 0 &&
                this.source.rootPattern?.test(text);
            this.directoryName = this.isRootHeading || isRootName ? null : text;
        } else if (this.field === "title" && this.bookmark !== null) {
            this.bookmark.title = text;
        } else if (this.field === "note" && this.bookmark !== null && text !== "") {
            this.bookmark.note += `\n${text.replace(NOTE_MARKER_PATTERN, "\n")}`;
        }
        this.field = null;
        this.fieldText = "";
    }
}

/** Reads a Netscape bookmark file, or the HTML list of Pocket or Instapaper. */
export async function readHtmlBookmarks(html: string, checkpoint: Checkpoint): Promise<BookmarkFile> {
    const source = findHtmlSource(html);
    if (source === undefined) {
        throw new NotBookmarksError("It is a web page, not a bookmarks export.");
    }
    const collector = new BookmarkCollector(html, source);
    const areTagsComplete = await emitHtmlEvents(html, collector, checkpoint);
    if (!collector.finish() || !areTagsComplete) {
        throw new UnreadableFileError(TRUNCATED_FILE_MESSAGE);
    }
    return { format: "browserHtml", sourceName: source.name, bookmarks: collector.bookmarks };
}
