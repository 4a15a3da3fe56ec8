import { buildItem, buildTombstone, deriveRevision, formatTimestamp, MAX_TIMESTAMP, type Item } from "@/models/item";
import { deriveDoneChangedAt } from "@/models/item-changes";
import { upgradeTags } from "@/models/tag-upgrade";

import type { ItemRow } from "../item-rows";

/** The columns that `items` and `recently_deleted` share in schema 1. */
export const SCHEMA_1_ITEM_COLUMNS = "id, text, tags, cipher, created_at, updated_at, done_at";

export type Schema1ItemRow = Pick<ItemRow, "id" | "text" | "tags" | "cipher" | "created_at" | "updated_at" | "done_at">;

export interface Schema1TombstoneRow {
    id: string;
    created_at: string;
    deleted_at: string;
    /** Whether the copy in Recently deleted is locked. Null when there is none. */
    is_locked: number | null;
}

const LATEST_TIMESTAMP = formatTimestamp(MAX_TIMESTAMP);

/** Version 1.0.0 could pass `MAX_TIMESTAMP`, which sync and import refuse. The revision keeps such edits in order. */
function convertEditTime(timestamp: string): Pick<Item, "updatedAt" | "revisions"> {
    return {
        updatedAt: timestamp > LATEST_TIMESTAMP ? LATEST_TIMESTAMP : timestamp,
        revisions: [deriveRevision(timestamp)],
    };
}

/** Converts a live or deleted item of schema 1, and applies the current tag rules. */
export function convertSchema1Item(row: Schema1ItemRow): Item {
    const content = { text: row.text, tags: upgradeTags(row.tags.split(" ")), cipher: row.cipher };
    const item = {
        ...buildItem(row.id, content, row.created_at),
        ...convertEditTime(row.updated_at),
        doneAt: row.done_at,
    };
    return { ...item, doneChangedAt: deriveDoneChangedAt(item) };
}

/** Converts a tombstone of schema 1. */
export function convertSchema1Tombstone(row: Schema1TombstoneRow): Item {
    const { updatedAt, revisions } = convertEditTime(row.deleted_at);
    return buildTombstone({ id: row.id, createdAt: row.created_at, locked: row.is_locked === 1, revisions }, updatedAt);
}
