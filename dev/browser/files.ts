import { Asset } from "expo-asset";

import type { FileSystem } from "@/services/file-system";
import type { ShareSheet } from "@/services/share-sheet";

import { downloadFile, pickFile } from "../../desktop/services/web-files";
import {
    createMemoryBackupDirectory,
    type DirectoryFault,
    type MemoryBackupDirectory,
} from "../memory-backup-directory";

export const browserFileSystem: FileSystem = {
    pickFile,
    saveFile: (file) => downloadFile(file).then(() => true),
    async readDesktopPage() {
        const response = await fetch(Asset.fromModule(require("../../desktop/dist/tagleaf.html")).uri);
        return response.text();
    },
};

/** Downloads a shared file. The parameter `sheet` makes the sheet end as `canceled` or, like Android's, `handedOver`. */
export function createBrowserShareSheet(parameters: URLSearchParams): ShareSheet {
    const outcome = parameters.get("sheet");
    return {
        shareText: async (text) => alert(`A phone shares:\n\n${text}`),
        async shareFile(file) {
            if (outcome === "canceled") {
                return outcome;
            }
            await downloadFile(file);
            return outcome === "handedOver" ? outcome : "saved";
        },
    };
}

/** Returns a directory that lasts as long as the page. The parameter `backup` names its `DirectoryFault`. */
export function createBrowserBackupDirectory(parameters: URLSearchParams): MemoryBackupDirectory {
    return createMemoryBackupDirectory(parameters.get("backup") as DirectoryFault | null);
}
