import type { ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { Touchable } from "@/components/controls/Touchable";
import { ItemPreview } from "@/components/item/ItemPreview";
import { Text } from "@/components/ui/Text";
import { useDateFormatter } from "@/context/today-context";
import type { DuplicateGroup } from "@/models/duplicates";
import type { Item } from "@/models/item";
import { buildRowContent, describeRow } from "@/models/row-content";
import { formatCount, formatNumber } from "@/models/text";
import { useStackNavigation } from "@/routing/routes";

const MAX_SHOWN_ITEM_COUNT = 5;

function DuplicateRow({ item }: { item: Item }): ReactNode {
    const navigation = useStackNavigation();
    const dates = useDateFormatter();
    const content = buildRowContent(item, { caption: dates.formatShortDate(item.createdAt) });
    return (
        <Touchable
            testID="duplicate-row"
            aria-label={describeRow(content, dates)}
            onPress={() => navigation.navigate("Detail", { itemId: item.id })}
            className="flex-row border-t border-border px-3.5 py-3"
        >
            <ItemPreview content={content} />
        </Touchable>
    );
}

/** One group of duplicates, with Merge. A tap on a note opens it. */
export function DuplicateGroupCard({ group, onMerge }: { group: DuplicateGroup; onMerge(): void }): ReactNode {
    const hiddenCount = group.items.length - MAX_SHOWN_ITEM_COUNT;
    return (
        <View className="mx-4 mb-3 rounded-lg bg-card">
            <View className="flex-row flex-wrap items-center justify-between gap-x-4 px-3.5">
                <Text variant="label" color="muted" role="heading" className="shrink py-2">
                    {`Same ${group.key.kind} · ${formatCount(group.items.length, "note")}`}
                </Text>
                <TextButton label="Merge" isStrong onPress={onMerge} />
            </View>
            {group.items.slice(0, MAX_SHOWN_ITEM_COUNT).map((item) => (
                <DuplicateRow key={item.id} item={item} />
            ))}
            {hiddenCount > 0 && (
                <Text variant="meta" color="muted" className="px-3.5 pb-3">
                    {`And ${formatNumber(hiddenCount)} more`}
                </Text>
            )}
        </View>
    );
}
