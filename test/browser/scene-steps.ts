import { expect } from "@playwright/test";

import {
    activateControl,
    chooseAction,
    getButton,
    getField,
    openApp,
    openSetting,
    openTab,
    pressButton,
} from "./app-page";

export const SAMPLE = { seed: "sample" };
export const LONG_TAG = "a-very-long-tag-that-uses-all-of-the-sixty-four-allowed-letters!";

export const buildBookmarks = (linkCount) =>
    `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><H3>Reading</H3><DL>${Array.from(
        { length: linkCount },
        (_, index) => `<DT><A HREF="https://example.com/${index}" ADD_DATE="1790000000">Essay ${index + 1}</A>`,
    ).join("\n")}</DL></DL>`;

export const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible({ timeout: 30_000 });

export const typeQuery = (page, query) => getField(page, "Search notes").fill(query);

export const openNote = (page, title) => activateControl(getButton(page, title).first());

export async function setProject(page, name) {
    await openSetting(page, "Project");
    await getField(page, "Tag").fill(name);
    await pressButton(page, "Set project");
    await openTab(page, "Search");
}

export async function openUnlock(page) {
    await openNote(page, /^Locked note/);
    await pressButton(page, "Show text");
}

export async function deleteNote(page, title) {
    await openNote(page, title);
    await pressButton(page, "More actions");
    await chooseAction(page, "Delete");
    await chooseAction(page, "Delete note");
    await waitForText(page, "Note deleted");
}

export async function pickDay(page, label, day) {
    await pressButton(page, new RegExp(`^${label}:`));
    await getField(page, "Day").fill(day);
    await pressButton(page, "Done");
}

export async function startSync(page, role) {
    await openSetting(page, "Sync");
    await pressButton(page, role);
}

export async function syncWithSecondTab(page, parameters) {
    const otherPage = await page.context().newPage();
    await openApp(otherPage, { device: "b", ...parameters });
    await startSync(otherPage, "Receive");
    await startSync(page, "Send");
}
