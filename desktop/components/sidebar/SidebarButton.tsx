import type { ReactNode } from "react";

import { IconButton } from "../ui/Button";

export const SIDEBAR_ID = "sidebar";

/** Opens the sidebar where it is a drawer. The styles hide it in a wide window. */
export function SidebarButton(): ReactNode {
    return <IconButton icon="menu" label="Show views and tags" popoverTarget={SIDEBAR_ID} />;
}

/** Closes the sidebar if it is an open drawer. */
export function closeDrawer(): void {
    document.getElementById(SIDEBAR_ID)?.togglePopover(false);
}

/** Opens the sidebar if it is a closed drawer. */
export function openDrawer(): void {
    const sidebar = document.getElementById(SIDEBAR_ID);
    if (sidebar?.offsetWidth === 0) {
        sidebar.showPopover();
    }
}
