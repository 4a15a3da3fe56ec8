export const FORMAT_VERSION = 2;
export const FORMAT_LINE = `<!-- tagleaf format=${FORMAT_VERSION} -->`;
export const END_LINE = "<!-- end -->";
export const SEPARATOR = "---";
export const LOCKED_PREFIX = "locked:";

export type LineKind = "separator" | "metadata" | "locked" | "end" | "text";

const FORMAT_LINE_PATTERN = /^<!--\s*tagleaf format=(\d+)\s*-->\s*$/;
const METADATA_START_PATTERN = /^<!--\s*(?:id|created|updated|done)=/;

/** Every line that needs an escape contains one of these. */
export const RESERVED_FRAGMENTS = [SEPARATOR, "<!--", LOCKED_PREFIX];

/** Returns the version that a first line declares, or null for any other line. */
export function parseFormatLine(line: string): number | null {
    const match = FORMAT_LINE_PATTERN.exec(line);
    return match === null ? null : Number(match[1]);
}

/** Returns what `line` reads as inside an export file. Trailing whitespace is ignored. */
export function classifyLine(line: string): LineKind {
    if (line.startsWith(SEPARATOR) && line.trimEnd() === SEPARATOR) {
        return "separator";
    }
    if (line.startsWith(LOCKED_PREFIX)) {
        return "locked";
    }
    // A longer line counts too, because a file that is truncated inside it would look complete.
    if (line.startsWith(END_LINE)) {
        return "end";
    }
    return METADATA_START_PATTERN.test(line) ? "metadata" : "text";
}

/** Lines that already start with backslashes are reserved too, which makes the escape reversible. */
function isReservedLine(line: string, formatVersion: number): boolean {
    const kind = classifyLine(line.replace(/^\\+/, ""));
    return kind === "end" ? formatVersion >= 2 : kind !== "text";
}

/** Adds a backslash to each line of `text` that would read as anything but text. */
export function escapeText(text: string): string {
    const lines = text.split("\n").map((line) => (isReservedLine(line, FORMAT_VERSION) ? `\\${line}` : line));
    return lines.join("\n");
}

/** Removes the backslash that a writer of `formatVersion` added to `line`. */
export function unescapeLine(line: string, formatVersion: number): string {
    return line.startsWith("\\") && isReservedLine(line, formatVersion) ? line.slice(1) : line;
}
