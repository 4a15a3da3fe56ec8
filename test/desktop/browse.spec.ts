import { chooseFile, expect, NOTES, readClipboard, test } from "./fixtures";

test.describe("with the sample notes", () => {
    test.beforeEach(({ openNotes }) => openNotes());

    test("several tags narrow the results", async ({ searchBox, rows }) => {
        await searchBox.fill("recipe");
        await expect(rows).toHaveText([/Chicken curry/, /Soup/]);
        await searchBox.fill("recipe chicken");
        await expect(rows).toHaveText([/Chicken curry/]);
    });

    test("full-text results have a label and a highlight", async ({ page, searchBox, rows }) => {
        await searchBox.fill("deploy");
        await expect(page.getByRole("heading", { level: 1 })).toHaveText("Full-text search · 1 note");
        await expect(rows.locator("mark")).toHaveText("deploy");
    });

    test("tag results can be widened to the text", async ({ page, searchBox, rows }) => {
        await searchBox.fill("recipe");
        await page.getByRole("button", { name: "Search inside notes too" }).click();
        await expect(rows).toHaveText([/Chicken curry/, /Soup/, /Renew passport/]);
    });

    test("a search without results leads back to all notes", async ({ page, searchBox, rows }) => {
        await searchBox.fill("absent");
        await page.getByRole("button", { name: "Show all notes" }).click();
        await expect(rows).toHaveCount(NOTES.length);
    });

    test("a query over the term limit shows the limit", async ({ page, searchBox }) => {
        await searchBox.fill(Array.from({ length: 101 }, (_, index) => index).join(" "));
        await expect(page.getByText("A search can have up to 100 words.")).toBeVisible();
    });

    test("a clicked suggestion completes the query", async ({ page, searchBox }) => {
        await searchBox.fill("CAF");
        await page.getByRole("option", { name: "Café 1" }).click();
        await expect(searchBox).toHaveValue("Café ");
    });

    test("a sidebar tag runs its search", async ({ page, rows }) => {
        await page.getByRole("button", { name: "recipe 2" }).click();
        await expect(rows).toHaveText([/Chicken curry/, /Soup/]);
    });

    test("the tag filter ignores case and accents", async ({ page }) => {
        await page.getByLabel("Filter tags").fill("CAFE");
        await expect(page.locator(".tag-rows button")).toHaveText([/Café/]);
    });

    test("Due separates current reminders from later ones", async ({ page, rows }) => {
        await page.getByRole("button", { name: "Due 2" }).click();
        await expect(rows).toHaveText([/Boiler service/, /Chicken curry/]);
        await page.getByRole("button", { name: "Later 1" }).click();
        await expect(rows).toHaveText([/Renew passport/]);
    });

    test("Timeline includes both typed days", async ({ page, rows }) => {
        await page.getByRole("button", { name: "Timeline" }).click();
        await page.getByLabel("From").pressSequentially("01082027");
        await page.getByLabel("To", { exact: true }).pressSequentially("01092027");
        await expect(rows).toHaveText([/Soup/, /ssh deploy/]);
    });

    test("Copy copies the whole text", async ({ page, note }) => {
        await note.getByRole("button", { name: "Copy" }).click();
        await note.getByRole("button", { name: "Copied" }).waitFor();
        expect(await readClipboard(page)).toBe(NOTES[0].text);
    });

    test("a refused copy is reported", async ({ page, note }) => {
        await page.evaluate(() => void (navigator.clipboard.writeText = () => Promise.reject(new Error("denied"))));
        await note.getByRole("button", { name: "Copy" }).click();
        await expect(note.getByRole("alert")).toContainText("did not allow copying");
    });

    test("the toggle overrides the system theme", async ({ page }) => {
        await page.emulateMedia({ colorScheme: "dark" });
        await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
        await page.getByRole("button", { name: "Use light theme" }).click();
        await expect(page.locator("html")).toHaveCSS("color-scheme", "light");
    });

    test("in a narrow window the note covers the list until Back", async ({ page, rows, note }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        await rows.nth(1).click();
        await expect(note.getByRole("heading", { level: 2 })).toHaveText("Soup");
        await note.getByRole("button", { name: "Back to the list" }).click();
        await expect(note).toBeHidden();
    });

    test("in a narrow window the sidebar closes after a choice", async ({ page, rows }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        await page.getByRole("button", { name: "Show views and tags" }).click();
        await page.getByRole("button", { name: "server 1" }).click();
        await expect(page.getByRole("complementary")).toBeHidden();
        await expect(rows).toHaveText([/ssh deploy/]);
    });
});

test("a long list renders more rows as it scrolls", async ({ openNotes, rows }) => {
    await openNotes(Array.from({ length: 100 }, (_, index) => ({ text: `Note ${index}`, tags: "many" })));
    expect(await rows.count()).toBeLessThan(50);
    await expect(async () => {
        await rows.last().scrollIntoViewIfNeeded();
        expect(await rows.count()).toBe(100);
    }).toPass({ intervals: [50] });
});

test("a truncated text search finds the remaining matches at the end of the list", async ({
    page,
    pageHtml,
    openHtml,
    searchBox,
}) => {
    await openHtml(pageHtml);
    await chooseFile(page, "# many\nword\n---\n".repeat(1005));
    await searchBox.fill("word");
    const title = page.getByRole("heading", { level: 1 });
    await expect(title).toHaveText("Full-text search · 1,000+ notes");
    await page.waitForFunction(() => {
        const list = document.querySelector(".note-list");
        list.scrollTop = list.scrollHeight;
        return list.querySelectorAll(".note-row").length === 1005;
    });
    await expect(title).toHaveText("Full-text search · 1,005 notes");
});
