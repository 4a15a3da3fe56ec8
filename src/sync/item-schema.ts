import { z } from "zod";

import { decodeCipher } from "@/models/cipher-layout";
import {
    formatTimestamp,
    getTextValidationError,
    getTitleValidationError,
    ITEM_ID_PATTERN,
    MAX_REVISION_COUNT,
    MAX_TIMESTAMP,
    REVISION_PATTERN,
    type Item,
    type TagChange,
} from "@/models/item";
import { getTagsValidationError, normalizeTagKey, parseTags } from "@/models/tags";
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

function areValidTagChanges(tagChanges: TagChange[]): boolean {
    const keys = tagChanges.map((change) => normalizeTagKey(change.name));
    const isInKeyOrder = keys.every((key, index) => key > (keys[index - 1] ?? ""));
    return isInKeyOrder && tagChanges.every((change) => areValidTags([change.name]));
}

function isValidTombstone(item: Item): boolean {
    const hasContent = item.title !== "" || item.text !== "" || item.cipher !== null || item.tags.length > 0;
    const hasSmallChanges = item.tagChanges.length > 0 || item.doneAt !== null || item.doneChangedAt !== null;
    return item.deletedAt === item.updatedAt && !hasContent && !hasSmallChanges;
}

function hasValidContent(item: Item): boolean {
    if (item.deletedAt !== null) {
        return isValidTombstone(item);
    }
    const { title, text, tags, locked, cipher } = item;
    if (locked !== (cipher !== null) || !areValidTags(tags)) {
        return false;
    }
    if (cipher === null) {
        return title === "" && getTextValidationError(text) === null && normalizeText(text) === text;
    }
    return (
        text === "" &&
        isValidCipher(cipher) &&
        getTitleValidationError(title) === null &&
        normalizeText(title) === title
    );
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
        revisions: z.array(z.string().regex(REVISION_PATTERN)).min(1).max(MAX_REVISION_COUNT),
        tagChanges: z
            .array(z.object({ name: z.string(), isPresent: z.boolean(), changedAt: TIMESTAMP_SCHEMA }))
            .refine(areValidTagChanges),
    })
    .refine(hasValidContent);
