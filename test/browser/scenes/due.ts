import { openTab, pressButton, saveNote } from "../app-page";
import { SAMPLE } from "../scene-steps";

export const DUE_SCENES = {
    due: [SAMPLE, (page) => openTab(page, "Due")],
    "due-later": [
        SAMPLE,
        (page) => openTab(page, "Due"),
        (page) => pressButton(page, "Mark done"),
        (page) => pressButton(page, /^Later/),
    ],
    "due-done": [
        {},
        (page) => saveNote(page, "Service the boiler", "home due:2026-12"),
        (page) => saveNote(page, "Renew passport", "admin due:2027-06"),
        (page) => openTab(page, "Due"),
        (page) => pressButton(page, "Mark done"),
        (page) => pressButton(page, /^Done/),
    ],
    "due-empty": [{}, (page) => openTab(page, "Due")],
};
