import { closeSync, openSync, readSync } from "node:fs";
import { stat } from "node:fs/promises";
import { basename } from "node:path";

import { UnreadableFileError } from "@/export/unreadable-file-error";
import type { ReadableFile } from "@/services/file-system";

/** Opens the file at `path` for ranged reads. Throws `UnreadableFileError` when it is missing or not a file. */
export async function openNodeFile(path: string): Promise<ReadableFile> {
    const stats = await stat(path).catch((error: Error) => {
        throw new UnreadableFileError(error.message);
    });
    if (!stats.isFile()) {
        throw new UnreadableFileError("It is not a file. To import a folder of notes, zip it first.");
    }
    return {
        name: basename(path),
        byteCount: stats.size,
        async readRange(offset, byteCount) {
            const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, stats.size - offset)));
            const descriptor = openSync(path, "r");
            try {
                return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset));
            } finally {
                closeSync(descriptor);
            }
        },
    };
}
