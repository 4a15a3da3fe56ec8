import * as fc from "fast-check";
import { gzipSync, strToU8 } from "fflate";

import { UnreadableFileError } from "@/export/unreadable-file-error";
import { MAX_BYTE_COUNT, MAX_ENTRY_COUNT } from "@/import/limits";
import { readImportFile } from "@/import/read-file";
import { getTextValidationError, getTitleValidationError } from "@/models/item";
import { getTagsValidationError, parseTags } from "@/models/tags";
import { normalizeText } from "@/models/text";

import { buildLinksCsv, buildNetscapeFile, buildZip, readFile } from "../support/import";
import { createMemoryFile } from "../support/memory-file";
import { START_TIME } from "../support/store";
import { SAMPLE_FILES } from "./bookmark-samples";
import { NOTE_SAMPLES } from "./note-samples";
import { PASSWORD_SAMPLES } from "./password-samples";

const ENTRY = '<DT><A HREF="https://e.com">Title</A>';
const ZIP = buildZip({ "links.csv": buildLinksCsv(100) });

const encodeLatin1 = (text) => Buffer.from(text, "latin1");
const nestDirectories = (depth) =>
    buildNetscapeFile("<DT><H3>A</H3><DL>".repeat(depth) + ENTRY + "</DL>".repeat(depth));

/** Builds a ZIP file whose directory entry holds the 32-bit `value` at `fieldOffset`. */
function alterZipEntry(fieldOffset, value) {
    const bytes = Buffer.from(ZIP);
    bytes.writeUInt32LE(value, bytes.lastIndexOf("PK\x01\x02") + fieldOffset);
    return bytes;
}

const declareZipSize = (byteCount) => alterZipEntry(24, byteCount);

test.each([
    ["an empty file", " \n", "It is empty."],
    ["Windows-1252", encodeLatin1("url,title\ne.com,Café"), "It is not UTF-8 text."],
    ["UTF-16", Buffer.from("\uFEFFurl\ne.com", "utf16le"), "It is not UTF-8 text."],
    ["UTF-16 with no byte order mark", Buffer.from("url\ne.com", "utf16le"), "It is not UTF-8 text."],
    ["a JPEG photo", encodeLatin1("\xFF\xD8\xFF\xE0\0\x10JFIF"), "It is a photo"],
    ["a HEIC photo", encodeLatin1("\0\0\0\x18ftypheic"), "It is a photo"],
    ["a PDF", encodeLatin1("%PDF-1.7\n%\xE2\xE3"), "It is a PDF document"],
    ["a .tgz archive", gzipSync(strToU8("notes")), "It is an archive that Tagleaf cannot unpack. Export it as a .zip"],
    ["a compressed Firefox backup", "mozLz40\0data", "It is a compressed Firefox backup."],
    ["a table with no link column", "name,price\ntea,3", "It has no link column."],
    ["a header with no rows", "title,url\n", "It has no bookmarks."],
    ["a CSV file cut in mid-row", "title,url,tags\nA,https://a.com,x\nB,https://b.c", "Line 3: It is cut short"],
    ["a password file cut in mid-row", "url,username,password,totp\na.com,me,hunt", "Line 2: It is cut short"],
    ["an unclosed CSV quote", 'url,title\na.com,A\nb.com,"B', "Line 3: A quotation mark is never closed."],
    ["a quote that spans rows", 'title,url\n"A,a.com\n"B",b.com', "Line 2: A quotation mark is not closed"],
    ["a row of 20,000 cells", `url,title\n${",".repeat(20_000)}`, "It has an entry with over 16,384 fields."],
    ["an ambiguous date", "url,date\ne.com,01/02/2024", "The date “01/02/2024” could have its day or its month"],
    ["a web page", '<html><ul><li><a href="/about">About</a></ul></html>', "It is a web page"],
    ["HTML with an open list", `<DL><p>${ENTRY}\n`, "It is cut short."],
    ["HTML that ends in a tag", `${ENTRY}<DT><A HREF="htt`, "It is cut short."],
    ["an Evernote file with no end", "<en-export><note><title>A</title></note>", "It is cut short."],
    ["an AIS file that ends in a document", "B|blobs/a.txt|99\nshort", "It is cut short."],
    ["JSON that ends in a string", '[{"url":"https://e', "It is cut short."],
    ["JSON that ends after a value", '[{"url":"e.com"}', "It is cut short."],
    ["JSON with a trailing comma", '[\n{"url":"e.com"},\n]', "It is not valid JSON."],
    ["JSON with the number 007", '[{"url":"e.com","id":007}]', "It is not valid JSON."],
    ["JSON under a // comment", '// links\n[{"url":"e.com"}]', "Line 1: This is a comment"],
    ["JSON under a # comment", '# links\n[{"url":"e.com"}]', "Line 1: This is a comment"],
    ["JSON with a comment inside", '[\n  /* links */\n{"url":"e.com"}]', "Line 2: This is a comment"],
    ["other JSON", '{"name":"package"}', "It is JSON, but has no list"],
    ["an encrypted Bitwarden export", '{"encrypted":true,"items":[{"type":1}]}', "It is an encrypted Bitwarden export"],
    ["a password-protected Bitwarden export", '{"encrypted":true,"data":"2.x"}', "It is an encrypted Bitwarden export"],
    ["an encrypted Standard Notes backup", '{"keyParams":{},"items":[]}', "It is an encrypted Standard Notes export"],
    ["an encrypted Proton Pass export", buildZip({ "Proton Pass/data.pgp": "x" }), "It is an encrypted Proton Pass"],
    ["a KeePass database", encodeLatin1("\x03\xD9\xA2\x9A\x67\xFB\x4B\xB5"), "It is an encrypted KeePass database"],
    ["a 1PUX export", buildZip({ "export.data": "{}" }), "It is a 1Password 1PUX export"],
    ["101 nested directories", nestDirectories(101), "It is nested over 100 levels deep."],
    ["101 nested arrays", `[{"url":"e.com","tags":${"[".repeat(102)}${"]".repeat(102)}}]`, "It is nested over 100"],
    ["102 nested XML elements", `<xbel>${"<folder>".repeat(102)}`, "It is nested over 100 levels deep."],
    ["a parent cycle", '{"collections":[{"id":1,"parentId":1,"links":[]}]}', "It is nested over 100 levels deep."],
    ["an empty ZIP file", buildZip({}), "This ZIP file has no notes"],
    ["a truncated ZIP file", ZIP.subarray(0, 100), "This ZIP file is cut short"],
    ["a ZIP file with a password", alterZipEntry(8, 0x80001), "This ZIP file is protected by a password."],
    ["a ZIP member larger than declared", declareZipSize(10), "This ZIP file is cut short or damaged"],
    ["a ZIP member smaller than declared", declareZipSize(1_000_000), "This ZIP file is cut short or damaged"],
    ["a ZIP member over the limit", declareZipSize(MAX_BYTE_COUNT + 1), "It is too large."],
    ["one entry over the limit", `[${"{},".repeat(MAX_ENTRY_COUNT)}{}]`, "It has too many entries."],
    [
        "too many typed notes in an export",
        `<!-- tagleaf format=2 -->\n${"# a\nb\n---\n".repeat(MAX_ENTRY_COUNT + 1)}`,
        "It has too many",
    ],
    ["a truncated export with no complete note", "<!-- tagleaf format=2 -->\n# a\nb", "It is cut short."],
    ["too many links in a list", "www.a\n".repeat(MAX_ENTRY_COUNT + 1), "It has too many entries."],
])("refuses %s", async (_, content, cause) => {
    await expect(readFile(content)).rejects.toThrow(`Could not read this file\n${cause}`);
});

