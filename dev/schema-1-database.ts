import { processInBatches } from "@/models/batches";
import { findDueMonth } from "@/models/due";
import type { Item } from "@/models/item";
import type { Database } from "@/services/database";
import { insertRows, type SqlRow } from "@/storage/bulk-sql";
import { BATCH_SIZE } from "@/storage/item-rows";
import { configureConnection, runMigrations } from "@/storage/migrations";
import type { StoreServices } from "@/storage/store";
import { runInTransaction } from "@/storage/transaction";

function buildSchema1Row(item: Item, index: number): SqlRow {
    return {
        sort_key: String(BigInt(Date.parse(item.updatedAt)) * 1_000_000n + BigInt(index % 1_000_000)),
        id: item.id,
        created_at: item.createdAt,
        updated_at: item.updatedAt,
        done_at: item.doneAt,
        due_month: findDueMonth(item.tags),
        key_created_at: 0,
        content_hash: "0".repeat(16),
        tags: item.tags.join(" "),
        tag_ids: "[]",
        cipher: item.cipher,
        search_text: item.text.toLowerCase(),
        text: item.text,
    };
}

/** Fills the empty `database` with `items` in schema 1. Its tag tables stay empty, since the migration drops them. */
export async function writeSchema1Database(
    database: Database,
    { clock, crypto }: StoreServices,
    items: readonly Item[],
): Promise<void> {
    const transaction = { ...database, crypto, now: clock.getNow() };
    await configureConnection(database);
    await runInTransaction(database, async () => {
        await runMigrations(transaction, 0, 1);
        await processInBatches(items.map(buildSchema1Row), BATCH_SIZE, (rows) =>
            insertRows(transaction, "items", rows),
        );
    });
}
