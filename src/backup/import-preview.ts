import type { ConversionCounts } from "@/bookmarks/bookmark-content";
import { createCheckpoint, scaleCheckpoint } from "@/bookmarks/checkpoint";
import type { ProgressListener } from "@/models/batches";
import { formatTimestamp, type Item } from "@/models/item";
import type { PickedFile } from "@/services/file-system";
import type { Store } from "@/storage/store";

import { buildEntryItem, type ExportEntry } from "./export-reader";
import { readImportFile, type ImportSource } from "./import-file";
import { planImport, type MergeCounts } from "./import-plan";

const SAMPLE_ITEM_COUNT = 3;

export interface ImportPreview {
    source: ImportSource;
    /** For display: "Tagleaf export", "Pocket", "Browser bookmarks". */
    sourceName: string;
    counts: MergeCounts & ConversionCounts;
    /** Added, updated and restored items together. The import changes nothing when it is 0. */
    changeCount: number;
    /** The first items that the import writes, or the first in the file when it writes none. */
    sampleItems: Item[];
    /** The input of `applyImport`. */
    entries: readonly ExportEntry[];
}

/**
 * Reads `file` and counts what importing it would do, without changing the store. `onProgress` counts percent,
 * because the number of entries is not yet known. Throws `UnreadableFileError`.
 */
export async function previewImport(
    store: Store,
    file: PickedFile,
    onProgress?: ProgressListener,
): Promise<ImportPreview> {
    const checkpoint = createCheckpoint(100, onProgress);
    const { crypto } = store;
    const now = store.clock.getNow();
    const { source, sourceName, entries, counts } = await readImportFile(
        file,
        now,
        scaleCheckpoint(checkpoint, 0, 0.8),
    );
    const plan = await store.read((reader) => planImport(reader, crypto, entries, scaleCheckpoint(checkpoint, 0.8, 1)));
    await checkpoint(1);
    const changeCount = plan.addedEntries.length + plan.mergedItems.length;
    const newItems = (changeCount > 0 ? plan.addedEntries : entries)
        .slice(0, SAMPLE_ITEM_COUNT)
        .map((entry) => buildEntryItem(entry, () => crypto.createUuid(), formatTimestamp(now)));
    const sampleItems = [...newItems, ...plan.mergedItems.slice(0, SAMPLE_ITEM_COUNT - newItems.length)];
    return { source, sourceName, counts: { ...plan.counts, ...counts }, changeCount, sampleItems, entries };
}
