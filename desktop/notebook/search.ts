import { parseSearchTerms, type SearchMode, type SearchRequest, type SearchTerm } from "@/models/search-query";

import { findTaggedItems, type IndexedItem, type Notebook } from "./notebook";

/** The characters that form a token in SQLite's unicode61 tokenizer, which the phone's index uses. */
const TOKEN_CHARACTERS = "\\p{L}\\p{N}\\p{Co}";
const TOKEN_PATTERN = new RegExp(`[${TOKEN_CHARACTERS}]+`, "gu");

export interface SearchResult {
    mode: SearchMode;
    terms: SearchTerm[];
    /** Most recently updated first. */
    items: IndexedItem[];
}

type MatchText = (searchText: string) => boolean;

/** Matches the tokens of `term` in sequence, as an FTS5 phrase does. */
function createPhraseMatcher(term: SearchTerm, isPrefix: boolean): MatchText {
    const [firstToken, ...otherTokens] = term.text.match(TOKEN_PATTERN) ?? [];
    // The lookbehind follows the token, so that the engine scans for a literal and not for a character class.
    const start = `${firstToken}(?<![${TOKEN_CHARACTERS}]${firstToken})`;
    const phrase = [start, ...otherTokens].join(`[^${TOKEN_CHARACTERS}]+`);
    const pattern = new RegExp(isPrefix ? phrase : `${phrase}(?![${TOKEN_CHARACTERS}])`, "u");
    return (searchText) => pattern.test(searchText);
}

/** Keeps the `items` that, for every term, carry it as a tag or have text that its matcher accepts. */
function filterItems(
    notebook: Notebook,
    items: IndexedItem[],
    terms: readonly SearchTerm[],
    createMatcher: (term: SearchTerm) => MatchText,
): IndexedItem[] {
    return terms.reduce((remainingItems, term) => {
        const tag = notebook.tagsByKey.get(term.key);
        const matchText = createMatcher(term);
        return remainingItems.filter(
            (item) => matchText(item.searchText) || (tag !== undefined && item.indexedTags.includes(tag)),
        );
    }, items);
}

/** Returns the word matches or, when there are none, the substring matches, of which they are a subset. */
function searchText(notebook: Notebook, terms: readonly SearchTerm[]): IndexedItem[] {
    const substringMatches = filterItems(notebook, notebook.items, terms, (term) => (text) => text.includes(term.text));
    const wordTerms = terms.filter((term) => term.hasWord);
    const wordMatches = filterItems(notebook, substringMatches, wordTerms, (term) =>
        createPhraseMatcher(term, term === terms.at(-1)),
    );
    return wordMatches.length > 0 ? wordMatches : substringMatches;
}

/** Searches as the phone does: whole tags, then words, then substrings. A query without terms gives every item. */
export function searchNotebook(notebook: Notebook, request: Omit<SearchRequest, "project">): SearchResult {
    const terms = parseSearchTerms(request.query);
    if (terms.length === 0) {
        return { mode: "recent", terms, items: notebook.items };
    }
    const keys = terms.map((term) => term.key);
    const taggedItems = request.isTextSearch ? [] : findTaggedItems(notebook, keys);
    return taggedItems.length > 0
        ? { mode: "tags", terms, items: taggedItems }
        : { mode: "text", terms, items: searchText(notebook, terms) };
}
