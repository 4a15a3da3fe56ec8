import type { Migration } from "./migration";

const SCHEMA = `
    -- sort_key grows with updated_at and is shared with item_tags and item_search, so no search sorts.
    CREATE TABLE items (
        sort_key INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL,
        done_at TEXT,
        due_month TEXT,
        key_created_at INTEGER NOT NULL,
        content_hash TEXT NOT NULL,
        tags TEXT NOT NULL,
        tag_ids TEXT NOT NULL, -- A JSON array.
        cipher TEXT,
        search_text TEXT NOT NULL,
        text TEXT NOT NULL
    );
    CREATE INDEX items_by_created_at ON items (created_at);
    CREATE INDEX open_items_by_due_month ON items (due_month, created_at)
        WHERE due_month IS NOT NULL AND done_at IS NULL;
    CREATE INDEX locked_items ON items (key_created_at) WHERE cipher IS NOT NULL;

    CREATE TABLE tombstones (id TEXT PRIMARY KEY, created_at TEXT NOT NULL, deleted_at TEXT NOT NULL) WITHOUT ROWID;

    CREATE TABLE tags (
        id INTEGER PRIMARY KEY,
        key TEXT NOT NULL UNIQUE,
        name TEXT NOT NULL,
        search_text TEXT NOT NULL,
        item_count INTEGER NOT NULL
    );
    CREATE INDEX tags_by_name ON tags (search_text, key);
    CREATE INDEX tags_by_count ON tags (item_count DESC, search_text, key);

    -- The app writes only tag_spellings. Its triggers derive tags, whose name is the spelling with the lowest id.
    CREATE TABLE tag_spellings (
        id INTEGER PRIMARY KEY,
        name TEXT NOT NULL UNIQUE,
        key TEXT NOT NULL,
        search_text TEXT NOT NULL,
        item_count INTEGER NOT NULL
    );
    CREATE INDEX tag_spellings_by_key ON tag_spellings (key);
    CREATE TRIGGER add_spelling AFTER INSERT ON tag_spellings BEGIN
        INSERT INTO tags (key, name, search_text, item_count) VALUES (new.key, new.name, new.search_text, new.item_count)
            ON CONFLICT (key) DO UPDATE SET item_count = item_count + excluded.item_count;
    END;
    CREATE TRIGGER count_spelling AFTER UPDATE ON tag_spellings BEGIN
        UPDATE tags SET item_count = item_count + new.item_count - old.item_count WHERE key = new.key;
        DELETE FROM tag_spellings WHERE id = new.id AND item_count = 0;
    END;
    CREATE TRIGGER remove_spelling AFTER DELETE ON tag_spellings BEGIN
        DELETE FROM tags WHERE key = old.key AND item_count = 0;
        UPDATE tags SET name = (SELECT name FROM tag_spellings WHERE key = old.key ORDER BY id) WHERE key = old.key;
    END;

    CREATE TABLE item_tags (
        tag_id INTEGER NOT NULL,
        sort_key INTEGER NOT NULL,
        PRIMARY KEY (tag_id, sort_key)
    ) WITHOUT ROWID;

    -- The prefix index serves the first keystroke of a search, which matches too many words to list.
    CREATE VIRTUAL TABLE item_search USING fts5 (
        search_text, tag_ids,
        content = items, content_rowid = sort_key,
        tokenize = 'unicode61 remove_diacritics 0', columnsize = 0, prefix = '1'
    );
    CREATE VIRTUAL TABLE item_search_words USING fts5vocab (item_search, instance);

    -- A row of items is never updated: every change gives it a new sort_key.
    CREATE TRIGGER index_item AFTER INSERT ON items BEGIN
        INSERT INTO item_search (rowid, search_text, tag_ids) VALUES (new.sort_key, new.search_text, new.tag_ids);
        INSERT INTO item_tags (tag_id, sort_key) SELECT value, new.sort_key FROM json_each(new.tag_ids);
    END;
    CREATE TRIGGER unindex_item AFTER DELETE ON items BEGIN
        INSERT INTO item_search (item_search, rowid, search_text, tag_ids)
            VALUES ('delete', old.sort_key, old.search_text, old.tag_ids);
        DELETE FROM item_tags WHERE sort_key = old.sort_key AND tag_id IN (SELECT value FROM json_each(old.tag_ids));
    END;

    CREATE TABLE recently_deleted (
        entry_id INTEGER PRIMARY KEY AUTOINCREMENT,
        reason TEXT NOT NULL CHECK (reason IN ('deleted', 'replaced')),
        removed_at INTEGER NOT NULL,
        id TEXT NOT NULL,
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL,
        done_at TEXT,
        tags TEXT NOT NULL,
        cipher TEXT,
        text TEXT NOT NULL
    );
    CREATE INDEX recently_deleted_by_id ON recently_deleted (id);
    CREATE INDEX recently_deleted_by_removed_at ON recently_deleted (removed_at);

    CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;

/** Creates the schema of version 1.0.0. */
export const migrateToSchema1: Migration = (transaction) => transaction.execute(SCHEMA);
