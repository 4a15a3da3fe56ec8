import { useState, type ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import { useDoneItems, useDueCounts, useDueItems } from "@/hooks/use-due-items";
import { findDueMonth } from "@/models/due";
import type { Item } from "@/models/item";
import { formatNumber } from "@/models/text";

import { EmptyState } from "../ui/EmptyState";
import { Segments } from "../ui/Fields";
import { ListPanes } from "./ListPanes";
import type { ListRow } from "./NoteList";

const SECTIONS = [
    { value: "due", label: "Now", emptyTitle: "Nothing is due" },
    { value: "later", label: "Later", emptyTitle: "Nothing for later" },
    { value: "done", label: "Done", emptyTitle: "Nothing done yet" },
] as const;

/** The reminders that have come due, the later ones, or the finished ones. */
export function DueList(): ReactNode {
    const dates = useDateFormatter();
    const counts = useDueCounts();
    const sources = { due: useDueItems("due"), later: useDueItems("later"), done: useDoneItems() };
    const [section, setSection] = useState<keyof typeof sources>("due");

    function buildRow(item: Item): ListRow {
        const row = { key: item.id, item, hidesDueMonth: true };
        if (item.doneAt !== null) {
            return { ...row, caption: `Done ${dates.formatRelativeDay(item.doneAt)}` };
        }
        const month = findDueMonth(item.tags) ?? dates.currentMonth;
        return { ...row, heading: dates.formatDueHeading(month), isOverdue: month < dates.currentMonth };
    }

    const options = SECTIONS.map((option) => ({ ...option, count: formatNumber(counts[option.value]) }));
    const emptyTitle = SECTIONS.find(({ value }) => value === section)?.emptyTitle ?? "";
    const message = `A note with a tag like due:${dates.currentMonth} waits here from that month until it is marked done.`;
    return (
        <ListPanes
            title="Reminders"
            listKey={section}
            rows={sources[section].values.map(buildRow)}
            source={sources[section]}
            header={<Segments label="Reminders" options={options} value={section} onChange={setSection} />}
            emptyState={<EmptyState icon="due" tone="due" title={emptyTitle} message={message} />}
        />
    );
}
