import type { ReactNode } from "react";
import { View } from "react-native";

import type { RowActions } from "@/actions/use-row-actions";
import { Button } from "@/components/controls/Button";
import { ItemRow } from "@/components/item/ItemRow";
import { useDateFormatter } from "@/context/today-context";
import { findDueMonth } from "@/models/due";
import type { Item } from "@/models/item";

/** A reminder with the buttons that fit its state: due, later or done. */
export function ReminderRow({ item, actions }: { item: Item; actions: RowActions }): ReactNode {
    const dates = useDateFormatter();
    const hasComeDue = (findDueMonth(item.tags) ?? "") <= dates.currentMonth;
    const buttonProps = { variant: "dueSecondary", isCompact: true, className: "grow" } as const;

    const footer = (
        <View className="flex-row flex-wrap gap-2 px-3 pb-3">
            {item.doneAt === null && hasComeDue && (
                <Button
                    label="Next month"
                    icon="arrow-redo-outline"
                    {...buttonProps}
                    onPress={() => actions.postponeItem(item)}
                />
            )}
            {item.doneAt === null ? (
                <Button
                    label="Mark done"
                    icon="checkmark"
                    {...buttonProps}
                    onPress={() => actions.markDone(item, true)}
                />
            ) : (
                <Button
                    label="Reopen"
                    icon="arrow-undo-outline"
                    {...buttonProps}
                    onPress={() => actions.markDone(item, false)}
                />
            )}
        </View>
    );
    const caption = item.doneAt === null ? undefined : `Done ${dates.formatRelativeDay(item.doneAt)}`;

    return <ItemRow item={item} actions={actions} caption={caption} hidesDueMonth footer={footer} />;
}
