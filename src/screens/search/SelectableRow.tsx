import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { describeItem, ItemPreview, type ItemPreviewProps } from "@/components/item/ItemPreview";
import { Icon } from "@/components/ui/Icon";

interface SelectableRowProps extends ItemPreviewProps {
    isSelected: boolean;
    onToggle(): void;
}

/** A result in selection mode. */
export function SelectableRow({ isSelected, onToggle, ...previewProps }: SelectableRowProps): ReactNode {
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
                aria-label={describeItem(previewProps.item)}
                onPress={onToggle}
                className={`flex-row rounded-lg px-3.5 py-3 ${isSelected ? "bg-accent-soft" : "bg-card"}`}
            >
                <ItemPreview {...previewProps} leading={checkbox} />
            </Touchable>
        </View>
    );
}
