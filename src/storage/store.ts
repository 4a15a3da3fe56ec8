import type { Clock } from "@/services/clock";
import type { Crypto } from "@/services/crypto";
import type { Database } from "@/services/database";

import { runPendingErasure } from "./erasure";
import { prepareDatabase } from "./migrations";
import { runInTransaction, type Reader, type Transaction } from "./transaction";

export type StoreEvent = { type: "committed" } | { type: "erasure-failed"; error: unknown };

/**
 * The only path to the database. Tasks run one at a time on one connection, so a read never sees a partial write.
 * A task must not call `read` or `write`: it would wait for itself.
 */
export interface Store {
    clock: Clock;
    crypto: Crypto;
    read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result>;
    /** Runs `task` in one transaction, then notifies subscribers. */
    write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
    /** Returns the unsubscribe function. */
    subscribe(listener: (event: StoreEvent) => void): () => void;
    /** Waits for queued tasks, a pending erasure included, and closes the connection. */
    close(): Promise<void>;
}

/** Migrates `database` and returns its store. Closes `database` when it cannot be used. */
export async function openStore(
    database: Database,
    { clock, crypto }: Pick<Store, "clock" | "crypto">,
): Promise<Store> {
    try {
        await prepareDatabase(database);
    } catch (error) {
        await database.close();
        throw error;
    }

    const listeners = new Set<(event: StoreEvent) => void>();
    let queueTail: Promise<unknown> = Promise.resolve();

    function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = queueTail.then(task);
        queueTail = result.catch(() => undefined);
        return result;
    }

    function emitEvent(event: StoreEvent): void {
        listeners.forEach((listener) => listener(event));
    }

    function enqueueErasure(): void {
        enqueueTask(() => runPendingErasure(database)).catch((error: unknown) =>
            emitEvent({ type: "erasure-failed", error }),
        );
    }

    async function write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
        const { query, run } = database;
        const result = await enqueueTask(() =>
            runInTransaction(database, () => task({ query, run, crypto, now: clock.getNow() })),
        );
        // Subscribers go first, so that the reads that refresh the screens do not wait for an erasure.
        emitEvent({ type: "committed" });
        enqueueErasure();
        return result;
    }

    enqueueErasure();
    return {
        clock,
        crypto,
        write,
        read: (task) => enqueueTask(() => task(database)),
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        close: () => enqueueTask(() => database.close()),
    };
}
