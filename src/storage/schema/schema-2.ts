import type { ProgressListener } from "@/models/batches";
import { upgradeTags } from "@/models/tag-upgrade";

import { insertRows, scanRows } from "../bulk-sql";
import { countItems } from "../item-queries";
import { buildItemRow, buildStoredItemRow, buildTombstoneRow, CURSOR_COLUMN } from "../item-rows";
import { readSetting, writeSetting } from "../settings";
import type { Transaction } from "../transaction";
import { BACKUP_MIGRATION, BACKUP_SCHEMA } from "./backup";
import { IMPORTS_SCHEMA } from "./imports";
import type { Migration } from "./migration";
import {
    convertSchema1Item,
    convertSchema1Tombstone,
    SCHEMA_1_ITEM_COLUMNS,
    type Schema1ItemRow,
    type Schema1TombstoneRow,
} from "./schema-1-rows";

const REMOVE_SCHEMA_1 = `
    DROP TRIGGER index_item;
    DROP TRIGGER unindex_item;
    DROP TABLE item_search_words;
    DROP TABLE item_search;
    DROP TABLE item_tags;
    DROP TABLE tag_spellings;
    DROP TABLE tags;
    DROP INDEX items_by_created_at;
    DROP INDEX open_items_by_due_month;
    DROP INDEX locked_items;
    ALTER TABLE items RENAME TO schema_1_items;
    ALTER TABLE tombstones RENAME TO schema_1_tombstones;
`;

/** The definitions of `ITEM_COLUMNS`. The long columns come last, so that reading the others skips them. */
const ITEM_COLUMN_DEFINITIONS = `
    id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    done_at TEXT,
    done_changed_at TEXT,
    revisions TEXT NOT NULL,
    tags TEXT NOT NULL,
    tag_changes TEXT NOT NULL,
    title TEXT NOT NULL,
    cipher TEXT,
    text TEXT NOT NULL`;

const ITEM_SCHEMA = `
    -- sort_key grows with updated_at and is shared with the derived tables, so no search sorts.
    CREATE TABLE items (
        sort_key INTEGER PRIMARY KEY,
        due_month TEXT,
        key_created_at INTEGER NOT NULL,
        hash TEXT NOT NULL,
        ${ITEM_COLUMN_DEFINITIONS}
    );
    CREATE UNIQUE INDEX items_by_id ON items (id);
    CREATE INDEX items_by_created_at ON items (created_at);
    CREATE INDEX open_items_by_due_month ON items (due_month, created_at)
        WHERE due_month IS NOT NULL AND done_at IS NULL;
    CREATE INDEX done_items_by_done_at ON items (done_at) WHERE due_month IS NOT NULL AND done_at IS NOT NULL;
    CREATE INDEX locked_items ON items (key_created_at) WHERE cipher IS NOT NULL;

    CREATE TABLE tombstones (
        id TEXT PRIMARY KEY,
        created_at TEXT NOT NULL,
        deleted_at TEXT NOT NULL,
        is_locked INTEGER NOT NULL,
        revisions TEXT NOT NULL,
        hash TEXT NOT NULL
    ) WITHOUT ROWID;

    -- is_unsynced marks a deletion that no other device can know of, which can therefore be undone exactly.
    CREATE TABLE item_history (
        entry_id INTEGER PRIMARY KEY AUTOINCREMENT,
        kind TEXT NOT NULL CHECK (kind IN ('deleted', 'earlier', 'conflict')),
        replaced_at INTEGER NOT NULL,
        is_unsynced INTEGER NOT NULL,
        ${ITEM_COLUMN_DEFINITIONS}
    );
    CREATE INDEX item_history_by_id ON item_history (id, kind);
    CREATE INDEX item_history_by_kind ON item_history (kind);
    CREATE INDEX expiring_item_history ON item_history (replaced_at) WHERE kind <> 'conflict';
`;

