import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import { useRunAction } from "@/hooks/use-run-action";

import { IconButton } from "./IconButton";

/** Switches between the light and the dark theme. */
export function ThemeToggle(): ReactNode {
    const { scheme, changeSetting } = useTheme();
    const runAction = useRunAction();
    const nextScheme = scheme === "dark" ? "light" : "dark";
    return (
        <IconButton
            icon={scheme === "dark" ? "sunny-outline" : "moon-outline"}
            label={`Switch to ${nextScheme} theme`}
            color="secondary"
            isRepeatable
            onPress={() => runAction(() => changeSetting(nextScheme))}
        />
    );
}
