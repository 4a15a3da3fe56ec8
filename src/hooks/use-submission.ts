import { useRef, useState } from "react";

import { describeError, UserError } from "@/models/user-error";

export interface Submission {
    /** Has no effect while an earlier submission is pending, even within one render. */
    submit(): void;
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
export function useSubmission(action: () => Promise<unknown>): Submission {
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

    function submit(): void {
        if (isPendingRef.current) {
            return;
        }
        setPending(true);
        setFailure(NO_FAILURE);
        action()
            .catch(recordFailure)
            .finally(() => setPending(false));
    }

    return { submit, clearError: () => setFailure(NO_FAILURE), isPending, ...failure };
}
