import { DatabaseDamagedError } from "@/models/damage";

import { END_LINE, escapeText, FORMAT_LINE, LOCKED_PREFIX, RESERVED_FRAGMENTS, SEPARATOR } from "./export-syntax";
import { METADATA_LINE_SQL } from "./metadata-line";

export const EXPORT_START = `${FORMAT_LINE}\n`;
export const EXPORT_END = `${END_LINE}\n`;

const SEPARATOR_LINE = `${SEPARATOR}\n`;

/** Stands on both sides of a text that may need an escape. No stored value contains a carriage return. */
const ESCAPE_DELIMITER = "\r";

/** Returns SQL for the text in `column`, between two `ESCAPE_DELIMITER`s if it may need an escape. */
function buildTextSql(column: string): string {
    const conditions = RESERVED_FRAGMENTS.map((fragment) => `${column} GLOB '*${fragment}*'`);
    return `iif(${conditions.join(" OR ")}, '${ESCAPE_DELIMITER}' || ${column} || '${ESCAPE_DELIMITER}', ${column})`;
}

const LOCKED_BODY_SQL = `concat(iif(title = '', '', ${buildTextSql("title")} || '\n'), '${LOCKED_PREFIX}', cipher)`;

/**
 * Formats a row of `items` as a block of the file: separator, tag line, body and metadata line. The result must pass
 * through `escapeBlocks`. In SQL, an export takes half as long as with an `Item` for each row.
 */
export const BLOCK_SQL = `concat(
    '${SEPARATOR_LINE}# ', tags, '\n',
    iif(cipher IS NULL, ${buildTextSql("text")}, ${LOCKED_BODY_SQL}), '\n',
    ${METADATA_LINE_SQL}, '\n'
)`;

/** Escapes the delimited texts in `blocks`, which are joined values of `BLOCK_SQL`. */
export function escapeBlocks(blocks: string): string {
    const parts = blocks.split(ESCAPE_DELIMITER);
    if (parts.length % 2 === 0) {
        throw new DatabaseDamagedError("a stored value contains a carriage return");
    }
    return parts.map((part, index) => (index % 2 === 1 ? escapeText(part) : part)).join("");
}

/** Returns `blocks` as they start a file. */
export function removeFirstSeparator(blocks: string): string {
    return blocks.slice(SEPARATOR_LINE.length);
}
