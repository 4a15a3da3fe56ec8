import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { parseDueTag } from "@/models/due";
import type { TagSummary } from "@/models/tags";
import { formatCount, formatNumber } from "@/models/text";

interface TagRowProps {
    tag: TagSummary;
    isProject: boolean;
    isFirst: boolean;
    isLast: boolean;
    onPress(): void;
    onLongPress(): void;
    onShowMenu(): void;
}

/** One tag. Consecutive rows form one card. */
export function TagRow({ tag, isProject, isFirst, isLast, onPress, onLongPress, onShowMenu }: TagRowProps): ReactNode {
    const isDueTag = parseDueTag(tag.name) !== null;
    const plainIcon = isDueTag ? "alarm-outline" : "pricetag-outline";
    const edgeClasses = `${isFirst ? "rounded-t-lg" : "border-t border-border"} ${isLast ? "rounded-b-lg" : ""}`;
    return (
        <View className={`mx-4 flex-row items-center pr-1 ${isProject ? "bg-accent-soft" : "bg-card"} ${edgeClasses}`}>
            <Touchable
                testID="tag-row"
                aria-label={`${tag.name}, ${formatCount(tag.itemCount, "note")}${isProject ? ", project" : ""}`}
                onPress={onPress}
                onLongPress={onLongPress}
                className="flex-1 flex-row items-center gap-3 py-3.5 pr-1 pl-3.5"
            >
                <Icon name={isProject ? "briefcase" : plainIcon} color={isDueTag ? "due" : "accent"} />
                <Text variant="bodyMedium" numberOfLines={1} className="flex-1">
                    {tag.name}
                </Text>
                <Text variant="small" color="muted">
                    {formatNumber(tag.itemCount)}
                </Text>
            </Touchable>
            <IconButton
                icon="ellipsis-horizontal"
                label={`Actions for ${tag.name}`}
                color="muted"
                size={20}
                onPress={onShowMenu}
            />
        </View>
    );
}
