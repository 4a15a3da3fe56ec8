import { openTab, pressButton } from "../app-page";
import { SAMPLE } from "../scene-steps";

export const DUE_SCENES = {
    due: [SAMPLE, (page) => openTab(page, "Due")],
    "due-later": [
        SAMPLE,
        (page) => openTab(page, "Due"),
        (page) => pressButton(page, "Mark done"),
        (page) => pressButton(page, /^Later/),
    ],
    "due-empty": [{}, (page) => openTab(page, "Due")],
};
