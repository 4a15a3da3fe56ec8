import { useEffect, useState } from "react";

import { useStore } from "@/context/store-context";
import { useToday } from "@/context/today-context";
import { getBlockedUntil } from "@/lock/attempt-limit";

import { useRemainingTime } from "./use-remaining-time";
import { useSubmission, type Submission } from "./use-submission";

export interface PasswordAttempt extends Submission {
    /** How long input stays blocked. 0 when it is not. */
    blockedMs: number;
}

/** Runs `checkPassword` on submit, and tracks the stored attempt limit. */
export function usePasswordAttempt(checkPassword: () => Promise<void>): PasswordAttempt {
    const store = useStore();
    const today = useToday();
    const [blockedUntil, setBlockedUntil] = useState<number | null>(null);
    const submission = useSubmission(() =>
        checkPassword().finally(async () => setBlockedUntil(await getBlockedUntil(store))),
    );

    useEffect(() => {
        // The limit is enforced again on submit, which also reports any storage failure.
        getBlockedUntil(store).then(setBlockedUntil, () => setBlockedUntil(null));
    }, [store, today]);

    return { ...submission, blockedMs: useRemainingTime(blockedUntil) };
}
