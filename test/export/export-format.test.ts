import * as fc from "fast-check";

import { buildEntryItem } from "@/export/export-entry";
import { ExportParser } from "@/export/export-parser";
import { buildItem } from "@/models/item";

import { formatExportText } from "../../dev/node/export-text";
import { CIPHER, itemsArbitrary } from "../backup/arbitraries";
import { parseExportEntries } from "../support/parse-export";

const NOW = "2027-01-10T09:41:00.000Z";
const METADATA = `<!-- id=a created=${NOW} updated=${NOW} -->`;
const FIRST_LINE = "<!-- tagleaf format=2 -->";
const END_LINE = "<!-- end -->";

const buildEntry = (entry) => buildEntryItem(entry, () => "new-id", NOW);
const parseItems = (text) => parseExportEntries(text).map(buildEntry);
const parseTexts = (text) => parseItems(text).map((item) => item.text);
const buildNote = (text) => buildItem("a", { text, tags: ["one", "Two"], cipher: null }, NOW);
const formatFirstBodyLine = (item) => formatExportText([item]).split("\n")[2];

describe("formatExportText", () => {
    test("writes the first line, the notes with separators between them, and the end line", () => {
        const lockedItem = {
            ...buildItem("b", { title: "Router", text: "", tags: ["wifi"], cipher: CIPHER }, NOW),
            doneAt: NOW,
            doneChangedAt: NOW,
            revisions: ["r2", "r1"],
            tagChanges: [
                { name: "a-->%", isPresent: false, changedAt: NOW },
                { name: "wifi", isPresent: true, changedAt: NOW },
            ],
        };
        const text = formatExportText([{ ...buildNote("first\nsecond"), revisions: ["r0"] }, lockedItem]);
        expect(text).toBe(`<!-- tagleaf format=2 -->
# one Two
first
second
<!-- id=a created=${NOW} updated=${NOW} revisions=r0 -->
---
# wifi
Router
locked:${CIPHER}
<!-- id=b created=${NOW} updated=${NOW} done=${NOW} doneChanged=${NOW} revisions=r2,r1 tagChanges=-a--%3E%25@${NOW},+wifi@${NOW} -->
<!-- end -->
`);
    });

    test.each(["---", "--- \t", "\\---", "\\\\---", "locked:abc", METADATA, END_LINE, `${END_LINE} more`])(
        "escapes the body line %j",
        (line) => {
            expect(formatFirstBodyLine(buildNote(line))).toBe(`\\${line}`);
        },
    );

    test.each(["\\\\server\\share", "# comment", "----", " ---", "<!-- a comment -->", FIRST_LINE])(
        "keeps the body line %j",
        (line) => {
            expect(formatFirstBodyLine(buildNote(line))).toBe(line);
        },
    );
});

