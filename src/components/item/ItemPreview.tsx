import type { ReactNode } from "react";
import { Text as InlineText, View } from "react-native";

import { useDateFormatter } from "@/context/today-context";
import type { HighlightSegment } from "@/models/highlight";
import { isMonospaced } from "@/models/item-summary";
import { formatReminder, type RowContent, type RowReminder } from "@/models/row-content";

import { Text } from "../ui/Text";
import { ItemTileView } from "./ItemTileView";

interface ItemPreviewProps {
    content: RowContent;
    /** Replaces the tile. */
    leading?: ReactNode;
    /** Keeps the text clear of a button in the top corner. */
    hasCornerButton?: boolean;
}

function renderLine(segments: readonly HighlightSegment[]): ReactNode {
    return segments.map(({ text, isMatch }, index) =>
        isMatch ? (
            <InlineText key={index} testID="match" className="bg-due-soft text-due">
                {text}
            </InlineText>
        ) : (
            text
        ),
    );
}

function ReminderBadge({ reminder }: { reminder: RowReminder }): ReactNode {
    const dates = useDateFormatter();
    const { isDone } = reminder;
    return (
        <View className={`max-w-full rounded-sm px-1.5 ${isDone ? "bg-success-soft" : "bg-due-soft"}`}>
            <Text variant="metaStrong" color={isDone ? "success" : "due"} numberOfLines={1}>
                {formatReminder(reminder, dates)}
            </Text>
        </View>
    );
}

/** The inside of an item's row. */
export function ItemPreview({ content, leading, hasCornerButton = false }: ItemPreviewProps): ReactNode {
    const { kind, tile, firstLine, secondLine, reminder, tags, caption } = content;
    const clearanceClass = hasCornerButton ? "pr-8" : "pr-0";
    return (
        <View className="flex-1 flex-row gap-3">
            {leading ?? <ItemTileView tile={tile} />}
            <View className="flex-1 gap-0.5">
                <Text variant={isMonospaced(kind) ? "code" : "bodyStrong"} numberOfLines={2} className={clearanceClass}>
                    {renderLine(firstLine)}
                </Text>
                {secondLine.length > 0 && (
                    <Text variant="meta" color="muted" numberOfLines={1} className={clearanceClass}>
                        {renderLine(secondLine)}
                    </Text>
                )}
                <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
                    {reminder && <ReminderBadge reminder={reminder} />}
                    <Text variant="metaMedium" color="accent" numberOfLines={1} className="min-w-20 flex-1">
                        {tags.join(" ")}
                    </Text>
                    {caption !== undefined && (
                        <Text variant="meta" color="muted" className="shrink">
                            {caption}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}
