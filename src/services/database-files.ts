/** A file whose name is the database's name followed by `suffix`: "" for the database itself, "-wal" for its log. */
export interface DatabaseFile {
    suffix: string;
    byteCount: number;
}

/** The database file and the files beside it, as bytes. The database itself is touched only while it is closed. */
export interface DatabaseFiles {
    listFiles(): Promise<DatabaseFile[]>;
    /** Returns `byteCount` bytes from `offset`, or fewer at the end of the file. */
    readRange(suffix: string, offset: number, byteCount: number): Promise<Uint8Array>;
    /** No file has `suffix` yet. */
    createEmptyFile(suffix: string): Promise<void>;
    /** No file has `newSuffix` yet. */
    renameFile(suffix: string, newSuffix: string): Promise<void>;
    deleteFile(suffix: string): Promise<void>;
}
