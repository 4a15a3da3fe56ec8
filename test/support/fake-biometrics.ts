/** Returns a keystore in memory. A test sets `availability` and `outcome`, and reads `storedKey` and `promptCount`. */
export function createFakeBiometrics() {
    const biometrics = {
        availability: { status: "available", name: "Face ID" },
        outcome: "success",
        storedKey: null,
        promptCount: 0,
        getAvailability: async () => biometrics.availability,
        async storeKey(key) {
            if (biometrics.outcome === "success") {
                biometrics.storedKey = key;
            }
            return { status: biometrics.outcome };
        },
        async readKey() {
            biometrics.promptCount += 1;
            if (biometrics.storedKey === null) {
                return { status: "invalidated" };
            }
            const status = biometrics.outcome;
            return status === "success" ? { status, key: biometrics.storedKey } : { status };
        },
        deleteKey: async () => void (biometrics.storedKey = null),
    };
    return biometrics;
}
