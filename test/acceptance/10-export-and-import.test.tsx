import { startAppWithNotes } from "../support/app";
import { listItems } from "../support/store";

test("exported notes return with their tags after they are all deleted", async () => {
    const app = await startAppWithNotes(
        ["Soup", "recipe"],
        ["ssh deploy@host", "server work"],
        ["Crème brûlée", "Café"],
    );
    await app.openSetting("Backup & Import");
    await app.press("Export");
    await app.expectText("All 3 notes exported");
    const [{ content }] = app.device.sharedFiles;
    expect(content).toContain("# server work\nssh deploy@host\n");

    await app.press("Back");
    await app.openTab("Search");
    await app.press("Select");
    await app.press("Select all");
    await app.press("Delete");
    await app.chooseAction("Delete notes");
    await app.expectText("Nothing saved yet");

    await app.pickFile("Import app file", content);
    await app.press("Import 3 notes");

    await app.expectText("Imported 3 notes");
    const tagsByText = Object.fromEntries((await listItems(app.device.store)).map((item) => [item.text, item.tags]));
    expect(tagsByText).toEqual({ Soup: ["recipe"], "ssh deploy@host": ["server", "work"], "Crème brûlée": ["Café"] });
    await app.expectRows(["Crème brûlée", "ssh deploy@host", "Soup"]);
});
