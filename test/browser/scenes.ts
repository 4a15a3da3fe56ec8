import { expect } from "@playwright/test";

import { SAMPLE_PASSWORD } from "../../dev/sample-items";
import {
    chooseAction,
    enterPassword,
    getButton,
    getField,
    openApp,
    openSetting,
    openTab,
    pickFile,
    pressButton,
    saveNote,
} from "./app-page";

const SAMPLE = { seed: "sample" };
const LONG_TAG = "a-very-long-tag-that-uses-all-of-the-sixty-four-allowed-letters!";

const buildBookmarks = (linkCount) =>
    `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><H3>Reading</H3><DL>${Array.from(
        { length: linkCount },
        (_, index) => `<DT><A HREF="https://example.com/${index}" ADD_DATE="1790000000">Essay ${index + 1}</A>`,
    ).join("\n")}</DL></DL>`;

const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible({ timeout: 30_000 });

const search = (page, query) => getField(page, "Search notes").fill(query);

const openNote = (page, title) => getButton(page, title).first().click();

async function setProject(page, name) {
    await openSetting(page, "Project");
    await getField(page, "Tag").fill(name);
    await pressButton(page, "Set project");
    await openTab(page, "Search");
}

async function openUnlock(page) {
    await openNote(page, /^Locked note/);
    await pressButton(page, "Show text");
}

async function deleteNote(page, title) {
    await openNote(page, title);
    await pressButton(page, "More actions");
    await chooseAction(page, "Delete");
    await chooseAction(page, "Delete note");
    await waitForText(page, "Note deleted");
}

async function pickDay(page, label, day) {
    await pressButton(page, new RegExp(`^${label}:`));
    await getField(page, "Day").fill(day);
    await pressButton(page, "Done");
}

async function startSync(page, role) {
    await openSetting(page, "Sync");
    await pressButton(page, role);
}

async function syncWithSecondTab(page, parameters) {
    const otherPage = await page.context().newPage();
    await openApp(otherPage, { device: "b", ...parameters });
    await startSync(otherPage, "Receive");
    await startSync(page, "Send");
}

