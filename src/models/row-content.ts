import { formatShortMonth } from "./dates";
import { findDueMonth, replaceDueTag } from "./due";
import { findExcerpt, type HighlightSegment } from "./highlight";
import type { Item } from "./item";
import { summarizeItem, type ItemKind } from "./item-summary";
import type { SearchTerm } from "./search-query";

export interface RowOptions {
    /** Shown after the tags: usually a short date. */
    caption?: string;
    /** The terms of a full-text search, whose first matching line is shown highlighted. */
    highlightedTerms?: readonly SearchTerm[];
    hidesDueMonth?: boolean;
}

/** What a row shows of an item. */
export interface RowContent {
    kind: ItemKind;
    firstLine: HighlightSegment[];
    secondLine: HighlightSegment[];
    tags: string[];
    reminder: { text: string; isDone: boolean } | null;
    caption: string | undefined;
}

function buildPlainLine(text: string | null): HighlightSegment[] {
    return text === null ? [] : [{ text, isMatch: false }];
}

function joinSegments(segments: readonly HighlightSegment[]): string {
    return segments.map((segment) => segment.text).join("");
}

/** Derives the content of the row of `item`. */
export function buildRowContent(item: Item, { caption, highlightedTerms, hidesDueMonth }: RowOptions): RowContent {
    const { kind, title, subtitle } = summarizeItem(item);
    const excerpt = highlightedTerms === undefined ? null : findExcerpt(item.text, highlightedTerms);
    const dueMonth = hidesDueMonth ? null : findDueMonth(item.tags);
    const isDone = item.doneAt !== null;
    return {
        kind,
        firstLine: excerpt?.isFirstLine === true ? excerpt.segments : buildPlainLine(title),
        secondLine: excerpt?.isFirstLine === false ? excerpt.segments : buildPlainLine(subtitle),
        tags: replaceDueTag(item.tags, null).map((tag) => `#${tag}`),
        reminder: dueMonth === null ? null : { text: isDone ? "done" : `due ${formatShortMonth(dueMonth)}`, isDone },
        caption,
    };
}

/** Returns what a screen reader says for a row: its visible text, in order. */
export function describeRow({ kind, firstLine, secondLine, tags, reminder, caption }: RowContent): string {
    const title = kind === "locked" ? "Locked note" : joinSegments(firstLine);
    return [title, joinSegments(secondLine), tags.join(" "), reminder?.text, caption].filter(Boolean).join(", ");
}
