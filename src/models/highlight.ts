import type { SearchTerm } from "./search-query";
import { buildSearchText } from "./search-text";

/** Characters kept before the first match, so that the match is visible in a one-line row. */
const LEADING_CONTEXT_LENGTH = 16;
const EXCERPT_LENGTH = 120;
/** A long line is searched in overlapping windows, since mapping offsets costs one call per character. */
const WINDOW_LENGTH = 600;
/** Matches the half of a surrogate pair that slicing leaves at either end of a window. */
const SPLIT_PAIR_PATTERN = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;

export interface HighlightSegment {
    text: string;
    isMatch: boolean;
}

export interface Excerpt {
    /** Whether the excerpt comes from the first non-blank line. */
    isFirstLine: boolean;
    segments: HighlightSegment[];
}

function containsAnyTerm(text: string, terms: readonly SearchTerm[]): boolean {
    const searchText = buildSearchText(text);
    return terms.some((term) => searchText.includes(term.text));
}

/** Returns, for each character, whether it is part of a match. */
function markMatches(characters: readonly string[], terms: readonly SearchTerm[]): boolean[] {
    // Folding is costly outside ASCII, and a line has few distinct characters.
    const piecesByCharacter = new Map(
        [...new Set(characters)].map((character) => [character, buildSearchText(character)]),
    );
    const pieces = characters.map((character) => piecesByCharacter.get(character) ?? "");
    const searchText = pieces.join("");
    const matchedOffsets = new Array<boolean>(searchText.length).fill(false);
    for (const { text } of terms) {
        for (let index = searchText.indexOf(text); index !== -1; index = searchText.indexOf(text, index + 1)) {
            matchedOffsets.fill(true, index, index + text.length);
        }
    }
    let offset = 0;
    return pieces.map((piece) => {
        offset += piece.length;
        // A combining accent has an empty piece and follows its base character.
        return matchedOffsets.slice(offset - Math.max(piece.length, 1), offset).includes(true);
    });
}

function buildSegments(text: string, isLineStart: boolean, terms: readonly SearchTerm[]): HighlightSegment[] {
    const characters = Array.from(text.normalize("NFC"));
    const marks = markMatches(characters, terms);
    const firstMatchIndex = marks.indexOf(true);
    const startIndex = firstMatchIndex > LEADING_CONTEXT_LENGTH * 1.5 ? firstMatchIndex - LEADING_CONTEXT_LENGTH : 0;
    const segments: HighlightSegment[] = startIndex === 0 && isLineStart ? [] : [{ text: "…", isMatch: false }];
    characters.slice(startIndex, startIndex + EXCERPT_LENGTH).forEach((character, index) => {
        const isMatch = marks[startIndex + index] === true;
        const lastSegment = segments.at(-1);
        if (lastSegment?.isMatch === isMatch) {
            lastSegment.text += character;
        } else {
            segments.push({ text: character, isMatch });
        }
    });
    return segments;
}

/** Returns the first line of `text` that contains one of `terms`, with the matches marked, or null. */
export function findExcerpt(text: string, terms: readonly SearchTerm[]): Excerpt | null {
    for (const [lineIndex, line] of text.trim().split("\n").entries()) {
        for (let offset = 0; offset < line.length; offset += WINDOW_LENGTH / 2) {
            const windowText = line
                .slice(offset, offset + WINDOW_LENGTH)
                .replace(SPLIT_PAIR_PATTERN, "")
                .trim();
            if (containsAnyTerm(windowText, terms)) {
                return { isFirstLine: lineIndex === 0, segments: buildSegments(windowText, offset === 0, terms) };
            }
        }
    }
    return null;
}
