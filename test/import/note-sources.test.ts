import { readImportFile } from "@/import/read-file";

import {
    buildZip,
    getNonZeroCounts,
    importContent,
    importIntoEmptyStore,
    readFile,
    readTexts,
} from "../support/import";
import { createMemoryFile } from "../support/memory-file";
import { openTestStore, START_TIME } from "../support/store";
import {
    buildEvernoteFile,
    buildKeepNote,
    buildStandardNotesFile,
    CREATED_AT,
    NOTE_SAMPLES,
    UPDATED_AT,
} from "./note-samples";

describe.each(NOTE_SAMPLES)("a note from $sourceName", ({ sourceName, content, fileName, text, tags }) => {
    const variants = [["as exported", content]];
    if (typeof content === "string") {
        variants.push(["with a byte order mark and CRLF", `\uFEFF${content.replaceAll("\n", "\r\n")}`]);
    }

    test.each(variants)("gives its text, tags and dates %s", async (_, variant) => {
        const result = await importIntoEmptyStore(variant, fileName);
        expect(result.file.sourceName).toBe(sourceName);
        expect(getNonZeroCounts(result)).toEqual({ addedCount: 1 });
        expect(result.items).toMatchObject([{ text, tags, createdAt: CREATED_AT, updatedAt: UPDATED_AT }]);
    });

    test("is not added by a second import", async () => {
        const store = await openTestStore();
        await importContent(store, content, { fileName });
        expect(getNonZeroCounts(await importContent(store, content, { fileName }))).toEqual({ duplicateCount: 1 });
        await store.close();
    });
});

test.each([
    ["Google Keep", buildKeepNote({ textContent: "Old", isTrashed: true })],
    ["Simplenote", JSON.stringify({ activeNotes: [], trashedNotes: [{ content: "Old" }] })],
    ["Standard Notes", buildStandardNotesFile({ text: "Old", trashed: true })],
    ["Obsidian", buildZip({ ".trash/Old.md": "Old" })],
    [
        "Bear",
        buildZip({ "A.textbundle/text.md": "Old", "A.textbundle/info.json": '{"net.shinyfrog.bear":{"trashed":1}}' }),
    ],
])("skips and counts the trash of %s", async (_, content) => {
    expect(getNonZeroCounts(await importIntoEmptyStore(content))).toEqual({ trashedCount: 1 });
});

test.each([
    ["a Keep photo", buildKeepNote({ title: "Trip", attachments: [{ filePath: "a.jpg" }] }), "Trip"],
    [
        "an Evernote resource",
        buildEvernoteFile('<en-media hash="0"/>', '<resource><data encoding="base64">AAAA</data></resource>'),
        "Trip",
    ],
    ["encrypted Evernote text", buildEvernoteFile("<en-crypt>RU5DMA</en-crypt><div>After</div>"), "Trip\nAfter"],
    ["a Markdown embed", buildZip({ "Trip.md": "![[map.png]]" }), "Trip\n![[map.png]]"],
])("leaves out %s, and counts its note", async (_, content, text) => {
    const result = await importIntoEmptyStore(content);
    expect(getNonZeroCounts(result)).toEqual({ addedCount: 1, omittedPartsCount: 1 });
    expect(result.items[0].text).toBe(text);
});

describe("Google Keep", () => {
    test("counts a note that is only a photo", async () => {
        const file = await readFile(buildKeepNote({ title: "", attachments: [{ filePath: "a.jpg" }] }));
        expect(getNonZeroCounts(file)).toEqual({ emptyCount: 1, omittedPartsCount: 1 });
    });

    test("adds the links of annotations that the text lacks", async () => {
        const annotations = [{ url: "https://a.com" }, { url: "https://b.com" }];
        const content = buildKeepNote({ textContent: "See https://a.com", annotations });
        expect(await readTexts(content)).toEqual(["See https://a.com\nhttps://b.com"]);
    });

    test("dates an old note by its last edit", async () => {
        const { entries } = await readFile(buildKeepNote({ title: "Trip", createdTimestampUsec: undefined }));
        expect(entries[0].createdAt).toBe(UPDATED_AT);
    });

    test.each(["Keep", "Google Notizen"])("reads only the JSON members in Takeout/%s", async (directory) => {
        const photo = new Uint8Array(2_000_000);
        const members = {
            [`Takeout/${directory}/a.jpg`]: photo,
            [`Takeout/${directory}/a.html`]: photo,
            [`Takeout/${directory}/a.json`]: buildKeepNote({ title: "A" }),
            [`Takeout/${directory}/b.json`]: buildKeepNote({ title: "B" }),
            [`Takeout/${directory}/Labels.txt`]: "Travel",
        };
        const file = createMemoryFile(buildZip(members, { level: 0 }));
        const readRange = jest.spyOn(file, "readRange");

        const { entries } = await readImportFile(file, START_TIME);

        expect(entries.map((entry) => entry.text)).toEqual(["A", "B"]);
        expect(readRange.mock.calls.reduce((sum, [, byteCount]) => sum + byteCount, 0)).toBeLessThan(100_000);
    });
});

