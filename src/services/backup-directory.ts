import { UserError } from "@/models/user-error";

import type { OutputFile, PickedFile } from "./file-system";

/** A directory that the user chose. It is stored as JSON and stays valid after a restart. */
export interface BackupLocation {
    /** Opaque to the app: a bookmark on iOS, a tree URI on Android, a path on a computer. */
    reference: string;
    /** For display, such as "Documents / Tagleaf". */
    label: string;
}

/**
 * The file operations of automatic backup. Each one throws `DirectoryMissingError` or `DirectoryAccessError` when
 * `location` cannot be used, and the platform's own error otherwise.
 */
export interface BackupDirectory {
    listFileNames(location: BackupLocation): Promise<string[]>;
    /** Creates `file`, whose name is not in use. A failure may leave a part of it behind. */
    writeFile(location: BackupLocation, file: OutputFile): Promise<void>;
    /** The caller disposes of the result. */
    openFile(location: BackupLocation, name: string): Promise<PickedFile>;
    /** Renames in one atomic step. `newName` is not in use. */
    renameFile(location: BackupLocation, name: string, newName: string): Promise<void>;
    deleteFile(location: BackupLocation, name: string): Promise<void>;
    /** Asks a system that suspends apps for time to finish in the background. Returns the function that ends it. */
    beginBackgroundTask?(): () => void;
}

export interface DirectoryPicker {
    /** Asks for a directory and keeps access to it. Returns null when the user cancels. */
    pickLocation(): Promise<BackupLocation | null>;
}

/** The backup directory was moved or deleted, or its drive is not connected. */
export class DirectoryMissingError extends UserError {
    constructor() {
        super("backup-directory-missing", "The backup folder was moved, deleted or disconnected.");
    }
}

/** The system no longer lets the app use the backup directory. */
export class DirectoryAccessError extends UserError {
    constructor() {
        super("backup-directory-denied", "Tagleaf is no longer allowed to use the backup folder.");
    }
}

/** The drive of the backup directory has no room for another copy. */
export class DirectoryFullError extends UserError {
    constructor() {
        super("backup-directory-full", "There is no room for another copy. Free some space.");
    }
}
