import type { ReactNode } from "react";
import { View } from "react-native";

import { ItemTileView } from "@/components/item/ItemTileView";
import { MaskedText } from "@/components/item/MaskedText";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { ItemKind, ItemSummary } from "@/models/item-summary";
import { buildItemTile } from "@/models/item-tile";

interface ItemHeadingProps {
    summary: ItemSummary;
    isMasked: boolean;
    onReveal(): void;
}

/** The kinds whose text has no heading of its own. */
const KIND_CAPTIONS: Partial<Record<ItemKind, string>> = { command: "Command", path: "Path" };

/** What stands above an item's text: a locked item's title, a link's site, or the name of its kind. */
export function ItemHeading({ summary, isMasked, onReveal }: ItemHeadingProps): ReactNode {
    if (summary.kind === "locked") {
        return (
            <View className="gap-3.5 px-4 pb-2">
                <View className="flex-row items-center gap-3">
                    <IconTile name={isMasked ? "lock-closed" : "lock-open"} tone="lock" />
                    <Text variant="title" role="heading" className="flex-1">
                        {summary.title}
                    </Text>
                </View>
                {isMasked && <MaskedText message="This note is locked." onUnlock={onReveal} />}
            </View>
        );
    }
    const caption = summary.link?.host ?? KIND_CAPTIONS[summary.kind];
    if (caption === undefined) {
        return null;
    }
    return (
        <View className="flex-row items-center gap-2.5 px-4 pb-2.5">
            <ItemTileView tile={buildItemTile(summary)} />
            <Text variant="smallMedium" color="muted" numberOfLines={1} className="flex-1">
                {caption}
            </Text>
        </View>
    );
}
