import { useState, type ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import {
    useDescribeTimeLeft,
    useEarlierVersions,
    useHistoryActions,
    useMarkedEntry,
    type OpenedEntry,
} from "@/hooks/use-history";
import { useRevealVersion } from "@/hooks/use-reveal-version";
import { useRunAction } from "@/hooks/use-run-action";
import { EARLIER_VERSIONS_EXPLANATION } from "@/models/history";
import type { Item } from "@/models/item";

import { Button } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { Dialog } from "../ui/Dialog";
import { EmptyState, ErrorState } from "../ui/EmptyState";
import { moveFocusByArrow } from "../ui/move-focus";
import { VersionCard } from "./VersionCard";

function VersionView({ entry, onRestored }: { entry: OpenedEntry; onRestored: () => void }): ReactNode {
    const version = useMarkedEntry(entry);
    const { restoreEntry, eraseEntry } = useHistoryActions(useConfirm());
    const revealVersion = useRevealVersion();
    const describeTimeLeft = useDescribeTimeLeft();
    const runAction = useRunAction();

    async function restoreVersion(): Promise<void> {
        if (await restoreEntry(entry)) {
            onRestored();
        }
    }

    return (
        <div className="version-view">
            <VersionCard item={entry.item} version={version} />
            <p className="hint">
                {describeTimeLeft(entry)}. What is marked is not in the note now. Restoring keeps the current text as an
                earlier version.
            </p>
            <div className="button-row">
                <Button variant="primary" icon="restore" onClick={() => runAction(restoreVersion)}>
                    Restore
                </Button>
                {version === null && (
                    <Button icon="unlock" onClick={() => runAction(() => revealVersion(entry.item, entry.currentItem))}>
                        Show
                    </Button>
                )}
                <Button icon="delete" onClick={() => runAction(() => eraseEntry(entry))}>
                    Delete forever
                </Button>
            </div>
        </div>
    );
}

/** The versions of `item` that an edit, a sync or an import replaced, beside the one that is chosen. */
export function EarlierVersionsDialog({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
    const { data: versions, error, refetch } = useEarlierVersions(item.id);
    const dates = useDateFormatter();
    const [chosenId, setChosenId] = useState<number | null>(null);
    const chosen = versions?.find((version) => version.entryId === chosenId) ?? versions?.[0];

    return (
        <Dialog title="Earlier versions" isWide onDismiss={onClose}>
            {error !== null && <ErrorState error={error} onRetry={refetch} />}
            {versions?.length === 0 && (
                <EmptyState icon="timeline" title="No earlier versions" message={EARLIER_VERSIONS_EXPLANATION} />
            )}
            {chosen !== undefined && (
                <div className="versions">
                    <div onKeyDown={(event) => moveFocusByArrow(event, "button")}>
                        {versions?.map((version) => (
                            <button
                                key={version.entryId}
                                type="button"
                                className="sidebar-row"
                                aria-current={version === chosen}
                                tabIndex={version === chosen ? 0 : -1}
                                onClick={() => setChosenId(version.entryId)}
                                onFocus={() => setChosenId(version.entryId)}
                            >
                                <span className="row-label">
                                    Saved {dates.formatDateTime(version.item.updatedAt)}{" "}
                                    <small>{version.description}</small>
                                </span>
                            </button>
                        ))}
                    </div>
                    <VersionView key={chosen.entryId} entry={{ ...chosen, currentItem: item }} onRestored={onClose} />
                </div>
            )}
        </Dialog>
    );
}
