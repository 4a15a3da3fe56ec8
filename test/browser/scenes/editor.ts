import { expect } from "@playwright/test";

import { SAMPLE_PASSWORD } from "../../../dev/sample-items";
import { activateControl, enterPassword, getField, pressButton } from "../app-page";
import { LONG_TAG, openNote, openUnlock, SAMPLE, typeQuery, waitForText } from "../scene-steps";

const RECIPE =
    "Apple cake\n\nHeat the oven to 180 degrees. Beat the butter and sugar until pale, then add the eggs one by one.\n\n" +
    "- [ ] 4 sharp apples\n- [ ] 200 g flour\n- [ ] Cinnamon";
const LOGIN = "Router at the cabin\nSite: 192.168.1.1\nUsername: admin";

function startNote(text, tags) {
    return async (page) => {
        await pressButton(page, "New note");
        await getField(page, "Text").fill(text);
        await getField(page, "Tags").fill(tags);
    };
}

export const EDITOR_SCENES = {
    "editor-new": [SAMPLE, startNote(RECIPE, "recipe ")],
    "editor-tag-completion": [
        SAMPLE,
        startNote("Renew passport\nTwo photos, old passport, form from the post office.", "admin due:2027-03 t"),
    ],
    "editor-errors": [
        {},
        (page) => pressButton(page, "New"),
        (page) => getField(page, "Tags").fill(`${LONG_TAG}! due:soon `),
        (page) => pressButton(page, "Save"),
    ],
    "editor-no-tag": [SAMPLE, startNote("Call the plumber about the boiler", ""), (page) => pressButton(page, "Save")],
    "editor-month": [
        SAMPLE,
        (page) => openNote(page, /^Weeknight/),
        (page) => pressButton(page, "Edit"),
        (page) => pressButton(page, "Set a due month"),
    ],
    "editor-locked": [
        SAMPLE,
        startNote(LOGIN, "login "),
        (page) => activateControl(page.getByRole("switch", { name: "Lock this note" })),
        (page) => expect(getField(page, "Title")).toBeVisible(),
    ],
    "editor-generator": [SAMPLE, startNote(LOGIN, "login "), (page) => pressButton(page, "Generate a password")],
    "editor-saved-elsewhere": [
        SAMPLE,
        (page) => typeQuery(page, "server"),
        startNote("Call the plumber about the boiler", "home"),
        (page) => pressButton(page, "Save"),
        (page) => waitForText(page, "Note saved"),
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
