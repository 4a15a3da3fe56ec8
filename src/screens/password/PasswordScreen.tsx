import { useRef, useState, type ReactNode } from "react";
import { View, type TextInput } from "react-native";

import { Button } from "@/components/controls/Button";
import { PasswordField } from "@/components/controls/PasswordField";
import { TextButton } from "@/components/controls/TextButton";
import { PasswordForm } from "@/components/lock/PasswordForm";
import { useLockSession } from "@/context/lock-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { usePasswordAttempt } from "@/hooks/use-password-attempt";
import { changePassword, getPasswordValidationError, MIN_PASSWORD_LENGTH, setPassword } from "@/lock/password";
import { formatCount } from "@/models/text";
import type { StackScreenProps } from "@/routing/routes";

const TEXTS = {
    set: {
        title: "Set lock password",
        message:
            "It opens your locked notes. A forgotten password cannot be recovered, so choose one you will remember.",
        submitLabel: "Set password",
    },
    change: {
        title: "Change password",
        message: "Your locked notes move to the new password. Your other devices get them at the next sync.",
        submitLabel: "Change password",
    },
    forgot: {
        title: "Forgot password",
        message:
            "A forgotten password cannot be recovered, and the notes locked with it stay unreadable. " +
            "They are kept, in case you remember it. You can set a new password for future notes.",
        submitLabel: "Set new password",
    },
};

function describeChange(skippedCount: number): string {
    return skippedCount === 0
        ? "Password changed"
        : `Password changed. ${formatCount(skippedCount, "note")} locked with another password did not change.`;
}

/** Sets the first password, changes it, or replaces a forgotten one. */
export function PasswordScreen({ navigation, route }: StackScreenProps<"Password">): ReactNode {
    const { mode } = route.params;
    const { title, message, submitLabel } = TEXTS[mode];
    const isChange = mode === "change";
    const store = useStore();
    const session = useLockSession();
    const showToast = useShowToast();
    const newPasswordRef = useRef<TextInput>(null);
    const confirmationRef = useRef<TextInput>(null);
    const [fields, setFields] = useState({ oldPassword: "", newPassword: "", confirmation: "" });
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const { oldPassword, newPassword, confirmation } = fields;
    const oldPasswordProblem = isChange && oldPassword === "" ? "Enter your current password." : null;
    const newPasswordProblem = getPasswordValidationError(newPassword);
    const confirmationProblem = confirmation === newPassword ? null : "The two passwords do not match.";

    const attempt = usePasswordAttempt(async () => {
        setHasSubmitted(true);
        if (oldPasswordProblem ?? newPasswordProblem ?? confirmationProblem) {
            return;
        }
        const { epoch } = session.getState();
        const change = isChange ? await changePassword(store, oldPassword, newPassword) : null;
        session.addSecrets(epoch, { deviceKey: change?.key ?? (await setPassword(store, newPassword)) });
        showToast({ message: change === null ? "Password set" : describeChange(change.skippedCount) });
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    });
    const blockedMs = isChange ? attempt.blockedMs : 0;

    function updateFields(changes: Partial<typeof fields>): void {
        setFields((current) => ({ ...current, ...changes }));
        attempt.clearError();
    }

    return (
        <PasswordForm title={title} message={message} blockedMs={blockedMs}>
            {isChange && (
                <PasswordField
                    label="Current password"
                    autoComplete="current-password"
                    returnKeyType="next"
                    editable={blockedMs === 0}
                    value={oldPassword}
                    error={attempt.error ?? (hasSubmitted ? oldPasswordProblem : null)}
                    onChangeText={(text) => updateFields({ oldPassword: text })}
                    onSubmitEditing={() => newPasswordRef.current?.focus()}
                />
            )}
            <PasswordField
                ref={newPasswordRef}
                label="New password"
                placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
                autoComplete="new-password"
                returnKeyType="next"
                value={newPassword}
                error={hasSubmitted ? newPasswordProblem : null}
                onChangeText={(text) => updateFields({ newPassword: text })}
                onSubmitEditing={() => confirmationRef.current?.focus()}
            />
            <PasswordField
                ref={confirmationRef}
                label="Confirm password"
                autoComplete="new-password"
                returnKeyType="done"
                value={confirmation}
                error={(hasSubmitted ? confirmationProblem : null) ?? (isChange ? null : attempt.error)}
                onChangeText={(text) => updateFields({ confirmation: text })}
                onSubmitEditing={attempt.submit}
            />
            <View className="gap-2 pt-5">
                <Button
                    label={attempt.isPending ? "Saving…" : submitLabel}
                    disabled={attempt.isPending || blockedMs > 0}
                    onPress={attempt.submit}
                />
                {isChange && (
                    <TextButton
                        label="Forgot password?"
                        onPress={() => navigation.replace("Password", { mode: "forgot" })}
                    />
                )}
            </View>
        </PasswordForm>
    );
}
