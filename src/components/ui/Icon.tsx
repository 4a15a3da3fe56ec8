import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/theme-context";
import type { ColorName } from "@/styles/colors";
import { PUSHPIN_PATH, type IconName } from "@/styles/icon-names";

export type { IconName };

interface IconProps {
    name: IconName;
    color: ColorName;
    size?: number;
}

/** A decorative glyph. The control around it carries the label. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
    const colorValue = useTheme().colors[color];
    if (name === "pushpin" || name === "pushpin-outline") {
        return (
            <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
                <Path
                    d={PUSHPIN_PATH}
                    fill={name === "pushpin" ? colorValue : "none"}
                    stroke={colorValue}
                    strokeWidth={1.6}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        );
    }
    return <Ionicons name={name} size={size} color={colorValue} aria-hidden />;
}
