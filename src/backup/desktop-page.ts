import type { OutputFile } from "@/services/file-system";

export const EMBEDDED_EXPORT_ID = "embedded-export";

const OPENING_TAG = `<script id="${EMBEDDED_EXPORT_ID}" type="application/json">`;

/** The element that receives the export file, as one JSON string. It is empty in the page without notes. */
export const EMPTY_EXPORT_ELEMENT = `${OPENING_TAG}</script>`;

/** Escapes `text` for a JSON string inside a script element. Without `<`, nothing can end the element. */
function escapeChunk(text: string): string {
    return JSON.stringify(text).slice(1, -1).replaceAll("<", "\\u003c");
}

/** Returns the desktop page `pageHtml` with the content of `exportFile` inside it. */
export function buildDesktopFile(pageHtml: string, exportFile: OutputFile): OutputFile {
    const elementIndex = pageHtml.lastIndexOf(EMPTY_EXPORT_ELEMENT);
    if (elementIndex === -1) {
        throw new Error(`pageHtml has no empty element with the id "${EMBEDDED_EXPORT_ID}".`);
    }
    const contentIndex = elementIndex + OPENING_TAG.length;
    return {
        name: `${exportFile.name.replace(/\.[^.]*$/, "")}.html`,
        mimeType: "text/html",
        async writeContent(appendText) {
            appendText(`${pageHtml.slice(0, contentIndex)}"`);
            await exportFile.writeContent((text) => appendText(escapeChunk(text)));
            appendText(`"${pageHtml.slice(contentIndex)}`);
        },
    };
}
