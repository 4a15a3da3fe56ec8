import { fromByteArray } from "base64-js";

import { DAMAGED_CIPHER_MESSAGE, decodeCipher, getKeyCreatedAt } from "@/models/cipher-layout";
import { UserError } from "@/models/user-error";
import { requireItem } from "@/storage/item-actions";
import type { Store } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

import { runLimitedAttempt } from "./attempt-limit";
import { createKeyDeriver, decryptCipher, encryptText, type LockKey } from "./cipher";
import { readVerifier, writeVerifier } from "./password";

/** What to offer when a cipher opened with a password that is not this device's. */
export type KeyOffer = "adopt" | "relock";

export interface UnlockResult {
    text: string;
    /** The key of the cipher. */
    key: LockKey;
    /** This device's key, when the same password gives it. */
    deviceKey: LockKey | null;
    offer: KeyOffer | null;
}

/** Opens `cipher` with `password` under the attempt limit. Throws `UserError` with the cause when it does not open. */
export async function unlockCipher(store: Store, cipher: string, password: string): Promise<UnlockResult> {
    const { header } = decodeCipher(cipher);
    const verifier = await readVerifier(store);
    const deriveKey = createKeyDeriver(store.crypto, password);

    const { decrypted, deviceKey } = await runLimitedAttempt(store, async () => {
        const [decryptedCipher, decryptedVerifier] = await Promise.all([
            decryptCipher(store.crypto, deriveKey, cipher),
            verifier === null ? null : decryptCipher(store.crypto, deriveKey, verifier),
        ]);
        const isKnownPassword = decryptedCipher !== null || decryptedVerifier !== null;
        return isKnownPassword ? { decrypted: decryptedCipher, deviceKey: decryptedVerifier?.key ?? null } : null;
    });

    if (decrypted === null) {
        const hasDeviceSalt = deviceKey !== null && fromByteArray(deviceKey.header.salt) === fromByteArray(header.salt);
        throw new UserError(
            "cipher-not-opened",
            hasDeviceSalt ? DAMAGED_CIPHER_MESSAGE : "This note was locked with another password. Enter that one.",
        );
    }
    if (deviceKey !== null) {
        return { ...decrypted, deviceKey, offer: null };
    }
    return { ...decrypted, deviceKey, offer: header.keyCreatedAt >= getKeyCreatedAt(verifier) ? "adopt" : "relock" };
}

/** Makes the password that gave `key` this device's password. No cipher changes. */
export function adoptKey(store: Store, key: LockKey): Promise<void> {
    return store.write((transaction) => writeVerifier(transaction, key));
}

/** Encrypts `text`, the content of a locked item, under a newer `key`. `updatedAt` is unchanged. */
export function relockItem(store: Store, id: string, text: string, key: LockKey): Promise<string> {
    return store.write(async (transaction) => {
        const item = await requireItem(transaction, id);
        if (!item.locked) {
            throw new UserError("item-not-locked", "This note is no longer locked.");
        }
        const cipher = await encryptText(store.crypto, key, text);
        await writeItems(transaction, [{ ...item, cipher }]);
        return cipher;
    });
}
