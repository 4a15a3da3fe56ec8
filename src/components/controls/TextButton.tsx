import type { ReactNode } from "react";

import { CHROME_FONT_SCALE, MAX_FONT_SCALE } from "@/styles/typography";

import { Text, type TextColor } from "../ui/Text";
import { Touchable } from "./Touchable";

interface TextButtonProps {
    label: string;
    color?: TextColor;
    isStrong?: boolean;
    /** Aligns the label with the screen's padding and limits its scale. */
    isInHeader?: boolean;
    disabled?: boolean;
    onPress(): void;
}

/** A button that is only a label. */
export function TextButton({
    label,
    color = "accent",
    isStrong,
    isInHeader,
    disabled,
    onPress,
}: TextButtonProps): ReactNode {
    return (
        <Touchable
            disabled={disabled}
            onPress={onPress}
            className={`items-center justify-center ${isInHeader ? "px-2.5" : ""}`}
        >
            <Text
                variant={isStrong ? "bodyStrong" : "bodyMedium"}
                color={color}
                maxFontSizeMultiplier={isInHeader ? CHROME_FONT_SCALE : MAX_FONT_SCALE}
                className="text-center"
            >
                {label}
            </Text>
        </Touchable>
    );
}
