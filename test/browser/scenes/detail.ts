import { SAMPLE_PASSWORD } from "../../../dev/sample-items";
import { chooseAction, enterPassword, getButton, pressButton } from "../app-page";
import { openNote, openUnlock, SAMPLE, typeQuery, waitForText } from "../scene-steps";

/** Searches first, since a list renders only the rows in view. */
async function findNote(page, query, title) {
    await typeQuery(page, query);
    await openNote(page, title);
}

async function revealLogin(page) {
    await findNote(page, "login", /^Grafana/);
    await pressButton(page, "Show text");
    await enterPassword(page, SAMPLE_PASSWORD);
    await waitForText(page, "Username");
}

const openCurry = (page) => findNote(page, "chicken", /^Weeknight/);
const openWifi = (page) => findNote(page, "guests", /^Guest Wi-Fi/);
const openMenu = (page) => pressButton(page, "More actions");

export const DETAIL_SCENES = {
    "detail-link": [SAMPLE, openCurry],
    "detail-unread": [SAMPLE, (page) => findNote(page, "unread", /^What a century/)],
    "detail-command": [SAMPLE, (page) => findNote(page, "kubernetes", /^kubectl/), (page) => pressButton(page, "Copy")],
    "detail-checklist": [SAMPLE, (page) => findNote(page, "release", /^Release checklist/)],
    "detail-recipe": [SAMPLE, (page) => findNote(page, "baking", /^Apple cake/)],
    "detail-right-to-left": [SAMPLE, (page) => findNote(page, "سفر", /^عنوان/)],
    "detail-fields": [SAMPLE, openWifi],
    "detail-done": [SAMPLE, openCurry, (page) => pressButton(page, "Mark done")],
    "detail-menu": [SAMPLE, openCurry, openMenu],
    "detail-delete": [SAMPLE, openCurry, openMenu, (page) => chooseAction(page, "Delete")],
    "detail-locked": [SAMPLE, (page) => findNote(page, "login", /^Grafana/)],
    "detail-login": [SAMPLE, revealLogin],
    "detail-revealed": [
        SAMPLE,
        openUnlock,
        (page) => enterPassword(page, SAMPLE_PASSWORD),
        (page) => waitForText(page, "amber-kettle"),
    ],
    "large-type": [SAMPLE, revealLogin, (page) => pressButton(page, "Show Password in large type")],
    "qr-code": [SAMPLE, openWifi, (page) => pressButton(page, "Show as QR code")],
    "row-menu": [SAMPLE, (page) => getButton(page, /^Weeknight/).click({ delay: 700 })],
};
