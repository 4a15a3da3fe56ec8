import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const VARIANT_CLASSES = {
    title: "type-title font-bold",
    header: "type-header font-bold",
    body: "type-body font-regular",
    bodyMedium: "type-body font-medium",
    bodyStrong: "type-body font-semibold",
    small: "type-small font-regular",
    smallMedium: "type-small font-medium",
    code: "type-small font-mono",
    codeLarge: "type-body font-mono",
    meta: "type-meta font-regular",
    metaMedium: "type-meta font-medium",
    label: "type-label font-semibold uppercase tracking-[0.5px]",
    labelPlain: "type-label font-medium",
};

const COLOR_CLASSES = {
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
};

export type TextColor = keyof typeof COLOR_CLASSES;

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: TextColor;
}

/** Text in one of the app's type styles and colors. It scales up to 200% with the system's text size. */
export function Text({ variant = "body", color = "foreground", className = "", ...props }: TextProps): ReactNode {
    const classes = `${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`;
    return <NativeText maxFontSizeMultiplier={2} className={classes} {...props} />;
}
