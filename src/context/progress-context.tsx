import { useState, type PropsWithChildren, type ReactNode } from "react";

import type { ProgressListener } from "@/models/batches";

import { createRequiredContext } from "./required-context";

/** Shorter tasks show no overlay, which would only flash. */
const OVERLAY_DELAY_MS = 200;

export interface Progress {
    label: string;
    completedCount: number;
    totalCount: number;
    /** Whether the counts are notes. Any other unit shows as a percentage. */
    countsItems: boolean;
}

/** Runs `task`, showing its progress over the app once it has taken long enough to notice. */
type RunLongTask = <Result>(
    label: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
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
        return task((completedCount, totalCount) => {
            if (performance.now() - startTime >= OVERLAY_DELAY_MS) {
                // On iOS, an overlay that appears at the very end could collide with the share sheet.
                const isFinished = completedCount === totalCount;
                setProgress((current) =>
                    isFinished && current === null ? null : { label, countsItems, completedCount, totalCount },
                );
            }
        }).finally(() => setProgress(null));
    };

    return (
        <RunLongTaskContext value={runLongTask}>
            <ProgressContext value={{ progress }}>{children}</ProgressContext>
        </RunLongTaskContext>
    );
}
