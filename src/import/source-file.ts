export type SourceKind = "bookmarks" | "notes" | "passwords";

/** One entry of another app's export, as the source wrote it. A missing field is empty. */
export interface SourceEntry {
    title: string;
    /** The link of a bookmark. */
    url: string;
    /** The description of a bookmark, the text of a note, or the labelled lines of a login. */
    body: string;
    /** Directory names, outermost first and without root containers, then the source's own tags. */
    tags: readonly string[];
    createdDate: string;
    updatedDate: string;
    isUnread: boolean;
    isPinned: boolean;
    isArchived: boolean;
    isTrashed: boolean;
    /** Whether the entry must be locked before it is stored. */
    isSecret: boolean;
    /** Whether it has an attachment, a passkey or an encrypted part, which the import leaves out. */
    hasOmittedParts: boolean;
}

/** What every reader returns. */
export interface SourceFile {
    kind: SourceKind;
    /** The name that the preview shows. */
    sourceName: string;
    entries: SourceEntry[];
    /** Set when the source is known to write numeric dates with the day before the month. */
    isDayFirst?: boolean;
    /** The members of a ZIP file that were read, and held something else. */
    skippedFileCount?: number;
}

const EMPTY_ENTRY: Readonly<SourceEntry> = {
    title: "",
    url: "",
    body: "",
    tags: [],
    createdDate: "",
    updatedDate: "",
    isUnread: false,
    isPinned: false,
    isArchived: false,
    isTrashed: false,
    isSecret: false,
    hasOmittedParts: false,
};

/** Builds an entry whose other fields are empty. */
export function buildSourceEntry(fields: Partial<SourceEntry>): SourceEntry {
    return { ...EMPTY_ENTRY, ...fields };
}

/** Joins the `lines` that are not empty. */
export function joinLines(lines: readonly string[]): string {
    return lines.filter((line) => line !== "").join("\n");
}
