import { createItem } from "@/storage/item-actions";
import { scanItems } from "@/storage/item-queries";
import { writeItems } from "@/storage/write-items";

import { openNodeStore } from "../../dev/node/store";

export const START_TIME = Date.parse("2027-01-10T09:41:00.000Z");

/** A clock that moves only when the test moves it. */
export function createTestClock(startTime = START_TIME) {
    let now = startTime;
    return {
        getNow: () => now,
        setNow: (time) => void (now = new Date(time).getTime()),
        advance: (durationMs) => void (now += durationMs),
    };
}

/** Opens a store on real SQLite. Its `clock` is a test clock. */
export function openTestStore({ path = ":memory:", clock = createTestClock() } = {}) {
    return openNodeStore(path, clock);
}

/** Saves an unlocked item with space-separated `tags`, then advances the test clock by one second. */
export async function addItem(store, text, tags) {
    const item = await createItem(store, { text, tags: tags.split(" "), cipher: null });
    store.clock.advance(1000);
    return item;
}

/** Returns every live item, most recently updated first. */
export async function listItems(store) {
    const items = [];
    await store.read((reader) => scanItems(reader, (batch) => items.push(...batch)));
    return items;
}

/** Writes `items` as they are, in one transaction. */
export function storeItems(store, items) {
    return store.write((transaction) => writeItems(transaction, items));
}
