import { useActionMenu } from "./use-action-menu";
import { useItemActions, type ItemActions } from "./use-item-actions";
import type { Item } from "@/models/item";
import { summarizeItem } from "@/models/item-summary";
import { truncateText } from "@/models/text";

const MENU_TITLE_LENGTH = 60;

export interface RowActions extends ItemActions {
    showItemMenu(item: Item): void;
}

/** Returns the actions that a list shares among its rows. With `onSelect`, the menu also offers "Select". */
export function useRowActions(onSelect?: (item: Item) => void): RowActions {
    const actions = useItemActions();
    const showMenu = useActionMenu();
    return {
        ...actions,
        showItemMenu: (item) =>
            showMenu({
                title: item.locked ? "Locked note" : truncateText(summarizeItem(item).title, MENU_TITLE_LENGTH),
                actions: [
                    { label: "Copy", onSelect: () => actions.copyItem(item) },
                    { label: "Share", onSelect: () => actions.shareItem(item) },
                    { label: "Edit", onSelect: () => actions.editItem(item) },
                    ...(onSelect === undefined ? [] : [{ label: "Select", onSelect: () => onSelect(item) }]),
                    { label: "Delete", isDestructive: true, onSelect: () => actions.deleteItems([item.id]) },
                ],
            }),
    };
}
