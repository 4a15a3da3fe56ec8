import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import type { SyncFailureReason } from "@/sync/sync-state";
import { getFailureTitle } from "@/sync/sync-text";

const ICONS: Partial<Record<SyncFailureReason, IconName>> = {
    "no-wifi": "wifi-outline",
    "invalid-code": "qr-code-outline",
    "foreign-address": "qr-code-outline",
    expired: "time-outline",
    "clocks-differ": "time-outline",
    "version-differs": "arrow-up-circle-outline",
    "cannot-connect": "wifi-outline",
    "connection-lost": "wifi-outline",
};

interface SyncFailureViewProps {
    failure: { reason: SyncFailureReason; message: string };
    restartLabel: string;
    onRestart(): void;
}

/** Says why a sync stopped, and offers the next step. */
export function SyncFailureView({
    failure: { reason, message },
    restartLabel,
    onRestart,
}: SyncFailureViewProps): ReactNode {
    return (
        <EmptyState
            icon={ICONS[reason] ?? "warning-outline"}
            tone="due"
            title={getFailureTitle(reason)}
            message={message}
        >
            <Button label={reason === "no-wifi" ? "Try again" : restartLabel} onPress={onRestart} />
        </EmptyState>
    );
}
