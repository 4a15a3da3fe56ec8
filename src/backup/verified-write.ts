import { UserError } from "@/models/user-error";
import type { BackupDirectory, BackupLocation } from "@/services/backup-directory";
import type { Crypto } from "@/services/crypto";
import type { OutputFile, ReadableFile } from "@/services/file-system";

import { TEMPORARY_SUFFIX } from "./backup-names";

/** Where a backup goes, and how it shares the thread. */
export interface BackupTarget {
    directory: BackupDirectory;
    location: BackupLocation;
    /** Awaited between the steps of a long loop. */
    yieldControl(): Promise<void>;
}

interface WrittenChunk {
    byteCount: number;
    digest: string;
}

async function hasContent(
    file: ReadableFile,
    chunks: readonly WrittenChunk[],
    { yieldControl }: BackupTarget,
    crypto: Crypto,
): Promise<boolean> {
    const decoder = new TextDecoder("utf-8", { ignoreBOM: true });
    let offset = 0;
    for (const { byteCount, digest } of chunks) {
        const text = decoder.decode(await file.readRange(offset, byteCount));
        if (crypto.computeSha256(text) !== digest) {
            return false;
        }
        offset += byteCount;
        await yieldControl();
    }
    return offset === file.byteCount;
}

async function writeAndReadBack(target: BackupTarget, output: OutputFile, crypto: Crypto): Promise<void> {
    const { directory, location } = target;
    const encoder = new TextEncoder();
    const chunks: WrittenChunk[] = [];
    await directory.writeFile(location, {
        ...output,
        writeContent: (appendText) =>
            output.writeContent((text) => {
                chunks.push({ byteCount: encoder.encode(text).length, digest: crypto.computeSha256(text) });
                appendText(text);
            }),
    });
    const file = await directory.openFile(location, output.name);
    const isIntact = await hasContent(file, chunks, target, crypto).finally(() => file.dispose());
    if (!isIntact) {
        throw new UserError("backup-mismatch", "The new copy did not read back as it was written.");
    }
}

/** Writes `output` under a temporary name, compares every byte with what was written, and only then names it. */
export async function writeVerifiedFile(target: BackupTarget, output: OutputFile, crypto: Crypto): Promise<void> {
    const { directory, location } = target;
    const temporaryName = output.name + TEMPORARY_SUFFIX;
    try {
        await writeAndReadBack(target, { ...output, name: temporaryName }, crypto);
        await directory.renameFile(location, temporaryName, output.name);
    } catch (error) {
        // The file may not exist, and the next backup deletes it if this fails. `error` is the one to report.
        await directory.deleteFile(location, temporaryName).catch(() => undefined);
        throw error;
    }
}
