import { createHash } from "node:crypto";

import { changePassword } from "@/lock/password";
import { openStore } from "@/storage/store";

import { openNodeDatabase } from "../../desktop/host/database";
import { nodeCrypto } from "../../dev/node/store";
import { createTestClock } from "../support/store";

/** One hash in place of 200,000, so that a test can interrupt a change at every step. */
export const fastCrypto = {
    ...nodeCrypto,
    deriveKey: async (password, salt) => new Uint8Array(createHash("sha256").update(password).update(salt).digest()),
};

/** Opens a store that passes the SQL of each database call to `beforeCall`. */
export function openObservedStore(path, beforeCall = (sql) => undefined) {
    const database = openNodeDatabase(path);
    const observeMethod = (method) => async (sql, parameters) => {
        beforeCall(sql);
        return database[method](sql, parameters);
    };
    return openStore(
        { ...database, execute: observeMethod("execute"), run: observeMethod("run"), query: observeMethod("query") },
        { clock: createTestClock(), crypto: fastCrypto },
    );
}

/** Changes the password from "old password" to "new password", and kills this process before `fatalSql`. */
async function changeUntilKilled(path, fatalSql) {
    let hasWrittenBatch = false;
    const store = await openObservedStore(path, (sql) => {
        if (hasWrittenBatch && sql.includes(fatalSql)) {
            process.kill(process.pid, "SIGKILL");
        }
        hasWrittenBatch ||= sql.includes("UPDATE items SET");
    });
    // A small cache makes SQLite write uncommitted pages to the log.
    await store.read((reader) => reader.execute("PRAGMA cache_size = 5"));
    await changePassword(store, "old password", "new password");
    await store.close();
}

if (require.main === module) {
    void changeUntilKilled(...process.argv.slice(2));
}
