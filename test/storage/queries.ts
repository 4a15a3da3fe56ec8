import { buildItem, formatTimestamp } from "@/models/item";
import { listDeletedEntries } from "@/storage/history-queries";
import { readSearchPage, searchItems } from "@/storage/search";
import { listTags } from "@/storage/tag-queries";
import { writeItems } from "@/storage/write-items";

/** Follows the cursors of `readPage(reader, cursor)` and returns the values of all pages. */
export function readAllPages(store, readPage) {
    return store.read(async (reader) => {
        const values = [];
        let cursor = null;
        do {
            const page = await readPage(reader, cursor);
            values.push(...page.values);
            cursor = page.nextCursor;
        } while (cursor !== null);
        return values;
    });
}

/** Returns the first page of a search. */
export function searchFirstPage(store, query, options = {}) {
    return store.read((reader) => searchItems(reader, { query, project: null, ...options }));
}

/** Returns the items on all pages of a search. */
export function searchAllItems(store, query, options = {}) {
    return readAllPages(store, (reader, cursor) =>
        cursor === null ? searchItems(reader, { query, project: null, ...options }) : readSearchPage(reader, cursor),
    );
}

/** Returns the texts on all pages of a search. */
export async function searchTexts(store, query, options = {}) {
    return (await searchAllItems(store, query, options)).map((item) => item.text);
}

/** Returns every tag with its count. */
export function listAllTags(store, { filter = "", order = "name" } = {}) {
    return readAllPages(store, (reader, cursor) => listTags(reader, { filter, order }, cursor));
}

/** Returns every Recently deleted entry, the most recently removed first. */
export function listAllEntries(store) {
    return readAllPages(store, listDeletedEntries);
}

/** Stores `count` items in one transaction, all at the clock's time. `describeItem(index)` gives `[text, tags]`. */
export async function addManyItems(store, count, describeItem) {
    const items = Array.from({ length: count }, (_, index) => {
        const [text, tags] = describeItem(index);
        const content = { text, tags: tags.split(" "), cipher: null };
        return buildItem(store.crypto.createUuid(), content, formatTimestamp(store.clock.getNow()));
    });
    await store.write((transaction) => writeItems(transaction, items));
    store.clock.advance(1000);
    return items;
}

/** Stores `items` as a sync or an import does. */
export function mergeVersions(store, ...items) {
    return store.write((transaction) => writeItems(transaction, items, { isMerge: true }));
}
