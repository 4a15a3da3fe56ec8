import { useRef, useState } from "react";

import { describeError } from "@/models/user-error";

export interface Submission {
    /** Has no effect while an earlier submission is pending, even within one render. */
    submit(): void;
    clearError(): void;
    isPending: boolean;
    /** The user's message for the last failure. */
    error: string | null;
}

/** Runs a form's `action`, one at a time, and keeps its error for the form to show. */
export function useSubmission(action: () => Promise<unknown>): Submission {
    const isPendingRef = useRef(false);
    const [isPending, setIsPending] = useState(false);
    const [error, setError] = useState<string | null>(null);

    function setPending(value: boolean): void {
        isPendingRef.current = value;
        setIsPending(value);
    }

    function submit(): void {
        if (isPendingRef.current) {
            return;
        }
        setPending(true);
        setError(null);
        action()
            .catch((failure: unknown) => setError(describeError(failure)))
            .finally(() => setPending(false));
    }

    return { submit, clearError: () => setError(null), isPending, error };
}
