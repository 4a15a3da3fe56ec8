import { buildEntryItem } from "@/export/export-entry";
import type { LockKey } from "@/lock/cipher";
import { formatTimestamp, type Item } from "@/models/item";
import type { Store } from "@/storage/store";

import type { ConversionCounts, ImportEntry, ImportFile } from "./import-file";
import { DEFAULT_IMPORT_OPTIONS, planImport, type ImportOptions, type PlanCounts } from "./plan";
import { bindPhase, ignoreProgress, type ImportProgressListener } from "./progress";

const SAMPLE_ITEM_COUNT = 3;

export type ImportCounts = PlanCounts & ConversionCounts;

export interface ImportRequest {
    options?: ImportOptions;
    /** This device's key. A file with secrets cannot be applied without it. */
    key?: LockKey | null;
    onProgress?: ImportProgressListener;
}

export interface ImportPreview {
    file: ImportFile;
    options: ImportOptions;
    counts: ImportCounts;
    /** Added, updated and restored notes together. The import changes nothing when it is 0. */
    changeCount: number;
    /** The first notes that the import writes, or the first in the file when it writes none. They hold no secret. */
    sampleItems: Item[];
}

/** Returns the number of notes that an import with `counts` writes. */
export function countChanges(counts: PlanCounts): number {
    return counts.addedCount + counts.updatedCount + counts.restoredCount;
}

function buildSampleItem(store: Store, entry: ImportEntry): Item {
    const visibleEntry = entry.isSecret ? { ...entry, text: "", cipher: "" } : entry;
    return buildEntryItem(visibleEntry, () => store.crypto.createUuid(), formatTimestamp(store.clock.getNow()));
}

/** Counts what importing `file` would do, without changing the store. */
export async function previewImport(
    store: Store,
    file: ImportFile,
    { options = DEFAULT_IMPORT_OPTIONS, key = null, onProgress = ignoreProgress }: ImportRequest = {},
): Promise<ImportPreview> {
    const context = { crypto: store.crypto, now: store.clock.getNow(), key };
    const plan = await store.read((reader) =>
        planImport(reader, file, options, context, bindPhase(onProgress, "checking")),
    );
    const changeCount = countChanges(plan.counts);
    const sampleEntries = (changeCount > 0 ? plan.addedEntries : file.entries).slice(0, SAMPLE_ITEM_COUNT);
    const sampleItems = [
        ...sampleEntries.map((entry) => buildSampleItem(store, entry)),
        ...plan.restore.changedItems.slice(0, SAMPLE_ITEM_COUNT - sampleEntries.length),
    ];
    return { file, options, counts: { ...plan.counts, ...file.counts }, changeCount, sampleItems };
}
