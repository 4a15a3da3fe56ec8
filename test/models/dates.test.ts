import {
    formatCountdown,
    formatDateTime,
    formatDayHeading,
    formatDaysAgo,
    formatDueHeading,
    formatDueStatus,
    formatMonth,
    formatShortDate,
    getLocalDayKey,
    getTimestampRange,
} from "@/models/dates";
import { getLocalMonth } from "@/models/due";

import { runInTimeZone } from "./time-zone";

const parseTime = Date.parse;

describe.each([
    ["Pacific/Kiritimati", "2027-02-28T10:00:00.000Z"],
    ["Australia/Adelaide", "2027-02-28T13:30:00.000Z"],
    ["UTC", "2027-03-01T00:00:00.000Z"],
    ["America/Los_Angeles", "2027-03-01T08:00:00.000Z"],
    ["Pacific/Pago_Pago", "2027-03-01T11:00:00.000Z"],
])("in %s, where March starts at %s", (timeZone, timestamp) => {
    runInTimeZone(timeZone);
    const midnight = parseTime(timestamp);

    test("the month changes at local midnight", () => {
        expect([getLocalMonth(midnight - 1), getLocalMonth(midnight)]).toEqual(["2027-02", "2027-03"]);
    });

    test("a reminder becomes overdue at local midnight", () => {
        expect(formatDueStatus("2027-02", midnight - 1)).toBe("Due this month");
        expect(formatDueStatus("2027-02", midnight)).toBe("Overdue since February 2027");
        expect(formatDueHeading("2027-02", midnight)).toBe("February 2027 · Overdue");
        expect(formatDueHeading("2027-03", midnight - 1)).toBe("March 2027");
    });

    test("the day changes at local midnight", () => {
        expect([getLocalDayKey(midnight), getLocalDayKey(midnight + 86_399_999)]).toEqual([midnight, midnight]);
        expect(formatDayHeading(midnight - 1, midnight)).toBe("Yesterday");
        expect(formatDateTime(midnight, midnight)).toBe("today, 00:00");
    });

    test("a range includes all of its first and last day", () => {
        expect(getTimestampRange({ from: new Date(midnight + 5000), to: null })).toEqual({
            start: timestamp,
            end: null,
        });
        expect(getTimestampRange({ from: null, to: new Date(midnight - 1) })).toEqual({ start: null, end: timestamp });
    });

    test("a month keeps its name", () => {
        expect(formatMonth("2027-01")).toBe("January 2027");
    });
});

describe.each([
    ["Europe/Berlin", "2027-03-27T23:00:00.000Z", 23],
    ["Europe/Berlin", "2027-10-30T22:00:00.000Z", 25],
    ["America/New_York", "2027-03-14T05:00:00.000Z", 23],
    ["America/New_York", "2027-11-07T04:00:00.000Z", 25],
    // This day has no midnight: it starts at 01:00.
    ["America/Sao_Paulo", "2018-11-04T03:00:00.000Z", 23],
])("in %s, the day that starts at %s and lasts %d hours", (timeZone, start, hourCount) => {
    runInTimeZone(timeZone);
    const endTime = parseTime(start) + hourCount * 3_600_000;

    test("is one range", () => {
        const day = new Date(endTime - 1);
        expect(getTimestampRange({ from: day, to: day })).toEqual({ start, end: new Date(endTime).toISOString() });
    });

    test("is today until it ends, and then yesterday", () => {
        expect(formatDayHeading(start, endTime - 1)).toBe("Today");
        expect(formatDayHeading(start, endTime)).toBe("Yesterday");
    });
});

describe("relative dates", () => {
    const now = parseTime("2027-01-10T12:00");

    test.each([
        ["2027-01-10T09:41", "09:41", "Today"],
        ["2027-01-09T23:59", "Yesterday", "Yesterday"],
        ["2027-01-04T00:00", "Mon", "6 days ago"],
        ["2027-01-03T23:59", "3 Jan", "7 days ago"],
        ["2026-12-01T12:00", "1 Dec 2026", "1 Dec 2026"],
        ["2027-01-11T00:00", "11 Jan", "11 Jan 2027"],
    ])("%s is %s in a row", (localTime, shortDate, daysAgo) => {
        expect([formatShortDate(localTime, now), formatDaysAgo(localTime, now)]).toEqual([shortDate, daysAgo]);
    });
});

test("a countdown rounds up and stops at zero", () => {
    expect([900_000, 59_001, 1, -5].map(formatCountdown)).toEqual(["15:00", "1:00", "0:01", "0:00"]);
});
