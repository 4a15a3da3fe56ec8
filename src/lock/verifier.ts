import { getCipherKeyId, getKeyId } from "@/models/cipher-layout";
import { readSetting, writeSetting } from "@/storage/settings";
import type { Transaction } from "@/storage/transaction";

import { encryptText, type LockKey } from "./cipher";

const VERIFIER_TEXT = "tagleaf";

/** Makes `key` this device's key. Biometric unlock holds the former key, so another key turns it off. */
export async function writeVerifier(transaction: Transaction, key: LockKey): Promise<void> {
    const verifier = await readSetting(transaction, "lockVerifier");
    if (verifier === null || getCipherKeyId(verifier) !== getKeyId(key.header)) {
        await writeSetting(transaction, "biometricUnlock", null);
    }
    await writeSetting(transaction, "lockVerifier", await encryptText(transaction.crypto, key, VERIFIER_TEXT));
}
