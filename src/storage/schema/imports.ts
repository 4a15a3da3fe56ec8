/** What each import of the last 30 days wrote, for its Undo and for the list of its notes. */
export const IMPORTS_SCHEMA = `
    CREATE TABLE imports (
        id INTEGER PRIMARY KEY,
        source_name TEXT NOT NULL,
        imported_at INTEGER NOT NULL,
        added_count INTEGER NOT NULL -- 0 once the import is undone.
    );

    CREATE TABLE import_items (
        import_id INTEGER NOT NULL,
        item_id TEXT NOT NULL,
        origin TEXT NOT NULL, -- An ImportOrigin.
        updated_at TEXT NOT NULL -- Of the version that the import wrote.
    );
    CREATE INDEX import_items_by_import_id ON import_items (import_id);
`;