const DERIVED_SCHEMA = `
    CREATE TABLE tags (
        id INTEGER PRIMARY KEY,
        key TEXT NOT NULL UNIQUE,
        name TEXT NOT NULL,
        search_text TEXT NOT NULL,
        item_count INTEGER NOT NULL,
        spellings TEXT NOT NULL -- A JSON array of [spelling, item count], the oldest first.
    );
    CREATE INDEX tags_by_name ON tags (search_text, key);
    CREATE INDEX tags_by_count ON tags (item_count DESC, search_text, key);

    CREATE TABLE item_tags (
        tag_id INTEGER NOT NULL,
        sort_key INTEGER NOT NULL,
        PRIMARY KEY (tag_id, sort_key)
    ) WITHOUT ROWID;

    CREATE TABLE item_links (
        sort_key INTEGER NOT NULL,
        link TEXT NOT NULL,
        host TEXT NOT NULL,
        PRIMARY KEY (sort_key, link)
    ) WITHOUT ROWID;
    CREATE INDEX item_links_by_link ON item_links (link);
    CREATE INDEX item_links_by_host ON item_links (host);

    CREATE TABLE item_texts (sort_key INTEGER PRIMARY KEY, search_text TEXT NOT NULL);

    -- The index only selects candidates, which a search compares with item_texts, so it stores no positions.
    CREATE VIRTUAL TABLE item_search USING fts5 (
        search_text,
        content = item_texts, content_rowid = sort_key,
        tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0
    );
    CREATE TRIGGER index_text AFTER INSERT ON item_texts BEGIN
        INSERT INTO item_search (rowid, search_text) VALUES (new.sort_key, new.search_text);
    END;
    CREATE TRIGGER unindex_text AFTER DELETE ON item_texts BEGIN
        INSERT INTO item_search (item_search, rowid, search_text) VALUES ('delete', old.sort_key, old.search_text);
    END;
`;

const DROP_SCHEMA_1_TABLES = `
    DROP TABLE schema_1_items;
    DROP TABLE schema_1_tombstones;
    DROP TABLE recently_deleted;
`;

type Schema1EntryRow = Schema1ItemRow & { cursor: number; removed_at: number; is_live: number };

function copyItems(transaction: Transaction, totalCount: number, onProgress: ProgressListener): Promise<void> {
    const source = { table: "schema_1_items", columns: `${CURSOR_COLUMN}, ${SCHEMA_1_ITEM_COLUMNS}`, key: "sort_key" };
    let completedCount = 0;
    return scanRows<Schema1ItemRow & { cursor: string }>(transaction, source, async (batch) => {
        const rows = batch.map((row) => buildStoredItemRow(row.cursor, convertSchema1Item(row), transaction.crypto));
        await insertRows(transaction, "items", rows);
        completedCount += rows.length;
        onProgress(completedCount, totalCount);
    });
}

function copyTombstones(transaction: Transaction): Promise<void> {
    const columns = `id AS cursor, id, created_at, deleted_at, (
        SELECT cipher IS NOT NULL FROM recently_deleted WHERE id = schema_1_tombstones.id ORDER BY entry_id DESC LIMIT 1
    ) AS is_locked`;
    const source = { table: "schema_1_tombstones", columns, key: "id" };
    return scanRows<Schema1TombstoneRow & { cursor: string }>(transaction, source, (batch) => {
        const rows = batch.map((row) => buildTombstoneRow(convertSchema1Tombstone(row), transaction.crypto));
        return insertRows(transaction, "tombstones", rows);
    });
}

/** A copy of a live item becomes an earlier version. */
function copyDeletedEntries(transaction: Transaction): Promise<void> {
    const columns = `entry_id AS cursor, removed_at, ${SCHEMA_1_ITEM_COLUMNS},
        EXISTS (SELECT 1 FROM items WHERE items.id = recently_deleted.id) AS is_live`;
    return scanRows<Schema1EntryRow>(transaction, { table: "recently_deleted", columns, key: "entry_id" }, (batch) => {
        const rows = batch.map((row) => ({
            entry_id: row.cursor,
            kind: row.is_live ? "earlier" : "deleted",
            replaced_at: row.removed_at,
            is_unsynced: 0,
            ...buildItemRow(convertSchema1Item(row)),
        }));
        return insertRows(transaction, "item_history", rows);
    });
}

async function upgradeProject(transaction: Transaction): Promise<void> {
    const project = await readSetting(transaction, "activeProject");
    if (project !== null) {
        await writeSetting(transaction, "activeProject", upgradeTags([project])[0] ?? null);
    }
}

/** Adds titles, revisions and tag changes, applies the current tag rules, and replaces the derived tables. */
export const migrateToSchema2: Migration = async (transaction, onProgress) => {
    const itemCount = await countItems(transaction);
    onProgress(0, itemCount);
    await transaction.execute(REMOVE_SCHEMA_1 + ITEM_SCHEMA + DERIVED_SCHEMA);
    await copyItems(transaction, itemCount, onProgress);
    await copyTombstones(transaction);
    await copyDeletedEntries(transaction);
    await upgradeProject(transaction);
    await transaction.execute(DROP_SCHEMA_1_TABLES + BACKUP_SCHEMA + BACKUP_MIGRATION + IMPORTS_SCHEMA);
};
