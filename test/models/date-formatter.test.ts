import { createDateFormatter } from "@/models/date-formatter";

const NOW = Date.parse("2027-01-10T12:00Z");

function createFormatter(region = {}, now = NOW) {
    return createDateFormatter({ locale: "en-GB", timeZone: "UTC", uses24HourClock: true, ...region }, now);
}

describe.each([
    ["2027-01-10T09:41Z", "09:41", "today, 09:41", "today", "Today"],
    ["2027-01-09T23:59Z", "Yesterday", "yesterday, 23:59", "yesterday", "Yesterday"],
    ["2027-01-04T00:00Z", "Mon", "Monday, 00:00", "on Monday", "6 days ago"],
    ["2027-01-03T23:59Z", "3 Jan", "3 Jan 2027, 23:59", "on 3 Jan 2027", "7 days ago"],
    ["2026-12-01T12:00Z", "1 Dec 2026", "1 Dec 2026, 12:00", "on 1 Dec 2026", "1 Dec 2026"],
    ["2027-01-11T00:00Z", "11 Jan", "11 Jan 2027, 00:00", "on 11 Jan 2027", "11 Jan 2027"],
])("on 10 January 2027, %s", (instant, shortDate, dateTime, relativeDay, daysAgo) => {
    const dates = createFormatter();
    test(`is ${shortDate} in a row`, () => expect(dates.formatShortDate(instant)).toBe(shortDate));
    test(`is ${dateTime} with its time`, () => expect(dates.formatDateTime(instant)).toBe(dateTime));
    test(`is ${relativeDay} in a sentence`, () => expect(dates.formatRelativeDay(instant)).toBe(relativeDay));
    test(`is ${daysAgo} as an age`, () => expect(dates.formatDaysAgo(instant)).toBe(daysAgo));
});

test.each([
    ["en-US", true, /^00:05$/],
    ["en-US", false, /^12:05\sAM$/],
    ["en-GB", false, /^12:05\sam$/],
])("in %s, with the 24-hour switch %s, five past midnight matches %s", (locale, uses24HourClock, expected) => {
    expect(createFormatter({ locale, uses24HourClock }).formatTime("2027-01-10T00:05Z")).toMatch(expected);
});

test.each([
    ["en-US", "Mar 4, 2026"],
    ["de-DE", "4. März 2026"],
    ["ja-JP", "2026年3月4日"],
])("%s writes a day as %s", (locale, expected) => {
    expect(createFormatter({ locale }).formatDay("2026-03-04T12:00Z")).toBe(expected);
});

test("a region with a calendar of its own names the Gregorian month that a due tag means", () => {
    expect(createFormatter({ locale: "th-TH" }).formatMonth("2027-03")).toBe("มีนาคม 2027");
});

test("a month keeps its name west of UTC", () => {
    expect(createFormatter({ timeZone: "Pacific/Pago_Pago" }).formatMonth("2027-01")).toBe("January 2027");
});

test("a short month has its year only outside the current one", () => {
    expect(["2027-03", "2028-03"].map(createFormatter().formatShortMonth)).toEqual(["Mar", "Mar 2028"]);
});

test("headings follow the given time zone, not the one that the engine started in", () => {
    const dates = createFormatter({ timeZone: "Pacific/Auckland" });
    expect(dates.formatDayHeading("2027-01-10T09:41Z")).toBe("Yesterday");
});

test.each([
    ["2027-03-01T07:59:59Z", "Due this month", "This month"],
    ["2027-03-01T08:00:00Z", "Overdue since February 2027", "February 2027 · Overdue"],
    ["2027-02-01T07:59:59Z", "Due in February 2027", "February 2027"],
])("in Los Angeles at %s, February's reminder is %s", (now, status, heading) => {
    const dates = createFormatter({ timeZone: "America/Los_Angeles" }, Date.parse(now));
    expect([dates.formatDueStatus("2027-02"), dates.formatDueHeading("2027-02")]).toEqual([status, heading]);
});
