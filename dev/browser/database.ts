import type initializeSqlite from "@sqlite.org/sqlite-wasm";
import wasmAsset from "@sqlite.org/sqlite-wasm/sqlite3.wasm";
import { Asset } from "expo-asset";

import type { Database, SqlValue } from "@/services/database";

import { readOriginFile, writeOriginFile } from "./database-files";

// Metro cannot bundle the package's main entry. This build defines a global initializer instead.
import "../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js";

type Sqlite = Awaited<ReturnType<typeof initializeSqlite>>;

/** The module can be initialized only once. */
let sqlitePromise: Promise<Sqlite> | undefined;

async function loadSqlite(): Promise<Sqlite> {
    const response = await fetch(Asset.fromModule(wasmAsset).uri);
    const { sqlite3InitModule } = globalThis as unknown as { sqlite3InitModule(options: object): Promise<Sqlite> };
    // The module warns that it cannot install its own OPFS driver, which the snapshot below does not use.
    Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });
    return sqlite3InitModule({ wasmBinary: await response.arrayBuffer() });
}

/**
 * Opens SQLite in memory, from a snapshot named `fileName` in the origin's private file system. Each commit rewrites
 * the whole snapshot, unless `savesSnapshot` is false.
 */
export async function openBrowserDatabase(fileName: string, { savesSnapshot = true } = {}): Promise<Database> {
    const { oo1, capi, wasm } = await (sqlitePromise ??= loadSqlite());
    const connection = new oo1.DB(":memory:");
    const snapshot = await readOriginFile(fileName);
    if (snapshot.length > 0) {
        const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
        const pointer = wasm.allocFromTypedArray(snapshot);
        connection.checkRc(
            capi.sqlite3_deserialize(connection, "main", pointer, snapshot.length, snapshot.length, flags),
        );
    } else {
        // The page size of a phone's database.
        connection.exec("PRAGMA page_size = 4096");
    }
    let savedChangeCount = 0;

    async function saveSnapshotIfChanged(): Promise<void> {
        if (
            capi.sqlite3_txn_state(connection, "main") === capi.SQLITE_TXN_NONE &&
            connection.changes(true) !== savedChangeCount
        ) {
            savedChangeCount = connection.changes(true);
            await writeOriginFile(fileName, capi.sqlite3_js_db_export(connection) as Uint8Array<ArrayBuffer>);
        }
    }

    async function runStatement(sql: string, parameters: readonly SqlValue[] = []): Promise<void> {
        connection.exec({ sql, bind: [...parameters] });
        if (savesSnapshot) {
            await saveSnapshotIfChanged();
        }
    }

    return {
        execute: runStatement,
        run: runStatement,
        query: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
            connection.exec({ sql, bind: [...parameters], rowMode: "object", returnValue: "resultRows" }) as Row[],
        close: async () => connection.close(),
    };
}
