import { useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import { View, type TextInput } from "react-native";

import { Button } from "@/components/controls/Button";
import { PasswordField } from "@/components/controls/PasswordField";
import { usePasswordEntry } from "@/hooks/use-password-entry";

import { PromptFrame } from "./PromptFrame";

interface PasswordEntryViewProps {
    subject?: string;
    message: string;
    /** Shown above the field. */
    notice?: ReactNode;
    /** False while the system's biometric prompt is about to show, which the keyboard would only cover. */
    shouldFocus?: boolean;
    /** Rejects with the error to show. */
    onSubmit(password: string): Promise<void>;
    onCancel(): void;
}

/** Asks for an existing password, under the attempt limit. `children` are the other ways on. */
export function PasswordEntryView({
    notice,
    shouldFocus = true,
    onSubmit,
    children,
    ...frameProps
}: PropsWithChildren<PasswordEntryViewProps>): ReactNode {
    const entry = usePasswordEntry(onSubmit);
    const fieldRef = useRef<TextInput>(null);

    useEffect(() => {
        if (shouldFocus) {
            fieldRef.current?.focus();
        }
    }, [shouldFocus]);

    return (
        <PromptFrame title="Unlock" blockedMs={entry.blockedMs} {...frameProps}>
            {notice}
            <PasswordField
                ref={fieldRef}
                label="Password"
                autoComplete="current-password"
                returnKeyType="go"
                editable={entry.blockedMs === 0}
                onSubmitEditing={entry.submit}
                {...entry.password}
            />
            <View className="gap-2 pt-4">
                <Button
                    label={entry.isPending ? "Unlocking…" : "Unlock"}
                    disabled={!entry.canSubmit}
                    onPress={entry.submit}
                />
                {children}
            </View>
        </PromptFrame>
    );
}
