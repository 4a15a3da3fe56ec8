import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useStore } from "@/context/store-context";
import { useToday } from "@/context/today-context";
import { getBlockedUntil } from "@/lock/attempt-limit";
import { describeError } from "@/models/user-error";

import { useRemainingTime } from "./use-remaining-time";

export interface PasswordAttempt {
    submit(): void;
    clearError(): void;
    isPending: boolean;
    error: string | null;
    /** How long input stays blocked. 0 when it is not. */
    blockedMs: number;
}

/** Runs `checkPassword` on submit, and tracks its error and the stored attempt limit. */
export function usePasswordAttempt(checkPassword: () => Promise<void>): PasswordAttempt {
    const store = useStore();
    const today = useToday();
    const [blockedUntil, setBlockedUntil] = useState<number | null>(null);
    const blockedMs = useRemainingTime(blockedUntil);
    const { mutate, reset, isPending, error } = useMutation({ mutationFn: checkPassword });

    useEffect(() => {
        // The limit is enforced again on submit, which also reports any storage failure.
        getBlockedUntil(store).then(setBlockedUntil, () => setBlockedUntil(null));
    }, [store, today, error]);

    return {
        submit: () => void (isPending || mutate()),
        clearError: () => void (error && reset()),
        isPending,
        error: error && describeError(error),
        blockedMs,
    };
}
