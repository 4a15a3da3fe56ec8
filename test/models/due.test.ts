import { findDueMonth, isInvalidDueTag, parseDueTag, replaceDueTag } from "@/models/due";

test.each(["due:2027-03", "DUE:2027-03", "ｄｕｅ：２０２７－０３"])("%s names March 2027", (tag) => {
    expect(parseDueTag(tag)).toBe("2027-03");
    expect(isInvalidDueTag(tag)).toBe(false);
});

test.each(["due:2027-13", "due:2027-00", "due:2027-3", "due:2027-03-01", "due:27-03", "due:", "due:soon"])(
    "%s is an ordinary tag that gets a hint",
    (tag) => {
        expect(parseDueTag(tag)).toBeNull();
        expect(isInvalidDueTag(tag)).toBe(true);
    },
);

test("a tag that only contains the word due gets no hint", () => {
    expect(["due", "overdue:2027-03"].some(isInvalidDueTag)).toBe(false);
});

test("the earliest valid due tag governs", () => {
    expect(findDueMonth(["due:2027-05", "due:2020-13", "home", "due:2026-12"])).toBe("2026-12");
    expect(findDueMonth(["home"])).toBeNull();
});

test("replaceDueTag replaces or removes every valid due tag", () => {
    const tags = ["due:2027-05", "home", "due:soon", "Due:2026-12"];
    expect(replaceDueTag(tags, "2028-01")).toEqual(["home", "due:soon", "due:2028-01"]);
    expect(replaceDueTag(tags, null)).toEqual(["home", "due:soon"]);
});
