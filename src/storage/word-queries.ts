import { MAX_CODE_POINT } from "./item-rows";
import type { Reader } from "./transaction";

const MAX_WORD_COUNT = 32;

/**
 * Returns `prefix` and the indexed words that start with it, or null when there are too many to list.
 * FTS5 reads every occurrence of a prefix before it returns a row, but reads those of whole words on demand.
 */
export async function expandWordPrefix(reader: Reader, prefix: string): Promise<string[] | null> {
    // Each step seeks past the previous word, because reading on would visit each of its occurrences.
    const rows = await reader.query<{ word: string }>(
        `WITH RECURSIVE words (word) AS (
             SELECT ? UNION ALL
             SELECT (SELECT term FROM item_search_words WHERE term >= word || char(1) AND term <= ? LIMIT 1)
             FROM words WHERE word IS NOT NULL
         ) SELECT word FROM words WHERE word IS NOT NULL LIMIT ${MAX_WORD_COUNT + 1}`,
        [prefix, prefix + MAX_CODE_POINT],
    );
    return rows.length > MAX_WORD_COUNT ? null : rows.map((row) => row.word);
}
