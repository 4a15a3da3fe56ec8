const TIME_SLICE_MS = 30;

export type ProgressListener = (completedCount: number, totalCount: number) => void;

let timeSliceStart = 0;

/** Yields to the event loop when the current time slice is used up. Long loops call it between batches. */
export async function yieldToEventLoop(): Promise<void> {
    if (performance.now() - timeSliceStart >= TIME_SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        timeSliceStart = performance.now();
    }
}

/** Calls `processBatch` with consecutive slices of `values`, yielding to the event loop between them. */
export async function processInBatches<Value>(
    values: readonly Value[],
    batchSize: number,
    processBatch: (batch: Value[], startIndex: number) => Promise<void> | void,
): Promise<void> {
    for (let startIndex = 0; startIndex < values.length; startIndex += batchSize) {
        if (startIndex > 0) {
            await yieldToEventLoop();
        }
        await processBatch(values.slice(startIndex, startIndex + batchSize), startIndex);
    }
}
