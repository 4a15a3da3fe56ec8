import { normalizeFieldName, TRUE_VALUES } from "../readers/records";

type FieldRole = "signature" | "url" | "title" | "notes" | "summary" | "tags" | "directory" | "date";

export type FieldValues = Readonly<Record<string, readonly string[]>>;

/**
 * How one source lays out a CSV row or a JSON object. Each role lists field names. `signature` fields are all
 * present in the source's records, `notes` and `tags` are all read, and elsewhere the first with a value is.
 * `summary` is used when there is no note.
 */
export interface BookmarkSource extends Record<FieldRole, readonly string[]> {
    name: string;
    tagSeparator: RegExp;
    directorySeparator?: RegExp;
    /** Lowercase values that stand for a status, a flag or no value. */
    placeholders?: Partial<Record<"title" | "tags" | "directory", readonly string[]>>;
    /** Lowercase values that mark an entry as unread or as trashed, by normalized field name. */
    unreadValues: FieldValues;
    trashedValues?: FieldValues;
    hasEntitiesInTitle?: boolean;
    isDayFirst?: boolean;
}

const FALSE_VALUES = ["false", "0", "no"];

const COMMON_LAYOUT: Omit<BookmarkSource, "name"> = {
    signature: [],
    url: ["url", "href", "uri", "link", "address"],
    title: ["title", "name"],
    notes: ["description", "note", "notes", "comment", "comments"],
    summary: ["summary", "excerpt"],
    tags: ["tags", "tag", "labels"],
    directory: ["folder", "directory", "collection", "category"],
    date: ["created", "created_at", "date_added", "added_at", "added", "saved_at", "timestamp", "date", "time"],
    tagSeparator: /,/,
    unreadValues: { status: ["unread"], toread: TRUE_VALUES, unread: TRUE_VALUES },
};

const FIELD_ROLES: FieldRole[] = ["signature", "url", "title", "notes", "summary", "tags", "directory", "date"];

/** Describes a source by its differences from the common layout. */
function defineSource(name: string, differences: Partial<BookmarkSource>): BookmarkSource {
    const source = { ...COMMON_LAYOUT, ...differences, name };
    for (const role of FIELD_ROLES) {
        source[role] = source[role].map(normalizeFieldName);
    }
    return source;
}

export const GENERIC_CSV_SOURCE = defineSource("CSV file", { tagSeparator: /[,;|]/ });
export const GENERIC_JSON_SOURCE = defineSource("JSON file", { tagSeparator: /[,;|]/ });

export const CSV_SOURCES: readonly BookmarkSource[] = [
    defineSource("Pocket", { signature: ["time_added"], tagSeparator: /\|/, date: ["time_added"] }),
    defineSource("Instapaper", {
        signature: ["Selection", "Folder"],
        notes: ["Selection"],
        unreadValues: { folder: ["unread"] },
        placeholders: { directory: ["unread", "archive", "starred"] },
    }),
    defineSource("Raindrop.io", {
        signature: ["note", "excerpt", "created"],
        notes: ["note", "highlights"],
        directorySeparator: /\//,
        placeholders: { directory: ["unsorted"] },
    }),
    defineSource("Readwise Reader", {
        signature: ["Document tags"],
        tags: ["Document tags"],
        date: ["Saved date"],
        unreadValues: { seen: FALSE_VALUES },
        placeholders: { tags: ["favorite"] },
    }),
    defineSource("Matter", {
        signature: ["Author", "Publisher"],
        tagSeparator: /;/,
        date: ["Last Interaction Date"],
        unreadValues: { read: FALSE_VALUES },
    }),
    defineSource("Diigo", {
        signature: ["comments", "annotations"],
        notes: ["description", "comments", "annotations"],
        placeholders: { tags: ["no_tag"] },
    }),
    defineSource("wallabag", {
        signature: ["MIME Type", "Creation date"],
        date: ["Creation date"],
        isDayFirst: true,
        placeholders: { title: ["no title found"] },
    }),
];

/** The sources whose file is one array of entries. */
export const JSON_ARRAY_SOURCES: readonly BookmarkSource[] = [
    defineSource("Pinboard", {
        signature: ["href", "extended"],
        title: ["description"],
        notes: ["extended"],
        tagSeparator: /\s/,
    }),
    defineSource("Delicious", { signature: ["others", "owner"] }),
    ...["is_archived", "is_read"].map((statusField) =>
        defineSource("wallabag", {
            signature: [statusField],
            notes: ["annotations"],
            unreadValues: { isarchived: FALSE_VALUES, isread: FALSE_VALUES },
            placeholders: { title: ["no title found"] },
        }),
    ),
    defineSource("Omnivore", {
        signature: ["slug", "savedAt"],
        date: ["savedAt"],
        trashedValues: { state: ["deleted"] },
    }),
    defineSource("GoodLinks", { signature: ["addedAt", "starred"], unreadValues: { readat: ["null"] } }),
];

export const CHROME_SOURCE = defineSource("Chrome", {});
export const FIREFOX_SOURCE = defineSource("Firefox", {});
export const KARAKEEP_SOURCE = defineSource("Karakeep", {});
export const LINKWARDEN_SOURCE = defineSource("Linkwarden", {
    date: ["importDate", "createdAt"],
    directory: [],
    hasEntitiesInTitle: true,
    placeholders: { directory: ["unorganized"] },
});

/** Counts the normalized `fieldNames` that `source` knows. Returns 0 when none of them is a link field. */
export function countKnownFields(source: BookmarkSource, fieldNames: readonly string[]): number {
    if (!source.url.some((name) => fieldNames.includes(name))) {
        return 0;
    }
    return fieldNames.filter((name) => FIELD_ROLES.some((role) => source[role].includes(name))).length;
}
