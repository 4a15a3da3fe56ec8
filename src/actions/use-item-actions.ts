import { Keyboard } from "react-native";

import { useServices } from "@/context/services-context";
import { useItemCommands, type ItemCommands } from "@/hooks/use-item-commands";
import type { Item } from "@/models/item";
import { summarizeItem } from "@/models/item-summary";
import { useStackNavigation } from "@/routing/routes";

import { useConfirm } from "./use-action-menu";
import { useOpenLink } from "./use-open-link";

export interface ItemActions extends ItemCommands {
    openItem(item: Item): void;
    /** Opens the page of an item whose kind is link. */
    openItemLink(item: Item): void;
    shareItem(item: Item): void;
    editItem(item: Item): void;
}

/** Returns what the user can do with an item from any screen. A locked item goes through Unlock first. */
export function useItemActions(): ItemActions {
    const { haptics, shareSheet } = useServices();
    const navigation = useStackNavigation();
    const confirm = useConfirm();
    const openLink = useOpenLink();
    const commands = useItemCommands({
        confirm: (confirmation) => confirm({ ...confirmation, icon: "trash-outline" }),
        onSuccess: () => haptics.playSuccess(),
    });

    return {
        ...commands,
        openItem(item) {
            Keyboard.dismiss();
            navigation.navigate("Detail", { itemId: item.id });
        },
        openItemLink(item) {
            const { link } = summarizeItem(item);
            if (link !== null) {
                openLink(link.url);
            }
        },
        shareItem: (item) => commands.runWithText(item, (text) => shareSheet.shareText(text)),
        editItem: (item) => commands.runWithText(item, () => navigation.navigate("Editor", { itemId: item.id })),
        toggleCheckbox(item, block) {
            haptics.playSelection();
            commands.toggleCheckbox(item, block);
        },
    };
}
