import { processInBatches } from "@/models/batches";
import { buildItem } from "@/models/item";

import { insertRows } from "../bulk-sql";
import { BATCH_SIZE, buildItemRow } from "../item-rows";
import type { Transaction } from "../transaction";
import { ITEM_COLUMN_DEFINITIONS } from "./columns";

const STATEMENTS = [
    // is_unsynced marks a deletion that no other device can know of, which can therefore be undone exactly.
    `CREATE TABLE item_history (
        entry_id INTEGER PRIMARY KEY AUTOINCREMENT,
        kind TEXT NOT NULL CHECK (kind IN ('deleted', 'earlier', 'conflict')),
        replaced_at INTEGER NOT NULL,
        is_unsynced INTEGER NOT NULL,
        ${ITEM_COLUMN_DEFINITIONS}
    )`,
    "CREATE INDEX item_history_by_id ON item_history (id, kind)",
    "CREATE INDEX item_history_by_kind ON item_history (kind)",
    "CREATE INDEX expiring_item_history ON item_history (replaced_at) WHERE kind <> 'conflict'",
];

interface Schema1Entry {
    entry_id: number;
    removed_at: number;
    is_live: number;
    id: string;
    text: string;
    tags: string;
    cipher: string | null;
    created_at: string;
    updated_at: string;
    done_at: string | null;
}

function convertSchema1Entry(entry: Schema1Entry) {
    const content = { text: entry.text, tags: entry.tags.split(" "), cipher: entry.cipher };
    const item = {
        ...buildItem(entry.id, content, entry.created_at, entry.updated_at),
        doneAt: entry.done_at,
        doneChangedAt: entry.done_at === null ? null : entry.updated_at,
    };
    return {
        entry_id: entry.entry_id,
        kind: entry.is_live ? "earlier" : "deleted",
        replaced_at: entry.removed_at,
        is_unsynced: 0,
        ...buildItemRow(item),
    };
}

/** Replaces schema 1's `recently_deleted` with `item_history`. A copy of a live item becomes an earlier version. */
export async function migrateHistory(transaction: Transaction): Promise<void> {
    for (const statement of STATEMENTS) {
        await transaction.run(statement);
    }
    const idRows = await transaction.query<{ entry_id: number }>("SELECT entry_id FROM recently_deleted");
    await processInBatches(idRows, BATCH_SIZE, async (batch) => {
        const entries = await transaction.query<Schema1Entry>(
            `SELECT *, EXISTS (SELECT 1 FROM items WHERE items.id = recently_deleted.id) AS is_live
             FROM recently_deleted WHERE entry_id IN (SELECT value FROM json_each(?))`,
            [JSON.stringify(batch.map((row) => row.entry_id))],
        );
        await insertRows(transaction, "item_history", entries.map(convertSchema1Entry));
    });
    await transaction.run("DROP TABLE recently_deleted");
}
