import type { Item } from "@/models/item";
import { normalizeWebLink } from "@/models/links";

import { convertItemRow, ITEM_COLUMNS, PAGE_SIZE, type ItemRow } from "./item-rows";
import { countTagsInRows, omitDueTags, type TagsRow } from "./tag-queries";
import type { Reader } from "./transaction";

/** Returns the newest item other than `excludedId` that holds the web link `url`, or null. */
export async function findItemWithLink(reader: Reader, url: string, excludedId: string | null): Promise<Item | null> {
    const [row] = await reader.query<ItemRow>(
        `SELECT ${ITEM_COLUMNS} FROM item_links CROSS JOIN items USING (sort_key)
         WHERE link = ? AND id IS NOT ? ORDER BY sort_key DESC LIMIT 1`,
        [normalizeWebLink(url), excludedId],
    );
    return row === undefined ? null : convertItemRow(row);
}

/** Lists the tags of the newest items that link to `host`, the most used first, without due tags. */
export async function listTagsForHost(reader: Reader, host: string): Promise<string[]> {
    const rows = await reader.query<TagsRow>(
        `SELECT tags FROM items WHERE sort_key IN (
             SELECT DISTINCT sort_key FROM item_links WHERE host = ? ORDER BY sort_key DESC LIMIT ${PAGE_SIZE}
         ) ORDER BY sort_key DESC`,
        [host],
    );
    return omitDueTags(countTagsInRows(rows).map((tag) => tag.name));
}
