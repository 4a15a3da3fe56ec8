import { IV_LENGTH } from "@/models/cipher-layout";
import type { Encryption } from "@/services/crypto";

import { SESSION_ID_LENGTH, type SessionSecrets } from "./pairing-code";
import { SyncError } from "./sync-error";

export const MAX_BODY_LENGTH = 4 * 1024 * 1024;

/** The first frame arrives before its sender is authenticated, and holds only a short message. */
const MAX_FIRST_BODY_LENGTH = 1024;
/** "TGLF" in ASCII. */
const MAGIC_NUMBER = 0x54474c46;
const LENGTH_OFFSET = 4;
const PREFIX_LENGTH = 8;
const CIPHERTEXT_OFFSET = SESSION_ID_LENGTH + IV_LENGTH;

export type Role = "sender" | "receiver";

/** The authenticated context of a frame: its session, its direction and its index in that direction. */
export interface FrameContext extends SessionSecrets {
    author: Role;
    sequenceNumber: number;
}

function encodeAdditionalData({ sessionId, author, sequenceNumber }: FrameContext): Uint8Array {
    const bytes = new Uint8Array(SESSION_ID_LENGTH + 5);
    const view = new DataView(bytes.buffer);
    bytes.set(sessionId);
    view.setUint8(SESSION_ID_LENGTH, author === "sender" ? 0 : 1);
    view.setUint32(SESSION_ID_LENGTH + 1, sequenceNumber);
    return bytes;
}

/** Encrypts `payload` with a fresh IV, and returns the whole frame. */
export async function encryptFrame(
    encryption: Encryption,
    context: FrameContext,
    payload: Uint8Array,
): Promise<Uint8Array> {
    const iv = encryption.createRandomBytes(IV_LENGTH);
    const additionalData = encodeAdditionalData(context);
    const ciphertext = await encryption.encrypt(payload, { key: context.key, iv, additionalData });
    const frame = new Uint8Array(PREFIX_LENGTH + CIPHERTEXT_OFFSET + ciphertext.length);
    const view = new DataView(frame.buffer);
    view.setUint32(0, MAGIC_NUMBER);
    view.setUint32(LENGTH_OFFSET, frame.length - PREFIX_LENGTH);
    frame.set(context.sessionId, PREFIX_LENGTH);
    frame.set(iv, PREFIX_LENGTH + SESSION_ID_LENGTH);
    frame.set(ciphertext, PREFIX_LENGTH + CIPHERTEXT_OFFSET);
    return frame;
}

/** Returns the payload in the `body` of a frame, or null when it was altered or encrypted for another `context`. */
export async function decryptFrameBody(
    encryption: Encryption,
    context: FrameContext,
    body: Uint8Array,
): Promise<Uint8Array | null> {
    if (!context.sessionId.every((byte, index) => byte === body[index])) {
        return null;
    }
    return encryption.decrypt(body.slice(CIPHERTEXT_OFFSET), {
        key: context.key,
        iv: body.slice(SESSION_ID_LENGTH, CIPHERTEXT_OFFSET),
        additionalData: encodeAdditionalData(context),
    });
}

function decodeBodyLength(prefix: Uint8Array, maximumLength: number): number {
    const view = new DataView(prefix.buffer);
    const bodyLength = view.getUint32(LENGTH_OFFSET);
    if (view.getUint32(0) !== MAGIC_NUMBER || bodyLength <= CIPHERTEXT_OFFSET || bodyLength > maximumLength) {
        throw new SyncError("invalid-data");
    }
    return bodyLength;
}

/**
 * Returns a function that takes a byte stream in chunks of any size and passes each frame body to `onBody`.
 * It throws `SyncError` at an invalid prefix, before it allocates the body.
 */
export function createFrameSplitter(onBody: (body: Uint8Array) => void): (chunk: Uint8Array) => void {
    const prefix = new Uint8Array(PREFIX_LENGTH);
    let target = prefix;
    let filledLength = 0;
    let maximumLength = MAX_FIRST_BODY_LENGTH;

    return (chunk) => {
        let offset = 0;
        while (offset < chunk.length) {
            const part = chunk.subarray(offset, offset + target.length - filledLength);
            target.set(part, filledLength);
            offset += part.length;
            filledLength += part.length;
            if (filledLength < target.length) {
                return;
            }
            filledLength = 0;
            if (target === prefix) {
                target = new Uint8Array(decodeBodyLength(prefix, maximumLength));
                maximumLength = MAX_BODY_LENGTH;
            } else {
                onBody(target);
                target = prefix;
            }
        }
    };
}
