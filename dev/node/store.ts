import * as cryptoModule from "node:crypto";

import { createCrypto } from "@/native/crypto";
import type { Clock } from "@/services/clock";
import { openCheckedStore, type RepairServices } from "@/storage/repair/repair";
import { openStore, type Store } from "@/storage/store";

import { openNodeDatabase } from "../../desktop/host/database";
import { createDatabaseFiles } from "../../desktop/host/database-files";

const SYSTEM_CLOCK: Clock = { getNow: () => Date.now() };

export const nodeCrypto = createCrypto(cryptoModule, () => cryptoModule.randomUUID());

/** Returns what the store and a repair need for the SQLite file at `path`. */
export function createNodeServices(path: string, clock = SYSTEM_CLOCK): RepairServices {
    const openDatabase = async () => openNodeDatabase(path);
    return { clock, crypto: nodeCrypto, databaseFiles: createDatabaseFiles(path), openDatabase };
}

/** Opens the app's store on the SQLite file at `path`, or in memory for `:memory:`. */
export function openNodeStore(path: string, clock = SYSTEM_CLOCK): Promise<Store> {
    const services = createNodeServices(path, clock);
    return path === ":memory:" ? openStore(openNodeDatabase(path), services) : openCheckedStore(services);
}
