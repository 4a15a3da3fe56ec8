import { once } from "node:events";
import { createServer } from "node:http";

import { clickButton, dropFile, expect, pressKeys, selectRow, submitPassword, switchTabs, test } from "./fixtures";
import { exportNotes, NOTES, PASSWORD, SECRET } from "./notes";

test("it shows the date of its export", async ({ page, openExport }) => {
    await openExport();
    await expect(page.getByRole("complementary")).toContainText("Read-only, from 10 Jan 2027");
});

test("it searches with the app's rules", async ({ openExport, searchBox, rows }) => {
    await openExport();
    await searchBox.fill("#cafe assport");
    await expect(rows).toHaveText([/Renew passport/]);
});

test("it offers no change", async ({ page, openExport, note }) => {
    await openExport();
    await selectRow(page, "Boiler service");
    await pressKeys(page, "n", "e", "Delete", "m");
    await expect(page.getByRole("menuitem")).toHaveText(["Show as QR code"]);
    await expect(page.locator("dialog")).toHaveCount(1);
    await expect(note.getByRole("checkbox", { name: "Pay" })).toBeDisabled();
});

test("a locked note opens with its password, until the tab is hidden", async ({ page, openExport, note }) => {
    await openExport();
    await selectRow(page, "Router");
    await clickButton(page, "Unlock");
    await submitPassword(page, PASSWORD);
    await expect(note).toContainText(SECRET);
    await switchTabs(page);
    await expect(note).toContainText("This note is locked");
});

test("the page without notes opens a chosen export", async ({ page, pageHtml, openHtml, rows }) => {
    await openHtml(pageHtml);
    const buffer = Buffer.from((await exportNotes(pageHtml)).text);
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), clickButton(page, "Choose a file")]);
    await chooser.setFiles({ name: "notes.txt", mimeType: "text/plain", buffer });
    await expect(rows).toHaveCount(NOTES.length);
});

test("it opens another such page, with that page's date", async ({ page, pageHtml, openExport, rows }) => {
    await openExport();
    const { html } = await exportNotes(pageHtml, [{ text: "From the other page", tags: "other" }]);
    await dropFile(page, html, "other.html");
    await expect(rows).toHaveText([/From the other page/]);
    await expect(page.getByRole("complementary")).toContainText(/other\.html.*10 Jan 2027/);
});

test("the newest notes show while the rest load", async ({ page, pageHtml, openHtml }) => {
    await openHtml(pageHtml);
    await page.getByText("Choose a file").waitFor();
    const hasRowsWithProgress = page.evaluate(
        () =>
            new Promise((resolve) => {
                const checkRows = () =>
                    document.querySelector(".note-row") && resolve(!!document.querySelector("progress"));
                new MutationObserver(checkRows).observe(document.body, { childList: true, subtree: true });
            }),
    );
    await dropFile(page, "# many\nword\n---\n".repeat(5000));
    expect(await hasRowsWithProgress).toBe(true);
    await expect(page.getByRole("button", { name: "Notes 5,000" })).toBeVisible({ timeout: 60_000 });
    await expect(page.getByRole("progressbar")).toHaveCount(0);
});

for (const [description, content, cause] of [
    ["another format", "<!DOCTYPE NETSCAPE-Bookmark-file-1>", "It is not a Tagleaf export"],
    ["invalid UTF-8", [0x23, 0xff, 0xfe], "It is not UTF-8 text"],
    ["a damaged cipher", "# wifi\nlocked:AAAA", "Line 2"],
]) {
    test(`a file with ${description} is refused, and the open notes come back`, async ({ page, openExport, rows }) => {
        await openExport();
        await dropFile(page, content);
        await expect(page.getByRole("alert")).toContainText(cause);
        await clickButton(page, "Back to my notes");
        await expect(rows).toHaveCount(NOTES.length);
    });
}

test("a page that ends inside its notes says so, and shows the complete ones", async ({
    page,
    pageHtml,
    openHtml,
    rows,
}) => {
    const { html } = await exportNotes(pageHtml);
    await openHtml(html.slice(0, html.lastIndexOf("Boiler service")));
    await expect(page.getByText("This file was cut short")).toBeVisible();
    await expect(rows).toHaveCount(NOTES.length - 1);
});

test("an export without notes shows the empty state", async ({ page, openExport }) => {
    await openExport([]);
    await expect(page.getByRole("heading", { name: "Nothing saved yet" })).toBeVisible();
});

test("markup in a note and its tags stays text", async ({ page, openExport, note }) => {
    const text = '<!--<script></script><script>document.title = "changed"</script><img src="x" onerror="alert(1)">';
    await openExport([{ text, tags: "</script> <b>bold</b>" }]);
    await expect(note).toContainText(text);
    await expect(note.getByRole("button", { name: "<b>bold</b>" })).toBeVisible();
    await expect(page.locator("#root :is(script, img, b)")).toHaveCount(0);
});

test("only web, mail and phone links are links", async ({ openExport, note }) => {
    const links = ["https://example.com/a", "mailto:me@example.com", "tel:+15550100"];
    const text = ["Links", "javascript:alert(1)", "data:text/html,x", "file:///notes.txt", ...links].join("\n");
    await openExport([{ text, tags: "links" }]);
    await expect(note.getByRole("link")).toHaveText(links);
});

test("the Content-Security-Policy blocks a connection", async ({ page, openExport }) => {
    let requestCount = 0;
    const server = createServer((request, response) => response.end(String(++requestCount))).listen(0, "127.0.0.1");
    await once(server, "listening");
    await openExport();
    const directive = await page.evaluate((url) => {
        fetch(url, { mode: "no-cors" }).catch(() => {});
        return new Promise((resolve) =>
            document.addEventListener("securitypolicyviolation", (event) => resolve(event.effectiveDirective)),
        );
    }, `http://127.0.0.1:${server.address().port}/`);
    server.close();
    expect({ directive, requestCount }).toEqual({ directive: "connect-src", requestCount: 0 });
});

test("the embedded fonts load under the policy", async ({ page, openExport }) => {
    await openExport();
    await expect
        .poll(() => page.evaluate(() => Array.from(document.fonts, (font) => font.status)))
        .toEqual(["loaded", "loaded", "loaded"]);
});
