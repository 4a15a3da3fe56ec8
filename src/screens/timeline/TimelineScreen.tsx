import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useRowActions } from "@/actions/use-row-actions";
import { useTabListCheck } from "@/actions/use-tab-list-check";
import { Button } from "@/components/controls/Button";
import { NewButton } from "@/components/controls/NewButton";
import { groupItems } from "@/components/item/grouped-rows";
import { ItemRow } from "@/components/item/ItemRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useDateFormatter } from "@/context/today-context";
import { useTimelineItems } from "@/hooks/use-timeline-items";
import { isDayInRange, moveRangeEnd, OPEN_RANGE } from "@/models/calendar";

import { DateField } from "./DateField";

/** Every item by the day of its creation, newest first. */
export function TimelineScreen(): ReactNode {
    const [range, setRange] = useState(OPEN_RANGE);
    const dates = useDateFormatter();
    const items = useTimelineItems(range);
    const actions = useRowActions();
    const rows = groupItems(items.values, (item) => dates.getDay(item.createdAt));
    useTabListCheck((item) => isDayInRange(dates.getDay(item.createdAt), range));

    const emptyState =
        range.from === null && range.to === null ? (
            <EmptyState
                icon="time-outline"
                title="Your timeline is empty"
                message="Everything that you save shows here, day by day."
            >
                <NewButton />
            </EmptyState>
        ) : (
            <EmptyState
                icon="calendar-outline"
                title="Nothing saved in this range"
                message="Pick other days, or look at all of them."
            >
                <Button label="Show all days" variant="secondary" onPress={() => setRange(OPEN_RANGE)} />
            </EmptyState>
        );

    return (
        <Screen title="Timeline">
            <View className="flex-row gap-2 px-4">
                <DateField
                    label="From"
                    value={range.from}
                    initialDay={range.to ?? dates.today}
                    onChange={(day) => setRange(moveRangeEnd(range, "from", day))}
                />
                <DateField
                    label="To"
                    value={range.to}
                    initialDay={dates.today}
                    onChange={(day) => setRange(moveRangeEnd(range, "to", day))}
                />
            </View>
            <PagedList
                source={items}
                data={rows}
                emptyState={emptyState}
                scrollResetKey={JSON.stringify(range)}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                stickyHeaderIndices={rows.flatMap((row, index) => (row.type === "heading" ? [index] : []))}
                renderItem={({ item: row }) =>
                    row.type === "heading" ? (
                        <View className="bg-background px-4">
                            <SectionLabel label={dates.formatDayHeading(dates.getDayStart(row.group))} />
                        </View>
                    ) : (
                        <ItemRow item={row.item} caption={dates.formatTime(row.item.createdAt)} actions={actions} />
                    )
                }
            />
        </Screen>
    );
}
