import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";

import type { DayRange } from "@/models/dates";

const MAX_DAY = "2199-12-31";

function parseDay(value: string): Date | null {
    const day = parseISO(value);
    return isValid(day) ? day : null;
}

/** The From and To fields of Timeline. Each picker offers only days on its side of the other. */
export function DayRangeFields({
    range,
    onChange,
}: {
    range: DayRange;
    onChange: (range: DayRange) => void;
}): ReactNode {
    const [from, to] = [range.from, range.to].map((day) => (day === null ? "" : format(day, "yyyy-MM-dd")));
    return (
        <div className="day-range">
            <label className="field">
                From
                <input
                    type="date"
                    value={from}
                    max={to || MAX_DAY}
                    onChange={(event) => onChange({ ...range, from: parseDay(event.target.value) })}
                />
            </label>
            <label className="field">
                To
                <input
                    type="date"
                    value={to}
                    min={from}
                    max={MAX_DAY}
                    onChange={(event) => onChange({ ...range, to: parseDay(event.target.value) })}
                />
            </label>
        </div>
    );
}
