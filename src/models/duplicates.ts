import { findDueMonth } from "./due";
import { getTextValidationError, type Item } from "./item";
import { changeDone, changeTags, reviseItem, type EditContext } from "./item-changes";
import { summarizeText } from "./item-summary";
import { findWebLinks, normalizeWebLink } from "./links";
import { getTagsValidationError, removeDuplicateTags } from "./tags";

/** What duplicates have in common. */
export interface DuplicateKey {
    kind: "link" | "text";
    value: string;
}

/** Two or more unlocked items with equal keys, the first created first. */
export interface DuplicateGroup {
    key: DuplicateKey;
    items: Item[];
}

/** One group after a merge. */
export interface GroupMerge {
    /** The item that stays, as it was before. */
    previous: Item;
    merged: Item;
    removedItems: Item[];
}

/** Returns the key of unlocked `text`. A note that only mentions a link, or has several, is compared by its text. */
export function getDuplicateKey(text: string): DuplicateKey {
    const [link, ...otherLinks] = new Set(findWebLinks(text).map(normalizeWebLink));
    if (link !== undefined && otherLinks.length === 0 && summarizeText(text).kind === "link") {
        return { kind: "link", value: link };
    }
    return { kind: "text", value: text.trim() };
}

/** Two addresses of one page count as one line. */
function getLineKey(line: string): string {
    const trimmedLine = line.trim();
    return /\s/.test(trimmedLine) ? trimmedLine : normalizeWebLink(trimmedLine);
}

function collectLineKeys(text: string): Set<string> {
    return new Set(["", ...text.split("\n").map(getLineKey)]);
}

/** Returns `text` followed by each line of `otherItems` that it lacks. */
function appendDistinctLines(text: string, otherItems: readonly Item[]): string {
    const lineKeys = collectLineKeys(text);
    const lines = [text];
    for (const line of otherItems.flatMap((item) => item.text.split("\n"))) {
        const lineKey = getLineKey(line);
        if (!lineKeys.has(lineKey)) {
            lineKeys.add(lineKey);
            lines.push(line);
        }
    }
    return lines.join("\n");
}

/** Returns the first of the items with the most distinct lines. It often holds them all, and then needs no edit. */
function findFullestItem(items: readonly Item[]): Item {
    const lineCounts = items.map((item) => collectLineKeys(item.text).size);
    const maximumCount = lineCounts.reduce((first, second) => Math.max(first, second));
    return items[lineCounts.indexOf(maximumCount)] as Item;
}

/** Returns `merged` as done only if every reminder among `items` was done. */
function combineDoneStates(merged: Item, items: readonly Item[], now: number): Item {
    const reminders = items.filter((item) => findDueMonth(item.tags) !== null);
    const isDone = reminders.length > 0 && reminders.every((item) => item.doneAt !== null);
    return isDone === (merged.doneAt !== null) ? merged : changeDone(merged, isDone, now);
}

/** Returns `item` with `text` and `tags`. With its text unchanged it is a tag change, which keeps Recent's order. */
export function applyTextAndTags(item: Item, { text, tags }: Pick<Item, "text" | "tags">, context: EditContext): Item {
    if (text === item.text) {
        return changeTags(item, tags, context.now);
    }
    return reviseItem(item, { text, tags, cipher: null }, context);
}

/** Merges `items` into one with every tag and every distinct line. Returns null when that would break a limit. */
export function mergeDuplicateItems(items: readonly Item[], context: EditContext): GroupMerge | null {
    const previous = findFullestItem(items);
    const removedItems = items.filter((item) => item !== previous);
    const text = appendDistinctLines(previous.text, removedItems);
    const tags = removeDuplicateTags([previous, ...removedItems].flatMap((item) => item.tags));
    if (getTextValidationError(text) !== null || getTagsValidationError(tags) !== null) {
        return null;
    }
    const merged = combineDoneStates(applyTextAndTags(previous, { text, tags }, context), items, context.now);
    return { previous, merged, removedItems };
}
