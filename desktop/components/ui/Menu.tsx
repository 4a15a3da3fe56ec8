import type { ReactNode } from "react";

import { useOpenDialog } from "../../context/dialog-context";
import type { DesktopIconName } from "../../icons";
import { formatShortcut, type ShortcutName } from "../../shortcuts";
import { Pressable } from "./Button";
import { Modal } from "./Dialog";
import { Icon } from "./Icon";
import { moveFocusByArrow } from "./move-focus";

/** The least distance between a menu and the window's edge. */
const EDGE_MARGIN = "8px";

export interface MenuItem {
    label: string;
    icon: DesktopIconName;
    shortcut?: ShortcutName;
    isDestructive?: boolean;
    onSelect(): unknown;
}

interface MenuProps {
    label: string;
    anchor: DOMRect;
    actions: MenuItem[];
    onClose: (action: MenuItem | null) => void;
}

function Menu({ label, anchor, actions, onClose }: MenuProps): ReactNode {
    // A percentage is of the menu's own size: it hangs from the anchor's right corner, and stays inside the window.
    const x = `clamp(${EDGE_MARGIN}, ${anchor.right}px - 100%, 100vw - 100% - ${EDGE_MARGIN})`;
    const y = `clamp(${EDGE_MARGIN}, ${anchor.bottom}px, 100dvh - 100% - ${EDGE_MARGIN})`;
    return (
        <Modal className="menu-layer" aria-label={label} onDismiss={() => onClose(null)} onClick={() => onClose(null)}>
            <div
                style={{ translate: `${x} ${y}` }}
                className="menu"
                role="menu"
                aria-label={label}
                onKeyDown={(event) => moveFocusByArrow(event, "[role=menuitem]")}
            >
                {actions.map((action) => (
                    <Pressable
                        key={action.label}
                        role="menuitem"
                        data-destructive={action.isDestructive}
                        onClick={() => onClose(action)}
                    >
                        <Icon name={action.icon} />
                        <span className="name">{action.label}</span>
                        {action.shortcut && <kbd aria-hidden>{formatShortcut(action.shortcut)}</kbd>}
                    </Pressable>
                ))}
            </div>
        </Modal>
    );
}

/** Shows a menu under `anchorElement`. Entries of `actions` that are false are left out. */
type OpenMenu = (label: string, anchorElement: Element | null, actions: (MenuItem | false)[]) => Promise<void>;

/** Returns the function that opens a menu. The chosen action runs once the focus is back where it was. */
export function useOpenMenu(): OpenMenu {
    const openDialog = useOpenDialog();
    return async (label, anchorElement, actions) => {
        const anchor = (anchorElement ?? document.body).getBoundingClientRect();
        const availableActions = actions.filter((action) => action !== false);
        const action = await openDialog<MenuItem>((close) => (
            <Menu label={label} anchor={anchor} actions={availableActions} onClose={close} />
        ));
        action?.onSelect();
    };
}
