import type { ReactNode } from "react";
import { Image } from "react-native";

import appIcon from "../../../assets/icon.png";

const CORNER_RATIO = 0.26;

/** The app's icon, `size` points square. */
export function AppLogo({ size }: { size: number }): ReactNode {
    return (
        <Image aria-hidden source={appIcon} style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }} />
    );
}
