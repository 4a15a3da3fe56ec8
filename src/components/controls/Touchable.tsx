import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { acceptTap } from "./tap-guard";

interface TouchableProps extends PressableProps {
    /** Set when a press moves nothing on the screen, as with a checkbox or a stepper, so a quick second tap counts. */
    isRepeatable?: boolean;
}

/** A button of at least 44 by 44 points that dims while it is pressed or disabled, and ignores a double tap. */
export function Touchable({ className = "", isRepeatable, onPress, ...props }: TouchableProps): ReactNode {
    const classes = `min-h-11 min-w-11 active:opacity-60 ${props.disabled ? "opacity-40" : ""} ${className}`;
    return (
        <Pressable
            role="button"
            className={classes}
            onPress={(event) => acceptTap(event, isRepeatable) && onPress?.(event)}
            {...props}
        />
    );
}
