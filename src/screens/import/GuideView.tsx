import type { ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/components/controls/Row";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { IMPORT_GUIDES, type ImportIntent } from "@/import/guides";

const ICONS: Record<ImportIntent, IconName> = {
    appFile: "refresh-outline",
    bookmarks: "bookmarks-outline",
    notes: "download-outline",
};

/** What shows until a file is chosen: which files work, and how to get one. */
export function GuideView({ intent }: { intent: ImportIntent }): ReactNode {
    const { title, message, sections } = IMPORT_GUIDES[intent];
    return (
        <ScrollContent>
            <View className="items-center gap-2 px-2 pt-4 pb-1">
                <IconTile name={ICONS[intent]} isLarge />
                <Text variant="title" role="heading" className="mt-3 text-center">
                    {title}
                </Text>
                <Text color="secondary" className="text-center">
                    {message}
                </Text>
            </View>
            {sections.map(({ label, sources }) => (
                <RowGroup key={label} label={label}>
                    {sources.map(({ name, steps }) => (
                        <Row key={name} label={name} description={steps} />
                    ))}
                </RowGroup>
            ))}
        </ScrollContent>
    );
}
