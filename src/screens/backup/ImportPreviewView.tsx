import type { ReactNode } from "react";
import { View } from "react-native";

import type { ImportPreview } from "@/backup/import-preview";
import { ItemPreview } from "@/components/item/ItemPreview";
import { buildRowContent } from "@/models/row-content";
import { CountTable } from "@/components/ui/CountTable";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/context/today-context";
import { formatShortDate } from "@/models/dates";

/** What importing a file would do: its source, the counts and a few sample rows. */
export function ImportPreviewView({ fileName, preview }: { fileName: string; preview: ImportPreview }): ReactNode {
    const today = useToday();
    const { sourceName, counts, changeCount, sampleItems } = preview;
    return (
        <ScrollContent>
            <View className="flex-row items-center gap-3 pt-1">
                <IconTile name="document-text-outline" />
                <View className="flex-1">
                    <Text variant="header">{sourceName}</Text>
                    <Text variant="meta" color="muted" numberOfLines={1}>
                        {fileName}
                    </Text>
                </View>
            </View>
            {changeCount === 0 && (
                <View className="pt-4">
                    <Notice
                        icon="checkmark-circle-outline"
                        tone="success"
                        message="There is nothing new in this file."
                    />
                </View>
            )}
            <CountTable
                label="In this file"
                counts={[
                    { label: "New", count: counts.addedCount, isAlwaysShown: true },
                    { label: "Updated", count: counts.updatedCount },
                    { label: "Deleted here, coming back", count: counts.restoredCount },
                    { label: "Unchanged", count: counts.unchangedCount },
                    { label: "Older than your copy, skipped", count: counts.olderCount },
                    { label: "Duplicates, skipped", count: counts.duplicateCount },
                    { label: "Without a link, skipped", count: counts.noLinkCount },
                    { label: "Shortened to fit", count: counts.shortenedCount },
                    { label: "Date unreadable, set to today", count: counts.invalidDateCount },
                ]}
            />
            {sampleItems.length > 0 && (
                <RowGroup label="For example">
                    {sampleItems.map((item) => (
                        <View key={item.id} className="flex-row px-3.5 py-3">
                            <ItemPreview
                                content={buildRowContent(item, { caption: formatShortDate(item.createdAt, today) })}
                            />
                        </View>
                    ))}
                </RowGroup>
            )}
        </ScrollContent>
    );
}
