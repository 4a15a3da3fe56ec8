import { memo, type ReactNode } from "react";

import { formatShortMonth } from "@/models/dates";
import { findDueMonth, replaceDueTag } from "@/models/due";
import { findExcerpt, type Excerpt } from "@/models/highlight";
import type { Item } from "@/models/item";
import { isMonospaced, summarizeItem } from "@/models/item-summary";

import type { Listing } from "../../notebook/listing";
import { IconTile } from "../ui/Icon";

function renderExcerpt({ segments }: Excerpt): ReactNode {
    return segments.map(({ text, isMatch }, index) => (isMatch ? <mark key={index}>{text}</mark> : text));
}

function RowTags({ item: { tags, doneAt } }: { item: Item }): ReactNode {
    const dueMonth = findDueMonth(tags);
    return (
        <div className="row-tags">
            {replaceDueTag(tags, null).map((tag) => (
                <bdi key={tag}>#{tag} </bdi>
            ))}
            {dueMonth !== null && doneAt === null && <span className="due-tag">due {formatShortMonth(dueMonth)}</span>}
            {dueMonth !== null && doneAt !== null && <span className="done-tag">done</span>}
        </div>
    );
}

/** The content of a list row: kind, first line, second line, tags and date. */
export const NoteRow = memo(function NoteRow({ item, listing }: { item: Item; listing: Listing }): ReactNode {
    const { kind, title, subtitle } = summarizeItem(item);
    const excerpt = listing.terms.length === 0 ? null : findExcerpt(item.text, listing.terms);
    const secondLine = excerpt === null || excerpt.isFirstLine ? subtitle : renderExcerpt(excerpt);
    return (
        <>
            <IconTile name={kind} />
            <div className="row-text">
                {item.locked && <span className="visually-hidden">Locked note</span>}
                <div
                    className={isMonospaced(kind) ? "row-title monospaced" : "row-title"}
                    dir="auto"
                    aria-hidden={item.locked}
                >
                    {excerpt?.isFirstLine ? renderExcerpt(excerpt) : title}
                </div>
                {secondLine !== null && (
                    <div className="row-subtitle" dir="auto">
                        {secondLine}
                    </div>
                )}
                <div className="row-footer">
                    <RowTags item={item} />
                    {listing.formatRowDate(item)}
                </div>
            </div>
        </>
    );
});
