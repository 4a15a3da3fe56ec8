import type { ReactNode } from "react";

import type { StoreStatus } from "@/hooks/use-open-store";
import { REPAIR_OFFER } from "@/models/repair-report";
import { STORAGE_PHASE_LABELS } from "@/models/storage-progress";
import { describeError } from "@/models/user-error";

import { ProgressView } from "../shell/ProgressDialog";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { LoadingScreen } from "./LoadingScreen";
import { StartLayout } from "./StartLayout";

interface FailureScreenProps {
    title: string;
    error: unknown;
    onRetry: () => void;
}

/** Replaces the whole page with an error. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps): ReactNode {
    return (
        <StartLayout>
            <EmptyState icon="alert" tone="error" title={title} message={describeError(error)}>
                <Button variant="primary" autoFocus onClick={() => onRetry()}>
                    Try again
                </Button>
            </EmptyState>
        </StartLayout>
    );
}

/** Offers to repair a damaged database. */
export function RepairOffer({ onRepair }: { onRepair: () => void }): ReactNode {
    return (
        <EmptyState icon="repair" tone="due" {...REPAIR_OFFER}>
            <Button variant="primary" icon="repair" onClick={() => onRepair()}>
                Repair
            </Button>
        </EmptyState>
    );
}

/** Stands in for the workspace while its store is not open: during a migration, before a repair, or after a failure. */
export function StartupScreen({ opening }: { opening: StoreStatus }): ReactNode {
    switch (opening.status) {
        case "working": {
            const label = STORAGE_PHASE_LABELS[opening.progress.phase];
            return (
                <StartLayout>
                    <EmptyState icon="notes" title={label} message="This happens once. Keep this tab open.">
                        <ProgressView progress={{ ...opening.progress, label, countsItems: false }} />
                    </EmptyState>
                </StartLayout>
            );
        }
        case "damaged":
            return (
                <StartLayout>
                    <RepairOffer onRepair={opening.startRepair} />
                </StartLayout>
            );
        case "failed":
            return <FailureScreen title="Could not open your notes" error={opening.error} onRetry={opening.retry} />;
        default:
            return <LoadingScreen />;
    }
}
