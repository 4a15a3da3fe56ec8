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

/**
 * Calls `processBatch` with consecutive slices of `values`, yielding to the event loop between them.
 * A slice ends when its total weight reaches `batchSize`.
 */
export async function processInBatches<Value>(
    values: readonly Value[],
    batchSize: number,
    processBatch: (batch: Value[], startIndex: number) => Promise<void> | void,
    getWeight: (value: Value) => number = () => 1,
): Promise<void> {
    for (let startIndex = 0, endIndex = 0; startIndex < values.length; startIndex = endIndex) {
        if (startIndex > 0) {
            await yieldToEventLoop();
        }
        for (let weight = 0; weight < batchSize && endIndex < values.length; endIndex += 1) {
            weight += getWeight(values[endIndex] as Value);
        }
        await processBatch(values.slice(startIndex, endIndex), startIndex);
    }
}

/** Maps `values`, yielding to the event loop between batches. */
export async function mapInBatches<Value, Result>(
    values: readonly Value[],
    batchSize: number,
    mapValue: (value: Value) => Result,
): Promise<Result[]> {
    const results: Result[] = [];
    await processInBatches(values, batchSize, (batch) => batch.forEach((value) => results.push(mapValue(value))));
    return results;
}
