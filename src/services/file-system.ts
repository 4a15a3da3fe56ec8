/** A file that is read in ranges, so that a large one is never in memory as a whole. */
export interface ReadableFile {
    name: string;
    byteCount: number;
    /** Returns `byteCount` bytes from `offset`, or fewer at the end of the file. */
    readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** A file that the user chose. */
export interface PickedFile extends ReadableFile {
    /** Deletes the cached copy, if the platform made one. */
    dispose(): Promise<void>;
}

/** A UTF-8 file to be written. */
export interface OutputFile {
    name: string;
    mimeType: string;
    /** Produces the content in chunks, so that a large export is never one string. */
    writeContent(appendText: (text: string) => void): Promise<void>;
}

/** `saved` is confirmed by the system. `handedOver` means that another app got the file and reported nothing. */
export type ExportOutcome = "saved" | "handedOver" | "canceled";

export interface FileSystem {
    /** Returns null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Asks for a directory and writes `file` there. Returns false when the user cancels. */
    saveFile(file: OutputFile): Promise<boolean>;
    /** Returns the bundled desktop page, without notes. */
    readDesktopPage(): Promise<string>;
}
