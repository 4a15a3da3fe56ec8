import { processInBatches } from "@/models/batches";
import type { Item } from "@/models/item";
import { compareStrings } from "@/models/text";
import { buildTwinTombstone, getTwinKey } from "@/models/twins";
import { readLiveItems } from "@/storage/item-queries";
import { BATCH_SIZE } from "@/storage/item-rows";
import type { Reader } from "@/storage/transaction";

/** The received items, with a tombstone for the twin with the higher id of each pair. */
export interface TwinResolution {
    items: Item[];
    pairCount: number;
    /** The pairs whose received twin stays. Storage adds it, though the user already had the note. */
    adoptedCount: number;
    /** The ids of this device's twins that stay. */
    keptIds: string[];
}

async function groupByTwinKey(items: readonly Item[]): Promise<Map<string, Item[]>> {
    const groups = new Map<string, Item[]>();
    function addItem(item: Item): void {
        const key = getTwinKey(item);
        if (key !== null) {
            const group = groups.get(key) ?? [];
            group.push(item);
            groups.set(key, group);
        }
    }
    await processInBatches(items, BATCH_SIZE, (batch) => batch.forEach(addItem));
    return groups;
}

function sortById(items: Item[]): Item[] {
    return items.sort((first, second) => compareStrings(first.id, second.id));
}

/**
 * Pairs the items that only the peer had with those that only this device had. Both devices pair them in id order,
 * so they remove the same ones without a further message.
 */
export async function resolveTwins(
    reader: Reader,
    receivedItems: readonly Item[],
    sentIds: readonly string[],
): Promise<TwinResolution> {
    const itemsById = new Map(receivedItems.map((item) => [item.id, item]));
    const sentIdSet = new Set(sentIds);
    const ownIds = sentIds.filter((id) => !itemsById.has(id));
    const peerItems = receivedItems.filter((item) => !sentIdSet.has(item.id));
    if (ownIds.length === 0 || peerItems.length === 0) {
        return { items: [...receivedItems], pairCount: 0, adoptedCount: 0, keptIds: [] };
    }

    const peerGroups = await groupByTwinKey(peerItems);
    const ownGroups = await groupByTwinKey(await readLiveItems(reader, ownIds));
    let pairCount = 0;
    const keptIds: string[] = [];
    function resolveGroup([key, ownGroup]: [string, Item[]]): void {
        const peerGroup = sortById(peerGroups.get(key) ?? []);
        for (const [index, ownTwin] of sortById(ownGroup).slice(0, peerGroup.length).entries()) {
            const peerTwin = peerGroup[index] as Item;
            const removedTwin = ownTwin.id < peerTwin.id ? peerTwin : ownTwin;
            itemsById.set(removedTwin.id, buildTwinTombstone(removedTwin));
            pairCount += 1;
            if (removedTwin === peerTwin) {
                keptIds.push(ownTwin.id);
            }
        }
    }
    await processInBatches([...ownGroups], BATCH_SIZE, (batch) => batch.forEach(resolveGroup));
    return { items: [...itemsById.values()], pairCount, adoptedCount: pairCount - keptIds.length, keptIds };
}
