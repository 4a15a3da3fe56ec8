import { UnreadableFileError } from "@/export/unreadable-file-error";
import { formatNumber } from "@/models/text";

const MAX_MEGABYTE_COUNT = 100;
const MAX_NESTING_DEPTH = 100;
const MAX_FIELD_COUNT = 16_384;

/** These limits keep any file from another app within a 512 MB heap. The app's own exports have none. */
export const MAX_BYTE_COUNT = MAX_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_ENTRY_COUNT = 250_000;

/** A list of tags or directories is read up to here, far beyond what a note can take. */
export const MAX_LIST_LENGTH = 1000;

/** Refuses the file when `byteCount` exceeds the size limit. */
export function validateByteCount(byteCount: number): void {
    if (byteCount > MAX_BYTE_COUNT) {
        throw new UnreadableFileError(
            `It is too large. One import takes up to ${MAX_MEGABYTE_COUNT} MB of text, unpacked. ` +
                "Export it in parts, such as one notebook or folder at a time.",
        );
    }
}

/** Refuses the file when `count` exceeds the entry limit. Parts of entries are counted with their `countPerEntry`. */
export function validateEntryCount(count: number, countPerEntry = 1): void {
    if (count > MAX_ENTRY_COUNT * countPerEntry) {
        throw new UnreadableFileError(
            `It has too many entries. One import takes up to ${formatNumber(MAX_ENTRY_COUNT)}. Export it in parts.`,
        );
    }
}

/** Refuses the file when one of its rows or objects has more fields than a spreadsheet has columns. */
export function validateFieldCount(count: number): void {
    if (count > MAX_FIELD_COUNT) {
        throw new UnreadableFileError(`It has an entry with over ${formatNumber(MAX_FIELD_COUNT)} fields.`);
    }
}

/** Refuses the file when `depth` exceeds the nesting limit. */
export function validateNestingDepth(depth: number): void {
    if (depth > MAX_NESTING_DEPTH) {
        throw new UnreadableFileError(`It is nested over ${MAX_NESTING_DEPTH} levels deep.`);
    }
}
