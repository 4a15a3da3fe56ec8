import { buildEntryItem } from "@/export/export-entry";
import { writeRestore } from "@/export/restore";
import { encryptText, type LockKey } from "@/lock/cipher";
import { processInBatches, type ProgressListener } from "@/models/batches";
import { formatTimestamp, type Item } from "@/models/item";
import { UserError } from "@/models/user-error";
import { insertImport } from "@/storage/imports";
import type { Store } from "@/storage/store";
import type { Transaction } from "@/storage/transaction";
import { writeItems } from "@/storage/write-items";

import type { ImportEntry, ImportFile } from "./import-file";
import { DEFAULT_IMPORT_OPTIONS, planImport } from "./plan";
import { countChanges, type ImportCounts, type ImportRequest } from "./preview";
import { bindPhase, ignoreProgress, visitValues } from "./progress";
import { CIPHERS_PER_BATCH } from "./stored-contents";

export interface ImportResult {
    /** Null when the import changed nothing. */
    importId: number | null;
    counts: ImportCounts;
    changeCount: number;
}

type AddedItems = Record<"addedItems" | "created" | "copied", Item[]>;

/** Returns the cipher of each secret among `entries`. `onProgress` counts secrets. */
async function encryptSecrets(
    transaction: Transaction,
    entries: readonly ImportEntry[],
    key: LockKey | null,
    onProgress: ProgressListener,
): Promise<Map<ImportEntry, string>> {
    const secrets = entries.filter((entry) => entry.isSecret);
    const ciphers = new Map<ImportEntry, string>();
    await processInBatches(secrets, CIPHERS_PER_BATCH, async (batch) => {
        if (key === null) {
            throw new UserError("password-required", "Passwords are locked as they come in. Enter your lock password.");
        }
        for (const entry of batch) {
            ciphers.set(entry, await encryptText(transaction.crypto, key, entry.text));
        }
        onProgress(ciphers.size, secrets.length);
    });
    return ciphers;
}

/** Builds the item of each of `entries`, and also lists them by `ImportOrigin`. A secret gets its cipher as content. */
async function buildAddedItems(
    { crypto, now }: Transaction,
    entries: readonly ImportEntry[],
    ciphers: ReadonlyMap<ImportEntry, string>,
): Promise<AddedItems> {
    const importedAt = formatTimestamp(now);
    const items: AddedItems = { addedItems: [], created: [], copied: [] };
    await visitValues(entries, (entry) => {
        const cipher = ciphers.get(entry);
        const content = cipher === undefined ? entry : { ...entry, text: "", cipher };
        const item = buildEntryItem(content, () => crypto.createUuid(), importedAt);
        const origin = entry.id === null ? "created" : "copied";
        items.addedItems.push(item);
        items[origin].push(item);
    });
    return items;
}

/** Merges `file` in one transaction, against the store as it is then. Secrets are locked before anything is written. */
export function applyImport(
    store: Store,
    file: ImportFile,
    { options = DEFAULT_IMPORT_OPTIONS, key = null, onProgress = ignoreProgress }: ImportRequest = {},
): Promise<ImportResult> {
    return store.write(async (transaction) => {
        const { crypto, now } = transaction;
        const plan = await planImport(
            transaction,
            file,
            options,
            { crypto, now, key },
            bindPhase(onProgress, "checking"),
        );
        const counts = { ...plan.counts, ...file.counts };
        const changeCount = countChanges(counts);
        if (changeCount === 0) {
            return { importId: null, counts, changeCount };
        }

        const ciphers = await encryptSecrets(transaction, plan.addedEntries, key, bindPhase(onProgress, "locking"));
        const { addedItems, created, copied } = await buildAddedItems(transaction, plan.addedEntries, ciphers);

        const restoredCount = changeCount - addedItems.length;
        await writeRestore(transaction, plan.restore, (count) => onProgress("saving", count, changeCount));
        // Of two notes with one date, Recent lists the later write first, so this keeps the file's order.
        await writeItems(transaction, addedItems.reverse(), {
            storedItems: new Map(),
            onProgress: (count) => onProgress("saving", restoredCount + count, changeCount),
        });
        const itemsByOrigin = { created, copied, changed: plan.restore.changedItems };
        const importId = await insertImport(transaction, file.sourceName, itemsByOrigin);
        return { importId, counts, changeCount };
    });
}
