import { buildEntryItem } from "@/export/export-entry";
import type { ExportEnding } from "@/export/export-parser";
import { iterateExportEntries } from "@/export/export-reader";
import { yieldToEventLoop, type ProgressListener } from "@/models/batches";
import { formatTimestamp, type Item } from "@/models/item";
import type { Store } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

/** Small enough that typing stays smooth while the rest loads. */
const BATCH_SIZE = 400;
const SEPARATOR = "\n---";

/** Estimates the number of notes without parsing them. */
function countSeparators(text: string): number {
    let count = 0;
    for (let index = text.indexOf(SEPARATOR); index !== -1; index = text.indexOf(SEPARATOR, index + 1)) {
        count += 1;
    }
    return count;
}

/**
 * Writes the notes of the export `text` to `store` in the file's order, which is newest first. Each batch is one
 * commit, so the first rows show at once. Throws `UnreadableFileError`, or the reason of `signal`.
 */
export async function loadExport(
    store: Store,
    text: string,
    { signal, onProgress }: { signal: AbortSignal; onProgress: ProgressListener },
): Promise<ExportEnding> {
    const defaultTimestamp = formatTimestamp(store.clock.getNow());
    const totalCount = countSeparators(text) + 1;
    const entries = iterateExportEntries(text);
    let next = entries.next();
    let loadedCount = 0;
    while (!next.done) {
        const items: Item[] = [];
        for (; !next.done && items.length < BATCH_SIZE; next = entries.next()) {
            items.push(buildEntryItem(next.value, store.crypto.createUuid, defaultTimestamp));
        }
        signal.throwIfAborted();
        await store.write((transaction) => writeItems(transaction, items, { storedItems: new Map() }));
        loadedCount += items.length;
        onProgress(loadedCount, totalCount);
        await yieldToEventLoop();
    }
    return next.value;
}
