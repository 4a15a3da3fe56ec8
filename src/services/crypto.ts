export interface AesGcmParameters {
    /** 32 bytes. */
    key: Uint8Array;
    /** 12 bytes. */
    iv: Uint8Array;
    additionalData: Uint8Array;
}

/** The primitives behind the cipher format and the sync frames. */
export interface Encryption {
    createRandomBytes(byteCount: number): Uint8Array;
    /** PBKDF2-SHA256 with a 32-byte result, off the JavaScript thread. */
    deriveKey(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
    /** AES-256-GCM. Returns the ciphertext followed by the 16-byte authentication tag. */
    encrypt(plaintext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
    /** The inverse of `encrypt`. Returns null when authentication fails. */
    decrypt(ciphertext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array | null>;
}

export interface Crypto extends Encryption {
    createUuid(): string;
    /** SHA-256 of the UTF-8 bytes of `text`, as lowercase hexadecimal. */
    computeSha256(text: string): string;
}
