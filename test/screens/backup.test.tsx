import { waitFor } from "@testing-library/react-native";

import { EMPTY_EXPORT_ELEMENT } from "@/export/desktop-page";

import { DAY_MS, listBackupTexts } from "../backup/backup-support";
import { setAppState, startAppWithNotes } from "../support/app";

async function openBackupScreen() {
    const app = await startAppWithNotes(["Soup", "recipe"], ["https://example.com/curry", "recipe"]);
    await app.openSetting("Backup & Import");
    await app.expectText("2 notes not backed up");
    return app;
}

async function turnOnBackup() {
    const app = await openBackupScreen();
    await app.press(/^Keep a copy in a folder/, "switch");
    await app.expectText("All 2 notes backed up");
    return app;
}

async function returnToSearch(app) {
    await app.press("Back");
    await app.openTab("Search");
}

describe("automatic backup", () => {
    test("is turned on by picking a folder, which gets the first copy", async () => {
        const app = await turnOnBackup();

        await app.expectText("Documents / Tagleaf · 1 copy");
        expect(listBackupTexts(app.device.backupDirectory)).toEqual([["https://example.com/curry", "Soup"]]);
    });

    test("copies a new note when the app goes to the background", async () => {
        const app = await turnOnBackup();
        await returnToSearch(app);
        await app.saveNote("Stew", "recipe");

        await setAppState("background");

        await waitFor(() => expect(listBackupTexts(app.device.backupDirectory).flat()).toContain("Stew"));
    });

    test("reports a missing folder on Search, from where another can be chosen", async () => {
        const app = await turnOnBackup();
        await returnToSearch(app);
        app.device.backupDirectory.fault = "missing";
        await setAppState("background");
        await setAppState("active");

        await app.expectText(/^Backup failed\. The backup folder was moved/);
        await app.press("Fix");
        await app.press("Choose folder");

        await app.expectText("All 2 notes backed up");
    });
});

test("the reminder of a 14-day-old change can be put off", async () => {
    const app = await startAppWithNotes(["Soup", "recipe"]);
    await setAppState("background");
    app.device.clock.advance(14 * DAY_MS);
    await setAppState("active");
    await app.expectText("1 note not backed up");

    await app.press("Dismiss");

    await app.expectNoText("1 note not backed up");
});

describe("an export", () => {
    test("that is saved to the phone counts as a copy", async () => {
        const app = await openBackupScreen();

        await app.press("Save to phone");

        await app.expectText("All 2 notes exported");
        expect(app.device.savedFiles[0].content).toContain("# recipe\nSoup\n");
    });

    test("whose save is canceled is no copy", async () => {
        const app = await openBackupScreen();
        app.device.services.fileSystem.saveFile = async () => false;
        app.device.shareOutcome = "handedOver";

        await app.press("Save to phone");
        await app.press("Export");

        await app.expectText(/^An export was handed to another app/);
        await app.expectText("2 notes not backed up");
    });

    test("can be repeated after a share sheet that never reports back", async () => {
        const app = await openBackupScreen();
        app.device.shareOutcome = new Promise(() => undefined);

        await app.press("Export");
        await app.press("Export");

        await waitFor(() => expect(app.device.sharedFiles).toHaveLength(2));
    });

    test("that fails says why", async () => {
        const app = await openBackupScreen();
        app.device.services.fileSystem.saveFile = () => Promise.reject(new Error("ENOSPC"));

        await app.press("Save to phone");

        await app.expectText(/out of storage/);
    });

    test("for desktop shares the page with the notes inside", async () => {
        const app = await openBackupScreen();
        app.device.services.fileSystem.readDesktopPage.mockResolvedValue(`<html>${EMPTY_EXPORT_ELEMENT}</html>`);

        await app.press("Export for desktop");
        await app.chooseAction("Send to a computer");

        await app.expectText("All 2 notes exported");
        expect(app.device.sharedFiles[0].content).toMatch(/^<html>.*# recipe\\nSoup.*<\/html>$/);
    });

    test("of links is no copy of the notes", async () => {
        const app = await openBackupScreen();

        await app.press("Export links for a browser");
        await app.chooseAction("Send to a computer");

        await app.expectText("Export saved");
        expect(app.device.sharedFiles[0].content).toContain('HREF="https://example.com/curry"');
        await app.expectText("2 notes not backed up");
    });
});
