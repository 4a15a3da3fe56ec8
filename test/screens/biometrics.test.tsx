import { waitFor } from "@testing-library/react-native";

import { enableBiometricUnlock } from "@/lock/biometric-unlock";
import { verifyPassword } from "@/lock/password";

import { startApp, startAppWithSecret } from "../support/app";
import { addLockedItem, PASSWORD } from "../support/locked-items";
import { createTestDevice } from "../support/test-device";

const SWITCH_NAME = /^Unlock with Face ID/;

/** Starts the app on a locked note, with biometric unlock on and `changes` applied to the fake afterward. */
async function startAppWithBiometrics(changes = {}) {
    const device = await createTestDevice();
    const { biometrics } = device.services;
    await addLockedItem(device.store, "s3cret", "wifi");
    await enableBiometricUnlock(device.store, biometrics, await verifyPassword(device.store, PASSWORD));
    Object.assign(biometrics, changes);
    return { app: await startApp(device), biometrics };
}

async function showText(app) {
    await app.press(/^Locked note/);
    await app.press("Show text");
}

test("turning it on asks for the password, even with the key in memory", async () => {
    const app = await startAppWithSecret();
    await showText(app);
    await app.enterPassword(PASSWORD);
    await app.press("Back");
    await app.openTab("Settings");

    await app.press(SWITCH_NAME, "switch");
    await app.enterPassword(PASSWORD);

    await waitFor(() => expect(app.getByRole("switch", { name: SWITCH_NAME })).toBeChecked());
    expect(app.device.services.biometrics.storedKey).toHaveLength(32);
});

test("success continues the action with no password", async () => {
    const { app } = await startAppWithBiometrics();
    await app.press(/^Locked note/);

    await app.press("Copy");

    await waitFor(() => expect(app.device.clipboard).toEqual({ text: "s3cret", isSecret: true }));
});

test("a canceled prompt can be tried again", async () => {
    const { app, biometrics } = await startAppWithBiometrics({ outcome: "canceled" });
    await showText(app);
    await app.expectLabel("Use Face ID");
    biometrics.outcome = "success";

    await app.press("Use Face ID");

    await app.expectText("s3cret");
});

test("a lockout is explained, and the password works", async () => {
    const { app } = await startAppWithBiometrics({ outcome: "locked-out" });
    await showText(app);
    await app.expectText(/paused unlocking with Face ID/);

    await app.enterPassword(PASSWORD);

    await app.expectText("s3cret");
});

test("a changed enrollment is explained, and drops the stored key", async () => {
    const { app, biometrics } = await startAppWithBiometrics({ outcome: "invalidated" });

    await showText(app);

    await app.expectText(/faces or fingerprints on this device changed/);
    await waitFor(() => expect(biometrics.storedKey).toBeNull());
});

test("after 14 days the password is asked for instead", async () => {
    const { app, biometrics } = await startAppWithBiometrics();
    app.device.clock.advance(14 * 24 * 3_600_000);

    await showText(app);

    await app.expectText(/asks for your password every 14 days/);
    expect(biometrics.promptCount).toBe(0);
});

test("Forgot password drops the stored key", async () => {
    const { app, biometrics } = await startAppWithBiometrics();
    await app.openSetting("Lock password");
    await app.press("Forgot password?");

    await app.chooseNewPassword("battery staple", "Set new password");

    await waitFor(() => expect(biometrics.storedKey).toBeNull());
});

test("turning it off drops the stored key", async () => {
    const { app, biometrics } = await startAppWithBiometrics();
    await app.openTab("Settings");

    await app.press(SWITCH_NAME, "switch");

    await waitFor(() => expect(biometrics.storedKey).toBeNull());
});

test("a device with no hardware has no switch", async () => {
    const device = await createTestDevice();
    device.services.biometrics.availability = { status: "no-hardware" };
    const app = await startApp(device);

    await app.openTab("Settings");

    await app.expectLabel("Lock password, Not set");
    expect(app.queryByText(/^Unlock with/)).toBeNull();
});

test("a device with nothing enrolled says what to do first", async () => {
    const device = await createTestDevice();
    device.services.biometrics.availability = { status: "not-enrolled" };
    const app = await startApp(device);

    await app.openTab("Settings");

    await app.expectText(/First add a face or fingerprint/);
});
