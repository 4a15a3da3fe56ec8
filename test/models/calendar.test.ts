import { addDays, countDays, createCalendar, isDayInRange, moveRangeEnd } from "@/models/calendar";

describe.each([
    ["Pacific/Kiritimati", "2027-02-28T10:00:00.000Z"],
    ["Australia/Adelaide", "2027-02-28T13:30:00.000Z"],
    ["Asia/Kathmandu", "2027-02-28T18:15:00.000Z"],
    ["UTC", "2027-03-01T00:00:00.000Z"],
    ["America/Los_Angeles", "2027-03-01T08:00:00.000Z"],
    ["Pacific/Pago_Pago", "2027-03-01T11:00:00.000Z"],
])("in %s, where March starts at %s", (timeZone, timestamp) => {
    const calendar = createCalendar(timeZone);
    const midnight = Date.parse(timestamp);

    test("the day changes at local midnight", () => {
        expect([calendar.getDay(midnight - 1), calendar.getDay(midnight)]).toEqual(["2027-02-28", "2027-03-01"]);
    });

    test("a range starts with its first day", () => {
        expect(calendar.getTimestampRange({ from: "2027-03-01", to: null })).toEqual({ start: timestamp, end: null });
    });

    test("a range ends after its last day", () => {
        expect(calendar.getTimestampRange({ from: null, to: "2027-02-28" })).toEqual({ start: null, end: timestamp });
    });
});

test.each([
    ["Europe/Berlin", "2027-03-28", "2027-03-27T23:00:00.000Z", 23],
    ["Europe/Berlin", "2027-10-31", "2027-10-30T22:00:00.000Z", 25],
    ["America/New_York", "2027-03-14", "2027-03-14T05:00:00.000Z", 23],
    ["America/New_York", "2027-11-07", "2027-11-07T04:00:00.000Z", 25],
    // This day has no midnight: it starts at 01:00.
    ["America/Sao_Paulo", "2018-11-04", "2018-11-04T03:00:00.000Z", 23],
])("in %s, %s starts at %s and lasts %d hours", (timeZone, day, start, hourCount) => {
    const end = new Date(Date.parse(start) + hourCount * 3_600_000).toISOString();
    expect(createCalendar(timeZone).getTimestampRange({ from: day, to: day })).toEqual({ start, end });
});

test("addDays crosses a leap day", () => {
    expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("countDays is whole across a daylight-saving change", () => {
    expect(countDays("2027-03-10", "2027-04-09")).toBe(30);
});

test.each([
    ["2027-01-09", false],
    ["2027-01-10", true],
    ["2027-01-20", true],
    ["2027-01-21", false],
])("%s is in 10 to 20 January: %s", (day, expected) => {
    expect(isDayInRange(day, { from: "2027-01-10", to: "2027-01-20" })).toBe(expected);
});

test.each([
    ["from", "2027-01-15", { from: "2027-01-15", to: "2027-01-20" }],
    ["from", "2027-02-01", { from: "2027-02-01", to: "2027-02-01" }],
    ["to", "2027-01-01", { from: "2027-01-01", to: "2027-01-01" }],
    ["to", null, { from: "2027-01-10", to: null }],
])("moving %s of 10 to 20 January to %s gives %j", (end, day, expected) => {
    expect(moveRangeEnd({ from: "2027-01-10", to: "2027-01-20" }, end, day)).toEqual(expected);
});
