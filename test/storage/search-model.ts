import { normalizeTagKey, parseTags } from "@/models/tags";
import { buildSearchText } from "@/models/search-text";

const countWhere = (values, predicate) => values.filter(predicate).length;
const compareBytes = (first, second) => Buffer.compare(Buffer.from(first), Buffer.from(second));
const hasTag = (item, tag) => item.tags.some((name) => normalizeTagKey(name) === normalizeTagKey(tag));
const isSimilar = (first, second) => buildSearchText(first) === buildSearchText(second);
const hasSimilarTag = (item, term) => item.tags.some((name) => isSimilar(name, term));
const containsTerm = (item, term) => buildSearchText(`${item.title}\n${item.text}`).includes(buildSearchText(term));

/** The search rules as plain filters over an array, most recently updated first. */
export class SearchModel {
    items = [];
    /** The spellings in use, in the order in which they came into use. */
    spellings = [];

    saveItem(item) {
        this.items = [item, ...this.items.filter(({ id }) => id !== item.id)];
        this.updateSpellings();
    }

    /** A tag change keeps the item in its position. */
    replaceItem(item) {
        this.items = this.items.map((stored) => (stored.id === item.id ? item : stored));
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

    /** A term names the tag with its key or, when there is none, every tag that differs only in accents. */
    matchesTag(item, term) {
        return hasTag({ tags: this.spellings }, term) ? hasTag(item, term) : hasSimilarTag(item, term);
    }

    suggestTags({ prefix, requiredTags }) {
        const scope = this.items.filter((item) => requiredTags.every((term) => this.matchesTag(item, term)));
        const isRequired = (name) => requiredTags.some((term) => this.matchesTag({ tags: [name] }, term));
        const getRank = ({ name }) => Number(hasTag({ tags: [name] }, prefix)) + Number(isSimilar(name, prefix));
        return this.listTags()
            .filter(({ name }) => buildSearchText(name).startsWith(buildSearchText(prefix)) && !isRequired(name))
            .filter(({ name }) => scope.some((item) => hasTag(item, name)))
            .sort((first, second) => getRank(second) - getRank(first))
            .slice(0, 20);
    }

    searchItems({ query, project, isTextSearch }) {
        const terms = parseTags(query);
        const scope = this.items.filter((item) => project === null || hasTag(item, project));
        if (terms.length === 0) {
            return { mode: "recent", ids: scope.slice(0, 50).map((item) => item.id) };
        }
        const findIds = (matchesTerm) =>
            scope.filter((item) => terms.every((term) => matchesTerm(item, term))).map(({ id }) => id);
        const tagIds = isTextSearch ? [] : findIds((item, term) => this.matchesTag(item, term));
        if (tagIds.length > 0) {
            return { mode: "tags", ids: tagIds };
        }
        return { mode: "text", ids: findIds((item, term) => hasSimilarTag(item, term) || containsTerm(item, term)) };
    }
}
