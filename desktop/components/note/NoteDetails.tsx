import type { ReactNode } from "react";

import { formatDateTime, formatDueStatus } from "@/models/dates";
import { findDueMonth, parseDueTag } from "@/models/due";
import type { Item } from "@/models/item";

import { Icon } from "../ui/Icon";

interface NoteDetailsProps {
    item: Item;
    now: number;
    onSelectTag: (tag: string) => void;
}

/** The tags, reminder and dates of a note. */
export function NoteDetails({ item, now, onSelectTag }: NoteDetailsProps): ReactNode {
    const dueMonth = findDueMonth(item.tags);
    const isDone = item.doneAt !== null;
    return (
        <>
            <div className="note-tags">
                {item.tags.map((tag) => (
                    <button
                        key={tag}
                        type="button"
                        className={parseDueTag(tag) === null ? "chip" : "chip due"}
                        onClick={() => onSelectTag(tag)}
                    >
                        <bdi>{tag}</bdi>
                    </button>
                ))}
            </div>
            {dueMonth !== null && (
                <div className={isDone ? "reminder done" : "reminder"}>
                    <Icon name={isDone ? "check" : "due"} />
                    {item.doneAt === null ? formatDueStatus(dueMonth, now) : `Done ${formatDateTime(item.doneAt, now)}`}
                </div>
            )}
            <div className="note-dates">
                <span>Created {formatDateTime(item.createdAt, now)}</span>
                <span>Updated {formatDateTime(item.updatedAt, now)}</span>
            </div>
        </>
    );
}
