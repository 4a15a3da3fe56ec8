import { EMBEDDED_EXPORT_ID, EXPORTED_AT_ATTRIBUTE, isDesktopPage } from "@/export/desktop-page";
import { detectExportKind } from "@/export/export-reader";
import { UnreadableFileError } from "@/export/unreadable-file-error";
import type { ReadableFile } from "@/services/file-system";

const EXPORTED_AT_PATTERN = new RegExp(`${EXPORTED_AT_ATTRIBUTE}="(\\d{4}-[\\d:.TZ-]+)"`);

export interface ExportContent {
    /** The export file, or HTML that holds it when `isPage` is set. */
    text: string;
    isPage: boolean;
    /** An ISO date. Only a desktop page records it. */
    exportedAt: string | null;
}

/** An export that has not been read yet. */
export interface ExportSource {
    id: string;
    name: string;
    /** Throws `UnreadableFileError`. */
    read(): Promise<ExportContent>;
}

function describePage(html: string): ExportContent {
    return { text: html, isPage: true, exportedAt: EXPORTED_AT_PATTERN.exec(html)?.[1] ?? null };
}

async function readFile(file: ReadableFile): Promise<ExportContent> {
    if ((await detectExportKind(file)) === null) {
        throw new UnreadableFileError("It is not a Tagleaf export. Choose a file that Export made.");
    }
    const bytes = await file.readRange(0, file.byteCount);
    let text: string;
    try {
        // With `stream`, a file that is cut inside a character still gives its complete notes.
        text = new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
    } catch {
        throw new UnreadableFileError("It is not UTF-8 text.");
    }
    return isDesktopPage(text) ? describePage(text) : { text, isPage: false, exportedAt: null };
}

/** Returns the source for an export file, or another desktop page, that was chosen or dropped. */
export function createFileSource(file: ReadableFile): ExportSource {
    return { id: crypto.randomUUID(), name: file.name, read: () => readFile(file) };
}

/** Gives the same result as `outerHTML`, which is slow for megabytes of text. */
function serializeScript(element: HTMLElement): string {
    const emptyHtml = (element.cloneNode() as HTMLElement).outerHTML;
    const contentIndex = emptyHtml.lastIndexOf("</");
    return emptyHtml.slice(0, contentIndex) + element.textContent + emptyHtml.slice(contentIndex);
}

/** Returns the export inside this page, or null for the page without notes. */
export function findEmbeddedSource(): ExportSource | null {
    const element = document.getElementById(EMBEDDED_EXPORT_ID);
    if (!element?.hasChildNodes()) {
        return null;
    }
    return { id: EMBEDDED_EXPORT_ID, name: "Exported notes", read: async () => describePage(serializeScript(element)) };
}
