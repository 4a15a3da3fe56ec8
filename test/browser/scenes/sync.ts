import { openSetting } from "../app-page";
import { SAMPLE, startSync, syncWithSecondTab, waitForText } from "../scene-steps";

export const SYNC_SCENES = {
    "sync-choose": [{}, (page) => openSetting(page, "Sync")],
    "sync-code": [{}, (page) => startSync(page, "Receive")],
    "sync-expired": [
        {},
        (page) => page.clock.install(),
        (page) => startSync(page, "Receive"),
        (page) => waitForText(page, "Code expires"),
        (page) => page.clock.fastForward("05:01"),
        (page) => waitForText(page, "Code expired"),
    ],
    "sync-scanner": [{}, (page) => startSync(page, "Send")],
    "sync-camera-denied": [{ camera: "denied" }, (page) => startSync(page, "Send")],
    "sync-no-wifi": [{ wifi: "off" }, (page) => startSync(page, "Receive")],
    "sync-summary": [
        {},
        (page) => syncWithSecondTab(page, SAMPLE),
        (page) => waitForText(page, "Both devices are in sync"),
    ],
    "sync-summary-conflicts": [
        { seed: "history" },
        (page) => syncWithSecondTab(page, {}),
        (page) => waitForText(page, "Both devices are in sync"),
    ],
    "sync-clocks-differ": [
        {},
        (page) => syncWithSecondTab(page, { now: "2027-01-10T12:00" }),
        (page) => waitForText(page, "The clocks differ"),
    ],
};
