import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/context/theme-context";
import type { ColorName } from "@/styles/colors";
import type { IconName } from "@/styles/icon-names";

export type { IconName };

const PUSHPIN_PATH = "M8 3h8M9.5 3v6.5L6 15h12l-3.5-5.5V3zM12 15v6.5";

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
