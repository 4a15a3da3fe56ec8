/** A file that the user chose. Its content is not loaded until `readBytes` is called. */
export interface PickedFile {
    name: string;
    byteCount: number;
    readBytes(): Promise<Uint8Array>;
    /** Deletes the picker's cached copy. */
    dispose(): Promise<void>;
}

/** A UTF-8 file to be written. */
export interface OutputFile {
    name: string;
    mimeType: string;
    /** Produces the content in chunks, so that a large export is never one string. */
    writeContent(appendText: (text: string) => void): Promise<void>;
}

export interface FileSystem {
    /** Returns null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Asks for a directory and writes `file` there. Returns false when the user cancels. */
    saveFile(file: OutputFile): Promise<boolean>;
    /** Returns the bundled desktop page, without notes. */
    readDesktopPage(): Promise<string>;
}
