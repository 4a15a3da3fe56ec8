import type { ReactNode } from "react";

import type { ColorName } from "@/styles/colors";

import { Icon, type IconName } from "../ui/Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
    icon: IconName;
    /** Read by screen readers. */
    label: string;
    color: ColorName;
    size?: number;
    onPress(): void;
}

/** A button that is only an icon. */
export function IconButton({ icon, label, color, size = 22, onPress }: IconButtonProps): ReactNode {
    return (
        <Touchable aria-label={label} onPress={onPress} className="items-center justify-center">
            <Icon name={icon} color={color} size={size} />
        </Touchable>
    );
}