/** Every screen and state, as the query parameters and the steps that reach it. */
export const SCENES = {
    "search-empty": [{}],
    "search-recent": [SAMPLE],
    "search-suggestions": [SAMPLE, (page) => search(page, "tr")],
    "search-project": [SAMPLE, (page) => setProject(page, "work"), (page) => search(page, "server")],
    "search-project-empty": [{}, (page) => setProject(page, "thesis")],
    "search-full-text": [SAMPLE, (page) => search(page, "deploy")],
    "search-no-results": [SAMPLE, (page) => search(page, "zebra")],
    "search-overflow": [
        SAMPLE,
        (page) => saveNote(page, "מתכון לשקשוקה של יום שישי\nעגבניות, פלפל, כמון וביצים", `${LONG_TAG} מתכון`),
    ],
    "search-listening": [{ ...SAMPLE, voice: "" }, (page) => pressButton(page, "Search by voice")],
    "search-voice-denied": [{ ...SAMPLE, voice: "denied" }, (page) => pressButton(page, "Voice search unavailable")],
    "search-row-menu": [SAMPLE, (page) => getButton(page, /^ssh/).click({ delay: 700 })],
    "search-selection": [
        SAMPLE,
        (page) => pressButton(page, "Select"),
        (page) => page.getByRole("checkbox").nth(1).click(),
    ],
    "search-remove-tag": [
        SAMPLE,
        (page) => pressButton(page, "Select"),
        (page) => pressButton(page, "Select all"),
        (page) => pressButton(page, "Remove tag"),
    ],
    "search-deleted": [SAMPLE, (page) => deleteNote(page, /^ssh/)],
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
    unlock: [SAMPLE, openUnlock],
    "unlock-blocked": [
        SAMPLE,
        openUnlock,
        async (page) => {
            for (let attempt = 1; attempt <= 5; attempt += 1) {
                await enterPassword(page, `wrong ${attempt}`);
                await waitForText(page, "Wrong password");
            }
        },
    ],
    "unlock-older-password": [
        SAMPLE,
        openUnlock,
        (page) => pressButton(page, "Forgot password?"),
        (page) => getField(page, "New password").fill("newer password"),
        (page) => getField(page, "Confirm password").fill("newer password"),
        (page) => pressButton(page, "Set new password"),
        (page) => pressButton(page, "Show text"),
        (page) => enterPassword(page, SAMPLE_PASSWORD),
        (page) => waitForText(page, "An older password"),
    ],
    "password-set": [{}, (page) => openSetting(page, "Lock password"), (page) => pressButton(page, "Set password")],
    "password-change": [SAMPLE, (page) => openSetting(page, "Lock password")],
    "password-forgot": [SAMPLE, openUnlock, (page) => pressButton(page, "Forgot password?")],
    tags: [
        SAMPLE,
        (page) => setProject(page, "work"),
        (page) => openTab(page, "Tags"),
        (page) => page.getByRole("radio", { name: "By count" }).click(),
    ],
    "tags-empty": [{}, (page) => openTab(page, "Tags")],
    "tags-rename": [
        SAMPLE,
        (page) => openTab(page, "Tags"),
        (page) => pressButton(page, "Actions for admin"),
        (page) => chooseAction(page, "Rename"),
    ],
    due: [SAMPLE, (page) => openTab(page, "Due")],
    "due-later": [
        SAMPLE,
        (page) => openTab(page, "Due"),
        (page) => pressButton(page, "Mark done"),
        (page) => pressButton(page, /^Later/),
    ],
    "due-empty": [{}, (page) => openTab(page, "Due")],
    timeline: [SAMPLE, (page) => openTab(page, "Timeline")],
    "timeline-picker": [SAMPLE, (page) => openTab(page, "Timeline"), (page) => pressButton(page, /^From:/)],
    "timeline-empty-range": [
        SAMPLE,
        (page) => openTab(page, "Timeline"),
        (page) => pickDay(page, "From", "2025-03-01"),
        (page) => pickDay(page, "To", "2025-03-28"),
    ],
    settings: [SAMPLE, (page) => setProject(page, "work"), (page) => openTab(page, "Settings")],
    help: [{}, (page) => openSetting(page, "Help")],
    deleted: [
        SAMPLE,
        (page) => deleteNote(page, /^ssh/),
        (page) => deleteNote(page, /^Weeknight/),
        (page) => openSetting(page, "Recently deleted"),
    ],
    "deleted-empty": [{}, (page) => openSetting(page, "Recently deleted")],
    backup: [SAMPLE, (page) => openSetting(page, "Backup")],
    "backup-preview": [
        {},
        (page) => openSetting(page, "Backup"),
        (page) => pickFile(page, /^Import bookmarks/, "bookmarks.html", buildBookmarks(124)),
    ],
    "backup-progress": [
        {},
        (page) => openSetting(page, "Backup"),
        (page) => pickFile(page, /^Import bookmarks/, "bookmarks.html", buildBookmarks(100_000)),
        (page) => pressButton(page, "Import 100,000 notes"),
        (page) => waitForText(page, "Importing…"),
    ],
    "backup-unreadable": [
        {},
        (page) => openSetting(page, "Backup"),
        (page) => pickFile(page, /^Import bookmarks/, "list.csv", "name,price\ntea,3"),
    ],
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
        (page) => waitForText(page, "Both phones are in sync"),
    ],
    "sync-clocks-differ": [
        {},
        (page) => syncWithSecondTab(page, { now: "2027-01-10T12:00" }),
        (page) => waitForText(page, "The clocks differ"),
    ],
    "database-failure": [
        {},
        (page) =>
            page.evaluate(async () => {
                const file = await (await navigator.storage.getDirectory()).getFileHandle("tagleaf-a-own.sqlite");
                await new Blob(["not a database ".repeat(100)]).stream().pipeTo(await file.createWritable());
            }),
        (page) => page.reload(),
        (page) => waitForText(page, "Could not open your notes"),
    ],
};

/** Takes `page` to the scene `name`, and waits for its animations to end. */
export async function showScene(page, name) {
    const [parameters, ...steps] = SCENES[name];
    await openApp(page, parameters);
    for (const step of steps) {
        await step(page);
    }
    await page.waitForTimeout(400);
}
