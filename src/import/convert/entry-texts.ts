import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "@/models/item";
import { countCodePoints, normalizeText, truncateText } from "@/models/text";

import { joinLines, type SourceEntry } from "../source-file";

const FIREFOX_QUERY_PATTERN = /^place:/i;
const VISIBLE_CHARACTER_PATTERN = /[^\s\u0085]/;
const LEADING_BLANK_LINES_PATTERN = /^\s*\n/;

/** A continuation repeats this much of the first line. */
const PART_HEADING_LENGTH = 80;
/** Leaves room for the heading of a continuation. */
const MAX_PART_LENGTH = MAX_TEXT_LENGTH - 2 * PART_HEADING_LENGTH;

/** The title and text of one note. Only a secret has a `title`. */
export interface NoteText {
    title: string;
    text: string;
}

/** Returns `text` as one trimmed line. */
export function formatLine(text: string): string {
    const line = normalizeText(text).trim();
    return line.includes("\n") ? line.replace(/\s+/g, " ") : line;
}

function isWithinLimit(text: string): boolean {
    return (
        text.length <= MAX_TEXT_LENGTH ||
        (text.length <= 2 * MAX_TEXT_LENGTH && countCodePoints(text) <= MAX_TEXT_LENGTH)
    );
}

/** Builds the title, link and description of a bookmark. Returns null when it has no link. */
export function buildBookmarkText(entry: SourceEntry): { text: string; isTruncated: boolean } | null {
    const url = formatLine(entry.url);
    if (!VISIBLE_CHARACTER_PATTERN.test(url) || FIREFOX_QUERY_PATTERN.test(url)) {
        return null;
    }
    const titleLine = formatLine(entry.title);
    const title = titleLine === url ? "" : titleLine;
    const description = normalizeText(entry.body).trim();
    const text = joinLines([title, url, description]);
    if (isWithinLimit(text)) {
        return { text, isTruncated: false };
    }
    // The link matters most, so a long title leaves room for it.
    const shortTitle = truncateText(title, Math.max(0, MAX_TEXT_LENGTH - countCodePoints(url) - 1));
    return { text: truncateText(joinLines([shortTitle, url, description]), MAX_TEXT_LENGTH), isTruncated: true };
}

/** Splits `text` into parts within the limit, after a line end or else a space where one is near. */
function splitText(text: string): string[] {
    const parts: string[] = [];
    let rest = text;
    while (rest.length > MAX_PART_LENGTH) {
        const longestPart = truncateText(rest, MAX_PART_LENGTH);
        const breakIndex = ["\n", " "]
            .map((separator) => longestPart.lastIndexOf(separator))
            .find((index) => index > MAX_PART_LENGTH / 2);
        const partLength = breakIndex === undefined ? longestPart.length : breakIndex + 1;
        parts.push(rest.slice(0, partLength));
        rest = rest.slice(partLength);
    }
    return [...parts, rest].filter((part) => VISIBLE_CHARACTER_PATTERN.test(part));
}

/** The number also keeps two equal parts from counting as duplicates. */
function formatPartHeading(firstLine: string, index: number): string {
    return `${truncateText(firstLine, PART_HEADING_LENGTH)} (part ${index + 1})`.trimStart();
}

/** Builds the texts of a note: none when it is empty, and several when it is over the limit. */
export function buildNoteTexts(entry: SourceEntry): NoteText[] {
    const body = normalizeText(entry.body).replace(LEADING_BLANK_LINES_PATTERN, "").trimEnd();
    const text = joinLines([formatLine(entry.title), body]);
    if (isWithinLimit(text)) {
        return VISIBLE_CHARACTER_PATTERN.test(text) ? [{ title: "", text }] : [];
    }
    const [firstLine = ""] = text.slice(0, 2 * PART_HEADING_LENGTH).split("\n");
    return splitText(text).map((part, index) => ({
        title: "",
        text: index === 0 ? part : `${formatPartHeading(firstLine, index)}\n${part}`,
    }));
}

/** Like `buildNoteTexts`, for an entry that will be locked. Its text is never trimmed, and its name stays visible. */
export function buildSecretTexts(entry: SourceEntry): NoteText[] {
    const name = formatLine(entry.title);
    const title = truncateText(name, MAX_TITLE_LENGTH);
    const body = normalizeText(entry.body);
    const hasBody = VISIBLE_CHARACTER_PATTERN.test(body);
    if (!hasBody && name === "") {
        return [];
    }
    const text = hasBody && title === name ? body : joinLines([body, `Name: ${name}`]);
    if (isWithinLimit(text)) {
        return [{ title, text }];
    }
    return splitText(text).map((part, index) => ({
        title: index === 0 ? title : formatPartHeading(title, index),
        text: part,
    }));
}
