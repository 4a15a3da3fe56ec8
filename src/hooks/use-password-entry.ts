import { useExistingPassword } from "./use-existing-password";
import { usePasswordAttempt, type FormField } from "./use-password-attempt";

/** The state of a form with one existing password. */
export interface PasswordEntry {
    password: FormField;
    /** How long input stays blocked. 0 when it is not. */
    blockedMs: number;
    isPending: boolean;
    canSubmit: boolean;
    submit(): void;
}

/** Returns the state of a form that passes its password to `onSubmit`, which rejects with the error to show. */
export function usePasswordEntry(onSubmit: (password: string) => Promise<void>): PasswordEntry {
    const [password, setPassword] = useExistingPassword();
    const attempt = usePasswordAttempt(() => onSubmit(password));
    const { blockedMs, isPending } = attempt;
    const canSubmit = password !== "" && blockedMs === 0 && !isPending;

    return {
        password: attempt.buildField(password, setPassword, attempt.error),
        blockedMs,
        isPending,
        canSubmit,
        submit() {
            if (canSubmit) {
                attempt.submit();
            }
        },
    };
}
