import { readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

import { clickButton, dropFile, expect, pressKeys, submitPassword, test, waitForList } from "./fixtures";
import { exportNotes, NOTES, PASSWORD, SECRET } from "./notes";

const LINKS_CSV =
    "url,title,tags\nhttps://one.example.com,First link,reading\nhttps://two.example.com,Second link,reading\n";

async function downloadExport(page, label) {
    test.skip(test.info().project.name === "desktop-firefox", "Playwright reports no download of a Blob in Firefox.");
    await page.keyboard.press("6");
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        page.getByRole("button", { name: label }).click(),
    ]);
    return readFileSync(await download.path(), "utf8");
}

async function chooseBackupDirectory(page, path) {
    await page.keyboard.press("6");
    await page.getByRole("switch", { name: "Keep a copy in a folder" }).click();
    await page.getByLabel("Full path").fill(path);
    await page.keyboard.press("Enter");
}

test("dropped bookmarks are imported and listed, and Undo removes them", async ({ page, openApp, rows, toast }) => {
    await openApp();
    await dropFile(page, LINKS_CSV, "links.csv");
    await clickButton(page, "Import 2 notes");
    await expect(rows).toHaveText([/link/, /link/]);
    await toast.getByRole("button", { name: "Undo" }).click();
    await expect(page.getByText("No imported notes")).toBeVisible();
});

test("dropped passwords are locked on the way in", async ({ page, openApp, rows }) => {
    await openApp();
    await dropFile(page, "name,url,username,password\nShop,https://shop.example.com,ada,hunter22\n", "passwords.csv");
    await page.getByText("In this file").waitFor();
    await page.keyboard.press("Enter");
    await submitPassword(page, PASSWORD);
    await clickButton(page, "Show the notes");
    await expect(rows).toHaveText([/Shop.*Locked/]);
});

test("an unreadable file is refused with its cause", async ({ page, openApp }) => {
    await openApp([]);
    await dropFile(page, "%PDF-1.7\n\0\0", "paper.pdf");
    await expect(page.getByRole("alert")).toContainText(/Could not read this file.*PDF/);
});

test("an exported page restores its notes", async ({ page, openApp, pageHtml, rows }) => {
    await openApp([]);
    await dropFile(page, (await exportNotes(pageHtml)).html, "notes.html");
    await page.getByText("In this file").waitFor();
    await pressKeys(page, "Enter");
    await expect(rows).toHaveCount(NOTES.length);
});

test("Export downloads readable text, with locked notes encrypted", async ({ page, openApp }) => {
    await openApp();
    const text = await downloadExport(page, "Export Every note");
    expect(text).toContain("# server\nssh deploy@host\n");
    expect(text).not.toContain(SECRET);
});

test("Export for desktop downloads a page that shows the notes", async ({ page, openApp, openHtml, rows }) => {
    await openApp();
    await openHtml(await downloadExport(page, "Export for desktop"));
    await waitForList(page);
    await expect(rows).toHaveCount(NOTES.length);
});

test("automatic backup writes a checked copy to the typed directory", async ({ page, openApp }, testInfo) => {
    const directory = testInfo.outputPath("backups/new");
    await openApp();
    await chooseBackupDirectory(page, directory);
    await page.getByText(`All ${NOTES.length} notes backed up`).waitFor();
    const contents = readdirSync(directory).map((name) => readFileSync(join(directory, name), "utf8"));
    expect(contents).toEqual([expect.stringContaining("ssh deploy@host")]);
});

test("a backup directory that has gone is reported", async ({ page, openApp, toast }, testInfo) => {
    const directory = testInfo.outputPath("backups");
    await openApp();
    await chooseBackupDirectory(page, directory);
    await page.getByText(`All ${NOTES.length} notes backed up`).waitFor();
    rmSync(directory, { recursive: true });
    await page.keyboard.press("1");
    await waitForList(page);
    await page.keyboard.press("p");
    await expect(toast).toContainText("Pinned");
    await page.keyboard.press("6");
    await clickButton(page, "Back up now");
    await expect(page.getByRole("main")).toContainText("moved, deleted or disconnected");
});

test("a relative backup path is refused", async ({ page, openApp }) => {
    await openApp();
    await chooseBackupDirectory(page, "backups");
    await expect(page.getByRole("alert")).toContainText("full path");
});
