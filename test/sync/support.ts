import { buildExportFile } from "@/export/export-file";
import { encryptText } from "@/lock/cipher";
import { buildItem, formatTimestamp } from "@/models/item";
import { editItem } from "@/storage/item-actions";
import { openChannel } from "@/sync/channel";
import { PROTOCOL_VERSION } from "@/sync/messages";
import { decodePairingCode } from "@/sync/pairing-code";

import { nodeCrypto } from "../../dev/node/store";
import { readOutputFile } from "../support/read-output";
import { createTestClock, openTestStore, START_TIME } from "../support/store";

/** Two empty stores on one clock. */
export async function openStorePair() {
    const clock = createTestClock();
    return { clock, first: await openTestStore({ clock }), second: await openTestStore({ clock }) };
}

export function buildTestItem(id, text = `text of ${id}`) {
    return buildItem(id, { text, tags: ["test"], cipher: null }, formatTimestamp(START_TIME));
}

export function readExportText(store) {
    return readOutputFile(buildExportFile(store));
}

export const TEST_KEY = {
    header: { iterationCount: 200_000, salt: new Uint8Array(16), keyCreatedAt: START_TIME },
    bytes: new Uint8Array(32),
};

export async function lockItem(store, item) {
    return editItem(store, item.id, { cipher: await encryptText(nodeCrypto, TEST_KEY, item.text) });
}

/** The counts of a merge that changed nothing, without `unchangedCount`. */
export const NO_CHANGES = {
    addedCount: 0,
    updatedCount: 0,
    deletedCount: 0,
    replacedCount: 0,
    lockedCount: 0,
    unlockedCount: 0,
    conflictCount: 0,
    duplicateCount: 0,
};

export const HELLO = { type: "hello", protocolVersion: PROTOCOL_VERSION, now: START_TIME };

/** Connects with a valid `code`, so that a test can play the sender message by message. */
export async function connectAsSender(network, code) {
    const pairing = decodePairingCode(code);
    const connection = await network.connect(pairing.host, pairing.port);
    return { connection, channel: openChannel(connection, nodeCrypto, pairing, "sender") };
}

/** Mocks timeouts and intervals only. */
export function installFakeTimeouts() {
    beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "performance", "queueMicrotask", "setImmediate"] }));
    afterEach(() => jest.useRealTimers());
}

/** Advances the fake timers until `promise` settles, and returns its value. */
export async function advanceUntilSettled(promise) {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    while (!isSettled) {
        await jest.advanceTimersByTimeAsync(50);
    }
    return promise;
}
