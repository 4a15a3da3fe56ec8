import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/models/item-tile";

import { Icon, type IconName } from "./Icon";
import { SOFT_BACKGROUND_CLASSES } from "./tones";

interface IconTileProps {
    name: IconName;
    tone?: Tone;
    isLarge?: boolean;
}

/** An icon on a rounded square of its soft color. */
export function IconTile({ name, tone = "accent", isLarge = false }: IconTileProps): ReactNode {
    const sizeClasses = isLarge ? "h-22 w-22 rounded-xl" : "h-9 w-9 rounded-md";
    return (
        <View className={`items-center justify-center ${sizeClasses} ${SOFT_BACKGROUND_CLASSES[tone]}`}>
            <Icon name={name} color={tone} size={isLarge ? 42 : 18} />
        </View>
    );
}
