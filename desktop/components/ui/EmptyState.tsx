import type { ReactNode } from "react";

import type { Tone } from "@/models/item-tile";
import { describeError } from "@/models/user-error";

import type { DesktopIconName } from "../../icons";
import { Button } from "./Button";
import { IconTile } from "./Icon";

interface EmptyStateProps {
    icon: DesktopIconName;
    tone?: Tone;
    title: string;
    message: ReactNode;
    /** The actions that help. */
    children?: ReactNode;
}

/** A centered icon, title and sentence. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
    return (
        <div className="empty-state" role={tone === "error" ? "alert" : undefined}>
            <IconTile name={icon} tone={tone} isLarge />
            <h2>{title}</h2>
            <p>{message}</p>
            {children}
        </div>
    );
}

/** Says that a read failed, and offers to repeat it. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
    return (
        <EmptyState icon="alert" tone="error" title="Could not load your notes" message={describeError(error)}>
            <Button onClick={() => onRetry()}>Try again</Button>
        </EmptyState>
    );
}
