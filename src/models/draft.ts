import { getTextValidationError, getTitleValidationError, type Item } from "./item";
import { getTagsValidationError, parseTags } from "./tags";
import { normalizeText } from "./text";
import { combineVersions } from "./version-diff";

/** Offered for a note that is saved with no tag. */
export const INBOX_TAG = "inbox";

/** The editor's content. */
export interface Draft {
    /** Empty while `isLocked` is false. */
    title: string;
    text: string;
    tags: string[];
    /** The tag that is still being typed. */
    typedTag: string;
    isLocked: boolean;
    /** Set when a month was picked for a done reminder, which reopens it even if the month is the same. */
    reopensReminder: boolean;
}

/** A draft that is kept on disk in case the system ends the app. */
export interface StoredDraft {
    id: string;
    /** Null for a new item. */
    itemId: string | null;
    conflictId: number | null;
    draft: Draft;
}

/** The user's message for each field that cannot be saved, or null. */
export type DraftValidationErrors = Record<"title" | "text" | "tags", string | null>;

/** Returns the draft of a new item, which starts with the tag of the active `project`. */
export function buildNewDraft(project: string | null): Draft {
    const tags = project === null ? [] : [project];
    return { title: "", text: "", tags, typedTag: "", isLocked: false, reopensReminder: false };
}

/** Returns the draft of `item`, whose `text` is given apart because a locked item does not hold it. */
export function buildItemDraft(item: Item, text: string): Draft {
    return { ...buildNewDraft(null), title: item.title, text, tags: item.tags, isLocked: item.locked };
}

/** Returns the draft with the lines and tags of both sides of a conflict. It is locked if either side is. */
export function buildCombinedDraft(current: Draft, other: Draft): Draft {
    return { ...current, ...combineVersions(current, other), isLocked: current.isLocked || other.isLocked };
}

/** Returns the tags to save: the chips and the tag being typed, or `fallbackTag` when there are none. */
export function getDraftTags(draft: Pick<Draft, "tags" | "typedTag">, fallbackTag: string | null = null): string[] {
    const tags = parseTags([...draft.tags, draft.typedTag].join(" "));
    return tags.length === 0 && fallbackTag !== null ? [fallbackTag] : tags;
}

/** Returns `draft` with Lock on or off. Only a locked item has a title, so turning it off makes that the first line. */
export function changeDraftLock(draft: Draft, isLocked: boolean): Draft {
    const title = draft.title.trim();
    if (isLocked) {
        return { ...draft, isLocked };
    }
    return { ...draft, isLocked, title: "", text: title === "" ? draft.text : `${title}\n${draft.text}` };
}

/** Returns whether two drafts would save the same item. */
export function isSameDraft(first: Draft, second: Draft): boolean {
    return (
        first.title.trim() === second.title.trim() &&
        first.text === second.text &&
        first.isLocked === second.isLocked &&
        first.reopensReminder === second.reopensReminder &&
        getDraftTags(first).join() === getDraftTags(second).join()
    );
}

/** Validates `draft`, which gets `fallbackTag` when it has no tag. */
export function getDraftValidationErrors(draft: Draft, fallbackTag: string | null): DraftValidationErrors {
    return {
        title: getTitleValidationError(draft.title.trim()),
        text: getTextValidationError(normalizeText(draft.text)),
        tags: getTagsValidationError(getDraftTags(draft, fallbackTag)),
    };
}
