import { yieldToEventLoop } from "@/models/batches";

import { validateEntryCount } from "../limits";
import type { SourceEntry } from "../source-file";

const ENTRIES_PER_BATCH = 100;

/** Collects `entries` up to the entry limit, yielding to the event loop between batches. */
export async function collectEntries(entries: Iterable<SourceEntry>): Promise<SourceEntry[]> {
    const collectedEntries: SourceEntry[] = [];
    for (const entry of entries) {
        collectedEntries.push(entry);
        validateEntryCount(collectedEntries.length);
        if (collectedEntries.length % ENTRIES_PER_BATCH === 0) {
            await yieldToEventLoop();
        }
    }
    return collectedEntries;
}
