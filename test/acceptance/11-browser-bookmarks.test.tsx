import { startApp } from "../support/app";
import { listItems } from "../support/store";

const LINKS = Array.from({ length: 10 }, (_, index) => `<DT><A HREF="https://example.com/${index}">Link ${index}</A>`);
const BOOKMARKS = `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<DL><p>\n<DT><H3>Dev</H3>\n<DL><p>\n${LINKS.join("\n")}\n</DL><p>\n</DL><p>`;

test("ten links in the folder Dev become ten notes tagged dev, once", async () => {
    const app = await startApp();
    await app.pickFile("Import bookmarks", BOOKMARKS);
    await app.press("Import 10 notes");
    await app.typeText("Search notes", "dev");
    await app.expectText("10 notes");

    await app.pickFile("Import bookmarks", BOOKMARKS);

    await app.expectLabel("New: 0");
    await app.expectLabel("Duplicates, skipped: 10");
    expect((await listItems(app.device.store)).map((item) => item.tags)).toEqual(Array(10).fill(["dev"]));
});
