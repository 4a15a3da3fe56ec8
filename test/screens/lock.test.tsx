import { waitFor } from "@testing-library/react-native";

import { setPassword } from "@/lock/password";
import { unlockCipher } from "@/lock/unlock";
import { writeSetting } from "@/storage/settings";

import { setAppState, startApp, startAppWithNotes, startAppWithSecret } from "../support/app";
import { addLockedItem, PASSWORD } from "../support/locked-items";
import { listItems } from "../support/store";
import { createTestDevice } from "../support/test-device";

async function revealSecret(app, password = PASSWORD) {
    await app.press(/^Locked note/);
    await app.press("Show text");
    await app.enterPassword(password);
    return app;
}

async function editSecret(text) {
    const app = await revealSecret(await startAppWithSecret());
    await app.press("Edit");
    await app.typeText("Text", text);
    return app;
}

async function decryptNewestItem({ device: { store } }, password = PASSWORD) {
    const [item] = await listItems(store);
    return (await unlockCipher(store, item.cipher, password)).text;
}

test("the first lock asks for a password, and leaves the note masked", async () => {
    const app = await startAppWithNotes(["PIN 1234", "bank"]);
    await app.press(/^PIN/);
    await app.press("More actions");
    await app.chooseAction("Lock note");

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

    expect(await app.findByRole("switch")).not.toBeChecked();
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

    expect(await app.findByRole("switch")).toBeChecked();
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

test("a changed password opens the locked notes", async () => {
    const app = await startAppWithSecret("s3cret");
    await app.openSetting("Lock password");
    await app.typeText("Current password", PASSWORD);

    await app.chooseNewPassword("battery staple", "Change password");

    await app.expectText("Password changed");
    expect(await decryptNewestItem(app, "battery staple")).toBe("s3cret");
});

test("a new password after Forgot password does not open an old note", async () => {
    const app = await startAppWithSecret();
    await app.press(/^Locked note/);
    await app.press("Show text");
    await app.press("Forgot password?");
    await app.chooseNewPassword("battery staple", "Set new password");

    await app.press("Show text");
    await app.enterPassword("battery staple");

    await app.expectText(/locked with another password/);
});

test("a device with no password can take that of an imported note", async () => {
    const device = await createTestDevice();
    await addLockedItem(device.store, "s3cret", "wifi");
    await device.store.write((transaction) => writeSetting(transaction, "lockVerifier", null));
    const app = await revealSecret(await startApp(device));

    await app.press("Use this password on this device");

    await app.press("Back");
    await app.openTab("Settings");
    await app.expectLabel("Lock password, Set");
});

test("a note under an older password can move to the current one", async () => {
    const device = await createTestDevice();
    await addLockedItem(device.store, "s3cret", "wifi", "older password");
    await setPassword(device.store, PASSWORD);
    const app = await revealSecret(await startApp(device), "older password");

    await app.press("Lock with current password");
    await app.enterPassword(PASSWORD);

    await app.expectText("s3cret");
    expect(await decryptNewestItem(app)).toBe("s3cret");
});
