import { memo, type ReactNode } from "react";

import type { HighlightSegment } from "@/models/highlight";
import type { Item } from "@/models/item";
import { isMonospaced } from "@/models/item-summary";
import { buildRowContent } from "@/models/row-content";

import type { Listing } from "../../notebook/listing";
import { IconTile } from "../ui/Icon";

function renderLine(segments: readonly HighlightSegment[]): ReactNode {
    return segments.map(({ text, isMatch }, index) => (isMatch ? <mark key={index}>{text}</mark> : text));
}

/** The content of a list row: kind, first line, second line, tags and date. */
export const NoteRow = memo(function NoteRow({ item, listing }: { item: Item; listing: Listing }): ReactNode {
    const highlightedTerms = listing.terms.length === 0 ? undefined : listing.terms;
    const { kind, firstLine, secondLine, tags, reminder } = buildRowContent(item, { highlightedTerms });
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
                    {renderLine(firstLine)}
                </div>
                {secondLine.length > 0 && (
                    <div className="row-subtitle" dir="auto">
                        {renderLine(secondLine)}
                    </div>
                )}
                <div className="row-footer">
                    <div className="row-tags">
                        {tags.map((tag) => (
                            <bdi key={tag}>{tag} </bdi>
                        ))}
                        {reminder && <span className={reminder.isDone ? "done-tag" : "due-tag"}>{reminder.text}</span>}
                    </div>
                    {listing.formatRowDate(item)}
                </div>
            </div>
        </>
    );
});
