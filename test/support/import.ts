import { strToU8, zipSync } from "fflate";

import { applyImport } from "@/import/apply";
import { previewImport } from "@/import/preview";
import { readImportFile } from "@/import/read-file";

import { createMemoryFile } from "./memory-file";
import { listItems, openTestStore, START_TIME } from "./store";

/** Reads text or bytes as a picked file. `request` is an `ImportRequest` with an optional `fileName`. */
export function readContent(store, content, request = {}) {
    return readImportFile(createMemoryFile(content, request.fileName), store.clock.getNow(), request.onProgress);
}

/** Returns the preview of `content`. */
export async function previewContent(store, content, request = {}) {
    return previewImport(store, await readContent(store, content, request), request);
}

/** Imports `content`, and returns the result with its `file`. */
export async function importContent(store, content, request = {}) {
    const file = await readContent(store, content, request);
    return { file, ...(await applyImport(store, file, request)) };
}

/** Imports `content` into an empty store. Returns the result with the stored `items`, newest first. */
export async function importIntoEmptyStore(content, fileName = undefined) {
    const store = await openTestStore();
    try {
        const result = await importContent(store, content, { fileName });
        return { ...result, items: await listItems(store) };
    } finally {
        await store.close();
    }
}

/** Returns the counts of a preview or a result that are not 0. */
export function getNonZeroCounts({ counts }) {
    return Object.fromEntries(Object.entries(counts).filter(([, count]) => count !== 0));
}

/** Wraps `body` as a Netscape bookmark file. */
export function buildNetscapeFile(body, head = "<TITLE>Bookmarks</TITLE>") {
    return `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n${head}\n<H1>Bookmarks</H1>\n<DL><p>\n${body}\n</DL><p>\n`;
}

/** Builds a CSV file of `count` distinct links. */
export function buildLinksCsv(count) {
    return ["url,title", ...Array.from({ length: count }, (_, index) => `https://e.com/${index},Link`)].join("\n");
}

/** Builds a ZIP file from the text or bytes of each member, by path. */
export function buildZip(members, options = {}) {
    const entries = Object.entries(members).map(([path, content]) => [
        path,
        typeof content === "string" ? strToU8(content) : content,
    ]);
    return zipSync(Object.fromEntries(entries), { mtime: "2027-01-01", ...options });
}

/** Reads `content` as a file that is picked at `START_TIME`. */
export function readFile(content, fileName = undefined) {
    return readImportFile(createMemoryFile(content, fileName), START_TIME);
}

/** Returns the text of each entry that `readFile` finds. */
export async function readTexts(content, fileName = undefined) {
    return (await readFile(content, fileName)).entries.map((entry) => entry.text);
}
