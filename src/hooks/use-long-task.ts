import { useState } from "react";

import type { ProgressListener } from "@/models/batches";

/** Shorter tasks show no overlay, which would only flash. */
const OVERLAY_DELAY_MS = 200;

export interface Progress {
    label: string;
    completedCount: number;
    totalCount: number;
    /** Whether the counts are notes. Any other unit shows as a percentage. */
    countsItems: boolean;
}

export interface LongTask {
    isRunning: boolean;
    progress: Progress | null;
    runTask<Result>(
        display: Pick<Progress, "label" | "countsItems">,
        task: (onProgress: ProgressListener) => Promise<Result>,
    ): Promise<Result>;
}

/** Tracks one task at a time for `ProgressOverlay`. */
export function useLongTask(): LongTask {
    const [isRunning, setIsRunning] = useState(false);
    const [progress, setProgress] = useState<Progress | null>(null);

    return {
        isRunning,
        progress,
        runTask(display, task) {
            const startTime = performance.now();
            setIsRunning(true);
            return task((completedCount, totalCount) => {
                if (performance.now() - startTime >= OVERLAY_DELAY_MS) {
                    // On iOS, an overlay that appears at the very end could collide with the share sheet.
                    const isFinished = completedCount === totalCount;
                    setProgress((current) =>
                        isFinished && current === null ? null : { ...display, completedCount, totalCount },
                    );
                }
            }).finally(() => {
                setIsRunning(false);
                setProgress(null);
            });
        },
    };
}
