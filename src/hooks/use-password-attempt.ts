import { useEffect, useEffectEvent, useState } from "react";

import { useStore } from "@/context/store-context";
import { useVisibilityEffect } from "@/context/use-visibility-effect";
import { getBlockedUntil } from "@/lock/attempt-limit";

import { useRemainingTime } from "./use-remaining-time";
import { useSubmission, type Submission } from "./use-submission";

/** The props of one input of a password form. */
export interface FormField {
    value: string;
    error: string | null;
    onChangeText(value: string): void;
}

/** What every password form has. */
export interface PasswordForm {
    /** How long password checks stay blocked. 0 when they are not. */
    blockedMs: number;
    isPending: boolean;
    canSubmit: boolean;
    /** Has no effect unless `canSubmit` is true. */
    submit(): void;
}

interface AttemptOptions {
    /** Whether the inputs are complete enough to submit. */
    isFilled?: boolean;
    /** False when no existing password is checked, so that the attempt limit does not apply. */
    isLimited?: boolean;
}

export interface PasswordAttempt extends Pick<Submission, "error" | "errorCode"> {
    form: PasswordForm;
    /** Returns the props of an input whose change also clears the last failure. */
    buildField(value: string, setValue: (value: string) => void, error: string | null): FormField;
}

/** Runs `checkPassword` on submit, and tracks the stored attempt limit. */
export function usePasswordAttempt(
    checkPassword: () => Promise<void>,
    { isFilled = true, isLimited = true }: AttemptOptions,
): PasswordAttempt {
    const store = useStore();
    const [blockedUntil, setBlockedUntil] = useState<number | null>(null);

    function refreshBlock(): Promise<void> {
        // The limit is enforced again on submit, which also reports any storage failure.
        return getBlockedUntil(store).then(setBlockedUntil, () => setBlockedUntil(null));
    }

    const submission = useSubmission(() => checkPassword().finally(refreshBlock));
    const refreshOnMount = useEffectEvent(refreshBlock);
    useEffect(() => void refreshOnMount(), []);
    useVisibilityEffect("foreground", refreshBlock);

    function buildField(value: string, setValue: (value: string) => void, error: string | null): FormField {
        return {
            value,
            error,
            onChangeText(text) {
                setValue(text);
                submission.clearError();
            },
        };
    }

    const { isPending, errorCode } = submission;
    const blockedMs = useRemainingTime(blockedUntil);
    const canSubmit = isFilled && !isPending && !(isLimited && blockedMs > 0);

    function submitForm(): void {
        if (canSubmit) {
            submission.submit();
        }
    }

    // The live countdown already says it, and the message of that error would stand still.
    const error = errorCode === "attempts-blocked" ? null : submission.error;
    return { form: { blockedMs, isPending, canSubmit, submit: submitForm }, error, errorCode, buildField };
}
