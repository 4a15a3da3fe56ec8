import { formatChecklistProgress, getChecklistProgress, listCheckboxes } from "./checklist";
import type { Item } from "./item";
import { findWebLink, getLinkHost } from "./links";
import { parseLine, type CheckboxLine } from "./note-lines";
import { truncateText } from "./text";

export type ItemKind = "link" | "command" | "path" | "checklist" | "note" | "locked";

/** What a list row shows of an item. Derived from the text and never stored. */
export interface ItemSummary {
    kind: ItemKind;
    title: string;
    /** A link's host, a checklist's progress, the mask of a locked item, or the second line. */
    subtitle: string | null;
    /** Set when `kind` is "link". */
    link: { url: string; host: string } | null;
}

/** Has a fixed length, so that it does not disclose the length of the secret. */
export const LOCKED_TEXT_MASK = "••••••••••••";

/** Stands in for the title of a locked item that has none. */
export const UNTITLED_LOCKED_TITLE = "Locked note";

/** Long enough for a title and a link with many parameters. */
const SUMMARY_SOURCE_LENGTH = 8000;
const MAX_LINE_LENGTH = 200;
const MAX_LISTED_CHECKBOX_COUNT = 8;

/** Returns whether text of this kind is shown in the monospaced font. */
export function isMonospaced(kind: ItemKind): boolean {
    return kind === "command" || kind === "path";
}

/** Returns the first two lines of `text` that are not blank, trimmed. */
function readLeadingLines(text: string): string[] {
    const source = text.trimStart().slice(0, SUMMARY_SOURCE_LENGTH);
    return source.split(/\n\s*/, 2).map((line) => line.trim());
}

/** Returns the progress, then the entries that are still open: "2 of 5 done · Limes, rice". */
function describeChecklist(checkboxes: readonly CheckboxLine[]): string {
    const progress = formatChecklistProgress(getChecklistProgress(checkboxes));
    const openCheckboxes = checkboxes.filter((checkbox) => !checkbox.isChecked && checkbox.text !== "");
    const openTexts = openCheckboxes.slice(0, MAX_LISTED_CHECKBOX_COUNT).map((checkbox) => checkbox.text);
    return openTexts.length === 0 ? progress : truncateText(`${progress} · ${openTexts.join(", ")}`, MAX_LINE_LENGTH);
}

/** Summarizes unlocked text. */
export function summarizeText(text: string): ItemSummary {
    const [firstLine = "", secondLine = ""] = readLeadingLines(text);
    const title = truncateText(firstLine, MAX_LINE_LENGTH);
    const subtitle = secondLine === "" ? null : truncateText(secondLine, MAX_LINE_LENGTH);
    const { kind: firstLineKind } = parseLine(firstLine);
    if (firstLineKind === "command" || firstLineKind === "path") {
        return { kind: firstLineKind, title, subtitle, link: null };
    }
    const checkboxes = listCheckboxes(text);
    if (checkboxes.length > 0) {
        const checklistTitle = firstLineKind === "checkbox" ? "Checklist" : title;
        return { kind: "checklist", title: checklistTitle, subtitle: describeChecklist(checkboxes), link: null };
    }
    const url = findWebLink(`${firstLine}\n${secondLine}`);
    const host = url === null ? null : getLinkHost(url);
    if (url !== null && host !== null) {
        return { kind: "link", title, subtitle: host, link: { url, host } };
    }
    return { kind: "note", title, subtitle, link: null };
}

/** Summarizes `item`, masking it when it is locked. */
export function summarizeItem(item: Pick<Item, "title" | "text" | "locked">): ItemSummary {
    if (!item.locked) {
        return summarizeText(item.text);
    }
    return { kind: "locked", title: item.title || UNTITLED_LOCKED_TITLE, subtitle: LOCKED_TEXT_MASK, link: null };
}
