import { DEFAULT_IMPORT_OPTIONS } from "@/import/plan";
import { renameTag } from "@/storage/tag-actions";

import { buildLinksCsv, getNonZeroCounts, importContent, previewContent } from "../support/import";
import { addItem, listItems, openTestStore } from "../support/store";

let store;

beforeEach(async () => {
    store = await openTestStore();
});
afterEach(() => store.close());

test("the same file adds nothing after its tag was renamed", async () => {
    await importContent(store, buildLinksCsv(20));
    await renameTag(store, "bookmarks", "pocket");
    expect(getNonZeroCounts(await importContent(store, buildLinksCsv(20)))).toEqual({ alreadySavedCount: 20 });
});

test("a note with the same text under other tags is already saved", async () => {
    await addItem(store, "Call the bank", "todo");
    expect(getNonZeroCounts(await importContent(store, "Call the bank"))).toEqual({ alreadySavedCount: 1 });
});

test("a bookmark is already saved when a note holds another form of its link", async () => {
    await addItem(store, "Read http://www.e.com/page/?utm_source=mail tonight", "todo");
    const result = await importContent(store, "url,title\nhttps://e.com/page,Page");
    expect(getNonZeroCounts(result)).toEqual({ alreadySavedCount: 1 });
});

test("a bookmark of a saved link is added when it brings a description", async () => {
    await addItem(store, "https://e.com/page", "todo");
    const result = await importContent(store, "url,note\nhttps://e.com/page,Why it matters");
    expect(getNonZeroCounts(result)).toEqual({ addedCount: 1 });
});

test("what is already saved is added when the user switches the skip off", async () => {
    await addItem(store, "https://e.com/0", "todo");
    const options = { ...DEFAULT_IMPORT_OPTIONS, skipsAlreadySaved: false };
    expect(getNonZeroCounts(await importContent(store, buildLinksCsv(1), { options }))).toEqual({ addedCount: 1 });
});

test("an exact duplicate is skipped even then", async () => {
    await addItem(store, "Call the bank", "NOTES");
    const options = { ...DEFAULT_IMPORT_OPTIONS, skipsAlreadySaved: false };
    expect(getNonZeroCounts(await importContent(store, "Call the bank", { options }))).toEqual({ duplicateCount: 1 });
});

test("a note of an app file is added under its own tags", async () => {
    await addItem(store, "Call the bank", "todo");
    expect(getNonZeroCounts(await importContent(store, "# money\nCall the bank"))).toEqual({ addedCount: 1 });
});

test("equal notes of an app file are both added when each has its own id", async () => {
    const content = ["one", "two"]
        .map((id) => `# a\nSame\n<!-- id=${id} created=2025-01-01T00:00Z -->`)
        .join("\n---\n");
    expect(getNonZeroCounts(await importContent(store, content))).toEqual({ addedCount: 2 });
});

test("a preview changes nothing", async () => {
    expect((await previewContent(store, buildLinksCsv(2))).changeCount).toBe(2);
    expect(await listItems(store)).toEqual([]);
});

test("an import reports each of its phases to the end, in order", async () => {
    await addItem(store, "Existing", "a");
    const lastReports = new Map();
    const onProgress = (phase, completedCount, totalCount) => lastReports.set(phase, [completedCount, totalCount]);
    await importContent(store, buildLinksCsv(3), { onProgress });
    expect([...lastReports]).toEqual([
        ["reading", [buildLinksCsv(3).length, buildLinksCsv(3).length]],
        ["converting", [3, 3]],
        ["checking", [1, 1]],
        ["saving", [3, 3]],
    ]);
});
