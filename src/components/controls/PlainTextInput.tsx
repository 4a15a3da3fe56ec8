import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useTheme } from "@/context/theme-context";

export interface PlainTextInputProps extends TextInputProps {
    "aria-label": string;
    ref?: Ref<TextInput>;
}

/** A text input that stores exactly what is typed: no correction, capitalization or smart editing. */
export function PlainTextInput({ className = "", ...props }: PlainTextInputProps): ReactNode {
    const { colors, scheme } = useTheme();
    return (
        <TextInput
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            className={`font-regular text-foreground ${props.multiline ? "type-body" : "type-input"} ${className}`}
            {...props}
        />
    );
}
