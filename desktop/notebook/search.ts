import type { Item } from "@/models/item";
import { parseSearchTerms, type SearchMode, type SearchRequest, type SearchTerm } from "@/models/search-query";

import { findTaggedEntries, getItems, type IndexedTag, type IndexEntry, type Notebook } from "./notebook";

/** The characters that form a token in SQLite's unicode61 tokenizer, which the phone's index uses. */
const TOKEN_CHARACTERS = "\\p{L}\\p{N}\\p{Co}";
const TOKEN_PATTERN = new RegExp(`[${TOKEN_CHARACTERS}]+`, "gu");

export interface SearchResult {
    mode: SearchMode;
    terms: SearchTerm[];
    /** Most recently updated first. */
    items: Item[];
    /** Whether more matches follow `items`. */
    isTruncated: boolean;
}

/** Builds the pattern for the tokens of `term` in sequence, which is what an FTS5 phrase matches. */
function buildPhrasePattern(term: SearchTerm, isPrefix: boolean): RegExp {
    const [firstToken, ...otherTokens] = term.text.match(TOKEN_PATTERN) ?? [];
    // The lookbehind follows the token, so that the engine scans for a literal and not for a character class.
    const start = `${firstToken}(?<![${TOKEN_CHARACTERS}]${firstToken})`;
    const phrase = [start, ...otherTokens].join(`[^${TOKEN_CHARACTERS}]+`);
    return new RegExp(isPrefix ? phrase : `${phrase}(?![${TOKEN_CHARACTERS}])`, "u");
}

function hasTag(entry: IndexEntry, tag: IndexedTag | undefined): boolean {
    return tag !== undefined && entry.tags.includes(tag);
}

/** Returns the word matches or, when there are none, the substring matches. A term also matches as a tag. */
function searchText(notebook: Notebook, terms: SearchTerm[], maxMatchCount: number): SearchResult {
    const conditions = terms.map((term) => ({
        text: term.text,
        tag: notebook.tagsByKey.get(term.key),
        pattern: term.hasWord ? buildPhrasePattern(term, term === terms.at(-1)) : null,
    }));
    const substringMatches: Item[] = [];
    const wordMatches: Item[] = [];
    for (const entry of notebook.entries) {
        // Every word match is a substring match, so one scan finds both.
        if (!conditions.every(({ text, tag }) => hasTag(entry, tag) || entry.searchText.includes(text))) {
            continue;
        }
        substringMatches.push(entry.item);
        if (conditions.every(({ pattern, tag }) => hasTag(entry, tag) || (pattern?.test(entry.searchText) ?? true))) {
            if (wordMatches.length === maxMatchCount) {
                return { mode: "text", terms, items: wordMatches, isTruncated: true };
            }
            wordMatches.push(entry.item);
        }
    }
    return { mode: "text", terms, items: wordMatches.length > 0 ? wordMatches : substringMatches, isTruncated: false };
}

/**
 * Searches as the phone does: whole tags, then words, then substrings. A query without terms gives every item.
 * The scan of the text stops after `maxMatchCount` word matches.
 */
export function searchNotebook(
    notebook: Notebook,
    request: Omit<SearchRequest, "project">,
    maxMatchCount = Infinity,
): SearchResult {
    const terms = parseSearchTerms(request.query);
    if (terms.length === 0) {
        return { mode: "recent", terms, items: getItems(notebook.entries), isTruncated: false };
    }
    const keys = terms.map((term) => term.key);
    const taggedEntries = request.isTextSearch ? [] : findTaggedEntries(notebook, keys);
    return taggedEntries.length > 0
        ? { mode: "tags", terms, items: getItems(taggedEntries), isTruncated: false }
        : searchText(notebook, terms, maxMatchCount);
}
