import { listConflictIds, listDeletedEntries, listEarlierVersions, readConflicts } from "@/storage/history-queries";
import { readItemsById } from "@/storage/item-queries";
import { readItemHashes } from "@/storage/sync-queries";
import { startReceiving } from "@/sync/receiver";
import { startSending } from "@/sync/sender";

import { createFakeNetwork } from "./fake-network";

/** Starts a role and records its states. `code` and `finalState` are promises. */
function observeSession(startRole) {
    const states = [];
    let resolveCode, resolveFinalState;
    const code = new Promise((resolve) => (resolveCode = resolve));
    const finalState = new Promise((resolve) => (resolveFinalState = resolve));
    const cancel = startRole((state) => {
        states.push(state);
        if (state.status === "waiting") {
            resolveCode(state.code);
        } else if (state.status === "done" || state.status === "failed") {
            resolveFinalState(state);
        }
    });
    return { states, code, finalState, cancel };
}

export function startReceiver(store, network) {
    return observeSession((onState) => startReceiving({ store, network }, onState));
}

export function startSender(store, network, code) {
    return observeSession((onState) => startSending({ store, network }, code, onState));
}

/** Runs one sync and returns the final state of each device. */
export async function syncStores(senderStore, receiverStore, network = createFakeNetwork()) {
    const receiver = startReceiver(receiverStore, network);
    const sender = startSender(senderStore, network, await receiver.code);
    return { sender: await sender.finalState, receiver: await receiver.finalState };
}

/** Returns every item and tombstone, ordered by id. */
export function readAllItems(store) {
    return store.read(async (reader) => {
        const ids = [...(await readItemHashes(reader)).keys()];
        const items = await readItemsById(reader, ids);
        return ids.sort().map((id) => items.get(id));
    });
}

/** Returns every entry of Recently deleted. */
export async function readAllDeletedEntries(store) {
    const entries = [];
    let cursor = null;
    do {
        const page = await store.read((reader) => listDeletedEntries(reader, cursor));
        entries.push(...page.values);
        cursor = page.nextCursor;
    } while (cursor !== null);
    return entries;
}

/** Returns every conflict, oldest first. */
export function readAllConflicts(store) {
    return store.read(async (reader) => readConflicts(reader, await listConflictIds(reader)));
}

/** Returns the earlier versions of an item, the newest first. */
export function readEarlierVersions(store, itemId) {
    return store.read((reader) => listEarlierVersions(reader, itemId));
}
