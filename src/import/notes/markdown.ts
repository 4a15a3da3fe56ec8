import { normalizeText } from "@/models/text";

import { buildRecord, collectTexts, getFlag, getText, normalizeFieldName } from "../readers/records";
import { buildSourceEntry, joinLines, type SourceEntry } from "../source-file";
import { formatCheckbox } from "./checklist";
import { splitFrontMatter } from "./front-matter";
import { findHashtags } from "./hashtags";

export const MARKDOWN_NAME_PATTERN = /\.(?:md|markdown)$/i;

const LEADING_HEADING_PATTERN = /^\s*#[ \t]+(\S.*)(?:\n|$)/;
const TASK_PATTERN = /^([ \t]*)[*+-] \[([ xX])\] /gm;

/** An image at a relative path, an Obsidian embed of a file that is not a note, or a Joplin or Bear attachment. */
const ATTACHMENT_PATTERNS = [
    /!\[[^\]\n]{0,200}\]\((?!https?:)/,
    /!\[\[[^\]\n]{1,200}\.(?!md\b)\w{2,4}[|#\]]/,
    /\]\((?:\.\.\/)*(?:_resources|assets)\//,
];

const CREATED_PROPERTIES = ["created", "createdat", "datecreated", "date"];
const UPDATED_PROPERTIES = ["updated", "updatedat", "modified", "datemodified"];
const TAG_PROPERTIES = ["tags", "tag"];
const FLAG_PROPERTIES = ["pinned", "archived"];

/** Joplin writes a position into every note. */
const IGNORED_PROPERTIES = ["latitude", "longitude", "altitude"];

const USED_PROPERTIES = [
    "title",
    ...CREATED_PROPERTIES,
    ...UPDATED_PROPERTIES,
    ...TAG_PROPERTIES,
    ...FLAG_PROPERTIES,
    ...IGNORED_PROPERTIES,
];

/** Where the title of a note with no `title` property comes from, when it has both a file name and a heading. */
export type TitlePreference = "fileName" | "heading";

/** A file name lacks the characters that a file system forbids, so only letters and digits are compared. */
function isSameTitle(first: string, second: string): boolean {
    const buildTitleKey = (title: string): string => title.replace(/[^\p{L}\p{N}]/gu, "").toLowerCase();
    return buildTitleKey(first.normalize("NFC")) === buildTitleKey(second.normalize("NFC"));
}

/** A string holds several tags, separated by commas or else by spaces. A list element is one tag. */
function parseTagProperty(value: unknown): string[] {
    if (typeof value !== "string") {
        return collectTexts(value).flatMap((tag) => tag.split(/\s+(?=#)/));
    }
    return value.split(value.includes(",") ? "," : /\s+/);
}

/** Lists the properties that have no place in a note as `name: value` lines. */
function listPropertyLines(properties: Record<string, unknown>): string[] {
    const lines: string[] = [];
    for (const [name, value] of Object.entries(properties)) {
        const text = collectTexts(value).join(", ");
        if (text !== "" && !USED_PROPERTIES.includes(normalizeFieldName(name))) {
            lines.push(`${name}: ${text}`);
        }
    }
    return lines;
}

/** Returns the title, and `body` without a first heading that repeats it. */
function extractTitle(body: string, givenTitle: string, prefersHeading: boolean): { title: string; body: string } {
    const [headingLine, heading] = LEADING_HEADING_PATTERN.exec(body) ?? [];
    if (headingLine !== undefined && heading !== undefined && (prefersHeading || isSameTitle(heading, givenTitle))) {
        return { title: heading, body: body.slice(headingLine.length) };
    }
    return { title: givenTitle, body };
}

/** Returns the last segment of `path`, without its extension. */
export function getBaseName(path: string): string {
    return path.slice(path.lastIndexOf("/") + 1).replace(/\.\w+$/, "");
}

/** Converts the Markdown file at `path` to one note. Its formatting stays as it was typed. */
export function convertMarkdown(markdown: string, path: string, titlePreference: TitlePreference): SourceEntry {
    const parts = splitFrontMatter(normalizeText(markdown));
    const properties = buildRecord(parts.properties);
    const titleProperty = getText(properties, "title");
    const prefersHeading = titleProperty === "" && titlePreference === "heading";
    const { title, body } = extractTitle(parts.body, titleProperty || getBaseName(path), prefersHeading);
    const text = body.replace(TASK_PATTERN, (_, indent: string, mark: string) => indent + formatCheckbox(mark !== " "));
    return buildSourceEntry({
        title,
        body: joinLines([text.trimEnd(), ...listPropertyLines(parts.properties)]),
        tags: [
            ...TAG_PROPERTIES.flatMap((name) => parseTagProperty(properties.get(name))),
            ...findHashtags(parts.body),
        ],
        createdDate: getText(properties, ...CREATED_PROPERTIES),
        updatedDate: getText(properties, ...UPDATED_PROPERTIES),
        isPinned: getFlag(properties, "pinned"),
        isArchived: getFlag(properties, "archived"),
        hasOmittedParts: ATTACHMENT_PATTERNS.some((pattern) => pattern.test(body)),
    });
}

/** Converts the text file at `path` in an archive to one note, titled by its name unless it starts with that. */
export function convertTextMember(text: string, path: string): SourceEntry {
    const name = getBaseName(path);
    const [firstLine = ""] = text.trimStart().split("\n", 1);
    return buildSourceEntry({ title: isSameTitle(firstLine, name) ? "" : name, body: text });
}
