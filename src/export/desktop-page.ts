import { formatTimestamp } from "@/models/item";
import type { OutputFile } from "@/services/file-system";

import { TRUNCATED_FILE_MESSAGE, UnreadableFileError } from "./unreadable-file-error";

export const EMBEDDED_EXPORT_ID = "embedded-export";

/** The attribute of the element that holds the time of the export, as an ISO date. */
export const EXPORTED_AT_ATTRIBUTE = "data-exported-at";

const ELEMENT_ATTRIBUTES = `id="${EMBEDDED_EXPORT_ID}" type="application/json"`;

/** The element that receives the export file, as one JSON string. It is empty in the page without notes. */
export const EMPTY_EXPORT_ELEMENT = `<script ${ELEMENT_ATTRIBUTES}></script>`;

/** Matches up to the string's opening quote. The page's own script contains this pattern, which does not match it. */
const CONTENT_START_PATTERN = /id="embedded-export" type="application\/json">"/;
const MAX_CONTENT_START_LENGTH = 64;
const ESCAPED_LINE_END = "\\n";

/** Escapes `text` for a JSON string inside a script element. Without `<`, nothing can end the element. */
function escapeChunk(text: string): string {
    return JSON.stringify(text).slice(1, -1).replaceAll("<", "\\u003c");
}

function unescapeChunk(escapedText: string): string {
    try {
        return JSON.parse(`"${escapedText}"`) as string;
    } catch {
        throw new UnreadableFileError("The notes inside this page are damaged. Export them again.");
    }
}

/** Returns the desktop page `pageHtml` with the content of `exportFile` inside it. `exportedAt` is in ms. */
export function buildDesktopFile(pageHtml: string, exportFile: OutputFile, exportedAt: number): OutputFile {
    const elementIndex = pageHtml.lastIndexOf(EMPTY_EXPORT_ELEMENT);
    if (elementIndex === -1) {
        throw new Error(`pageHtml has no empty element with the id "${EMBEDDED_EXPORT_ID}".`);
    }
    const openingTag = `<script ${EXPORTED_AT_ATTRIBUTE}="${formatTimestamp(exportedAt)}" ${ELEMENT_ATTRIBUTES}>`;
    return {
        name: `${exportFile.name.replace(/\.[^.]*$/, "")}.html`,
        mimeType: "text/html",
        async writeContent(appendText) {
            appendText(`${pageHtml.slice(0, elementIndex)}${openingTag}"`);
            await exportFile.writeContent((text) => appendText(escapeChunk(text)));
            appendText(`"</script>${pageHtml.slice(elementIndex + EMPTY_EXPORT_ELEMENT.length)}`);
        },
    };
}

/** Returns whether `head`, the start of a file, is that of a desktop page of any release. */
export function isDesktopPage(head: string): boolean {
    // A bookmarks file can have this title too, but not this policy.
    return /^\s*<!doctype html>/i.test(head) && head.includes("<title>Tagleaf</title>") && head.includes("default-src");
}

/** Extracts the export file from a desktop page that arrives in chunks of any size. */
export class EmbeddedExportExtractor {
    private position: "before" | "inside" | "after" = "before";
    private pendingText = "";

    /** Returns the export text that the next chunk of the page completes. */
    pushHtml(html: string): string {
        if (this.position === "after") {
            return "";
        }
        this.pendingText += html;
        if (this.position === "before") {
            this.skipToContent();
        }
        return this.position === "inside" ? this.takeCompleteLines() : "";
    }

    /** Returns whether the page ended inside the export. Throws `UnreadableFileError` when it held none. */
    finish(): boolean {
        if (this.position === "before") {
            const isPageComplete = this.pendingText.includes("</html>");
            throw new UnreadableFileError(
                isPageComplete ? "It is the Tagleaf page with no notes inside." : TRUNCATED_FILE_MESSAGE,
            );
        }
        return this.position === "inside";
    }

    private skipToContent(): void {
        const match = CONTENT_START_PATTERN.exec(this.pendingText);
        if (match === null) {
            this.pendingText = this.pendingText.slice(-MAX_CONTENT_START_LENGTH);
            return;
        }
        this.pendingText = this.pendingText.slice(match.index + match[0].length);
        this.position = "inside";
    }

    /** Stops after a line end, where no escape sequence is split. An export ends with one. */
    private takeCompleteLines(): string {
        const closingTagIndex = this.pendingText.indexOf("<");
        if (closingTagIndex !== -1) {
            this.pendingText = this.pendingText.slice(0, closingTagIndex);
            this.position = "after";
        }
        const lineEndIndex = this.pendingText.lastIndexOf(ESCAPED_LINE_END);
        const length = lineEndIndex === -1 ? 0 : lineEndIndex + ESCAPED_LINE_END.length;
        const text = unescapeChunk(this.pendingText.slice(0, length));
        this.pendingText = this.pendingText.slice(length);
        return text;
    }
}
