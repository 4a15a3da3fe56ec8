import { useEffect, useState, type MouseEvent, type ReactNode } from "react";

import { useItem } from "@/hooks/use-item";
import { useRunAction } from "@/hooks/use-run-action";
import { useSelection } from "@/hooks/use-selection";
import type { PagedResult } from "@/hooks/use-store-query";

import { useNavigation, useNavigationState } from "../../context/navigation-context";
import { useCanEdit } from "../../context/read-only-context";
import { useActiveRow } from "../../hooks/use-active-row";
import { useMediaQuery } from "../../hooks/use-media-query";
import { useShortcuts } from "../../hooks/use-shortcuts";
import { NoteView } from "../note/NoteView";
import { Button, IconButton } from "../ui/Button";
import { ErrorState } from "../ui/EmptyState";
import { SkeletonRows } from "../ui/Loading";
import { focusPane } from "./focus-pane";
import { NoteList, type ListRow } from "./NoteList";
import { SelectionBar } from "./SelectionBar";

/** Equal to the single-pane breakpoint in styles/layout.css. */
const SINGLE_PANE_QUERY = "(width < 45rem)";

interface ListPanesProps {
    title: string;
    /** Differs between any two lists that hold different results. */
    listKey: string;
    rows: readonly ListRow[];
    source: Pick<PagedResult<unknown>, "firstPage" | "error" | "retry" | "loadNextPage">;
    /** Set while the rows still answer an earlier query. */
    isStale?: boolean;
    /** Beside the title. */
    action?: ReactNode;
    /** Under the title. */
    header?: ReactNode;
    emptyState: ReactNode;
    /** What "Select all" selects. Without it, the loaded rows. */
    listAllIds?: () => Promise<string[]>;
    /** Renders the note pane for rows that are not live notes. Such rows cannot be selected. */
    renderEntry?: (index: number, backButton: ReactNode) => ReactNode;
}

/** A list and its open note, with the keys that move in and between them. */
export function ListPanes(props: ListPanesProps): ReactNode {
    const { title, listKey, rows, source, isStale, action, header, emptyState, listAllIds, renderEntry } = props;
    const { openedItemId } = useNavigationState();
    const { openItem } = useNavigation();
    const runAction = useRunAction();
    const selection = useSelection(listKey);
    const canSelect = useCanEdit() && renderEntry === undefined && rows.length > 0;
    const { activeIndex, activateIndex } = useActiveRow(
        rows.map((row) => row.key),
        listKey,
    );
    const openedItem = useItem(openedItemId ?? undefined);
    const activeItem = rows[activeIndex]?.item ?? (openedItemId === null ? null : openedItem.data);
    const isSinglePane = useMediaQuery(SINGLE_PANE_QUERY);
    const [isNoteOpen, setIsNoteOpen] = useState(false);
    const isListCovered = isSinglePane && isNoteOpen && Boolean(activeItem);

    const isOpenedItemGone = openedItemId !== null && openedItem.data === null && !openedItem.isPlaceholderData;
    useEffect(() => {
        if (isOpenedItemGone) {
            openItem(null);
        }
    }, [isOpenedItemGone, openItem]);

    const closeNote = (): void => setIsNoteOpen(false);
    const focusList = (): void => focusPane("list", closeNote);
    const focusSearch = (): void => focusPane("search", closeNote);

    function checkRange(firstIndex: number, secondIndex: number): void {
        const range = rows.slice(Math.max(Math.min(firstIndex, secondIndex), 0), Math.max(firstIndex, secondIndex) + 1);
        selection.start([...(selection.ids ?? []), ...range.map((row) => row.item.id)]);
    }

    function moveBy(step: 1 | -1, checksRows = false): void {
        const index = Math.min(activeIndex + step, rows.length - 1);
        if (index < 0) {
            focusSearch();
            return;
        }
        if (checksRows) {
            checkRange(activeIndex, index);
        }
        activateIndex(index);
        focusList();
    }

    function clickRow(index: number, { shiftKey, ctrlKey, metaKey }: MouseEvent): void {
        if (canSelect && shiftKey) {
            checkRange(activeIndex, index);
        } else if (canSelect && (ctrlKey || metaKey || selection.ids !== null)) {
            selection.toggle(rows[index]?.item.id ?? "");
        } else if (isSinglePane) {
            focusPane("note", () => setIsNoteOpen(true));
        }
        activateIndex(index);
    }

    function checkAll(): void {
        runAction(async () => selection.start(listAllIds ? await listAllIds() : rows.map((row) => row.item.id)));
    }

    function goBack(): void {
        if (isListCovered || document.activeElement?.closest(".note-pane")) {
            focusList();
        } else if (selection.ids !== null) {
            selection.stop();
        } else {
            focusSearch();
        }
    }

    useShortcuts({
        focusSearch,
        goBack,
        selectNext: () => moveBy(1),
        selectPrevious: () => moveBy(-1),
        openNote: () => focusPane("note", () => setIsNoteOpen(true)),
        toggleChecked: canSelect && activeIndex !== -1 && (() => selection.toggle(activeItem?.id ?? "")),
        checkNext: canSelect && (() => moveBy(1, true)),
        checkPrevious: canSelect && (() => moveBy(-1, true)),
        checkAll: canSelect && checkAll,
    });

    function renderRows(): ReactNode {
        if (source.error !== null) {
            return <ErrorState error={source.error} onRetry={source.retry} />;
        }
        if (rows.length === 0) {
            return source.firstPage === undefined ? <SkeletonRows rowCount={7} /> : emptyState;
        }
        return (
            <NoteList
                key={listKey}
                rows={rows}
                activeIndex={activeIndex}
                checkedIds={selection.ids}
                onClickRow={clickRow}
                onReachEnd={source.loadNextPage}
            />
        );
    }

    function renderNote(): ReactNode {
        if (!activeItem) {
            return <p className="no-note">No note to show</p>;
        }
        const backButton = isSinglePane && <IconButton icon="back" label="Back to the list" onClick={focusList} />;
        if (renderEntry !== undefined) {
            return renderEntry(activeIndex, backButton);
        }
        return <NoteView item={activeItem} backButton={backButton} hasShortcuts={selection.ids === null} />;
    }

    return (
        <>
            <div className="list-pane" aria-busy={isStale} inert={isListCovered}>
                <div className="list-header">
                    <div className="section-header">
                        <h1 className="section-label" aria-live="polite">
                            {title}
                        </h1>
                        {action}
                        {canSelect && selection.ids === null && (
                            <Button variant="plain" shortcut="toggleChecked" onClick={() => selection.start([])}>
                                Select
                            </Button>
                        )}
                    </div>
                    {header}
                </div>
                {renderRows()}
                {selection.ids !== null && (
                    <SelectionBar ids={[...selection.ids]} onSelectAll={checkAll} onFinish={selection.stop} />
                )}
            </div>
            <section className="note-pane" aria-label="Open note" hidden={isSinglePane && !isListCovered}>
                {isListCovered && <h1 className="visually-hidden">Open note</h1>}
                {renderNote()}
            </section>
        </>
    );
}
