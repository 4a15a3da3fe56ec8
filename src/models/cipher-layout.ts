import { fromByteArray, toByteArray } from "base64-js";

import { UserError } from "./user-error";

export const SALT_LENGTH = 16;
export const IV_LENGTH = 12;
export const MIN_ITERATION_COUNT = 200_000;
export const MAX_KEY_CREATED_AT = 2 ** 52;

const MAX_ITERATION_COUNT = 2_000_000;
const FORMAT_VERSION = 1;
const ITERATION_COUNT_OFFSET = 1;
const SALT_OFFSET = 5;
const KEY_CREATED_AT_OFFSET = SALT_OFFSET + SALT_LENGTH;
const HEADER_LENGTH = KEY_CREATED_AT_OFFSET + 8;
const CIPHERTEXT_OFFSET = HEADER_LENGTH + IV_LENGTH;
const AUTHENTICATION_TAG_LENGTH = 16;
/** In base64 characters: the length of the cipher of an empty text. */
const MIN_CIPHER_LENGTH = ((CIPHERTEXT_OFFSET + AUTHENTICATION_TAG_LENGTH) / 3) * 4;
const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;

export const DAMAGED_CIPHER_MESSAGE = "This locked note is damaged and cannot be opened.";

/** The public parameters of a key. The encoded header is the additional authenticated data. */
export interface CipherHeader {
    iterationCount: number;
    salt: Uint8Array;
    keyCreatedAt: number;
}

export interface CipherParts {
    header: CipherHeader;
    iv: Uint8Array;
    /** Includes the trailing authentication tag. */
    ciphertext: Uint8Array;
}

/** Encodes the first 29 bytes of a cipher. */
export function encodeCipherHeader(header: CipherHeader): Uint8Array {
    const bytes = new Uint8Array(HEADER_LENGTH);
    const view = new DataView(bytes.buffer);
    view.setUint8(0, FORMAT_VERSION);
    view.setUint32(ITERATION_COUNT_OFFSET, header.iterationCount);
    bytes.set(header.salt, SALT_OFFSET);
    view.setBigUint64(KEY_CREATED_AT_OFFSET, BigInt(header.keyCreatedAt));
    return bytes;
}

/** Encodes `parts` as the base64 text that `Item.cipher` holds. */
export function encodeCipher({ header, iv, ciphertext }: CipherParts): string {
    const bytes = new Uint8Array(CIPHERTEXT_OFFSET + ciphertext.length);
    bytes.set(encodeCipherHeader(header));
    bytes.set(iv, HEADER_LENGTH);
    bytes.set(ciphertext, CIPHERTEXT_OFFSET);
    return fromByteArray(bytes);
}

/** Splits `cipher` into its parts. Throws `UserError` when its structure is invalid. */
export function decodeCipher(cipher: string): CipherParts {
    if (cipher.length % 4 !== 0 || !BASE64_PATTERN.test(cipher)) {
        throw new UserError("cipher-damaged", DAMAGED_CIPHER_MESSAGE);
    }
    const bytes = toByteArray(cipher);
    if (bytes.length < CIPHERTEXT_OFFSET + AUTHENTICATION_TAG_LENGTH) {
        throw new UserError("cipher-damaged", DAMAGED_CIPHER_MESSAGE);
    }
    const view = new DataView(bytes.buffer);
    if (view.getUint8(0) !== FORMAT_VERSION) {
        throw new UserError(
            "cipher-version-unknown",
            "This locked note is damaged, or needs a newer version of Tagleaf.",
        );
    }
    const iterationCount = view.getUint32(ITERATION_COUNT_OFFSET);
    const keyCreatedAt = Number(view.getBigUint64(KEY_CREATED_AT_OFFSET));
    const isIterationCountValid = iterationCount >= MIN_ITERATION_COUNT && iterationCount <= MAX_ITERATION_COUNT;
    if (!isIterationCountValid || keyCreatedAt > MAX_KEY_CREATED_AT) {
        throw new UserError("cipher-damaged", DAMAGED_CIPHER_MESSAGE);
    }
    return {
        header: { iterationCount, salt: bytes.slice(SALT_OFFSET, KEY_CREATED_AT_OFFSET), keyCreatedAt },
        iv: bytes.slice(HEADER_LENGTH, CIPHERTEXT_OFFSET),
        ciphertext: bytes.slice(CIPHERTEXT_OFFSET),
    };
}

/** Decodes only the start of `cipher`, so that a pass over every locked item does not depend on their length. */
function decodeCipherHeader(cipher: string): CipherHeader {
    return decodeCipher(cipher.slice(0, MIN_CIPHER_LENGTH)).header;
}

/** Returns the identifier of the key in `header`. One password gives the same key bytes for equal identifiers. */
export function getKeyId({ iterationCount, salt }: CipherHeader): string {
    return `${iterationCount} ${fromByteArray(salt)}`;
}

/** Returns the identifier of the key that `cipher` is under. */
export function getCipherKeyId(cipher: string): string {
    return getKeyId(decodeCipherHeader(cipher));
}

/** Returns the `keyCreatedAt` of `cipher`, or 0 for an unlocked item. */
export function getKeyCreatedAt(cipher: string | null): number {
    return cipher === null ? 0 : decodeCipherHeader(cipher).keyCreatedAt;
}
