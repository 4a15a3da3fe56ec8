import { MAX_TAG_COUNT, parseTags, removeDuplicateTags, splitTags } from "./tags";

/** The tag of an item whose only tags were invisible characters or separators. */
const FALLBACK_TAG = "untagged";

/**
 * Applies the current tag rules to `tags` that version 1.0.0 accepted. The result depends on nothing else, so every
 * device computes the same. Where splitting would exceed `MAX_TAG_COUNT`, hyphens join the parts of each tag.
 */
export function upgradeTags(tags: readonly string[]): string[] {
    const parsedTags = parseTags(tags.join(" "));
    if (parsedTags.length === 0) {
        return [FALLBACK_TAG];
    }
    if (parsedTags.length <= MAX_TAG_COUNT) {
        return parsedTags;
    }
    const joinedTags = tags.map((tag) => splitTags(tag).join("-"));
    return removeDuplicateTags(joinedTags.filter((tag) => tag !== ""));
}
