import { parseSourceDate } from "@/import/readers/dates";
import { CHUNK_LENGTH } from "@/import/readers/text";

import { buildNetscapeFile, getNonZeroCounts, importIntoEmptyStore } from "../support/import";
import { START_TIME } from "../support/store";

const NEXT_ENTRY = '<DT><A HREF="https://next.com">Next</A>';

const importTexts = async (content) => (await importIntoEmptyStore(content)).items.map((item) => item.text);
const importRecords = (...records) => importIntoEmptyStore(JSON.stringify(records));

describe("HTML", () => {
    const UNESCAPED_TEXTS = ["<script>", "<title>", "<textarea>", "<!-- x", "Vec<T>", "a < b", '<a href="x', "<svg>"];

    test.each([...UNESCAPED_TEXTS, "<dl>", "</dl>", "<dd>", "<a>", "<li>", "<b>"])(
        "keeps an unescaped %s in a title, and the entries after it",
        async (text) => {
            const body = `<DT><H3>Dev</H3><DL><p>\n<DT><A HREF="https://e.com">The ${text} tag</A>\n${NEXT_ENTRY}\n</DL>`;
            expect((await importIntoEmptyStore(buildNetscapeFile(body))).items).toMatchObject([
                { text: `The ${text} tag\nhttps://e.com`, tags: ["dev"] },
                { text: "Next\nhttps://next.com", tags: ["dev"] },
            ]);
        },
    );

    test.each([...UNESCAPED_TEXTS, "<dl>", "<dt>"])("keeps an unescaped %s in a note", async (text) => {
        const file = buildNetscapeFile(`<DT><A HREF="https://e.com"></A>\n<DD>The ${text} tag\n${NEXT_ENTRY}`);
        expect(await importTexts(file)).toEqual([`https://e.com\nThe ${text} tag`, "Next\nhttps://next.com"]);
    });

    test("reads the attributes after an icon", async () => {
        const file = buildNetscapeFile('<DT><A ICON="data:image/png;base64,AAAA" HREF="https://e.com">Title</A>');
        expect(await importTexts(file)).toEqual(["Title\nhttps://e.com"]);
    });

    test("keeps the entry after a title that mentions an icon", async () => {
        const file = buildNetscapeFile(`<DT><A HREF="https://e.com">Use ICON="data:</A>\n${NEXT_ENTRY}`);
        expect(await importTexts(file)).toEqual(['Use ICON="data:\nhttps://e.com', "Next\nhttps://next.com"]);
    });

    test("ends a title that has no closing tag", async () => {
        const file = buildNetscapeFile(
            `<DT><A HREF="https://e.com">Open\n<DD>Note\n<DT><A HREF="https://next.com">Next`,
        );
        expect(await importTexts(file)).toEqual(["Open\nhttps://e.com\nNote", "Next\nhttps://next.com"]);
    });

    test("decodes entities once, and keeps a bookmarklet as text", async () => {
        const file = buildNetscapeFile(`<DT><A HREF="javascript:f('<b>&quot;')">&amp;amp; &#x1F600;</A>`);
        expect(await importTexts(file)).toEqual([`&amp; 😀\njavascript:f('<b>"')`]);
    });

    test("keeps a user's nested directory that is named like a root container", async () => {
        const body = `<DT><H3>Dev</H3><DL><DT><H3>Other bookmarks</H3><DL>${NEXT_ENTRY}</DL></DL>`;
        expect((await importIntoEmptyStore(buildNetscapeFile(body))).items[0].tags).toEqual(["dev", "other-bookmarks"]);
    });

    test("gives the same entry wherever a chunk boundary falls in it", async () => {
        const entry = '<DT><A HREF="https://e.com/?a&amp;b">é &amp; <i>😀</A>';
        for (let shift = 0; shift <= entry.length + 3; shift++) {
            const file = `<DL><DT><H3>A</H3><DL>`.padEnd(CHUNK_LENGTH - shift) + `${entry}</DL></DL>`;
            expect(await importTexts(file)).toEqual(["é & <i>😀\nhttps://e.com/?a&b"]);
        }
    });
});

describe("CSV", () => {
    test.each([
        ["semicolons", 'title;url\n"A, b";https://e.com'],
        ["tabs", "title\turl\nA, b\thttps://e.com"],
        ["other letter case and order", ' Url ,"TITLE"\nhttps://e.com,"A, b"'],
        ["title rows", 'sep=,\nLinks,\n"My links, 2027"\n\ntitle,url\n"A, b",https://e.com'],
        ["a comment row", '# exported links\ntitle,url\n"A, b",https://e.com'],
        ["a row number column", '#,title,url\n1,"A, b",https://e.com'],
        ["empty rows and columns", ',,\n,title,url,\n,,,\n\n,"A, b",https://e.com,\n,,,\n'],
        ["CR line ends", 'title,url\r"A, b",https://e.com\r'],
        ["spaces around cells", 'url, title\n https://e.com , "A, b" '],
        ["an unquoted delimiter in the last column", "url,title\nhttps://e.com,A, b"],
    ])("reads a file with %s", async (_, content) => {
        const result = await importIntoEmptyStore(content);
        expect(getNonZeroCounts(result)).toEqual({ addedCount: 1 });
        expect(result.items[0].text).toBe("A, b\nhttps://e.com");
    });

    test("keeps quotes and line ends inside cells", async () => {
        const content = 'title,url,note\n"Dune" review,e.com,"One ""two""\r\n\r\nthree"';
        expect(await importTexts(content)).toEqual(['"Dune" review\ne.com\nOne "two"\n\nthree']);
    });

    test("counts a repeated header and a total as entries without a link", async () => {
        const result = await importIntoEmptyStore("url,title\nhttps://e.com,A\nurl,title\nTotal: 1,");
        expect(getNonZeroCounts(result)).toEqual({ addedCount: 1, noLinkCount: 2 });
    });

    test("reads an export file whose note holds CSV text as an export file", async () => {
        expect(await importTexts("# a\ntitle,url\n<!-- id=x created=2025-01-01T00:00Z -->")).toEqual(["title,url"]);
    });
});

