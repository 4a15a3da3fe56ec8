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

export interface PasswordAttempt extends Submission {
    /** Returns the props of an input whose change also clears the last failure. */
    buildField(value: string, setValue: (value: string) => void, error: string | null): FormField;
    /** How long input stays blocked. 0 when it is not. */
    blockedMs: number;
}

/** Runs `checkPassword` on submit, and tracks the stored attempt limit. */
export function usePasswordAttempt(checkPassword: () => Promise<void>): PasswordAttempt {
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

    // The live countdown already says it, and the message of that error would stand still.
    const error = submission.errorCode === "attempts-blocked" ? null : submission.error;
    return { ...submission, error, buildField, blockedMs: useRemainingTime(blockedUntil) };
}
