import { expect } from "@playwright/test";

import { SAMPLE_PASSWORD } from "../../../dev/sample-items";
import { enterPassword, getField, pressButton } from "../app-page";
import { LONG_TAG, openNote, openUnlock, SAMPLE } from "../scene-steps";

export const EDITOR_SCENES = {
    "editor-new": [
        SAMPLE,
        (page) => pressButton(page, "New note"),
        (page) => getField(page, "Text").fill("Renew passport\nTwo photos, old passport, form from the post office."),
        (page) => getField(page, "Tags").fill("admin due:2027-03 t"),
    ],
    "editor-errors": [
        {},
        (page) => pressButton(page, "New"),
        (page) => getField(page, "Tags").fill(`${LONG_TAG}! due:soon `),
        (page) => pressButton(page, "Save"),
    ],
    "editor-month": [
        SAMPLE,
        (page) => openNote(page, /^Weeknight/),
        (page) => pressButton(page, "Edit"),
        (page) => pressButton(page, "Set a due month"),
    ],
    "editor-shared-link": [{ ...SAMPLE, share: "https://wiki.example.com/ops/tls" }],
    "editor-discard": [{ share: "Call the plumber" }, (page) => pressButton(page, "Cancel")],
    "editor-masked": [
        SAMPLE,
        openUnlock,
        (page) => enterPassword(page, SAMPLE_PASSWORD),
        (page) => pressButton(page, "Edit"),
        (page) => expect(getField(page, "Text")).toBeVisible(),
        (page) =>
            page.evaluate(() => {
                Object.defineProperty(document, "visibilityState", { value: "hidden" });
                document.dispatchEvent(new Event("visibilitychange"));
            }),
    ],
};
