import { EmbeddedExportExtractor } from "@/export/desktop-page";
import { buildEntryItem } from "@/export/export-entry";
import { ExportParser, type ExportEnding } from "@/export/export-parser";
import { formatTimestamp, type Item } from "@/models/item";
import type { Store } from "@/storage/store";
import { writeItems } from "@/storage/write-items";

import type { ExportContent } from "./export-source";

/** In characters. Chunks grow from a screen of notes, which shows at once, to a size that still lets typing through. */
const MIN_CHUNK_LENGTH = 8 * 1024;
const MAX_CHUNK_LENGTH = 96 * 1024;
const CHUNK_GROWTH_RATE = 0.05;

export interface LoadOptions {
    signal: AbortSignal;
    /** Called after each commit, with the number of characters that have been read. */
    onProgress(readLength: number): void;
}

/**
 * Writes the notes of `content` to the empty `store` in the file's order, which is newest first. Each chunk is one
 * commit. Throws `UnreadableFileError`, or the reason of `signal`.
 */
export async function loadExport(
    store: Store,
    { text, isPage }: ExportContent,
    { signal, onProgress }: LoadOptions,
): Promise<ExportEnding> {
    const defaultTimestamp = formatTimestamp(store.clock.getNow());
    const parsedItems: Item[] = [];
    const parser = new ExportParser((entry) =>
        parsedItems.push(buildEntryItem(entry, store.crypto.createUuid, defaultTimestamp)),
    );
    const extractor = isPage ? new EmbeddedExportExtractor() : null;

    function writeParsedItems(): Promise<unknown> {
        signal.throwIfAborted();
        const items = parsedItems.splice(0);
        return store.write((transaction) => writeItems(transaction, items, { storedItems: new Map() }));
    }

    for (let offset = 0; offset < text.length;) {
        const chunkLength = Math.min(MIN_CHUNK_LENGTH + Math.floor(offset * CHUNK_GROWTH_RATE), MAX_CHUNK_LENGTH);
        const chunk = text.slice(offset, offset + chunkLength);
        offset += chunk.length;
        parser.pushText(extractor === null ? chunk : extractor.pushHtml(chunk));
        if (parsedItems.length > 0) {
            await writeParsedItems();
            onProgress(offset);
            await new Promise((resolve) => setTimeout(resolve));
        }
    }
    const ending = parser.finish(extractor?.finish());
    await writeParsedItems();
    return ending;
}
