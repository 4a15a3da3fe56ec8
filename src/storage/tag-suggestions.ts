import { parseSearchTerms, SUGGESTION_COUNT } from "@/models/search-query";
import { buildSearchText } from "@/models/search-text";
import { normalizeTagKey, type TagSummary } from "@/models/tags";

import { IN_JSON_LIST } from "./bulk-sql";
import { MAX_SORT_KEY } from "./item-rows";
import { buildSortKeyQuery, buildTagCondition, buildTagPlan, type SqlQuery, type TagGroup } from "./search-plans";
import { readTagLookup } from "./tag-groups";
import { countTagsInRows, omitDueTags, SUMMARY_COLUMNS, TAG_ORDERS, type TagsRow } from "./tag-queries";
import type { Reader } from "./transaction";

/** Appended to a prefix, it bounds the range of strings with that prefix. LIKE would scan the table. */
const MAX_CODE_POINT = "\u{10FFFF}";

/** The number of newest items that stand for a larger scope. */
const SAMPLE_ITEM_COUNT = 100;
const MAX_SCANNED_ITEM_COUNT = 1000;

/** The start of a text in which `listMentionedTags` looks, in UTF-16 code units. */
const MENTION_SOURCE_LENGTH = 2000;
const MIN_MENTION_LENGTH = 2;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const COMPOUND_WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:[-_./][\p{L}\p{M}\p{N}]+)*[+#]*/gu;

export interface SuggestionRequest {
    prefix: string;
    /** Only tags that share an item with all of these search terms are suggested. */
    requiredTags: readonly string[];
    /** Like a required tag, but matched by its key alone. */
    project?: string | null;
}

/** Builds the query for the tags that start with `prefix` and satisfy `condition`, in suggestion order. */
function buildCandidateQuery(prefix: string, condition: SqlQuery): SqlQuery {
    const select = `SELECT id, ${SUMMARY_COLUMNS} FROM tags WHERE ${condition.sql}`;
    const text = buildSearchText(prefix);
    if (text === "") {
        return { ...condition, sql: `${select} ORDER BY ${TAG_ORDERS.count}` };
    }
    return {
        sql: `${select} AND search_text >= ? AND search_text < ?
              ORDER BY key = ? DESC, search_text = ? DESC, ${TAG_ORDERS.count}`,
        parameters: [...condition.parameters, text, text + MAX_CODE_POINT, normalizeTagKey(prefix), text],
    };
}

function readCandidates(reader: Reader, prefix: string, condition: SqlQuery): Promise<TagSummary[]> {
    const { sql, parameters } = buildCandidateQuery(prefix, condition);
    return reader.query(`SELECT name, itemCount FROM (${sql} LIMIT ${SUGGESTION_COUNT})`, parameters);
}

/** Reads the tags of the newest items that satisfy all of `scope`: one row more than the sample, if there is one. */
function readSampleTags(reader: Reader, scope: readonly TagGroup[]): Promise<TagsRow[]> {
    const { sql, parameters } = buildSortKeyQuery(buildTagPlan("tags", scope), MAX_SORT_KEY, SAMPLE_ITEM_COUNT + 1);
    return reader.query(`SELECT tags FROM items WHERE sort_key IN (${sql}) ORDER BY sort_key DESC`, parameters);
}

function listTagKeys(rows: readonly TagsRow[]): string[] {
    return countTagsInRows(rows).map((tag) => normalizeTagKey(tag.name));
}

/** Returns the keys of all tags on the items of `scope`, or null when probing the candidates is faster. */
async function readScopeTagKeys(reader: Reader, scope: readonly TagGroup[]): Promise<string[] | null> {
    const sampleRows = await readSampleTags(reader, scope);
    const sampleKeys = listTagKeys(sampleRows);
    if (sampleRows.length <= SAMPLE_ITEM_COUNT) {
        return sampleKeys;
    }
    // A probe that fails reads every item of its candidate, and most do fail when the scope is small or has few tags.
    const isLarge = scope.every((group) => group.itemCount > MAX_SCANNED_ITEM_COUNT);
    if (isLarge && sampleKeys.length > SUGGESTION_COUNT) {
        return null;
    }
    const { sql, parameters } = buildSortKeyQuery(buildTagPlan("tags", scope), MAX_SORT_KEY, -1);
    return listTagKeys(await reader.query(`SELECT DISTINCT tags FROM items WHERE sort_key IN (${sql})`, parameters));
}

async function suggestTagsInScope(reader: Reader, prefix: string, scope: TagGroup[]): Promise<TagSummary[]> {
    const isOutsideScope = `id NOT IN (${scope.flatMap((group) => group.tagIds).join()})`;
    const keys = await readScopeTagKeys(reader, scope);
    if (keys !== null) {
        const sql = `${isOutsideScope} AND key ${IN_JSON_LIST}`;
        return readCandidates(reader, prefix, { sql, parameters: [JSON.stringify(keys)] });
    }

    const { sql, parameters } = buildCandidateQuery(prefix, { sql: isOutsideScope, parameters: [] });
    const probes = scope.map((group) => buildTagCondition(group.tagIds)).join(" AND ");
    // LIMIT -1 keeps the sort ahead of the probes, which then stop at the last suggestion instead of visiting every tag.
    return reader.query(
        `SELECT name, itemCount FROM (${sql} LIMIT -1) AS candidate
         WHERE EXISTS (SELECT 1 FROM item_tags AS driver WHERE driver.tag_id = candidate.id AND ${probes})
         LIMIT ${SUGGESTION_COUNT}`,
        parameters,
    );
}

/** Suggests the first 20 tags with a prefix, ignoring case and accents: an exact match first, then the most used. */
export async function suggestTags(reader: Reader, request: SuggestionRequest): Promise<TagSummary[]> {
    const { prefix, requiredTags, project = null } = request;
    const terms = parseSearchTerms(requiredTags.join(" "));
    const projects = project === null ? [] : [project];
    if (terms.length + projects.length === 0) {
        return readCandidates(reader, prefix, { sql: "true", parameters: [] });
    }
    const lookup = await readTagLookup(reader, terms, projects);
    const scope = [...terms.map(lookup.findBestTags), ...projects.map(lookup.findExactTag)];
    const isEveryTagUsed = scope.every((group): group is TagGroup => group !== null && group.tagIds.length > 0);
    return isEveryTagUsed ? suggestTagsInScope(reader, prefix, scope) : [];
}

/** Lists the stored tags that occur as words at the start of `text`, ignoring case and accents, the most used first. */
export async function listMentionedTags(reader: Reader, text: string): Promise<string[]> {
    const source = buildSearchText(text.slice(0, MENTION_SOURCE_LENGTH));
    // The compound pattern finds tags such as node.js and c++.
    const words = new Set([...(source.match(WORD_PATTERN) ?? []), ...(source.match(COMPOUND_WORD_PATTERN) ?? [])]);
    const tags = await readCandidates(reader, "", {
        sql: `search_text ${IN_JSON_LIST}`,
        parameters: [JSON.stringify([...words].filter((word) => word.length >= MIN_MENTION_LENGTH))],
    });
    return omitDueTags(tags.map((tag) => tag.name));
}

/** Lists the other tags of the newest items that carry any of `tags`, the most frequent first. */
export async function listRelatedTags(reader: Reader, tags: readonly string[]): Promise<string[]> {
    const lookup = await readTagLookup(reader, [], tags);
    const rows: TagsRow[] = [];
    for (const group of tags.map(lookup.findExactTag)) {
        if (group !== null) {
            rows.push(...(await readSampleTags(reader, [group])));
        }
    }
    const chosenKeys = new Set(tags.map(normalizeTagKey));
    const names = countTagsInRows(rows).map((tag) => tag.name);
    return omitDueTags(names.filter((name) => !chosenKeys.has(normalizeTagKey(name)))).slice(0, SUGGESTION_COUNT);
}
