import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { useSyncState } from "@/hooks/use-sync-state";
import type { SyncFailureReason, SyncState } from "@/sync/sync-state";
import { getFailureTitle, PHASE_LABELS } from "@/sync/sync-text";

import { useHostConnection } from "../../context/host-context";
import { useNavigationState } from "../../context/navigation-context";
import { Page } from "../pages/Page";
import { ProgressView } from "../shell/ProgressDialog";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { EmptyState } from "../ui/EmptyState";
import { SkeletonRows } from "../ui/Loading";
import { CodeForm, PairingView } from "./PairingView";
import { SyncSummaryView } from "./SyncSummaryView";

const FIREWALL_ADVICE = "A firewall can block a sync: allow Node to accept connections on your local network.";
const FIREWALL_REASONS: SyncFailureReason[] = ["expired", "cannot-listen", "cannot-connect", "connection-lost"];

/** Starts a new session, which connects to `pastedCode` or else shows this computer's own code. */
type Restart = (pastedCode?: string) => void;

/** The addresses are read again for each `code`. */
function AddressChoice({ code, onChange }: { code: string; onChange: () => void }): ReactNode {
    const { host, network } = useHostConnection();
    const { data } = useQuery({
        queryKey: ["sync-addresses", code],
        queryFn: async () => ({ addresses: await host.listSyncAddresses(), current: await network.getWifiAddress() }),
    });
    if (data === undefined || data.addresses.length < 2) {
        return null;
    }
    return (
        <label className="field">
            Network
            <select
                value={data.current?.host}
                onChange={(event) => {
                    network.chooseAddress(event.target.value);
                    onChange();
                }}
            >
                {data.addresses.map((address) => (
                    <option key={address.host} value={address.host}>
                        {address.host} ({address.interfaceName})
                    </option>
                ))}
            </select>
        </label>
    );
}

interface TransferDialogProps {
    state: Extract<SyncState, { status: "connecting" | "transferring" }>;
    onCancel: () => void;
}

function TransferDialog({ state, onCancel }: TransferDialogProps): ReactNode {
    const progress = state.status === "transferring" ? state.progress : null;
    const label = progress === null ? "Connecting…" : PHASE_LABELS[progress.phase];
    return (
        <Dialog title={label} onDismiss={progress?.phase === "saving" ? undefined : onCancel}>
            <ProgressView progress={{ completedCount: 0, totalCount: 0, ...progress, label, countsItems: true }} />
        </Dialog>
    );
}

function SyncSession({ pastedCode, onRestart }: { pastedCode: string | null; onRestart: Restart }): ReactNode {
    // No sync may run under the editor. Closing it shows a new code.
    const isActive = useNavigationState().editorRequest === null;
    const state = useSyncState(pastedCode === null, pastedCode, isActive);
    const showOwnCode = (): void => onRestart();
    switch (state?.status) {
        case undefined:
            return <SkeletonRows rowCount={3} />;
        case "waiting":
            return (
                <>
                    <PairingView code={state.code} expiresAt={state.expiresAt}>
                        <AddressChoice code={state.code} onChange={showOwnCode} />
                    </PairingView>
                    <CodeForm onSubmitCode={onRestart} />
                </>
            );
        case "connecting":
        case "transferring":
            return <TransferDialog state={state} onCancel={showOwnCode} />;
        case "done":
            return <SyncSummaryView summary={state.summary} onRestart={showOwnCode} />;
        case "failed": {
            const advice = FIREWALL_REASONS.includes(state.reason) ? ` ${FIREWALL_ADVICE}` : "";
            return (
                <EmptyState
                    icon="sync"
                    tone="due"
                    title={getFailureTitle(state.reason)}
                    message={state.message + advice}
                >
                    <Button variant="primary" onClick={showOwnCode}>
                        Start again
                    </Button>
                </EmptyState>
            );
        }
    }
}

/** Shows this computer's code at once, and takes another computer's. Leaving the page closes the sync port. */
export function SyncPage(): ReactNode {
    const [attempt, setAttempt] = useState({ index: 0, pastedCode: null as string | null });
    const restart: Restart = (pastedCode) => setAttempt({ index: attempt.index + 1, pastedCode: pastedCode ?? null });
    return (
        <Page title="Sync">
            <SyncSession key={attempt.index} pastedCode={attempt.pastedCode} onRestart={restart} />
        </Page>
    );
}
