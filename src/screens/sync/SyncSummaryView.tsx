import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { ItemPreview } from "@/components/item/ItemPreview";
import { buildRowContent } from "@/models/row-content";
import { CountTable, type Count } from "@/components/ui/CountTable";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { useItemActions } from "@/actions/use-item-actions";
import { useStoreQuery } from "@/hooks/use-store-query";
import { useStackNavigation } from "@/routing/routes";
import { readLiveItems } from "@/storage/item-queries";
import type { SyncCounts, SyncSummary } from "@/sync/sync-state";

function listCounts(counts: SyncCounts): Count[] {
    return [
        { label: "Added", count: counts.addedCount, isAlwaysShown: true },
        { label: "Updated", count: counts.updatedCount, isAlwaysShown: true },
        { label: "Unchanged", count: counts.unchangedCount, isAlwaysShown: true },
        { label: "Deleted", count: counts.deletedCount },
        { label: "Older versions kept in Recently deleted", count: counts.replacedCount },
        { label: "Now locked", count: counts.lockedCount },
    ];
}

/** The items whose lock the sync removed, each until it is locked again. */
function UnlockedItems({ itemIds }: { itemIds: readonly string[] }): ReactNode {
    const actions = useItemActions();
    const { data = [] } = useStoreQuery(["items", itemIds], (reader) => readLiveItems(reader, itemIds));
    const items = data.filter((item) => !item.locked);
    if (items.length === 0) {
        return null;
    }
    return (
        <RowGroup label="No longer locked">
            {items.map((item) => (
                <View key={item.id} className="flex-row items-center gap-3 px-3.5 py-3">
                    <ItemPreview content={buildRowContent(item, {})} />
                    <TextButton label="Lock again" color="lock" onPress={() => actions.toggleLock(item)} />
                </View>
            ))}
        </RowGroup>
    );
}

/** What a finished sync changed on each phone. */
export function SyncSummaryView({ summary }: { summary: SyncSummary }): ReactNode {
    const navigation = useStackNavigation();
    const { peerCounts } = summary;
    return (
        <ScrollContent>
            <View className="items-center gap-3 pt-6 pb-2">
                <IconTile name="checkmark" tone="success" isLarge />
                <Text variant="title" role="heading" className="text-center">
                    {peerCounts === null ? "This phone is up to date" : "Both phones are in sync"}
                </Text>
            </View>
            {peerCounts === null && (
                <Notice
                    icon="warning-outline"
                    tone="due"
                    message="The other phone did not confirm. Sync once more to be sure."
                />
            )}
            <UnlockedItems itemIds={summary.unlockedItemIds} />
            <CountTable label="On this phone" counts={listCounts(summary)} />
            {peerCounts !== null && (
                <CountTable label="On the other phone" counts={listCounts(peerCounts).filter((row) => row.count > 0)} />
            )}
            <Button label="Done" className="mt-5" onPress={() => navigation.goBack()} />
        </ScrollContent>
    );
}
