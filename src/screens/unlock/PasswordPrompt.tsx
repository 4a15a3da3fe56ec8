import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { PasswordField } from "@/components/controls/PasswordField";
import { TextButton } from "@/components/controls/TextButton";
import { PasswordForm } from "@/components/lock/PasswordForm";
import { usePasswordAttempt } from "@/hooks/use-password-attempt";

interface PasswordPromptProps {
    message: string;
    /** Rejects with the message to show. */
    onSubmit(password: string): Promise<void>;
    onForgot?(): void;
}

/** Asks for an existing password, under the attempt limit. */
export function PasswordPrompt({ message, onSubmit, onForgot }: PasswordPromptProps): ReactNode {
    const [password, setPassword] = useState("");
    const attempt = usePasswordAttempt(() => onSubmit(password));
    const isBlocked = attempt.blockedMs > 0;
    const canSubmit = password !== "" && !isBlocked && !attempt.isPending;

    return (
        <PasswordForm title="Unlock" message={message} blockedMs={attempt.blockedMs}>
            <PasswordField
                label="Password"
                autoComplete="current-password"
                returnKeyType="go"
                autoFocus
                editable={!isBlocked}
                value={password}
                error={attempt.error}
                onChangeText={(text) => {
                    setPassword(text);
                    attempt.clearError();
                }}
                onSubmitEditing={canSubmit ? attempt.submit : undefined}
            />
            <View className="gap-2 pt-4">
                <Button
                    label={attempt.isPending ? "Unlocking…" : "Unlock"}
                    disabled={!canSubmit}
                    onPress={attempt.submit}
                />
                {onForgot && <TextButton label="Forgot password?" onPress={onForgot} />}
            </View>
        </PasswordForm>
    );
}
