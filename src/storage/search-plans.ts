import type { SearchMode } from "@/models/search-query";
import type { SqlValue } from "@/services/database";

const TRIGRAM_LENGTH = 3;

/** More trigrams would slow the index query and exclude hardly any further candidates. */
const MAX_TRIGRAM_COUNT = 12;

/** A smaller project is scanned. The trigram index would go through every match of a common word outside it. */
const MAX_SCANNED_PROJECT_SIZE = 1000;

export interface SqlQuery {
    sql: string;
    parameters: SqlValue[];
}

/** The results of a search: the union of `sources`, each of which selects `sort_key` from an index in that order. */
export interface SearchPlan {
    mode: SearchMode;
    sources: SqlQuery[];
}

/** The tags that one term names. An item satisfies the term with any of them. */
export interface TagGroup {
    tagIds: number[];
    itemCount: number;
}

/** A term of a full-text search, in the form that `buildSearchText` returns. */
export interface TextTerm {
    text: string;
    tagIds: number[];
}

export const RECENT_PLAN: SearchPlan = {
    mode: "recent",
    sources: [{ sql: "SELECT sort_key FROM items", parameters: [] }],
};

/** Builds the condition that the item in the row `driver` carries one of `tagIds`, which are ids or columns. */
export function buildTagCondition(tagIds: readonly (number | string)[]): string {
    return `EXISTS (SELECT 1 FROM item_tags WHERE tag_id IN (${tagIds.join()}) AND sort_key = driver.sort_key)`;
}

/** Plans a search for the items that satisfy all of `groups`. It reads the smallest group and probes the others. */
export function buildTagPlan(mode: SearchMode, groups: readonly TagGroup[]): SearchPlan {
    const [smallestGroup, ...otherGroups] = [...groups].sort((first, second) => first.itemCount - second.itemCount);
    const probes = otherGroups.map((group) => buildTagCondition(group.tagIds));
    const sources = (smallestGroup?.tagIds ?? []).map((tagId) => ({
        sql: `SELECT sort_key FROM item_tags AS driver WHERE ${[`tag_id = ${tagId}`, ...probes].join(" AND ")}`,
        parameters: [],
    }));
    return { mode, sources };
}

/** Returns trigrams that cover `text`, or none when it has fewer than three characters. */
function listTrigrams(text: string): string[] {
    const characters = Array.from(text);
    const lastStart = characters.length - TRIGRAM_LENGTH;
    const trigrams: string[] = [];
    for (let index = 0; lastStart >= 0 && index < characters.length; index += TRIGRAM_LENGTH) {
        const start = Math.min(index, lastStart);
        trigrams.push(characters.slice(start, start + TRIGRAM_LENGTH).join(""));
    }
    return trigrams;
}

/** Builds the FTS5 query for the texts that may contain all of `terms`. Inside quotes no character is an operator. */
function buildTrigramMatch(terms: readonly TextTerm[]): string {
    const trigrams = [...new Set(terms.flatMap((term) => listTrigrams(term.text)))].slice(0, MAX_TRIGRAM_COUNT);
    return trigrams.map((trigram) => `"${trigram.replaceAll('"', '""')}"`).join(" AND ");
}

/** Builds the rule of full-text search: each term occurs in the item's text or title, or is one of its tags. */
function buildTextCondition(terms: readonly TextTerm[], project: TagGroup | null): SqlQuery {
    const conditions = terms.map(({ tagIds }) => {
        const containsTerm = "instr(driver.search_text, ?)";
        return tagIds.length === 0 ? containsTerm : `(${containsTerm} OR ${buildTagCondition(tagIds)})`;
    });
    if (project !== null) {
        conditions.push(buildTagCondition(project.tagIds));
    }
    return { sql: conditions.join(" AND "), parameters: terms.map((term) => term.text) };
}

/** Plans a full-text search. The indexes only choose the candidates, to which `buildTextCondition` then applies. */
export function buildTextPlan(terms: readonly TextTerm[], project: TagGroup | null): SearchPlan {
    const condition = buildTextCondition(terms, project);

    function selectFromAllItems(): SqlQuery {
        return { ...condition, sql: `SELECT sort_key FROM item_texts AS driver WHERE ${condition.sql}` };
    }
    function selectFromTag(tagId: number): SqlQuery {
        const sql = `SELECT tagged.sort_key FROM item_tags AS tagged CROSS JOIN item_texts AS driver USING (sort_key)
                     WHERE tagged.tag_id = ${tagId} AND ${condition.sql}`;
        return { ...condition, sql };
    }
    function selectFromTrigrams(matchedTerms: readonly TextTerm[]): SqlQuery {
        const sql = `SELECT item_search.rowid AS sort_key
                     FROM item_search CROSS JOIN item_texts AS driver ON driver.sort_key = item_search.rowid
                     WHERE item_search MATCH ? AND ${condition.sql}`;
        return { sql, parameters: [buildTrigramMatch(matchedTerms), ...condition.parameters] };
    }

    const indexedTerms = terms.filter((term) => listTrigrams(term.text).length > 0);
    if (project !== null && (project.itemCount <= MAX_SCANNED_PROJECT_SIZE || indexedTerms.length === 0)) {
        return { mode: "text", sources: project.tagIds.map(selectFromTag) };
    }
    const textOnlyTerms = indexedTerms.filter((term) => term.tagIds.length === 0);
    if (textOnlyTerms.length > 0) {
        return { mode: "text", sources: [selectFromTrigrams(textOnlyTerms)] };
    }
    const [taggedTerm] = indexedTerms;
    if (taggedTerm !== undefined) {
        return { mode: "text", sources: [selectFromTrigrams([taggedTerm]), ...taggedTerm.tagIds.map(selectFromTag)] };
    }
    return { mode: "text", sources: [selectFromAllItems()] };
}

/** Builds the query for the greatest `limit` sort keys of `plan` below `maxSortKey`. A `limit` of -1 gives all. */
export function buildSortKeyQuery({ sources }: SearchPlan, maxSortKey: string, limit: number): SqlQuery {
    const selects = sources.map(({ sql }) => `SELECT sort_key FROM (${sql}) WHERE sort_key < CAST(? AS INTEGER)`);
    return {
        sql: `${selects.join(" UNION ")} ORDER BY sort_key DESC LIMIT ${limit}`,
        parameters: sources.flatMap(({ parameters }) => [...parameters, maxSortKey]),
    };
}
