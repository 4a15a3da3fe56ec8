import type { StorageProgressListener } from "@/models/storage-progress";
import { UserError } from "@/models/user-error";
import type { Database } from "@/services/database";

import { rebuildIndexes } from "./item-indexes";
import type { Migration, SchemaTransaction } from "./schema/migration";
import { migrateToSchema1 } from "./schema/schema-1";
import { migrateToSchema2 } from "./schema/schema-2";
import type { Reader } from "./transaction";

/** Migration N is at index N - 1. What a released migration stores never changes. */
const MIGRATIONS: readonly Migration[] = [migrateToSchema1, migrateToSchema2];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Returns the schema version, which is 0 for a new database. Throws `UserError` above `SCHEMA_VERSION`. */
export async function readSchemaVersion(reader: Reader): Promise<number> {
    const [row] = await reader.query<{ user_version: number }>("PRAGMA user_version");
    const schemaVersion = row?.user_version ?? 0;
    if (schemaVersion > SCHEMA_VERSION) {
        throw new UserError(
            "schema-too-new",
            "Your notes were saved by a newer version of Tagleaf. Update the app to open them.",
        );
    }
    return schemaVersion;
}

/** Sets the pragmas of a new connection. */
export function configureConnection(database: Database): Promise<void> {
    // temp_store keeps note text out of temporary files, which secure_delete does not cover.
    return database.execute(`
        PRAGMA secure_delete = ON;
        PRAGMA journal_mode = WAL;
        PRAGMA synchronous = FULL;
        PRAGMA journal_size_limit = 8000000;
        PRAGMA temp_store = MEMORY;
        PRAGMA cache_size = -32000;
    `);
}

/** Runs the migrations that lead from `fromVersion` to `toVersion`. Fills no derived table. */
export async function runMigrations(
    transaction: SchemaTransaction,
    fromVersion: number,
    toVersion: number,
    onProgress?: StorageProgressListener,
): Promise<void> {
    for (const migrate of MIGRATIONS.slice(fromVersion, toVersion)) {
        await migrate(transaction, (completedCount, totalCount) =>
            onProgress?.({ phase: "converting", completedCount, totalCount }),
        );
    }
    await transaction.execute(`PRAGMA user_version = ${toVersion}`);
}

/** Migrates from `fromVersion` to `SCHEMA_VERSION`, then recomputes the derived tables. */
export async function upgradeSchema(
    transaction: SchemaTransaction,
    fromVersion: number,
    onProgress?: StorageProgressListener,
): Promise<void> {
    await runMigrations(transaction, fromVersion, SCHEMA_VERSION, onProgress);
    await rebuildIndexes(transaction, (completedCount, totalCount) =>
        onProgress?.({ phase: "indexing", completedCount, totalCount }),
    );
}
