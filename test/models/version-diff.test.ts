import { combineVersions, describeVersion, foldSharedLines, markDifferences } from "@/models/version-diff";

import { lockVersion, ORIGINAL } from "./versions";

const buildVersion = (text, tags = "home", title = "") => ({ title, text, tags: tags.split(" ") });
const listMarked = (parts) => parts.filter((part) => part.isDifferent).map((part) => part.text);
const buildLines = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}`).join("\n");

test("each version marks the lines that the other lacks", () => {
    const versions = markDifferences(buildVersion("Codes\nShed 1\nEnd"), buildVersion("Codes\nGarage 9\nGate 2\nEnd"));
    expect(versions.map((version) => listMarked(version.runs))).toEqual([["Shed 1"], ["Garage 9\nGate 2"]]);
});

test("a line added at the end does not mark the line before it", () => {
    const versions = markDifferences(buildVersion("one"), buildVersion("one\ntwo"));
    expect(versions.map((version) => listMarked(version.runs))).toEqual([[], ["two"]]);
});

test("each version marks the tags that the other lacks, in any spelling", () => {
    const versions = markDifferences(buildVersion("a", "Home"), buildVersion("a", "home car"));
    expect(versions.map((version) => listMarked(version.tags))).toEqual([[], ["car"]]);
});

describe("a first line that a lock made the title", () => {
    const [locked, unlocked] = [buildVersion("PIN 1", "home", "Bank"), buildVersion("Bank\nPIN 1\nPUK 2")];

    test("is not marked", () => {
        const versions = markDifferences(locked, unlocked);
        expect(versions.map(({ title, runs }) => listMarked([title, ...runs]))).toEqual([[], ["PUK 2"]]);
    });

    test("is not repeated in the combination", () => {
        expect(combineVersions(locked, unlocked)).toEqual(buildVersion("PIN 1\nPUK 2", "home", "Bank"));
    });
});

test("combining gives the lines and tags of both, the shared ones once", () => {
    const combined = combineVersions(
        buildVersion("Codes\nShed\nEnd"),
        buildVersion("Codes\nGarage\nEnd", "HOME car", "Title"),
    );
    expect(combined).toEqual(buildVersion("Codes\nShed\nGarage\nEnd", "home car", "Title"));
});

test("combining with a deleted side adds no empty line", () => {
    expect(combineVersions(buildVersion(""), buildVersion("text")).text).toBe("text");
});

test("combining two long, unrelated texts loses no line", () => {
    const [first, second] = [buildLines("a", 5000), buildLines("b", 5000)];
    expect(combineVersions(buildVersion(first), buildVersion(second)).text).toBe(`${first}\n${second}`);
});

test("a long run of shared lines is folded, and a long run of differing ones is not", () => {
    const differing = { text: buildLines("b", 20), isDifferent: true };
    expect(foldSharedLines([{ text: buildLines("a", 20), isDifferent: false }, differing])).toEqual([
        { text: "a0\na1\na2", isDifferent: false },
        { hiddenLineCount: 14 },
        { text: "a17\na18\na19", isDifferent: false },
        differing,
    ]);
});

test.each([
    [{ text: "Soup\n2 leeks" }, "Had “2 leeks”"],
    [{ text: "Soup" }, "Before 1 line was added"],
    [{ text: "Soup\n3 leeks" }, "Tagged #work #todo"],
    [{ ...lockVersion(ORIGINAL, 1), title: "Bank" }, "Locked · Bank"],
])("an earlier version is described by what sets it apart: %#", (changes, expected) => {
    expect(describeVersion({ ...ORIGINAL, ...changes }, { ...ORIGINAL, text: "Soup\n3 leeks" })).toBe(expected);
});
