import type { ReactNode } from "react";
import { View } from "react-native";

import { useConfirm } from "@/actions/use-action-menu";
import { useItemActions } from "@/actions/use-item-actions";
import { useScreenProtection } from "@/actions/use-screen-protection";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { MaskedVersionCard, VersionCard } from "@/components/history/VersionCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useDateFormatter } from "@/context/today-context";
import {
    useDescribeTimeLeft,
    useHistoryActions,
    useHistoryEntry,
    useMarkedEntry,
    type OpenedEntry,
} from "@/hooks/use-history";
import { useRevealVersion } from "@/hooks/use-reveal-version";
import { useRunAction } from "@/hooks/use-run-action";
import { useStackNavigation, type StackScreenProps } from "@/routing/routes";

const TITLES = { deleted: "Deleted note", earlier: "Earlier version" };

function EntryView({ title, entry }: { title: string; entry: OpenedEntry }): ReactNode {
    const { item, currentItem } = entry;
    const navigation = useStackNavigation();
    const dates = useDateFormatter();
    const describeTimeLeft = useDescribeTimeLeft();
    const runAction = useRunAction();
    const actions = useHistoryActions(useConfirm());
    const { copyItem } = useItemActions();
    const revealVersion = useRevealVersion();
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

    const hasMarks =
        version !== null && [version.title, ...version.runs, ...version.tags].some((part) => part.isDifferent);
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
            <ScrollContent>
                <SectionLabel label={`Saved ${dates.formatDateTime(item.updatedAt)} · ${describeTimeLeft(entry)}`} />
                <View className="gap-3">
                    {version === null ? <MaskedVersionCard item={item} /> : <VersionCard version={version} />}
                    {version === null && (
                        <Notice
                            icon="lock-closed-outline"
                            tone="lock"
                            message="Hidden until you unlock it"
                            action={{ label: "Show", onPress: () => runAction(() => revealVersion(item, currentItem)) }}
                        />
                    )}
                    {currentItem !== null && (
                        <Text variant="meta" color="muted" className="px-1">
                            {`${hasMarks ? "What is marked is not in the note now. " : ""}Restoring keeps the current text as an earlier version.`}
                        </Text>
                    )}
                </View>
            </ScrollContent>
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
