import { format } from "date-fns/format";

import type { ProgressListener } from "@/models/batches";
import type { OutputFile } from "@/services/file-system";
import { readBatchText, type ItemBatch } from "@/storage/export-queries";
import type { Store } from "@/storage/store";
import type { Reader } from "@/storage/transaction";

import { BLOCK_SQL, escapeBlocks, EXPORT_END, EXPORT_START, removeFirstSeparator } from "./export-writer";
import { scanLiveItems, type ScanOptions } from "./item-scan";

/** Returns the name of a file that is exported now, such as `tagleaf-notes-2027-01-10.txt`. */
export function buildFileName(store: Store, subject: "notes" | "links", extension: string): string {
    return `tagleaf-${subject}-${format(store.clock.getNow(), "yyyy-MM-dd")}.${extension}`;
}

async function readBlocks(reader: Reader, batch: ItemBatch): Promise<string> {
    return escapeBlocks(await readBatchText(reader, batch, BLOCK_SQL));
}

/** Passes the export of every live item, newest first, to `appendText`. Returns the item count. */
export async function writeExportText(
    store: Store,
    appendText: (text: string) => void,
    options: ScanOptions,
): Promise<number> {
    let hasBlocks = false;
    function appendBlocks(blocks: string): void {
        appendText(hasBlocks ? blocks : removeFirstSeparator(blocks));
        hasBlocks ||= blocks !== "";
    }
    appendText(EXPORT_START);
    const itemCount = await scanLiveItems(store, readBlocks, appendBlocks, options);
    appendText(EXPORT_END);
    return itemCount;
}

/** Describes the export file. `onProgress` counts items while it is written. */
export function buildExportFile(store: Store, onProgress?: ProgressListener): OutputFile {
    return {
        name: buildFileName(store, "notes", "txt"),
        mimeType: "text/plain",
        async writeContent(appendText) {
            await writeExportText(store, appendText, { onProgress });
        },
    };
}
