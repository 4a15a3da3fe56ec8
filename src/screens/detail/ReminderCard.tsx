import type { ReactNode } from "react";
import { View } from "react-native";

import type { ItemActions } from "@/actions/use-item-actions";
import { Button } from "@/components/controls/Button";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useDateFormatter } from "@/context/today-context";
import { findDueMonth } from "@/models/due";
import type { Item } from "@/models/item";

/** The state of an item's reminder, with its actions. Renders nothing for an item with no due tag. */
export function ReminderCard({ item, actions }: { item: Item; actions: ItemActions }): ReactNode {
    const dates = useDateFormatter();
    const dueMonth = findDueMonth(item.tags);
    if (dueMonth === null) {
        return null;
    }
    if (item.doneAt !== null) {
        return (
            <Notice
                icon="checkmark-circle-outline"
                tone="success"
                message={`Done ${dates.formatDateTime(item.doneAt)}`}
                action={{ label: "Reopen", onPress: () => actions.markDone(item, false) }}
            />
        );
    }
    return (
        <View className="gap-2.5 rounded-lg bg-due-soft px-3.5 py-3">
            <View className="flex-row items-center gap-2.5">
                <Icon name="alarm-outline" color="due" />
                <Text variant="smallStrong" color="due" className="flex-1">
                    {dates.formatDueStatus(dueMonth)}
                </Text>
            </View>
            <View className="flex-row flex-wrap gap-2">
                <Button
                    label={dueMonth > dates.currentMonth ? "A month later" : "Next month"}
                    variant="dueSecondary"
                    isCompact
                    className="grow"
                    onPress={() => actions.postponeItem(item)}
                />
                <Button
                    label="Mark done"
                    variant="due"
                    isCompact
                    className="grow"
                    onPress={() => actions.markDone(item, true)}
                />
            </View>
        </View>
    );
}
