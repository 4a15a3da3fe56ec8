import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import type { SyncFailureReason } from "@/sync/sync-state";

const HEADINGS: Partial<Record<SyncFailureReason, { icon: IconName; title: string }>> = {
    "no-wifi": { icon: "wifi-outline", title: "Not on Wi-Fi" },
    "invalid-code": { icon: "qr-code-outline", title: "That code did not work" },
    "foreign-address": { icon: "qr-code-outline", title: "That code did not work" },
    expired: { icon: "time-outline", title: "Code expired" },
    "clocks-differ": { icon: "time-outline", title: "The clocks differ" },
    "version-differs": { icon: "arrow-up-circle-outline", title: "Update Tagleaf" },
    "cannot-connect": { icon: "wifi-outline", title: "Could not connect" },
    "connection-lost": { icon: "wifi-outline", title: "Connection lost" },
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
    const { icon, title } = HEADINGS[reason] ?? { icon: "warning-outline", title: "Sync did not finish" };
    return (
        <EmptyState icon={icon} tone="due" title={title} message={message}>
            <Button label={reason === "no-wifi" ? "Try again" : restartLabel} onPress={onRestart} />
        </EmptyState>
    );
}
