import { useRef, useState } from "react";

import { describeError, UserError } from "@/models/user-error";

export interface Submission<Arguments extends unknown[] = []> {
    /** Has no effect while an earlier submission is pending, even within one render. */
    submit(...values: Arguments): void;
    clearError(): void;
    isPending: boolean;
    /** The user's message for the last failure. */
    error: string | null;
    /** The `code` of the last failure, when it was a `UserError`. */
    errorCode: string | null;
}

type Failure = Pick<Submission, "error" | "errorCode">;

const NO_FAILURE: Failure = { error: null, errorCode: null };

/** Runs a form's `action`, one at a time, and keeps its error for the form to show. */
export function useSubmission<Arguments extends unknown[]>(
    action: (...values: Arguments) => Promise<unknown>,
): Submission<Arguments> {
    const isPendingRef = useRef(false);
    const [isPending, setIsPending] = useState(false);
    const [failure, setFailure] = useState(NO_FAILURE);

    function setPending(value: boolean): void {
        isPendingRef.current = value;
        setIsPending(value);
    }

    function recordFailure(error: unknown): void {
        setFailure({ error: describeError(error), errorCode: error instanceof UserError ? error.code : null });
    }

    function submit(...values: Arguments): void {
        if (isPendingRef.current) {
            return;
        }
        setPending(true);
        setFailure(NO_FAILURE);
        action(...values)
            .catch(recordFailure)
            .finally(() => setPending(false));
    }

    return { submit, clearError: () => setFailure(NO_FAILURE), isPending, ...failure };
}
