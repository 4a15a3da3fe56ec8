export const SEPARATOR = "---";
export const LOCKED_PREFIX = "locked:";

export type LineKind = "separator" | "metadata" | "locked" | "text";

const METADATA_START_PATTERN = /^<!--\s*(?:id|created|updated|done)=/;

/** Returns what `line` reads as inside an export file. Trailing whitespace is ignored. */
export function classifyLine(line: string): LineKind {
    if (line.trimEnd() === SEPARATOR) {
        return "separator";
    }
    if (line.startsWith(LOCKED_PREFIX)) {
        return "locked";
    }
    return METADATA_START_PATTERN.test(line) ? "metadata" : "text";
}

/** Lines that already start with backslashes are included, which makes the escape reversible. */
function isReservedLine(line: string): boolean {
    return classifyLine(line.startsWith("\\") ? line.replace(/^\\+/, "") : line) !== "text";
}

/** Adds a backslash to a body line that would read as anything but text. */
export function escapeLine(line: string): string {
    return isReservedLine(line) ? `\\${line}` : line;
}

/** The inverse of `escapeLine`. */
export function unescapeLine(line: string): string {
    return line.startsWith("\\") && isReservedLine(line) ? line.slice(1) : line;
}
