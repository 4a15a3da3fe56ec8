import { processInBatches, type ProgressListener } from "@/models/batches";
import type { Item } from "@/models/item";
import { findWebLinks, getLinkHost, normalizeWebLink } from "@/models/links";
import { buildSearchText } from "@/models/search-text";

import { IN_JSON_LIST, insertRows, scanRows, type SqlRow } from "./bulk-sql";
import { countItems } from "./item-queries";
import { BATCH_SIZE, CURSOR_COLUMN } from "./item-rows";
import { createTagIndexChanges, recordTags, updateTagIndex } from "./tag-index";
import type { Transaction } from "./transaction";

/** The tables that `rebuildIndexes` computes from `items`. Triggers on `item_texts` maintain `item_search`. */
export const DERIVED_TABLES = ["tags", "item_tags", "item_links", "item_texts"];

/** Stored with the index. By default FTS5 merges 4 segments at a time, which adds a tenth to an import. */
const MERGE_OPTIONS_SQL = "INSERT INTO item_search (item_search, rank) VALUES ('automerge', 16), ('crisismerge', 32)";

const CHARACTERS_PER_WEIGHT_UNIT = 250;

/** The fields of an item that the text and link indexes hold. */
export type IndexedText = Pick<Item, "title" | "text"> & { sortKey: string };

/** A typical text weighs about 1 and a long one more, which bounds both the rows and the text in one batch. */
export function getTextWeight(text: string): number {
    return 1 + text.length / CHARACTERS_PER_WEIGHT_UNIT;
}

function buildLinkRows({ sortKey, text }: IndexedText): SqlRow[] {
    return findWebLinks(text).map((url) => ({
        sort_key: sortKey,
        link: normalizeWebLink(url),
        host: getLinkHost(url),
    }));
}

/** Adds `texts`, which are in ascending order of sort key, to the text and link indexes. */
export async function indexTexts(transaction: Transaction, texts: readonly IndexedText[]): Promise<void> {
    const textRows = texts.map(({ sortKey, title, text }) => ({
        sort_key: sortKey,
        search_text: buildSearchText(title === "" ? text : `${title}\n${text}`),
    }));
    await insertRows(transaction, "item_texts", textRows);
    // A text can hold one link twice.
    await insertRows(transaction, "item_links", texts.flatMap(buildLinkRows), "INSERT OR IGNORE");
}

/** Removes the items at `sortKeys` from the text and link indexes. */
export async function unindexTexts(transaction: Transaction, sortKeys: readonly string[]): Promise<void> {
    const parameters = [JSON.stringify(sortKeys)];
    await transaction.run(`DELETE FROM item_texts WHERE sort_key ${IN_JSON_LIST}`, parameters);
    await transaction.run(`DELETE FROM item_links WHERE sort_key ${IN_JSON_LIST}`, parameters);
}

/** Recomputes every derived table from `items`. */
export async function rebuildIndexes(transaction: Transaction, onProgress: ProgressListener): Promise<void> {
    for (const table of DERIVED_TABLES) {
        await transaction.run(`DELETE FROM ${table}`);
    }
    await transaction.run(MERGE_OPTIONS_SQL);
    const totalCount = await countItems(transaction);
    const tagChanges = createTagIndexChanges();
    let completedCount = 0;

    async function indexBatch(texts: IndexedText[]): Promise<void> {
        await indexTexts(transaction, texts);
        completedCount += texts.length;
        onProgress(completedCount, totalCount);
    }

    const source = { table: "items", columns: `${CURSOR_COLUMN}, title, text, tags`, key: "sort_key" };
    await scanRows<{ cursor: string; title: string; text: string; tags: string }>(transaction, source, (rows) => {
        rows.forEach((row) => recordTags(tagChanges.added, row.tags.split(" "), row.cursor));
        const texts = rows.map(({ cursor, title, text }) => ({ sortKey: cursor, title, text }));
        return processInBatches(texts, BATCH_SIZE, indexBatch, ({ text }) => getTextWeight(text));
    });
    await updateTagIndex(transaction, tagChanges);
}
