import { NOT_UTF8_MESSAGE, UnreadableFileError } from "@/export/unreadable-file-error";
import { yieldToEventLoop, type ProgressListener } from "@/models/batches";

/** In bytes or characters. One chunk takes a few ms in an engine with no JIT. */
export const CHUNK_LENGTH = 16 * 1024;

/** Calls `visit` with the range of each chunk of `length` units, yielding to the event loop between chunks. */
export async function visitChunks(
    length: number,
    visit: (startOffset: number, endOffset: number) => void,
    onProgress?: ProgressListener,
): Promise<void> {
    for (let startOffset = 0; startOffset < length; startOffset += CHUNK_LENGTH) {
        const endOffset = Math.min(startOffset + CHUNK_LENGTH, length);
        visit(startOffset, endOffset);
        onProgress?.(endOffset, length);
        await yieldToEventLoop();
    }
}

/** Decodes `bytes` as strict UTF-8, without a byte order mark. */
export async function decodeText(bytes: Uint8Array, onProgress?: ProgressListener): Promise<string> {
    const decoder = new TextDecoder("utf-8", { fatal: true });
    const chunks: string[] = [];
    function decodeChunk(startOffset: number, endOffset: number): void {
        try {
            chunks.push(decoder.decode(bytes.subarray(startOffset, endOffset), { stream: endOffset < bytes.length }));
        } catch {
            throw new UnreadableFileError(NOT_UTF8_MESSAGE);
        }
    }
    await visitChunks(bytes.length, decodeChunk, onProgress);
    return chunks.join("");
}

/**
 * Removes the base64 between each `startMarker` and the next `endMarker`. Icons and attachments are most of their
 * files, and `indexOf` passes them many times faster than a tokenizer does without a JIT.
 */
export async function removeEmbeddedData(markup: string, startMarker: string, endMarker: string): Promise<string> {
    const keptParts: string[] = [];
    let keptOffset = 0;
    for (let offset = markup.indexOf(startMarker); offset !== -1; offset = markup.indexOf(startMarker, offset + 1)) {
        const dataOffset = offset + startMarker.length;
        const endOffset = markup.indexOf(endMarker, dataOffset);
        if (endOffset === -1) {
            break;
        }
        // Data holds no tag. Where one comes first, the marker was only text.
        const isData = dataOffset > keptOffset && !markup.slice(dataOffset, endOffset).includes("<");
        if (isData) {
            keptParts.push(markup.slice(keptOffset, dataOffset));
            keptOffset = endOffset;
        }
        await yieldToEventLoop();
    }
    return keptParts.join("") + markup.slice(keptOffset);
}

/** Yields the lines of `text` that are not blank, trimmed. Unlike `split`, it holds one line at a time. */
export function* iterateLines(text: string): Generator<string> {
    for (const [line] of text.matchAll(/\S[^\r\n]*/g)) {
        yield line.trimEnd();
    }
}
