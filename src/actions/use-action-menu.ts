import { createRequiredContext } from "@/context/required-context";
import type { Confirmation } from "@/models/confirmation";
import type { IconName } from "@/styles/icon-names";

export interface MenuAction {
    label: string;
    icon: IconName;
    isDestructive?: boolean;
    onSelect(): void;
}

export interface Menu {
    title?: string;
    message?: string;
    actions: MenuAction[];
    cancelLabel?: string;
    onCancel?(): void;
}

const [ShowMenuContext, useActionMenu] = createRequiredContext<(menu: Menu) => void>("ShowMenuContext");
const [MenuStateContext, useMenuState] = createRequiredContext<{ isMenuOpen: boolean }>("MenuStateContext");

/** `MenuProvider` supplies both. `useActionMenu` returns a function that shows a themed action sheet. */
export { MenuStateContext, ShowMenuContext, useActionMenu, useMenuState };

/** Returns a function that asks before a destructive action, and resolves to the answer. */
export function useConfirm(): (confirmation: Confirmation & { icon?: IconName }) => Promise<boolean> {
    const showMenu = useActionMenu();
    return ({ confirmLabel, icon = "alert-circle-outline", ...menu }) =>
        new Promise((resolve) => {
            const action = { label: confirmLabel, icon, isDestructive: true, onSelect: () => resolve(true) };
            showMenu({ ...menu, actions: [action], onCancel: () => resolve(false) });
        });
}
