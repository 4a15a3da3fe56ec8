import { clickButton, expect, pressKeys, readClipboard, selectRow, test } from "./fixtures";
import { NOTES } from "./notes";

test.describe("with the sample notes", () => {
    test.beforeEach(({ openApp }) => openApp());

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
        await clickButton(page, "Search inside notes too");
        await expect(rows).toHaveText([/Chicken curry/, /Soup/, /Renew passport/]);
    });

    test("the right arrow and Enter accept a suggestion", async ({ page, searchBox }) => {
        await searchBox.fill("CAF");
        await page.getByRole("option", { name: "Café 1" }).waitFor();
        await pressKeys(page, "ArrowRight", "Enter");
        await expect(searchBox).toHaveValue("Café ");
    });

    test("the tag filter reads a leading # as the phone does, and leads to the tag's notes", async ({ page, rows }) => {
        await page.keyboard.type("t#serv");
        await expect(page.locator(".tag-rows .sidebar-row")).toHaveText([/server/]);
        await pressKeys(page, "ArrowDown", "Enter");
        await expect(rows).toHaveText([/ssh deploy/]);
    });

    test("Due separates current reminders from later ones", async ({ page, rows }) => {
        await page.keyboard.press("2");
        await expect(rows).toHaveText([/Boiler service/, /Chicken curry/]);
        await clickButton(page, "Later 1");
        await expect(rows).toHaveText([/Renew passport/]);
    });

    test("Timeline includes both of its days", async ({ page, rows }) => {
        await page.keyboard.press("3");
        await page.getByLabel("From").fill("2027-01-07");
        await page.getByLabel("To", { exact: true }).fill("2027-01-08");
        await expect(rows).toHaveText([/Soup/, /ssh deploy/]);
    });

    test("typing in the search field leaves Due, and keeps the focus", async ({ page, searchBox, rows }) => {
        await page.keyboard.type("2/server");
        await expect(searchBox).toHaveValue("server");
        await expect(rows).toHaveText([/ssh deploy/]);
    });

    test("the vertical arrows move through the list, and stop at its end", async ({ page, note }) => {
        await pressKeys(page, ...Array(NOTES.length + 1).fill("ArrowDown"), "ArrowUp");
        await expect(note.getByRole("heading")).toHaveText("Renew passport");
    });

    test("Enter goes to the first result, and Enter again copies it", async ({ page, rows }) => {
        await page.keyboard.type("/server");
        await expect(rows).toHaveCount(1);
        await pressKeys(page, "Enter", "Enter");
        await expect.poll(() => readClipboard(page)).toBe("ssh deploy@host");
    });

    test("Escape goes from the note to the list, then to search, then clears it", async ({ page, searchBox, rows }) => {
        await searchBox.fill("recipe");
        await expect(rows).toHaveCount(2);
        await pressKeys(page, "Enter", "Escape");
        await expect(page.getByRole("listbox", { name: "Notes" })).toBeFocused();
        await pressKeys(page, "Escape", "Escape");
        await expect(searchBox).toHaveValue("");
    });

    test("? lists the keys", async ({ page }) => {
        await page.keyboard.press("?");
        await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toContainText("New note");
    });

    test("a refused copy is reported", async ({ page, toast }) => {
        await page.evaluate(() => void (navigator.clipboard.writeText = () => Promise.reject(new Error("denied"))));
        await page.keyboard.press("c");
        await expect(toast).toContainText("did not allow copying");
    });

    test("the chosen theme is kept", async ({ page }) => {
        await clickButton(page, "Use dark theme");
        await page.reload();
        await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
    });

    test("in a narrow window the note covers the list until Back", async ({ page, note }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        await note.waitFor({ state: "hidden" });
        await selectRow(page, "Soup");
        await expect(note.getByRole("heading", { level: 2 })).toHaveText("Soup");
        await clickButton(page, "Back to the list");
        await expect(note).toBeHidden();
    });

    test("in a narrow window the sidebar closes after a choice", async ({ page, rows }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        await clickButton(page, "Show views and tags");
        await clickButton(page, "server 1");
        await expect(page.getByRole("complementary")).toBeHidden();
        await expect(rows).toHaveText([/ssh deploy/]);
    });
});

test("Recent goes on past 50 notes as it scrolls", async ({ openApp, rows }) => {
    await openApp(Array.from({ length: 110 }, (_, index) => ({ text: `Note ${index}`, tags: "many" })));
    expect(await rows.count()).toBeLessThan(50);
    await expect(async () => {
        await rows.last().scrollIntoViewIfNeeded();
        expect(await rows.count()).toBe(110);
    }).toPass({ intervals: [50], timeout: 60_000 });
});
