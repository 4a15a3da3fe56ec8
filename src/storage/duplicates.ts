import { processInBatches, type ProgressListener } from "@/models/batches";
import {
    applyTextAndTags,
    getDuplicateKey,
    mergeDuplicateItems,
    type DuplicateGroup,
    type GroupMerge,
} from "@/models/duplicates";
import { isSameContent, type Item } from "@/models/item";
import { changeDone } from "@/models/item-changes";
import { compareStrings } from "@/models/text";

import { restoreEntries, writeDeletions } from "./item-actions";
import { readItemsById, readLiveItems } from "./item-queries";
import type { Store } from "./store";
import type { Reader, Transaction } from "./transaction";
import { writeItems } from "./write-items";

/** Small, because each item's text is searched for links. */
const COMPARISON_BATCH_SIZE = 100;

/** Selects the unlocked items that share a link or their trimmed text with another. */
const CANDIDATES_SQL = `
    SELECT json_group_array(id) AS ids FROM item_links CROSS JOIN items USING (sort_key)
    WHERE link IN (SELECT link FROM item_links GROUP BY link HAVING count(*) > 1)
    UNION ALL
    SELECT json_group_array(id) FROM items WHERE cipher IS NULL
    GROUP BY trim(text, char(9, 10, 32)) HAVING count(*) > 1`;

/** What `mergeDuplicates` did, and what its undo needs. */
export interface DuplicateMergeResult {
    merges: GroupMerge[];
    deletedEntryIds: number[];
    /** Groups left as they were, because one note cannot hold all their tags or text. */
    oversizedGroupCount: number;
}

async function groupItems(items: readonly Item[]): Promise<DuplicateGroup[]> {
    const groupsByKey = new Map<string, DuplicateGroup>();
    await processInBatches(items, COMPARISON_BATCH_SIZE, (batch) => {
        for (const item of batch.filter(({ locked }) => !locked)) {
            const key = getDuplicateKey(item.text);
            const mapKey = `${key.kind} ${key.value}`;
            const group = groupsByKey.get(mapKey) ?? { key, items: [] };
            group.items.push(item);
            groupsByKey.set(mapKey, group);
        }
    });
    const groups = [...groupsByKey.values()].filter((group) => group.items.length > 1);
    for (const group of groups) {
        group.items.sort((first, second) => compareStrings(first.createdAt, second.createdAt));
    }
    return groups.reverse();
}

/** Lists the groups of unlocked items with the same link or text, the newest group first. */
export async function listDuplicateGroups(reader: Reader): Promise<DuplicateGroup[]> {
    const rows = await reader.query<{ ids: string }>(CANDIDATES_SQL);
    const ids = rows.flatMap((row) => JSON.parse(row.ids) as string[]);
    return groupItems(await readLiveItems(reader, ids));
}

/** Merges each group of duplicates among `ids`, as they are stored now. The other items go to Recently deleted. */
export function mergeDuplicates(
    store: Store,
    ids: readonly string[],
    onProgress?: ProgressListener,
): Promise<DuplicateMergeResult> {
    return store.write(async (transaction) => {
        const groups = await groupItems(await readLiveItems(transaction, ids));
        const merges: GroupMerge[] = [];
        await processInBatches(groups, COMPARISON_BATCH_SIZE, (batch) => {
            merges.push(...batch.flatMap((group) => mergeDuplicateItems(group.items, transaction) ?? []));
        });
        const mergedItems = merges.map((merge) => merge.merged);
        const removedItems = merges.flatMap((merge) => merge.removedItems);
        await writeItems(transaction, mergedItems);
        const deletedEntryIds = await writeDeletions(transaction, removedItems, onProgress);
        return { merges, deletedEntryIds, oversizedGroupCount: groups.length - merges.length };
    });
}

/** Reverts each merged item that has not changed since, and whose removed items are all live again. */
async function revertMergedItems(transaction: Transaction, merges: readonly GroupMerge[]): Promise<void> {
    const ids = merges.flatMap(({ merged, removedItems }) => [merged, ...removedItems].map((item) => item.id));
    const storedItems = await readItemsById(transaction, ids);
    const revertedItems: Item[] = [];
    for (const { previous, merged, removedItems } of merges) {
        const stored = storedItems.get(merged.id);
        const areRemovedItemsLive = removedItems.every((item) => storedItems.get(item.id)?.deletedAt === null);
        if (stored === undefined || !isSameContent(stored, merged) || !areRemovedItemsLive) {
            continue;
        }
        const item = applyTextAndTags(stored, previous, transaction);
        const wasDone = previous.doneAt !== null;
        revertedItems.push(wasDone === (item.doneAt !== null) ? item : changeDone(item, wasDone, transaction.now));
    }
    await writeItems(transaction, revertedItems);
}

/** Undoes `mergeDuplicates`. The removed items return first, so that no line is lost if the second step fails. */
export async function undoDuplicateMerge(
    store: Store,
    { merges, deletedEntryIds }: DuplicateMergeResult,
    onProgress?: ProgressListener,
): Promise<void> {
    await restoreEntries(store, deletedEntryIds, onProgress);
    await store.write((transaction) => revertMergedItems(transaction, merges));
}
