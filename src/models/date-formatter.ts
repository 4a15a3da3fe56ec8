import { countDays, createCalendar, type Calendar, type Day, type Instant } from "./calendar";
import type { Month } from "./due";

/** The device's settings that decide how a date reads. */
export interface RegionSettings {
    /** A BCP 47 tag, such as `en-GB`. */
    locale: string;
    /** An IANA name, such as `Europe/Berlin`. */
    timeZone: string;
    uses24HourClock: boolean;
}

/** Formats dates for one region, relative to one day. The examples are for `en-GB`. */
export interface DateFormatter extends Calendar {
    today: Day;
    currentMonth: Month;
    /** "3 Jan 2027". */
    formatDay(instant: Instant): string;
    /** "09:41", or "9:41 am" on a 12-hour clock. */
    formatTime(instant: Instant): string;
    /** The date of a list row: "09:41", "Yesterday", "Fri", "4 Jan", or "4 Jan 2025". */
    formatShortDate(instant: Instant): string;
    /** "today, 09:41", "yesterday, 18:02", "Tuesday, 16:20" or "3 Jan 2027, 18:02". */
    formatDateTime(instant: Instant): string;
    /** The end of a sentence: "today", "yesterday", "on Saturday" or "on 3 Jan 2027". */
    formatRelativeDay(instant: Instant): string;
    /** "Today", "Yesterday", "2 days ago", or the date after a month. */
    formatDaysAgo(instant: Instant): string;
    /** A Timeline heading: "Today", "Yesterday" or "Sunday, 3 January 2027". */
    formatDayHeading(instant: Instant): string;
    /** "March 2027". */
    formatMonth(month: Month): string;
    /** "March". */
    formatFullMonthName(month: Month): string;
    /** "Mar". */
    formatMonthName(month: Month): string;
    /** "Mar" in the current year, otherwise "Mar 2028". */
    formatShortMonth(month: Month): string;
    /** The heading of a month in Due: "November 2026 · Overdue", "This month" or "March 2027". */
    formatDueHeading(month: Month): string;
    /** The state of an open reminder: "Overdue since November 2026", "Due this month" or "Due in March 2027". */
    formatDueStatus(month: Month): string;
}

type FormatInstant = (instant: Instant) => string;

const RECENT_DAY_NAMES = ["today", "yesterday"];
const RECENT_DAY_HEADINGS = ["Today", "Yesterday"];
const DAYS_IN_WEEK = 7;
const MAX_DAYS_AGO = 30;

/** Builds the `Intl.DateTimeFormat` on first use: constructing one costs far more than formatting with it. */
function createFormat(locale: string, timeZone: string, options: Intl.DateTimeFormatOptions): FormatInstant {
    let format: Intl.DateTimeFormat | undefined;
    return (instant) => {
        // Due tags name Gregorian months, so a region's own calendar would put them under other names.
        format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone, calendar: "gregory" });
        return format.format(new Date(instant));
    };
}

/** Creates the formatter for `region` on the local day that contains the time `now`, in ms. */
export function createDateFormatter(region: RegionSettings, now: number): DateFormatter {
    const { locale, timeZone, uses24HourClock } = region;
    const calendar = createCalendar(timeZone);
    const today = calendar.getDay(now);
    const currentMonth = today.slice(0, 7);
    const currentYear = today.slice(0, 4);

    const formatTime = createFormat(locale, timeZone, {
        hour: uses24HourClock ? "2-digit" : "numeric",
        minute: "2-digit",
        hourCycle: uses24HourClock ? "h23" : "h12",
    });
    const formatDay = createFormat(locale, timeZone, { day: "numeric", month: "short", year: "numeric" });
    const formatDayOfYear = createFormat(locale, timeZone, { day: "numeric", month: "short" });
    const formatWeekday = createFormat(locale, timeZone, { weekday: "long" });
    const formatShortWeekday = createFormat(locale, timeZone, { weekday: "short" });
    const formatFullDay = createFormat(locale, timeZone, {
        weekday: "long",
        day: "numeric",
        month: "long",
        year: "numeric",
    });
    // `YYYY-MM` parses as UTC midnight on the first of the month.
    const formatMonth = createFormat(locale, "UTC", { month: "long", year: "numeric" });
    const formatMonthName = createFormat(locale, "UTC", { month: "short" });
    const formatMonthNameAndYear = createFormat(locale, "UTC", { month: "short", year: "numeric" });

    function countDaysAgo(instant: Instant): number {
        return countDays(calendar.getDay(instant), today);
    }

    function isInPastWeek(instant: Instant): boolean {
        const dayCount = countDaysAgo(instant);
        return dayCount >= 0 && dayCount < DAYS_IN_WEEK;
    }

    function formatWeekdayOrDay(instant: Instant): string {
        return isInPastWeek(instant) ? formatWeekday(instant) : formatDay(instant);
    }

    function formatShortDate(instant: Instant): string {
        const dayCount = countDaysAgo(instant);
        if (dayCount === 0) {
            return formatTime(instant);
        }
        if (isInPastWeek(instant)) {
            return RECENT_DAY_HEADINGS[dayCount] ?? formatShortWeekday(instant);
        }
        return calendar.getDay(instant).startsWith(currentYear) ? formatDayOfYear(instant) : formatDay(instant);
    }

    function formatDaysAgo(instant: Instant): string {
        const dayCount = countDaysAgo(instant);
        if (dayCount < 0 || dayCount > MAX_DAYS_AGO) {
            return formatDay(instant);
        }
        return RECENT_DAY_HEADINGS[dayCount] ?? `${dayCount} days ago`;
    }

    return {
        ...calendar,
        today,
        currentMonth,
        formatDay,
        formatTime,
        formatShortDate,
        formatDaysAgo,
        formatMonth,
        formatFullMonthName: createFormat(locale, "UTC", { month: "long" }),
        formatMonthName,
        formatDateTime(instant) {
            const day = RECENT_DAY_NAMES[countDaysAgo(instant)] ?? formatWeekdayOrDay(instant);
            return `${day}, ${formatTime(instant)}`;
        },
        formatRelativeDay(instant) {
            return RECENT_DAY_NAMES[countDaysAgo(instant)] ?? `on ${formatWeekdayOrDay(instant)}`;
        },
        formatDayHeading(instant) {
            return RECENT_DAY_HEADINGS[countDaysAgo(instant)] ?? formatFullDay(instant);
        },
        formatShortMonth(month) {
            return month.startsWith(currentYear) ? formatMonthName(month) : formatMonthNameAndYear(month);
        },
        formatDueHeading(month) {
            if (month === currentMonth) {
                return "This month";
            }
            return month < currentMonth ? `${formatMonth(month)} · Overdue` : formatMonth(month);
        },
        formatDueStatus(month) {
            if (month === currentMonth) {
                return "Due this month";
            }
            return `${month < currentMonth ? "Overdue since" : "Due in"} ${formatMonth(month)}`;
        },
    };
}
