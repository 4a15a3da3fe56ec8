import { format } from "date-fns/format";

import type { ProgressListener } from "@/models/batches";
import type { OutputFile } from "@/services/file-system";
import { countItems, scanItems } from "@/storage/item-queries";
import type { Store } from "@/storage/store";

import { EXPORT_END, EXPORT_START, formatExportItems } from "./export-writer";

/** Describes the export of every live item, newest first. `onProgress` counts items while the file is written. */
export function buildExportFile(store: Store, onProgress?: ProgressListener): OutputFile {
    return {
        name: `tagleaf-notes-${format(store.clock.getNow(), "yyyy-MM-dd")}.txt`,
        mimeType: "text/plain",
        writeContent: (appendText) =>
            store.read(async (reader) => {
                const totalCount = await countItems(reader);
                let writtenCount = 0;
                appendText(EXPORT_START);
                await scanItems(reader, (items) => {
                    appendText(formatExportItems(items, writtenCount));
                    writtenCount += items.length;
                    onProgress?.(writtenCount, totalCount);
                });
                appendText(EXPORT_END);
            }),
    };
}
