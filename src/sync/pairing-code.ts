import { fromByteArray, toByteArray } from "base64-js";
import { z } from "zod";

import type { Encryption } from "@/services/crypto";

import { SyncError } from "./sync-error";

export const SESSION_ID_LENGTH = 16;

const KEY_LENGTH = 32;
const MAX_PORT = 65_535;
const SCHEME = "tagleaf-sync";

export interface SessionSecrets {
    sessionId: Uint8Array;
    key: Uint8Array;
}

/** The content of the QR code. */
export interface Pairing extends SessionSecrets {
    host: string;
    port: number;
}

function createBytesSchema(byteCount: number): z.ZodType<Uint8Array, string> {
    return z
        .base64()
        .transform((text) => toByteArray(text))
        .refine((bytes) => bytes.length === byteCount);
}

const FIELDS_SCHEMA = z.tuple([
    z.literal(SCHEME),
    z.ipv4(),
    z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(1).max(MAX_PORT)),
    createBytesSchema(SESSION_ID_LENGTH),
    createBytesSchema(KEY_LENGTH),
]);

/** Creates the one-time secrets of a session. */
export function createSessionSecrets(encryption: Encryption): SessionSecrets {
    return {
        sessionId: encryption.createRandomBytes(SESSION_ID_LENGTH),
        key: encryption.createRandomBytes(KEY_LENGTH),
    };
}

/** Encodes `pairing` as the text of the QR code. */
export function encodePairingCode({ host, port, sessionId, key }: Pairing): string {
    return [SCHEME, host, port, fromByteArray(sessionId), fromByteArray(key)].join(":");
}

/** Returns whether the content of a QR code comes from Tagleaf. It can still be malformed. */
export function isPairingCode(content: string): boolean {
    return content.startsWith(`${SCHEME}:`);
}

/** The inverse of `encodePairingCode`. Throws `SyncError` when `code` is malformed. */
export function decodePairingCode(code: string): Pairing {
    const fields = FIELDS_SCHEMA.safeParse(code.split(":"));
    if (!fields.success) {
        throw new SyncError("invalid-code");
    }
    const [, host, port, sessionId, key] = fields.data;
    return { host, port, sessionId, key };
}
