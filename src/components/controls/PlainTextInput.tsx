import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useTheme } from "@/context/theme-context";
import { MAX_FONT_SCALE } from "@/styles/typography";

import { TEXT_STYLES } from "../ui/Text";

export interface PlainTextInputProps extends TextInputProps {
    "aria-label": string;
    /** Lets the keyboard correct, capitalize and punctuate. */
    isProse?: boolean;
    ref?: Ref<TextInput>;
}

/** A text input that by default stores exactly what is typed: no correction, capitalization or smart editing. */
export function PlainTextInput({ isProse = false, className = "", ...props }: PlainTextInputProps): ReactNode {
    const { colors, scheme } = useTheme();
    return (
        <TextInput
            autoCapitalize={isProse ? "sentences" : "none"}
            autoComplete="off"
            autoCorrect={isProse}
            spellCheck={isProse}
            smartInsertDelete={isProse}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            style={props.multiline ? TEXT_STYLES.body : TEXT_STYLES.input}
            className={`text-foreground ${className}`}
            {...props}
        />
    );
}
