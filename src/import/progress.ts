import { processInBatches, type ProgressListener } from "@/models/batches";

/** One batch takes a few ms in an engine with no JIT. */
const VALUES_PER_BATCH = 250;

/** `reading` counts bytes or ZIP members, `parsing` characters, and the other phases entries. */
export type ImportPhase = "reading" | "parsing" | "converting" | "checking" | "locking" | "saving";

export type ImportProgressListener = (phase: ImportPhase, completedCount: number, totalCount: number) => void;

export interface ImportProgress {
    phase: ImportPhase;
    completedCount: number;
    totalCount: number;
}

/** Returns how much of its phase is complete, from 0 to 100. */
export function getPercentage({ completedCount, totalCount }: ImportProgress): number {
    return totalCount === 0 ? 0 : Math.floor((100 * completedCount) / totalCount);
}

/** The default listener. */
export function ignoreProgress(): void {}

/** Returns the listener of one `phase`. */
export function bindPhase(onProgress: ImportProgressListener, phase: ImportPhase): ProgressListener {
    return (completedCount, totalCount) => onProgress(phase, completedCount, totalCount);
}

/** Calls `visit` with each of `values`, reporting their count and yielding to the event loop between batches. */
export function visitValues<Value>(
    values: readonly Value[],
    visit: (value: Value) => void,
    onProgress: ProgressListener = ignoreProgress,
): Promise<void> {
    return processInBatches(values, VALUES_PER_BATCH, (batch, startIndex) => {
        for (const value of batch) {
            visit(value);
        }
        onProgress(startIndex + batch.length, values.length);
    });
}
