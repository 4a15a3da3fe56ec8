import { editItem } from "@/storage/item-actions";
import { writeSetting } from "@/storage/settings";

import { formatExportText } from "../../dev/node/export-text";
import { startApp, startAppWithNotes, startAppWithSecret } from "../support/app";
import { PASSWORD } from "../support/locked-items";
import { addItem, listItems } from "../support/store";
import { createTestDevice } from "../support/test-device";

const BOOKMARKS = "url,title\nhttps://a.com,First\nhttps://b.com,Second\n";
const LOGINS = "name,url,username,password\nMail,https://mail.example.com,ada,hunter2\n";

const listTexts = async (app) => (await listItems(app.device.store)).map((item) => item.text);

async function importBookmarks(app) {
    await app.pickFile("Import bookmarks", BOOKMARKS);
    await app.press("Import 2 notes");
    await app.expectText("Imported 2 notes");
}

test("an import ends on its own notes, with a project active too", async () => {
    const device = await createTestDevice();
    await addItem(device.store, "Standup", "work");
    await device.store.write((transaction) => writeSetting(transaction, "activeProject", "work"));
    const app = await startApp(device);

    await importBookmarks(app);

    await app.expectRows(["First", "Second"]);
});

test("the toast undoes an import", async () => {
    const app = await startAppWithNotes(["Mine", "a"]);
    await importBookmarks(app);

    await app.press("Undo");

    await app.expectText("Removed 2 imported notes");
    expect(await listTexts(app)).toEqual(["Mine"]);
});

test("Backup & Import undoes an import, and says what it kept", async () => {
    const app = await startApp();
    await importBookmarks(app);
    await app.press(/^First/);
    await app.press("Edit");
    await app.typeText("Text", "Edited");
    await app.save();
    await app.press("Back");

    await app.openSetting("Backup & Import");
    await app.press("Undo import: CSV file · 2 notes");
    await app.chooseAction("Undo import");

    await app.expectText("Removed 1 imported note. Kept 1 that you have edited.");
    await app.expectNoText("CSV file · 2 notes");
});

test("a canceled picker leaves the guide, which can open it again", async () => {
    const app = await startApp();
    await app.pickFile("Import notes or passwords", null);
    await app.expectText("Google Keep");

    app.device.pickedFile = BOOKMARKS;
    await app.press("Choose a file");

    await app.expectLabel("New: 2");
});

test("an unreadable file shows its cause", async () => {
    const app = await startApp();
    await app.pickFile("Import bookmarks", "name,price\ntea,3");
    await app.expectText("Could not read this file");
    await app.expectText(/^It has no link column/);
});

test.each([
    ["a preview", LOGINS, "Import 1 password"],
    ["a refusal", '{"encrypted":true,"items":[]}', "Could not read this file"],
])("the picker's copy is deleted before %s", async (_, content, text) => {
    const app = await startApp();
    await app.pickFile("Import notes or passwords", content);
    await app.expectText(text);
    expect(app.device.disposedFileCount).toBe(1);
});

test("the switch imports what is already saved", async () => {
    const app = await startAppWithNotes(["https://a.com", "todo"]);
    await app.pickFile("Import bookmarks", BOOKMARKS);
    await app.expectLabel("Already saved, skipped: 1");

    await app.press(/^Skip what is already saved/, "switch");
    await app.press("Import 2 notes");

    await app.expectRows(["First", "Second"]);
});

test.each([
    ["its preview", "# Garden ideas\nGarlic"],
    ["its refusal", "# Garden ideas\nGarlic\n---\nLeeks"],
])("text that starts with # can be imported as one note from %s", async (_, text) => {
    const app = await startApp();
    await app.pickFile("Import app file", text);

    await app.press("Import as one note");
    await app.expectText("Text file");
    await app.press("Import 1 note");

    await app.expectText("Imported 1 note");
    expect(await listTexts(app)).toEqual([text]);
});

describe("a password export", () => {
    test("is previewed by its titles alone", async () => {
        const app = await startApp();
        await app.pickFile("Import notes or passwords", LOGINS);
        await app.expectText("Mail");
        expect(app.queryAllByText(/hunter2|ada/)).toEqual([]);
    });

    test("asks for a first password, and then says to delete the file", async () => {
        const app = await startApp();
        await app.pickFile("Import notes or passwords", LOGINS);

        await app.press("Import 1 password");
        await app.chooseNewPassword(PASSWORD);

        await app.expectText(/^Now delete the file/);
        expect(await listItems(app.device.store)).toMatchObject([{ title: "Mail", text: "", locked: true }]);
    });

    test("ends on its logins", async () => {
        const app = await startAppWithSecret();
        await app.pickFile("Import notes or passwords", LOGINS);
        await app.press("Import 1 password");
        await app.enterPassword(PASSWORD);

        await app.press("Show the notes");

        await app.expectRows(["Mail"]);
    });

    test("can still be imported after Unlock is canceled", async () => {
        const app = await startAppWithSecret();
        await app.pickFile("Import notes or passwords", LOGINS);
        await app.press("Import 1 password");
        await app.findField("Password");

        await app.press("Cancel");
        await app.press("Import 1 password");
        await app.enterPassword(PASSWORD);

        await app.expectLabel("New: 1");
        await app.expectText(/^Now delete the file/);
    });
});

describe("an app file", () => {
    test("that was cut short offers its complete notes", async () => {
        const device = await createTestDevice();
        const item = await addItem(device.store, "Whole", "a");
        const text = formatExportText([
            { ...item, id: "one", text: "One" },
            { ...item, id: "two", text: "Two" },
        ]);
        const app = await startApp(device);

        await app.pickFile("Import app file", text.slice(0, text.indexOf("Two") + 2));

        await app.expectText("This file was cut short. You can still import its 1 complete note.");
    });

    test("can undo a wrong edit with its older version", async () => {
        const device = await createTestDevice();
        const item = await addItem(device.store, "Right", "a");
        await editItem(device.store, item.id, { text: "Wrong" });
        const app = await startApp(device);
        await app.pickFile("Import app file", formatExportText([item]));
        await app.expectLabel("Older than your copy, skipped: 1");

        await app.press(/^Use the older versions anyway/, "switch");
        await app.press("Import 1 note");

        await app.expectRows(["Right"]);
    });

    test("says when it would remove a lock", async () => {
        const app = await startAppWithSecret();
        const [item] = await listItems(app.device.store);
        const olderItem = {
            ...item,
            text: "Plain",
            cipher: null,
            locked: false,
            updatedAt: "2020-01-01T00:00:00.000Z",
        };
        await app.pickFile("Import app file", formatExportText([olderItem]));

        await app.press(/^Use the older versions anyway/, "switch");

        await app.expectText(/^This removes the lock from 1 note/);
    });
});
