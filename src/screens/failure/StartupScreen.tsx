import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import type { StoreStatus } from "@/hooks/use-open-store";
import { REPAIR_OFFER } from "@/models/repair-report";

import { FailureScreen } from "./FailureScreen";
import { StartupFrame } from "./StartupFrame";
import { StorageProgressScreen } from "./StorageProgressScreen";

function DamagedScreen({ onRepair }: { onRepair(): void }): ReactNode {
    return (
        <StartupFrame>
            <EmptyState icon="construct-outline" tone="due" title={REPAIR_OFFER.title} message={REPAIR_OFFER.message}>
                <Button label="Repair" icon="construct-outline" onPress={onRepair} />
                <Text variant="meta" color="muted" className="max-w-64 pt-3 text-center">
                    Do not uninstall Tagleaf: that would delete your notes.
                </Text>
            </EmptyState>
        </StartupFrame>
    );
}

/** Stands in for the app while its store is not open: during a migration, before a repair, or after a failure. */
export function StartupScreen({ opening }: { opening: StoreStatus }): ReactNode {
    switch (opening.status) {
        case "working":
            return <StorageProgressScreen progress={opening.progress} />;
        case "damaged":
            return <DamagedScreen onRepair={opening.startRepair} />;
        case "failed":
            return <FailureScreen title="Could not open your notes" error={opening.error} onRetry={opening.retry} />;
        default:
            return null;
    }
}
