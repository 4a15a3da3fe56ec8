import { parseDueTag } from "@/models/due";
import type { Item } from "@/models/item";
import { findLinks, getLinkHost, normalizeWebLink } from "@/models/links";
import { buildSearchText } from "@/models/search-text";
import { removeDuplicateTags } from "@/models/tags";

import { MAX_SORT_KEY } from "./item-rows";
import { readSearchPage, type SearchCursor } from "./search";
import { buildMatchPlan, buildPhraseMatch } from "./search-plans";
import type { Reader } from "./transaction";

/** What can precede the host in a link. Without this check, links to subdomains would fill the page. */
const HOST_PREFIXES = ["//", "//www.", "@", "@www."];

/** The full-text index finds the candidates, so links need no table of their own. */
function buildLinkCursor(linkStart: string): SearchCursor {
    const text = buildSearchText(linkStart);
    const startCondition = `(${HOST_PREFIXES.map(() => "instr(search_text, ?)").join(" OR ")})`;
    const plan = buildMatchPlan(
        [buildPhraseMatch(text, false)],
        [startCondition],
        HOST_PREFIXES.map((prefix) => prefix + text),
    );
    return { plan, sortKey: MAX_SORT_KEY };
}

/** Returns the newest item other than `excludedId` that holds the web link `url`, or null. */
export async function findItemWithLink(reader: Reader, url: string, excludedId: string | null): Promise<Item | null> {
    const normalizedLink = normalizeWebLink(url);
    let cursor: SearchCursor | null = buildLinkCursor(normalizedLink);
    while (cursor !== null) {
        const page = await readSearchPage(reader, cursor);
        const match = page.values.find(
            (item) =>
                item.id !== excludedId &&
                findLinks(item.text).some((link) => normalizeWebLink(link.url) === normalizedLink),
        );
        if (match !== undefined) {
            return match;
        }
        cursor = page.nextCursor;
    }
    return null;
}

/** Lists the tags of the newest items that link to `host`, the most used first, without due tags. */
export async function listTagsForHost(reader: Reader, host: string): Promise<string[]> {
    const page = await readSearchPage(reader, buildLinkCursor(host));
    const counts = new Map<string, number>();
    for (const item of page.values) {
        if (findLinks(item.text).some((link) => getLinkHost(link.url) === host)) {
            item.tags.forEach((tag) => counts.set(tag, (counts.get(tag) ?? 0) + 1));
        }
    }
    const tags = [...counts].sort((first, second) => second[1] - first[1]).map(([tag]) => tag);
    return removeDuplicateTags(tags).filter((tag) => parseDueTag(tag) === null);
}
