import { ExportParser } from "@/export/export-parser";

/** Returns the entries of the export `text`. */
export function parseExportEntries(text) {
    const entries = [];
    const parser = new ExportParser((entry) => entries.push(entry));
    parser.pushText(text);
    parser.finish();
    return entries;
}
