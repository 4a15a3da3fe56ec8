import type { ReactNode } from "react";

import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
    primary: { backgroundClass: "bg-accent", color: "on-accent" },
    secondary: { backgroundClass: "bg-card", color: "accent" },
    destructive: { backgroundClass: "bg-card", color: "error" },
    due: { backgroundClass: "bg-due", color: "background" },
    dueSecondary: { backgroundClass: "bg-background", color: "due" },
} as const;

interface ButtonProps {
    label: string;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    /** For a button inside a card. */
    isCompact?: boolean;
    /** Leaves `label` to screen readers. */
    isIconOnly?: boolean;
    disabled?: boolean;
    className?: string;
    onPress(): void;
}

/** A filled button. */
export function Button({
    label,
    icon,
    variant = "primary",
    isCompact = false,
    isIconOnly = false,
    disabled,
    className = "",
    onPress,
}: ButtonProps): ReactNode {
    const { backgroundClass, color } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-lg px-3 ${isCompact ? "py-2" : "py-3.25"} ${backgroundClass} ${className}`}
        >
            {icon && <Icon name={icon} color={color} />}
            {!isIconOnly && (
                <Text variant={isCompact ? "smallStrong" : "bodyStrong"} color={color} className="shrink text-center">
                    {label}
                </Text>
            )}
        </Touchable>
    );
}
