import type { Item } from "@/models/item";
import { hasOpenReminder, isUnread } from "@/models/item-status";
import { summarizeItem } from "@/models/item-summary";
import { truncateText } from "@/models/text";

import { buildDeleteAction, buildPinAction } from "./item-menu-actions";
import { useActionMenu, type MenuAction } from "./use-action-menu";
import { useItemActions, type ItemActions } from "./use-item-actions";

const MENU_TITLE_LENGTH = 60;

export interface RowActions extends ItemActions {
    showItemMenu(item: Item): void;
}

function listMenuActions(item: Item, actions: ItemActions, onSelect?: (item: Item) => void): MenuAction[] {
    const menuActions: MenuAction[] = [];
    if (isUnread(item)) {
        menuActions.push({ label: "Mark read", icon: "book-outline", onSelect: () => actions.markRead(item) });
    }
    if (hasOpenReminder(item)) {
        menuActions.push(
            { label: "Mark done", icon: "checkmark-circle-outline", onSelect: () => actions.markDone(item, true) },
            { label: "Next month", icon: "calendar-outline", onSelect: () => actions.postponeItem(item) },
        );
    }
    menuActions.push(
        { label: "Copy", icon: "copy-outline", onSelect: () => actions.copyItem(item) },
        { label: "Share", icon: "share-outline", onSelect: () => actions.shareItem(item) },
        { label: "Edit", icon: "create-outline", onSelect: () => actions.editItem(item) },
        buildPinAction(item, actions),
    );
    if (onSelect !== undefined) {
        menuActions.push({ label: "Select", icon: "checkmark-done-outline", onSelect: () => onSelect(item) });
    }
    return [...menuActions, buildDeleteAction(item, actions)];
}

function formatMenuTitle(item: Item): string {
    const { title } = summarizeItem(item);
    const truncatedTitle = truncateText(title, MENU_TITLE_LENGTH);
    return truncatedTitle === title ? title : `${truncatedTitle}…`;
}

/** Returns the actions that a list shares among its rows. With `onSelect`, the menu also offers "Select". */
export function useRowActions(onSelect?: (item: Item) => void): RowActions {
    const actions = useItemActions();
    const showMenu = useActionMenu();
    return {
        ...actions,
        showItemMenu: (item) =>
            showMenu({ title: formatMenuTitle(item), actions: listMenuActions(item, actions, onSelect) }),
    };
}
