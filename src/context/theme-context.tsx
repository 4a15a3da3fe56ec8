import { useEffect, useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { THEME_SETTINGS, type ColorScheme, type ThemeSetting } from "@/models/theme";
import { PALETTES, type Palette } from "@/styles/colors";

import { createRequiredContext } from "./required-context";
import { useServices } from "./services-context";

const THEME_KEY = "theme";

interface Theme {
    setting: ThemeSetting;
    scheme: ColorScheme;
    colors: Palette;
    /** Applies `setting` at once. Rejects when it cannot be stored. */
    changeSetting(setting: ThemeSetting): Promise<void>;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>("ThemeContext");

export { useTheme };

/** Provides the theme. Renders nothing until the stored setting is known, so the wrong theme never flashes. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
    const { preferences, system } = useServices();
    const [setting, setSetting] = useState<ThemeSetting | null>(null);
    const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
    const scheme = setting === null || setting === "system" ? systemScheme : setting;

    useEffect(() => {
        preferences.readValue(THEME_KEY).then(
            (value) => setSetting(THEME_SETTINGS.find((candidate) => candidate === value) ?? "system"),
            // An unreadable preference must not keep the user from their notes.
            () => setSetting("system"),
        );
    }, [preferences]);

    useLayoutEffect(() => {
        if (setting !== null) {
            system.applyTheme(setting, scheme, PALETTES[scheme].background);
        }
    }, [system, setting, scheme]);

    function changeSetting(nextSetting: ThemeSetting): Promise<void> {
        setSetting(nextSetting);
        return preferences.writeValue(THEME_KEY, nextSetting);
    }

    if (setting === null) {
        return null;
    }
    return <ThemeContext value={{ setting, scheme, colors: PALETTES[scheme], changeSetting }}>{children}</ThemeContext>;
}
