import type { Draft } from "./draft";
import { isInvalidDueTag, type Month } from "./due";
import { parseTags, TAG_SEPARATOR_PATTERN } from "./tags";

/** A composing keyboard adds at most a space and a letter per key. A longer addition is pasted or dictated. */
const MAX_KEYSTROKE_LENGTH = 2;

/** The chips of a Tags field, and the text of its input. */
export type TagInput = Pick<Draft, "tags" | "typedTag">;

function commitWords(tags: readonly string[], words: readonly string[], typedTag: string): TagInput {
    return { tags: parseTags([...tags, ...words].join(" ")), typedTag };
}

/**
 * Returns `current` after its input changed to `input`: each word that a separator ends becomes a chip. Pinyin
 * keyboards put spaces between the syllables that they are composing, and changing that text would break it off.
 */
export function applyTagInput(current: TagInput, input: string): TagInput {
    const words = input.split(TAG_SEPARATOR_PATTERN);
    const lastWord = words.pop() ?? "";
    const isKeystroke = input.length - current.typedTag.length <= MAX_KEYSTROKE_LENGTH;
    if (lastWord !== "" && isKeystroke) {
        return { tags: current.tags, typedTag: input };
    }
    return commitWords(current.tags, words, lastWord);
}

/** Returns `current` with `tag` as a chip, in place of the word that is being typed. */
export function completeTagInput(current: TagInput, tag: string): TagInput {
    const earlierWords = current.typedTag.split(TAG_SEPARATOR_PATTERN).slice(0, -1);
    return commitWords(current.tags, [...earlierWords, tag], "");
}

/** Returns the user's hint for the first of `tags` that starts like a due tag but names no month, or null. */
export function getDueTagHint(tags: readonly string[], currentMonth: Month): string | null {
    const tag = tags.find(isInvalidDueTag);
    return tag === undefined
        ? null
        : `“${tag}” is not a month, so it is saved as an ordinary tag. A reminder looks like due:${currentMonth}.`;
}
