import type { AesGcmParameters, Encryption } from "@/services/crypto";

const KEY_BIT_COUNT = 256;

/** Web Crypto's types exclude views of a `SharedArrayBuffer`, which a copy never is. */
function copyBytes(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
    return new Uint8Array(bytes);
}

async function runAesGcm(
    operation: "encrypt" | "decrypt",
    input: Uint8Array,
    { key, iv, additionalData }: AesGcmParameters,
): Promise<Uint8Array> {
    const cryptoKey = await crypto.subtle.importKey("raw", copyBytes(key), "AES-GCM", false, [operation]);
    const algorithm = { name: "AES-GCM", iv: copyBytes(iv), additionalData: copyBytes(additionalData) };
    return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, copyBytes(input)));
}

/** Implements `Encryption` on Web Crypto. */
export const webEncryption: Encryption = {
    createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    async deriveKey(password, salt, iterationCount) {
        const passwordKey = await crypto.subtle.importKey("raw", copyBytes(password), "PBKDF2", false, ["deriveBits"]);
        const algorithm = { name: "PBKDF2", hash: "SHA-256", salt: copyBytes(salt), iterations: iterationCount };
        return new Uint8Array(await crypto.subtle.deriveBits(algorithm, passwordKey, KEY_BIT_COUNT));
    },
    encrypt: (plaintext, parameters) => runAesGcm("encrypt", plaintext, parameters),
    async decrypt(ciphertext, parameters) {
        try {
            return await runAesGcm("decrypt", ciphertext, parameters);
        } catch (error) {
            if (error instanceof DOMException && error.name === "OperationError") {
                return null;
            }
            throw error;
        }
    },
};
