import { buildExportFile } from "@/backup/export";
import { applyImport } from "@/backup/import-apply";
import { previewImport } from "@/backup/import-preview";

import { readOutputFile } from "../support/read-output";
import { listItems, openTestStore } from "../support/store";

/** Wraps text or bytes as a picked file. Its name says nothing about its format. */
export function pickContent(content) {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    return { name: "file", byteCount: bytes.length, readBytes: async () => bytes, dispose: async () => undefined };
}

/** Previews and applies `content`, and returns the preview. */
export async function importContent(store, content) {
    const preview = await previewImport(store, pickContent(content));
    await applyImport(store, preview);
    return preview;
}

/** Imports `content` into an empty store. Returns the preview with the stored `items`, newest first. */
export async function importIntoEmptyStore(content) {
    const store = await openTestStore();
    try {
        const preview = await importContent(store, content);
        return { ...preview, items: await listItems(store) };
    } finally {
        await store.close();
    }
}

export function exportText(store) {
    return readOutputFile(buildExportFile(store));
}

/** Returns the counts of `preview` that are not 0. */
export function getNonZeroCounts(preview) {
    return Object.fromEntries(Object.entries(preview.counts).filter(([, count]) => count !== 0));
}

/** Wraps `body` as a Netscape bookmark file. */
export function buildNetscapeFile(body, head = "<TITLE>Bookmarks</TITLE>") {
    return `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n${head}\n<H1>Bookmarks</H1>\n<DL><p>\n${body}\n</DL><p>\n`;
}

/** Builds a CSV file of `count` distinct links. */
export function buildLinksCsv(count) {
    return ["url,title", ...Array.from({ length: count }, (_, index) => `https://e.com/${index},Link`)].join("\n");
}
