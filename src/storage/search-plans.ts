import type { SearchMode, SearchTerm } from "@/models/search-query";
import { truncateText } from "@/models/text";
import type { SqlValue } from "@/services/database";

/** Above this many items, FTS5 intersects tags faster than one probe of `item_tags` per item does. */
const MAX_PROBED_ITEM_COUNT = 1000;

/** FTS5 is quadratic in the length of a phrase, so it gets only the start of a longer term. */
const MAX_PHRASE_LENGTH = 100;

/** One way to find matching items: a query that selects their `sort_key` and can be read in that order. */
export interface SearchPlan {
    mode: SearchMode;
    sql: string;
    parameters: SqlValue[];
}

/** A term with the id of the tag that it names, if that tag exists. */
export interface ResolvedTerm extends SearchTerm {
    tagId: number | undefined;
    /** The indexed words that the term matches, or null to match it as a prefix. */
    words: string[] | null;
}

export const ALL_ITEMS_PLAN: SearchPlan = { mode: "recent", sql: "SELECT sort_key FROM items", parameters: [] };

/** Quotes `text` as an FTS5 phrase, inside which no character is an operator. */
function quotePhrase(text: string): string {
    return `"${text.replaceAll('"', '""')}"`;
}

/** Builds the FTS5 expression for the items whose text may hold `searchText`. Punctuation is not compared. */
export function buildPhraseMatch(searchText: string, isPrefix: boolean): string {
    const phrase = truncateText(searchText, MAX_PHRASE_LENGTH);
    return `search_text: ${quotePhrase(phrase)}${isPrefix || phrase !== searchText ? "*" : ""}`;
}

/** Builds the SQL condition that the item whose sort key is in `sortKeyColumn` carries the tag `tagId`. */
function buildTagCondition(tagId: number | string, sortKeyColumn: string): string {
    return `EXISTS (SELECT 1 FROM item_tags AS probe WHERE probe.tag_id = ${tagId} AND probe.sort_key = ${sortKeyColumn})`;
}

/** Selects the items that carry all of `tagIds`, which are ids or columns, by probing each item of the first. */
export function buildTagProbeSql([firstId, ...otherIds]: readonly (number | string)[]): string {
    const conditions = [`tag_id = ${firstId}`, ...otherIds.map((id) => buildTagCondition(id, "driver.sort_key"))];
    return `SELECT sort_key FROM item_tags AS driver WHERE ${conditions.join(" AND ")}`;
}

/** Plans a search for the items that satisfy all FTS5 expressions in `matches` and all SQL `conditions`. */
export function buildMatchPlan(
    matches: readonly string[],
    conditions: readonly string[] = [],
    parameters: readonly SqlValue[] = [],
): SearchPlan {
    return {
        mode: "text",
        sql: `SELECT rowid AS sort_key FROM item_search WHERE ${[...conditions, "item_search MATCH ?"].join(" AND ")}`,
        parameters: [...parameters, matches.join(" AND ")],
    };
}

/** Plans a search for the items that carry all of `tags`, which are ordered least used first. */
export function buildTagPlan(mode: SearchMode, tags: readonly { id: number; itemCount: number }[]): SearchPlan {
    if (tags.length > 1 && tags.every((tag) => tag.itemCount > MAX_PROBED_ITEM_COUNT)) {
        return { ...buildMatchPlan(tags.map((tag) => `tag_ids: ${tag.id}`)), mode };
    }
    return { mode, sql: buildTagProbeSql(tags.map((tag) => tag.id)), parameters: [] };
}

/** Builds the condition that an item has the tag of `term`, or its text, which is the one parameter. */
function buildSubstringCondition({ tagId }: ResolvedTerm, sortKeyColumn: string): string {
    const textCondition = "instr(search_text, ?)";
    return tagId === undefined ? textCondition : `(${textCondition} OR ${buildTagCondition(tagId, sortKeyColumn)})`;
}

function buildTermMatch({ text, words, tagId }: ResolvedTerm): string {
    const phrases = words?.map((word) => buildPhraseMatch(word, false)) ?? [buildPhraseMatch(text, true)];
    return `(${[...phrases, ...(tagId === undefined ? [] : [`tag_ids: ${tagId}`])].join(" OR ")})`;
}

/** Plans a search of the full-text index. A term that the index cannot match exactly is also compared as text. */
export function buildWordPlan(terms: readonly ResolvedTerm[], projectId: number | undefined): SearchPlan {
    const matches = terms.filter((term) => term.hasWord).map(buildTermMatch);
    const inexactTerms = terms.filter((term) => !term.isSingleWord || term.text.length > MAX_PHRASE_LENGTH);
    return buildMatchPlan(
        projectId === undefined ? matches : [...matches, `tag_ids: ${projectId}`],
        inexactTerms.map((term) => buildSubstringCondition(term, "item_search.rowid")),
        inexactTerms.map((term) => term.text),
    );
}

/** Plans a scan for `terms` anywhere in the text. */
export function buildSubstringPlan(terms: readonly ResolvedTerm[], projectId: number | undefined): SearchPlan {
    const source =
        projectId === undefined ? "items" : `(${buildTagProbeSql([projectId])}) CROSS JOIN items USING (sort_key)`;
    const conditions = terms.map((term) => buildSubstringCondition(term, "items.sort_key"));
    return {
        mode: "text",
        sql: `SELECT sort_key FROM ${source} WHERE ${conditions.join(" AND ")}`,
        parameters: terms.map((term) => term.text),
    };
}
