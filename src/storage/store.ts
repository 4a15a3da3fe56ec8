import { DatabaseDamagedError, isCorruptionError } from "@/models/damage";
import type { StorageProgressListener } from "@/models/storage-progress";
import type { Clock } from "@/services/clock";
import type { Crypto } from "@/services/crypto";
import type { Database } from "@/services/database";

import { deferCheckpoint, LARGE_WRITE_LENGTH, runCheckpoint, sumParameterLengths } from "./checkpoint";
import { runPendingErasure } from "./erasure";
import { createIdleTimer } from "./idle-timer";
import { configureConnection, readSchemaVersion, SCHEMA_VERSION, upgradeSchema } from "./migrations";
import {
    createResourceTracker,
    observeStatements,
    type Resources,
    type ResourceTracker,
    type SchemaRow,
} from "./resources";
import { runInTransaction, type Reader, type Transaction } from "./transaction";

export type StoreEvent =
    | { type: "committed"; writtenResources: Resources }
    /** Sent once per series of failures. */
    | { type: "erasure-failed"; error: unknown }
    | { type: "damaged" }
    /** Every result that was read before may have changed. */
    | { type: "connection-replaced" };

/**
 * The only path to the database. Tasks run one at a time on one connection, so a read never sees a partial write.
 * A task must not call `read` or `write`: it would wait for itself.
 */
export interface Store {
    clock: Clock;
    crypto: Crypto;
    /** Runs `task`, and adds what it reads to `readResources`. */
    read<Result>(task: (reader: Reader) => Promise<Result>, readResources?: Resources): Promise<Result>;
    /** Runs `task` in one transaction, then notifies subscribers. */
    write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
    /** Returns the unsubscribe function. */
    subscribe(listener: (event: StoreEvent) => void): () => void;
    /** Calls `listener` each time 10 s have passed with no read or write. Returns the unsubscribe function. */
    subscribeToIdle(listener: () => void): () => void;
    /** Erases removed text from disk, if a write asked for that. A failure is an event, not a rejection. */
    runPendingErasure(): Promise<void>;
    /** Runs the checkpoint that a large write has deferred, if any. It never rejects. */
    checkpointLog(): Promise<void>;
    /** True from the first corruption error until `replaceConnection` succeeds. Meanwhile every write is refused. */
    isDamaged(): boolean;
    /** Closes the connection and continues on the one that `open` returns, which has the same schema. */
    replaceConnection(open: () => Promise<Database>): Promise<void>;
    /** Waits for queued tasks, runs a pending erasure, and closes the connection. Later calls do nothing more. */
    close(): Promise<void>;
}

export type StoreServices = Pick<Store, "clock" | "crypto">;

export interface OpenOptions {
    /** Reports a migration. */
    onProgress?: StorageProgressListener;
    /** Whether an earlier connection gave a corruption error. */
    isDamaged?: boolean;
}

/** Migrates `database` in one transaction. Writes nothing to a database that it refuses. */
async function prepareDatabase(
    database: Database,
    { clock, crypto }: StoreServices,
    onProgress: StorageProgressListener | undefined,
): Promise<ResourceTracker> {
    const schemaVersion = await readSchemaVersion(database);
    await configureConnection(database);
    if (schemaVersion < SCHEMA_VERSION) {
        const transaction = { ...database, crypto, now: clock.getNow() };
        await runInTransaction(database, () => upgradeSchema(transaction, schemaVersion, onProgress));
    }
    return createResourceTracker(await database.query<SchemaRow>("SELECT type, tbl_name, sql FROM sqlite_schema"));
}

