import type * as NodeCrypto from "node:crypto";

import type { Crypto } from "@/services/crypto";

const KEY_LENGTH = 32;
const AUTHENTICATION_TAG_LENGTH = 16;
const ALGORITHM = "aes-256-gcm";

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export type CryptoModule = Pick<
    typeof NodeCrypto,
    "createCipheriv" | "createDecipheriv" | "createHash" | "pbkdf2" | "randomBytes"
>;

function concatenateBytes(...parts: Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}

/** Implements `Crypto` on a module with the API of `node:crypto`. */
export function createCrypto(cryptoModule: CryptoModule, createUuid: () => string): Crypto {
    return {
        createUuid,
        createRandomBytes: (byteCount) => new Uint8Array(cryptoModule.randomBytes(byteCount)),
        computeSha256: (text) => cryptoModule.createHash("sha256").update(text, "utf8").digest("hex"),
        deriveKey: (password, salt, iterationCount) =>
            new Promise((resolve, reject) => {
                cryptoModule.pbkdf2(password, salt, iterationCount, KEY_LENGTH, "sha256", (error, key) =>
                    error ? reject(error) : resolve(new Uint8Array(key)),
                );
            }),
        async encrypt(plaintext, { key, iv, additionalData }) {
            const cipher = cryptoModule.createCipheriv(ALGORITHM, key, iv);
            cipher.setAAD(additionalData);
            return concatenateBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
        },
        async decrypt(ciphertext, { key, iv, additionalData }) {
            if (ciphertext.length < AUTHENTICATION_TAG_LENGTH) {
                return null;
            }
            const decipher = cryptoModule.createDecipheriv(ALGORITHM, key, iv);
            decipher.setAAD(additionalData);
            decipher.setAuthTag(ciphertext.slice(-AUTHENTICATION_TAG_LENGTH));
            const plaintext = decipher.update(ciphertext.slice(0, -AUTHENTICATION_TAG_LENGTH));
            try {
                return concatenateBytes(plaintext, decipher.final());
            } catch {
                return null;
            }
        },
    };
}
