import { useExistingPassword } from "./use-existing-password";
import { usePasswordAttempt, type FormField, type PasswordForm } from "./use-password-attempt";

/** The state of a form with one existing password. */
export interface PasswordEntry extends PasswordForm {
    password: FormField;
}

/** Returns the state of a form that passes its password to `onSubmit`, which rejects with the error to show. */
export function usePasswordEntry(onSubmit: (password: string) => Promise<void>): PasswordEntry {
    const [password, setPassword] = useExistingPassword();
    const attempt = usePasswordAttempt(() => onSubmit(password), { isFilled: password !== "" });
    return { ...attempt.form, password: attempt.buildField(password, setPassword, attempt.error) };
}