function createStore(
    firstDatabase: Database,
    { clock, crypto }: StoreServices,
    tracker: ResourceTracker,
    wasDamaged: boolean,
): Store {
    const listeners = new Set<(event: StoreEvent) => void>();
    const idleTimer = createIdleTimer();
    let database: Database | null = firstDatabase;
    let queueTail: Promise<unknown> = Promise.resolve();
    let closing: Promise<void> | undefined;
    let isDamaged = wasDamaged;
    let hasErasureFailed = false;
    let isCheckpointDeferred = false;

    function emitEvent(event: StoreEvent): void {
        listeners.forEach((listener) => listener(event));
    }

    function detectDamage(error: unknown): void {
        if (!isDamaged && isCorruptionError(error)) {
            isDamaged = true;
            emitEvent({ type: "damaged" });
        }
    }

    function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = queueTail.then(task);
        queueTail = result.catch(detectDamage);
        return result;
    }

    function requireDatabase(): Database {
        if (database === null) {
            throw new DatabaseDamagedError("the last repair did not finish");
        }
        return database;
    }

    function read<Result>(task: (reader: Reader) => Promise<Result>, resources?: Resources): Promise<Result> {
        function runTask(): Promise<Result> {
            if (resources === undefined) {
                return task(requireDatabase());
            }
            return task(observeStatements(requireDatabase(), resources, tracker.addReadResources));
        }
        return idleTimer.trackActivity(enqueueTask(runTask));
    }

    async function write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
        const writtenResources: Resources = new Set();
        let parameterLength = 0;
        async function runStatements(): Promise<Result> {
            const statements = observeStatements(requireDatabase(), writtenResources, (resources, sql, parameters) => {
                tracker.addWrittenResources(resources, sql, parameters);
                parameterLength += sumParameterLengths(parameters);
            });
            const result = await task({ ...statements, crypto, now: clock.getNow() });
            if (parameterLength >= LARGE_WRITE_LENGTH) {
                isCheckpointDeferred = true;
                await deferCheckpoint(requireDatabase());
            }
            return result;
        }
        function runTask(): Promise<Result> {
            if (isDamaged) {
                throw new DatabaseDamagedError("writes are refused after a corruption error");
            }
            return runInTransaction(requireDatabase(), runStatements);
        }
        const result = await idleTimer.trackActivity(enqueueTask(runTask));
        emitEvent({ type: "committed", writtenResources });
        return result;
    }

    async function replaceConnection(open: () => Promise<Database>): Promise<void> {
        await enqueueTask(async () => {
            await database?.close();
            database = null;
            database = await open();
            await configureConnection(database);
            isDamaged = false;
        });
        emitEvent({ type: "connection-replaced" });
    }

    async function eraseRemovedText(): Promise<void> {
        try {
            await enqueueTask(async () => (isDamaged ? undefined : runPendingErasure(requireDatabase())));
            hasErasureFailed = false;
        } catch (error) {
            if (!hasErasureFailed && !isCorruptionError(error)) {
                emitEvent({ type: "erasure-failed", error });
            }
            hasErasureFailed = true;
        }
    }

    async function checkpointLog(): Promise<void> {
        async function runTask(): Promise<void> {
            if (isCheckpointDeferred && !isDamaged) {
                await runCheckpoint(requireDatabase());
                isCheckpointDeferred = false;
            }
        }
        // After a failure the commits are still safe in the log, and the next checkpoint copies them.
        await enqueueTask(runTask).catch(() => undefined);
    }

    async function close(): Promise<void> {
        await eraseRemovedText();
        await enqueueTask(async () => database?.close());
    }

    return {
        clock,
        crypto,
        read,
        write,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        subscribeToIdle: idleTimer.subscribe,
        isDamaged: () => isDamaged,
        replaceConnection,
        checkpointLog,
        runPendingErasure: () => closing ?? eraseRemovedText(),
        close: () => (closing ??= close()),
    };
}

/** Migrates `database` and returns its store. Closes `database` when it cannot be used. */
export async function openStore(
    database: Database,
    services: StoreServices,
    { onProgress, isDamaged = false }: OpenOptions = {},
): Promise<Store> {
    try {
        return createStore(database, services, await prepareDatabase(database, services, onProgress), isDamaged);
    } catch (error) {
        await database.close();
        throw error;
    }
}
