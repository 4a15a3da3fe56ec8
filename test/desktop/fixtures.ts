import { writeFileSync } from "node:fs";
import { pathToFileURL } from "node:url";

import { expect } from "@playwright/test";

import { buildAppHtml, buildExportPageHtml } from "../../desktop/build/page-html";
import { startHost } from "../../desktop/host/host";
import { START_TIME } from "../support/store";
import { test as hostTest } from "./host-fixtures";
import { exportNotes, NOTES, withStoredNotes, writeNotes } from "./notes";

export const test = hostTest.extend({
    /** Its clock stands at `START_TIME`. The test fails on any uncaught error, and on any request to another machine. */
    context: async ({ context }, provide) => {
        const problems = [];
        context.on("weberror", (webError) => problems.push(webError.error().message));
        context.on("request", (request) => {
            if (!/^(file:|data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url())) {
                problems.push(request.url());
            }
        });
        await context.clock.setFixedTime(START_TIME);
        await provide(context);
        // Firefox reports a lost WebSocket as an error of the page.
        expect(problems.filter((problem) => !problem.includes("ws://127.0.0.1:"))).toEqual([]);
    },

    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    appHtml: [async ({}, provide) => provide(await buildAppHtml()), { scope: "worker" }],

    /**
     * Opens the app, and returns its host. `notes` is a list, or a function that fills the store. The host runs in
     * this process, which saves the start of a new one; `startHost` is for tests that stop or kill it.
     */
    openApp: async ({ page, dataDirectory, appHtml, pageHtml }, provide) => {
        const hosts = [];
        await provide(
            async (notes = NOTES, { tab = page, directory = dataDirectory, syncHosts = ["127.0.0.1"] } = {}) => {
                await withStoredNotes(directory, Array.isArray(notes) ? (store) => writeNotes(store, notes) : notes);
                const host = await startHost({
                    dataDirectory: directory,
                    port: 0,
                    listSyncAddresses: () =>
                        syncHosts.map((host) => ({ host, subnetMask: "255.0.0.0", interfaceName: "lo" })),
                    pageHtml: appHtml,
                    readDesktopPage: async () => pageHtml,
                });
                hosts.push(host);
                await tab.goto(host.url);
                await waitForList(tab);
                return host;
            },
        );
        hosts.forEach((host) => host.stop());
    },

    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    pageHtml: [async ({}, provide) => provide(await buildExportPageHtml()), { scope: "worker" }],

    /** Opens `html` over file://. */
    openHtml: ({ page }, provide, testInfo) =>
        provide(async (html) => {
            const path = testInfo.outputPath("tagleaf.html");
            writeFileSync(path, html);
            await page.goto(pathToFileURL(path).href);
        }),

    /** Opens the result of "Export for desktop" for `notes`. */
    openExport: ({ page, pageHtml, openHtml }, provide) =>
        provide(async (notes = NOTES) => {
            await openHtml((await exportNotes(pageHtml, notes)).html);
            await waitForList(page);
        }),

    searchBox: ({ page }, provide) => provide(page.getByRole("combobox", { name: "Search by tag" })),
    rows: ({ page }, provide) => provide(getRows(page)),
    note: ({ page }, provide) => provide(page.getByRole("region", { name: "Open note" })),
    draft: ({ page }, provide) => provide(page.getByRole("textbox", { name: "Note text" })),
    toast: ({ page }, provide) => provide(page.locator(".toast")),
});

export function getRows(page) {
    return page.getByRole("listbox", { name: "Notes" }).getByRole("option");
}

export function waitForList(page) {
    return page.locator(".list-pane > :is(.note-list, .empty-state)").waitFor();
}

export async function pressKeys(page, ...keys) {
    for (const key of keys) {
        await page.keyboard.press(key);
    }
}

/** Clicks the button in the topmost dialog, or on the page when none is open. */
export function clickButton(page, name) {
    const scope = page.locator("dialog[open], body:not(:has(dialog[open]))").last();
    return scope.getByRole("button", { name, exact: true }).click();
}

/** Opens the note whose row has `text`, and leaves the focus on the list. */
export function selectRow(page, text) {
    return getRows(page).filter({ hasText: text }).click();
}

/** Opens the editor on a new note and types into it, with the keyboard alone. */
export async function typeDraft(page, text, tags = "") {
    await page.keyboard.press("n");
    await page.getByRole("textbox", { name: "Note text" }).pressSequentially(text);
    await page.getByRole("combobox", { name: "Tags" }).pressSequentially(tags);
}

export async function saveDraft(page) {
    await page.keyboard.press("Control+Enter");
    await page.locator(".editor").waitFor({ state: "detached" });
}

export async function submitPassword(page, password) {
    await page.getByLabel("Password", { exact: true }).fill(password);
    await page.keyboard.press("Enter");
}

export async function dropFile(page, content, name = "notes.txt") {
    const dataTransfer = await page.evaluateHandle(
        ([base64, fileName]) => {
            const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
            const transfer = new DataTransfer();
            transfer.items.add(new File([bytes], fileName));
            return transfer;
        },
        [Buffer.from(content).toString("base64"), name],
    );
    await page.dispatchEvent("body", "drop", { dataTransfer });
}

/** A headless tab is always visible, so this reports leaving it and coming back as the browser would. */
export function switchTabs(page) {
    return page.evaluate(() => {
        for (const value of [true, false]) {
            Object.defineProperty(document, "hidden", { value, configurable: true });
            document.dispatchEvent(new Event("visibilitychange"));
        }
    });
}

export function readClipboard(page) {
    return page.evaluate(() => navigator.clipboard.readText());
}

export { expect };
