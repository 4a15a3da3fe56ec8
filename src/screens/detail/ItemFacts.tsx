import type { ReactNode } from "react";
import { View } from "react-native";

import type { ItemActions } from "@/actions/use-item-actions";
import { Row } from "@/components/controls/Row";
import { Chip } from "@/components/tag/Chip";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useLockSession } from "@/context/lock-context";
import { useDateFormatter } from "@/context/today-context";
import { useEarlierVersionCount } from "@/hooks/use-history";
import { parseDueTag } from "@/models/due";
import type { Item } from "@/models/item";
import { formatItemTimes, isUnread } from "@/models/item-status";
import { buildQrContent } from "@/models/qr-content";
import { useStackNavigation } from "@/routing/routes";

import { ReminderCard } from "./ReminderCard";

interface ItemFactsProps {
    item: Item;
    /** Null while a locked item is masked. */
    text: string | null;
    actions: ItemActions;
}

function TagChips({ tags }: { tags: readonly string[] }): ReactNode {
    const navigation = useStackNavigation();
    return (
        <View className="-mb-1 flex-row flex-wrap gap-x-2">
            {tags.map((tag) => (
                <Chip
                    key={tag}
                    name={tag}
                    label={`Search for ${tag}`}
                    tone={parseDueTag(tag) === null ? "accent" : "due"}
                    onPress={() => navigation.popTo("Tabs", { screen: "Search", params: { query: `${tag} ` } })}
                />
            ))}
        </View>
    );
}

function RelatedRows({ item, text }: Omit<ItemFactsProps, "actions">): ReactNode {
    const navigation = useStackNavigation();
    const versionCount = useEarlierVersionCount(item.id);
    const hasQrCode = text !== null && buildQrContent(text) !== null;
    if (!hasQrCode && versionCount === 0) {
        return null;
    }
    return (
        <RowGroup>
            {hasQrCode && (
                <Row
                    icon="qr-code-outline"
                    label="Show as QR code"
                    onPress={() => navigation.navigate("QrCode", { itemId: item.id })}
                />
            )}
            {versionCount > 0 && (
                <Row
                    icon="time-outline"
                    label="Earlier versions"
                    value={String(versionCount)}
                    onPress={() => navigation.navigate("EarlierVersions", { itemId: item.id })}
                />
            )}
        </RowGroup>
    );
}

/** What stands under an item's text: its tags, states, other views and times. */
export function ItemFacts({ item, text, actions }: ItemFactsProps): ReactNode {
    const session = useLockSession();
    const dates = useDateFormatter();
    return (
        <View className="gap-3 px-4 pt-1 pb-20">
            <TagChips tags={item.tags} />
            {item.locked && text !== null && (
                <Notice
                    icon="eye-outline"
                    tone="lock"
                    message="Shown until you leave the app"
                    action={{ label: "Hide", onPress: session.hideRevealedTexts }}
                />
            )}
            {isUnread(item) && (
                <Notice
                    icon="book-outline"
                    tone="accent"
                    message="Not read yet"
                    action={{ label: "Mark read", onPress: () => actions.markRead(item) }}
                />
            )}
            <ReminderCard item={item} actions={actions} />
            <RelatedRows item={item} text={text} />
            <Text variant="meta" color="muted">
                {formatItemTimes(item, dates)}
            </Text>
        </View>
    );
}
