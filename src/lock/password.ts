import { MIN_ITERATION_COUNT, SALT_LENGTH } from "@/models/cipher-layout";
import { countCodePoints } from "@/models/text";
import { UserError } from "@/models/user-error";
import { readSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";
import { readStoredCiphers } from "@/storage/stored-ciphers";
import type { Transaction } from "@/storage/transaction";

import { runLimitedAttempt } from "./attempt-limit";
import { createKeyDeriver, decryptCipher, type DeriveLockKey, type LockKey } from "./cipher";
import {
    dateKeyAfter,
    reencryptCiphers,
    throwIfAborted,
    type KeyChangeOptions,
    type Reencryption,
} from "./reencryption";
import { writeVerifier } from "./verifier";

export const MIN_PASSWORD_LENGTH = 6;

/** Returns the user's message when `password` is not acceptable as a new password, or null. */
export function getPasswordValidationError(password: string, oldPassword: string | null = null): string | null {
    if (countCodePoints(password) < MIN_PASSWORD_LENGTH) {
        return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
    }
    if (password.normalize("NFKC") === oldPassword?.normalize("NFKC")) {
        return "Choose a password that differs from the current one.";
    }
    return null;
}

function validatePassword(password: string, oldPassword: string | null = null): void {
    const validationError = getPasswordValidationError(password, oldPassword);
    if (validationError !== null) {
        throw new UserError("invalid-password", validationError);
    }
}

/** Returns this device's verifier, or null when no password is set. */
export function readVerifier(store: Store): Promise<string | null> {
    return store.read((reader) => readSetting(reader, "lockVerifier"));
}

function deriveNewKey({ crypto, clock }: Store, password: string): Promise<LockKey> {
    const salt = crypto.createRandomBytes(SALT_LENGTH);
    const header = { iterationCount: MIN_ITERATION_COUNT, salt, keyCreatedAt: clock.getNow() };
    return createKeyDeriver(crypto, password)(header);
}

async function dateKeyAfterKnownKeys(transaction: Transaction, key: LockKey): Promise<LockKey> {
    const ciphers = (await readStoredCiphers(transaction)).map(({ cipher }) => cipher);
    return dateKeyAfter(key, [await readSetting(transaction, "lockVerifier"), ...ciphers]);
}

/** Checks the password behind `deriveKey` under the attempt limit, and returns this device's key. */
export async function unlockVerifier(store: Store, deriveKey: DeriveLockKey): Promise<LockKey> {
    const verifier = await readVerifier(store);
    if (verifier === null) {
        throw new UserError("password-not-set", "No lock password is set.");
    }
    const { key } = await runLimitedAttempt(store, () => decryptCipher(store.crypto, deriveKey, verifier));
    return key;
}

/** Checks `password` under the attempt limit, and returns this device's key. */
export function verifyPassword(store: Store, password: string): Promise<LockKey> {
    return unlockVerifier(store, createKeyDeriver(store.crypto, password));
}

/** Sets the password for future locks: the first one, or one after "Forgot password". No cipher changes. */
export async function setPassword(store: Store, password: string, { signal }: KeyChangeOptions = {}): Promise<LockKey> {
    validatePassword(password);
    const newKey = await deriveNewKey(store, password);
    return store.write(async (transaction) => {
        const key = await dateKeyAfterKnownKeys(transaction, newKey);
        await writeVerifier(transaction, key);
        throwIfAborted(signal);
        return key;
    });
}

/** Re-encrypts, in one transaction, every cipher that `oldPassword` opens. `updatedAt` is unchanged. */
export async function changePassword(
    store: Store,
    oldPassword: string,
    newPassword: string,
    options: KeyChangeOptions = {},
): Promise<Reencryption> {
    const deriveOldKey = createKeyDeriver(store.crypto, oldPassword);
    await unlockVerifier(store, deriveOldKey);
    validatePassword(newPassword, oldPassword);
    const newKey = await deriveNewKey(store, newPassword);
    return store.write(async (transaction) => {
        const key = await dateKeyAfterKnownKeys(transaction, newKey);
        return reencryptCiphers(transaction, [deriveOldKey], key, options);
    });
}
