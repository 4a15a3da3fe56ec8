import { Asset } from "expo-asset";

import type { FileSystem, OutputFile, PickedFile } from "@/services/file-system";

/** Adapts a browser's `File`. */
export function wrapBrowserFile(file: File): PickedFile {
    return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        readRange: async (offset, byteCount) =>
            new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
        dispose: async () => undefined,
    };
}

/** Opens the browser's file chooser. */
function pickFile(): Promise<PickedFile | null> {
    return new Promise((resolve) => {
        const input = document.createElement("input");
        input.type = "file";
        input.oncancel = () => resolve(null);
        input.onchange = () => {
            const file = input.files?.[0];
            resolve(file === undefined ? null : wrapBrowserFile(file));
        };
        input.click();
    });
}

/** Stands in for both the share sheet and the phone's file storage. */
export async function downloadFile(file: OutputFile): Promise<void> {
    const chunks: string[] = [];
    await file.writeContent((text) => chunks.push(text));
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob(chunks, { type: file.mimeType }));
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
}

export const browserFileSystem: FileSystem = {
    pickFile,
    saveFile: (file) => downloadFile(file).then(() => true),
    async readDesktopPage() {
        const response = await fetch(Asset.fromModule(require("../../desktop/dist/tagleaf.html")).uri);
        return response.text();
    },
};
