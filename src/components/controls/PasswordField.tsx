import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useScreenProtection } from "@/actions/use-screen-protection";
import { useVisibilityEffect } from "@/context/use-visibility-effect";

import { SectionLabel } from "../ui/SectionLabel";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface PasswordFieldProps extends Omit<TextFieldProps, "aria-label"> {
    label: string;
    autoComplete: "current-password" | "new-password";
}

/**
 * A labeled password input that works with the system's autofill and can show its text. Text that was typed before a
 * trip to the background cannot be shown, since someone else may hold the phone by then.
 */
export function PasswordField({ label, ...fieldProps }: PasswordFieldProps): ReactNode {
    const [isVisible, setIsVisible] = useState(false);
    const [canShow, setCanShow] = useState(true);
    useScreenProtection(isVisible);
    useVisibilityEffect("background", () => {
        setIsVisible(false);
        setCanShow(false);
    });
    if (!canShow && fieldProps.value === "") {
        setCanShow(true);
    }

    const visibilityButton = (
        <IconButton
            icon={isVisible ? "eye-off-outline" : "eye-outline"}
            label={`${isVisible ? "Hide" : "Show"} ${label.toLowerCase()}`}
            color="muted"
            onPress={() => setIsVisible(!isVisible)}
        />
    );
    return (
        <View>
            <SectionLabel label={label} />
            <TextField
                aria-label={label}
                secureTextEntry={!isVisible}
                submitBehavior="submit"
                trailing={canShow ? visibilityButton : null}
                {...fieldProps}
            />
        </View>
    );
}
