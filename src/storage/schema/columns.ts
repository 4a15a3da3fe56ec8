/** The definitions of `ITEM_COLUMNS` in schema 2. The long columns come last, so that reading the others skips them. */
export const ITEM_COLUMN_DEFINITIONS = `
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
