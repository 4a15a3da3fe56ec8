/** Only these schemes open on a tap. `\b` knows only ASCII letters, so it would find `tel:` in "hôtel:". */
const LINK_PATTERN = /(?:\bhttps?:\/\/|\b(?<!\p{L})(?:mailto|tel):)[^\s<>"`。、，！？（）「」]+/giu;
const HOST_PATTERN = /^https?:\/\/(?:[^/?#\\]*@)?(?:www\.)?(\[[^\]]+\]|[^/?#:\\]+)/i;
const SENTENCE_PUNCTUATION = ".,;:!?'’”»";
const OPENING_BRACKETS: Record<string, string> = { ")": "(", "]": "[", "}": "{" };

export interface Link {
    url: string;
    /** Index of the first character in the text. */
    index: number;
}

export interface TextSegment {
    text: string;
    isLink: boolean;
}

function countCharacter(text: string, character: string): number {
    return text.split(character).length - 1;
}

/** Removes the punctuation and unmatched brackets that belong to the surrounding sentence. */
function trimLink(candidate: string): string {
    const unmatchedCounts = new Map<string, number>();
    let length = candidate.length;
    for (; length > 0; length -= 1) {
        const character = candidate.charAt(length - 1);
        const openingBracket = OPENING_BRACKETS[character];
        if (openingBracket !== undefined) {
            const unmatchedCount =
                unmatchedCounts.get(character) ??
                countCharacter(candidate, character) - countCharacter(candidate, openingBracket);
            if (unmatchedCount <= 0) {
                break;
            }
            unmatchedCounts.set(character, unmatchedCount - 1);
        } else if (!SENTENCE_PUNCTUATION.includes(character)) {
            break;
        }
    }
    return candidate.slice(0, length);
}

/** Finds the links in `text` that may be opened. */
export function findLinks(text: string): Link[] {
    return Array.from(text.matchAll(LINK_PATTERN), (match) => ({ url: trimLink(match[0]), index: match.index })).filter(
        (link) => /:\/*[^/]/.test(link.url),
    );
}

/** Returns the lowercase host of a web link without `www.`, or null for another scheme. */
export function getLinkHost(url: string): string | null {
    return HOST_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}

/** Returns the `http` and `https` links in `text`. */
export function findWebLinks(text: string): string[] {
    return findLinks(text)
        .map((link) => link.url)
        .filter((url) => getLinkHost(url) !== null);
}

/** Returns the first `http` or `https` link in `text`, or null. */
export function findWebLink(text: string): string | null {
    return findWebLinks(text)[0] ?? null;
}

/** Returns a web link without the parts that do not identify a page: scheme, `www.`, host case and final slash. */
export function normalizeWebLink(url: string): string {
    return url.replace(HOST_PATTERN, (_, host: string) => host.toLowerCase()).replace(/\/$/, "");
}

/** Splits `text` into links and the text between them. */
export function splitTextAtLinks(text: string): TextSegment[] {
    const segments: TextSegment[] = [];
    let offset = 0;
    for (const { url, index } of findLinks(text)) {
        segments.push({ text: text.slice(offset, index), isLink: false }, { text: url, isLink: true });
        offset = index + url.length;
    }
    segments.push({ text: text.slice(offset), isLink: false });
    return segments.filter((segment) => segment.text !== "");
}
