import type { ReactNode } from "react";
import { View } from "react-native";

import { useConfirm } from "@/actions/use-action-menu";
import { TextButton } from "@/components/controls/TextButton";
import { Touchable } from "@/components/controls/Touchable";
import { ItemPreview } from "@/components/item/ItemPreview";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useDateFormatter } from "@/context/today-context";
import { useDeletedEntries, useDeletedEntryCount } from "@/hooks/use-deleted-entries";
import { useDescribeTimeLeft, useHistoryActions, type HistoryActions } from "@/hooks/use-history";
import { useRunAction } from "@/hooks/use-run-action";
import { RECENTLY_DELETED_EXPLANATION, type HistoryEntry } from "@/models/history";
import { buildRowContent, describeRow } from "@/models/row-content";
import { useStackNavigation } from "@/routing/routes";

function EntryRow({ entry, actions }: { entry: HistoryEntry; actions: HistoryActions }): ReactNode {
    const navigation = useStackNavigation();
    const dates = useDateFormatter();
    const describeTimeLeft = useDescribeTimeLeft();
    const runAction = useRunAction();
    const content = buildRowContent(entry.item, { caption: describeTimeLeft(entry) });
    const openedEntry = { ...entry, currentItem: null };

    return (
        <View testID="deleted-row" className="mx-4 mb-2 rounded-lg bg-card">
            <Touchable
                aria-label={describeRow(content, dates)}
                onPress={() => navigation.navigate("HistoryEntry", { kind: "deleted", entryId: entry.entryId })}
                className="flex-row px-3.5 py-3"
            >
                <ItemPreview content={content} />
            </Touchable>
            <View className="flex-row flex-wrap justify-between gap-x-6 border-t border-border px-3.5">
                <TextButton
                    label="Delete forever"
                    color="error"
                    onPress={() => runAction(() => actions.eraseEntry(openedEntry))}
                />
                <TextButton
                    label="Restore"
                    isStrong
                    onPress={() => runAction(() => actions.restoreEntry(openedEntry))}
                />
            </View>
        </View>
    );
}

/** Deleted notes, with Restore, Delete forever and Empty. A tap opens one to read. */
export function RecentlyDeletedScreen(): ReactNode {
    const entries = useDeletedEntries();
    const entryCount = useDeletedEntryCount();
    const runAction = useRunAction();
    const actions = useHistoryActions(useConfirm());

    return (
        <Screen
            title="Recently deleted"
            trailing={
                entryCount > 0 && (
                    <TextButton
                        label="Empty"
                        color="error"
                        isInHeader
                        onPress={() => runAction(() => actions.emptyRecentlyDeleted(entryCount))}
                    />
                )
            }
        >
            <PagedList
                source={entries}
                data={entries.values}
                keyExtractor={(entry) => String(entry.entryId)}
                renderItem={({ item: entry }) => <EntryRow entry={entry} actions={actions} />}
                ListHeaderComponent={
                    <Text variant="meta" color="muted" className="px-4.5 pb-3">
                        {RECENTLY_DELETED_EXPLANATION}
                    </Text>
                }
                emptyState={
                    <EmptyState icon="trash-outline" title="Nothing deleted" message={RECENTLY_DELETED_EXPLANATION} />
                }
            />
        </Screen>
    );
}
