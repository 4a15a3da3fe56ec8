import type { ColorScheme } from "../models/theme";

const LIGHT_COLORS = {
    background: "#ffffff",
    card: "#f3f6f8",
    border: "#dfe5e9",
    foreground: "#11181c",
    secondary: "#47525a",
    muted: "#616c74",
    accent: "#0968c5",
    "accent-soft": "#e4f0fc",
    "on-accent": "#ffffff",
    due: "#935400",
    "due-soft": "#fdf0d9",
    lock: "#6246c7",
    "lock-soft": "#eee9fc",
    error: "#c42b2b",
    "error-soft": "#fdecec",
    success: "#18753c",
    "success-soft": "#e1f4e7",
    teal: "#0b6e75",
    "teal-soft": "#dcf3f4",
    rose: "#b02a6b",
    "rose-soft": "#fce6f0",
    backdrop: "#11181c80",
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
    background: "#151718",
    card: "#1e2426",
    border: "#2d3438",
    foreground: "#ecedee",
    secondary: "#c0c8cc",
    muted: "#9ba1a6",
    accent: "#62b0ff",
    "accent-soft": "#173049",
    "on-accent": "#0a1a2b",
    due: "#f3bb62",
    "due-soft": "#3a2c13",
    lock: "#b9a6ff",
    "lock-soft": "#2c2549",
    error: "#ff8a80",
    "error-soft": "#3d1f1f",
    success: "#6fd394",
    "success-soft": "#173524",
    teal: "#5fd0d8",
    "teal-soft": "#123436",
    rose: "#ff94c2",
    "rose-soft": "#401e2e",
    backdrop: "#000000b3",
};

/** The only definition of the colors. The style classes, the desktop page and the app icon derive from it. */
export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Returns the palette of `scheme` as CSS custom properties: `--color-accent` and so on. */
export function buildColorVariables(scheme: ColorScheme): Record<string, string> {
    return Object.fromEntries(Object.entries(PALETTES[scheme]).map(([name, value]) => [`--color-${name}`, value]));
}
