import { MAX_LIST_LENGTH } from "../limits";

const FENCE_PATTERN = /^\s*(?:```|~~~)/;
const INLINE_CODE_PATTERN = /`[^`]*`/g;

const TAG_CHARACTER = String.raw`[\p{L}\p{M}\p{N}\p{Extended_Pictographic}_/-]`;
/** Bear closes a tag of several words with a second `#`, as in `#two words#`. */
const CLOSED_TAG = String.raw`(${TAG_CHARACTER}+(?: ${TAG_CHARACTER}+){1,4})#(?!\S)`;
const HASHTAG_PATTERN = new RegExp(String.raw`(?<!\S)#(?:${CLOSED_TAG}|(${TAG_CHARACTER}+))`, "gu");

/** "#12" is a number, and "#-" is no word. */
const WORD_PATTERN = /[^\d\s_/-]/;

/** Finds the inline tags of Markdown with LF line ends. Headings, code and link fragments hold none. */
export function findHashtags(markdown: string): string[] {
    const tags = new Set<string>();
    let isInFence = false;
    for (const [line] of markdown.matchAll(/^.*(?:#|```|~~~).*$/gm)) {
        if (FENCE_PATTERN.test(line)) {
            isInFence = !isInFence;
        } else if (!isInFence) {
            for (const [, closedTag, tag] of line.replace(INLINE_CODE_PATTERN, "`").matchAll(HASHTAG_PATTERN)) {
                const name = closedTag ?? tag ?? "";
                if (tags.size < MAX_LIST_LENGTH && WORD_PATTERN.test(name)) {
                    tags.add(name);
                }
            }
        }
    }
    return [...tags];
}
