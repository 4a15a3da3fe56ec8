import { z } from "zod";

import { ITEM_ID_SCHEMA, ITEM_SCHEMA } from "./item-schema";
import { SyncError } from "./sync-error";

export const PROTOCOL_VERSION = 2;

const COUNT_SCHEMA = z.int().nonnegative();

/** An id and its `computeItemHash`. The hash only selects what travels: a merge compares the items themselves. */
const MANIFEST_ENTRY_SCHEMA = z.tuple([ITEM_ID_SCHEMA, z.string()]);

const MESSAGE_SCHEMA = z.discriminatedUnion("type", [
    // `hello` and `abort` keep this form in every protocol version.
    z.object({ type: z.literal("hello"), protocolVersion: z.number(), now: z.number() }),
    z.object({ type: z.literal("abort"), reason: z.string() }),
    z.object({ type: z.literal("keep-alive") }),
    z.object({ type: z.literal("manifest"), totalCount: COUNT_SCHEMA, values: z.array(MANIFEST_ENTRY_SCHEMA) }),
    z.object({ type: z.literal("request"), totalCount: COUNT_SCHEMA, values: z.array(ITEM_ID_SCHEMA) }),
    z.object({ type: z.literal("items"), totalCount: COUNT_SCHEMA, values: z.array(ITEM_SCHEMA) }),
    z.object({
        type: z.literal("summary"),
        counts: z.object({
            addedCount: COUNT_SCHEMA,
            updatedCount: COUNT_SCHEMA,
            unchangedCount: COUNT_SCHEMA,
            deletedCount: COUNT_SCHEMA,
            replacedCount: COUNT_SCHEMA,
            lockedCount: COUNT_SCHEMA,
            unlockedCount: COUNT_SCHEMA,
            conflictCount: COUNT_SCHEMA,
            duplicateCount: COUNT_SCHEMA,
        }),
        digest: z.string(),
    }),
]);

export type ManifestEntry = z.infer<typeof MANIFEST_ENTRY_SCHEMA>;
export type Message = z.infer<typeof MESSAGE_SCHEMA>;
export type MessageOfType<Type extends Message["type"]> = Extract<Message, { type: Type }>;

/** Encodes `message` as the payload of a frame. */
export function encodeMessage(message: Message): Uint8Array {
    return new TextEncoder().encode(JSON.stringify(message));
}

/** Decodes and validates the payload of a frame. Throws `SyncError` when any part is invalid. */
export function decodeMessage(payload: Uint8Array): Message {
    try {
        return MESSAGE_SCHEMA.parse(JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(payload)));
    } catch {
        throw new SyncError("invalid-data");
    }
}
