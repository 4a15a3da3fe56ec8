import * as cryptoModule from "node:crypto";

import { createCrypto } from "@/native/crypto";
import type { Clock } from "@/services/clock";
import { openStore, type Store } from "@/storage/store";

import { openNodeDatabase } from "./database";

export const nodeCrypto = createCrypto(cryptoModule, () => cryptoModule.randomUUID());

/** Opens the app's store on the SQLite file at `path`, or in memory for `:memory:`. */
export function openNodeStore(path: string, clock: Clock = { getNow: () => Date.now() }): Promise<Store> {
    return openStore(openNodeDatabase(path), { clock, crypto: nodeCrypto });
}
