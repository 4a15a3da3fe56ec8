import { strToU8, zipSync } from "fflate";

import { getNonZeroCounts, importContent, importIntoEmptyStore } from "../support/import";
import { openTestStore, START_TIME } from "../support/store";
import { LINK, SAMPLE_FILES, SAVED_AT } from "./bookmark-samples";

function getExpectedDate({ isUndated, isLocalTime }) {
    return new Date(isUndated ? START_TIME : SAVED_AT.slice(0, isLocalTime ? -1 : undefined)).toISOString();
}

function buildZip(members) {
    return zipSync(Object.fromEntries(Object.entries(members).map(([name, text]) => [name, strToU8(text)])));
}

describe.each(SAMPLE_FILES)("sample $#, from $sourceName", (sample) => {
    const date = getExpectedDate(sample);
    const text = ["Title", LINK, sample.note].filter(Boolean).join("\n");

    test.each([
        ["as exported", sample.content],
        ["with a byte order mark and CRLF", `\uFEFF${sample.content.replaceAll("\n", "\r\n")}`],
    ])("gives its text, tags and date %s", async (_, content) => {
        const result = await importIntoEmptyStore(content);
        expect(result.sourceName).toBe(sample.sourceName);
        expect(getNonZeroCounts(result)).toEqual({ addedCount: 1 });
        expect(result.items).toMatchObject([{ text, tags: sample.tags, createdAt: date, updatedAt: date }]);
    });

    test("adds nothing on a second import", async () => {
        const store = await openTestStore();
        await importContent(store, sample.content);
        expect(getNonZeroCounts(await importContent(store, sample.content))).toEqual({ duplicateCount: 1 });
        await store.close();
    });
});

describe("ZIP files", () => {
    const csv = (path) => `title,url,time_added\n,https://e.com/${path},`;
    const json = (path) => JSON.stringify([{ slug: "s", savedAt: SAVED_AT, url: `https://e.com/${path}` }]);
    const html = (path) => `<DL><DT><A HREF="https://e.com/${path}"></A></DL>`;
    const passwords = "Title,URL,Username,Password\nBank,https://bank.com,me,secret";
    const article = '<ul><li><a href="https://e.com/article">Link</a></ul>';

    test.each([
        ["Pocket", { "part_000000.csv": csv(1), "part_000001.csv": csv(2), "annotations/a.json": json(0) }, [1, 2]],
        ["Safari", { "Signets.html": html(1), "Passwords.csv": passwords, "History.json": json(0) }, [1]],
        ["Omnivore", { "metadata_0_to_1.json": json(1), "metadata_1_to_2.json": json(2), "a.html": html(0) }, [1, 2]],
        ["Matter", { "a.html": html(0), "export/_matter_history.csv": csv(1) }, [1]],
        ["a web page beside a CSV file", { "readme.html": article, "links.csv": csv(1) }, [1]],
        ["macOS", { "links.csv": csv(1), "__MACOSX/._links.csv": csv(0) }, [1]],
    ])("reads only the bookmark members of %s", async (_, members, paths) => {
        const { items } = await importIntoEmptyStore(buildZip(members));
        expect(items.map((item) => item.text)).toEqual(paths.map((path) => `https://e.com/${path}`));
    });

    test.each([
        ["only passwords", { "Passwords.csv": passwords }, "It has a password column"],
        ["a spreadsheet's members", { "xl/workbook.xml": "<workbook/>" }, "save it as CSV"],
        ["one truncated member", { "a.csv": csv(1), "b.csv": 'url\n"https://e' }, "cut short"],
    ])("refuses a ZIP file with %s", async (_, members, cause) => {
        await expect(importIntoEmptyStore(buildZip(members))).rejects.toThrow(cause);
    });
});
