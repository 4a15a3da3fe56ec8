import * as fc from "fast-check";

import { buildDesktopFile, EMPTY_EXPORT_ELEMENT } from "@/export/desktop-page";

import { readOutputFile } from "../support/read-output";

const PAGE_HTML = `<body>${EMPTY_EXPORT_ELEMENT}</body>`;

function createExportFile(chunks) {
    return {
        name: "tagleaf-notes-2027-01-10.txt",
        mimeType: "text/plain",
        writeContent: async (appendText) => chunks.forEach((chunk) => appendText(chunk)),
    };
}

test("the desktop file is an HTML file named after the export", () => {
    expect(buildDesktopFile(PAGE_HTML, createExportFile([]), 0)).toMatchObject({
        name: "tagleaf-notes-2027-01-10.html",
        mimeType: "text/html",
    });
});

test("any chunks become one JSON string that has no < character", async () => {
    const unit = fc.constantFrom("<", "/script>", "!--", '"', "\\", "\n", "$&", "\u2028", "\uD83C", "\uDF3F", "é");
    await fc.assert(
        fc.asyncProperty(fc.array(fc.string({ unit })), async (chunks) => {
            const html = await readOutputFile(buildDesktopFile(PAGE_HTML, createExportFile(chunks), 0));
            const [, json] = /^<body><script [^>]+>([^<]*)<\/script><\/body>$/.exec(html);
            expect(JSON.parse(json)).toBe(chunks.join(""));
        }),
        { seed: 1 },
    );
});

test("each chunk of the export is passed on separately", async () => {
    const appendText = jest.fn();
    await buildDesktopFile(PAGE_HTML, createExportFile(["first", "second"]), 0).writeContent(appendText);
    expect(appendText.mock.calls.slice(1, -1)).toEqual([["first"], ["second"]]);
});

test("a page without the export element is refused", () => {
    expect(() => buildDesktopFile("<body></body>", createExportFile([]), 0)).toThrow("pageHtml has no empty element");
});
