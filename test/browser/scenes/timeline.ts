import { openTab, pressButton } from "../app-page";
import { pickDay, SAMPLE } from "../scene-steps";

export const TIMELINE_SCENES = {
    timeline: [SAMPLE, (page) => openTab(page, "Timeline")],
    "timeline-picker": [SAMPLE, (page) => openTab(page, "Timeline"), (page) => pressButton(page, /^From:/)],
    "timeline-empty-range": [
        SAMPLE,
        (page) => openTab(page, "Timeline"),
        (page) => pickDay(page, "From", "2025-03-01"),
        (page) => pickDay(page, "To", "2025-03-28"),
    ],
};
