import { caseFold } from "unicode-case-folding";

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const NON_ASCII_RUN_PATTERN = /[\u0080-\uFFFF]+/g;
const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const LONG_MARK_RUN_PATTERN = /[\p{M}\uFF9E\uFF9F]{30}/gu;
const COMBINING_GRAPHEME_JOINER = "\u034F";
/** Up to this length, the worst case of `String.normalize` costs less than a scan for long runs of marks. */
const SHORT_TEXT_LENGTH = 1000;

/** Variation selectors, zero-width characters, the soft hyphen, fillers, and bidi marks and isolates. */
const INVISIBLE_PATTERN =
    /[\u00AD\u061C\u115F\u1160\u200B-\u200F\u202A-\u202E\u2060-\u206F\u3164\uFEFF\uFFA0]|[\u034F\u180B-\u180F\uFE00-\uFE0F]|\uDB40[\uDD00-\uDDEF]/g;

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

/** Applies a Unicode normalization `form` in linear time. `text` must have no invisible characters. */
export function normalizeUnicode(text: string, form: "NFC" | "NFKC" | "NFKD"): string {
    if (text.length <= SHORT_TEXT_LENGTH) {
        return text.normalize(form);
    }
    // Normalization is quadratic in a run of combining marks. The joiner ends a run, as in UAX #15's stream-safe format.
    const streamSafeText = text.replace(LONG_MARK_RUN_PATTERN, `$&${COMBINING_GRAPHEME_JOINER}`);
    return streamSafeText.normalize(form).replaceAll(COMBINING_GRAPHEME_JOINER, "");
}

/** Removes the characters that have no glyph of their own, so that text compares as it looks. */
export function removeInvisibleCharacters(text: string): string {
    return text.replace(INVISIBLE_PATTERN, "");
}

/** Applies full Unicode case folding, independent of the locale. */
export function foldCase(text: string): string {
    // `caseFold` looks up one character at a time, so ASCII is left to the engine.
    return text.toLowerCase().replace(NON_ASCII_RUN_PATTERN, (run) => caseFold(run));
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
