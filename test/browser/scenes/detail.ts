import { SAMPLE_PASSWORD } from "../../../dev/sample-items";
import { enterPassword, pressButton } from "../app-page";
import { openNote, openUnlock, SAMPLE, waitForText } from "../scene-steps";

export const DETAIL_SCENES = {
    "detail-link": [SAMPLE, (page) => openNote(page, /^Weeknight/)],
    "detail-command": [SAMPLE, (page) => openNote(page, /^ssh/), (page) => pressButton(page, "Copy")],
    "detail-done": [SAMPLE, (page) => openNote(page, /^Weeknight/), (page) => pressButton(page, "Mark done")],
    "detail-locked": [SAMPLE, (page) => openNote(page, /^Locked note/)],
    "detail-revealed": [
        SAMPLE,
        openUnlock,
        (page) => enterPassword(page, SAMPLE_PASSWORD),
        (page) => waitForText(page, "amber-kettle"),
    ],
};
