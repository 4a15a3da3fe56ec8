import { getKeyCreatedAt } from "@/models/cipher-layout";
import type { Item } from "@/models/item";

import type { ChangeCounters, CopyKind } from "./backup-settings";
import { readSetting, writeSetting } from "./settings";
import type { Reader, Transaction } from "./transaction";

/** The items that have changed since the last copy. `oldestChangedAt` is in ms, and null when there are none. */
export interface PendingChanges {
    changedCount: number;
    oldestChangedAt: number | null;
}

/** Returns the current counters. */
export async function readChangeCounters(reader: Reader): Promise<ChangeCounters> {
    return (await readSetting(reader, "changeCounters")) ?? { changeNumber: 0, epoch: 0 };
}

async function advanceCounters(transaction: Transaction, startsEpoch: boolean): Promise<ChangeCounters> {
    const { changeNumber, epoch } = await readChangeCounters(transaction);
    const counters = { changeNumber: changeNumber + 1, epoch: startsEpoch ? epoch + 1 : epoch };
    await writeSetting(transaction, "changeCounters", counters);
    return counters;
}

/** Returns whether a backup of `previous` reveals what `next` protects: as plaintext, or under an earlier key. */
function isExposedByBackup(previous: Item | undefined, next: Item): boolean {
    if (previous === undefined || !next.locked) {
        return false;
    }
    const hasNewCipher = previous.cipher !== null && next.cipher !== null && previous.cipher !== next.cipher;
    return !previous.locked || (hasNewCipher && getKeyCreatedAt(next.cipher) > getKeyCreatedAt(previous.cipher));
}

/** Logs that `items` replace `previousItems`. `writeItems` calls it for each batch. */
export async function logItemChanges(
    transaction: Transaction,
    items: readonly Item[],
    previousItems: ReadonlyMap<string, Item>,
): Promise<void> {
    const startsEpoch = items.some((item) => isExposedByBackup(previousItems.get(item.id), item));
    const ids = items.map((item) => item.id);
    await logChangedIds(transaction, ids, startsEpoch);
}

/** Logs a change of the items in `ids`. */
export async function logChangedIds(
    transaction: Transaction,
    ids: readonly string[],
    startsEpoch = false,
): Promise<void> {
    const { changeNumber } = await advanceCounters(transaction, startsEpoch);
    await transaction.run(
        `INSERT INTO item_changes (id, change_number, first_changed_at) SELECT value, ?, ? FROM json_each(?) WHERE true
         ON CONFLICT (id) DO UPDATE SET change_number = excluded.change_number`,
        [changeNumber, transaction.now, JSON.stringify(ids)],
    );
}

/** Makes the next backup replace all earlier ones. A password change calls it: they hold ciphers of the old one. */
export async function expireEarlierBackups(transaction: Transaction): Promise<void> {
    await advanceCounters(transaction, true);
}

/** Records a complete copy of the items as they were at `changeNumber`. Later changes stay pending. */
export async function recordCopy(transaction: Transaction, kind: CopyKind, changeNumber: number): Promise<void> {
    await transaction.run("DELETE FROM item_changes WHERE change_number <= ?", [changeNumber]);
    await writeSetting(transaction, "lastCopy", { kind, copiedAt: transaction.now });
}

/** Counts the items, deleted ones included, that no backup, export or sync has copied since they changed. */
export async function readPendingChanges(reader: Reader): Promise<PendingChanges> {
    const [row] = await reader.query<PendingChanges>(
        "SELECT count(*) AS changedCount, min(first_changed_at) AS oldestChangedAt FROM item_changes",
    );
    return row ?? { changedCount: 0, oldestChangedAt: null };
}
