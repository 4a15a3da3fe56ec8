import type { ReactNode } from "react";

import { useConfirm } from "@/actions/use-action-menu";
import { useItemActions } from "@/actions/use-item-actions";
import { useScreenProtection } from "@/actions/use-screen-protection";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useHistoryActions, useHistoryEntry, useMarkedEntry, type OpenedEntry } from "@/hooks/use-history";
import { useRunAction } from "@/hooks/use-run-action";
import { useStackNavigation, type StackScreenProps } from "@/routing/routes";

import { EntryContent } from "./EntryContent";

const TITLES = { deleted: "Deleted note", earlier: "Earlier version" };

function EntryView({ title, entry }: { title: string; entry: OpenedEntry }): ReactNode {
    const { item, currentItem } = entry;
    const navigation = useStackNavigation();
    const runAction = useRunAction();
    const actions = useHistoryActions(useConfirm());
    const { copyItem } = useItemActions();
    const version = useMarkedEntry(entry);
    useScreenProtection(item.locked && version !== null);

    async function restoreEntry(): Promise<void> {
        if (await actions.restoreEntry(entry)) {
            // A restored version shows on its note, which is under the list of versions.
            navigation.pop(currentItem === null ? 1 : 2);
        }
    }

    async function eraseEntry(): Promise<void> {
        if (await actions.eraseEntry(entry)) {
            navigation.goBack();
        }
    }

    return (
        <Screen
            title={title}
            trailing={
                <IconButton
                    icon="trash-outline"
                    label="Delete forever"
                    color="error"
                    onPress={() => runAction(eraseEntry)}
                />
            }
            footer={
                <>
                    <Button
                        label="Restore"
                        icon="arrow-undo-outline"
                        className="grow-3"
                        onPress={() => runAction(restoreEntry)}
                    />
                    <Button
                        label="Copy"
                        icon="copy-outline"
                        variant="secondary"
                        className="grow"
                        onPress={() => copyItem(item)}
                    />
                </>
            }
        >
            <EntryContent entry={entry} version={version} />
        </Screen>
    );
}

/** One deleted note or earlier version, to read before it is restored or deleted forever. */
export function HistoryEntryScreen({ navigation, route }: StackScreenProps<"HistoryEntry">): ReactNode {
    const { kind, entryId } = route.params;
    const { data: entry, error, refetch } = useHistoryEntry(kind, entryId);

    function renderStatus(): ReactNode {
        if (error !== null) {
            return <ErrorState error={error} onRetry={() => void refetch()} />;
        }
        if (entry === undefined) {
            return <Skeleton rowCount={1} />;
        }
        return (
            <EmptyState
                icon="time-outline"
                title="No longer here"
                message="It was restored, deleted forever, or its time ran out."
            >
                <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
            </EmptyState>
        );
    }

    if (entry && error === null) {
        return <EntryView title={TITLES[kind]} entry={entry} />;
    }
    return <Screen title={TITLES[kind]}>{renderStatus()}</Screen>;
}
