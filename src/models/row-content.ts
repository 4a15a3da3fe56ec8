import { formatShortMonth } from "./dates";
import { findDueMonth, replaceDueTag } from "./due";
import { findExcerpt, type HighlightSegment } from "./highlight";
import type { Item } from "./item";
import { summarizeItem, UNTITLED_LOCKED_TITLE, type ItemKind } from "./item-summary";
import { buildItemTile, type ItemTile } from "./item-tile";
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
    tile: ItemTile;
    firstLine: HighlightSegment[];
    secondLine: HighlightSegment[];
    reminder: { text: string; isDone: boolean } | null;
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

function buildReminder({ tags, doneAt }: Item): RowContent["reminder"] {
    const dueMonth = findDueMonth(tags);
    if (dueMonth === null) {
        return null;
    }
    return doneAt === null
        ? { text: `Due ${formatShortMonth(dueMonth)}`, isDone: false }
        : { text: "Done", isDone: true };
}

/** Derives the content of the row of `item`. */
export function buildRowContent(item: Item, { caption, highlightedTerms, hidesDueMonth }: RowOptions): RowContent {
    const summary = summarizeItem(item);
    const searchedText = item.locked ? item.title : item.text;
    const excerpt = highlightedTerms === undefined ? null : findExcerpt(searchedText, highlightedTerms);
    return {
        kind: summary.kind,
        tile: buildItemTile(summary),
        firstLine: excerpt?.isFirstLine === true ? excerpt.segments : buildPlainLine(summary.title),
        secondLine: excerpt?.isFirstLine === false ? excerpt.segments : buildPlainLine(summary.subtitle),
        reminder: hidesDueMonth ? null : buildReminder(item),
        tags: replaceDueTag(item.tags, null).map((tag) => `#${tag}`),
        caption,
        quickAction: QUICK_ACTIONS[summary.kind],
    };
}

/** Returns the first line of a row as plain text. */
export function getRowTitle({ firstLine }: RowContent): string {
    return joinSegments(firstLine);
}

/** Returns what a screen reader says for a row: its visible text, in order, with a word in place of the mask. */
export function describeRow(content: RowContent): string {
    const { kind, secondLine, reminder, tags, caption } = content;
    const title = getRowTitle(content);
    const lockState = title === UNTITLED_LOCKED_TITLE ? "" : "Locked";
    const subtitle = kind === "locked" ? lockState : joinSegments(secondLine);
    return [title, subtitle, reminder?.text, tags.join(" "), caption].filter(Boolean).join(", ");
}
