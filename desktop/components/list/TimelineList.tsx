import { useState, type ReactNode } from "react";

import { useDateFormatter } from "@/context/today-context";
import { useTimelineItems } from "@/hooks/use-timeline-items";
import { moveRangeEnd, OPEN_RANGE, type Day } from "@/models/calendar";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ListPanes } from "./ListPanes";

const MIN_DAY = "1970-01-01";
const MAX_DAY = "2199-12-31";

interface DayFieldProps {
    label: string;
    day: Day | null;
    onChange: (day: Day | null) => void;
}

function DayField({ label, day, onChange }: DayFieldProps): ReactNode {
    // A year is typed digit by digit, and "0002" must not drag the other end back with it.
    const [unfinishedValue, setUnfinishedValue] = useState<string | null>(null);

    function changeValue(value: string): void {
        const isUnfinished = value !== "" && (value < MIN_DAY || value > MAX_DAY);
        setUnfinishedValue(isUnfinished ? value : null);
        if (!isUnfinished) {
            onChange(value === "" ? null : value);
        }
    }

    return (
        <label className="field">
            {label}
            <input
                type="date"
                min={MIN_DAY}
                max={MAX_DAY}
                value={unfinishedValue ?? day ?? ""}
                onChange={(event) => changeValue(event.target.value)}
                onBlur={() => setUnfinishedValue(null)}
            />
        </label>
    );
}

/** Every note by the day on which it was created, between two days. */
export function TimelineList(): ReactNode {
    const dates = useDateFormatter();
    const [range, setRange] = useState(OPEN_RANGE);
    const items = useTimelineItems(range);
    const hasRange = range.from !== null || range.to !== null;

    const rows = items.values.map((item) => ({
        key: item.id,
        item,
        heading: dates.formatDayHeading(item.createdAt),
        caption: dates.formatTime(item.createdAt),
    }));
    const clearButton = hasRange && (
        <Button variant="plain" onClick={() => setRange(OPEN_RANGE)}>
            Clear dates
        </Button>
    );
    const header = (
        <div className="day-range">
            <DayField label="From" day={range.from} onChange={(day) => setRange(moveRangeEnd(range, "from", day))} />
            <DayField label="To" day={range.to} onChange={(day) => setRange(moveRangeEnd(range, "to", day))} />
        </div>
    );
    return (
        <ListPanes
            title="Timeline"
            listKey={`${range.from} ${range.to}`}
            rows={rows}
            source={items}
            action={clearButton}
            header={header}
            emptyState={
                <EmptyState
                    icon="timeline"
                    title="Nothing saved in this range"
                    message="Try other dates, or clear them."
                />
            }
        />
    );
}
