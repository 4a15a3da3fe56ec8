import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useRowActions } from "@/actions/use-row-actions";
import { NewButton } from "@/components/controls/NewButton";
import { Row } from "@/components/controls/Row";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useDateFormatter } from "@/context/today-context";
import { formatNumber } from "@/models/text";

import { ReminderRow } from "./ReminderRow";
import { useDueRows, type DueRow } from "./use-due-rows";

const SECTION_HEADERS = {
    later: { label: "Later", icon: "calendar-outline" },
    done: { label: "Done", icon: "checkmark-done-outline" },
} as const;

/** The open reminders by month, with the future and the finished ones in collapsed sections. */
export function DueScreen(): ReactNode {
    const dates = useDateFormatter();
    const actions = useRowActions();
    const { rows, source, toggleSection } = useDueRows();

    function renderRow(row: DueRow): ReactElement {
        switch (row.type) {
            case "item":
                return <ReminderRow item={row.item} actions={actions} />;
            case "heading":
                return (
                    <View className="px-4">
                        <SectionLabel
                            label={dates.formatDueHeading(row.group)}
                            color={row.group < dates.currentMonth ? "due" : "muted"}
                        />
                    </View>
                );
            case "nothing-due":
                return (
                    <View className="px-4 py-2">
                        <Notice
                            icon="checkmark-circle-outline"
                            tone="success"
                            title="Nothing is due"
                            message="No reminder is waiting for you this month."
                        />
                    </View>
                );
            case "section":
                return (
                    <View className="px-4 py-2">
                        <RowGroup>
                            <Row
                                {...SECTION_HEADERS[row.key]}
                                value={formatNumber(row.itemCount)}
                                isExpanded={row.isExpanded}
                                onPress={() => toggleSection(row.key)}
                            />
                        </RowGroup>
                    </View>
                );
        }
    }

    return (
        <Screen title="Due">
            <PagedList
                source={source}
                data={rows}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                renderItem={({ item: row }) => renderRow(row)}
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
