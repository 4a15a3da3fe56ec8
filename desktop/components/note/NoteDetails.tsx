import type { ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import type { ItemCommands } from "@/hooks/use-item-commands";
import { findDueMonth, parseDueTag } from "@/models/due";
import type { Item } from "@/models/item";
import { formatItemTimes, isUnread } from "@/models/item-status";

import { useNavigation } from "../../context/navigation-context";
import { useCanEdit } from "../../context/read-only-context";
import { Button, Pressable } from "../ui/Button";
import { Notice } from "../ui/Rows";

interface NoteDetailsProps {
    item: Item;
    commands: ItemCommands;
}

function Reminder({ item, commands }: NoteDetailsProps): ReactNode {
    const dates = useDateFormatter();
    const canEdit = useCanEdit();
    const dueMonth = findDueMonth(item.tags);
    if (dueMonth === null) {
        return null;
    }
    if (item.doneAt !== null) {
        return (
            <Notice icon="check" tone="success" title={`Done ${dates.formatDateTime(item.doneAt)}`}>
                {canEdit && <Button onClick={() => commands.markDone(item, false)}>Reopen</Button>}
            </Notice>
        );
    }
    return (
        <Notice icon="due" tone="due" title={dates.formatDueStatus(dueMonth)}>
            {canEdit && (
                <>
                    <Button onClick={() => commands.postponeItem(item)}>
                        {dueMonth > dates.currentMonth ? "A month later" : "Next month"}
                    </Button>
                    <Button variant="primary" shortcut="toggleDone" onClick={() => commands.markDone(item, true)}>
                        Mark done
                    </Button>
                </>
            )}
        </Notice>
    );
}

/** The tags, reminder, read state and dates of a note. */
export function NoteDetails({ item, commands }: NoteDetailsProps): ReactNode {
    const dates = useDateFormatter();
    const canEdit = useCanEdit();
    const { searchTag } = useNavigation();
    return (
        <>
            <div className="note-tags">
                {item.tags.map((tag) => (
                    <Pressable
                        key={tag}
                        className={parseDueTag(tag) === null ? "chip" : "chip due"}
                        onClick={() => searchTag(tag)}
                    >
                        <bdi>{tag}</bdi>
                    </Pressable>
                ))}
            </div>
            <Reminder item={item} commands={commands} />
            {canEdit && isUnread(item) && (
                <Notice icon="read" tone="accent" message="Not read yet">
                    <Button onClick={() => commands.markRead(item)}>Mark read</Button>
                </Notice>
            )}
            <p className="note-dates">{formatItemTimes(item, dates)}</p>
        </>
    );
}
