export const THEME_SETTINGS = ["system", "light", "dark"] as const;

export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export type ColorScheme = Exclude<ThemeSetting, "system">;