describe("conversion to items", () => {
    test("counts duplicates in the file, and entries without a link", async () => {
        const result = await importRecords(
            { url: "ftp://e.com", tags: ["a", "B"] },
            { url: "ftp://e.com", tags: ["b", "a"] },
            { url: "ftp://e.com", tags: ["a"] },
            { url: "place:sort=8" },
            { url: null, title: "No link" },
        );
        expect(getNonZeroCounts(result)).toEqual({ addedCount: 2, duplicateCount: 1, noLinkCount: 2 });
    });

    test("writes the link once when it is also the title", async () => {
        expect((await importRecords({ url: "e.com", title: "e.com" })).items[0].text).toBe("e.com");
    });

    test("makes one tag of each name", async () => {
        const { items } = await importRecords({ url: "e.com", tags: [" Web,  Dev ", "#C#", "#", "Straße", "STRASSE"] });
        expect(items[0].tags).toEqual(["web-dev", "c#", "straße"]);
    });

    test.each([
        ["a long note", { note: "😀".repeat(100_000) }, { text: `e.com\n${"😀".repeat(99_994)}` }],
        ["a long title, but not its link", { title: "x".repeat(100_000) }, { text: `${"x".repeat(99_994)}\ne.com` }],
        ["a long tag", { tags: ["x".repeat(65)] }, { tags: ["x".repeat(64)] }],
        ["33 tags", { tags: [...Array(33).keys()] }, { tags: [...Array(32).keys()].map(String) }],
    ])("shortens and counts %s", async (_, fields, expectedFields) => {
        const result = await importRecords({ url: "e.com", ...fields });
        expect(getNonZeroCounts(result)).toEqual({ addedCount: 1, truncatedCount: 1 });
        expect(result.items).toMatchObject([expectedFields]);
    });

    test.each([
        ["", 0],
        ["0", 0],
        ["soon", 1],
        ["2099-01-01", 1],
        ["1960-01-01", 1],
        ["1e999", 1],
    ])("uses the import time for the date %j", async (date, invalidDateCount) => {
        const { items, counts } = await importRecords({ url: "e.com", date });
        expect(items[0].createdAt).toBe(new Date(START_TIME).toISOString());
        expect(counts.invalidDateCount).toBe(invalidDateCount);
    });

    test.each([
        ["13/02/2024", new Date(2024, 1, 1)],
        ["02/13/2024", new Date(2024, 0, 2)],
    ])("takes the order of 01/02/2024 from %s in the same file", async (otherDate, expectedDate) => {
        const { items } = await importIntoEmptyStore(`url,date\na.com,01/02/2024\nb.com,${otherDate}`);
        expect(items[1].createdAt).toBe(expectedDate.toISOString());
    });
});

describe("parseSourceDate", () => {
    const UTC_TIME = Date.UTC(2024, 4, 1, 14);
    const LOCAL_TIME = new Date(2024, 4, 1, 14).getTime();
    const LOCAL_DAY = new Date(2024, 4, 1).getTime();

    test.each([
        ...["1714572000", "1714572000000", "1714572000000000", "13359045600000000"].map((text) => [text, UTC_TIME]),
        ...["1,714,572,000", "1714572000,0", "1.714572E+09", "2024-05-01T09:30-0430"].map((text) => [text, UTC_TIME]),
        ["Wed, 01 May 2024 14:00:00 GMT", UTC_TIME],
        ["Wed May 01 2024 16:00:00 GMT+0200", UTC_TIME],
        ["01/May/2024:17:00:00 +0300", UTC_TIME],
        ...["May 1, 2024 2:00 PM", "2024/05/01 14:00", "1.5.2024 14:00", "45413.583333"].map((text) => [
            text,
            LOCAL_TIME,
        ]),
        ...["2024-05-01", "20240501", "1-May-24", "1st May 2024", "01/05/24", "45413"].map((text) => [text, LOCAL_DAY]),
        ...["2024-02-30", "2024-13-01", "2024-05-01T25:00", "May 2024", "7"].map((text) => [text, null]),
    ])("reads %s", (text, expectedTime) => {
        expect(parseSourceDate(text, "dayFirst")).toBe(expectedTime);
    });
});