describe("reading an export", () => {
    test("returns any valid items exactly, with LF or CRLF line ends", () => {
        const property = fc.property(itemsArbitrary, fc.constantFrom("\n", "\r\n"), (items, lineEnd) => {
            expect(parseItems(formatExportText(items).replaceAll("\n", lineEnd))).toEqual(items);
        });
        fc.assert(property, { seed: 1, numRuns: 300 });
    });

    test("joins a CRLF that is split between two chunks", () => {
        const texts = [];
        const parser = new ExportParser((entry) => texts.push(entry.text));
        ["# a\r\nfirst\r", "", "\nsecond"].forEach((chunk) => parser.pushText(chunk));
        parser.finish();
        expect(texts).toEqual(["first\nsecond"]);
    });

    test.each([
        ["after a separator", "---\n# b\ntyped"],
        ["with no separator", "\n# b\ntyped\n"],
    ])("reads a note that is typed after the end line, %s", (_, addition) => {
        expect(parseTexts(formatExportText([buildNote("body")]) + addition)).toEqual(["body", "typed"]);
    });

    test("reads a note with no metadata that is typed before the end line", () => {
        expect(parseTexts(`${FIRST_LINE}\n# b\ntyped\n\n${END_LINE}\n`)).toEqual(["typed"]);
    });

    test("reads two exports that were joined", () => {
        const text = formatExportText([buildNote("first")]) + formatExportText([buildNote("second")]);
        expect(parseTexts(text)).toEqual(["first", "second"]);
    });

    test("keeps the end lines in a body of format 1, where they had no meaning", () => {
        const body = `${END_LINE}\n\\${END_LINE}`;
        expect(parseTexts(`# a\n${body}\n${METADATA}\n`)).toEqual([body]);
    });

    test("gives a note of format 1 the tags that a migrated database has", () => {
        expect(parseItems(`# \u200B\nbody\n${METADATA}`)[0].tags).toEqual(["untagged"]);
    });

    test("puts tag changes in key order", () => {
        const [{ tagChanges }] = parseItems(`# a\nbody\n<!-- id=a tagChanges=-b@${NOW},+a@${NOW} -->`);
        expect(tagChanges.map((change) => change.name)).toEqual(["a", "b"]);
    });

    test("refuses a later format", () => {
        expect(() => parseItems("<!-- tagleaf format=3 -->\n")).toThrow("newer version of Tagleaf");
    });

    test.each([
        ["a byte order mark", `\uFEFF# one Two\nbody\n${METADATA}\n`],
        ["CR line ends", `# one Two\rbody\r${METADATA}\r`],
        ["blank lines around separators", `\n\n---\n\n# one Two\nbody\n${METADATA}\n\n---  \n\n`],
        ["an end line with no first line", `# one Two\nbody\n${METADATA}\n${END_LINE}`],
        ["a field with no value", `# one Two\nbody\n<!-- id=a created=${NOW} done= -->`],
        ["no final line end", `# one Two\nbody\n${METADATA}`],
        ["hashtags and commas in the header", `#one, #Two ONE\nbody\n${METADATA}`],
        ["a timestamp to the minute", "# one Two\nbody\n<!-- id=a created=2027-01-10T09:41Z -->"],
        ["a timestamp with an offset", "# one Two\nbody\n<!--id=a updated=2027-01-10T11:41+02:00-->"],
    ])("accepts %s", (_, text) => {
        expect(parseItems(text)).toEqual([buildNote("body")]);
    });

    test("trims trailing blank lines only when there is no metadata line", () => {
        const items = parseItems(`# one\nbody \n\n \n---\n# one\nbody \n\n${METADATA}`);
        expect(items.map((item) => item.text)).toEqual(["body ", "body \n"]);
    });

    test("gives a repeated or invalid id a new one", () => {
        const items = parseItems(["a", "a", "…"].map((id) => `# one\nbody\n<!-- id=${id} -->`).join("\n---\n"));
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
        ["a truncated metadata line", "# a\nbody\n<!-- id=a crea\n", "Line 3: This line is cut short"],
        ["two title lines", `# a\none\ntwo\nlocked:${CIPHER}`, "Line 4: A locked note is one “locked:” line"],
        ["a long title", `# a\n${"x".repeat(101)}\nlocked:${CIPHER}`, "Line 1: A title can have up to 100"],
        ["text on the end line", `${FIRST_LINE}\n${END_LINE} # a\n`, "Line 2: This text comes after “<!-- end -->”"],
        ["an invalid revision", "# a\nbody\n<!-- id=a revisions=a,,b -->", "Line 3: “a,,b” is not a list"],
        ["51 revisions", `# a\nbody\n<!-- id=a revisions=${"a,".repeat(50)}a -->`, "Line 3: “a,a,"],
        ["an invalid tag change", "# a\nbody\n<!-- id=a tagChanges=work -->", "Line 3: “work” is not a tag change"],
        ["an unknown field", "# a\nbody\n<!-- id=a update=1 -->", "Line 3: “update=1” is not one of"],
        ["an invalid date", "# a\nbody\n<!-- created=2027-02-30T10:00Z -->", "Line 3: “2027-02-30T10:00Z” is not"],
        ["a date past the limit", "# a\nbody\n<!-- updated=9999-01-01T10:00Z -->", "Line 3: “9999-01-01T10:00Z”"],
    ])("refuses %s with its line number", (_, text, cause) => {
        expect(() => parseItems(text)).toThrow(`Could not read this file\n${cause}`);
    });
});
