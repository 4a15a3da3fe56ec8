import { readFileSync } from "node:fs";
import { join } from "node:path";

import { buildDesktopFile, EMPTY_EXPORT_ELEMENT } from "@/export/desktop-page";
import { detectExportKind, scanExportFile } from "@/export/export-reader";
import { UnreadableFileError } from "@/export/unreadable-file-error";
import { readImportFile } from "@/import/read-file";
import { buildItem } from "@/models/item";

import { formatExportText } from "../../dev/node/export-text";
import { CIPHER } from "../backup/arbitraries";
import { createMemoryFile } from "../support/memory-file";
import { readOutputFile } from "../support/read-output";

const NOW = "2027-01-10T09:41:00.000Z";
const FORMAT_1_TEXT = readFileSync(join(__dirname, "../fixtures/1.0.0/export.txt"), "utf8");
const PAGE_HEAD = `<!doctype html>\n<meta content="default-src 'none'">\n<title>Tagleaf</title>\n`;
const PAGE_HTML = `${PAGE_HEAD}<script>const empty = '${EMPTY_EXPORT_ELEMENT}';</script>\n${EMPTY_EXPORT_ELEMENT}\n</html>\n`;

const CONTENTS = [
    { text: 'Curry "hot"\nhttps://example.com/curry\n---more\n<!-- end --> of it\nC:\\new', cipher: null },
    { title: "Router", text: "", cipher: CIPHER },
    { text: "ต้มยำ 🎄 </script>", cipher: null },
];
const ITEMS = CONTENTS.map((content, index) => buildItem(`id${index}`, { ...content, tags: ["Ёлка"] }, NOW));
const EXPORT_TEXT = formatExportText(ITEMS);

const listBodies = (entries) => entries.map(({ text, cipher }) => cipher ?? text);

async function readContent(content) {
    const entries = [];
    const ending = await scanExportFile(createMemoryFile(content), (entry) => entries.push(entry));
    return { entries, ending };
}

function buildPage(text) {
    const exportFile = { name: "notes.txt", mimeType: "text/plain", writeContent: async (append) => append(text) };
    return readOutputFile(buildDesktopFile(PAGE_HTML, exportFile, 0));
}

/** Reads, as an import does, each start of `content` that is shorter than `endLength` bytes. A refusal has no entries. */
async function readTruncations(content, endLength, startLength = 1) {
    const results = [];
    for (let length = startLength; length < endLength; length += 1) {
        const result = await readImportFile(createMemoryFile(Buffer.from(content).subarray(0, length)), 0).catch(
            (error) => {
                expect(error).toBeInstanceOf(UnreadableFileError);
                return { ending: "refused", entries: [] };
            },
        );
        results.push(result);
    }
    return results;
}

describe("detectExportKind", () => {
    test.each([
        ["format 2", EXPORT_TEXT, "export"],
        ["format 2 with a byte order mark", `\uFEFF${EXPORT_TEXT}`, "export"],
        ["a file that ends inside its first line", "<!-- tagl", "export"],
        ["format 1", FORMAT_1_TEXT, "export"],
        ["format 1 with a long first note", `# a\n${"🎄".repeat(100_000)}\n<!-- id=a created=${NOW} -->`, "export"],
        ["the desktop page", PAGE_HTML, "desktopPage"],
        ["a note with no metadata", "# recipe\nSoup", "handWritten"],
        ["a bookmarks file named Tagleaf", "<!DOCTYPE html><title>Tagleaf</title><a href=x>", null],
        ["plain text", "Soup", null],
        ["an empty file", "", null],
    ])("recognizes %s", async (_, content, expectedKind) => {
        expect(await detectExportKind(createMemoryFile(content))).toBe(expectedKind);
    });
});

describe("a whole file", () => {
    test.each([
        ["format 2", EXPORT_TEXT, 3],
        ["format 2 with no final line end", EXPORT_TEXT.trimEnd(), 3],
        ["format 2 with a note typed at its end", `${EXPORT_TEXT}# a\ntyped`, 4],
        ["format 2 with no notes", formatExportText([]), 0],
        ["format 1", FORMAT_1_TEXT, 4],
        ["one hand-written note", "# a\ntyped", 1],
        ["hand-written notes among exported ones", `# a\ntyped\n---\n${FORMAT_1_TEXT}---\n# a\ntyped`, 6],
    ])("is complete: %s", async (_, content, expectedCount) => {
        const { ending, entries } = await readContent(content);
        expect([ending, entries.length]).toEqual(["complete", expectedCount]);
    });

    test("is refused when it is not UTF-8", async () => {
        await expect(readContent(Buffer.from("# a\nCafé noir", "latin1"))).rejects.toThrow("not UTF-8");
    });

    test("is read in small ranges, even at 213 MB", async () => {
        const thaiText = "ก".repeat(100_000);
        const block = Buffer.from(`# thai\n${thaiText}\n---\n`);
        const twoBlocks = Buffer.concat([block, block]);
        const byteCount = block.length * 710;
        let maxRangeLength = 0;
        async function readRange(offset, length) {
            maxRangeLength = Math.max(maxRangeLength, length);
            const start = offset % block.length;
            return twoBlocks.subarray(start, start + Math.min(length, byteCount - offset));
        }
        let wholeCount = 0;
        await scanExportFile({ name: "large", byteCount, readRange }, (entry) => {
            wholeCount += Number(entry.text === thaiText);
        });
        expect(wholeCount).toBe(710);
        expect(maxRangeLength).toBeLessThan(block.length);
    });
});