test("refuses a file named .csv whose one column holds no link", async () => {
    await expect(readFile("name\ntea", "list.csv")).rejects.toThrow("It has no link column.");
});

test("refuses 30 MB of empty JSON objects without parsing them", async () => {
    const parse = jest.spyOn(JSON, "parse");
    await expect(readFile(`[${"{},".repeat(10_000_000)}{}]`)).rejects.toThrow("One import takes up to 250,000.");
    expect(parse).not.toHaveBeenCalled();
    parse.mockRestore();
});

test("quotes nothing of an invalid JSON file, which can hold passwords", async () => {
    const error = await readFile('[{"password":hunter2}]').catch((rejection) => rejection);
    expect(error.explanation).toBe("It is not valid JSON. It may have been edited or cut short. Export it again.");
});

test("accepts 100 nested directories", async () => {
    expect((await readFile(nestDirectories(100))).entries).toHaveLength(1);
});

test("accepts a short last row when an earlier row is as short", async () => {
    expect((await readFile("url,title,tags\na.com,A\nb.com,B")).entries).toHaveLength(2);
});

test("refuses a file over the size limit after reading only its start", async () => {
    const file = { ...createMemoryFile("<DL>"), byteCount: MAX_BYTE_COUNT + 1 };
    const readRange = jest.spyOn(file, "readRange");
    await expect(readImportFile(file, START_TIME)).rejects.toThrow("It is too large.");
    expect(Math.max(...readRange.mock.calls.map(([, byteCount]) => byteCount))).toBeLessThan(1_000_000);
});

test("refuses a file that cannot be read from storage", async () => {
    const file = { ...createMemoryFile(""), readRange: () => Promise.reject(new Error("Permission denied")) };
    await expect(readImportFile(file, START_TIME)).rejects.toThrow(/^Could not read this file\n.*Permission denied/);
});

test("a mutated file gives valid entries or a refusal that names a cause", async () => {
    const samples = [{ content: ZIP }, ...SAMPLE_FILES, ...NOTE_SAMPLES, ...PASSWORD_SAMPLES];
    const insertionArbitrary = fc.oneof(
        fc.constantFrom(...'"<>[]{},;:|\\\n\r\0#', "null", "\\ud800", "</DL>", "---\n").map((text) => strToU8(text)),
        fc.uint8Array({ maxLength: 3 }),
    );
    const mutationArbitrary = fc.tuple(fc.nat(), fc.constantFrom(0, 1, 3, 20), insertionArbitrary);
    const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 });

    const property = fc.asyncProperty(fc.constantFrom(...samples), mutationsArbitrary, async (sample, mutations) => {
        const bytes = [...Buffer.from(sample.content)];
        for (const [index, deleteCount, insertion] of mutations) {
            bytes.splice(index % bytes.length, deleteCount, ...insertion);
        }
        const { entries } = await readFile(Uint8Array.from(bytes), sample.fileName).catch((error) => {
            expect(error).toBeInstanceOf(UnreadableFileError);
            expect(error.explanation).not.toMatch(/^Something went wrong/);
            return { entries: [] };
        });
        for (const { title, text, tags } of entries) {
            expect(
                getTextValidationError(text) ?? getTitleValidationError(title) ?? getTagsValidationError(tags),
            ).toBeNull();
            expect(normalizeText(text)).toBe(text);
            expect(parseTags(tags.join(" "))).toEqual(tags);
        }
    });
    await fc.assert(property, { seed: 5, numRuns: 3000 });
});
