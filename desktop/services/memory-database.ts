import initializeSqlite from "@sqlite.org/sqlite-wasm";
import wasmBinary from "@sqlite.org/sqlite-wasm/sqlite3.wasm";

import type { Database } from "@/services/database";

import { wrapWasmConnection } from "./wasm-database";

/** Emscripten's options, which the package's types leave out. With them, nothing is fetched. */
const MODULE_OPTIONS: object = { wasmBinary, locateFile: (name: string) => name };

let sqlitePromise: ReturnType<typeof initializeSqlite> | undefined;

/** Opens an empty in-memory database, on the WebAssembly binary that is bundled in the page. */
export async function openMemoryDatabase(): Promise<Database> {
    sqlitePromise ??= initializeSqlite(MODULE_OPTIONS);
    const { oo1 } = await sqlitePromise;
    return wrapWasmConnection(new oo1.DB(":memory:"));
}
