import { UnreadableFileError } from "./unreadable-file-error";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_NESTING_DEPTH = 100;

export const MAX_BOOKMARK_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;
export const MAX_EXPORT_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;

/** Refuses the file when `byteCount` exceeds `maximumByteCount`. */
export function validateByteCount(byteCount: number, maximumByteCount: number): void {
    if (byteCount > maximumByteCount) {
        const bookmarkLimit = `${MAX_BOOKMARK_BYTE_COUNT / BYTES_PER_MEGABYTE} MB unpacked for bookmarks`;
        const exportLimit = `${MAX_EXPORT_BYTE_COUNT / BYTES_PER_MEGABYTE} MB for a Tagleaf export`;
        throw new UnreadableFileError(`It is too large. The limit is ${bookmarkLimit}, and ${exportLimit}.`);
    }
}

/** Refuses the file when `depth` exceeds the nesting limit. */
export function validateNestingDepth(depth: number): void {
    if (depth > MAX_NESTING_DEPTH) {
        throw new UnreadableFileError(`It is nested over ${MAX_NESTING_DEPTH} levels deep.`);
    }
}
