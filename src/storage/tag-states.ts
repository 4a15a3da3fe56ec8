import { processInBatches, type ProgressListener } from "@/models/batches";
import type { TagChange } from "@/models/item";
import type { TagState } from "@/models/item-changes";

import { IN_JSON_LIST, updateRows, type SqlRow } from "./bulk-sql";
import { logChangedIds } from "./change-log";
import { updateItemHash } from "./item-hash";
import { BATCH_SIZE, buildTagStateColumns } from "./item-rows";
import { createTagIndexChanges, recordTagDifference, updateTagIndex } from "./tag-index";
import type { Reader, Transaction } from "./transaction";

/** The live items of a tag change: those among `ids`, or those that carry the tag whose key is `tagKey`. */
export type ItemSelection = { ids: readonly string[] } | { tagKey: string };

/** What a tag change reads of an item. Reading the text too would exceed the budget of a rename. */
interface StoredTagState {
    id: string;
    sortKey: string;
    hash: string;
    state: TagState;
}

type TagStateRow = [
    sortKey: string,
    id: string,
    hash: string,
    tags: string,
    tagChanges: TagChange[],
    doneAt: string | null,
    doneChangedAt: string | null,
];

/** Selects a JSON array of `TagStateRow`. One value crosses from native code much faster than a row for each item. */
const TAG_STATES_SQL = `
    SELECT json_group_array(
        json_array(CAST(sort_key AS TEXT), id, hash, tags, json(tag_changes), done_at, done_changed_at)
    ) AS json
    FROM items WHERE sort_key ${IN_JSON_LIST}`;

async function readTagStates(reader: Reader, sortKeys: readonly string[]): Promise<StoredTagState[]> {
    const [{ json }] = (await reader.query(TAG_STATES_SQL, [JSON.stringify(sortKeys)])) as [{ json: string }];
    return (JSON.parse(json) as TagStateRow[]).map(([sortKey, id, hash, tags, tagChanges, doneAt, doneChangedAt]) => {
        return { id, sortKey, hash, state: { tags: tags.split(" "), tagChanges, doneAt, doneChangedAt } };
    });
}

function buildSelectionSource(selection: ItemSelection): { source: string; parameter: string } {
    if ("ids" in selection) {
        return { source: `items WHERE id ${IN_JSON_LIST}`, parameter: JSON.stringify(selection.ids) };
    }
    return { source: "item_tags WHERE tag_id = (SELECT id FROM tags WHERE key = ?)", parameter: selection.tagKey };
}

async function listSortKeys(reader: Reader, selection: ItemSelection): Promise<string[]> {
    const { source, parameter } = buildSelectionSource(selection);
    const sql = `SELECT group_concat(sort_key) AS sortKeys FROM (SELECT sort_key FROM ${source} ORDER BY sort_key)`;
    const [row] = await reader.query<{ sortKeys: string | null }>(sql, [parameter]);
    return row?.sortKeys?.split(",") ?? [];
}

/** Passes the tag states of `selection` to `processBatch`, oldest first. `processBatch` may change them. */
export async function scanTagStates(
    reader: Reader,
    selection: ItemSelection,
    processBatch: (batch: StoredTagState[]) => Promise<void> | void,
    onProgress?: ProgressListener,
): Promise<void> {
    const sortKeys = await listSortKeys(reader, selection);
    onProgress?.(0, sortKeys.length);
    await processInBatches(sortKeys, BATCH_SIZE, async (batch, startIndex) => {
        await processBatch(await readTagStates(reader, batch));
        onProgress?.(startIndex + batch.length, sortKeys.length);
    });
}

/**
 * Replaces each tag state of `selection` with what `changeState` returns, unless that is null. The change is in place:
 * no item moves, and the text and link indexes are not written.
 */
export async function updateTagStates(
    transaction: Transaction,
    selection: ItemSelection,
    changeState: (state: TagState) => TagState | null,
    onProgress?: ProgressListener,
): Promise<void> {
    const indexChanges = createTagIndexChanges();
    const changedIds: string[] = [];

    async function writeBatch(batch: StoredTagState[]): Promise<void> {
        const rows: SqlRow[] = [];
        for (const { id, sortKey, hash, state } of batch) {
            const next = changeState(state);
            if (next !== null) {
                const row = { sort_key: sortKey, hash: updateItemHash(hash, next, transaction.crypto) };
                rows.push(Object.assign(row, buildTagStateColumns(next)));
                recordTagDifference(indexChanges, sortKey, state.tags, next.tags);
                changedIds.push(id);
            }
        }
        await updateRows(transaction, "items", rows);
    }

    await scanTagStates(transaction, selection, writeBatch, onProgress);
    if (changedIds.length > 0) {
        await updateTagIndex(transaction, indexChanges);
        await logChangedIds(transaction, changedIds);
    }
}
