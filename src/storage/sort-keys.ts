import type { Item } from "@/models/item";

import type { Reader } from "./transaction";

/** sort_key = updatedAt in ms × SLOT_COUNT + slot, where the slot separates the items of one millisecond. */
const SLOT_COUNT = 1_000_000;

/** Pairs each of `items` with an unused sort key, in ascending order, in which FTS5 inserts fastest. */
export async function allocateSortKeys(
    reader: Reader,
    items: readonly Item[],
): Promise<{ sortKey: string; item: Item }[]> {
    const entries = items.map((item) => ({ item, time: Math.max(0, Date.parse(item.updatedAt)) }));
    entries.sort((first, second) => first.time - second.time);

    const usedSlots = await reader.query<{ time: number; slot: number }>(
        `SELECT value AS time, sort_key % ${SLOT_COUNT} AS slot FROM json_each(?)
         CROSS JOIN items ON sort_key = (
             SELECT max(sort_key) FROM items
             WHERE sort_key >= value * ${SLOT_COUNT} AND sort_key < (value + 1) * ${SLOT_COUNT}
         )`,
        [JSON.stringify([...new Set(entries.map((entry) => entry.time))])],
    );
    const lastSlots = new Map(usedSlots.map(({ time, slot }) => [time, slot]));

    return entries.map(({ item, time }) => {
        const slot = (lastSlots.get(time) ?? -1) + 1;
        lastSlots.set(time, slot);
        return { sortKey: String(BigInt(time) * BigInt(SLOT_COUNT) + BigInt(slot)), item };
    });
}
