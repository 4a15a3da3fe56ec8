import { processInBatches, type ProgressListener } from "@/models/batches";
import type { TagChange } from "@/models/item";
import type { TagState } from "@/models/item-changes";

import { IN_JSON_LIST, updateRows } from "./bulk-sql";
import { logChangedIds } from "./change-log";
import { updateItemHash } from "./item-hash";
import { buildTagStateColumns, CURSOR_COLUMN, type CursorRow } from "./item-rows";
import { createTagIndexChanges, recordTagDifference, updateTagIndex } from "./tag-index";
import type { Reader, Transaction } from "./transaction";

/** Without a JIT compiler, a larger batch can block the event loop for over 100 ms. */
const TAG_BATCH_SIZE = 500;

/** The live items of a tag change: those among `ids`, or those that carry the tag whose key is `tagKey`. */
export type ItemSelection = { ids: readonly string[] } | { tagKey: string };

/** What a tag change reads of an item. Reading the text too would exceed the budget of a rename. */
export interface StoredTagState {
    id: string;
    sortKey: string;
    hash: string;
    state: TagState;
}

type TagStateRow = Pick<CursorRow, "cursor" | "id" | "tags" | "tag_changes" | "done_at" | "done_changed_at"> & {
    hash: string;
};

function convertTagStateRow(row: TagStateRow): StoredTagState {
    const state = {
        tags: row.tags.split(" "),
        tagChanges: JSON.parse(row.tag_changes) as TagChange[],
        doneAt: row.done_at,
        doneChangedAt: row.done_changed_at,
    };
    return { id: row.id, sortKey: row.cursor, hash: row.hash, state };
}

function buildSelectionSource(selection: ItemSelection): { source: string; parameter: string } {
    if ("ids" in selection) {
        return { source: `items WHERE id ${IN_JSON_LIST}`, parameter: JSON.stringify(selection.ids) };
    }
    return { source: "item_tags WHERE tag_id = (SELECT id FROM tags WHERE key = ?)", parameter: selection.tagKey };
}

async function listSortKeys(reader: Reader, selection: ItemSelection): Promise<string[]> {
    const { source, parameter } = buildSelectionSource(selection);
    const sql = `SELECT ${CURSOR_COLUMN} FROM ${source} ORDER BY sort_key`;
    const rows = await reader.query<{ cursor: string }>(sql, [parameter]);
    return rows.map((row) => row.cursor);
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
    await processInBatches(sortKeys, TAG_BATCH_SIZE, async (batch, startIndex) => {
        const rows = await reader.query<TagStateRow>(
            `SELECT ${CURSOR_COLUMN}, id, hash, tags, tag_changes, done_at, done_changed_at FROM items
             WHERE sort_key ${IN_JSON_LIST}`,
            [JSON.stringify(batch)],
        );
        await processBatch(rows.map(convertTagStateRow));
        onProgress?.(startIndex + batch.length, sortKeys.length);
    });
}

/** Stores one batch of tag changes in place: no item moves, and the text and link indexes are not written. */
export async function writeTagStates(
    transaction: Transaction,
    changes: readonly { stored: StoredTagState; next: TagState }[],
): Promise<void> {
    if (changes.length === 0) {
        return;
    }
    const rows = changes.map(({ stored, next }) => {
        const hash = updateItemHash(stored.hash, next, transaction.crypto);
        return Object.assign({ sort_key: stored.sortKey, hash }, buildTagStateColumns(next));
    });
    await updateRows(transaction, "items", rows);

    const indexChanges = createTagIndexChanges();
    for (const { stored, next } of changes) {
        recordTagDifference(indexChanges, stored.sortKey, stored.state.tags, next.tags);
    }
    await updateTagIndex(transaction, indexChanges);
    await logChangedIds(
        transaction,
        changes.map(({ stored }) => stored.id),
    );
}
