import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { CHROME_FONT_SCALE } from "@/styles/typography";

import { AppLogo } from "./AppLogo";
import { Text } from "./Text";

export interface HeaderProps {
    /** Omitted where the content has a heading of its own. */
    title?: string;
    /** Shows the app's icon before the title. */
    hasLogo?: boolean;
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** The two sides share the free width equally, which centers the title, but neither gets less than its control. */
function HeaderSide({ className, children }: PropsWithChildren<{ className: string }>): ReactNode {
    const [minWidth, setMinWidth] = useState(0);
    return (
        <View className={`grow basis-0 flex-row ${className}`} style={{ minWidth }}>
            <View className="min-w-11 flex-row" onLayout={({ nativeEvent }) => setMinWidth(nativeEvent.layout.width)}>
                {children}
            </View>
        </View>
    );
}

/** A centered title between two optional controls. */
export function Header({ title, hasLogo, leading, trailing }: HeaderProps): ReactNode {
    return (
        <View testID="header" className="min-h-14 flex-row items-center px-1.5">
            <HeaderSide className="justify-start">{leading}</HeaderSide>
            {hasLogo && (
                <View className="pr-2">
                    <AppLogo size={26} />
                </View>
            )}
            {title !== undefined && (
                <Text
                    variant="headerFitted"
                    role="heading"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={CHROME_FONT_SCALE}
                    className="shrink"
                >
                    {title}
                </Text>
            )}
            <HeaderSide className="justify-end">{trailing}</HeaderSide>
        </View>
    );
}
