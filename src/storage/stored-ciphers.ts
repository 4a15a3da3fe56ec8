import { updateEntryCiphers } from "./history";
import { readLockedEntries } from "./history-queries";
import { readLockedItems } from "./item-queries";
import type { Reader, Transaction } from "./transaction";
import { writeItems } from "./write-items";

/** The cipher of a live item, or of a deleted item, an earlier version or a conflict. */
export interface StoredCipher {
    itemId: string;
    cipher: string;
    isLive: boolean;
}

/** Returns every cipher in the database, except the verifier. */
export async function readStoredCiphers(reader: Reader): Promise<StoredCipher[]> {
    const liveItems = await readLockedItems(reader);
    const entries = await readLockedEntries(reader);
    return [
        ...liveItems.map((item) => ({ itemId: item.id, cipher: item.cipher ?? "", isLive: true })),
        ...entries.map(({ item }) => ({ itemId: item.id, cipher: item.cipher ?? "", isLive: false })),
    ];
}

/** Stores a key change: each cipher that is a key of `replacements` becomes its value, wherever it is stored. */
export async function replaceCiphers(
    transaction: Transaction,
    replacements: ReadonlyMap<string, string>,
): Promise<void> {
    const liveItems = (await readLockedItems(transaction)).flatMap((item) => {
        const cipher = replacements.get(item.cipher ?? "");
        return cipher === undefined ? [] : [{ ...item, cipher }];
    });
    const entries = (await readLockedEntries(transaction)).flatMap((entry) => {
        const cipher = replacements.get(entry.item.cipher ?? "");
        return cipher === undefined ? [] : [{ ...entry, item: { ...entry.item, cipher } }];
    });
    await writeItems(transaction, liveItems);
    await updateEntryCiphers(transaction, entries);
}
