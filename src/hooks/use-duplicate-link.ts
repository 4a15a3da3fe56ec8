import { findWebLinks } from "@/models/links";
import { findItemWithLink } from "@/storage/link-queries";

import { useStoreQuery } from "./use-store-query";

/** Bound the work per keystroke in a long text or a long list of links. */
const MAX_SCANNED_LENGTH = 5000;
const MAX_CHECKED_LINK_COUNT = 10;

/** Returns the id of an item other than `editedItemId` that holds one of the first links of `text`, or null. */
export function useDuplicateLink(text: string, editedItemId: string | null): string | null {
    const urls = findWebLinks(text.slice(0, MAX_SCANNED_LENGTH)).slice(0, MAX_CHECKED_LINK_COUNT);
    const { data } = useStoreQuery(["duplicate-link", urls, editedItemId], async (reader) => {
        for (const url of urls) {
            const duplicate = await findItemWithLink(reader, url, editedItemId);
            if (duplicate !== null) {
                return duplicate.id;
            }
        }
        return null;
    });
    return data ?? null;
}
