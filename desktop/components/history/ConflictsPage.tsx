import type { ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import { useConflictQueue, useConflictReview, type ConflictQueue } from "@/hooks/use-conflicts";
import { useRunAction } from "@/hooks/use-run-action";
import { CONFLICT_TITLE, describeFinishedReview, explainConflict } from "@/models/conflict-text";
import type { Conflict } from "@/models/history";
import type { Item } from "@/models/item";
import type { MarkedVersion } from "@/models/version-diff";

import { useNavigation } from "../../context/navigation-context";
import { Page } from "../pages/Page";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/confirm";
import { EmptyState, ErrorState } from "../ui/EmptyState";
import { Switch } from "../ui/Fields";
import { SkeletonRows } from "../ui/Loading";
import { Row, RowGroup } from "../ui/Rows";
import { VersionCard } from "./VersionCard";

interface SideProps {
    item: Item;
    version: MarkedVersion | null;
    isInUse: boolean;
}

function Side(props: SideProps): ReactNode {
    const dates = useDateFormatter();
    const { item, isInUse } = props;
    return (
        <div className="row-group">
            <h2 className="section-label">
                {isInUse ? "In use" : "Other edit"} · {dates.formatDateTime(item.updatedAt)}
                {item.cipher !== null && " · Locked"}
            </h2>
            <VersionCard {...props} />
        </div>
    );
}

function ConflictView({ conflict, queue }: { conflict: Conflict; queue: ConflictQueue }): ReactNode {
    const { entryId, currentItem, item } = conflict;
    const { openEditor } = useNavigation();
    const runAction = useRunAction();
    const review = useConflictReview(conflict, useConfirm(), () => queue.expectChange(conflict));
    const { versions } = review;
    const isDeleted = currentItem.deletedAt !== null;

    function combineVersions(): void {
        queue.expectChange(conflict);
        openEditor({ itemId: item.id, conflictId: entryId });
    }

    return (
        <>
            <p className="page-message">{explainConflict(conflict)}</p>
            <div className="columns">
                <Side item={currentItem} version={versions?.current ?? null} isInUse />
                <Side item={item} version={versions?.other ?? null} isInUse={false} />
            </div>
            {review.hasLock && versions !== null && (
                <RowGroup>
                    <Row
                        icon="lock"
                        label="Lock the note"
                        description="One of these was locked. With the lock on, no unlocked copy stays."
                    >
                        <Switch
                            label="Lock the note"
                            hidesLabel
                            isOn={review.locksResult}
                            onChange={review.setLocksResult}
                        />
                    </Row>
                </RowGroup>
            )}
            <div className="button-row">
                {versions === null && (
                    <Button variant="primary" icon="unlock" onClick={() => runAction(review.reveal)}>
                        Unlock to compare
                    </Button>
                )}
                {versions !== null && !isDeleted && (
                    <Button variant="primary" onClick={combineVersions}>
                        Combine in the editor
                    </Button>
                )}
                <Button onClick={() => runAction(review.keepCurrent)}>
                    {isDeleted ? "Keep deleted" : "Keep in use"}
                </Button>
                {versions !== null && (
                    <Button onClick={() => runAction(review.chooseOther)}>
                        {isDeleted ? "Restore the edit" : "Use other edit"}
                    </Button>
                )}
                {queue.remainingCount > 1 && (
                    <>
                        <Button variant="plain" onClick={queue.skipConflict}>
                            Skip for now
                        </Button>
                        <Button variant="plain" onClick={() => runAction(queue.dismissAll)}>
                            Keep all in use
                        </Button>
                    </>
                )}
            </div>
        </>
    );
}

/** Reviews, one at a time, the notes that changed on both devices. */
export function ConflictsPage(): ReactNode {
    const { showView } = useNavigation();
    const queue = useConflictQueue(useConfirm());
    const { conflict, error, needsSync } = queue;

    function renderContent(): ReactNode {
        if (error !== null) {
            return <ErrorState error={error} onRetry={queue.retry} />;
        }
        if (conflict === undefined) {
            return <SkeletonRows rowCount={2} />;
        }
        if (conflict !== null) {
            return <ConflictView key={conflict.entryId} conflict={conflict} queue={queue} />;
        }
        return (
            <EmptyState icon="check" tone="success" title="All reviewed" message={describeFinishedReview(needsSync)}>
                <Button variant="primary" onClick={() => showView({ name: needsSync ? "sync" : "search" })}>
                    {needsSync ? "Sync again" : "Done"}
                </Button>
            </EmptyState>
        );
    }

    return (
        <Page title={CONFLICT_TITLE} trailing={conflict && <span className="count">{queue.positionLabel}</span>} isWide>
            {renderContent()}
        </Page>
    );
}
