import { processInBatches } from "@/models/batches";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey, subtractSpellings } from "@/models/tags";

import { IN_JSON_LIST } from "./bulk-sql";
import { BATCH_SIZE } from "./item-rows";
import type { Transaction } from "./transaction";

/** A pair is short, so a statement takes more of them than of rows. */
const PAIR_BATCH_SIZE = 10 * BATCH_SIZE;

/** Selects the columns of `item_tags` from a JSON object from tag id to sort keys. An id may repeat in it. */
const SELECT_PAIRS =
    "SELECT CAST(tag.key AS INTEGER), item.value FROM json_each(?) AS tag, json_each(tag.value) AS item";

/** The sort keys of the items that gain or lose each spelling in one write. */
export interface TagIndexChanges {
    added: Map<string, string[]>;
    removed: Map<string, string[]>;
}

/** The number of items with each spelling of a tag, the oldest spelling first. */
type SpellingCounts = Map<string, number>;

/** Returns an empty set of changes. */
export function createTagIndexChanges(): TagIndexChanges {
    return { added: new Map(), removed: new Map() };
}

/** Records in `sortKeysByName` that the item at `sortKey` gains or loses the spellings in `names`. */
export function recordTags(sortKeysByName: Map<string, string[]>, names: readonly string[], sortKey: string): void {
    for (const name of names) {
        const sortKeys = sortKeysByName.get(name) ?? [];
        sortKeys.push(sortKey);
        sortKeysByName.set(name, sortKeys);
    }
}

/** Records in `changes` that the tags of the item at `sortKey` go from `previousNames` to `nextNames`. */
export function recordTagDifference(
    changes: TagIndexChanges,
    sortKey: string,
    previousNames: readonly string[],
    nextNames: readonly string[],
): void {
    recordTags(changes.removed, subtractSpellings(previousNames, nextNames), sortKey);
    recordTags(changes.added, subtractSpellings(nextNames, previousNames), sortKey);
}

/** Groups the spellings in `changes` by tag key. */
async function groupSpellings({ added, removed }: TagIndexChanges): Promise<Map<string, string[]>> {
    const namesByKey = new Map<string, string[]>();
    await processInBatches([...new Set([...added.keys(), ...removed.keys()])], BATCH_SIZE, (names) => {
        for (const name of names) {
            const key = normalizeTagKey(name);
            namesByKey.set(key, [...(namesByKey.get(key) ?? []), name]);
        }
    });
    return namesByKey;
}

async function readSpellingCounts(transaction: Transaction, keys: string[]): Promise<Map<string, SpellingCounts>> {
    const rows = await transaction.query<{ key: string; spellings: string }>(
        `SELECT key, spellings FROM tags WHERE key ${IN_JSON_LIST}`,
        [JSON.stringify(keys)],
    );
    return new Map(rows.map((row) => [row.key, new Map(JSON.parse(row.spellings) as [string, number][])]));
}

/** Stores the tags of `keys` with their new counts, zero included. Returns their ids and counts. */
async function updateTagCounts(
    transaction: Transaction,
    namesByKey: [key: string, names: string[]][],
    { added, removed }: TagIndexChanges,
): Promise<{ id: number; key: string; itemCount: number }[]> {
    const storedCounts = await readSpellingCounts(
        transaction,
        namesByKey.map(([key]) => key),
    );
    const rows = namesByKey.map(([key, names]) => {
        const counts = storedCounts.get(key) ?? new Map<string, number>();
        for (const name of names) {
            const difference = (added.get(name)?.length ?? 0) - (removed.get(name)?.length ?? 0);
            counts.set(name, (counts.get(name) ?? 0) + difference);
        }
        const spellings = [...counts].filter(([, count]) => count > 0);
        const itemCount = spellings.reduce((sum, [, count]) => sum + count, 0);
        return [key, spellings[0]?.[0] ?? key, buildSearchText(key), itemCount, JSON.stringify(spellings)];
    });
    // SQLite's grammar needs a WHERE clause between SELECT and ON CONFLICT.
    return transaction.query(
        `INSERT INTO tags (key, name, search_text, item_count, spellings)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
         ON CONFLICT (key) DO UPDATE
         SET name = excluded.name, item_count = excluded.item_count, spellings = excluded.spellings
         RETURNING id, key, item_count AS itemCount`,
        [JSON.stringify(rows)],
    );
}

/** Runs `sql`, which reads `SELECT_PAIRS`, over every pair in `sortKeysByName`. */
async function runForPairs(
    transaction: Transaction,
    sql: string,
    sortKeysByName: ReadonlyMap<string, string[]>,
    tagIds: ReadonlyMap<string, number>,
): Promise<void> {
    const groups: { tagId: number; sortKeys: string[] }[] = [];
    for (const [name, sortKeys] of sortKeysByName) {
        for (let index = 0; index < sortKeys.length; index += BATCH_SIZE) {
            groups.push({ tagId: tagIds.get(name) as number, sortKeys: sortKeys.slice(index, index + BATCH_SIZE) });
        }
    }
    function runBatch(batch: typeof groups): Promise<void> {
        const entries = batch.map(({ tagId, sortKeys }) => `"${tagId}":[${sortKeys.join()}]`);
        return transaction.run(sql, [`{${entries.join()}}`]);
    }
    await processInBatches(groups, PAIR_BATCH_SIZE, runBatch, (group) => group.sortKeys.length);
}

/** Applies `changes` to `tags` and `item_tags`. A tag is named after its oldest spelling that is still in use. */
export async function updateTagIndex(transaction: Transaction, changes: TagIndexChanges): Promise<void> {
    const namesByKey = await groupSpellings(changes);
    const tagIds = new Map<string, number>();
    const unusedTagIds: number[] = [];
    await processInBatches([...namesByKey], BATCH_SIZE, async (batch) => {
        for (const { id, key, itemCount } of await updateTagCounts(transaction, batch, changes)) {
            namesByKey.get(key)?.forEach((name) => tagIds.set(name, id));
            if (itemCount === 0) {
                unusedTagIds.push(id);
            }
        }
    });

    // Removals come first: a change of spelling removes and adds the same pair.
    const deletePairs = `DELETE FROM item_tags WHERE (tag_id, sort_key) IN (${SELECT_PAIRS})`;
    await runForPairs(transaction, deletePairs, changes.removed, tagIds);
    await runForPairs(transaction, `INSERT INTO item_tags (tag_id, sort_key) ${SELECT_PAIRS}`, changes.added, tagIds);
    if (unusedTagIds.length > 0) {
        await transaction.run(`DELETE FROM tags WHERE id ${IN_JSON_LIST}`, [JSON.stringify(unusedTagIds)]);
    }
}
