import { copyFileSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import Sqlite from "better-sqlite3";

import { clickButton, expect, getRows, saveDraft, test, typeDraft, waitForList } from "./fixtures";
import { NOTES, prepareDatabasePath, withStoredNotes, writeNotes } from "./notes";

const PAGE_SIZE = 4096;

async function openHost(page, host) {
    await page.goto(host.url);
    await waitForList(page);
}

function queryValue(dataDirectory, sql) {
    const connection = new Sqlite(prepareDatabasePath(dataDirectory), { readonly: true });
    const value = connection.prepare(sql).pluck().get();
    connection.close();
    return value;
}

for (const signal of ["SIGTERM", "SIGKILL"]) {
    test(`a saved note is there after ${signal} and a restart`, async ({ page, host, startHost, rows }) => {
        await openHost(page, host);
        await typeDraft(page, "Kept note", "safe");
        await saveDraft(page);
        await host.stop(signal);
        await expect(page.getByRole("dialog", { name: "Tagleaf has stopped" })).toBeVisible();
        await openHost(page, await startHost());
        await expect(rows).toHaveText([/Kept note/]);
    });
}

test("a draft outlives a killed host, and is saved after a restart", async ({
    page,
    context,
    host,
    startHost,
    draft,
    rows,
}) => {
    await openHost(page, host);
    await typeDraft(page, "Before", "safe");
    await host.stop("SIGKILL");
    await expect(page.getByRole("alert")).toContainText("Tagleaf has stopped");
    await draft.fill("Before and after");

    const newHost = await startHost();
    const newTab = await context.newPage();
    await newTab.goto(newHost.url);
    await page.waitForURL(newHost.url);
    await newTab.close();
    await clickButton(page, "Reconnect");
    await page.getByRole("alert").waitFor({ state: "detached" });
    await saveDraft(page);
    await expect(rows).toHaveText([/Before and after/]);
});

test("Reconnect says what to do while the host is not running", async ({ page, openApp }) => {
    (await openApp()).stop();
    await page.getByText("Tagleaf has stopped").waitFor();
    await clickButton(page, "Reconnect");
    await expect(page.getByRole("alert")).toContainText("npm run desktop:start");
});

test("a closed tab's draft opens in the next one", async ({ page, context, openApp, dataDirectory }) => {
    const host = await openApp();
    await typeDraft(page, "Unfinished");
    await expect
        .poll(() => queryValue(dataDirectory, "SELECT name FROM settings WHERE value LIKE '%Unfinished%'"))
        .toBeTruthy();
    await page.close();
    const newTab = await context.newPage();
    await newTab.goto(host.url);
    await expect(newTab.getByRole("textbox", { name: "Note text" })).toHaveValue("Unfinished");
});

test("a second tab takes over, and the first takes the store back with its changes", async ({
    page,
    context,
    openApp,
    rows,
}) => {
    const host = await openApp([]);
    const secondTab = await context.newPage();
    await openHost(secondTab, host);
    await typeDraft(secondTab, "From the second tab", "tabs");
    await saveDraft(secondTab);
    await expect(getRows(secondTab)).toHaveCount(1);

    await expect(page.getByRole("dialog", { name: "Tagleaf is open in another tab" })).toBeVisible();
    await clickButton(page, "Use it here");
    await expect(rows).toHaveText([/From the second tab/]);
    await expect(secondTab.getByRole("dialog", { name: "Tagleaf is open in another tab" })).toBeVisible();
});

test("a database of version 1.0.0 is migrated", async ({ page, dataDirectory, startHost, rows }) => {
    copyFileSync(join(__dirname, "../fixtures/1.0.0/tagleaf.db"), prepareDatabasePath(dataDirectory));
    await openHost(page, await startHost());
    await expect(page.getByRole("button", { name: "home 2" })).toBeVisible();
    await expect(rows.first()).toBeVisible();
});

for (const [description, pageQuery] of [
    ["header", "SELECT 1"],
    ["tag table", "SELECT rootpage FROM sqlite_schema WHERE name = 'tags'"],
]) {
    test(`a database with a damaged ${description} is repaired`, async ({ page, dataDirectory, startHost, rows }) => {
        await withStoredNotes(dataDirectory, writeNotes);
        const path = prepareDatabasePath(dataDirectory);
        const offset = (queryValue(dataDirectory, pageQuery) - 1) * PAGE_SIZE;
        writeFileSync(path, readFileSync(path).fill(0, offset, offset + PAGE_SIZE));
        await page.goto((await startHost()).url);
        await clickButton(page, "Repair");
        await expect(page.getByRole("main")).toContainText(`${NOTES.length} notes copied into a new file`);
        await page.keyboard.press("1");
        await expect(rows).toHaveCount(NOTES.length);
    });
}
