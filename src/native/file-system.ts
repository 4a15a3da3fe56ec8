import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import type { FileSystem, OutputFile, PickedFile } from "@/services/file-system";

import { getErrorCode } from "./error-code";
import { copyToTemporaryFile, withWrittenFile } from "./temporary-files";

/** Android's code, then iOS's. */
const PICKER_CANCELLED_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Returns a private copy of the picked file, so that disposing of it never touches the user's original. */
async function pickFile(): Promise<PickedFile | null> {
    // With copyToCacheDirectory, Android copies on the main thread, and iOS leaves its own first copy behind.
    const result = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (asset === undefined) {
        return null;
    }
    const source = new File(asset.uri);
    // The iOS picker returns a copy, and Android's the original.
    return copyToTemporaryFile(asset.name, (copy) => (Platform.OS === "ios" ? source.move(copy) : source.copy(copy)));
}

/** Asks for a directory. Returns null when the user cancels. */
export async function pickDirectory(): Promise<Directory | null> {
    try {
        return await Directory.pickDirectoryAsync();
    } catch (error) {
        if (PICKER_CANCELLED_CODES.includes(getErrorCode(error))) {
            return null;
        }
        throw error;
    }
}

/** Returns false when `directory` already has a file of that name. */
async function copyIfAbsent(file: File, directory: Directory): Promise<boolean> {
    // Only iOS can address a child of the picked directory by name, and only Android has a code for the conflict.
    if (Platform.OS === "ios" && new File(directory, file.name).exists) {
        return false;
    }
    try {
        await file.copy(directory);
        return true;
    } catch (error) {
        if (getErrorCode(error) === "ERR_DESTINATION_ALREADY_EXISTS") {
            return false;
        }
        throw error;
    }
}

/** Never overwrites: when the name is taken, the file gets a numbered one. */
async function saveFile(output: OutputFile): Promise<boolean> {
    const destination = await pickDirectory();
    if (destination === null) {
        return false;
    }
    // The content is complete before it is copied, so a failed export leaves no partial backup.
    await withWrittenFile(output, async (file) => {
        for (let copyNumber = 2; !(await copyIfAbsent(file, destination)); copyNumber++) {
            file.rename(output.name.replace(/(\.[^.]+)?$/, `-${copyNumber}$1`));
        }
    });
    return true;
}

/** In a release build, `downloadAsync` only locates the asset inside the app. */
async function readDesktopPage(): Promise<string> {
    const asset = await Asset.fromModule(require("../../desktop/dist/tagleaf.html")).downloadAsync();
    return new TextDecoder().decode(await new File(asset.localUri ?? asset.uri).bytes());
}

export const nativeFileSystem: FileSystem = { pickFile, saveFile, readDesktopPage };
