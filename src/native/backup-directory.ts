import { Platform } from "react-native";

import {
    DirectoryAccessError,
    DirectoryFullError,
    DirectoryMissingError,
    type BackupDirectory,
    type DirectoryPicker,
} from "@/services/backup-directory";

import { NativeDirectory } from "../../modules/backup-directory";
import { getErrorCode } from "./error-code";
import { pickDirectory } from "./file-system";
import { copyToTemporaryFile, withWrittenFile } from "./temporary-files";

function throwDirectoryError(error: unknown): never {
    switch (getErrorCode(error)) {
        case "ERR_DIRECTORY_MISSING":
            throw new DirectoryMissingError();
        case "ERR_DIRECTORY_ACCESS":
            throw new DirectoryAccessError();
        case "ERR_DIRECTORY_FULL":
            throw new DirectoryFullError();
        default:
            throw error;
    }
}

function beginBackgroundTask(): () => void {
    void NativeDirectory.beginBackgroundTaskAsync();
    return () => void NativeDirectory.endBackgroundTaskAsync();
}

/** Content passes through a temporary file, because a provider's file may be slow or allow no ranged read. */
export const nativeBackupDirectory: BackupDirectory = {
    listFileNames: ({ reference }) => NativeDirectory.listFileNamesAsync(reference).catch(throwDirectoryError),
    writeFile: ({ reference }, output) =>
        withWrittenFile(output, (file) => NativeDirectory.copyInAsync(reference, file.uri, output.name)).catch(
            throwDirectoryError,
        ),
    openFile: ({ reference }, name) =>
        copyToTemporaryFile(name, (copy) => NativeDirectory.copyOutAsync(reference, name, copy.uri)).catch(
            throwDirectoryError,
        ),
    renameFile: ({ reference }, name, newName) =>
        NativeDirectory.renameAsync(reference, name, newName).catch(throwDirectoryError),
    deleteFile: ({ reference }, name) => NativeDirectory.deleteAsync(reference, name).catch(throwDirectoryError),
    beginBackgroundTask: Platform.OS === "ios" ? beginBackgroundTask : undefined,
};

export const nativeDirectoryPicker: DirectoryPicker = {
    async pickLocation() {
        const directory = await pickDirectory();
        return directory === null
            ? null
            : NativeDirectory.createLocationAsync(directory.uri).catch(throwDirectoryError);
    },
};
