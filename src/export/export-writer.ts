import type { Item } from "@/models/item";

import { END_LINE, escapeText, FORMAT_LINE, LOCKED_PREFIX, SEPARATOR } from "./export-syntax";
import { formatMetadataLine } from "./metadata-line";

export const EXPORT_START = `${FORMAT_LINE}\n`;
export const EXPORT_END = `${END_LINE}\n`;

function formatBody({ title, text, cipher }: Item): string {
    if (cipher === null) {
        return escapeText(text);
    }
    const titleLine = title === "" ? "" : `${escapeText(title)}\n`;
    return `${titleLine}${LOCKED_PREFIX}${cipher}`;
}

/** Formats live `items` as the part of an export file that follows `precedingCount` other items. */
export function formatExportItems(items: readonly Item[], precedingCount: number): string {
    const blocks = items.map((item) => `# ${item.tags.join(" ")}\n${formatBody(item)}\n${formatMetadataLine(item)}\n`);
    const leadingSeparator = precedingCount > 0 && items.length > 0 ? `${SEPARATOR}\n` : "";
    return leadingSeparator + blocks.join(`${SEPARATOR}\n`);
}

/** Formats live `items` as a whole export file. */
export function formatExportText(items: readonly Item[]): string {
    return EXPORT_START + formatExportItems(items, 0) + EXPORT_END;
}
