import { normalizeTagKey, parseTags } from "@/models/tags";
import { buildSearchText } from "@/models/search-text";

const countWhere = (values, predicate) => values.filter(predicate).length;
const compareBytes = (first, second) => Buffer.compare(Buffer.from(first), Buffer.from(second));
const hasTag = (item, tag) => item.tags.some((name) => normalizeTagKey(name) === normalizeTagKey(tag));
const splitWords = (text) => buildSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function hasWords(item, term, isPrefix) {
    const phrase = splitWords(term).join(" ");
    return phrase === "" || ` ${splitWords(item.text).join(" ")} `.includes(` ${phrase}${isPrefix ? "" : " "}`);
}

function hasSubstring(item, term) {
    return buildSearchText(item.text).includes(buildSearchText(term).trim());
}

/** The search rules as plain filters over an array, most recently updated first. */
export class SearchModel {
    items = [];
    /** The spellings in use, in the order in which they came into use. */
    spellings = [];

    saveItem(item) {
        this.items = [item, ...this.items.filter(({ id }) => id !== item.id)];
        this.updateSpellings();
    }

    deleteItem(deletedId) {
        this.items = this.items.filter(({ id }) => id !== deletedId);
        this.updateSpellings();
    }

    updateSpellings() {
        const names = this.items.flatMap((item) => item.tags);
        this.spellings = [...new Set([...this.spellings, ...names])].filter((name) => names.includes(name));
    }

    /** Returns the tags, the most used first. */
    listTags() {
        return parseTags(this.spellings.join(" "))
            .map((name) => ({ name, itemCount: countWhere(this.items, (item) => hasTag(item, name)) }))
            .sort(
                (first, second) =>
                    second.itemCount - first.itemCount ||
                    compareBytes(buildSearchText(first.name), buildSearchText(second.name)) ||
                    compareBytes(normalizeTagKey(first.name), normalizeTagKey(second.name)),
            );
    }

    suggestTags({ prefix, requiredTags }) {
        const key = normalizeTagKey(prefix);
        const scope = this.items.filter((item) => requiredTags.every((tag) => hasTag(item, tag)));
        const isExact = (tag) => Number(normalizeTagKey(tag.name) === key);
        return this.listTags()
            .filter(({ name }) => normalizeTagKey(name).startsWith(key) && !hasTag({ tags: requiredTags }, name))
            .filter(({ name }) => scope.some((item) => hasTag(item, name)))
            .sort((first, second) => isExact(second) - isExact(first))
            .slice(0, 20);
    }

    searchItems({ query, project, isTextSearch }) {
        const terms = parseTags(query);
        const scope = this.items.filter((item) => project === null || hasTag(item, project));
        if (terms.length === 0) {
            return { mode: "recent", ids: scope.slice(0, 50).map((item) => item.id) };
        }
        const findIds = (hasText) =>
            scope
                .filter((item) => terms.every((term) => hasTag(item, term) || hasText(item, term)))
                .map(({ id }) => id);
        const tagIds = isTextSearch ? [] : findIds(() => false);
        if (tagIds.length > 0) {
            return { mode: "tags", ids: tagIds };
        }
        const wordIds = findIds(
            (item, term) => hasWords(item, term, term === terms.at(-1)) && hasSubstring(item, term),
        );
        return { mode: "text", ids: wordIds.length > 0 ? wordIds : findIds(hasSubstring) };
    }
}
