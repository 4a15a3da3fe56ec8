import { processInBatches } from "@/models/batches";
import { RETENTION_MS } from "@/models/history";
import type { Item } from "@/models/item";

import { IN_JSON_LIST, insertRows } from "./bulk-sql";
import { BATCH_SIZE } from "./item-rows";
import type { SearchPlan } from "./search-plans";
import type { Reader, Transaction } from "./transaction";

/** An import added a `created` item with a new id, and a `copied` one with the file's. A `changed` one was known. */
export type ImportOrigin = "created" | "copied" | "changed";

/** An import that can be undone. */
export interface ImportRecord {
    id: number;
    sourceName: string;
    /** In ms. */
    importedAt: number;
    addedCount: number;
}

/** An item that an import added, and that is still live. */
export interface AddedItemRow {
    id: string;
    origin: ImportOrigin;
    isEdited: number;
}

async function deleteExpiredImports(transaction: Transaction): Promise<void> {
    const parameters = [transaction.now - RETENTION_MS];
    await transaction.run(
        "DELETE FROM import_items WHERE import_id IN (SELECT id FROM imports WHERE imported_at <= ?)",
        parameters,
    );
    await transaction.run("DELETE FROM imports WHERE imported_at <= ?", parameters);
}

/** Records the items that an import wrote, and returns the import's id. */
export async function insertImport(
    transaction: Transaction,
    sourceName: string,
    itemsByOrigin: Record<ImportOrigin, readonly Item[]>,
): Promise<number> {
    const [row] = await transaction.query<{ id: number | null }>("SELECT max(id) AS id FROM imports");
    const id = (row?.id ?? 0) + 1;
    await deleteExpiredImports(transaction);
    await transaction.run("INSERT INTO imports (id, source_name, imported_at, added_count) VALUES (?, ?, ?, ?)", [
        id,
        sourceName,
        transaction.now,
        itemsByOrigin.created.length + itemsByOrigin.copied.length,
    ]);
    for (const [origin, items] of Object.entries(itemsByOrigin)) {
        await processInBatches(items, BATCH_SIZE, (batch) => {
            const rows = batch.map((item) => ({ import_id: id, item_id: item.id, origin, updated_at: item.updatedAt }));
            return insertRows(transaction, "import_items", rows);
        });
    }
    return id;
}

/** Lists the imports that can be undone at `now`, newest first. */
export function listUndoableImports(reader: Reader, now: number): Promise<ImportRecord[]> {
    return reader.query<ImportRecord>(
        `SELECT id, source_name AS sourceName, imported_at AS importedAt, added_count AS addedCount
         FROM imports WHERE added_count > 0 AND imported_at > ? ORDER BY id DESC`,
        [now - RETENTION_MS],
    );
}

/** Lists the live items that the import `importId` added. A tag change is no edit. */
export function listAddedItems(reader: Reader, importId: number): Promise<AddedItemRow[]> {
    return reader.query<AddedItemRow>(
        `SELECT items.id, origin, items.updated_at != import_items.updated_at AS isEdited
         FROM import_items CROSS JOIN items ON items.id = item_id WHERE import_id = ? AND origin != 'changed'`,
        [importId],
    );
}

/** Takes the import `importId` out of those that can be undone. */
export async function markImportUndone(transaction: Transaction, importId: number): Promise<void> {
    await transaction.run("UPDATE imports SET added_count = 0 WHERE id = ?", [importId]);
}

/** Keeps the items in `ids` out of every Undo. Each now also stands for a twin that another device had on its own. */
export async function excludeFromImportUndo(transaction: Transaction, ids: readonly string[]): Promise<void> {
    if (ids.length > 0) {
        await transaction.run(`UPDATE import_items SET origin = 'changed' WHERE item_id ${IN_JSON_LIST}`, [
            JSON.stringify(ids),
        ]);
    }
}

/** Plans the list of the live items that the import `importId` added or changed, whatever the project. */
export function buildImportPlan(importId: number): SearchPlan {
    const sql = "SELECT sort_key FROM import_items CROSS JOIN items ON items.id = item_id WHERE import_id = ?";
    return { mode: "tags", sources: [{ sql, parameters: [importId] }] };
}

/** Returns those of the normalized `links` that a live item holds. */
export async function findStoredLinks(reader: Reader, links: readonly string[]): Promise<Set<string>> {
    const storedLinks = new Set<string>();
    await processInBatches(links, BATCH_SIZE, async (batch) => {
        const rows = await reader.query<{ link: string }>(
            `SELECT DISTINCT link FROM item_links WHERE link ${IN_JSON_LIST}`,
            [JSON.stringify(batch)],
        );
        rows.forEach((row) => storedLinks.add(row.link));
    });
    return storedLinks;
}
