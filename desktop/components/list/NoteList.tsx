import { Fragment, useState, type MouseEvent, type ReactNode } from "react";

import type { Item } from "@/models/item";
import type { RowOptions } from "@/models/row-content";

import { ListEnd } from "../ui/Loading";
import { scrollIntoView } from "../ui/move-focus";
import { NoteRow } from "./NoteRow";

/** About one screen, since every keystroke renders the first rows again. */
const RENDER_BATCH_SIZE = 14;

export interface ListRow extends RowOptions {
    key: string;
    item: Item;
    /** Shown above the first of the neighboring rows that share it. */
    heading?: string;
    isOverdue?: boolean;
}

interface NoteListProps {
    rows: readonly ListRow[];
    /** -1 when the open note is not in the list. */
    activeIndex: number;
    /** Null outside selection mode. */
    checkedIds: ReadonlySet<string> | null;
    onClickRow: (index: number, event: MouseEvent) => void;
    onReachEnd: () => void;
}

/** The rows under their headings. It renders more of them as it scrolls. */
export function NoteList({ rows, activeIndex, checkedIds, onClickRow, onReachEnd }: NoteListProps): ReactNode {
    const [renderedCount, setRenderedCount] = useState(RENDER_BATCH_SIZE);
    const renderedRows = rows.slice(0, Math.max(renderedCount, activeIndex + 2));

    function renderMore(): void {
        if (renderedRows.length < rows.length) {
            setRenderedCount(renderedRows.length + RENDER_BATCH_SIZE);
        } else {
            onReachEnd();
        }
    }

    return (
        <div
            className="note-list"
            role="listbox"
            aria-label="Notes"
            aria-activedescendant={activeIndex === -1 ? undefined : `row-${activeIndex}`}
            tabIndex={0}
        >
            {renderedRows.map(({ key, heading, isOverdue, ...row }, index) => {
                const startsGroup = heading !== undefined && heading !== rows[index - 1]?.heading;
                return (
                    <Fragment key={key}>
                        {startsGroup && (
                            <div id={`heading-${index}`} className="section-label" data-overdue={isOverdue} aria-hidden>
                                {heading}
                            </div>
                        )}
                        <div
                            ref={index === activeIndex ? scrollIntoView : null}
                            id={`row-${index}`}
                            className="note-row"
                            role="option"
                            aria-selected={index === activeIndex}
                            aria-checked={checkedIds?.has(row.item.id)}
                            aria-describedby={startsGroup ? `heading-${index}` : undefined}
                            onClick={(event) => onClickRow(index, event)}
                        >
                            <NoteRow {...row} />
                        </div>
                    </Fragment>
                );
            })}
            {/* Either count changes when the other has nothing left to add. */}
            <ListEnd loadedCount={renderedRows.length + rows.length} onReach={renderMore} />
        </div>
    );
}
