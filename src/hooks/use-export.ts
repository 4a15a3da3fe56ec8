import { trackExport, type ExportOutcome } from "@/backup/backup-status";
import { useCoreServices } from "@/context/services-context";
import { useStore } from "@/context/store-context";
import { useShowToast } from "@/context/toast-context";
import { buildBookmarksFile } from "@/export/bookmarks-file";
import { buildDesktopFile } from "@/export/desktop-page";
import { buildExportFile } from "@/export/export-file";
import type { ProgressListener } from "@/models/batches";
import type { OutputFile } from "@/services/file-system";

export type ExportFormat = "text" | "desktop" | "bookmarks";

/** Takes the file that `buildFile` describes to its destination. */
export type DeliverFile = (buildFile: (onProgress: ProgressListener) => Promise<OutputFile>) => Promise<ExportOutcome>;

const OUTCOME_MESSAGES = { saved: "Export saved", handedOver: "Export handed over" } as const;

/** Returns a function that exports in `format` through `deliverFile`, and records and reports the outcome. */
export function useExport(): (format: ExportFormat, deliverFile: DeliverFile) => Promise<void> {
    const { clock, fileSystem } = useCoreServices();
    const store = useStore();
    const showToast = useShowToast();

    async function buildFile(format: ExportFormat, onProgress: ProgressListener): Promise<OutputFile> {
        if (format === "bookmarks") {
            return buildBookmarksFile(store, onProgress);
        }
        const textFile = buildExportFile(store, onProgress);
        return format === "text"
            ? textFile
            : buildDesktopFile(await fileSystem.readDesktopPage(), textFile, clock.getNow());
    }

    return async (format, deliverFile) => {
        const exportItems = (): Promise<ExportOutcome> => deliverFile((onProgress) => buildFile(format, onProgress));
        // A bookmarks file holds only the links, so it is no copy of the notes.
        const outcome = await (format === "bookmarks" ? exportItems() : trackExport(store, exportItems));
        if (outcome !== "canceled") {
            showToast({ message: OUTCOME_MESSAGES[outcome] });
        }
    };
}
