import type { SearchMode, SearchTerm } from "@/models/search-query";
import type { SqlValue } from "@/services/database";

import { buildTagCondition, type StoredTag } from "./tag-queries";

/** One way to find matching items: a query that selects their `sort_key` and can be read in that order. */
export interface SearchPlan {
    mode: SearchMode;
    sql: string;
    parameters: SqlValue[];
}

/** A term with the id of the tag that it names, if that tag exists. */
export interface ResolvedTerm extends SearchTerm {
    tagId: number | undefined;
}

export const ALL_ITEMS_PLAN: SearchPlan = { mode: "recent", sql: "SELECT sort_key FROM items", parameters: [] };

/** Quotes `text` as an FTS5 phrase, inside which no character is an operator. */
export function quotePhrase(text: string): string {
    return `"${text.replaceAll('"', '""')}"`;
}

/** Plans a search for the items that carry all of `tags`. The first tag, the least used, drives it. */
export function buildTagPlan(mode: SearchMode, tags: readonly StoredTag[]): SearchPlan {
    const conditions = tags.map((tag, index) =>
        index === 0 ? `tag_id = ${tag.id}` : buildTagCondition(tag.id, "driver.sort_key"),
    );
    return { mode, sql: `SELECT sort_key FROM item_tags AS driver WHERE ${conditions.join(" AND ")}`, parameters: [] };
}

function buildTextPlan(matches: string[], substringTerms: ResolvedTerm[], projectId: number | undefined): SearchPlan {
    const allMatches = projectId === undefined ? matches : [...matches, `tag_ids: ${projectId}`];
    const conditions = substringTerms.map(({ tagId }) =>
        tagId === undefined
            ? "instr(search_text, ?)"
            : `(instr(search_text, ?) OR ${buildTagCondition(tagId, "item_search.rowid")})`,
    );
    const parameters = substringTerms.map((term) => term.text);
    if (allMatches.length > 0) {
        conditions.push("item_search MATCH ?");
        parameters.push(allMatches.join(" AND "));
    }
    return {
        mode: "text",
        sql: `SELECT rowid AS sort_key FROM item_search WHERE ${conditions.join(" AND ")}`,
        parameters,
    };
}

/** Plans a search of the full-text index. Terms with punctuation, which the index drops, are also compared exactly. */
export function buildWordPlan(terms: ResolvedTerm[], projectId: number | undefined): SearchPlan {
    const matches = terms
        .filter((term) => term.hasWord)
        .map((term) => {
            const phrase = `search_text: ${quotePhrase(term.text)}${term === terms.at(-1) ? "*" : ""}`;
            return term.tagId === undefined ? phrase : `(${phrase} OR tag_ids: ${term.tagId})`;
        });
    return buildTextPlan(
        matches,
        terms.filter((term) => !term.isSingleWord),
        projectId,
    );
}

/** Plans a scan for `terms` anywhere in the text. */
export function buildSubstringPlan(terms: ResolvedTerm[], projectId: number | undefined): SearchPlan {
    return buildTextPlan([], terms, projectId);
}
