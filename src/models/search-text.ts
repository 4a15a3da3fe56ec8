import { foldCase, isAscii, normalizeUnicode, removeInvisibleCharacters } from "./text";

const ACCENTS = "\u0300-\u036F\u0483-\u0489\u1AB0-\u1AFF\u1DC0-\u1DFF\uFE20-\uFE2F";
const HEBREW_POINTS = "\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7";
const ARABIC_VOWEL_MARKS = "\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06DC\u06DF-\u06E4\u06E7\u06E8\u06EA-\u06ED";
const ARABIC_TATWEEL = "\u0640";
const IGNORED_PATTERN = new RegExp(`[${ACCENTS}${HEBREW_POINTS}${ARABIC_VOWEL_MARKS}]|${ARABIC_TATWEEL}`, "g");

const SINGLE_QUOTE_PATTERN = /[‘’‚‛‹›ʼ׳]/g;
const DOUBLE_QUOTE_PATTERN = /[“”„‟«»״]/g;

/** Letters whose stroke or missing dot Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ı: "i", đ: "d", ł: "l", ø: "o" };
const UNDECOMPOSED_LETTER_PATTERN = /[ıđłø]/g;

/**
 * Returns the form of `text` that search indexes and compares: case-folded, with straight quotes, and without accents,
 * vowel points or invisible characters. A substring of `text` maps to a substring of the result.
 */
export function buildSearchText(text: string): string {
    if (isAscii(text)) {
        return text.toLowerCase();
    }
    const decomposedText = normalizeUnicode(removeInvisibleCharacters(text), "NFKD");
    const plainText = foldCase(decomposedText)
        .replace(IGNORED_PATTERN, "")
        .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
        .replace(SINGLE_QUOTE_PATTERN, "'")
        .replace(DOUBLE_QUOTE_PATTERN, '"');
    // Without recomposition, か would match inside が and 하 inside 한.
    return normalizeUnicode(plainText, "NFC");
}
