import type { ReactNode } from "react";

/** What needs the user's attention. Each notice renders nothing while it is idle. */
export function SearchNotices(): ReactNode {
    return null;
}
