import { buildZip, getNonZeroCounts, importContent, importIntoEmptyStore } from "../support/import";
import { openTestStore, START_TIME } from "../support/store";
import { LINK, SAMPLE_FILES, SAVED_AT } from "./bookmark-samples";

function getExpectedDate({ isUndated, isLocalTime }) {
    return new Date(isUndated ? START_TIME : SAVED_AT.slice(0, isLocalTime ? -1 : undefined)).toISOString();
}

describe.each(SAMPLE_FILES)("sample $#, from $sourceName", (sample) => {
    const date = getExpectedDate(sample);
    const text = ["Title", LINK, sample.note].filter(Boolean).join("\n");

    test.each([
        ["as exported", sample.content],
        ["with a byte order mark and CRLF", `\uFEFF${sample.content.replaceAll("\n", "\r\n")}`],
    ])("gives its text, tags and date %s", async (_, content) => {
        const result = await importIntoEmptyStore(content);
        expect(result.file.sourceName).toBe(sample.sourceName);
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

describe("unread state", () => {
    test.each([
        ["Pocket HTML", `<title>Pocket Export</title><h1>Unread</h1><ul><li><a href="${LINK}">Title</a></li></ul>`],
        ["Pocket CSV", `title,url,time_added,tags,status\nTitle,${LINK},,,unread`],
        ["Instapaper CSV", `URL,Title,Selection,Folder\n${LINK},Title,,Unread`],
        ["Pinboard HTML", `<DL><DT><A HREF="${LINK}" TOREAD="1">Title</A></DL>`],
        ["Pinboard JSON", JSON.stringify([{ href: LINK, extended: "", toread: "yes" }])],
        ["wallabag", JSON.stringify([{ url: LINK, is_archived: false }])],
        ["GoodLinks", JSON.stringify([{ url: LINK, addedAt: 0, starred: false, readAt: null }])],
    ])("becomes a tag, from %s", async (_, content) => {
        expect((await importIntoEmptyStore(content)).items[0].tags).toEqual(["bookmarks", "unread"]);
    });

    test("ends with its section", async () => {
        const content = `<title>Pocket Export</title><h1>Unread</h1><ul></ul>
            <h1>Read Archive</h1><ul><li><a href="${LINK}">Title</a></li></ul>`;
        expect((await importIntoEmptyStore(content)).items[0].tags).toEqual(["bookmarks"]);
    });

    test("keeps its place among too many tags", async () => {
        const content = JSON.stringify([{ url: LINK, toread: "yes", tags: [...Array(40).keys()] }]);
        expect((await importIntoEmptyStore(content)).items[0].tags.slice(30)).toEqual(["30", "unread"]);
    });
});

describe("a Chromium profile", () => {
    const buildRoot = (path) => ({
        type: "folder",
        name: "Root",
        children: [{ type: "url", url: `https://e.com/${path}` }],
    });

    test("gives the bookmarks under Opera's custom_root", async () => {
        const roots = { bookmark_bar: buildRoot("bar"), custom_root: { speedDial: buildRoot("dial") } };
        const { items } = await importIntoEmptyStore(JSON.stringify({ roots }));
        expect(items).toMatchObject([
            { text: "https://e.com/bar" },
            { text: "https://e.com/dial", tags: ["bookmarks"] },
        ]);
    });

    test.each([
        ["Vivaldi", { trash: buildRoot("old") }],
        ["Opera", { custom_root: { trash: buildRoot("old") } }],
    ])("skips and counts the trash of %s", async (_, roots) => {
        const result = await importIntoEmptyStore(JSON.stringify({ roots: { ...roots, other: buildRoot("new") } }));
        expect(getNonZeroCounts(result)).toEqual({ addedCount: 1, trashedCount: 1 });
    });
});

describe("a list of links", () => {
    test("takes OneTab's titles, with any bars and commas in them", async () => {
        const { file, items } = await importIntoEmptyStore(
            "https://a.com | A | B, password, url\n\nchrome://flags/ | Flags\n",
        );
        expect(file.sourceName).toBe("OneTab");
        expect(items.map((item) => item.text)).toEqual([
            "A | B, password, url\nhttps://a.com",
            "Flags\nchrome://flags/",
        ]);
    });

    test("gives one bookmark for each line", async () => {
        const { items } = await importIntoEmptyStore("\uFEFFhttps://a.com/x,y\r\n  www.b.com\r\n");
        expect(items).toMatchObject([{ text: "https://a.com/x,y", tags: ["bookmarks"] }, { text: "www.b.com" }]);
    });

    test("is one note when a line starts with something else", async () => {
        const { items } = await importIntoEmptyStore("https://a.com\nread this later");
        expect(items).toMatchObject([{ text: "https://a.com\nread this later", tags: ["notes"] }]);
    });
});

describe("ZIP files", () => {
    const buildCsv = (path) => `title,url,time_added\n,https://e.com/${path},`;
    const buildJson = (path) => JSON.stringify([{ slug: "s", savedAt: SAVED_AT, url: `https://e.com/${path}` }]);
    const buildHtml = (path) => `<DL><DT><A HREF="https://e.com/${path}"></A></DL>`;
    const passwords = "Title,URL,Username,Password\nBank,https://bank.com,me,secret";
    const article = '<ul><li><a href="https://e.com/article">Link</a></ul>';

    test.each([
        [
            "Pocket",
            { "part_000000.csv": buildCsv(1), "part_000001.csv": buildCsv(2), "annotations/a.json": buildJson(0) },
            [1, 2],
        ],
        ["Safari", { "Signets.html": buildHtml(1), "Passwords.csv": passwords, "History.json": buildJson(0) }, [1]],
        [
            "Omnivore",
            { "metadata_0_to_1.json": buildJson(1), "metadata_1_to_2.json": buildJson(2), "a.html": buildHtml(0) },
            [1, 2],
        ],
        ["Matter", { "a.html": buildHtml(0), "export/_matter_history.csv": buildCsv(1) }, [1]],
        ["a web page beside a CSV file", { "readme.html": article, "links.csv": buildCsv(1) }, [1]],
        ["macOS", { "links.csv": buildCsv(1), "__MACOSX/._links.csv": buildCsv(0) }, [1]],
    ])("reads only the bookmark members of %s", async (_, members, paths) => {
        const { items } = await importIntoEmptyStore(buildZip(members));
        expect(items.map((item) => item.text)).toEqual(paths.map((path) => `https://e.com/${path}`));
    });

    test.each([
        ["only web pages", { "a.html": article, "b.html": article }, "It is a web page"],
        ["a spreadsheet's members", { "xl/workbook.xml": "<workbook/>" }, "save it as CSV"],
        ["one truncated member", { "a.csv": buildCsv(1), "b.csv": 'url\n"https://e' }, "cut short. (In “b.csv”.)"],
    ])("refuses a ZIP file with %s", async (_, members, cause) => {
        await expect(importIntoEmptyStore(buildZip(members))).rejects.toThrow(cause);
    });
});
