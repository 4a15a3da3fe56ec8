import { format } from "date-fns/format";

import type { ProgressListener } from "@/models/batches";
import type { OutputFile } from "@/services/file-system";
import type { Store } from "@/storage/store";

import { EXPORT_END, EXPORT_START, formatExportItems } from "./export-writer";
import { scanLiveItems, type ScanOptions } from "./item-scan";

/** Returns the name of a file that is exported now, such as `tagleaf-notes-2027-01-10.txt`. */
export function buildFileName(store: Store, subject: "notes" | "links", extension: string): string {
    return `tagleaf-${subject}-${format(store.clock.getNow(), "yyyy-MM-dd")}.${extension}`;
}

/** Passes the export of every live item, newest first, to `appendText`. Returns the item count. */
export async function writeExportText(
    store: Store,
    appendText: (text: string) => void,
    options: ScanOptions,
): Promise<number> {
    let writtenCount = 0;
    appendText(EXPORT_START);
    await scanLiveItems(
        store,
        (items) => {
            appendText(formatExportItems(items, writtenCount));
            writtenCount += items.length;
        },
        options,
    );
    appendText(EXPORT_END);
    return writtenCount;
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
