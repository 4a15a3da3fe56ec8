import type { StoredDraft } from "@/models/draft";

import { scheduleErasure } from "./erasure";
import { readSetting, writeSetting } from "./settings";
import type { Reader, Transaction } from "./transaction";

/** Returns the stored drafts, the oldest first. */
export async function readStoredDrafts(reader: Reader): Promise<StoredDraft[]> {
    return (await readSetting(reader, "storedDrafts")) ?? [];
}

function writeStoredDrafts(transaction: Transaction, drafts: StoredDraft[]): Promise<void> {
    return writeSetting(transaction, "storedDrafts", drafts.length === 0 ? null : drafts);
}

/** Stores `storedDraft` in place of any with its id. Throws when it has Lock on, since it would be stored as plaintext. */
export async function writeStoredDraft(transaction: Transaction, storedDraft: StoredDraft): Promise<void> {
    if (storedDraft.draft.isLocked) {
        throw new Error(`Draft ${storedDraft.id} has isLocked set and must not be stored.`);
    }
    const drafts = await readStoredDrafts(transaction);
    const index = drafts.findIndex(({ id }) => id === storedDraft.id);
    drafts[index === -1 ? drafts.length : index] = storedDraft;
    await writeStoredDrafts(transaction, drafts);
}

/** Deletes the draft with this `id`, if there is one. */
export async function deleteStoredDraft(transaction: Transaction, id: string): Promise<void> {
    const drafts = await readStoredDrafts(transaction);
    await writeStoredDrafts(
        transaction,
        drafts.filter((storedDraft) => storedDraft.id !== id),
    );
}

/** Deletes the drafts of the items in `itemIds`, which have become locked, and schedules the erasure of their text. */
export async function eraseDraftsOfItems(transaction: Transaction, itemIds: readonly string[]): Promise<void> {
    if (itemIds.length === 0) {
        return;
    }
    const drafts = await readStoredDrafts(transaction);
    const remainingDrafts = drafts.filter(({ itemId }) => itemId === null || !itemIds.includes(itemId));
    if (remainingDrafts.length < drafts.length) {
        await writeStoredDrafts(transaction, remainingDrafts);
        await scheduleErasure(transaction);
    }
}
