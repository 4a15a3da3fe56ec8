import { MAX_TEXT_LENGTH } from "@/models/item";

import { buildZip, getNonZeroCounts, importIntoEmptyStore, readFile, readTexts } from "../support/import";
import { buildKeepNote } from "./note-samples";

describe("Markdown", () => {
    const readNote = async (markdown) => (await readFile(markdown, "Trip.md")).entries[0];

    test("takes a first heading as the title, not as tags", async () => {
        expect(await readNote("# Summer trip\nBy train")).toMatchObject({
            text: "Summer trip\nBy train",
            tags: ["notes"],
        });
    });

    test.each([
        ["an empty file", "", "Trip"],
        ["text between two rules", "---\nJust words\n---\nMore", "Trip\n---\nJust words\n---\nMore"],
        ["other properties", "---\nsource: https://e.com\nlatitude: 1\n---\nText", "Trip\nText\nsource: https://e.com"],
    ])("keeps %s under the file's name", async (_, markdown, text) => {
        expect((await readNote(markdown)).text).toBe(text);
    });

    test.each(["[a, B]", "a, B", "a B", "#a #B", '"#a #B"'])("reads the property tags: %s", async (value) => {
        expect((await readNote(`---\nTags: ${value}\n---\n`)).tags).toEqual(["a", "b"]);
    });

    test("finds no tag in code, links, headings or numbers", async () => {
        const markdown = "Fix #12 `a #b` [c](e.com/#d) [[e#f]] #real/tag\n## Heading\n```\n#include\n```\n#last";
        expect((await readNote(markdown)).tags).toEqual(["real/tag", "last"]);
    });

    test("keeps both the name and another heading of a zipped file", async () => {
        expect(
            await readTexts(buildZip({ "2024-05-01.md": "# Plans", "A_B.md": "# A/B\nText", "List.txt": "Tent" })),
        ).toEqual(["2024-05-01\n# Plans", "A/B\nText", "List\nTent"]);
    });

    test("gives no tag for the directory that the archive is named after", async () => {
        const { entries } = await readFile(
            buildZip({ "Export/Work/A.md": "", "__MACOSX/Export/._A.md": "" }),
            "Export.zip",
        );
        expect(entries).toMatchObject([{ tags: ["work"] }]);
    });
});

describe("plain text", () => {
    test.each([
        ["a shell script", "#!/bin/sh\n# Deploys the site\nrsync -a site/ host:"],
        ["prose", "Dear diary,\nnothing here."],
        ["a checklist", "[ ] milk\n[x] eggs"],
        ["a list of words that name columns", "Bring:\npassport, password, keys\nname, address"],
        ["a line that names a column", "Address\n12 High Street"],
    ])("imports %s as one note", async (_, text) => {
        expect((await importIntoEmptyStore(text)).items).toMatchObject([{ text, tags: ["notes"] }]);
    });

    test("reads text that starts with a tag line as a hand-written export, and also offers it whole", async () => {
        const file = await readFile("# recipe soup\nLeeks");
        expect(file.entries).toMatchObject([{ text: "Leeks", tags: ["recipe", "soup"] }]);
        expect(file.asOneNote.entries).toMatchObject([{ text: "# recipe soup\nLeeks", tags: ["notes"] }]);
    });

    test("offers an invalid hand-written export as one note", async () => {
        const text = "# Title\nOne\n---\nTwo";
        await expect(readFile(text)).rejects.toMatchObject({
            explanation: expect.stringMatching(/^Line 4: A note starts with/),
            asOneNote: { entries: [{ text }] },
        });
    });
});

describe("a body over the limit", () => {
    test.each([
        ["lines", "0123456789\n".repeat(25_000).trimEnd()],
        ["one line of equal emoji", "😀".repeat(250_000)],
    ])("of %s continues in further notes, and loses nothing", async (_, body) => {
        const result = await importIntoEmptyStore(buildKeepNote({ title: "Log", textContent: body }));
        const texts = result.items.map((item) => item.text);
        expect(getNonZeroCounts(result)).toEqual({ addedCount: 3, splitCount: 1 });
        expect(texts.map((text) => text.slice(0, text.indexOf("\n")))).toEqual(["Log", "Log (part 2)", "Log (part 3)"]);
        expect(texts.map((text) => text.slice(text.indexOf("\n") + 1)).join("")).toBe(body);
    });

    test("starts only past the limit", async () => {
        expect(await readTexts("😀".repeat(MAX_TEXT_LENGTH))).toHaveLength(1);
    });
});
