import { fromByteArray, toByteArray } from "base64-js";

import type { Biometrics, StoredKeyResult } from "@/services/biometrics";

const PROMPT_DURATION_MS = 400;

/** What reading the key gives, by the value of the `biometrics` parameter. Any other value succeeds. */
const READ_FAILURES: Record<string, StoredKeyResult | undefined> = {
    cancel: { status: "canceled" },
    lockout: { status: "locked-out" },
    changed: { status: "invalidated" },
    failed: { status: "failed" },
};

/** Returns a keystore in local storage. Turning it on always succeeds, and `outcome` decides each later prompt. */
export function createScriptedBiometrics(outcome: string | null, storageKey: string): Biometrics {
    const waitForPrompt = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
    return {
        async getAvailability() {
            const isUnavailable = outcome === "no-hardware" || outcome === "not-enrolled";
            return isUnavailable ? { status: outcome } : { status: "available", name: "Face ID" };
        },
        async storeKey(key) {
            await waitForPrompt();
            localStorage.setItem(storageKey, fromByteArray(key));
            return { status: "success" };
        },
        async readKey() {
            await waitForPrompt();
            const value = localStorage.getItem(storageKey);
            if (value === null) {
                return { status: "invalidated" };
            }
            return READ_FAILURES[outcome ?? ""] ?? { status: "success", key: toByteArray(value) };
        },
        deleteKey: async () => localStorage.removeItem(storageKey),
    };
}
