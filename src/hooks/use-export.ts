import { useState } from "react";

import { trackExport } from "@/backup/backup-status";
import { useRunLongTask } from "@/context/progress-context";
import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { buildBookmarksFile } from "@/export/bookmarks-file";
import { buildDesktopFile } from "@/export/desktop-page";
import { buildExportFile } from "@/export/export-file";
import type { ProgressListener } from "@/models/batches";
import type { ExportOutcome, OutputFile } from "@/services/file-system";

import { useRunAction } from "./use-run-action";

export type ExportFormat = "text" | "desktop" | "bookmarks";

/** Takes `file` to its destination: a share sheet, a directory or a download. */
export type DeliverFile = (file: OutputFile) => Promise<ExportOutcome>;

export interface Exporter {
    /** True until the file is written. It does not wait for a share sheet, which on iOS may never report back. */
    isExporting: boolean;
    /** Exports with a progress overlay, then records and shows the outcome or the failure. */
    startExport(format: ExportFormat, deliverFile: DeliverFile): void;
}

const OUTCOME_MESSAGES = { saved: "Export saved", handedOver: "Export handed over" } as const;

/** Returns the control of exports in every format. */
export function useExport(): Exporter {
    const [isExporting, setIsExporting] = useState(false);
    const { clock, fileSystem } = useCoreServices();
    const store = useStore();
    const runAction = useRunAction();
    const runLongTask = useRunLongTask();
    const showToast = useShowToast();
    const endExporting = (): void => setIsExporting(false);

    function buildFile(format: ExportFormat, pageHtml: string, onProgress?: ProgressListener): OutputFile {
        if (format === "bookmarks") {
            return buildBookmarksFile(store, onProgress);
        }
        const textFile = buildExportFile(store, onProgress);
        return format === "text" ? textFile : buildDesktopFile(pageHtml, textFile, clock.getNow());
    }

    async function exportItems(format: ExportFormat, deliverFile: DeliverFile): Promise<void> {
        const pageHtml = format === "desktop" ? await fileSystem.readDesktopPage() : "";
        // The overlay covers only the writing, so it is gone before a sheet opens and never lies under a picker.
        const file: OutputFile = {
            ...buildFile(format, pageHtml),
            writeContent: (appendText) =>
                runLongTask("Exporting…", (onProgress) =>
                    buildFile(format, pageHtml, onProgress).writeContent(appendText),
                ).finally(endExporting),
        };
        // A bookmarks file holds only the links, so it is no copy of the notes.
        const outcome = await (format === "bookmarks"
            ? deliverFile(file)
            : trackExport(store, () => deliverFile(file)));
        if (outcome !== "canceled") {
            showToast({ message: OUTCOME_MESSAGES[outcome] });
        }
    }

    return {
        isExporting,
        startExport(format, deliverFile) {
            setIsExporting(true);
            runAction(() => exportItems(format, deliverFile).finally(endExporting));
        },
    };
}
