import { SAMPLE_PASSWORD } from "../../../dev/sample-items";
import { enterPassword, getField, openSetting, pressButton } from "../app-page";
import { openUnlock, SAMPLE, waitForText } from "../scene-steps";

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
        openUnlock,
        (page) => pressButton(page, "Forgot password?"),
        (page) => getField(page, "New password").fill("newer password"),
        (page) => getField(page, "Confirm password").fill("newer password"),
        (page) => pressButton(page, "Set new password"),
        (page) => pressButton(page, "Show text"),
        (page) => enterPassword(page, SAMPLE_PASSWORD),
        (page) => waitForText(page, "An older password"),
    ],
    "password-set": [{}, (page) => openSetting(page, "Lock password"), (page) => pressButton(page, "Set password")],
    "password-change": [SAMPLE, (page) => openSetting(page, "Lock password")],
    "password-forgot": [SAMPLE, openUnlock, (page) => pressButton(page, "Forgot password?")],
};