test("Simplenote's text copies are not read", async () => {
    const notes = JSON.stringify({ activeNotes: [{ content: "Trip" }] });
    expect(await readTexts(buildZip({ "source/notes.json": notes, "Trip.txt": "Trip\nTags:\n a" }))).toEqual(["Trip"]);
});

describe("Evernote", () => {
    test.each([
        ["blank lines", "<div>A</div><div><br/></div><div>B<br/>C</div>", "A\n\nB\nC"],
        ["lists", "<ol><li><div>A</div><ul><li>B</li></ul></li><li>C</li></ol>", "1. A\n  - B\n2. C"],
        ["styled checklists", '<ul><li style="--en-checked:false;"><div>A</div></li></ul>', "- [ ] A"],
        [
            "links",
            '<a href="https://a.com">Site</a> <a href="https://b.com/">https://b.com</a>',
            "Site (https://a.com) https://b.com",
        ],
        ["tables", "<table><tr><td><div>A</div></td><td>B</td></tr><tr><td>C</td></tr></table>", "A | B\nC"],
        [
            "code",
            '<div style="-en-codeblock:true"><div>if a:</div><div>    b</div></div><div> C\n D</div>',
            "if a:\n    b\nC D",
        ],
    ])("converts %s to plain text", async (_, html, text) => {
        expect(await readTexts(buildEvernoteFile(html))).toEqual([`Trip\n${text}`]);
    });

    test("puts tasks where their placeholder is, in their own order", async () => {
        const buildTask = (title, weight, status) =>
            `<task><title>${title}</title><taskStatus>${status}</taskStatus><sortWeight>${weight}</sortWeight>
             <taskGroupNoteLevelID>g1</taskGroupNoteLevelID></task>`;
        const html = '<div style="--en-task-group:true; --en-id:g1;"><div>Tasks</div></div><div>After</div>';
        const content = buildEvernoteFile(html, buildTask("B", "M", "open") + buildTask("A", "G", "completed"));
        expect(await readTexts(content)).toEqual(["Trip\n- [x] A\n- [ ] B\nAfter"]);
    });
});

describe("Standard Notes", () => {
    const buildNode = (type, children, fields = {}) => ({ type, children, ...fields });

    test("converts a super note", async () => {
        const list = buildNode("list", [buildNode("listitem", [{ text: "Tent" }], { checked: true })], {
            listType: "check",
        });
        const link = buildNode("link", [{ text: "train" }], { url: "https://e.com" });
        const text = JSON.stringify({
            root: buildNode("root", [buildNode("paragraph", [{ text: "By " }, link]), list]),
        });
        const content = buildStandardNotesFile({ noteType: "super", text });
        expect(await readTexts(content)).toEqual(["Trip\nBy train (https://e.com)\n- [x] Tent"]);
    });

    test("converts a rich text note", async () => {
        const content = buildStandardNotesFile({ noteType: "rich-text", text: "<p>By <b>train</b></p><p>Or bus</p>" });
        expect(await readTexts(content)).toEqual(["Trip\nBy train\nOr bus"]);
    });

    test("treats the note of an authenticator as a secret", async () => {
        const content = buildStandardNotesFile({
            noteType: "authentication",
            text: '[{"service":"Mail","secret":"SEED"}]',
        });
        expect((await readFile(content)).entries).toMatchObject([
            { isSecret: true, text: "Service: Mail\nSecret: SEED" },
        ]);
    });
});

describe("AIS", () => {
    test("adds a further value to the record with its hash", async () => {
        const lines = [
            `A|${CREATED_AT}|a|https://example.com/a`,
            `A|${CREATED_AT}|b|x|y`,
            `M|${CREATED_AT}|bb0bf6c64ca1ea71|more`,
        ];
        expect(await readTexts(`\u0001${lines.join("\n")}\n`)).toEqual(["https://example.com/a\nmore", "x|y"]);
    });

    test("reads a file from a sync directory", async () => {
        const content = Buffer.concat([
            Buffer.from("AISB"),
            Buffer.alloc(37, 0xff),
            Buffer.from(`\u0001A|${CREATED_AT}|a|b\n`),
        ]);
        expect(await readTexts(content)).toEqual(["b"]);
    });

    test("reads a dump, and also offers it whole", async () => {
        const file = await readFile("a b -v one\nc -v grep -v two\nd -v three");
        expect(file.entries).toMatchObject([
            { tags: ["a", "b"], text: "one" },
            { text: "grep -v two" },
            { text: "three" },
        ]);
        expect(file.asOneNote.entries).toHaveLength(1);
    });

    test("counts a line that is no record", async () => {
        expect(getNonZeroCounts(await readFile(`A|${CREATED_AT}|a|b\nstray words\n`))).toEqual({ emptyCount: 1 });
    });

    test("leaves out an encrypted value", async () => {
        const file = await readFile(`A|${CREATED_AT}|bank|aisc:AAAA\n`);
        expect(getNonZeroCounts(file)).toEqual({ emptyCount: 1, omittedPartsCount: 1 });
    });
});
