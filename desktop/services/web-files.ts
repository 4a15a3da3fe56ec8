import { UserError } from "@/models/user-error";
import type { OutputFile, PickedFile } from "@/services/file-system";

/** Wraps a file that was chosen or dropped. */
export function wrapFile(file: File): PickedFile {
    async function readRange(offset: number, byteCount: number): Promise<Uint8Array> {
        try {
            return new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer());
        } catch {
            throw new UserError("file-unavailable", "It is a folder, or it was moved or deleted.");
        }
    }
    return {
        name: file.name,
        byteCount: file.size,
        readRange,
        dispose: async () => undefined,
    };
}

/** Opens the browser's file chooser. Returns null when the user cancels. */
export function pickFile(): Promise<PickedFile | null> {
    return new Promise((resolve) => {
        const input = document.createElement("input");
        input.type = "file";
        input.oncancel = () => resolve(null);
        input.onchange = () => resolve(input.files?.[0] ? wrapFile(input.files[0]) : null);
        input.click();
    });
}

/** Hands `file` to the browser's downloads, which do not report whether it was saved. */
export async function downloadFile(file: OutputFile): Promise<void> {
    const chunks: Blob[] = [];
    await file.writeContent((text) => chunks.push(new Blob([text])));
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob(chunks, { type: file.mimeType }));
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
}
