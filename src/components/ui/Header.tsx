import type { ReactNode } from "react";
import { View } from "react-native";

import { CHROME_FONT_SCALE } from "@/styles/typography";

import { Text } from "./Text";

export interface HeaderProps {
    title: string;
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** A centered title between two optional controls. */
export function Header({ title, leading, trailing }: HeaderProps): ReactNode {
    return (
        <View testID="header" className="min-h-14 flex-row items-center px-1.5">
            <View className="min-w-11 grow basis-0 flex-row">{leading}</View>
            <Text
                variant="header"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={CHROME_FONT_SCALE}
                className="shrink"
            >
                {title}
            </Text>
            <View className="min-w-11 grow basis-0 flex-row justify-end">{trailing}</View>
        </View>
    );
}
