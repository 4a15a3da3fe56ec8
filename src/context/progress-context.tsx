import { useState, type PropsWithChildren, type ReactNode } from "react";

import { createRequiredContext } from "./required-context";

/** Shorter tasks show no overlay, which would only flash. */
const OVERLAY_DELAY_MS = 200;
/** The overlay is a modal that reports no dismissal. On iOS, a sheet opened over it can leave it blocking touches. */
const OVERLAY_DISMISSAL_MS = 150;

export interface Progress {
    label: string;
    completedCount: number;
    totalCount: number;
    /** Whether the counts are notes. Any other unit shows as a percentage. */
    countsItems: boolean;
}

/** A `ProgressListener` that can also name the current phase. */
type LongTaskListener = (completedCount: number, totalCount: number, phaseLabel?: string) => void;

/**
 * Runs `task`, showing its progress over the app once it has taken long enough to notice. Settles after the overlay
 * has gone, so the caller can then open a sheet or a picker. `task` itself must not.
 */
type RunLongTask = <Result>(
    label: string,
    task: (onProgress: LongTaskListener) => Promise<Result>,
    options?: Pick<Progress, "countsItems">,
) => Promise<Result>;

const [ProgressContext, useProgressState] = createRequiredContext<{ progress: Progress | null }>("ProgressContext");
const [RunLongTaskContext, useRunLongTask] = createRequiredContext<RunLongTask>("RunLongTaskContext");

export { useProgressState, useRunLongTask };

/** Holds the progress of the current long task. */
export function ProgressProvider({ children }: PropsWithChildren): ReactNode {
    const [progress, setProgress] = useState<Progress | null>(null);

    const runLongTask: RunLongTask = (label, task, { countsItems } = { countsItems: true }) => {
        const startTime = performance.now();
        const overlay = { isShown: false };

        function reportProgress(completedCount: number, totalCount: number, phaseLabel = label): void {
            const isWorthShowing = performance.now() - startTime >= OVERLAY_DELAY_MS && completedCount !== totalCount;
            if (overlay.isShown || isWorthShowing) {
                overlay.isShown = true;
                setProgress({ label: phaseLabel, countsItems, completedCount, totalCount });
            }
        }

        async function hideOverlay(): Promise<void> {
            if (overlay.isShown) {
                setProgress(null);
                await new Promise((resolve) => setTimeout(resolve, OVERLAY_DISMISSAL_MS));
            }
        }

        return task(reportProgress).finally(hideOverlay);
    };

    return (
        <RunLongTaskContext value={runLongTask}>
            <ProgressContext value={{ progress }}>{children}</ProgressContext>
        </RunLongTaskContext>
    );
}
