import type { Item } from "@/models/item";
import { isPinned } from "@/models/item-status";

import type { MenuAction } from "./use-action-menu";
import type { ItemActions } from "./use-item-actions";

/** Returns Pin or Unpin, whichever applies to `item`. */
export function buildPinAction(item: Item, actions: ItemActions): MenuAction {
    return isPinned(item)
        ? { label: "Unpin", icon: "pushpin", onSelect: () => actions.setPinned(item, false) }
        : { label: "Pin", icon: "pushpin-outline", onSelect: () => actions.setPinned(item, true) };
}

/** Returns Delete, which asks first and calls `onDeleted` after the commit. */
export function buildDeleteAction(item: Item, actions: ItemActions, onDeleted?: () => void): MenuAction {
    return {
        label: "Delete",
        icon: "trash-outline",
        isDestructive: true,
        onSelect: () => actions.deleteItems([item.id], onDeleted),
    };
}