describe("a truncated export", () => {
    // Without its final line end, the file has lost nothing.
    const endLength = Buffer.byteLength(EXPORT_TEXT) - 1;

    test("is never complete, at any byte", async () => {
        const results = await readTruncations(EXPORT_TEXT, endLength);
        expect(new Set(results.map((result) => result.ending))).toEqual(new Set(["refused", "truncated"]));
    });

    test("gives only whole notes, at any byte", async () => {
        for (const { entries } of await readTruncations(EXPORT_TEXT, endLength)) {
            expect(listBodies(entries)).toEqual(listBodies(ITEMS.slice(0, entries.length)));
        }
    });

    test("gives every note whose metadata line is whole, at any byte", async () => {
        const results = await readTruncations(EXPORT_TEXT, endLength);
        const expectedCounts = results.map((_, index) => {
            const text = Buffer.from(EXPORT_TEXT).toString("utf8", 0, index + 1);
            return text.match(/revisions=\S+ -->/g)?.length ?? 0;
        });
        expect(results.map((result) => result.entries.length)).toEqual(expectedCounts);
    });

    test.each(["<!-- tagl", EXPORT_TEXT.slice(0, 40)])(
        "with no whole note is refused as cut short: %j",
        async (text) => {
            await expect(readImportFile(createMemoryFile(text), 0)).rejects.toThrow("It is cut short");
        },
    );

    test("of format 1 is possibly truncated when only its last note has no metadata", async () => {
        const { ending, entries } = await readContent(FORMAT_1_TEXT.slice(0, FORMAT_1_TEXT.indexOf("ample.com")));
        expect([ending, entries.length]).toEqual(["possiblyTruncated", 4]);
    });

    test.each([
        ["a metadata line", Buffer.from(FORMAT_1_TEXT).subarray(0, -20)],
        ["a character", Buffer.from(FORMAT_1_TEXT).subarray(0, Buffer.from(FORMAT_1_TEXT).indexOf("é") + 1)],
    ])("of format 1 gives its whole notes when it ends inside %s", async (_, bytes) => {
        const { ending, entries } = await readContent(bytes);
        expect([ending, entries.length]).toEqual(["truncated", 3]);
    });
});

describe("the desktop page", () => {
    test("gives the notes of its export", async () => {
        expect(await readContent(await buildPage(EXPORT_TEXT))).toEqual(await readContent(EXPORT_TEXT));
    });

    test("gives its notes wherever a chunk of the file ends", async () => {
        const page = await buildPage(EXPORT_TEXT);
        for (let shift = 1; shift < page.length; shift += 3) {
            const paddedPage = page.replace(PAGE_HEAD, PAGE_HEAD + " ".repeat(64 * 1024 - PAGE_HEAD.length - shift));
            expect(listBodies((await readContent(paddedPage)).entries)).toEqual(listBodies(ITEMS));
        }
    });

    describe("of version 1.0.0", () => {
        const json = JSON.stringify(FORMAT_1_TEXT).replaceAll("<", "\\u003c");
        const page = `${PAGE_HEAD}<script id="embedded-export" type="application/json">${json}</script>\n</html>\n`;

        test("gives the notes of its export", async () => {
            expect(await readContent(page)).toEqual(await readContent(FORMAT_1_TEXT));
        });

        test("is never complete when it is cut inside its notes", async () => {
            const results = await readTruncations(page, Buffer.from(page).indexOf("</script>"), PAGE_HEAD.length);
            expect(new Set(results.map((result) => result.ending))).toEqual(new Set(["refused", "truncated"]));
        });
    });

    test.each([
        ["has no notes", PAGE_HTML, "no notes inside"],
        ["ends before its notes", PAGE_HEAD, "It is cut short"],
    ])("is refused when it %s", async (_, page, expectedCause) => {
        await expect(readContent(page)).rejects.toThrow(expectedCause);
    });

    test("is refused when its notes are damaged", async () => {
        const page = (await buildPage(EXPORT_TEXT)).replace("Curry", "\\Curry");
        await expect(readContent(page)).rejects.toThrow("damaged");
    });
});

test("a note that version 1.0.0 dated past 2199 reads with the last accepted time", async () => {
    const text = "# far\nFuture\n<!-- id=a created=2027-01-10T09:41:00.000Z updated=2200-01-01T00:00:00.001Z -->\n";

    const { entries } = await readContent(text);

    expect(entries).toMatchObject([{ updatedAt: "2199-12-31T23:59:59.999Z" }]);
});
