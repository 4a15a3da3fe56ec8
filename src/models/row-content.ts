import type { DateFormatter } from "./date-formatter";
import { findDueMonth, replaceDueTag, type Month } from "./due";
import { findExcerpt, type HighlightSegment } from "./highlight";
import type { Item } from "./item";
import { summarizeItem, UNTITLED_LOCKED_TITLE, type ItemKind } from "./item-summary";
import { buildItemTile, type ItemTile } from "./item-tile";
import type { SearchTerm } from "./search-query";
import { isSameTag, PINNED_TAG } from "./tags";

export interface RowOptions {
    /** Shown after the tags: usually a short date. */
    caption?: string;
    /** The terms of a full-text search, whose first matching line is shown highlighted. */
    highlightedTerms?: readonly SearchTerm[];
    hidesDueMonth?: boolean;
}

export interface RowReminder {
    month: Month;
    isDone: boolean;
}

/** What a row shows of an item. */
export interface RowContent {
    kind: ItemKind;
    tile: ItemTile;
    firstLine: HighlightSegment[];
    secondLine: HighlightSegment[];
    reminder: RowReminder | null;
    tags: string[];
    caption: string | undefined;
    /** The button at the row's end. */
    quickAction: "open" | "copy" | null;
}

const QUICK_ACTIONS: Record<ItemKind, RowContent["quickAction"]> = {
    link: "open",
    command: "copy",
    path: "copy",
    locked: "copy",
    checklist: null,
    note: null,
};

function buildPlainLine(text: string | null): HighlightSegment[] {
    return text === null ? [] : [{ text, isMatch: false }];
}

function joinSegments(segments: readonly HighlightSegment[]): string {
    return segments.map((segment) => segment.text).join("");
}

/** Returns `tags` without those that have a sign of their own: the due tags, and the pin when other tags remain. */
function listPlainTags(tags: readonly string[]): string[] {
    const undatedTags = replaceDueTag(tags, null);
    return undatedTags.length > 1 ? undatedTags.filter((tag) => !isSameTag(tag, PINNED_TAG)) : undatedTags;
}

/** Formats the badge of a reminder: "Due Mar" or "Done". */
export function formatReminder({ month, isDone }: RowReminder, dates: DateFormatter): string {
    return isDone ? "Done" : `Due ${dates.formatShortMonth(month)}`;
}

/** Derives the content of the row of `item`. */
export function buildRowContent(item: Item, { caption, highlightedTerms, hidesDueMonth }: RowOptions): RowContent {
    const summary = summarizeItem(item);
    const searchedText = item.locked ? item.title : item.text;
    const excerpt = highlightedTerms === undefined ? null : findExcerpt(searchedText, highlightedTerms);
    const dueMonth = hidesDueMonth ? null : findDueMonth(item.tags);
    return {
        kind: summary.kind,
        tile: buildItemTile(summary),
        firstLine: excerpt?.isFirstLine === true ? excerpt.segments : buildPlainLine(summary.title),
        secondLine: excerpt?.isFirstLine === false ? excerpt.segments : buildPlainLine(summary.subtitle),
        reminder: dueMonth === null ? null : { month: dueMonth, isDone: item.doneAt !== null },
        tags: listPlainTags(item.tags).map((tag) => `#${tag}`),
        caption,
        quickAction: QUICK_ACTIONS[summary.kind],
    };
}

/** Returns the first line of a row as plain text. */
export function getRowTitle({ firstLine }: RowContent): string {
    return joinSegments(firstLine);
}

/** Returns what a screen reader says for a row: its visible text, in order, and then whether it is locked. */
export function describeRow(content: RowContent, dates: DateFormatter): string {
    const { kind, secondLine, reminder, tags, caption } = content;
    const title = getRowTitle(content);
    const subtitle = kind === "locked" ? null : joinSegments(secondLine);
    const reminderText = reminder === null ? null : formatReminder(reminder, dates);
    const lockState = kind === "locked" && title !== UNTITLED_LOCKED_TITLE ? "Locked" : null;
    return [title, subtitle, reminderText, tags.join(" "), caption, lockState].filter(Boolean).join(", ");
}
