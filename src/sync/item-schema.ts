import { z } from "zod";

import { decodeCipher } from "@/models/cipher-layout";
import { getTextValidationError, formatTimestamp, ITEM_ID_PATTERN, MAX_TIMESTAMP, type Item } from "@/models/item";
import { getTagsValidationError, parseTags } from "@/models/tags";
import { normalizeText } from "@/models/text";

const MIN_TIMESTAMP = Date.parse("0000-01-01T00:00:00.000Z");

/** Timestamps are compared as strings, so each instant has exactly one accepted form. */
function isValidTimestamp(text: string): boolean {
    const time = Date.parse(text);
    return time >= MIN_TIMESTAMP && time <= MAX_TIMESTAMP && formatTimestamp(time) === text;
}

function isValidCipher(cipher: string): boolean {
    try {
        decodeCipher(cipher);
        return true;
    } catch {
        return false;
    }
}

function areValidTags(tags: string[]): boolean {
    const parsedTags = parseTags(tags.join(" "));
    return getTagsValidationError(tags) === null && tags.every((tag, index) => tag === parsedTags[index]);
}

function hasValidContent({ text, tags, locked, cipher, updatedAt, deletedAt, doneAt }: Item): boolean {
    if (locked !== (cipher !== null)) {
        return false;
    }
    if (deletedAt !== null) {
        return deletedAt === updatedAt && text === "" && tags.length === 0 && !locked && doneAt === null;
    }
    if (cipher !== null) {
        return text === "" && isValidCipher(cipher) && areValidTags(tags);
    }
    return getTextValidationError(text) === null && normalizeText(text) === text && areValidTags(tags);
}

const TIMESTAMP_SCHEMA = z.string().refine(isValidTimestamp);

export const ITEM_ID_SCHEMA = z.string().regex(ITEM_ID_PATTERN);

/** Accepts exactly the items and tombstones that storage may hold. */
export const ITEM_SCHEMA: z.ZodType<Item> = z
    .object({
        id: ITEM_ID_SCHEMA,
        title: z.string(),
        text: z.string(),
        tags: z.array(z.string()),
        locked: z.boolean(),
        cipher: z.string().nullable(),
        createdAt: TIMESTAMP_SCHEMA,
        updatedAt: TIMESTAMP_SCHEMA,
        deletedAt: z.string().nullable(),
        doneAt: TIMESTAMP_SCHEMA.nullable(),
        doneChangedAt: TIMESTAMP_SCHEMA.nullable(),
        revisions: z.array(z.string()),
        tagChanges: z.array(z.object({ name: z.string(), isPresent: z.boolean(), changedAt: TIMESTAMP_SCHEMA })),
    })
    .refine(hasValidContent);
