import { useState, type ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import { useDuplicateGroups, useMergeDuplicates } from "@/hooks/use-duplicates";
import { useRunAction } from "@/hooks/use-run-action";
import { formatCount } from "@/models/text";

import { NoteRow } from "../list/NoteRow";
import { Button } from "../ui/Button";
import { EmptyState, ErrorState } from "../ui/EmptyState";
import { ListEnd, SkeletonRows } from "../ui/Loading";
import { Row, RowGroup } from "../ui/Rows";
import { Page } from "./Page";

const RENDER_BATCH_SIZE = 10;
const MAX_SHOWN_ITEM_COUNT = 5;

/** Notes with the same link or text, to merge one group at a time or all at once. */
export function DuplicatesPage(): ReactNode {
    const { values: groups, firstPage, error, retry } = useDuplicateGroups();
    const mergeGroups = useMergeDuplicates();
    const dates = useDateFormatter();
    const runAction = useRunAction();
    const [renderedCount, setRenderedCount] = useState(RENDER_BATCH_SIZE);

    function renderContent(): ReactNode {
        if (error !== null) {
            return <ErrorState error={error} onRetry={retry} />;
        }
        if (firstPage === undefined) {
            return <SkeletonRows rowCount={3} />;
        }
        if (groups.length === 0) {
            const message = "No two notes have the same link or text. Locked notes are not compared.";
            return <EmptyState icon="check" tone="success" title="No duplicates" message={message} />;
        }
        return (
            <>
                <p className="page-message">
                    Merging keeps every tag and every different line in one note. The others go to Recently deleted.
                </p>
                {groups.slice(0, renderedCount).map((group) => (
                    <RowGroup key={group.items[0]?.id}>
                        <Row label={formatCount(group.items.length, "note")}>
                            <Button onClick={() => runAction(() => mergeGroups([group]))}>Merge</Button>
                        </Row>
                        {group.items.slice(0, MAX_SHOWN_ITEM_COUNT).map((item) => (
                            <div key={item.id} className="row">
                                <NoteRow item={item} caption={dates.formatShortDate(item.updatedAt)} />
                            </div>
                        ))}
                    </RowGroup>
                ))}
                {renderedCount < groups.length && (
                    <ListEnd
                        loadedCount={renderedCount}
                        onReach={() => setRenderedCount(renderedCount + RENDER_BATCH_SIZE)}
                    />
                )}
            </>
        );
    }

    const mergeAllButton = groups.length > 1 && (
        <Button variant="primary" onClick={() => runAction(() => mergeGroups(groups))}>
            Merge all
        </Button>
    );
    return (
        <Page title="Duplicates" trailing={mergeAllButton}>
            {renderContent()}
        </Page>
    );
}
