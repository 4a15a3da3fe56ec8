import type { ProgressListener } from "@/models/batches";
import { buildItem, buildTombstone, deriveRevision, type Item } from "@/models/item";
import { upgradeTags } from "@/models/tag-upgrade";

import { insertRows, scanRows, updateRows } from "../bulk-sql";
import { countItems } from "../item-queries";
import { buildStoredItemRow, buildTombstoneRow, CURSOR_COLUMN, type CursorRow } from "../item-rows";
import { readSetting, writeSetting } from "../settings";
import type { Transaction } from "../transaction";
import { BACKUP_MIGRATION, BACKUP_SCHEMA } from "./backup";
import { ITEM_COLUMN_DEFINITIONS } from "./columns";
import { IMPORTS_SCHEMA } from "./imports";
import { migrateHistory } from "./item-history";
import type { Migration } from "./migration";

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

const ITEM_TABLES = `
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
`;

const DERIVED_TABLES = `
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

type Schema1ItemRow = Pick<
    CursorRow,
    "cursor" | "id" | "text" | "tags" | "cipher" | "created_at" | "updated_at" | "done_at"
>;

function convertSchema1Item(row: Schema1ItemRow): Item {
    const content = { text: row.text, tags: upgradeTags(row.tags.split(" ")), cipher: row.cipher };
    const item = buildItem(row.id, content, row.created_at, row.updated_at);
    return { ...item, doneAt: row.done_at, doneChangedAt: row.done_at === null ? null : row.updated_at };
}

async function copyItems(transaction: Transaction, totalCount: number, onProgress: ProgressListener): Promise<void> {
    const columns = `${CURSOR_COLUMN}, id, text, tags, cipher, created_at, updated_at, done_at`;
    let completedCount = 0;
    await scanRows<Schema1ItemRow>(
        transaction,
        { table: "schema_1_items", columns, key: "sort_key" },
        async (batch) => {
            const rows = batch.map((row) =>
                buildStoredItemRow(row.cursor, convertSchema1Item(row), transaction.crypto),
            );
            await insertRows(transaction, "items", rows);
            completedCount += rows.length;
            onProgress(completedCount, totalCount);
        },
    );
}

function copyTombstones(transaction: Transaction): Promise<void> {
    const source = { table: "schema_1_tombstones", columns: "id AS cursor, created_at, deleted_at", key: "id" };
    return scanRows<{ cursor: string; created_at: string; deleted_at: string }>(transaction, source, (batch) => {
        const rows = batch.map((row) => {
            const fields = { id: row.cursor, createdAt: row.created_at, locked: false };
            const tombstone = buildTombstone(
                { ...fields, revisions: [deriveRevision(row.deleted_at)] },
                row.deleted_at,
            );
            return buildTombstoneRow(tombstone, transaction.crypto);
        });
        return insertRows(transaction, "tombstones", rows);
    });
}

function upgradeDeletedTags(transaction: Transaction): Promise<void> {
    const source = { table: "recently_deleted", columns: "entry_id AS cursor, tags", key: "entry_id" };
    return scanRows<{ cursor: number; tags: string }>(transaction, source, async (batch) => {
        const rows = batch.map((row) => ({ entry_id: row.cursor, tags: upgradeTags(row.tags.split(" ")).join(" ") }));
        await updateRows(transaction, "recently_deleted", rows);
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
    await transaction.execute(REMOVE_SCHEMA_1 + ITEM_TABLES + DERIVED_TABLES);
    await copyItems(transaction, itemCount, onProgress);
    await copyTombstones(transaction);
    await upgradeDeletedTags(transaction);
    await upgradeProject(transaction);
    await transaction.execute("DROP TABLE schema_1_items; DROP TABLE schema_1_tombstones;");
    await migrateHistory(transaction);
    await transaction.execute(BACKUP_SCHEMA + BACKUP_MIGRATION + IMPORTS_SCHEMA);
};
