import { UnreadableFileError } from "@/export/unreadable-file-error";
import type { ProgressListener } from "@/models/batches";
import { formatTimestamp } from "@/models/item";
import { truncateText } from "@/models/text";

import { EMPTY_CONVERSION_COUNTS, type ConversionCounts, type ImportEntry, type ImportFile } from "../import-file";
import { visitValues } from "../progress";
import { findDateOrder, parseSourceDate, type DateOrder } from "../readers/dates";
import type { SourceEntry, SourceFile } from "../source-file";
import { createTagConverter } from "./entry-tags";
import { buildBookmarkText, buildNoteTexts, buildSecretTexts, formatLine, type NoteText } from "./entry-texts";

/** Infers the order of numeric dates from the whole file. Refuses the file when a date could be either day. */
async function findFileDateOrder(file: SourceFile): Promise<DateOrder> {
    const examples = new Map<ReturnType<typeof findDateOrder>, string>();
    await visitValues(file.entries, ({ createdDate }) => examples.set(findDateOrder(createdDate.trim()), createdDate));
    const isDayFirst = examples.has("dayFirst");
    const isMonthFirst = examples.has("monthFirst");
    const ambiguousDate = examples.get("ambiguous");
    if (ambiguousDate !== undefined && isDayFirst === isMonthFirst && !file.isDayFirst) {
        throw new UnreadableFileError(
            `The date “${truncateText(ambiguousDate, 40)}” could have its day or its month first. ` +
                "Write the dates like 2027-01-31.",
        );
    }
    return isMonthFirst && !isDayFirst ? "monthFirst" : "dayFirst";
}

/** Returns the timestamp of `date`, or null when it is missing, unreadable, before 1970 or after `now`. */
function convertDate(date: string, dateOrder: DateOrder, now: number): string | null {
    const time = date === "" ? null : parseSourceDate(date.trim(), dateOrder);
    return time !== null && time >= 0 && time <= now ? formatTimestamp(time) : null;
}

/** One date stands in for the other, and `updatedAt` is never before `createdAt`. */
function convertEntryDates(
    entry: SourceEntry,
    dateOrder: DateOrder,
    now: number,
): Pick<ImportEntry, "createdAt" | "updatedAt"> {
    const editedAt = convertDate(entry.updatedDate, dateOrder, now);
    const createdAt = convertDate(entry.createdDate, dateOrder, now) ?? editedAt;
    const isEditedLater = editedAt !== null && createdAt !== null && editedAt > createdAt;
    return { createdAt, updatedAt: isEditedLater ? editedAt : createdAt };
}

/** Returns the texts that `entry` gives, and counts the reason when it gives none or several. */
function convertTexts(
    entry: SourceEntry,
    isBookmark: boolean,
    counts: ConversionCounts,
): (NoteText & { isTruncated?: boolean })[] {
    if (entry.isTrashed) {
        counts.trashedCount++;
        return [];
    }
    if (isBookmark) {
        const bookmark = buildBookmarkText(entry);
        counts.noLinkCount += Number(bookmark === null);
        return bookmark === null ? [] : [{ title: "", ...bookmark }];
    }
    const texts = entry.isSecret ? buildSecretTexts(entry) : buildNoteTexts(entry);
    counts.omittedPartsCount += Number(entry.hasOmittedParts);
    counts.emptyCount += Number(texts.length === 0);
    counts.splitCount += Number(texts.length > 1);
    return texts;
}

/** Converts the entries of another app's `file` to valid notes. `now` is in ms, and `onProgress` counts entries. */
export async function convertSourceFile(
    file: SourceFile,
    now: number,
    onProgress?: ProgressListener,
): Promise<ImportFile> {
    const { kind, sourceName, skippedFileCount = 0 } = file;
    if (file.entries.length === 0) {
        throw new UnreadableFileError(`It has no ${kind}.`);
    }
    const dateOrder = await findFileDateOrder(file);
    const convertTags = createTagConverter(kind);
    const counts = { ...EMPTY_CONVERSION_COUNTS, skippedFileCount };
    const entries: ImportEntry[] = [];

    function addEntry(entry: SourceEntry): void {
        const texts = convertTexts(entry, kind === "bookmarks", counts);
        if (texts.length === 0) {
            return;
        }
        const { tags, isTruncated } = convertTags(entry);
        const { createdAt, updatedAt } = convertEntryDates(entry, dateOrder, now);
        const hasDate = !["", "0"].includes(entry.createdDate.trim());
        counts.invalidDateCount += Number(hasDate && createdAt === null);
        counts.truncatedCount += Number(isTruncated || texts.some((text) => text.isTruncated));
        const bareLink = kind === "bookmarks" && entry.body.trim() === "" ? formatLine(entry.url) : undefined;
        const { isSecret } = entry;
        for (const { title, text } of texts) {
            // Spreading the empty metadata would double the time of the whole conversion.
            entries.push({
                id: null,
                title,
                text,
                tags,
                cipher: null,
                createdAt,
                updatedAt,
                doneAt: null,
                doneChangedAt: null,
                revisions: null,
                tagChanges: null,
                isSecret,
                bareLink,
            });
        }
    }

    await visitValues(file.entries, addEntry, onProgress);
    return { kind, sourceName, entries, counts, ending: "complete" };
}
