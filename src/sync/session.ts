import type { ProgressListener } from "@/models/batches";
import type { Network } from "@/services/network";
import type { Store } from "@/storage/store";

import { convertToSyncError, SyncError } from "./sync-error";
import type { SyncProgress, SyncStateListener, SyncSummary } from "./sync-state";

export interface SyncDependencies {
    store: Store;
    network: Network;
}

/** Closes the session's sockets. No state is reported afterward. A merge that has begun still commits. */
export type CancelSync = () => void;

/** What a role needs from its session. */
export interface Session {
    reportState: SyncStateListener;
    /** Reports the start of `phase`, and returns the listener for its progress. */
    startPhase(phase: SyncProgress["phase"]): ProgressListener;
    /** Registers `release` for cancellation. When the session is already canceled, calls it and throws. */
    releaseOnCancel(release: () => void): void;
}

/** Runs one role, and reports its result as the final state. */
export function startSession(
    onState: SyncStateListener,
    runRole: (session: Session) => Promise<SyncSummary>,
): CancelSync {
    const releaseFunctions: (() => void)[] = [];
    let isCanceled = false;

    const reportState: SyncStateListener = (state) => {
        if (!isCanceled) {
            onState(state);
        }
    };

    runRole({
        reportState,
        startPhase(phase) {
            const reportProgress: ProgressListener = (completedCount, totalCount) =>
                reportState({ status: "transferring", progress: { phase, completedCount, totalCount } });
            reportProgress(0, 0);
            return reportProgress;
        },
        releaseOnCancel(release) {
            if (isCanceled) {
                release();
                throw new SyncError("connection-lost");
            }
            releaseFunctions.push(release);
        },
    }).then(
        (summary) => reportState({ status: "done", summary }),
        (error: unknown) => {
            const { reason, message } = convertToSyncError(error);
            reportState({ status: "failed", reason, message });
        },
    );

    return () => {
        isCanceled = true;
        releaseFunctions.splice(0).forEach((release) => release());
    };
}
