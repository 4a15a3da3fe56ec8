import { chooseAction, NOW, pressButton } from "../app-page";
import { SAMPLE, waitForText } from "../scene-steps";

/** Opens a state that has no header to wait for. */
const openStartup = (parameters) => (page) => page.goto(`/?${new URLSearchParams({ now: NOW, ...parameters })}`);

const DAMAGED_NOTES = { ...SAMPLE, damage: "notes" };

const OFFER_AT_STARTUP = [
    {},
    openStartup({ ...SAMPLE, damage: "header" }),
    (page) => waitForText(page, "Your notes need repair"),
];

const OFFER_DECLINED = [
    DAMAGED_NOTES,
    (page) => chooseAction(page, "Not now"),
    (page) => waitForText(page, "Nothing can be saved"),
];

const REPORT_WITH_LOSS = [
    DAMAGED_NOTES,
    (page) => chooseAction(page, "Repair"),
    (page) => waitForText(page, /notes? could not be read/),
];

export const REPAIR_SCENES = {
    "database-failure": [
        {},
        openStartup({ seed: "newer-version" }),
        (page) => waitForText(page, "Could not open your notes"),
    ],
    migration: [{}, openStartup({ seed: "1.0.0", migration: "paused" }), (page) => waitForText(page, "2,000 of 5,000")],
    "repair-at-startup": OFFER_AT_STARTUP,
    "repair-prompt": [DAMAGED_NOTES, (page) => waitForText(page, "Your notes need repair")],
    "repair-notice": OFFER_DECLINED,
    "repair-offer": [
        ...OFFER_DECLINED,
        (page) => pressButton(page, "Repair"),
        (page) => waitForText(page, "Your notes need repair"),
    ],
    "repair-complete": [
        ...OFFER_AT_STARTUP,
        (page) => pressButton(page, "Repair"),
        (page) => waitForText(page, "No note was lost"),
    ],
    "repair-with-loss": REPORT_WITH_LOSS,
    "repair-file-kept": [
        ...REPORT_WITH_LOSS,
        (page) => pressButton(page, "Back"),
        (page) => waitForText(page, "The damaged file is still on this device."),
    ],
};
