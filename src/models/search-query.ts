import { buildSearchText } from "./search-text";
import { normalizeTagKey, parseTags, splitTags, TAG_SEPARATOR_PATTERN } from "./tags";
import { formatCount, formatNumber } from "./text";
import { UserError } from "./user-error";

export const SUGGESTION_COUNT = 20;

/** Counting stops above this value, which a list shows as "1,000+". */
export const MAX_RESULT_COUNT = 1000;

const MAX_TERM_COUNT = 100;

export type SearchMode = "recent" | "tags" | "text";

export interface SearchRequest {
    query: string;
    project: string | null;
    /** Skips the tag search: "Search inside notes too". */
    isTextSearch?: boolean;
}

export interface SearchTerm {
    /** The term as a tag key. */
    key: string;
    /** The term as `buildSearchText` returns it. */
    text: string;
}

/** A query split into the finished tags and the tag being typed. */
export interface PartialQuery {
    completeTags: string[];
    prefix: string;
}

/** Parses `query` into its distinct terms. No character is an operator. */
export function parseSearchTerms(query: string): SearchTerm[] {
    const tags = parseTags(query);
    if (tags.length > MAX_TERM_COUNT) {
        throw new UserError("too-many-terms", `A search can have up to ${MAX_TERM_COUNT} words.`);
    }
    return tags.map((tag) => {
        const key = normalizeTagKey(tag);
        // A term of only accents has an empty search text, which would match every item.
        const text = buildSearchText(tag).trim() || key;
        return { key, text };
    });
}

/** Splits `query` at its last separator. */
export function parsePartialQuery(query: string): PartialQuery {
    const words = query.split(TAG_SEPARATOR_PATTERN);
    const prefix = splitTags(words.pop() ?? "")[0] ?? "";
    return { completeTags: parseTags(words.join(" ")), prefix };
}

/** Returns `query` with `tag` in place of the term being typed, ready for the next term. */
export function completeQuery(query: string, tag: string): string {
    return `${[...parsePartialQuery(query).completeTags, tag].join(" ")} `;
}

/** Removes the sentence punctuation that speech recognition adds, keeping that inside words such as `node.js`. */
export function removeSentencePunctuation(transcript: string): string {
    // The lookbehind starts a match only at the start of a run, which keeps the time linear.
    return transcript
        .replace(/[。、！？，¿¡]/g, " ")
        .replace(/(?<![.,!?;:…])[.,!?;:…]+(?=\s|$)/g, " ")
        .replace(/\s+/g, " ")
        .trim();
}

/** Formats the number of results: "1 note", or "1,000+ notes" where counting stopped. */
export function formatResultCount(count: number): string {
    return count > MAX_RESULT_COUNT ? `${formatNumber(MAX_RESULT_COUNT)}+ notes` : formatCount(count, "note");
}
