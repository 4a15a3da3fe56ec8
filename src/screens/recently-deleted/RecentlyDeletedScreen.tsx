import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { ItemPreview } from "@/components/item/ItemPreview";
import { buildRowContent } from "@/models/row-content";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { useToday } from "@/context/today-context";
import { useConfirm } from "@/actions/use-action-menu";
import { useDeletedEntries, useDeletedEntryCount } from "@/hooks/use-deleted-entries";
import { useRunAction } from "@/hooks/use-run-action";
import { formatCount } from "@/models/text";
import { restoreEntries } from "@/storage/item-actions";
import { eraseAllEntries, eraseEntry, RETENTION_DAY_COUNT, type DeletedEntry } from "@/storage/recently-deleted";

const EXPLANATION = `Deleted notes, and versions that a sync or an import replaced, stay on this phone for ${RETENTION_DAY_COUNT} days.`;
const ERASE_WARNING = "This cannot be undone.";

function EntryRow({ entry }: { entry: DeletedEntry }): ReactNode {
    const store = useStore();
    const today = useToday();
    const runAction = useRunAction();
    const confirm = useConfirm();
    const showToast = useShowToast();
    const dayCount = differenceInCalendarDays(entry.expiresAt, today);
    const timeLeft = dayCount > 0 ? `${formatCount(dayCount, "day")} left` : "Last day";

    const caption = entry.reason === "replaced" ? `Replaced · ${timeLeft}` : timeLeft;

    async function restoreEntry(): Promise<void> {
        const [item] = await restoreEntries(store, [entry.entryId]);
        showToast({
            message: item === undefined || item.id === entry.item.id ? "Note restored" : "Restored as a separate note",
        });
    }

    async function deleteForever(): Promise<void> {
        if (
            await confirm({
                title: "Delete this note forever?",
                message: ERASE_WARNING,
                confirmLabel: "Delete note forever",
            })
        ) {
            await store.write((transaction) => eraseEntry(transaction, entry.entryId));
        }
    }

    return (
        <View testID="deleted-row" className="mx-4 mb-2 rounded-lg bg-card">
            <View className="flex-row px-3.5 py-3">
                <ItemPreview content={buildRowContent(entry.item, { caption })} />
            </View>
            <View className="flex-row flex-wrap justify-between gap-x-6 border-t border-border px-3.5">
                <TextButton label="Delete forever" color="error" onPress={() => runAction(deleteForever)} />
                <TextButton label="Restore" isStrong onPress={() => runAction(restoreEntry)} />
            </View>
        </View>
    );
}

/** Deleted and replaced notes, with Restore, Delete forever and Empty. */
export function RecentlyDeletedScreen(): ReactNode {
    const store = useStore();
    const entries = useDeletedEntries();
    const entryCount = useDeletedEntryCount();
    const runAction = useRunAction();
    const confirm = useConfirm();

    async function emptyList(): Promise<void> {
        const title = `Delete ${formatCount(entryCount, "note")} forever?`;
        if (await confirm({ title, message: ERASE_WARNING, confirmLabel: "Delete all forever" })) {
            await store.write(eraseAllEntries);
        }
    }

    return (
        <Screen
            title="Recently deleted"
            trailing={
                entryCount > 0 && (
                    <TextButton label="Empty" color="error" isInHeader onPress={() => runAction(emptyList)} />
                )
            }
        >
            <PagedList
                source={entries}
                data={entries.values}
                keyExtractor={(entry) => String(entry.entryId)}
                renderItem={({ item: entry }) => <EntryRow entry={entry} />}
                ListHeaderComponent={
                    <Text variant="meta" color="muted" className="px-4.5 pb-3">
                        {EXPLANATION}
                    </Text>
                }
                emptyState={<EmptyState icon="trash-outline" title="Nothing deleted" message={EXPLANATION} />}
            />
        </Screen>
    );
}
