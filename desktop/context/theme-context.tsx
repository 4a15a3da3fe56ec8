import { useEffect, useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { createRequiredContext } from "@/context/required-context";
import { THEME_SETTINGS, type ColorScheme, type ThemeSetting } from "@/models/theme";
import type { Preferences } from "@/services/preferences";

import { useMediaQuery } from "../hooks/use-media-query";

const THEME_KEY = "theme";

interface Theme {
    setting: ThemeSetting;
    scheme: ColorScheme;
    changeSetting(setting: ThemeSetting): void;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>("ThemeContext");

export { useTheme };

/** Applies the theme to the document. Without `preferences`, a choice lasts until the page closes. */
export function ThemeProvider({ preferences, children }: PropsWithChildren<{ preferences?: Preferences }>): ReactNode {
    const [setting, setSetting] = useState<ThemeSetting>("system");
    const systemScheme = useMediaQuery("(prefers-color-scheme: dark)") ? "dark" : "light";
    const scheme = setting === "system" ? systemScheme : setting;

    // A preference fails only when the host is gone, which has its own message.
    useEffect(() => {
        preferences?.readValue(THEME_KEY).then(
            (value) => setSetting(THEME_SETTINGS.find((candidate) => candidate === value) ?? "system"),
            () => undefined,
        );
    }, [preferences]);

    useLayoutEffect(() => document.documentElement.setAttribute("data-theme", scheme), [scheme]);

    function changeSetting(nextSetting: ThemeSetting): void {
        setSetting(nextSetting);
        preferences?.writeValue(THEME_KEY, nextSetting).catch(() => undefined);
    }

    return <ThemeContext value={{ setting, scheme, changeSetting }}>{children}</ThemeContext>;
}
