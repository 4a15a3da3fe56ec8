import { processInBatches } from "@/models/batches";
import {
    decodeCipher,
    getKeyCreatedAt,
    MAX_KEY_CREATED_AT,
    MIN_ITERATION_COUNT,
    SALT_LENGTH,
} from "@/models/cipher-layout";
import type { Item } from "@/models/item";
import { countCodePoints } from "@/models/text";
import { UserError } from "@/models/user-error";
import { scheduleErasure } from "@/storage/erasure";
import { readLockedItems } from "@/storage/item-queries";
import { readLockedEntries, updateEntryCiphers } from "@/storage/recently-deleted";
import { readSetting, writeSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";
import type { Transaction } from "@/storage/transaction";
import { writeItems } from "@/storage/write-items";

import { runLimitedAttempt } from "./attempt-limit";
import { createKeyDeriver, decryptCipher, encryptText, type DeriveLockKey, type LockKey } from "./cipher";

export const MIN_PASSWORD_LENGTH = 6;

const VERIFIER_TEXT = "tagleaf";
const REENCRYPTION_BATCH_SIZE = 20;

export interface PasswordChange {
    key: LockKey;
    /** Live items and Recently deleted entries that now use the new password. */
    reencryptedCount: number;
    /** Those that the old password does not open. They are unchanged. */
    skippedCount: number;
}

/** Returns the user's message when `password` is not acceptable as a new password, or null. */
export function getPasswordValidationError(password: string): string | null {
    return countCodePoints(password) < MIN_PASSWORD_LENGTH ? `Use at least ${MIN_PASSWORD_LENGTH} characters.` : null;
}

/** Returns this device's verifier, or null when no password is set. */
export function readVerifier(store: Store): Promise<string | null> {
    return store.read((reader) => readSetting(reader, "lockVerifier"));
}

/** Makes `key` this device's key. */
export async function writeVerifier(transaction: Transaction, key: LockKey): Promise<void> {
    await writeSetting(transaction, "lockVerifier", await encryptText(transaction.crypto, key, VERIFIER_TEXT));
}

/** Derives a key that is newer than every known key, so that ciphers under it win a merge. */
async function createLockKey(transaction: Transaction, password: string, lockedItems: Item[]): Promise<LockKey> {
    const problem = getPasswordValidationError(password);
    if (problem !== null) {
        throw new UserError("invalid-password", problem);
    }
    const ciphers = [await readSetting(transaction, "lockVerifier"), ...lockedItems.map((item) => item.cipher)];
    const newestKeyCreatedAt = ciphers.reduce((time, cipher) => Math.max(time, getKeyCreatedAt(cipher)), 0);
    // An imported cipher can hold the maximum, and a key beyond it would give ciphers that never open.
    const keyCreatedAt = Math.min(Math.max(transaction.now, newestKeyCreatedAt + 1), MAX_KEY_CREATED_AT);
    const salt = transaction.crypto.createRandomBytes(SALT_LENGTH);
    return createKeyDeriver(transaction.crypto, password)({ iterationCount: MIN_ITERATION_COUNT, salt, keyCreatedAt });
}

async function unlockVerifier(store: Store, deriveKey: DeriveLockKey): Promise<LockKey> {
    const verifier = await readVerifier(store);
    if (verifier === null) {
        throw new UserError("password-not-set", "No lock password is set.");
    }
    await runLimitedAttempt(store, () => decryptCipher(store.crypto, deriveKey, verifier));
    return deriveKey(decodeCipher(verifier).header);
}

/** Checks `password` under the attempt limit, and returns this device's key. */
export function verifyPassword(store: Store, password: string): Promise<LockKey> {
    return unlockVerifier(store, createKeyDeriver(store.crypto, password));
}

/** Sets the password for future locks: the first one, or one after "Forgot password". No cipher changes. */
export function setPassword(store: Store, password: string): Promise<LockKey> {
    return store.write(async (transaction) => {
        const deletedItems = (await readLockedEntries(transaction)).map((entry) => entry.item);
        const key = await createLockKey(transaction, password, [
            ...(await readLockedItems(transaction)),
            ...deletedItems,
        ]);
        await writeVerifier(transaction, key);
        return key;
    });
}

/** Re-encrypts, in one transaction, every cipher that `oldPassword` opens. `updatedAt` is unchanged. */
export async function changePassword(store: Store, oldPassword: string, newPassword: string): Promise<PasswordChange> {
    const deriveOldKey = createKeyDeriver(store.crypto, oldPassword);
    await unlockVerifier(store, deriveOldKey);

    return store.write(async (transaction) => {
        const liveItems = await readLockedItems(transaction);
        const entries = await readLockedEntries(transaction);
        const lockedItems = [...liveItems, ...entries.map((entry) => entry.item)];
        const key = await createLockKey(transaction, newPassword, lockedItems);

        const replacements = new Map<Item, Item>();
        await processInBatches(lockedItems, REENCRYPTION_BATCH_SIZE, async (batch) => {
            for (const item of batch) {
                const decrypted = await decryptCipher(store.crypto, deriveOldKey, item.cipher ?? "");
                if (decrypted !== null) {
                    replacements.set(item, { ...item, cipher: await encryptText(store.crypto, key, decrypted.text) });
                }
            }
        });

        await writeItems(
            transaction,
            liveItems.flatMap((item) => replacements.get(item) ?? []),
        );
        await updateEntryCiphers(
            transaction,
            entries.map((entry) => ({ ...entry, item: replacements.get(entry.item) ?? entry.item })),
        );
        await writeVerifier(transaction, key);
        // The old password may be known to someone else, so its ciphers must not remain in the log.
        await scheduleErasure(transaction);
        return { key, reencryptedCount: replacements.size, skippedCount: lockedItems.length - replacements.size };
    });
}
