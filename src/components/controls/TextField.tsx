import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "../ui/Icon";
import { FieldFrame } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { PlainTextInput, type PlainTextInputProps } from "./PlainTextInput";

export interface TextFieldProps extends PlainTextInputProps {
    value: string;
    onChangeText(text: string): void;
    icon?: IconName;
    isClearable?: boolean;
    trailing?: ReactNode;
    error?: string | null;
}

/** A framed input with an optional icon, clear button and trailing control. */
export function TextField({
    icon,
    isClearable,
    trailing,
    error,
    className = "",
    ...inputProps
}: TextFieldProps): ReactNode {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <FieldFrame isFocused={isFocused} error={error}>
            {icon && (
                <View className="pl-3.5">
                    <Icon name={icon} color="muted" />
                </View>
            )}
            <PlainTextInput
                {...inputProps}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                className={`min-w-0 flex-1 p-3 ${className}`}
            />
            {isClearable && inputProps.value !== "" && (
                <IconButton
                    icon="close-circle"
                    label="Clear"
                    color="muted"
                    size={18}
                    onPress={() => inputProps.onChangeText("")}
                />
            )}
            {trailing}
        </FieldFrame>
    );
}
