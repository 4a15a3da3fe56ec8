import type { ReactNode } from "react";
import { Text as InlineText, View } from "react-native";

import type { HighlightSegment } from "@/models/highlight";
import { isMonospaced } from "@/models/item-summary";

import { Text } from "../ui/Text";
import { KindIcon } from "./KindIcon";
import type { RowContent } from "@/models/row-content";

const EN_SPACE = "\u2002";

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

/** The inside of an item's row. `leading` replaces the icon of its kind. */
export function ItemPreview({ content, leading }: { content: RowContent; leading?: ReactNode }): ReactNode {
    const { kind, firstLine, secondLine, tags, reminder, caption } = content;
    return (
        <View className="flex-1 flex-row gap-3">
            {leading ?? <KindIcon kind={kind} />}
            <View className="flex-1 gap-0.5">
                <Text variant={isMonospaced(kind) ? "code" : "bodyStrong"} numberOfLines={1}>
                    {renderLine(firstLine)}
                </Text>
                {secondLine.length > 0 && (
                    <Text variant="meta" color="muted" numberOfLines={1}>
                        {renderLine(secondLine)}
                    </Text>
                )}
                <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
                    <Text variant="metaMedium" color="accent" numberOfLines={1} className="min-w-20 flex-1">
                        {tags.map((tag) => tag + EN_SPACE).join("")}
                        {reminder && (
                            <InlineText className={reminder.isDone ? "text-muted" : "text-due"}>
                                {reminder.text}
                            </InlineText>
                        )}
                    </Text>
                    {caption !== undefined && (
                        <Text variant="meta" color="muted">
                            {caption}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}
