import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from "fflate";

import type { Checkpoint } from "./checkpoint";
import { MAX_BOOKMARK_BYTE_COUNT, validateByteCount } from "./limits";
import { UnreadableFileError } from "./unreadable-file-error";

/** Compressed bytes per step. Deflate can expand them a thousandfold. */
const ZIP_CHUNK_LENGTH = 2 * 1024;

export type ZipMember = Pick<UnzipFileInfo, "name" | "originalSize">;

function createDamagedError(): UnreadableFileError {
    return new UnreadableFileError(
        "This ZIP file is cut short, damaged or protected by a password. Try unzipping it first.",
    );
}

/** Lists the members of the ZIP file `bytes` from its central directory, without unpacking any. */
export function listZipMembers(bytes: Uint8Array): ZipMember[] {
    const members: ZipMember[] = [];
    try {
        unzipSync(bytes, {
            filter(member) {
                members.push(member);
                return false;
            },
        });
    } catch {
        throw createDamagedError();
    }
    return members;
}

/** Unpacks `members` of the ZIP file `bytes`, in chunks. A member that differs from its declared size is refused. */
export async function unpackZipMembers(
    bytes: Uint8Array,
    members: readonly ZipMember[],
    checkpoint: Checkpoint,
): Promise<Uint8Array[]> {
    const totalByteCount = members.reduce((sum, member) => sum + member.originalSize, 0);
    validateByteCount(totalByteCount, MAX_BOOKMARK_BYTE_COUNT);
    const outputs = new Map(
        members.map(({ name, originalSize }) => [name, { content: new Uint8Array(originalSize), byteCount: 0 }]),
    );
    let pendingCount = outputs.size;
    const unzip = new Unzip((file) => {
        const output = outputs.get(file.name);
        if (output === undefined) {
            return;
        }
        file.ondata = (error, chunk, isFinal) => {
            if (error !== null) {
                throw error;
            }
            // Throws RangeError past the declared size, so the limit holds for a false declaration too.
            output.content.set(chunk, output.byteCount);
            output.byteCount += chunk.length;
            pendingCount -= Number(isFinal);
        };
        file.start();
    });
    unzip.register(UnzipInflate);
    for (let offset = 0; offset < bytes.length && pendingCount > 0; offset += ZIP_CHUNK_LENGTH) {
        const endOffset = offset + ZIP_CHUNK_LENGTH;
        try {
            unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
        } catch {
            throw createDamagedError();
        }
        await checkpoint(offset / bytes.length);
    }
    return Array.from(outputs.values(), ({ content, byteCount }) => {
        if (byteCount !== content.length) {
            throw createDamagedError();
        }
        return content;
    });
}
