import {
    DirectoryAccessError,
    DirectoryFullError,
    DirectoryMissingError,
    type BackupDirectory,
    type BackupLocation,
    type DirectoryPicker,
} from "@/services/backup-directory";

export const MEMORY_LOCATION: BackupLocation = { reference: "memory", label: "Documents / Tagleaf" };

/** `full` fails part of the way through a file, `corrupt` changes a byte of it, and `slow` never finishes it. */
export type DirectoryFault = "missing" | "denied" | "full" | "corrupt" | "slow";

export interface MemoryBackupDirectory extends BackupDirectory, DirectoryPicker {
    /** The content of each file, by name. */
    files: Map<string, string>;
    fault: DirectoryFault | null;
}

/** Stands in for the backup directory and its picker. Picking it again ends a `missing` or `denied` fault. */
export function createMemoryBackupDirectory(fault: DirectoryFault | null = null): MemoryBackupDirectory {
    const files = new Map<string, string>();
    let hasBeenPicked = false;

    function checkAccess(): void {
        if (directory.fault === "missing") {
            throw new DirectoryMissingError();
        }
        if (directory.fault === "denied") {
            throw new DirectoryAccessError();
        }
    }

    function readText(name: string): string {
        checkAccess();
        const text = files.get(name);
        if (text === undefined) {
            throw new Error(`The directory has no file "${name}".`);
        }
        return text;
    }

    const directory: MemoryBackupDirectory = {
        files,
        fault,
        async pickLocation() {
            if (hasBeenPicked && (directory.fault === "missing" || directory.fault === "denied")) {
                directory.fault = null;
            }
            hasBeenPicked = true;
            return MEMORY_LOCATION;
        },
        async listFileNames() {
            checkAccess();
            return [...files.keys()];
        },
        async writeFile(_location, { name, writeContent }) {
            checkAccess();
            if (files.has(name)) {
                throw new Error(`The directory already has a file "${name}".`);
            }
            files.set(name, "");
            await writeContent((text) => {
                files.set(name, readText(name) + (directory.fault === "corrupt" ? text.replace("#", "%") : text));
                if (directory.fault === "full") {
                    throw new DirectoryFullError();
                }
            });
            if (directory.fault === "slow") {
                await new Promise(() => undefined);
            }
        },
        async openFile(_location, name) {
            const bytes = new TextEncoder().encode(readText(name));
            return {
                name,
                byteCount: bytes.length,
                readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
                dispose: async () => undefined,
            };
        },
        async renameFile(_location, name, newName) {
            files.set(newName, readText(name));
            files.delete(name);
        },
        async deleteFile(_location, name) {
            readText(name);
            files.delete(name);
        },
    };
    return directory;
}
