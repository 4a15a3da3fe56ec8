import { foldText, isAscii } from "./text";

/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and variation selectors. */
const ACCENT_PATTERN = /[\u0300-\u036F]|[\u0591-\u05BD]|[\u064B-\u065F]|[\uFE00-\uFE0F]/g;

/** Kana, Han, and symbols such as emoji: scripts in which no space marks the end of a word. */
const UNSPACED_CHARACTER_PATTERN = /[\u2600-\u27BF\u3040-\u30FF\u3400-\u9FFF]|[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/**
 * Returns the form of `text` that full-text search indexes and compares: case-folded, without accents,
 * and with a space on each side of every CJK character. A substring of `text` maps to a substring of the result.
 */
export function buildSearchText(text: string): string {
    const foldedText = foldText(text);
    if (isAscii(foldedText)) {
        return foldedText;
    }
    return foldedText
        .normalize("NFD")
        .replace(ACCENT_PATTERN, "")
        .normalize("NFC")
        .replace(UNSPACED_CHARACTER_PATTERN, " $& ");
}
