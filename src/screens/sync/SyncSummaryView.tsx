import type { ReactNode } from "react";
import { View } from "react-native";

import { useItemActions } from "@/actions/use-item-actions";
import { ConflictNotice } from "@/components/ConflictNotice";
import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { Touchable } from "@/components/controls/Touchable";
import { ItemPreview } from "@/components/item/ItemPreview";
import { OtherPasswordsNotice } from "@/components/lock/OtherPasswordsNotice";
import { CountTable, type Count } from "@/components/ui/CountTable";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { useConflictItems } from "@/hooks/use-conflicts";
import { useSyncVerdict, useUnlockedItems } from "@/hooks/use-sync-state";
import { buildRowContent } from "@/models/row-content";
import { useStackNavigation } from "@/routing/routes";
import type { SyncCounts, SyncSummary } from "@/sync/sync-state";
import { listSyncCounts } from "@/sync/sync-text";

function listCounts(counts: SyncCounts): Count[] {
    return listSyncCounts(counts).map((row) => ({ ...row, isAlwaysShown: true }));
}

/** The first few notes that have a conflict. Each opens the review. */
function ConflictItems(): ReactNode {
    const navigation = useStackNavigation();
    const conflicts = useConflictItems();
    if (conflicts.length === 0) {
        return null;
    }
    return (
        <RowGroup>
            {conflicts.map(({ entryId, item }) => (
                <Touchable
                    key={entryId}
                    onPress={() => navigation.navigate("Conflicts", { entryId })}
                    className="flex-row px-3.5 py-3"
                >
                    <ItemPreview content={buildRowContent(item, {})} />
                </Touchable>
            ))}
        </RowGroup>
    );
}

/** The items whose lock the sync removed, each until it is locked again. */
function UnlockedItems({ summary }: { summary: SyncSummary }): ReactNode {
    const actions = useItemActions();
    const items = useUnlockedItems(summary);
    if (items.length === 0) {
        return null;
    }
    return (
        <RowGroup label="No longer locked">
            {items.map((item) => (
                <View key={item.id} className="px-3.5 pt-3">
                    <Touchable onPress={() => actions.openItem(item)} className="flex-row">
                        <ItemPreview content={buildRowContent(item, {})} />
                    </Touchable>
                    <View className="items-end">
                        <TextButton label="Lock again" color="lock" onPress={() => actions.toggleLock(item)} />
                    </View>
                </View>
            ))}
        </RowGroup>
    );
}

/** What a finished sync changed on each device, after what needs attention. */
export function SyncSummaryView({ summary, onRestart }: { summary: SyncSummary; onRestart(): void }): ReactNode {
    const navigation = useStackNavigation();
    const { isInSync, title, message, peerMessages } = useSyncVerdict(summary);
    return (
        <ScrollContent>
            <View className="items-center gap-3 pt-6 pb-4">
                <IconTile name={isInSync ? "checkmark" : "sync-outline"} tone={isInSync ? "success" : "due"} isLarge />
                <Text variant="title" role="heading" className="text-center">
                    {title}
                </Text>
            </View>
            <View className="gap-2">
                {message !== null && (
                    <Notice
                        icon="warning-outline"
                        tone="due"
                        message={message}
                        action={{ label: "Sync again", onPress: onRestart }}
                    />
                )}
                <ConflictNotice />
                <ConflictItems />
                {peerMessages.map((peerMessage) => (
                    <Notice key={peerMessage} icon="information-circle-outline" tone="accent" message={peerMessage} />
                ))}
                <OtherPasswordsNotice />
            </View>
            <UnlockedItems summary={summary} />
            <CountTable label="On this device" counts={listCounts(summary)} />
            {summary.peerCounts !== null && (
                <CountTable label="On the other device" counts={listCounts(summary.peerCounts)} />
            )}
            <Button label="Done" className="mt-5" onPress={() => navigation.goBack()} />
        </ScrollContent>
    );
}
