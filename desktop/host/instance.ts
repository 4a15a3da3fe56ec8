import { join } from "node:path";
import { setTimeout as waitFor } from "node:timers/promises";

import Sqlite from "better-sqlite3";

import { buildAddress, TICKET_PATH, type HostAddress } from "./access";
import { ensurePrivateFile, readJson, writePrivateJson } from "./private-files";

const LOCK_FILE_NAME = "host.lock";
const ADDRESS_FILE_NAME = "host.json";
const RETRY_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 30_000;

/**
 * Makes this process the only host of `dataDirectory`. Returns the release function, or null when another process
 * holds the lock. It is SQLite's file lock, which the system releases however the process ends.
 */
export function acquireInstanceLock(dataDirectory: string): (() => void) | null {
    const path = join(dataDirectory, LOCK_FILE_NAME);
    ensurePrivateFile(path);
    const connection = new Sqlite(path, { timeout: RETRY_INTERVAL_MS });
    try {
        connection.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
        return () => connection.close();
    } catch (error) {
        connection.close();
        if (error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY") {
            return null;
        }
        throw error;
    }
}

/** Returns the address of the running host, or of the last one. Null before the first run. */
export function readHostAddress(dataDirectory: string): HostAddress | null {
    return readJson(join(dataDirectory, ADDRESS_FILE_NAME));
}

/** Publishes `address` to later starts by the same user. */
export function writeHostAddress(dataDirectory: string, address: HostAddress): void {
    writePrivateJson(join(dataDirectory, ADDRESS_FILE_NAME), address);
}

async function requestTicketUrl(address: HostAddress): Promise<string | null> {
    const signal = AbortSignal.timeout(START_TIMEOUT_MS);
    const response = await fetch(buildAddress(address, TICKET_PATH), { signal }).catch(() => null);
    return response?.ok ? response.text() : null;
}

/** Waits for the host that holds the lock, which may still be starting. Returns its address and a single-use URL. */
export async function findRunningHost(dataDirectory: string): Promise<{ url: string; ticketUrl: string }> {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (Date.now() < deadline) {
        const address = readHostAddress(dataDirectory);
        const ticketUrl = address && (await requestTicketUrl(address));
        if (address && ticketUrl) {
            return { url: buildAddress(address), ticketUrl };
        }
        await waitFor(RETRY_INTERVAL_MS);
    }
    throw new Error(`Another Tagleaf process is using ${dataDirectory} and does not answer. Stop it, then try again.`);
}
