import { parseDueTag } from "@/models/due";
import { findWebLinks, getLinkHost } from "@/models/links";
import { parsePartialQuery, SUGGESTION_COUNT } from "@/models/search-query";
import { includesTag, isSameTag, PINNED_TAG, removeDuplicateTags } from "@/models/tags";
import { listTagsForHost } from "@/storage/link-queries";
import { listRecentTags } from "@/storage/tag-queries";
import { listMentionedTags, listRelatedTags, suggestTags } from "@/storage/tag-suggestions";
import type { Reader } from "@/storage/transaction";

import { useStoreQuery } from "./use-store-query";

/** Typing further into a long text then starts no query. */
const MAX_SOURCE_TEXT_LENGTH = 2000;

export interface Suggestion {
    name: string;
    /** Absent where the tag's total would not be the number of results. */
    itemCount?: number;
}

async function listCompletions(reader: Reader, prefix: string): Promise<Suggestion[]> {
    const tags = await suggestTags(reader, { prefix, requiredTags: [] });
    // Typing "d" should not fill the row with months.
    return tags.filter((tag) => prefix.includes(":") || parseDueTag(tag.name) === null);
}

/** Lists the tags that `text` mentions, then those of its link's site. */
async function listTextTags(reader: Reader, text: string): Promise<string[]> {
    const [link] = findWebLinks(text);
    const host = link === undefined ? null : getLinkHost(link);
    const hostTags = host === null ? [] : await listTagsForHost(reader, host);
    return [...(await listMentionedTags(reader, text)), ...hostTags];
}

/** Lists the tags that go with `chosenTags`, then recent ones. */
async function listCompanionTags(reader: Reader, chosenTags: readonly string[]): Promise<string[]> {
    const tags = [...(await listRelatedTags(reader, chosenTags)), ...(await listRecentTags(reader))];
    // A pin says nothing about a note's subject.
    return tags.filter((tag) => !isSameTag(tag, PINNED_TAG));
}

/**
 * Suggests tags to add to `chosenTags`. While a tag is being typed, they are its completions. Otherwise they come from
 * `itemText`, from `chosenTags`, and from recent items, in that order.
 */
export function useTagSuggestions(typedText: string, chosenTags: readonly string[] = [], itemText = ""): Suggestion[] {
    const { prefix } = parsePartialQuery(typedText);
    const sourceText = itemText.slice(0, MAX_SOURCE_TEXT_LENGTH);
    const { data: completions = [] } = useStoreQuery(["tag-completions", prefix], async (reader) =>
        prefix === "" ? [] : listCompletions(reader, prefix),
    );
    const { data: textTags = [] } = useStoreQuery(["text-tags", sourceText], (reader) =>
        listTextTags(reader, sourceText),
    );
    const { data: companionTags = [] } = useStoreQuery(["companion-tags", chosenTags], (reader) =>
        listCompanionTags(reader, chosenTags),
    );
    const suggestions =
        prefix === "" ? removeDuplicateTags([...textTags, ...companionTags]).map((name) => ({ name })) : completions;
    return suggestions.filter(({ name }) => !includesTag(chosenTags, name)).slice(0, SUGGESTION_COUNT);
}
