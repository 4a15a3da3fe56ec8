import { useState } from "react";

import { useLockSession } from "@/context/lock-context";
import { useRunLongTask } from "@/context/progress-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import type { LockKey } from "@/lock/cipher";
import { changePassword, getPasswordValidationError, setPassword } from "@/lock/password";
import type { LockPrompt, PasswordRequest } from "@/lock/prompt-controller";
import { describePasswordChange, getPasswordTexts, type PasswordTexts } from "@/lock/prompt-texts";

import { useExistingPassword } from "./use-existing-password";
import { usePasswordAttempt, type FormField, type PasswordForm } from "./use-password-attempt";

export interface NewPasswordForm extends PasswordTexts, PasswordForm {
    /** Null unless the password is being changed. */
    oldPassword: FormField | null;
    newPassword: FormField;
    confirmation: FormField;
    onForgot(): void;
}

/** Returns the state of the form that sets the first password, changes it, or replaces a forgotten one. */
export function useNewPasswordForm(prompt: LockPrompt<PasswordRequest>): NewPasswordForm {
    const { request, signal } = prompt;
    const isChange = request.mode === "change";
    const store = useStore();
    const session = useLockSession();
    const showToast = useShowToast();
    const runLongTask = useRunLongTask();
    const [oldPassword, setOldPassword] = useExistingPassword();
    const [newPassword, setNewPassword] = useState("");
    const [confirmation, setConfirmation] = useState("");
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const oldPasswordError = isChange && oldPassword === "" ? "Enter your current password." : null;
    const newPasswordError = getPasswordValidationError(newPassword, isChange ? oldPassword : null);
    const confirmationError = confirmation === newPassword ? null : "The two passwords do not match.";

    /** Returns the new key, or null when the app went to the background meanwhile. */
    async function savePassword(): Promise<LockKey | null> {
        const { epoch } = session.getState();
        if (isChange) {
            const reencryption = await runLongTask("Changing password…", (onProgress) =>
                changePassword(store, oldPassword, newPassword, { signal, onProgress }),
            );
            showToast({ message: describePasswordChange(reencryption) });
            return session.applyReencryption(epoch, reencryption) ? reencryption.key : null;
        }
        const deviceKey = await setPassword(store, newPassword, { signal });
        showToast({ message: "Password set" });
        return session.addSecrets(epoch, { deviceKey }) ? deviceKey : null;
    }

    async function saveIfValid(): Promise<void> {
        setHasSubmitted(true);
        if (oldPasswordError === null && newPasswordError === null && confirmationError === null) {
            const key = await savePassword();
            prompt.finish(key === null ? { status: "canceled" } : { status: "password-set", key });
        }
    }

    // While checks are blocked, a new password can be set, but none can be changed.
    const attempt = usePasswordAttempt(saveIfValid, { isLimited: isChange });

    function buildField(value: string, setValue: (value: string) => void, error: string | null): FormField {
        return attempt.buildField(value, setValue, hasSubmitted ? error : null);
    }

    const isOldPasswordWrong = attempt.errorCode === "wrong-password";
    const wrongPasswordError = isOldPasswordWrong ? attempt.error : null;
    const saveError = isOldPasswordWrong ? null : attempt.error;
    return {
        ...getPasswordTexts(request),
        ...attempt.form,
        oldPassword: isChange ? buildField(oldPassword, setOldPassword, wrongPasswordError ?? oldPasswordError) : null,
        newPassword: buildField(newPassword, setNewPassword, newPasswordError),
        confirmation: buildField(confirmation, setConfirmation, confirmationError ?? saveError),
        onForgot: () => prompt.redirect({ type: "password", mode: "forgot" }),
    };
}
