import { Fragment, useEffect, type ReactNode, type RefObject } from "react";

import { usePaging } from "../../hooks/use-paging";
import type { Listing } from "../../notebook/listing";
import { NoteRow } from "./NoteRow";
import { scrollIntoView } from "./scroll-into-view";

/** About one screen, since every keystroke renders the first page again. */
const PAGE_SIZE = 14;

interface NoteListProps {
    listing: Listing;
    selectedIndex: number;
    listRef: RefObject<HTMLDivElement | null>;
    onOpenIndex: (index: number) => void;
    onFindAllMatches: () => void;
}

/** The rows of `listing` under their headings, a page at a time. */
export function NoteList({ listing, selectedIndex, listRef, onOpenIndex, onFindAllMatches }: NoteListProps): ReactNode {
    const { visibleCount, sentinelRef } = usePaging(listing.items.length, PAGE_SIZE, selectedIndex);
    useEffect(() => {
        if (listing.isTruncated && visibleCount === listing.items.length) {
            onFindAllMatches();
        }
    }, [listing, visibleCount, onFindAllMatches]);

    const visibleItems = listing.items.slice(0, visibleCount);
    const headings = visibleItems.map(listing.getHeading);
    return (
        <div
            ref={listRef}
            className="note-list"
            role="listbox"
            aria-label="Notes"
            aria-activedescendant={`row-${selectedIndex}`}
            tabIndex={0}
        >
            {visibleItems.map((item, index) => {
                const heading = headings[index];
                const startsGroup = heading && heading.text !== headings[index - 1]?.text;
                return (
                    <Fragment key={item.id}>
                        {startsGroup && (
                            <div
                                id={`heading-${index}`}
                                className="section-label"
                                data-overdue={heading.isOverdue}
                                aria-hidden
                            >
                                {heading.text}
                            </div>
                        )}
                        <div
                            ref={index === selectedIndex ? scrollIntoView : null}
                            id={`row-${index}`}
                            className="note-row"
                            role="option"
                            aria-selected={index === selectedIndex}
                            aria-posinset={index + 1}
                            aria-setsize={listing.isTruncated ? -1 : listing.items.length}
                            aria-describedby={startsGroup ? `heading-${index}` : undefined}
                            onClick={() => onOpenIndex(index)}
                        >
                            <NoteRow item={item} listing={listing} />
                        </div>
                    </Fragment>
                );
            })}
            <div ref={sentinelRef} className="sentinel" />
        </div>
    );
}
