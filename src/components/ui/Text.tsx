import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE, TYPE_SCALE } from "@/styles/typography";

function buildTextStyle(size: keyof typeof TYPE_SCALE, family: keyof typeof FONT_FAMILIES): TextStyle {
    return { ...TYPE_SCALE[size], fontFamily: FONT_FAMILIES[family] };
}

/** Styles rather than classes, because NativeWind drops `line-height` on a phone. */
export const TEXT_STYLES = StyleSheet.create({
    title: buildTextStyle("title", "bold"),
    header: buildTextStyle("header", "bold"),
    body: buildTextStyle("body", "regular"),
    bodyMedium: buildTextStyle("body", "medium"),
    bodyStrong: buildTextStyle("body", "semibold"),
    small: buildTextStyle("small", "regular"),
    smallMedium: buildTextStyle("small", "medium"),
    smallStrong: buildTextStyle("small", "semibold"),
    code: buildTextStyle("small", "mono"),
    codeLarge: buildTextStyle("body", "mono"),
    codeDisplay: buildTextStyle("display", "mono"),
    meta: buildTextStyle("meta", "regular"),
    metaMedium: buildTextStyle("meta", "medium"),
    metaStrong: buildTextStyle("meta", "semibold"),
    label: { ...buildTextStyle("label", "semibold"), textTransform: "uppercase", letterSpacing: 0.5 },
    labelPlain: buildTextStyle("label", "medium"),
    // With `adjustsFontSizeToFit`, a line height makes iOS shrink the text to its minimum size.
    headerFitted: { ...buildTextStyle("header", "bold"), lineHeight: undefined },
    // A line height misaligns a single-line TextInput on iOS.
    input: { ...buildTextStyle("body", "regular"), lineHeight: undefined },
});

/** The class of each text color, for text nested in a `Text`. */
export const TEXT_COLOR_CLASSES = {
    foreground: "text-foreground",
    secondary: "text-secondary",
    muted: "text-muted",
    accent: "text-accent",
    "on-accent": "text-on-accent",
    background: "text-background",
    due: "text-due",
    lock: "text-lock",
    error: "text-error",
    success: "text-success",
    teal: "text-teal",
    rose: "text-rose",
};

export type TextColor = keyof typeof TEXT_COLOR_CLASSES;

interface TextProps extends NativeTextProps {
    variant?: keyof typeof TEXT_STYLES;
    color?: TextColor;
    /** React Native's `Text` ignores this prop, so it is passed on under its older name. */
    "aria-live"?: "polite";
}

/** Text in one of the app's type styles and colors. It follows the system's text size. */
export function Text({
    variant = "body",
    color = "foreground",
    className = "",
    style,
    "aria-live": liveRegion,
    ...props
}: TextProps): ReactNode {
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            accessibilityLiveRegion={liveRegion}
            className={`${TEXT_COLOR_CLASSES[color]} ${className}`}
            style={[TEXT_STYLES[variant], style]}
            {...props}
        />
    );
}
