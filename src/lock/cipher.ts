import {
    decodeCipher,
    encodeCipher,
    encodeCipherHeader,
    getKeyId,
    IV_LENGTH,
    type CipherHeader,
} from "@/models/cipher-layout";
import type { Encryption } from "@/services/crypto";

/** A derived key with the header that every cipher under it carries. */
export interface LockKey {
    header: CipherHeader;
    bytes: Uint8Array;
}

/** The text of a cipher, with the key that opened it. */
export interface OpenedCipher {
    text: string;
    key: LockKey;
}

/** Returns the key that one password gives for the parameters in `header`. */
export type DeriveLockKey = (header: CipherHeader) => Promise<LockKey>;

/** Returns a function that derives keys from `password`, once per salt and iteration count. */
export function createKeyDeriver(encryption: Encryption, password: string): DeriveLockKey {
    const passwordBytes = new TextEncoder().encode(password.normalize("NFKC"));
    const derivations = new Map<string, Promise<Uint8Array>>();
    return async (header) => {
        const keyId = getKeyId(header);
        const derivation =
            derivations.get(keyId) ?? encryption.deriveKey(passwordBytes, header.salt, header.iterationCount);
        derivations.set(keyId, derivation);
        return { header, bytes: await derivation };
    };
}

/** Returns a deriver that always gives `bytes`, so it opens only the ciphers under that one key. */
export function createFixedKeyDeriver(bytes: Uint8Array): DeriveLockKey {
    return async (header) => ({ header, bytes });
}

/** Encrypts `text` under `key` with a fresh IV. */
export async function encryptText(encryption: Encryption, key: LockKey, text: string): Promise<string> {
    const iv = encryption.createRandomBytes(IV_LENGTH);
    const parameters = { key: key.bytes, iv, additionalData: encodeCipherHeader(key.header) };
    const ciphertext = await encryption.encrypt(new TextEncoder().encode(text), parameters);
    return encodeCipher({ header: key.header, iv, ciphertext });
}

/** Decrypts `cipher`. Returns null when the password is wrong or the cipher was altered. */
export async function decryptCipher(
    encryption: Encryption,
    deriveKey: DeriveLockKey,
    cipher: string,
): Promise<OpenedCipher | null> {
    const { header, iv, ciphertext } = decodeCipher(cipher);
    const key = await deriveKey(header);
    const plaintext = await encryption.decrypt(ciphertext, {
        key: key.bytes,
        iv,
        additionalData: encodeCipherHeader(header),
    });
    // ignoreBOM keeps a leading U+FEFF, which is part of the text.
    return plaintext === null ? null : { text: new TextDecoder("utf-8", { ignoreBOM: true }).decode(plaintext), key };
}
