import * as fc from "fast-check";

import { buildEntryItem, readExportEntries } from "@/backup/export-reader";
import { formatExportText } from "@/backup/export-writer";
import { buildItem } from "@/models/item";

import { CIPHER, itemsArbitrary } from "./arbitraries";

const NOW = "2027-01-10T09:41:00.000Z";
const METADATA = `<!-- id=a created=${NOW} updated=${NOW} -->`;

const parse = (text) => Array.from(readExportEntries(text), ({ entry }) => buildEntryItem(entry, () => "new-id", NOW));
const buildNote = (text, cipher = null) => buildItem("a", { text, tags: ["one", "Two"], cipher }, NOW);

describe("formatExportText", () => {
    test("writes a header, the body and a metadata line, with separators between items", () => {
        const items = [buildNote("first\nsecond"), { ...buildNote("", CIPHER), id: "b", doneAt: NOW }];
        expect(formatExportText(items).split("\n")).toEqual([
            ...["# one Two", "first", "second", METADATA, "---"],
            ...["# one Two", `locked:${CIPHER}`, `<!-- id=b created=${NOW} updated=${NOW} done=${NOW} -->`, ""],
        ]);
    });

    test.each(["---", "--- \t", "\\---", "\\\\---", "locked:abc", METADATA])("escapes the body line %j", (line) => {
        expect(formatExportText([buildNote(line)]).split("\n")[1]).toBe(`\\${line}`);
    });

    test.each(["\\\\server\\share", "# comment", "----", " ---", "<!-- a comment -->"])("keeps the line %j", (line) => {
        expect(formatExportText([buildNote(line)]).split("\n")[1]).toBe(line);
    });
});

describe("readExportEntries", () => {
    test("returns any valid items exactly, with LF or CRLF line ends", () => {
        const property = fc.property(itemsArbitrary, fc.constantFrom("\n", "\r\n"), (items, lineEnd) => {
            expect(parse(formatExportText(items).replaceAll("\n", lineEnd))).toEqual(items);
        });
        fc.assert(property, { seed: 1, numRuns: 300 });
    });

    test.each([
        ["a byte order mark", `\uFEFF# one Two\nbody\n${METADATA}\n`],
        ["CR line ends", `# one Two\rbody\r${METADATA}\r`],
        ["blank lines around separators", `\n\n---\n\n# one Two\nbody\n${METADATA}\n\n---  \n\n`],
        ["no final line end", `# one Two\nbody\n${METADATA}`],
        ["hashtags and commas in the header", `#one, #Two ONE\nbody\n${METADATA}`],
        ["a timestamp to the minute", "# one Two\nbody\n<!-- id=a created=2027-01-10T09:41Z -->"],
        ["a timestamp with an offset", "# one Two\nbody\n<!--id=a updated=2027-01-10T11:41+02:00-->"],
    ])("accepts %s", (_, text) => {
        expect(parse(text)).toEqual([buildNote("body")]);
    });

    test("trims trailing blank lines only when there is no metadata line", () => {
        const items = parse(`# one\nbody \n\n \n---\n# one\nbody \n\n${METADATA}`);
        expect(items.map((item) => item.text)).toEqual(["body ", "body \n"]);
    });

    test("gives a repeated or invalid id a new one", () => {
        const items = parse(["a", "a", "…"].map((id) => `# one\nbody\n<!-- id=${id} -->`).join("\n---\n"));
        expect(items.map((item) => item.id)).toEqual(["a", "new-id", "new-id"]);
    });

    test.each([
        ["text after a metadata line", `# a\nbody\n${METADATA}\n\nstray`, "Line 5: This text comes after"],
        ["a missing header", "# a\nbody\n---\n\nbody", "Line 5: A note starts with “#”"],
        ["a note with no tag", "#\nbody", "Line 1: Add at least one tag"],
        ["a note with no text", "# a\n\n", "Line 1: This note has tags but no text."],
        ["a long tag", `# ${"x".repeat(65)}\nbody`, "Line 1: A tag can have up to 64 characters"],
        ["33 tags", `# ${[...Array(33).keys()].join(" ")}\nbody`, "Line 1: A note can have up to 32 tags"],
        ["a long text", `# a\n${"x".repeat(100_001)}`, "Line 1: A note can have up to 100,000 characters"],
        ["a damaged cipher", `# a\nlocked:${CIPHER.slice(0, 21)}`, "Line 2: This locked note is damaged"],
        ["text beside a cipher", `# a\nlocked:${CIPHER}\nmore`, "Line 2: A locked note is one “locked:” line"],
        ["a truncated metadata line", "# a\nbody\n<!-- id=a crea", "Line 3: This line is cut short"],
        ["an unknown field", "# a\nbody\n<!-- id=a update=1 -->", "Line 3: “update=1” is not one of"],
        ["an invalid date", "# a\nbody\n<!-- created=2027-02-30T10:00Z -->", "Line 3: “2027-02-30T10:00Z” is not"],
        ["a date past the limit", "# a\nbody\n<!-- updated=9999-01-01T10:00Z -->", "Line 3: “9999-01-01T10:00Z”"],
    ])("refuses %s with its line number", (_, text, cause) => {
        expect(() => parse(text)).toThrow(`Could not read this file\n${cause}`);
    });
});
