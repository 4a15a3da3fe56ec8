import { describeError, UserError } from "@/models/user-error";

import { FAILURE_MESSAGES, type SyncFailureReason } from "./sync-state";

/** Ends a session with `reason`. */
export class SyncError extends UserError {
    readonly reason: SyncFailureReason;

    constructor(reason: SyncFailureReason, message: string = FAILURE_MESSAGES[reason]) {
        super(reason, message);
        this.reason = reason;
    }
}

/** Converts any error of a session. Network and protocol errors are already `SyncError`, so the rest are storage's. */
export function convertToSyncError(error: unknown): SyncError {
    if (error instanceof SyncError) {
        return error;
    }
    return new SyncError("storage-failed", `${FAILURE_MESSAGES["storage-failed"]} ${describeError(error)}`);
}
