import { getCipherKeyId } from "@/models/cipher-layout";
import type { Biometrics, BiometricFailure, StoredKeyResult } from "@/services/biometrics";
import { readSetting, writeSetting } from "@/storage/settings";
import type { Store } from "@/storage/store";
import type { Reader } from "@/storage/transaction";

import type { LockKey } from "./cipher";

export const PASSWORD_INTERVAL_DAY_COUNT = 14;

const PASSWORD_INTERVAL_MS = PASSWORD_INTERVAL_DAY_COUNT * 24 * 60 * 60_000;

/** Whether the stored key may open a cipher. `other-key` means that the cipher is not under this device's key. */
export type BiometricEligibility = "eligible" | "off" | "password-due" | "other-key";

/** Returns whether the stored key may open `cipher` at `now`, in ms. */
export async function getBiometricEligibility(
    reader: Reader,
    cipher: string,
    now: number,
): Promise<BiometricEligibility> {
    const setting = await readSetting(reader, "biometricUnlock");
    const verifier = await readSetting(reader, "lockVerifier");
    if (setting === null || verifier === null) {
        return "off";
    }
    if (getCipherKeyId(cipher) !== getCipherKeyId(verifier)) {
        return "other-key";
    }
    // A negative age means that the clock was set back, which must not extend the interval.
    const ageMs = now - setting.passwordEnteredAt;
    return ageMs >= 0 && ageMs < PASSWORD_INTERVAL_MS ? "eligible" : "password-due";
}

/** Restarts the interval after which the password is asked for again. It has no effect while biometrics are off. */
export async function recordPasswordEntry(store: Store): Promise<void> {
    await store.write(async (transaction) => {
        if ((await readSetting(transaction, "biometricUnlock")) !== null) {
            await writeSetting(transaction, "biometricUnlock", { passwordEnteredAt: transaction.now });
        }
    });
}

/** Stores `deviceKey`, which the user has just given the password for, and turns biometric unlock on. */
export async function enableBiometricUnlock(
    store: Store,
    biometrics: Biometrics,
    deviceKey: LockKey,
): Promise<"success" | BiometricFailure> {
    const { status } = await biometrics.storeKey(deviceKey.bytes, "Open locked notes without your password");
    if (status === "success") {
        await store.write((transaction) =>
            writeSetting(transaction, "biometricUnlock", { passwordEnteredAt: transaction.now }),
        );
    }
    return status;
}

/** Turns biometric unlock off. The interface deletes the stored key whenever the setting is absent. */
export function disableBiometricUnlock(store: Store): Promise<void> {
    return store.write((transaction) => writeSetting(transaction, "biometricUnlock", null));
}

/** Asks the system for the stored key. A changed enrollment turns biometric unlock off. */
export async function readBiometricKey(store: Store, biometrics: Biometrics): Promise<StoredKeyResult> {
    const result = await biometrics.readKey("Unlock your note");
    if (result.status === "invalidated") {
        await disableBiometricUnlock(store);
    }
    return result;
}
