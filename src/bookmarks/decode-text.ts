import { CHUNK_LENGTH, type Checkpoint } from "./checkpoint";
import { UnreadableFileError } from "./unreadable-file-error";

/** Decodes `bytes` as strict UTF-8, without a byte order mark. */
export async function decodeText(bytes: Uint8Array, checkpoint: Checkpoint): Promise<string> {
    const decoder = new TextDecoder("utf-8", { fatal: true });
    const chunks: string[] = [];
    for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
        const endOffset = offset + CHUNK_LENGTH;
        try {
            chunks.push(decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }));
        } catch {
            throw new UnreadableFileError("It is not UTF-8 text. Save it again with the UTF-8 encoding.");
        }
        await checkpoint(offset / bytes.length);
    }
    return chunks.join("");
}
