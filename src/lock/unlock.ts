import { DAMAGED_CIPHER_MESSAGE, getCipherKeyId, getKeyCreatedAt, getKeyId } from "@/models/cipher-layout";
import { UserError } from "@/models/user-error";
import type { Store } from "@/storage/store";

import { runLimitedAttempt } from "./attempt-limit";
import { recordPasswordEntry } from "./biometric-unlock";
import {
    createFixedKeyDeriver,
    createKeyDeriver,
    decryptCipher,
    type DeriveLockKey,
    type LockKey,
    type OpenedCipher,
} from "./cipher";
import { readVerifier } from "./password";
import { reencryptCiphers, type KeyChangeOptions, type Reencryption } from "./reencryption";
import { writeVerifier } from "./verifier";

/** A typed password, or the key bytes that the keystore released after a biometric check. */
export type Credential = string | Uint8Array;

/** What to offer when a cipher opened with a password that is not this device's. */
export type KeyOffer = "adopt" | "relock";

export interface UnlockResult extends OpenedCipher {
    /** This device's key, when the same credential gives it. */
    deviceKey: LockKey | null;
    offer: KeyOffer | null;
}

interface Decryptions {
    opened: OpenedCipher | null;
    deviceKey: LockKey | null;
}

/** Returns null when `deriveKey` opens neither `cipher` nor `verifier`. */
async function decryptWithVerifier(
    store: Store,
    deriveKey: DeriveLockKey,
    cipher: string,
    verifier: string | null,
): Promise<Decryptions | null> {
    const [opened, openedVerifier] = await Promise.all([
        decryptCipher(store.crypto, deriveKey, cipher),
        verifier === null ? null : decryptCipher(store.crypto, deriveKey, verifier),
    ]);
    return opened === null && openedVerifier === null ? null : { opened, deviceKey: openedVerifier?.key ?? null };
}

async function checkCredential(
    store: Store,
    credential: Credential,
    cipher: string,
    verifier: string | null,
): Promise<Decryptions> {
    if (typeof credential !== "string") {
        const decryptions = await decryptWithVerifier(store, createFixedKeyDeriver(credential), cipher, verifier);
        if (decryptions === null) {
            throw new UserError("wrong-key", "The stored key does not open this note. Enter your password.");
        }
        return decryptions;
    }
    const deriveKey = createKeyDeriver(store.crypto, credential);
    const decryptions = await runLimitedAttempt(store, () => decryptWithVerifier(store, deriveKey, cipher, verifier));
    if (decryptions.deviceKey !== null) {
        await recordPasswordEntry(store);
    }
    return decryptions;
}

/**
 * Opens `cipher` with `credential`; a password is checked under the attempt limit. Throws `UserError` with the cause
 * when it does not open.
 */
export async function unlockCipher(store: Store, cipher: string, credential: Credential): Promise<UnlockResult> {
    const keyId = getCipherKeyId(cipher);
    const verifier = await readVerifier(store);
    const { opened, deviceKey } = await checkCredential(store, credential, cipher, verifier);

    if (opened === null) {
        const isUnderDeviceKey = deviceKey !== null && getKeyId(deviceKey.header) === keyId;
        throw new UserError(
            "cipher-not-opened",
            isUnderDeviceKey ? DAMAGED_CIPHER_MESSAGE : "This note was locked with another password. Enter that one.",
        );
    }
    if (deviceKey !== null) {
        return { ...opened, deviceKey, offer: null };
    }
    const isNewerKey = opened.key.header.keyCreatedAt >= getKeyCreatedAt(verifier);
    return { ...opened, deviceKey, offer: isNewerKey ? "adopt" : "relock" };
}

/** Makes the password that gave `key` this device's password. No cipher changes. */
export function adoptKey(store: Store, key: LockKey): Promise<void> {
    return store.write((transaction) => writeVerifier(transaction, key));
}

/** Re-encrypts under `deviceKey` every stored cipher that is under `olderKey`. */
export function relockCiphers(
    store: Store,
    olderKey: LockKey,
    deviceKey: LockKey,
    options: KeyChangeOptions = {},
): Promise<Reencryption> {
    const deriveOlderKey = createFixedKeyDeriver(olderKey.bytes);
    return store.write((transaction) => reencryptCiphers(transaction, [deriveOlderKey], deviceKey, options));
}
