import type { ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { useStoreQuery } from "@/hooks/use-store-query";
import type { Item } from "@/models/item";
import { findItemWithLink } from "@/storage/link-queries";

/** Bounds the lookups per keystroke in a long list of links. */
const MAX_CHECKED_LINK_COUNT = 10;

interface DuplicateLinkNoticeProps {
    /** The web links in the draft. */
    links: readonly string[];
    /** The item being edited, which does not count as a duplicate of itself. */
    item: Item | null;
    onOpen(itemId: string): void;
}

/** Says when another item already holds one of `links`. */
export function DuplicateLinkNotice({ links, item, onOpen }: DuplicateLinkNoticeProps): ReactNode {
    const urls = links.slice(0, MAX_CHECKED_LINK_COUNT);
    const itemId = item?.id ?? null;
    const { data: duplicateId } = useStoreQuery(["duplicate-link", urls, itemId], async (reader) => {
        for (const url of urls) {
            const duplicate = await findItemWithLink(reader, url, itemId);
            if (duplicate !== null) {
                return duplicate.id;
            }
        }
        return null;
    });

    if (!duplicateId) {
        return null;
    }
    return (
        <View className="pt-2">
            <Notice
                icon="link-outline"
                tone="accent"
                message="You already saved this link."
                action={{ label: "Open", onPress: () => onOpen(duplicateId) }}
            />
        </View>
    );
}
