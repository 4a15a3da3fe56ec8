import { addDueTag, findDueMonth, getLocalMonth, getNextMonth, removeDueTagsThrough, type Month } from "@/models/due";
import type { Item } from "@/models/item";
import { changeDone, changeTags } from "@/models/item-changes";
import { getTagsValidationError, includesTag, isSameTag } from "@/models/tags";
import { UserError } from "@/models/user-error";

import { requireItem } from "./item-actions";
import type { Store } from "./store";
import { updateTagStates } from "./tag-states";

/** One item before and after a tag change. `undoItemChange` takes it. */
export interface ItemChange {
    previous: Item;
    item: Item;
}

/** Stores what `change` returns, unless that is the item itself. `now` is in ms. */
function changeItem(store: Store, id: string, change: (item: Item, now: number) => Item): Promise<ItemChange> {
    return store.write(async (transaction) => {
        const previous = await requireItem(transaction, id);
        const item = change(previous, transaction.now);
        const validationError = getTagsValidationError(item.tags);
        if (validationError !== null) {
            throw new UserError("invalid-content", validationError);
        }
        if (item !== previous) {
            await updateTagStates(transaction, { ids: [id] }, () => item);
        }
        return { previous, item };
    });
}

/** Returns the last month that the open reminder of `tags` covers: this month, or its own if that is later. */
function getLastCoveredMonth(tags: readonly string[], currentMonth: Month): Month {
    const dueMonth = findDueMonth(tags) ?? currentMonth;
    return dueMonth > currentMonth ? dueMonth : currentMonth;
}

/** Adds or removes one tag, as Pin and Mark read do. `fallbackTag` replaces `tag` when it is the item's last. */
export function setItemTag(
    store: Store,
    id: string,
    tag: string,
    isPresent: boolean,
    fallbackTag?: string,
): Promise<ItemChange> {
    return changeItem(store, id, (item, now) => {
        if (includesTag(item.tags, tag) === isPresent) {
            return item;
        }
        const tags = isPresent ? [...item.tags, tag] : item.tags.filter((name) => !isSameTag(name, tag));
        return changeTags(item, tags.length === 0 && fallbackTag !== undefined ? [fallbackTag] : tags, now);
    });
}

/**
 * Marks a reminder done, or reopens it. With a later due tag, Mark done instead removes the due tags that have come
 * due, and the item stays open.
 */
export function setItemDone(
    store: Store,
    id: string,
    isDone: boolean,
    currentMonth: Month = getLocalMonth(store.clock.getNow()),
): Promise<ItemChange> {
    return changeItem(store, id, (item, now) => {
        if (isDone === (item.doneAt !== null)) {
            return item;
        }
        const remainingTags = removeDueTagsThrough(item.tags, getLastCoveredMonth(item.tags, currentMonth));
        const hasLaterMonth = findDueMonth(remainingTags) !== null;
        return isDone && hasLaterMonth ? changeTags(item, remainingTags, now) : changeDone(item, isDone, now);
    });
}

/** Moves a reminder to next month, or to the month after its own if that is still to come. Later due tags stay. */
export function postponeItem(store: Store, id: string, currentMonth: Month): Promise<ItemChange> {
    return changeItem(store, id, (item, now) => {
        const lastMonth = getLastCoveredMonth(item.tags, currentMonth);
        return changeTags(item, addDueTag(removeDueTagsThrough(item.tags, lastMonth), getNextMonth(lastMonth)), now);
    });
}

/** Returns `tags` with the change from `previousTags` to `changedTags` reversed. Tags added since then stay. */
function revertTags(
    tags: readonly string[],
    previousTags: readonly string[],
    changedTags: readonly string[],
): string[] {
    const restoredTags = previousTags.filter((tag) => includesTag(tags, tag) || !includesTag(changedTags, tag));
    const laterTags = tags.filter((tag) => !includesTag(changedTags, tag) && !includesTag(restoredTags, tag));
    return [...restoredTags, ...laterTags];
}

/** Reverses `change` with another tag change: the tags return in their order, and `doneAt` to its value. */
export function undoItemChange(store: Store, { previous, item: changed }: ItemChange): Promise<ItemChange> {
    return changeItem(store, previous.id, (current, now) => {
        const item = changeTags(current, revertTags(current.tags, previous.tags, changed.tags), now);
        if (previous.doneAt === changed.doneAt) {
            return item;
        }
        return { ...changeDone(item, false, now), doneAt: previous.doneAt };
    });
}
