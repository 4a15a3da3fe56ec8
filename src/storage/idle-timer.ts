const IDLE_DELAY_MS = 10_000;

/** Tells its subscribers when no task has been running for `IDLE_DELAY_MS`. */
export interface IdleTimer {
    /** Counts `task` as activity until it settles. */
    trackActivity<Result>(task: Promise<Result>): Promise<Result>;
    /** Returns the unsubscribe function. */
    subscribe(listener: () => void): () => void;
}

/** Creates a timer, which runs only while it has a subscriber. */
export function createIdleTimer(): IdleTimer {
    const listeners = new Set<() => void>();
    let activeTaskCount = 0;
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function restartTimeout(): void {
        clearTimeout(timeout);
        if (activeTaskCount === 0 && listeners.size > 0) {
            timeout = setTimeout(() => listeners.forEach((listener) => listener()), IDLE_DELAY_MS);
        }
    }

    return {
        async trackActivity(task) {
            activeTaskCount += 1;
            restartTimeout();
            try {
                return await task;
            } finally {
                activeTaskCount -= 1;
                restartTimeout();
            }
        },
        subscribe(listener) {
            listeners.add(listener);
            restartTimeout();
            return () => {
                listeners.delete(listener);
                restartTimeout();
            };
        },
    };
}
