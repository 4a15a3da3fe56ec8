import type { OutputFile } from "./file-system";

export interface ShareSheet {
    shareText(text: string): Promise<void>;
    /** Writes `file` to temporary storage, opens the share sheet, and deletes the file after use. */
    shareFile(file: OutputFile): Promise<void>;
}

/** Text that other apps share into this one. */
export interface ShareInbox {
    /** Calls `listener` once for each share, a cold start's included. Returns the unsubscribe function. */
    subscribe(listener: (text: string) => void): () => void;
}
