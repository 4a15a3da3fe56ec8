import { SAMPLE_PASSWORD } from "../../../dev/sample-items";
import { chooseAction, enterPassword, openSetting, pressButton } from "../app-page";
import { deleteNote, openNote, SAMPLE, waitForText } from "../scene-steps";

const HISTORY = { seed: "history" };

/** Returns the step that opens the review and skips to the conflict at `position`, counted from 1. */
const openConflict = (position) => async (page) => {
    await pressButton(page, "Review");
    for (let skippedCount = 1; skippedCount < position; skippedCount++) {
        await waitForText(page, `${skippedCount} of 4`);
        await pressButton(page, "Skip for now");
    }
    await waitForText(page, `${position} of 4`);
};

async function openEarlierVersions(page) {
    await openNote(page, /^Plum cake/);
    await pressButton(page, /^Earlier versions/);
}

async function openRecentlyDeleted(page) {
    await deleteNote(page, /^Shopping/);
    await deleteNote(page, /^Grafana/);
    await openSetting(page, "Recently deleted");
}

export const HISTORY_SCENES = {
    deleted: [SAMPLE, openRecentlyDeleted],
    "deleted-empty": [{}, (page) => openSetting(page, "Recently deleted")],
    "deleted-note": [SAMPLE, openRecentlyDeleted, (page) => pressButton(page, /^Shopping/)],
    "deleted-note-locked": [SAMPLE, openRecentlyDeleted, (page) => pressButton(page, /^Grafana/)],
    "earlier-versions": [HISTORY, openEarlierVersions],
    "earlier-version": [HISTORY, openEarlierVersions, (page) => pressButton(page, /150 g sugar/)],
    "conflict-notice": [HISTORY, (page) => waitForText(page, "4 notes changed on both devices")],
    "conflict-edits": [HISTORY, openConflict(1)],
    "conflict-masked": [HISTORY, openConflict(2)],
    "conflict-revealed": [
        HISTORY,
        openConflict(2),
        (page) => pressButton(page, "Unlock to compare"),
        (page) => enterPassword(page, SAMPLE_PASSWORD),
        (page) => waitForText(page, "Lock the note"),
    ],
    "conflict-deleted": [HISTORY, openConflict(3)],
    "conflict-long": [HISTORY, openConflict(4)],
    "conflict-reviewed": [
        HISTORY,
        openConflict(1),
        (page) => pressButton(page, "Use other edit"),
        (page) => waitForText(page, "2 of 4"),
        (page) => pressButton(page, "Keep all in use"),
        (page) => chooseAction(page, "Keep all"),
        (page) => waitForText(page, "All reviewed"),
    ],
};
