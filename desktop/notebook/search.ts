import type { Item } from "@/models/item";
import { parseSearchTerms, type SearchMode, type SearchRequest, type SearchTerm } from "@/models/search-query";

import { findTaggedEntries, getItems, type IndexEntry, type Notebook } from "./notebook";

/** The characters that form a token in SQLite's unicode61 tokenizer, which the phone's index uses. */
const TOKEN_CHARACTERS = "\\p{L}\\p{N}\\p{Co}";
const TOKEN_PATTERN = new RegExp(`[${TOKEN_CHARACTERS}]+`, "gu");

export interface SearchResult {
    mode: SearchMode;
    terms: SearchTerm[];
    /** Most recently updated first. */
    items: Item[];
}

type MatchText = (searchText: string) => boolean;

function createSubstringMatcher(term: SearchTerm): MatchText {
    return (searchText) => searchText.includes(term.text);
}

/** Matches the tokens of `term` in sequence, as an FTS5 phrase does. A term with punctuation must also match exactly. */
function createWordMatcher(term: SearchTerm, isPrefix: boolean): MatchText {
    if (!term.hasWord) {
        return createSubstringMatcher(term);
    }
    const [firstToken, ...otherTokens] = term.text.match(TOKEN_PATTERN) ?? [];
    // The lookbehind follows the token, so that the engine scans for a literal and not for a character class.
    const start = `${firstToken}(?<![${TOKEN_CHARACTERS}]${firstToken})`;
    const phrase = [start, ...otherTokens].join(`[^${TOKEN_CHARACTERS}]+`);
    const pattern = new RegExp(isPrefix ? phrase : `${phrase}(?![${TOKEN_CHARACTERS}])`, "u");
    return (searchText) => pattern.test(searchText) && (term.isSingleWord || searchText.includes(term.text));
}

/** Returns the entries that, for every term, carry it as a tag or have text that its matcher accepts. */
function filterEntries(
    notebook: Notebook,
    terms: readonly SearchTerm[],
    createMatcher: (term: SearchTerm) => MatchText,
): IndexEntry[] {
    return terms.reduce((entries, term) => {
        const tag = notebook.tagsByKey.get(term.key);
        const matchText = createMatcher(term);
        return entries.filter(
            (entry) => (tag !== undefined && entry.tags.includes(tag)) || matchText(entry.searchText),
        );
    }, notebook.entries);
}

function findTextEntries(notebook: Notebook, terms: readonly SearchTerm[]): IndexEntry[] {
    const wordMatches = filterEntries(notebook, terms, (term) => createWordMatcher(term, term === terms.at(-1)));
    return wordMatches.length > 0 ? wordMatches : filterEntries(notebook, terms, createSubstringMatcher);
}

/** Searches as the phone does: whole tags, then words, then substrings. A query without terms gives every item. */
export function searchNotebook(notebook: Notebook, request: Omit<SearchRequest, "project">): SearchResult {
    const terms = parseSearchTerms(request.query);
    if (terms.length === 0) {
        return { mode: "recent", terms, items: getItems(notebook.entries) };
    }
    const keys = terms.map((term) => term.key);
    const taggedEntries = request.isTextSearch ? [] : findTaggedEntries(notebook, keys);
    return taggedEntries.length > 0
        ? { mode: "tags", terms, items: getItems(taggedEntries) }
        : { mode: "text", terms, items: getItems(findTextEntries(notebook, terms)) };
}
