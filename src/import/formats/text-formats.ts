import { NOT_UTF8_MESSAGE, UnreadableFileError } from "@/export/unreadable-file-error";
import type { ProgressListener } from "@/models/batches";

import { readHtmlBookmarks } from "../bookmarks/html-bookmarks";
import { findHtmlSource } from "../bookmarks/html-sources";
import { isLinkList, readLinkList } from "../bookmarks/link-list";
import { readXbel } from "../bookmarks/xbel";
import { UnknownFormatError } from "../import-errors";
import { isAisExport, readAisExport } from "../notes/ais";
import { readEvernote } from "../notes/evernote";
import { convertMarkdown, MARKDOWN_NAME_PATTERN } from "../notes/markdown";
import { createJsonError, parseEmbeddedJson, parseJson, removeLeadingComments, startsLikeJson } from "../readers/json";
import { findRootName } from "../readers/xml";
import { buildSourceEntry, type SourceFile } from "../source-file";
import { findCsvHeader, isTable, readCsvFile } from "./csv-formats";
import { readJsonValue } from "./json-formats";

const JSON_NAME_PATTERN = /\.json$/i;
const MARKUP_START_PATTERN = /^\s*<[a-z!?]/i;

async function readMarkup(text: string, onProgress: ProgressListener): Promise<SourceFile> {
    const rootName = findRootName(text);
    if (rootName === "en-export") {
        return readEvernote(text, onProgress);
    }
    if (rootName === "xbel") {
        return readXbel(text, onProgress);
    }
    if (rootName === "keepassfile") {
        throw new UnknownFormatError("It is a KeePass XML export. In KeePassXC, export a CSV file.");
    }
    const source = findHtmlSource(text);
    if (source === undefined) {
        const description = text.trimStart().startsWith("<?xml") ? "an XML file" : "a web page";
        throw new UnknownFormatError(`It is ${description}, not an export of notes or bookmarks.`);
    }
    return readHtmlBookmarks(text, source, onProgress);
}

async function readJson(text: string): Promise<SourceFile> {
    const file = await readJsonValue(await parseJson(text));
    if (file === null) {
        throw new UnknownFormatError(
            "It is JSON, but has no list of notes, of passwords, or of bookmarks with a link field such as “url”.",
        );
    }
    return file;
}

/** A `#` line can also be the tags of a note whose text is JSON, so it is a comment only above a known export. */
async function isCommentedJson(text: string): Promise<boolean> {
    const json = removeLeadingComments(text);
    if (json.length === text.length || !startsLikeJson(json)) {
        return false;
    }
    return !text.trimStart().startsWith("#") || (await readJsonValue(parseEmbeddedJson(json))) !== null;
}

/** Returns `text` as a file of one note. */
export function buildOneNoteFile(text: string): SourceFile {
    return { kind: "notes", sourceName: "Text file", entries: [buildSourceEntry({ body: text })] };
}

/**
 * Reads `text`, whose format is recognized by its content, except for Markdown. Returns null for plain text.
 * `onProgress` counts characters. Throws `UnreadableFileError`.
 */
export async function readTextFile(
    text: string,
    fileName: string,
    onProgress: ProgressListener,
): Promise<SourceFile | null> {
    if (MARKDOWN_NAME_PATTERN.test(fileName)) {
        return { kind: "notes", sourceName: "Markdown", entries: [convertMarkdown(text, fileName, "heading")] };
    }
    if (!/\S/.test(text)) {
        throw new UnknownFormatError("It is empty.");
    }
    if (MARKUP_START_PATTERN.test(text)) {
        return readMarkup(text, onProgress);
    }
    if (startsLikeJson(text)) {
        return readJson(text);
    }
    if (await isCommentedJson(text)) {
        throw createJsonError(text);
    }
    if (isAisExport(text)) {
        return readAisExport(text);
    }
    if (isLinkList(text)) {
        return readLinkList(text);
    }
    const header = findCsvHeader(text, fileName);
    if (header !== null) {
        return readCsvFile(text, header, onProgress);
    }
    // UTF-16 without a byte order mark is valid UTF-8, with a NUL beside each letter.
    if (text.includes("\0")) {
        throw new UnreadableFileError(NOT_UTF8_MESSAGE);
    }
    if (JSON_NAME_PATTERN.test(fileName)) {
        throw createJsonError(text);
    }
    if (isTable(text, fileName)) {
        throw new UnknownFormatError("It has no link column. A CSV file needs a column named “URL” or “Password”.");
    }
    return null;
}
