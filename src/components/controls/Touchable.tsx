import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** A button of at least 44 by 44 points that dims while it is pressed or disabled. */
export function Touchable({ className = "", ...props }: PressableProps): ReactNode {
    const classes = `min-h-11 min-w-11 active:opacity-60 ${props.disabled ? "opacity-40" : ""} ${className}`;
    return <Pressable role="button" className={classes} {...props} />;
}
