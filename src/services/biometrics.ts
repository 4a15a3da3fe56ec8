export type BiometricAvailability =
    /** `name` is the user's word for the method, such as "Face ID" or "fingerprint". */
    { status: "available"; name: string } | { status: "not-enrolled" } | { status: "no-hardware" };

/** `failed` is any other refusal by the system. */
export type BiometricFailure = "canceled" | "locked-out" | "failed";

/** `invalidated` means that the enrolled biometrics changed, which destroys the stored key. */
export type StoredKeyResult = { status: "success"; key: Uint8Array } | { status: BiometricFailure | "invalidated" };

/** One key in the platform's keystore, bound to this device and to the biometrics that are enrolled now. */
export interface Biometrics {
    getAvailability(): Promise<BiometricAvailability>;
    /** Stores `key` after the system's prompt, which shows `reason`. */
    storeKey(key: Uint8Array, reason: string): Promise<{ status: "success" | BiometricFailure }>;
    /** Returns the key after the system's prompt, which shows `reason`. */
    readKey(reason: string): Promise<StoredKeyResult>;
    /** Shows no prompt, and succeeds when no key is stored. */
    deleteKey(): Promise<void>;
}
