import type { ReactNode } from "react";

import { IconButton } from "../ui/Button";

export const SIDEBAR_ID = "sidebar";

/** Opens the sidebar where it is a drawer. The styles hide it in a wide window. */
export function SidebarButton(): ReactNode {
    return <IconButton icon="menu" label="Show views and tags" popoverTarget={SIDEBAR_ID} />;
}
