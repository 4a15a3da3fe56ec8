import type { ReactNode } from "react";

import { IconTile, type IconName } from "./Icon";

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message: string;
    /** The actions that help. */
    children?: ReactNode;
}

/** A centered icon, title and sentence. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
    return (
        <div className="empty-state">
            <IconTile name={icon} isLarge />
            <h2>{title}</h2>
            <p>{message}</p>
            {children}
        </div>
    );
}
