import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { NewButton } from "@/components/controls/NewButton";
import { Row } from "@/components/controls/Row";
import { groupItems, type GroupedRow } from "@/components/item/grouped-rows";
import { ItemRow } from "@/components/item/ItemRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useToday } from "@/context/today-context";
import { useDueCounts, useDueItems } from "@/hooks/use-due-items";
import { useRowActions } from "@/actions/use-row-actions";
import { formatDueHeading } from "@/models/dates";
import { findDueMonth, getLocalMonth, type Month } from "@/models/due";
import type { Item } from "@/models/item";
import { formatNumber } from "@/models/text";

type DueRow = GroupedRow<Month> | { type: "later"; key: string };

function groupByMonth(items: readonly Item[]): DueRow[] {
    return groupItems(items, (item) => findDueMonth(item.tags) ?? "");
}

/** The open reminders by month, with future ones in a collapsed section. */
export function DueScreen(): ReactNode {
    const [isLaterExpanded, setIsLaterExpanded] = useState(false);
    const today = useToday();
    const counts = useDueCounts();
    const dueItems = useDueItems("due");
    const laterItems = useDueItems("later");
    const actions = useRowActions();

    const hasLaterSection = !dueItems.hasNextPage && counts.later > 0;
    const showsLaterItems = hasLaterSection && isLaterExpanded;
    const rows: DueRow[] = [
        ...groupByMonth(dueItems.values),
        ...(hasLaterSection ? [{ type: "later", key: "later" } as const] : []),
        ...(showsLaterItems ? groupByMonth(laterItems.values) : []),
    ];

    function renderRow(row: DueRow): ReactNode {
        if (row.type === "item") {
            const doneButton = (
                <IconButton
                    icon="checkmark-circle-outline"
                    label="Mark done"
                    color="muted"
                    size={28}
                    onPress={() => actions.markDone(row.item, true)}
                />
            );
            return <ItemRow item={row.item} actions={actions} hidesDueMonth trailing={doneButton} />;
        }
        if (row.type === "heading") {
            return (
                <View className="px-4">
                    <SectionLabel
                        label={formatDueHeading(row.group, today)}
                        color={row.group < getLocalMonth(today) ? "due" : "muted"}
                    />
                </View>
            );
        }
        return (
            <View className="gap-4 px-4 pt-2">
                {dueItems.values.length === 0 && (
                    <Notice icon="checkmark-circle-outline" tone="success" message="Nothing is due this month." />
                )}
                <RowGroup>
                    <Row
                        icon="calendar-outline"
                        label="Later"
                        value={formatNumber(counts.later)}
                        isExpanded={isLaterExpanded}
                        onPress={() => setIsLaterExpanded(!isLaterExpanded)}
                    />
                </RowGroup>
            </View>
        );
    }

    return (
        <Screen title="Due">
            <PagedList
                source={showsLaterItems ? laterItems : dueItems}
                data={rows}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                renderItem={({ item: row }) => <>{renderRow(row)}</>}
                emptyState={
                    <EmptyState
                        icon="alarm-outline"
                        tone="due"
                        title="Nothing is due"
                        message="Tap the calendar in a note’s Tags field and pick a month. From then on the note waits here, with no alert, until you mark it done."
                    >
                        <NewButton />
                    </EmptyState>
                }
            />
        </Screen>
    );
}
