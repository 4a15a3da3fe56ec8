/** A calendar day as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** An instant: an ISO timestamp, milliseconds since the epoch, or a `Date`. */
export type Instant = string | number | Date;

/** Two local days, both inclusive. Null leaves that end open. */
export interface DayRange {
    from: Day | null;
    to: Day | null;
}

/** The timestamps that bound a `DayRange`: `start` is inclusive and `end` is exclusive. */
export interface TimestampRange {
    start: string | null;
    end: string | null;
}

/** Converts between instants and the days of one time zone. */
export interface Calendar {
    getDay(instant: Instant): Day;
    /** Returns the first instant of `day`, in ms. A day lasts 23 or 25 hours at a daylight-saving change. */
    getDayStart(day: Day): number;
    getTimestampRange(range: DayRange): TimestampRange;
}

/** Every day. */
export const OPEN_RANGE: DayRange = { from: null, to: null };

const DAY_MS = 86_400_000;
/** Every current UTC offset is a multiple of 15 minutes, so a day never changes inside such an interval. */
const INTERVAL_MS = 900_000;

/** Returns the day `dayCount` days after `day`. */
export function addDays(day: Day, dayCount: number): Day {
    return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days from `start` to `end`, negative when `end` is earlier. */
export function countDays(start: Day, end: Day): number {
    return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns whether `day` lies in `range`. */
export function isDayInRange(day: Day, { from, to }: DayRange): boolean {
    return (from === null || day >= from) && (to === null || day <= to);
}

/** Returns `range` with one end set to `day`. Moving one end past the other moves both. */
export function moveRangeEnd(range: DayRange, end: keyof DayRange, day: Day | null): DayRange {
    const from = end === "from" ? day : range.from;
    const to = end === "to" ? day : range.to;
    return from !== null && to !== null && from > to ? { from: day, to: day } : { from, to };
}

/**
 * Creates the calendar of the IANA zone `timeZone`. It uses `Intl` and not the local methods of `Date`, because Hermes
 * keeps the zone that the app started in.
 */
export function createCalendar(timeZone: string): Calendar {
    const format = new Intl.DateTimeFormat("en-US", { timeZone, year: "numeric", month: "2-digit", day: "2-digit" });
    // Each `format` call crosses into the platform's library, and a list asks again for every loaded row.
    const daysByInterval = new Map<number, Day>();

    function getDayOfInterval(interval: number): Day {
        let day = daysByInterval.get(interval);
        if (day === undefined) {
            const [month, dayOfMonth, year = ""] = format.format(interval * INTERVAL_MS).split("/");
            day = `${year.padStart(4, "0")}-${month}-${dayOfMonth}`;
            daysByInterval.set(interval, day);
        }
        return day;
    }

    /** A binary search, because a day on which daylight saving starts may have no midnight to compute from. */
    function getDayStart(day: Day): number {
        let low = (Date.parse(day) - DAY_MS) / INTERVAL_MS;
        let high = (Date.parse(day) + DAY_MS) / INTERVAL_MS;
        while (low < high) {
            const middle = Math.floor((low + high) / 2);
            if (getDayOfInterval(middle) < day) {
                low = middle + 1;
            } else {
                high = middle;
            }
        }
        return low * INTERVAL_MS;
    }

    return {
        getDay: (instant) => getDayOfInterval(Math.floor(new Date(instant).getTime() / INTERVAL_MS)),
        getDayStart,
        getTimestampRange: ({ from, to }) => ({
            start: from === null ? null : new Date(getDayStart(from)).toISOString(),
            end: to === null ? null : new Date(getDayStart(addDays(to, 1))).toISOString(),
        }),
    };
}
