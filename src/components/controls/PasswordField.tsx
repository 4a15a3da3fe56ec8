import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useScreenProtection } from "@/actions/use-screen-protection";

import { SectionLabel } from "../ui/SectionLabel";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface PasswordFieldProps extends Omit<TextFieldProps, "aria-label"> {
    label: string;
    autoComplete: "current-password" | "new-password";
}

/** A labeled password input that works with the system's autofill and can show its text. */
export function PasswordField({ label, ...fieldProps }: PasswordFieldProps): ReactNode {
    const [isVisible, setIsVisible] = useState(false);
    useScreenProtection(isVisible);
    return (
        <View>
            <SectionLabel label={label} />
            <TextField
                aria-label={label}
                secureTextEntry={!isVisible}
                submitBehavior="submit"
                trailing={
                    <IconButton
                        icon={isVisible ? "eye-off-outline" : "eye-outline"}
                        label={`${isVisible ? "Hide" : "Show"} ${label.toLowerCase()}`}
                        color="muted"
                        onPress={() => setIsVisible(!isVisible)}
                    />
                }
                {...fieldProps}
            />
        </View>
    );
}
