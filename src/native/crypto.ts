import type { Crypto } from "@/services/crypto";

const KEY_LENGTH = 32;
const AUTHENTICATION_TAG_LENGTH = 16;
const ALGORITHM = "aes-256-gcm";

interface GcmCipher {
    setAAD(additionalData: Uint8Array): unknown;
    update(data: Uint8Array): Uint8Array;
    final(): Uint8Array;
}

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export interface CryptoModule {
    randomBytes(byteCount: number): Uint8Array;
    hash(algorithm: "sha256", text: string, encoding: "hex"): string;
    pbkdf2(
        password: Uint8Array,
        salt: Uint8Array,
        iterationCount: number,
        keyLength: number,
        digest: "sha256",
        callback: (error: Error | null, key?: Uint8Array) => void,
    ): void;
    createCipheriv(
        algorithm: typeof ALGORITHM,
        key: Uint8Array,
        iv: Uint8Array,
    ): GcmCipher & { getAuthTag(): Uint8Array };
    createDecipheriv(
        algorithm: typeof ALGORITHM,
        key: Uint8Array,
        iv: Uint8Array,
    ): GcmCipher & { setAuthTag(tag: Uint8Array): unknown };
}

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
        computeSha256: (text) => cryptoModule.hash("sha256", text, "hex"),
        deriveKey: (password, salt, iterationCount) =>
            new Promise((resolve, reject) => {
                cryptoModule.pbkdf2(password, salt, iterationCount, KEY_LENGTH, "sha256", (error, key) =>
                    key === undefined ? reject(error) : resolve(new Uint8Array(key)),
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
            decipher.setAuthTag(ciphertext.subarray(-AUTHENTICATION_TAG_LENGTH));
            const plaintext = decipher.update(ciphertext.subarray(0, -AUTHENTICATION_TAG_LENGTH));
            try {
                return concatenateBytes(plaintext, decipher.final());
            } catch {
                return null;
            }
        },
    };
}
