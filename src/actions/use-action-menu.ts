import { useShowMenu, type Menu } from "@/components/menu/menu-context";
import type { IconName } from "@/components/ui/Icon";

export type { Menu, MenuAction } from "@/components/menu/menu-context";

export interface Confirmation extends Pick<Menu, "title" | "message" | "cancelLabel"> {
    confirmLabel: string;
    icon?: IconName;
}

/** Returns a function that shows a themed action sheet. */
export const useActionMenu = useShowMenu;

/** Returns a function that asks before a destructive action, and resolves to the answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
    const showMenu = useActionMenu();
    return ({ confirmLabel, icon = "alert-circle-outline", ...menu }) =>
        new Promise((resolve) => {
            const action = { label: confirmLabel, icon, isDestructive: true, onSelect: () => resolve(true) };
            showMenu({ ...menu, actions: [action], onCancel: () => resolve(false) });
        });
}
