import type { ReactNode } from "react";

import type { Progress } from "@/context/progress-context";
import { formatNumber } from "@/models/text";

import { Dialog } from "../ui/Dialog";
import { ProgressBar } from "../ui/Loading";

/** A bar, with its count or percentage beneath. */
export function ProgressView({ progress }: { progress: Progress }): ReactNode {
    const { completedCount, totalCount, countsItems } = progress;
    const percentage = Math.floor((100 * completedCount) / Math.max(totalCount, 1));
    return (
        <div className="progress-view">
            <ProgressBar {...progress} />
            <p className="hint" hidden={totalCount === 0}>
                {countsItems ? `${formatNumber(completedCount)} of ${formatNumber(totalCount)}` : `${percentage}%`}
            </p>
        </div>
    );
}

/** Blocks the page while a long task runs. */
export function ProgressDialog({ progress }: { progress: Progress | null }): ReactNode {
    return (
        progress !== null && (
            <Dialog title={progress.label}>
                <ProgressView progress={progress} />
            </Dialog>
        )
    );
}
