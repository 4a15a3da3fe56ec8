import { processInBatches } from "@/models/batches";
import type { Item } from "@/models/item";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey } from "@/models/tags";

import { BATCH_SIZE } from "./item-rows";
import type { Transaction } from "./transaction";

/** The tag id of each spelling. */
export type TagIds = ReadonlyMap<string, number>;

function addDeltas(deltas: Map<string, number>, items: readonly Item[], delta: number): Promise<void> {
    return processInBatches(items, BATCH_SIZE, (batch) => {
        for (const { tags } of batch) {
            tags.forEach((name) => deltas.set(name, (deltas.get(name) ?? 0) + delta));
        }
    });
}

/** Updates the tag counts for the replacement of `previousItems` by `nextItems`. Returns the tags' ids. */
export async function updateTagCounts(
    transaction: Transaction,
    previousItems: readonly Item[],
    nextItems: readonly Item[],
): Promise<TagIds> {
    // Additions come first, so that a tag whose spelling changes never drops to zero and keeps its id.
    const deltas = new Map<string, number>();
    await addDeltas(deltas, nextItems, 1);
    await addDeltas(deltas, previousItems, -1);

    const tagIds = new Map<string, number>();
    await processInBatches([...deltas], BATCH_SIZE, async (batch) => {
        const changes = batch
            .filter(([, delta]) => delta !== 0)
            .map(([name, delta]) => [name, normalizeTagKey(name), buildSearchText(name), delta]);
        if (changes.length > 0) {
            await transaction.run(
                `INSERT INTO tag_spellings (name, key, search_text, item_count)
                 SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
                 ON CONFLICT (name) DO UPDATE SET item_count = item_count + excluded.item_count`,
                [JSON.stringify(changes)],
            );
        }
        const rows = await transaction.query<{ name: string; id: number }>(
            `SELECT spelling.name, tags.id FROM json_each(?)
             CROSS JOIN tag_spellings AS spelling ON spelling.name = value CROSS JOIN tags ON tags.key = spelling.key`,
            [JSON.stringify(batch.map(([name]) => name))],
        );
        rows.forEach(({ name, id }) => tagIds.set(name, id));
    });
    return tagIds;
}
