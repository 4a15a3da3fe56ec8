import { caseFold } from "unicode-case-folding";

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const LONG_MARK_RUN_PATTERN = /[\p{M}\uFF9E\uFF9F]{30}/gu;
const COMBINING_GRAPHEME_JOINER = "\u034F";

/** Returns whether `text` has only ASCII characters, for which Unicode normalization is the identity. */
export function isAscii(text: string): boolean {
    return !NON_ASCII_PATTERN.test(text);
}

/** Returns the length of `text` in code points, the unit of every limit. */
export function countCodePoints(text: string): number {
    return text.replace(SURROGATE_PAIR_PATTERN, "_").length;
}

/** Returns the first `maximumLength` code points of `text`. */
export function truncateText(text: string, maximumLength: number): string {
    if (text.length <= maximumLength) {
        return text;
    }
    return Array.from(text.slice(0, maximumLength * 2))
        .slice(0, maximumLength)
        .join("");
}

/** Removes NUL characters, converts line ends to LF, and replaces lone surrogates, which UTF-8 cannot encode. */
export function normalizeText(text: string): string {
    return text
        .replaceAll("\0", "")
        .replace(/\r\n?/g, "\n")
        .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : "\uFFFD"));
}

/** Applies NFKC and full Unicode case folding, independent of the locale. */
export function foldText(text: string): string {
    if (isAscii(text)) {
        return text.toLowerCase();
    }
    // Normalization is quadratic in a run of combining marks. The joiner ends a run, as in UAX #15's stream-safe format.
    const streamSafeText = text.replace(LONG_MARK_RUN_PATTERN, `$&${COMBINING_GRAPHEME_JOINER}`);
    // Folding can produce a decomposed sequence, so the result is normalized again.
    return caseFold(streamSafeText.normalize("NFKC")).normalize("NFKC");
}

/** Orders strings by UTF-16 code unit, independent of the locale. */
export function compareStrings(first: string, second: string): number {
    return Number(first > second) - Number(first < second);
}

/** Formats a count with thousands separators. */
export function formatNumber(count: number): string {
    return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats a count with a noun that has a regular plural: "1 note", "1,200 notes". */
export function formatCount(count: number, noun: string): string {
    return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}
