import type { ReactNode } from "react";
import { Text as InlineText, View } from "react-native";

import { formatShortMonth } from "@/models/dates";
import { findDueMonth, replaceDueTag } from "@/models/due";
import { findExcerpt, type Excerpt } from "@/models/highlight";
import type { Item } from "@/models/item";
import { isMonospaced, summarizeItem } from "@/models/item-summary";
import type { SearchTerm } from "@/models/search-query";

import { Text } from "../ui/Text";
import { KindIcon } from "./KindIcon";

export interface ItemPreviewProps {
    item: Item;
    /** Shown after the tags: usually a short date. */
    caption?: string;
    /** The terms of a full-text search, whose first matching line is shown highlighted. */
    highlightedTerms?: readonly SearchTerm[];
    hidesDueMonth?: boolean;
    /** Replaces the icon of the item's kind. */
    leading?: ReactNode;
}

function renderExcerpt(excerpt: Excerpt): ReactNode {
    return excerpt.segments.map(({ text, isMatch }, index) =>
        isMatch ? (
            <InlineText key={index} testID="match" className="bg-due-soft text-due">
                {text}
            </InlineText>
        ) : (
            text
        ),
    );
}

/** Returns what a screen reader says for a row of `item`. */
export function describeItem(item: Item, caption?: string): string {
    const { title, subtitle } = summarizeItem(item);
    return [item.locked ? "Locked note" : title, subtitle, `tags ${item.tags.join(" ")}`, caption]
        .filter(Boolean)
        .join(", ");
}

/** The content of an item's row: icon, first line, second line, tags and caption. */
export function ItemPreview({ item, caption, highlightedTerms, hidesDueMonth, leading }: ItemPreviewProps): ReactNode {
    const { kind, title, subtitle } = summarizeItem(item);
    const excerpt = highlightedTerms === undefined ? null : findExcerpt(item.text, highlightedTerms);
    const secondLine = excerpt !== null && !excerpt.isFirstLine ? renderExcerpt(excerpt) : subtitle;
    const dueMonth = findDueMonth(item.tags);
    const tags = replaceDueTag(item.tags, null).map((tag) => `#${tag}`);

    return (
        <View className="flex-1 flex-row gap-3">
            {leading ?? <KindIcon kind={kind} />}
            <View className="flex-1 gap-0.5">
                <Text variant={isMonospaced(kind) ? "code" : "bodyStrong"} numberOfLines={1}>
                    {excerpt?.isFirstLine ? renderExcerpt(excerpt) : title}
                </Text>
                {secondLine !== null && (
                    <Text variant="meta" color="muted" numberOfLines={1}>
                        {secondLine}
                    </Text>
                )}
                <View className="flex-row items-center gap-2 pt-0.5">
                    <Text variant="metaMedium" color="accent" numberOfLines={1} className="flex-1">
                        {tags.join("\u2002")}
                        {dueMonth !== null && !hidesDueMonth && (
                            <InlineText className={item.doneAt === null ? "text-due" : "text-muted"}>
                                {`${tags.length > 0 ? "\u2002" : ""}${item.doneAt === null ? `due ${formatShortMonth(dueMonth)}` : "done"}`}
                            </InlineText>
                        )}
                    </Text>
                    {caption !== undefined && (
                        <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5}>
                            {caption}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}
