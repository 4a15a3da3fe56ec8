import { expect } from "@playwright/test";

import { SAMPLE_PASSWORD } from "../../../dev/sample-items";
import { activateControl, chooseAction, enterPassword, getField, openSetting, openTab, pressButton } from "../app-page";
import { openNote, openUnlock, SAMPLE, waitForText } from "../scene-steps";

async function setNewerPassword(page) {
    await openSetting(page, "Lock password");
    await pressButton(page, "Forgot password?");
    await getField(page, "New password").fill("newer password");
    await getField(page, "Confirm password").fill("newer password");
    await pressButton(page, "Set new password");
    await waitForText(page, "Notes under another password");
}

async function enableBiometrics(page) {
    await openTab(page, "Settings");
    const biometricSwitch = page.getByRole("switch", { name: /^Unlock with Face ID/ });
    await activateControl(biometricSwitch);
    await enterPassword(page, SAMPLE_PASSWORD);
    await expect(biometricSwitch).toBeChecked();
}

function buildBiometricScene(outcome, expectedText) {
    return [
        { ...SAMPLE, biometrics: outcome },
        enableBiometrics,
        (page) => openTab(page, "Search"),
        openUnlock,
        (page) => waitForText(page, expectedText),
    ];
}

export const LOCK_SCENES = {
    unlock: [SAMPLE, openUnlock],
    "unlock-blocked": [
        SAMPLE,
        openUnlock,
        async (page) => {
            for (let attempt = 1; attempt <= 5; attempt += 1) {
                await enterPassword(page, `wrong ${attempt}`);
                await waitForText(page, "Wrong password");
            }
        },
    ],
    "unlock-older-password": [
        SAMPLE,
        setNewerPassword,
        (page) => openTab(page, "Search"),
        openUnlock,
        (page) => enterPassword(page, SAMPLE_PASSWORD),
        (page) => waitForText(page, "Lock with current password"),
    ],
    "lock-title": [
        SAMPLE,
        (page) => openNote(page, /^Weeknight/),
        (page) => pressButton(page, "More actions"),
        (page) => chooseAction(page, "Lock note"),
    ],
    "biometrics-on": [SAMPLE, enableBiometrics],
    "biometrics-success": buildBiometricScene("success", "Shown until you leave the app"),
    "biometrics-cancel": buildBiometricScene("cancel", "Use Face ID"),
    "biometrics-lockout": buildBiometricScene("lockout", "paused unlocking"),
    "biometrics-changed": buildBiometricScene("changed", "on this device changed"),
    "biometrics-not-enrolled": [{ ...SAMPLE, biometrics: "not-enrolled" }, (page) => openTab(page, "Settings")],
    "biometrics-no-hardware": [{ ...SAMPLE, biometrics: "no-hardware" }, (page) => openTab(page, "Settings")],
    "password-set": [{}, (page) => openSetting(page, "Lock password"), (page) => pressButton(page, "Set password")],
    "password-change": [SAMPLE, (page) => openSetting(page, "Lock password")],
    "password-forgot": [SAMPLE, openUnlock, (page) => pressButton(page, "Forgot password?")],
    "password-other": [SAMPLE, setNewerPassword, (page) => pressButton(page, /^Notes under another password/)],
};
