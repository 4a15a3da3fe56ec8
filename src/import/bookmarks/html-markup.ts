/** The text that is being read: an entry's title, its note, or a directory's name. */
export type Field = "title" | "note" | "heading";

export const LINE_BREAK_ELEMENTS = ["br", "p", "div", "li", "blockquote", "pre"];

const STRUCTURE_ELEMENTS = ["a", "h1", "h3", "dl", "dt", "dd", "ul", "ol"];
const LIST_ELEMENTS = ["dd", "dl", "ul", "ol", "li"];
const ENTRY_ELEMENTS = ["a", "h3", "hr", "img"];
const INLINE_ELEMENTS = ["a", "b", "i", "u", "em", "strong", "code", "span", "img"];
const NOTE_ELEMENTS = [...INLINE_ELEMENTS, ...LINE_BREAK_ELEMENTS, "ul", "ol", "hr", "dd", "body", "html"];

/** How far past a tag the rules look. */
const LOOKAHEAD_LENGTH = 300;

const TAG_START_PATTERN = /<(\/?)([a-z][a-z\d]*)(?=[\s/>])/iy;
const TAG_END_PATTERN = /[^<>]*>\s*/y;
const ATTRIBUTE_PATTERN = /\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\s"'<>]+)/y;
const CLOSING_BRACKET_PATTERN = /\s*\/?>/y;
const FIELD_END_PATTERN = /<\/(?:a|h1|h3)>/i;

/** What may be the start of a tag, up to the end of its name. */
interface Tag {
    name: string;
    isClosing: boolean;
    nameEndOffset: number;
}

function matchAt(pattern: RegExp, html: string, offset: number): RegExpExecArray | null {
    pattern.lastIndex = offset;
    return pattern.exec(html);
}

function readTag(html: string, offset: number): Tag | null {
    const match = matchAt(TAG_START_PATTERN, html, offset);
    if (match === null) {
        return null;
    }
    const [start, slash, name = ""] = match;
    return { name: name.toLowerCase(), isClosing: slash === "/", nameEndOffset: offset + start.length };
}

/** Returns the offset of what follows `tag` and any whitespace, or null when the tag has no `>`. */
function findOffsetAfter(html: string, tag: Tag): number | null {
    const match = matchAt(TAG_END_PATTERN, html, tag.nameEndOffset);
    return match === null ? null : tag.nameEndOffset + match[0].length;
}

/** Returns whether `tag` opens `name`, and one of `nextNames` opens directly after it. */
function opensWithChild(html: string, tag: Tag, name: string, nextNames: readonly string[]): boolean {
    if (tag.isClosing || tag.name !== name) {
        return false;
    }
    const nextOffset = findOffsetAfter(html, tag);
    const nextTag = nextOffset === null ? null : readTag(html, nextOffset);
    return nextTag !== null && !nextTag.isClosing && nextNames.includes(nextTag.name);
}

function startsNextEntry(html: string, tag: Tag): boolean {
    return opensWithChild(html, tag, "dt", ENTRY_ELEMENTS);
}

/** A list element ends a title that lacks its closing tag. If one follows on the line, the title only mentions it. */
function endsUnclosedTitle(html: string, tag: Tag): boolean {
    if (!LIST_ELEMENTS.includes(tag.name)) {
        return false;
    }
    const [restOfLine = ""] = html.slice(tag.nameEndOffset, tag.nameEndOffset + LOOKAHEAD_LENGTH).split("\n", 1);
    return !FIELD_END_PATTERN.test(restOfLine);
}

/** A `DL` tag that bounds a list is followed by another tag or by the end of the file, never by words. */
function isListBoundary(html: string, tag: Tag): boolean {
    const nextOffset = tag.name === "dl" ? findOffsetAfter(html, tag) : null;
    return nextOffset !== null && (nextOffset === html.length || html[nextOffset] === "<");
}

/** Returns whether only `name=value` attributes stand between the name of `tag` and its `>`. */
function isWellFormed(html: string, tag: Tag): boolean {
    let offset = tag.nameEndOffset;
    while (matchAt(ATTRIBUTE_PATTERN, html, offset) !== null) {
        offset = ATTRIBUTE_PATTERN.lastIndex;
    }
    return matchAt(CLOSING_BRACKET_PATTERN, html, offset) !== null;
}

function endsTitle(html: string, tag: Tag, closingNames: readonly string[]): boolean {
    const isClosingTag = tag.isClosing && closingNames.includes(tag.name);
    return isClosingTag || startsNextEntry(html, tag) || endsUnclosedTitle(html, tag);
}

function isMarkupInNote(html: string, tag: Tag): boolean {
    const endsNote = startsNextEntry(html, tag) || isListBoundary(html, tag) || (tag.isClosing && tag.name === "dt");
    return endsNote || (NOTE_ELEMENTS.includes(tag.name) && isWellFormed(html, tag));
}

/**
 * Decides whether the `<` at `offset` starts a tag, while `field` is being read. Exporters leave `<` unescaped in
 * titles and notes, where `<script>` or `<!--` would swallow the later entries, and `Vec<T>` would lose a word.
 */
export function isMarkup(html: string, offset: number, field: Field | null): boolean {
    const tag = readTag(html, offset);
    if (tag === null) {
        return field === null && html.startsWith("<!--", offset);
    }
    switch (field) {
        case null:
            return STRUCTURE_ELEMENTS.includes(tag.name);
        case "title":
            return endsTitle(html, tag, ["a"]) || opensWithChild(html, tag, "li", ["a"]);
        case "heading":
            return endsTitle(html, tag, ["h1", "h3"]);
        case "note":
            return isMarkupInNote(html, tag);
    }
}
