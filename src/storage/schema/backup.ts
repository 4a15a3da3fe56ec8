/** One row for each item that has changed since the last backup, export or sync. */
export const BACKUP_SCHEMA = `
    CREATE TABLE item_changes (
        id TEXT PRIMARY KEY,
        change_number INTEGER NOT NULL, -- Of the latest write.
        first_changed_at INTEGER NOT NULL
    ) WITHOUT ROWID;
`;

/**
 * Fills item_changes from the items of schema 1. Only a sync counts as a copy there, because `lastExportAt` was also
 * set by a canceled share sheet.
 */
export const BACKUP_MIGRATION = `
    INSERT OR REPLACE INTO item_changes (id, change_number, first_changed_at)
        SELECT id, 0, unixepoch(updated_at) * 1000 FROM items
        WHERE unixepoch(updated_at) >= coalesce((SELECT value / 1000 FROM settings WHERE name = 'lastSyncAt'), 0);
    INSERT INTO settings (name, value)
        SELECT 'lastCopy', json_object('kind', 'sync', 'copiedAt', CAST(value AS INTEGER))
        FROM settings WHERE name = 'lastSyncAt';
`;
