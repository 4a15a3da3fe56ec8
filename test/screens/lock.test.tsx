import { waitFor } from "@testing-library/react-native";

import { setAppState, startApp, startAppWithNotes, startAppWithSecret } from "../support/app";
import { PASSWORD } from "../support/locked-items";
import { listItems } from "../support/store";
import { decryptNewestItem, revealSecret } from "./lock-support";

async function editSecret(text) {
    const app = await revealSecret(await startAppWithSecret());
    await app.press("Edit");
    await app.typeText("Text", text);
    return app;
}

test("Lock note in the menu offers the first line as a visible title", async () => {
    const app = await startAppWithNotes(["Bank card\nPIN 1234", "bank"]);
    await app.press(/^Bank card/);
    await app.press("More actions");
    await app.chooseAction("Lock note");

    await app.press("Use “Bank card” as the title");
    await app.press("Lock note");
    await app.chooseNewPassword(PASSWORD);

    await app.expectText("Note locked");
    expect(await listItems(app.device.store)).toMatchObject([{ title: "Bank card", locked: true }]);
});

test("the first lock asks for a password, and leaves the note masked", async () => {
    const app = await startAppWithNotes(["PIN 1234", "bank"]);
    await app.press(/^PIN/);
    await app.press("More actions");
    await app.chooseAction("Lock note");
    await app.press("Lock note");

    await app.chooseNewPassword(PASSWORD);

    await app.expectText("This note is locked.");
    await app.expectNoText("PIN 1234");
    expect(await decryptNewestItem(app)).toBe("PIN 1234");
});

test("canceling the first password leaves the Lock toggle off", async () => {
    const app = await startApp();
    await app.press("New");
    await app.press("Lock this note", "switch");
    await app.findField("New password");

    await app.press("Cancel");

    expect(await app.findByRole("switch", { name: "Lock this note" })).not.toBeChecked();
});

test.each([
    ["a short password", "short", "short", "Use at least 6 characters."],
    ["a different confirmation", "long enough", "long enuff", "The two passwords do not match."],
])("%s is refused", async (_name, password, confirmation, message) => {
    const app = await startApp();
    await app.openSetting("Lock password");
    await app.typeText("New password", password);
    await app.typeText("Confirm password", confirmation);

    await app.press("Set password");

    await app.expectText(message);
});

test("a revealed note does not ask again", async () => {
    const app = await revealSecret(await startAppWithSecret("s3cret"));
    await app.press("Back");

    await app.press(/^Locked note/);

    await app.expectText("s3cret");
});

test("the background masks a revealed note", async () => {
    const app = await revealSecret(await startAppWithSecret("s3cret"));
    await app.expectText("s3cret");

    await setAppState("background");

    await app.expectNoText("s3cret");
});

test("the screen is protected only while a secret shows", async () => {
    const app = await revealSecret(await startAppWithSecret("s3cret"));
    await app.expectText("s3cret");
    expect(app.device.protectionCount).toBe(1);

    await app.press("Back");

    await waitFor(() => expect(app.device.protectionCount).toBe(0));
});

test("canceling Unlock copies nothing", async () => {
    const app = await startAppWithSecret();
    await app.press(/^Locked note/);
    await app.press("Copy");
    await app.findField("Password");

    await app.press("Cancel");

    await app.expectText("This note is locked.");
    expect(app.device.clipboard).toBeNull();
});

test("an edit is stored encrypted and stays revealed", async () => {
    const app = await editSecret("new secret");

    await app.save();

    await app.expectText("new secret");
    expect(await decryptNewestItem(app)).toBe("new secret");
});

test("a locked draft survives the background, masked until Unlock", async () => {
    const app = await editSecret("half-typed secret");

    await setAppState("background");
    await setAppState("active");
    expect(app.queryByDisplayValue("half-typed secret")).toBeNull();
    await app.press("Show text");
    await app.enterPassword(PASSWORD);

    expect(await app.findField("Text")).toHaveDisplayValue("half-typed secret");
});

test("the lock of a masked draft cannot be turned off without the password", async () => {
    const app = await editSecret("half-typed secret");
    await setAppState("background");

    await app.press("Lock this note", "switch");
    await app.findField("Password");
    await app.press("Cancel");

    expect(await app.findByRole("switch", { name: "Lock this note" })).toBeChecked();
    expect(app.queryByDisplayValue("half-typed secret")).toBeNull();
});

test("saving a new locked note with no key in memory asks for the password", async () => {
    const app = await startAppWithSecret();
    await app.press("New note");
    await app.typeText("Text", "second secret");
    await app.typeText("Tags", "bank");
    await app.press("Lock this note", "switch");

    await app.press("Save");
    await app.enterPassword(PASSWORD);

    await app.expectRows(["Locked note", "Locked note"]);
    expect(await decryptNewestItem(app)).toBe("second secret");
});

test("removing the lock goes through Unlock", async () => {
    const app = await startAppWithSecret("s3cret");
    await app.press(/^Locked note/);
    await app.press("More actions");

    await app.chooseAction("Remove lock");
    await app.enterPassword(PASSWORD);

    await app.expectText("Lock removed");
    expect(await listItems(app.device.store)).toMatchObject([{ text: "s3cret", locked: false }]);
});
