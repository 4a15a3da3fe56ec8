import { formatTimestamp, MAX_TEXT_LENGTH } from "@/models/item";
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, parseTags, removeDuplicateTags, TAG_SEPARATOR_PATTERN } from "@/models/tags";
import { countCodePoints, normalizeText, truncateText } from "@/models/text";

import type { Bookmark, BookmarkFile } from "./bookmark";
import { findDateOrder, parseBookmarkDate, type DateOrder } from "./bookmark-dates";
import { scaleCheckpoint, visitValues, type Checkpoint } from "./checkpoint";
import { UnreadableFileError } from "./unreadable-file-error";

const DEFAULT_TAG = "bookmarks";
const FIREFOX_QUERY_PATTERN = /^place:/i;

/** A bookmark as valid item content. `createdAt` is null when the source gives no usable date. */
export interface BookmarkContent {
    text: string;
    tags: string[];
    createdAt: string | null;
}

export interface ConversionCounts {
    /** Entries that are left out: those with no link, and Firefox's saved queries. */
    noLinkCount: number;
    /** Entries whose text or tags were cut to fit the limits. */
    shortenedCount: number;
    /** Entries whose date is unreadable or in the future. They get the import time. */
    invalidDateCount: number;
}

/** A value that fits the limits, and whether that took a cut. */
interface Fitted<Value> {
    value: Value;
    isShortened: boolean;
}

function formatLine(text: string): string {
    const line = normalizeText(text).trim();
    return line.includes("\n") ? line.replace(/\s+/g, " ") : line;
}

function buildText(bookmark: Bookmark, url: string): Fitted<string> {
    const titleLine = formatLine(bookmark.title);
    const title = titleLine === url ? "" : titleLine;
    const note = normalizeText(bookmark.note).trim();
    const joinLines = (...lines: string[]): string => lines.filter((line) => line !== "").join("\n");
    const text = joinLines(title, url, note);
    if (truncateText(text, MAX_TEXT_LENGTH).length === text.length) {
        return { value: text, isShortened: false };
    }
    // The link matters most, so a long title leaves room for it.
    const titleLength = Math.max(0, MAX_TEXT_LENGTH - countCodePoints(url) - 1);
    const value = truncateText(joinLines(truncateText(title, titleLength), url, note), MAX_TEXT_LENGTH);
    return { value, isShortened: true };
}

/** Converts a directory name or a source tag to one tag, which is empty when `name` is blank. */
function convertName(name: string): Fitted<string> {
    const words = normalizeText(name).toLowerCase().split(TAG_SEPARATOR_PATTERN);
    const [tag = ""] = parseTags(words.filter((word) => word !== "").join("-"));
    const value = truncateText(tag, MAX_TAG_LENGTH);
    return { value, isShortened: value !== tag };
}

function buildTags(bookmark: Bookmark, convertedNames: Map<string, Fitted<string>>): Fitted<string[]> {
    const fittedTags = [...bookmark.directoryPath, ...bookmark.tags].map((name) => {
        const tag = convertedNames.get(name) ?? convertName(name);
        convertedNames.set(name, tag);
        return tag;
    });
    const tags = removeDuplicateTags(fittedTags.map((tag) => tag.value).filter((tag) => tag !== ""));
    return {
        value: tags.length === 0 ? [DEFAULT_TAG] : tags.slice(0, MAX_TAG_COUNT),
        isShortened: tags.length > MAX_TAG_COUNT || fittedTags.some((tag) => tag.isShortened),
    };
}

/** Infers the order of numeric dates from the whole file. Refuses the file when a date could be either day. */
async function findFileDateOrder(file: BookmarkFile, checkpoint: Checkpoint): Promise<DateOrder> {
    const examples = new Map<ReturnType<typeof findDateOrder>, string>();
    await visitValues(file.bookmarks, checkpoint, ({ date }) => examples.set(findDateOrder(date.trim()), date));
    const [isDayFirst, isMonthFirst] = [examples.has("dayFirst"), examples.has("monthFirst")];
    const ambiguousDate = examples.get("ambiguous");
    if (ambiguousDate !== undefined && isDayFirst === isMonthFirst && !file.isDayFirst) {
        throw new UnreadableFileError(
            `The date “${truncateText(ambiguousDate, 40)}” could have its day or its month first. ` +
                "Write the dates like 2027-01-31.",
        );
    }
    return isMonthFirst && !isDayFirst ? "monthFirst" : "dayFirst";
}

/** Converts the entries of `file` that have a link. A date after `now`, in ms, is not used. */
export async function convertBookmarks(
    file: BookmarkFile,
    now: number,
    checkpoint: Checkpoint,
): Promise<{ contents: BookmarkContent[]; counts: ConversionCounts }> {
    const dateOrder = await findFileDateOrder(file, scaleCheckpoint(checkpoint, 0, 0.05));
    const convertedNames = new Map<string, Fitted<string>>();
    const contents: BookmarkContent[] = [];
    const counts = { noLinkCount: 0, shortenedCount: 0, invalidDateCount: 0 };
    await visitValues(file.bookmarks, scaleCheckpoint(checkpoint, 0.05, 1), (bookmark) => {
        const url = formatLine(bookmark.url);
        if (url === "" || FIREFOX_QUERY_PATTERN.test(url)) {
            counts.noLinkCount++;
            return;
        }
        const text = buildText(bookmark, url);
        const tags = buildTags(bookmark, convertedNames);
        const date = bookmark.date.trim();
        const time = parseBookmarkDate(date, dateOrder);
        const createdAt = time !== null && time >= 0 && time <= now ? formatTimestamp(time) : null;
        counts.shortenedCount += Number(text.isShortened || tags.isShortened);
        counts.invalidDateCount += Number(createdAt === null && date !== "" && date !== "0");
        contents.push({ text: text.value, tags: tags.value, createdAt });
    });
    return { contents, counts };
}
