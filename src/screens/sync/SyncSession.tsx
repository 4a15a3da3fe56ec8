import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { ProgressOverlay } from "@/components/ui/ProgressOverlay";
import type { Progress } from "@/context/progress-context";
import { useSyncState } from "@/hooks/use-sync-state";
import type { SyncState } from "@/sync/sync-state";
import { PHASE_LABELS } from "@/sync/sync-text";

import { PairingCodeView } from "./PairingCodeView";
import { ScannerView } from "./ScannerView";
import { SyncFailureView } from "./SyncFailureView";
import { SyncSummaryView } from "./SyncSummaryView";

export type SyncRole = "send" | "receive";

interface SyncSessionProps {
    role: SyncRole;
    onRestart(): void;
    onCancel(): void;
}

function getProgress(state: SyncState | null): Progress | null {
    if (state?.status === "connecting") {
        return { label: "Connecting…", completedCount: 0, totalCount: 0, countsItems: true };
    }
    if (state?.status === "transferring") {
        return { ...state.progress, label: PHASE_LABELS[state.progress.phase], countsItems: true };
    }
    return null;
}

/** One attempt to sync, from the code or the scanner to the summary or the failure. */
export function SyncSession({ role, onRestart, onCancel }: SyncSessionProps): ReactNode {
    const [scannedCode, setScannedCode] = useState<string | null>(null);
    const state = useSyncState(role === "receive", scannedCode, useIsFocused());
    const isSaving = state?.status === "transferring" && state.progress.phase === "saving";

    function renderContent(): ReactNode {
        if (state?.status === "done") {
            return <SyncSummaryView summary={state.summary} onRestart={onRestart} />;
        }
        if (state?.status === "failed") {
            return (
                <SyncFailureView
                    failure={state}
                    restartLabel={role === "receive" ? "Show a new code" : "Scan again"}
                    onRestart={onRestart}
                />
            );
        }
        if (role === "receive") {
            return <PairingCodeView pairing={state?.status === "waiting" ? state : null} />;
        }
        return <ScannerView isPaused={scannedCode !== null} onCode={setScannedCode} onRestart={onRestart} />;
    }

    return (
        <>
            {renderContent()}
            <ProgressOverlay progress={getProgress(state)} onCancel={isSaving ? undefined : onCancel} />
        </>
    );
}
