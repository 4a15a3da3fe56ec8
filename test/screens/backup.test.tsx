import { waitFor } from "@testing-library/react-native";

import { EMPTY_EXPORT_ELEMENT } from "@/backup/desktop-page";

import { startApp, startAppWithNotes } from "../support/app";
import { listItems } from "../support/store";

const POCKET_CSV = "title,url,time_added,tags,status\nAn essay,https://example.com/essay,1700000000,reading,unread\n";

test("the empty Home screen leads to the import", async () => {
    const app = await startApp();

    await app.press("Import bookmarks");

    await app.expectText("Import app file");
});

test("bookmarks given to Import app file are recognized and previewed", async () => {
    const app = await startApp();

    await app.pickFile("Import app file", POCKET_CSV);

    await app.expectText("Pocket");
    await app.expectText("An essay");
    await app.expectLabel("New: 1");
});

test("canceling a preview imports nothing", async () => {
    const app = await startApp();
    await app.pickFile("Import bookmarks", POCKET_CSV);

    await app.press("Cancel");

    await app.expectText("Import app file");
    expect(await listItems(app.device.store)).toEqual([]);
});

test("an unreadable file shows the message and its cause", async () => {
    const app = await startApp();

    await app.pickFile("Import bookmarks", Buffer.from([0x3c, 0x61, 0xe9, 0x3e]));

    await app.expectText("Could not read this file");
    await app.expectText(/UTF-8/);
});

test.each([POCKET_CSV, "name,price"])("the picker's copy is deleted after it is read (%#)", async (content) => {
    const app = await startApp();

    await app.pickFile("Import bookmarks", content);

    await waitFor(() => expect(app.device.disposedFileCount).toBe(1));
});

test("Save to phone writes the export and records its time", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    await app.openSetting("Backup & Import");

    await app.press(/^Save to phone/);

    await app.expectText(/^Last export: today/);
    expect(app.device.savedFiles[0].content).toContain("# recipe\nSoup\n");
});

test("a canceled save is not recorded as an export", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    app.device.services.fileSystem.saveFile = jest.fn(async () => false);
    await app.openSetting("Backup & Import");

    await app.press(/^Save to phone/);

    expect(app.device.services.fileSystem.saveFile).toHaveBeenCalled();
    await app.expectText(/^No export yet/);
});

test("Export for desktop shares the page with the notes inside", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    app.device.services.fileSystem.readDesktopPage.mockResolvedValue(`<html>${EMPTY_EXPORT_ELEMENT}</html>`);
    await app.openSetting("Backup & Import");

    await app.press(/^Export for desktop/);
    await app.chooseAction("Send to a computer");

    await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1));
    expect(app.device.sharedFiles[0].content).toMatch(/^<html>.*# recipe\\nSoup.*<\/html>$/);
});
