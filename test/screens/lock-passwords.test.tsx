import { pbkdf2Sync } from "node:crypto";

import { waitFor } from "@testing-library/react-native";

import { readVerifier, setPassword } from "@/lock/password";
import { readSetting, writeSetting } from "@/storage/settings";

import { performAction, setAppState, startApp, startAppWithSecret } from "../support/app";
import { addLockedItem, PASSWORD } from "../support/locked-items";
import { createTestDevice } from "../support/test-device";
import { decryptNewestItem, revealSecret } from "./lock-support";

const readFailureCount = (app) => app.device.store.read((reader) => readSetting(reader, "lockAttempts"));

/** Starts the app on a locked note whose password was then replaced by `PASSWORD`. */
async function startAppWithOlderSecret() {
    const device = await createTestDevice();
    await addLockedItem(device.store, "s3cret", "wifi", "older password");
    await setPassword(device.store, PASSWORD);
    return startApp(device);
}

/** Starts the app on a locked note. Key derivations wait until `finishDerivations` is called. */
async function startAppWithSlowDerivation() {
    const device = await createTestDevice();
    await addLockedItem(device.store, "s3cret", "wifi");
    const { crypto } = device.services;
    let openGate;
    const gate = new Promise((resolve) => (openGate = resolve));
    // Synchronous, so that all the work that follows the gate ends within one action.
    const deriveKey = (...values) => gate.then(() => new Uint8Array(pbkdf2Sync(...values, 32, "sha256")));
    device.services.crypto = { ...crypto, deriveKey };
    return { app: await startApp(device), finishDerivations: () => performAction(openGate) };
}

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
    const app = await revealSecret(await startAppWithOlderSecret(), "older password");

    await app.press("Lock with current password");
    await app.enterPassword(PASSWORD);

    await app.expectText("s3cret");
    expect(await decryptNewestItem(app)).toBe("s3cret");
});

test("after Forgot password, an old note is saved under the password that opened it", async () => {
    const app = await revealSecret(await startAppWithOlderSecret(), "older password");
    await app.press("Not now");
    await app.press("Edit");
    await app.typeText("Text", "new secret");

    await app.save();

    expect(await decryptNewestItem(app, "older password")).toBe("new secret");
});

test("a Save that changes only tags keeps the move to the current password", async () => {
    const app = await revealSecret(await startAppWithOlderSecret(), "older password");
    await app.press("Not now");
    await app.press("Edit");
    await app.typeText("Tags", "home");
    await setAppState("background");

    await app.press("Save");
    await app.enterPassword("older password");
    await app.press("Lock with current password");
    await app.enterPassword(PASSWORD);

    await app.expectLabel("Search for home");
    expect(await decryptNewestItem(app)).toBe("s3cret");
});

test("Settings counts the notes under another password, and moves them", async () => {
    const app = await startAppWithOlderSecret();
    await app.openSetting("Notes under another password, 1 note");
    await app.typeText("Other password", "older password");
    await app.typeText("Current password", PASSWORD);

    await app.press("Move notes");

    await app.expectText("1 note moved");
    expect(await decryptNewestItem(app)).toBe("s3cret");
});

test("the background clears a password typed into Unlock", async () => {
    const app = await startAppWithSecret();
    await app.press(/^Locked note/);
    await app.press("Show text");
    await app.typeText("Password", PASSWORD);
    await app.press("Show password");

    await setAppState("background");

    expect((await app.findField("Password")).props).toMatchObject({ value: "", secureTextEntry: true });
});

test("after the background, nothing typed into Change password can be read", async () => {
    const app = await startAppWithSecret();
    await app.openSetting("Lock password");
    await app.typeText("Current password", PASSWORD);
    await app.typeText("New password", "battery staple");
    await app.press("Show new password");

    await setAppState("background");

    expect(await app.findField("Current password")).toHaveProp("value", "");
    expect(await app.findField("New password")).toHaveProp("secureTextEntry", true);
    expect(app.queryByLabelText("Show new password")).toBeNull();
});

test.each([
    ["Cancel", (app) => app.press("Cancel")],
    ["the background", () => setAppState("background")],
])("%s during key derivation reveals nothing", async (_name, interrupt) => {
    const { app, finishDerivations } = await startAppWithSlowDerivation();
    await app.press(/^Locked note/);
    await app.press("Copy");
    await app.typeText("Password", PASSWORD);
    await app.press("Unlock");

    await interrupt(app);
    await finishDerivations();

    // The attempt has ended once its correct password has reset the failure count.
    await waitFor(async () => expect(await readFailureCount(app)).toBeNull());
    expect([app.queryByText("s3cret"), app.device.clipboard]).toEqual([null, null]);
});

test("Cancel during key derivation does not change the password", async () => {
    const { app, finishDerivations } = await startAppWithSlowDerivation();
    const verifier = await readVerifier(app.device.store);
    await app.openSetting("Lock password");
    await app.typeText("Current password", PASSWORD);
    await app.typeText("New password", "battery staple");
    await app.typeText("Confirm password", "battery staple");
    await app.press("Change password");
    const execute = jest.spyOn(app.device.database, "execute");

    await app.press("Cancel");
    await finishDerivations();

    await waitFor(() => expect(execute).toHaveBeenCalledWith("ROLLBACK"));
    expect(await readVerifier(app.device.store)).toBe(verifier);
});

describe("during a wait", () => {
    let app;
    beforeEach(async () => {
        app = await startAppWithSecret();
        const attempts = { failedAttempts: 5, lockedUntil: app.device.clock.getNow() + 30_000 };
        await app.device.store.write((transaction) => writeSetting(transaction, "lockAttempts", attempts));
        await app.openSetting("Lock password");
    });

    test("Forgot password says that the wait covers the new password", async () => {
        await app.press("Forgot password?");

        await app.expectText("Set new password");
        await app.expectText("The wait applies to every password, including a new one.");
    });

    test("the Done key of Change password adds no second countdown", async () => {
        await app.typeText("New password", "battery staple");
        await app.typeText("Confirm password", "battery staple");

        await app.fireOnElement(app.findField("Confirm password"), "submitEditing");
        app.device.clock.advance(1000);

        await app.expectText("Too many tries. Try again in 0:29.");
        expect(app.getAllByText(/Too many tries/)).toHaveLength(1);
    });
});
