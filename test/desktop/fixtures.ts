import { writeFileSync } from "node:fs";
import { pathToFileURL } from "node:url";

import { test as baseTest, expect } from "@playwright/test";

import { buildDesktopFile } from "@/backup/desktop-page";
import { buildExportFile } from "@/backup/export";
import { encryptText } from "@/lock/cipher";
import { setPassword } from "@/lock/password";
import { createItem } from "@/storage/item-actions";

import { buildExportPageHtml } from "../../desktop/build/page-html";
import { openTestStore, START_TIME } from "../support/store";
import { readOutputFile } from "../support/read-output";

const DAY_MS = 24 * 60 * 60 * 1000;

export const PASSWORD = "open sesame";
export const SECRET = "correct-horse-battery";

/** Newest first, one day apart, from 10 January 2027. */
export const NOTES = [
    { text: "Chicken curry\nhttps://cooking.example.com/curry\nFreezes well.", tags: "recipe chicken due:2027-01" },
    { text: "Soup", tags: "recipe" },
    { text: "ssh deploy@host", tags: "server" },
    { text: SECRET, tags: "wifi", isLocked: true },
    { text: "Renew passport\nAsk about the recipe for a photo.", tags: "Café due:2027-03" },
    { text: "Boiler service", tags: "home due:2026-11" },
];

/** Saves `notes` in the app's store, and returns its export as text and as the desktop page. */
export async function exportNotes(pageHtml, notes) {
    const store = await openTestStore();
    const key = await setPassword(store, PASSWORD);
    for (const [index, { text, tags, isLocked }] of notes.entries()) {
        store.clock.setNow(START_TIME - index * DAY_MS);
        const cipher = isLocked ? await encryptText(store.crypto, key, text) : null;
        await createItem(store, { text, tags: tags.split(" "), cipher });
    }
    const exportFile = buildExportFile(store);
    const text = await readOutputFile(exportFile);
    const html = await readOutputFile(buildDesktopFile(pageHtml, exportFile));
    await store.close();
    return { text, html };
}

export const test = baseTest.extend({
    timezoneId: "UTC",
    locale: "en-US",
    permissions: ["clipboard-read", "clipboard-write"],

    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    pageHtml: [async ({}, provide) => provide(await buildExportPageHtml()), { scope: "worker" }],

    /** Opens `html` over file://. The test fails on any other request, and on any uncaught error. */
    openHtml: async ({ page }, provide, testInfo) => {
        const path = testInfo.outputPath("tagleaf.html");
        const url = pathToFileURL(path).href;
        const problems = [];
        page.on("requestfinished", (request) => request.url() !== url && problems.push(request.url()));
        page.on("requestfailed", (request) => problems.push(request.url()));
        page.on("pageerror", (error) => problems.push(error.message));
        await page.clock.setFixedTime(START_TIME);
        await provide(async (html) => {
            writeFileSync(path, html);
            await page.goto(url);
        });
        expect(problems).toEqual([]);
    },

    /** Opens the result of "Export for desktop" for `notes`. */
    openNotes: ({ page, pageHtml, openHtml }, provide) =>
        provide(async (notes = NOTES) => {
            await openHtml((await exportNotes(pageHtml, notes)).html);
            await page.getByRole("combobox").waitFor();
        }),

    searchBox: ({ page }, provide) => provide(page.getByRole("combobox")),
    rows: ({ page }, provide) => provide(page.getByRole("listbox", { name: "Notes" }).getByRole("option")),
    note: ({ page }, provide) => provide(page.getByRole("region", { name: "Open note" })),
});

export function chooseFile(page, content) {
    const file = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from(content) };
    return page.getByLabel("Export file").setInputFiles(file);
}

export async function submitPassword(page, password) {
    await page.getByLabel("Password").fill(password);
    await page.keyboard.press("Enter");
}

export function readClipboard(page) {
    return page.evaluate(() => navigator.clipboard.readText());
}

export { expect };
