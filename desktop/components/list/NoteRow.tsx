import type { ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import type { HighlightSegment } from "@/models/highlight";
import type { Item } from "@/models/item";
import { isMonospaced } from "@/models/item-summary";
import { buildRowContent, formatReminder, type RowOptions } from "@/models/row-content";

import { NoteTile } from "../ui/Icon";

function renderLine(segments: readonly HighlightSegment[]): ReactNode {
    return segments.map(({ text, isMatch }, index) => (isMatch ? <mark key={index}>{text}</mark> : text));
}

/** The content of a list row: tile, first line, second line, reminder, tags and date. */
export function NoteRow({ item, caption, highlightedTerms, hidesDueMonth }: RowOptions & { item: Item }): ReactNode {
    const dates = useDateFormatter();
    const content = buildRowContent(item, { caption, highlightedTerms, hidesDueMonth });
    const { kind, tile, firstLine, secondLine, tags, reminder } = content;
    return (
        <>
            <NoteTile tile={tile} />
            <div className="row-text">
                <div className={isMonospaced(kind) ? "row-title monospaced" : "row-title"} dir="auto">
                    {renderLine(firstLine)}
                </div>
                {item.locked && <span className="visually-hidden">Locked</span>}
                {secondLine.length > 0 && (
                    <div className="row-subtitle" dir="auto" aria-hidden={item.locked}>
                        {renderLine(secondLine)}
                    </div>
                )}
                <div className="row-footer">
                    {reminder && (
                        <span className="row-badge" data-tone={reminder.isDone ? "success" : "due"}>
                            {formatReminder(reminder, dates)}
                        </span>
                    )}
                    <div className="row-tags">
                        {tags.map((tag) => (
                            <bdi key={tag}>{tag} </bdi>
                        ))}
                    </div>
                    {caption}
                </div>
            </div>
        </>
    );
}
