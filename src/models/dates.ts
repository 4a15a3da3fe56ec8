import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { startOfDay } from "date-fns/startOfDay";

import { getLocalMonth, getMonthStart, type Month } from "./due";

type DateInput = string | number | Date;

/** Two local days, both inclusive. Null leaves that end open. */
export interface DayRange {
    from: Date | null;
    to: Date | null;
}

/** The timestamps that bound a `DayRange`: `start` is inclusive and `end` is exclusive. */
export interface TimestampRange {
    start: string | null;
    end: string | null;
}

/** Converts local days to timestamps. A day lasts 23 or 25 hours at a daylight-saving change. */
export function getTimestampRange({ from, to }: DayRange): TimestampRange {
    return {
        start: from === null ? null : startOfDay(from).toISOString(),
        end: to === null ? null : startOfDay(addDays(to, 1)).toISOString(),
    };
}

/** Returns a value that is equal for all times of one local day. */
export function getLocalDayKey(date: DateInput): number {
    return startOfDay(date).getTime();
}

/** Formats a day: "3 Jan 2027". */
export function formatDay(date: DateInput): string {
    return format(date, "d MMM yyyy");
}

/** Formats a time of day: "09:41". */
export function formatTime(date: DateInput): string {
    return format(date, "HH:mm");
}

/** Formats the date of a list row: "09:41", "Yesterday", "Fri", "4 Jan", or "4 Jan 2025". */
export function formatShortDate(date: DateInput, now: number): string {
    const dayCount = differenceInCalendarDays(now, date);
    if (dayCount === 0) {
        return formatTime(date);
    }
    if (dayCount === 1) {
        return "Yesterday";
    }
    if (dayCount > 1 && dayCount < 7) {
        return format(date, "EEE");
    }
    return isSameYear(date, now) ? format(date, "d MMM") : formatDay(date);
}

/** Formats a date and time: "today, 09:41" or "3 Jan 2027, 18:02". */
export function formatDateTime(date: DateInput, now: number): string {
    const day = ["today", "yesterday"][differenceInCalendarDays(now, date)] ?? formatDay(date);
    return `${day}, ${formatTime(date)}`;
}

/** Formats a Timeline heading: "Today", "Yesterday" or "Sunday, 3 January 2027". */
export function formatDayHeading(date: DateInput, now: number): string {
    return ["Today", "Yesterday"][differenceInCalendarDays(now, date)] ?? format(date, "EEEE, d MMMM yyyy");
}

/** Formats how long ago a day was: "Today", "2 days ago", or its date after a month. */
export function formatDaysAgo(date: DateInput, now: number): string {
    const dayCount = differenceInCalendarDays(now, date);
    return (
        ["Today", "Yesterday"][dayCount] ?? (dayCount > 1 && dayCount <= 30 ? `${dayCount} days ago` : formatDay(date))
    );
}

/** Formats a month: "March 2027". */
export function formatMonth(month: Month): string {
    return format(getMonthStart(month), "MMMM yyyy");
}

/** Formats a month: "Mar 2027". */
export function formatShortMonth(month: Month): string {
    return format(getMonthStart(month), "MMM yyyy");
}

/** Formats the heading of a month in Due: "November 2026 · Overdue", "This month" or "March 2027". */
export function formatDueHeading(month: Month, now: number): string {
    const currentMonth = getLocalMonth(now);
    if (month === currentMonth) {
        return "This month";
    }
    return month < currentMonth ? `${formatMonth(month)} · Overdue` : formatMonth(month);
}

/** Formats the state of an open reminder: "Overdue since November 2026", "Due this month" or "Due in March 2027". */
export function formatDueStatus(month: Month, now: number): string {
    const currentMonth = getLocalMonth(now);
    if (month === currentMonth) {
        return "Due this month";
    }
    return `${month < currentMonth ? "Overdue since" : "Due in"} ${formatMonth(month)}`;
}

/** Formats a remaining duration, rounded up to whole seconds: "4:32". */
export function formatCountdown(durationMs: number): string {
    const secondCount = Math.max(0, Math.ceil(durationMs / 1000));
    return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}
