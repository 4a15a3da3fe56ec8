import { removeSentencePunctuation } from "@/models/search-query";
import { normalizeTagKey, splitTags } from "@/models/tags";

import { readTagsByKey } from "./tag-queries";
import type { Reader } from "./transaction";

const HYPHEN_PATTERN = /[-\u2010\u2011]/g;

/** Returns the stored tag that is `word` without its hyphens, unless `word` is itself a tag. */
async function resolveSpokenWord(reader: Reader, word: string): Promise<string> {
    const key = normalizeTagKey(word);
    const joinedKey = key.replace(HYPHEN_PATTERN, "");
    if (joinedKey === key) {
        return word;
    }
    const tags = await readTagsByKey(reader, [key, joinedKey]);
    return tags.some((tag) => tag.key === key) ? word : (tags[0]?.name ?? word);
}

/** Converts a speech `transcript` to a query. A recognizer writes "Wi-Fi" where the user's tag is `wifi`. */
export async function resolveSpokenQuery(reader: Reader, transcript: string): Promise<string> {
    const terms: string[] = [];
    for (const word of splitTags(removeSentencePunctuation(transcript))) {
        terms.push(await resolveSpokenWord(reader, word));
    }
    return terms.join(" ");
}
