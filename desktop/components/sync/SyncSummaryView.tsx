import type { ReactNode } from "react";

import { useRunAction } from "@/hooks/use-run-action";
import { useSyncVerdict, useUnlockedItems } from "@/hooks/use-sync-state";
import { useToggleLock } from "@/hooks/use-toggle-lock";
import { summarizeItem } from "@/models/item-summary";
import type { SyncCounts, SyncSummary } from "@/sync/sync-state";
import { listSyncCounts } from "@/sync/sync-text";

import { useNavigation } from "../../context/navigation-context";
import { ConflictNotice, OtherPasswordsNotice } from "../pages/Notices";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Notice, Row, RowGroup } from "../ui/Rows";

function CountTable({ label, counts }: { label: string; counts: SyncCounts }): ReactNode {
    return (
        <RowGroup label={label}>
            {listSyncCounts(counts).map((row) => (
                <Row key={row.label} label={row.label} value={row.count} />
            ))}
        </RowGroup>
    );
}

/** The notes whose lock the sync removed, each until it is locked again. */
function UnlockedItems({ summary }: { summary: SyncSummary }): ReactNode {
    const items = useUnlockedItems(summary);
    const toggleLock = useToggleLock();
    const runAction = useRunAction();
    if (items.length === 0) {
        return null;
    }
    return (
        <RowGroup label="No longer locked">
            {items.map((item) => (
                <Row key={item.id} icon="unlock" label={summarizeItem(item).title}>
                    <Button variant="plain" onClick={() => runAction(() => toggleLock(item))}>
                        Lock again
                    </Button>
                </Row>
            ))}
        </RowGroup>
    );
}

/** What a finished sync changed on each device, after what needs attention. */
export function SyncSummaryView({ summary, onRestart }: { summary: SyncSummary; onRestart: () => void }): ReactNode {
    const { showView } = useNavigation();
    const { isInSync, title, message, peerMessages } = useSyncVerdict(summary);
    return (
        <>
            <EmptyState
                icon={isInSync ? "check" : "sync"}
                tone={isInSync ? "success" : "due"}
                title={title}
                message={message}
            >
                <div className="button-row">
                    <Button onClick={onRestart}>Sync again</Button>
                    <Button variant="primary" onClick={() => showView({ name: "search" })}>
                        Done
                    </Button>
                </div>
            </EmptyState>
            <ConflictNotice />
            {peerMessages.map((peerMessage) => (
                <Notice key={peerMessage} icon="info" tone="accent" message={peerMessage} />
            ))}
            <OtherPasswordsNotice />
            <UnlockedItems summary={summary} />
            <div className="columns">
                <CountTable label="On this device" counts={summary} />
                {summary.peerCounts !== null && <CountTable label="On the other device" counts={summary.peerCounts} />}
            </div>
        </>
    );
}
