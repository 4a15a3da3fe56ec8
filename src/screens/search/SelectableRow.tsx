import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { ItemPreview } from "@/components/item/ItemPreview";
import { Icon } from "@/components/ui/Icon";
import { useDateFormatter } from "@/context/today-context";
import { describeRow, type RowContent } from "@/models/row-content";

interface SelectableRowProps {
    content: RowContent;
    isSelected: boolean;
    onToggle(): void;
}

/** A result in selection mode. */
export function SelectableRow({ content, isSelected, onToggle }: SelectableRowProps): ReactNode {
    const dates = useDateFormatter();
    const checkbox = (
        <View className="h-9 w-9 items-center justify-center">
            <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                color={isSelected ? "accent" : "muted"}
                size={26}
            />
        </View>
    );
    return (
        <View className="px-4 pb-2">
            <Touchable
                role="checkbox"
                aria-checked={isSelected}
                aria-label={describeRow(content, dates)}
                isRepeatable
                onPress={onToggle}
                className={`flex-row rounded-lg px-3.5 py-3 ${isSelected ? "bg-accent-soft" : "bg-card"}`}
            >
                <ItemPreview content={content} leading={checkbox} />
            </Touchable>
        </View>
    );
}
