import { toByteArray } from "base64-js";

import { UserError } from "@/models/user-error";
import {
    DirectoryAccessError,
    DirectoryFullError,
    DirectoryMissingError,
    type BackupDirectory,
} from "@/services/backup-directory";
import type { OutputFile, PickedFile } from "@/services/file-system";

import type { BackupFunctions } from "../protocol";

const MISSING_CODES = ["ENOENT", "ENOTDIR"];
const DENIED_CODES = ["EACCES", "EPERM", "EROFS"];
const FULL_CODES = ["ENOSPC", "EDQUOT"];

function throwDirectoryError(error: Error & { code?: string }): never {
    if (MISSING_CODES.includes(error.code ?? "")) {
        throw new DirectoryMissingError();
    }
    if (FULL_CODES.includes(error.code ?? "")) {
        throw new DirectoryFullError();
    }
    throw DENIED_CODES.includes(error.code ?? "") ? new DirectoryAccessError() : error;
}

async function writeFile(host: BackupFunctions, directory: string, file: OutputFile): Promise<void> {
    await host.createFile(directory, file.name);
    let appending = Promise.resolve();
    await file.writeContent((text) => {
        appending = appending.then(() => host.appendText(directory, file.name, text));
        // A failure is thrown below, once the content has ended.
        appending.catch(() => undefined);
    });
    await appending;
    await host.flushFile(directory, file.name);
}

async function openFile(host: BackupFunctions, directory: string, name: string): Promise<PickedFile> {
    const byteCount = await host.countBytes(directory, name);
    const readRange = (offset: number, length: number): Promise<Uint8Array> =>
        host.readRange(directory, name, offset, length).then(toByteArray, throwDirectoryError);
    return { name, byteCount, readRange, dispose: async () => undefined };
}

/** Implements `BackupDirectory` on the host's files. A location's `reference` is an absolute path. */
export function createBackupDirectory(host: BackupFunctions): BackupDirectory {
    return {
        listFileNames: ({ reference }) => host.listFileNames(reference).catch(throwDirectoryError),
        writeFile: ({ reference }, file) => writeFile(host, reference, file).catch(throwDirectoryError),
        openFile: ({ reference }, name) => openFile(host, reference, name).catch(throwDirectoryError),
        renameFile: ({ reference }, name, newName) =>
            host.renameFile(reference, name, newName).catch(throwDirectoryError),
        deleteFile: ({ reference }, name) => host.deleteFile(reference, name).catch(throwDirectoryError),
    };
}

/** Creates the directory at `typedPath` if it is missing, and returns its absolute path. Throws `UserError`. */
export async function prepareBackupDirectory(host: BackupFunctions, typedPath: string): Promise<string> {
    try {
        return await host.prepareDirectory(typedPath.trim());
    } catch (error) {
        throw new UserError("backup-directory-unusable", `Tagleaf cannot use this folder. ${(error as Error).message}`);
    }
}
