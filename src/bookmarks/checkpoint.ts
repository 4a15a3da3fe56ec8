import { processInBatches, yieldToEventLoop, type ProgressListener } from "@/models/batches";

/** Bytes or characters between checkpoints. One chunk takes a few ms in an engine with no JIT. */
export const CHUNK_LENGTH = 16 * 1024;

const VALUES_PER_CHECKPOINT = 250;

/** Reports the completed `fraction` of a task, from 0 to 1, and yields to the event loop when that is due. */
export type Checkpoint = (fraction: number) => Promise<void>;

/** Returns a checkpoint that reports to `onProgress` as a count out of `totalCount`, which only grows. */
export function createCheckpoint(totalCount: number, onProgress?: ProgressListener): Checkpoint {
    let reportedCount = -1;
    return (fraction) => {
        const completedCount = Math.round(fraction * totalCount);
        if (completedCount > reportedCount) {
            reportedCount = completedCount;
            onProgress?.(completedCount, totalCount);
        }
        return yieldToEventLoop();
    };
}

/** Returns the checkpoint of a step that covers the range from `start` to `end` of a larger task. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
    return (fraction) => checkpoint(start + (end - start) * fraction);
}

/** Calls `visit` with each of `values`, passing `checkpoint` between batches. */
export function visitValues<Value>(
    values: readonly Value[],
    checkpoint: Checkpoint,
    visit: (value: Value) => void,
): Promise<void> {
    return processInBatches(values, VALUES_PER_CHECKPOINT, (batch, startIndex) => {
        batch.forEach((value) => visit(value));
        return checkpoint((startIndex + batch.length) / values.length);
    });
}

/** Calls `visit` with each of the `parts` of a text of `textLength`, passing `checkpoint` once per chunk. */
export async function visitTextParts<Part extends { endOffset: number }>(
    parts: Iterable<Part>,
    textLength: number,
    checkpoint: Checkpoint,
    visit: (part: Part) => void,
): Promise<void> {
    let checkpointOffset = CHUNK_LENGTH;
    for (const part of parts) {
        visit(part);
        if (part.endOffset >= checkpointOffset) {
            checkpointOffset = part.endOffset + CHUNK_LENGTH;
            await checkpoint(part.endOffset / textLength);
        }
    }
}
