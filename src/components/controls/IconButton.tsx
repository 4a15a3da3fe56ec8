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
    /** See `Touchable`. */
    isRepeatable?: boolean;
    disabled?: boolean;
    onPress(): void;
}

/** A button that is only an icon. */
export function IconButton({ icon, label, color, size = 22, ...touchableProps }: IconButtonProps): ReactNode {
    return (
        <Touchable aria-label={label} className="items-center justify-center" {...touchableProps}>
            <Icon name={icon} color={color} size={size} />
        </Touchable>
    );
}
