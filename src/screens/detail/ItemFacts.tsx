import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/tag/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/context/today-context";
import { formatDateTime, formatDueStatus } from "@/models/dates";
import { findDueMonth, parseDueTag } from "@/models/due";
import type { Item } from "@/models/item";
import { useStackNavigation } from "@/routing/routes";

/** An item's tags, reminder and times. */
export function ItemFacts({ item, onMarkDone }: { item: Item; onMarkDone(isDone: boolean): void }): ReactNode {
    const navigation = useStackNavigation();
    const today = useToday();
    const dueMonth = findDueMonth(item.tags);

    return (
        <View className="gap-3 px-4 pt-3 pb-20">
            <View className="flex-row flex-wrap gap-x-2">
                {item.tags.map((tag) => (
                    <Chip
                        key={tag}
                        name={tag}
                        label={`Search for ${tag}`}
                        tone={parseDueTag(tag) === null ? "accent" : "due"}
                        onPress={() => navigation.popTo("Tabs", { screen: "Search", params: { query: `${tag} ` } })}
                    />
                ))}
            </View>
            {dueMonth !== null && item.doneAt === null && (
                <Notice
                    icon="alarm-outline"
                    tone="due"
                    message={formatDueStatus(dueMonth, today)}
                    action={{ label: "Mark done", onPress: () => onMarkDone(true) }}
                />
            )}
            {dueMonth !== null && item.doneAt !== null && (
                <Notice
                    icon="checkmark-circle-outline"
                    tone="success"
                    message={`Done ${formatDateTime(item.doneAt, today)}`}
                    action={{ label: "Reopen", onPress: () => onMarkDone(false) }}
                />
            )}
            <View className="pt-1">
                <Text variant="meta" color="muted">{`Created ${formatDateTime(item.createdAt, today)}`}</Text>
                <Text variant="meta" color="muted">{`Updated ${formatDateTime(item.updatedAt, today)}`}</Text>
            </View>
        </View>
    );
}
