import { TRUNCATED_FILE_MESSAGE } from "@/bookmarks/unreadable-file-error";

import { chooseFile, expect, exportNotes, NOTES, test } from "./fixtures";

test("the button opens an export from the app", async ({ page, pageHtml, openHtml, rows }) => {
    await openHtml(pageHtml);
    const buffer = Buffer.from((await exportNotes(pageHtml, NOTES)).text);
    const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        page.getByRole("button", { name: "Choose a file" }).click(),
    ]);
    await chooser.setFiles({ name: "notes.txt", mimeType: "text/plain", buffer });
    await expect(rows).toHaveCount(NOTES.length);
});

test("a dropped file replaces the open notes", async ({ page, openNotes, rows }) => {
    await openNotes();
    const dataTransfer = await page.evaluateHandle(() => {
        const transfer = new DataTransfer();
        transfer.items.add(new File(["# dropped\nA dropped note"], "notes.txt"));
        return transfer;
    });
    await page.dispatchEvent("body", "dragover", { dataTransfer });
    await page.getByText("Drop to open").dispatchEvent("drop", { dataTransfer });
    await expect(rows).toHaveText([/A dropped note/]);
    await expect(page.getByText("Drop to open")).toBeHidden();
});

test("the file's name shows while it is read", async ({ page, pageHtml, openHtml }) => {
    await openHtml(pageHtml);
    await page.evaluate(() => void (File.prototype.arrayBuffer = () => new Promise(() => {})));
    await chooseFile(page, "# tag\ntext");
    await expect(page.getByRole("heading")).toHaveText("Opening notes.txt…");
});

for (const [description, content, cause] of [
    ["another format", "<!DOCTYPE NETSCAPE-Bookmark-file-1>", "It is not a Tagleaf export"],
    ["invalid UTF-8", [0x23, 0xff, 0xfe], "It is not UTF-8 text"],
    ["a damaged cipher", "# wifi\nlocked:AAAA", "Line 2: This locked note is damaged"],
]) {
    test(`a file with ${description} is refused with its cause`, async ({ page, pageHtml, openHtml }) => {
        await openHtml(pageHtml);
        await chooseFile(page, content);
        await expect(page.getByRole("heading")).toHaveText("Could not read this file");
        await expect(page.getByRole("alert")).toContainText(cause);
    });
}

test("the open notes survive an unreadable file", async ({ page, openNotes, rows }) => {
    await openNotes();
    await chooseFile(page, "not an export");
    await page.getByRole("button", { name: "Back to my notes" }).click();
    await expect(rows).toHaveCount(NOTES.length);
});

test("a page that ends inside its notes says that it is cut short", async ({ page, pageHtml, openHtml }) => {
    await openHtml((await exportNotes(pageHtml, NOTES)).html.slice(0, -200));
    await expect(page.getByRole("alert")).toContainText(TRUNCATED_FILE_MESSAGE);
});

test("an export without notes shows the empty state", async ({ page, openNotes }) => {
    await openNotes([]);
    await expect(page.getByRole("heading", { name: "Nothing saved yet" })).toBeVisible();
});
