import * as fc from "fast-check";
import { strToU8, zipSync } from "fflate";

import { formatExportText } from "@/backup/export-writer";
import { previewImport } from "@/backup/import-preview";
import { MAX_BOOKMARK_BYTE_COUNT, MAX_EXPORT_BYTE_COUNT } from "@/bookmarks/limits";
import { UnreadableFileError } from "@/bookmarks/unreadable-file-error";
import { validateContent } from "@/models/item";
import { parseTags } from "@/models/tags";
import { normalizeText } from "@/models/text";

import { itemsArbitrary } from "../backup/arbitraries";
import { buildLinksCsv, buildNetscapeFile, pickContent } from "../support/import";
import { openTestStore } from "../support/store";
import { SAMPLE_FILES } from "./bookmark-samples";

const ENTRY = '<DT><A HREF="https://e.com">Title</A>';
const ZIP = zipSync({ "links.csv": strToU8(buildLinksCsv(100)) }, { mtime: "2027-01-01" });

let store;

beforeAll(async () => {
    store = await openTestStore();
});
afterAll(() => store.close());

const preview = (content) => previewImport(store, pickContent(content));
const nestDirectories = (depth) =>
    buildNetscapeFile("<DT><H3>A</H3><DL>".repeat(depth) + ENTRY + "</DL>".repeat(depth));

/** Builds a ZIP file whose directory declares `byteCount` as the unpacked size of its member. */
function declareZipSize(byteCount) {
    const bytes = Buffer.from(zipSync({ "links.csv": strToU8(buildLinksCsv(100)) }, { level: 0 }));
    bytes.writeUInt32LE(byteCount, bytes.lastIndexOf("PK\x01\x02") + 24);
    return bytes;
}

test.each([
    ["an empty file", " \n", "It is empty."],
    ["Windows-1252", Buffer.from("url,title\ne.com,Café", "latin1"), "It is not UTF-8 text."],
    ["UTF-16", Buffer.from("\uFEFFurl\ne.com", "utf16le"), "It is not UTF-8 text."],
    ["a compressed Firefox backup", "mozLz40\0data", "It is a compressed Firefox backup."],
    ["prose", "Dear diary,\nnothing here.", "It has no link column."],
    ["a header with no rows", "title,url\n", "It has no bookmarks."],
    ["a password column", "Title,URL,Username,Password\nBank,bank.com,me,secret", "It has a password column"],
    ["a password file with no link column", "name;login_uri;login_password\na;b;c", "It has a password column"],
    ["a JSON password file", '[{"url":"bank.com","password":"secret"}]', "It has a password column"],
    ["an unclosed CSV quote", 'url,title\na.com,A\nb.com,"B', "Line 3: A quotation mark is never closed."],
    ["a quote that spans rows", 'title,url\n"A,a.com\n"B",b.com', "Line 2: A quotation mark is not closed"],
    ["an ambiguous date", "url,date\ne.com,01/02/2024", "The date “01/02/2024” could have its day or its month"],
    ["a web page", '<html><ul><li><a href="/about">About</a></ul></html>', "It is a web page"],
    ["HTML with an open list", `<DL><p>${ENTRY}\n`, "It is cut short."],
    ["HTML that ends in a tag", `${ENTRY}<DT><A HREF="htt`, "It is cut short."],
    ["JSON that ends in a string", '[{"url":"https://e', "It is cut short."],
    ["JSON that ends after a value", '[{"url":"e.com"}', "It is cut short."],
    ["invalid JSON", '[\n{"url":"e.com"},\n]', "Line 3: This is not valid JSON."],
    ["other JSON", '{"name":"package"}', "It is JSON, but has no list of bookmarks"],
    ["101 nested directories", nestDirectories(101), "It is nested over 100 levels deep."],
    ["101 nested arrays", "[".repeat(101) + "]".repeat(101), "It is nested over 100 levels deep."],
    ["a parent cycle", '{"collections":[{"id":1,"parentId":1,"links":[]}]}', "It is nested over 100 levels deep."],
    ["a truncated ZIP file", ZIP.subarray(0, 100), "This ZIP file is cut short"],
    ["a ZIP member larger than declared", declareZipSize(10), "This ZIP file is cut short, damaged"],
    ["a ZIP member over the limit", declareZipSize(MAX_BOOKMARK_BYTE_COUNT + 1), "It is too large."],
])("refuses %s", async (_, content, cause) => {
    await expect(preview(content)).rejects.toThrow(`Could not read this file\n${cause}`);
});

test("accepts 100 nested directories", async () => {
    expect((await preview(nestDirectories(100))).changeCount).toBe(1);
});

test("refuses a file over the export limit without reading it", async () => {
    const file = { ...pickContent(""), byteCount: MAX_EXPORT_BYTE_COUNT + 1, readBytes: jest.fn() };
    await expect(previewImport(store, file)).rejects.toThrow("It is too large.");
    expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
    ["refuses bookmarks over 100 MB before decoding them", "<DL>", "It is too large."],
    ["goes on to decode an export file over 100 MB", "# tag", "It is not UTF-8 text."],
])("%s", async (_, start, cause) => {
    const bytes = new Uint8Array(MAX_BOOKMARK_BYTE_COUNT + 1);
    bytes.set([...strToU8(start), 0xff]);
    await expect(preview(bytes)).rejects.toThrow(cause);
});

test("refuses a file that cannot be read from storage", async () => {
    const file = { ...pickContent(""), readBytes: () => Promise.reject(new Error("Permission denied")) };
    await expect(previewImport(store, file)).rejects.toThrow(/^Could not read this file\n.*Permission denied/);
});

test("a mutated file gives valid entries or a refusal", async () => {
    const exportText = formatExportText(fc.sample(itemsArbitrary, { seed: 4, numRuns: 3 }).flat());
    const files = [
        ZIP,
        ZIP,
        ...[exportText, ...SAMPLE_FILES.map((sample) => sample.content)].map((text) => strToU8(text)),
    ];
    const insertionArbitrary = fc.oneof(
        fc.constantFrom(...'"<>[]{},;:\\\n\r\0#', "null", "\\ud800", "</DL>", "---\n").map((text) => strToU8(text)),
        fc.uint8Array({ maxLength: 3 }),
    );
    const mutationArbitrary = fc.tuple(fc.nat(), fc.constantFrom(0, 1, 3, 20), insertionArbitrary);
    const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 });

    const property = fc.asyncProperty(fc.constantFrom(...files), mutationsArbitrary, async (file, mutations) => {
        const bytes = [...file];
        for (const [position, deleteCount, insertion] of mutations) {
            bytes.splice(position % bytes.length, deleteCount, ...insertion);
        }
        const result = await preview(Uint8Array.from(bytes)).catch((error) => {
            expect(error).toBeInstanceOf(UnreadableFileError);
            return { entries: [] };
        });
        for (const entry of result.entries) {
            validateContent(entry);
            expect(normalizeText(entry.text)).toBe(entry.text);
            expect(parseTags(entry.tags.join(" "))).toEqual(entry.tags);
        }
    });
    await fc.assert(property, { seed: 5, numRuns: 3000 });
});
