import { createRequiredContext } from "@/context/required-context";

import type { IconName } from "../ui/Icon";

export interface MenuAction {
    label: string;
    icon?: IconName;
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

const [ShowMenuContext, useShowMenu] = createRequiredContext<(menu: Menu) => void>("ShowMenuContext");
const [MenuStateContext, useMenuState] = createRequiredContext<{ isMenuOpen: boolean }>("MenuStateContext");

export { MenuStateContext, ShowMenuContext, useMenuState, useShowMenu };
