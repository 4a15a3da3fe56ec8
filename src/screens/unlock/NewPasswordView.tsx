import { useRef, type ReactNode } from "react";
import { View, type TextInput } from "react-native";

import { Button } from "@/components/controls/Button";
import { PasswordField } from "@/components/controls/PasswordField";
import { TextButton } from "@/components/controls/TextButton";
import { useNewPasswordForm } from "@/hooks/use-new-password-form";
import { MIN_PASSWORD_LENGTH } from "@/lock/password";
import type { LockPrompt, PasswordRequest } from "@/lock/prompt-controller";

import { PromptFrame } from "./PromptFrame";

/** Sets the first password, changes it, or replaces a forgotten one. */
export function NewPasswordView({ prompt }: { prompt: LockPrompt<PasswordRequest> }): ReactNode {
    const form = useNewPasswordForm(prompt);
    const newPasswordRef = useRef<TextInput>(null);
    const confirmationRef = useRef<TextInput>(null);

    return (
        <PromptFrame title={form.title} message={form.message} blockedMs={form.blockedMs} onCancel={prompt.cancel}>
            {form.oldPassword !== null && (
                <PasswordField
                    label="Current password"
                    autoComplete="current-password"
                    returnKeyType="next"
                    editable={form.blockedMs === 0}
                    onSubmitEditing={() => newPasswordRef.current?.focus()}
                    {...form.oldPassword}
                />
            )}
            <PasswordField
                ref={newPasswordRef}
                label="New password"
                placeholder={`At least ${MIN_PASSWORD_LENGTH} characters`}
                autoComplete="new-password"
                returnKeyType="next"
                onSubmitEditing={() => confirmationRef.current?.focus()}
                {...form.newPassword}
            />
            <PasswordField
                ref={confirmationRef}
                label="Confirm password"
                autoComplete="new-password"
                returnKeyType="done"
                onSubmitEditing={form.submit}
                {...form.confirmation}
            />
            <View className="gap-2 pt-5">
                <Button
                    label={form.isPending ? "Saving…" : form.submitLabel}
                    disabled={!form.canSubmit}
                    onPress={form.submit}
                />
                {form.oldPassword !== null && <TextButton label="Forgot password?" onPress={form.onForgot} />}
            </View>
        </PromptFrame>
    );
}
