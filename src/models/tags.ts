import {
    countCodePoints,
    foldCase,
    isAscii,
    normalizeText,
    normalizeUnicode,
    removeInvisibleCharacters,
    truncateText,
} from "./text";
import { UserError } from "./user-error";

export const MAX_TAG_LENGTH = 64;
export const MAX_TAG_COUNT = 32;

/** Lists a note above Recent. */
export const PINNED_TAG = "pinned";

/** Matches the characters that end a tag: Unicode whitespace and the commas of every script. */
export const TAG_SEPARATOR_PATTERN = /[\s\u0085,，、،՝߸፣᠂᠈꓾꘍꛵︐︑﹐﹑､]+/;

/** Matches leading hash marks, with the bidi marks that right-to-left text puts before them, but not the emoji #️⃣. */
const HASH_PREFIX_PATTERN = /^(?:[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]*[#＃](?!\uFE0F?\u20E3))+/;

export interface TagSummary {
    name: string;
    itemCount: number;
}

/** Returns the key under which all spellings of `tag` match. Accents stay significant. */
export function normalizeTagKey(tag: string): string {
    if (isAscii(tag)) {
        return tag.toLowerCase();
    }
    const foldedTag = foldCase(normalizeUnicode(removeInvisibleCharacters(tag), "NFKC"));
    // Folding can produce a decomposed sequence, so the result is normalized again.
    return normalizeUnicode(foldedTag, "NFKC");
}

/** Splits `input` into words without their leading `#`, keeping repeats. */
export function splitTags(input: string): string[] {
    return normalizeText(input)
        .split(TAG_SEPARATOR_PATTERN)
        .map((word) => word.replace(HASH_PREFIX_PATTERN, ""))
        .filter((tag) => removeInvisibleCharacters(tag) !== "");
}

/** Keeps the first of each group of tags with equal keys. */
export function removeDuplicateTags(tags: readonly string[]): string[] {
    const tagsByKey = new Map<string, string>();
    for (const tag of tags) {
        const key = normalizeTagKey(tag);
        if (!tagsByKey.has(key)) {
            tagsByKey.set(key, tag);
        }
    }
    return [...tagsByKey.values()];
}

/** Parses typed, spoken or imported text into distinct tags. */
export function parseTags(input: string): string[] {
    return removeDuplicateTags(splitTags(input));
}

/** Returns whether two spellings name one tag. */
export function isSameTag(first: string, second: string): boolean {
    return normalizeTagKey(first) === normalizeTagKey(second);
}

/** Returns whether `tags` has any spelling of `tag`. */
export function includesTag(tags: readonly string[], tag: string): boolean {
    const key = normalizeTagKey(tag);
    return tags.some((candidate) => normalizeTagKey(candidate) === key);
}

/** Returns the `tags` whose exact spelling is not in `otherTags`. */
export function subtractSpellings(tags: readonly string[], otherTags: readonly string[]): string[] {
    return tags.filter((tag) => !otherTags.includes(tag));
}

/** Returns the user's message for the first limit that `tags` breaks, or null. */
export function getTagsValidationError(tags: readonly string[]): string | null {
    if (tags.length === 0) {
        return "Add at least one tag, so you can find this note again.";
    }
    if (tags.length > MAX_TAG_COUNT) {
        return `A note can have up to ${MAX_TAG_COUNT} tags. This one has ${tags.length}.`;
    }
    const longTag = tags.find((tag) => tag.length > MAX_TAG_LENGTH && countCodePoints(tag) > MAX_TAG_LENGTH);
    if (longTag !== undefined) {
        const length = countCodePoints(longTag);
        return `A tag can have up to ${MAX_TAG_LENGTH} characters. “${truncateText(longTag, 16)}…” has ${length}.`;
    }
    return null;
}

/** Returns the user's message when `input` is not exactly one valid tag, or null. */
export function getSingleTagValidationError(input: string): string | null {
    const tags = splitTags(input);
    if (tags.length === 0) {
        return "Type a tag.";
    }
    return tags.length > 1 ? "A tag is one word, with no spaces or commas." : getTagsValidationError(tags);
}

/** Returns the one tag in `input`. Throws `UserError` when `input` is not exactly one valid tag. */
export function requireSingleTag(input: string): string {
    const validationError = getSingleTagValidationError(input);
    if (validationError !== null) {
        throw new UserError("invalid-tag", validationError);
    }
    return splitTags(input).join("");
}
