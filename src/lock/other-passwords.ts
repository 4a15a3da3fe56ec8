import { getCipherKeyId, getKeyCreatedAt } from "@/models/cipher-layout";
import { UserError } from "@/models/user-error";
import { readSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";
import { readStoredCiphers, type StoredCipher } from "@/storage/stored-ciphers";
import type { Reader } from "@/storage/transaction";

import { runLimitedAttempt } from "./attempt-limit";
import { createKeyDeriver, decryptCipher, type DeriveLockKey, type LockKey } from "./cipher";
import { readVerifier, unlockVerifier } from "./password";
import { reencryptCiphers, type KeyChangeOptions, type Reencryption } from "./reencryption";

/** The ciphers that are not under this device's key. Whether their password differs is unknown until it is typed. */
export interface OtherPasswordSummary {
    /** Live items. */
    itemCount: number;
    /** Deleted items, earlier versions and conflicts. */
    copyCount: number;
    /** Whether one of their keys is newer than this device's, as after a password change on another device. */
    hasNewerKey: boolean;
}

export interface PasswordUnification {
    otherPassword: string;
    /** Null on a device with no password. */
    devicePassword: string | null;
    keptPassword: "device" | "other";
}

async function readOtherCiphers(reader: Reader): Promise<StoredCipher[]> {
    const verifier = await readSetting(reader, "lockVerifier");
    const deviceKeyId = verifier === null ? null : getCipherKeyId(verifier);
    return (await readStoredCiphers(reader)).filter(({ cipher }) => getCipherKeyId(cipher) !== deviceKeyId);
}

/** Counts what is locked under a key other than this device's. */
export async function summarizeOtherPasswords(reader: Reader): Promise<OtherPasswordSummary> {
    const ciphers = await readOtherCiphers(reader);
    const deviceKeyCreatedAt = getKeyCreatedAt(await readSetting(reader, "lockVerifier"));
    const itemCount = ciphers.filter(({ isLive }) => isLive).length;
    return {
        itemCount,
        copyCount: ciphers.length - itemCount,
        hasNewerKey: ciphers.some(({ cipher }) => getKeyCreatedAt(cipher) > deviceKeyCreatedAt),
    };
}

/** Returns the newest key among those of `ciphers` that `deriveKey` gives, or null. */
async function findNewestKey(store: Store, deriveKey: DeriveLockKey, ciphers: string[]): Promise<LockKey | null> {
    const datedCiphers = ciphers.map((cipher) => ({ cipher, keyCreatedAt: getKeyCreatedAt(cipher) }));
    datedCiphers.sort((first, second) => second.keyCreatedAt - first.keyCreatedAt);
    for (const { cipher } of datedCiphers) {
        const opened = await decryptCipher(store.crypto, deriveKey, cipher);
        if (opened !== null) {
            return opened.key;
        }
    }
    return null;
}

/**
 * Puts every cipher that either password opens under the kept one, in one transaction. It reuses the newest key of
 * that password, so two devices that both do this end with the same key.
 */
export async function unifyPasswords(
    store: Store,
    { otherPassword, devicePassword, keptPassword }: PasswordUnification,
    options: KeyChangeOptions = {},
): Promise<Reencryption> {
    const otherCiphers = (await store.read(readOtherCiphers)).map(({ cipher }) => cipher);
    const verifier = await readVerifier(store);
    const deriveOtherKey = createKeyDeriver(store.crypto, otherPassword);
    const otherKey = await runLimitedAttempt(
        store,
        () => findNewestKey(store, deriveOtherKey, otherCiphers),
        new UserError("wrong-other-password", "That password opens none of these notes."),
    );
    if (verifier === null) {
        return store.write((transaction) => reencryptCiphers(transaction, [deriveOtherKey], otherKey, options));
    }

    const deriveDeviceKey = createKeyDeriver(store.crypto, devicePassword ?? "");
    const deviceKey = await unlockVerifier(store, deriveDeviceKey);
    const deriveKeptKey = keptPassword === "device" ? deriveDeviceKey : deriveOtherKey;
    const targetKey = (await findNewestKey(store, deriveKeptKey, [verifier, ...otherCiphers])) ?? deviceKey;
    return store.write((transaction) =>
        reencryptCiphers(transaction, [deriveOtherKey, deriveDeviceKey], targetKey, options),
    );
}
