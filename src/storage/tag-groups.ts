import type { SearchTerm } from "@/models/search-query";
import { normalizeTagKey } from "@/models/tags";

import { IN_JSON_LIST } from "./bulk-sql";
import type { TagGroup } from "./search-plans";
import type { Reader } from "./transaction";

type TermKeys = Pick<SearchTerm, "key" | "text">;

interface StoredTag {
    id: number;
    key: string;
    searchText: string;
    itemCount: number;
}

/** The stored tags that the terms of one query may name. */
export interface TagLookup {
    /** The tag with the key of `name`, or null when no item carries it. */
    findExactTag(name: string): TagGroup | null;
    /** The tags that equal `term` when accents are ignored. */
    findSimilarTags(term: TermKeys): TagGroup;
    /** The tag with the key of `term`, or else the similar ones. */
    findBestTags(term: TermKeys): TagGroup;
}

function buildTagGroup(tags: readonly StoredTag[]): TagGroup {
    return { tagIds: tags.map((tag) => tag.id), itemCount: tags.reduce((sum, tag) => sum + tag.itemCount, 0) };
}

/** Reads, in one query, the tags that `terms` may name and those in `exactNames`. */
export async function readTagLookup(
    reader: Reader,
    terms: readonly TermKeys[],
    exactNames: readonly string[],
): Promise<TagLookup> {
    const keys = [...terms.map((term) => term.key), ...exactNames.map(normalizeTagKey)];
    const tags = await reader.query<StoredTag>(
        `SELECT id, key, search_text AS searchText, item_count AS itemCount FROM tags
         WHERE key ${IN_JSON_LIST} OR search_text ${IN_JSON_LIST}`,
        [JSON.stringify(keys), JSON.stringify(terms.map((term) => term.text))],
    );

    function findByKey(key: string): TagGroup | null {
        const tag = tags.find((candidate) => candidate.key === key);
        return tag === undefined ? null : buildTagGroup([tag]);
    }
    function findSimilarTags({ key, text }: TermKeys): TagGroup {
        return buildTagGroup(tags.filter((tag) => tag.key === key || tag.searchText === text));
    }
    return {
        findExactTag: (name) => findByKey(normalizeTagKey(name)),
        findSimilarTags,
        findBestTags: (term) => findByKey(term.key) ?? findSimilarTags(term),
    };
}
