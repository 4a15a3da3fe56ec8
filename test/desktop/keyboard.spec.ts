import { expect, NOTES, readClipboard, test } from "./fixtures";

async function pressKeys(page, ...keys) {
    for (const key of keys) {
        await page.keyboard.press(key);
    }
}

test.beforeEach(({ openNotes }) => openNotes());

test("/ focuses search, and is text once search has focus", async ({ page, searchBox }) => {
    await page.keyboard.type("/a/b");
    await expect(searchBox).toHaveValue("a/b");
});

test("the vertical arrows move the selection", async ({ page, note }) => {
    await pressKeys(page, "/", "ArrowDown", "ArrowDown", "ArrowUp");
    await expect(note.getByRole("heading")).toHaveText("Soup");
});

test("the selection stops at the last row", async ({ page, rows }) => {
    await pressKeys(page, ...Array(NOTES.length + 1).fill("ArrowDown"));
    await expect(rows.last()).toHaveAttribute("aria-selected", "true");
});

test("the up arrow on the first row returns to search", async ({ page, searchBox }) => {
    await pressKeys(page, "ArrowDown", "ArrowUp", "ArrowUp");
    await expect(searchBox).toBeFocused();
});

test("the right arrow and Enter accept a suggestion", async ({ page, searchBox }) => {
    await searchBox.fill("recipe ch");
    await pressKeys(page, "ArrowRight", "Enter");
    await expect(searchBox).toHaveValue("recipe chicken ");
});

test("Enter opens the first result, and Enter again copies it", async ({ page, searchBox }) => {
    await searchBox.fill("server");
    await pressKeys(page, "Enter", "Enter");
    await expect.poll(() => readClipboard(page)).toBe("ssh deploy@host");
});

test("Escape goes from the note to the list, then to search, then clears it", async ({ page, searchBox }) => {
    await searchBox.fill("recipe");
    await pressKeys(page, "Enter", "Escape");
    await expect(page.getByRole("listbox", { name: "Notes" })).toBeFocused();
    await pressKeys(page, "Escape");
    await expect(searchBox).toBeFocused();
    await pressKeys(page, "Escape");
    await expect(searchBox).toHaveValue("");
});

test("the sidebar's tags are one tab stop, with the arrows between them", async ({ page, searchBox }) => {
    await page.getByLabel("Filter tags").focus();
    await pressKeys(page, "Tab", "ArrowDown", "Enter", "Tab");
    await expect(searchBox).toHaveValue("Café ");
    await expect(page.getByRole("button", { name: "Open another file" })).toBeFocused();
});
