import { buildDesktopFile } from "@/backup/desktop-page";
import { buildExportFile } from "@/backup/export";
import { useRunLongTask } from "@/context/progress-context";
import { useServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";

import { writeSetting } from "@/storage/settings";

export interface ExportRequest {
    format: "text" | "desktop";
    destination: "share" | "save";
}

/** Returns a function that exports every item, and records the time of a plain-text export. */
export function useExport(): (request: ExportRequest) => Promise<void> {
    const { fileSystem, shareSheet } = useServices();
    const runLongTask = useRunLongTask();
    const store = useStore();
    const showToast = useShowToast();

    return ({ format, destination }) =>
        runLongTask("Exporting…", async (onProgress) => {
            const textFile = buildExportFile(store, onProgress);
            const file = format === "text" ? textFile : buildDesktopFile(await fileSystem.readDesktopPage(), textFile);
            if (destination === "share") {
                await shareSheet.shareFile(file);
            } else if (await fileSystem.saveFile(file)) {
                showToast({ message: "Export saved" });
            } else {
                return;
            }
            // The desktop page cannot be imported, so it does not count as a backup.
            if (format === "text") {
                await store.write((transaction) => writeSetting(transaction, "lastExportAt", transaction.now));
            }
        });
}
