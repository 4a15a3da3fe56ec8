import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/models/item-tile";

interface FileHeadingProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    fileName: string;
}

/** The first line of every step that has a file. */
export function FileHeading({ icon, tone, title, fileName }: FileHeadingProps): ReactNode {
    return (
        <View className="flex-row items-center gap-3 pt-1">
            <IconTile name={icon} tone={tone} />
            <View className="flex-1">
                <Text variant="header" role="heading">
                    {title}
                </Text>
                <Text variant="meta" color="muted" numberOfLines={1} ellipsizeMode="middle">
                    {fileName}
                </Text>
            </View>
        </View>
    );
}
