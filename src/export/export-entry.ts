import { buildItem, type Item, type ItemContent, type TagChange } from "@/models/item";
import { deriveDoneChangedAt } from "@/models/item-changes";

/** The values of a metadata line. A field is null when the file omits it. */
export interface EntryMetadata {
    /** Also null when it is invalid or repeated. */
    id: string | null;
    createdAt: string | null;
    updatedAt: string | null;
    doneAt: string | null;
    doneChangedAt: string | null;
    revisions: string[] | null;
    tagChanges: TagChange[] | null;
}

/** One note of an export file, with valid content. */
export type ExportEntry = Required<ItemContent> & EntryMetadata;

export const EMPTY_METADATA: Readonly<EntryMetadata> = {
    id: null,
    createdAt: null,
    updatedAt: null,
    doneAt: null,
    doneChangedAt: null,
    revisions: null,
    tagChanges: null,
};

/** Builds the item of `entry`. One timestamp stands in for the other, and `defaultTimestamp` for both. */
export function buildEntryItem(entry: ExportEntry, createId: () => string, defaultTimestamp: string): Item {
    const updatedAt = entry.updatedAt ?? entry.createdAt ?? defaultTimestamp;
    const item = buildItem(entry.id ?? createId(), entry, entry.createdAt ?? updatedAt, updatedAt);
    // Format 1 has neither `revisions` nor `doneChangedAt`.
    const defaultDoneChangedAt =
        entry.revisions === null ? deriveDoneChangedAt({ ...item, doneAt: entry.doneAt }) : null;
    return {
        ...item,
        doneAt: entry.doneAt,
        doneChangedAt: entry.doneChangedAt ?? defaultDoneChangedAt,
        revisions: entry.revisions ?? item.revisions,
        tagChanges: entry.tagChanges ?? item.tagChanges,
    };
}
