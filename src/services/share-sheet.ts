import type { ExportOutcome, OutputFile } from "./file-system";

export interface ShareSheet {
    shareText(text: string): Promise<void>;
    /**
     * Writes `file` to temporary storage, opens the share sheet, and deletes the file after use. On iOS the result
     * never settles when a canceled activity closes the sheet with it.
     */
    shareFile(file: OutputFile): Promise<ExportOutcome>;
}

/** Text that other apps share into this one. */
export interface ShareInbox {
    /** Calls `listener` once for each share, a cold start's included. Returns the unsubscribe function. */
    subscribe(listener: (text: string) => void): () => void;
}
