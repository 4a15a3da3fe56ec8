import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import type { ColorName } from "@/styles/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    color: ColorName;
    size?: number;
}

/** A decorative glyph. The control around it carries the label. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
    return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
