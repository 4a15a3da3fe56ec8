import { clickButton, expect, pressKeys, saveDraft, selectRow, test, typeDraft } from "./fixtures";
import { NOTES } from "./notes";

test.beforeEach(({ openApp }) => openApp());

test("a note is written with the keyboard alone, and opens after Save", async ({ page, draft, rows, note }) => {
    await page.keyboard.press("n");
    await expect(draft).toBeFocused();
    await page.keyboard.type("git push --force");
    await page.keyboard.press("Tab");
    await page.keyboard.type("git work");
    await saveDraft(page);
    await expect(rows.first()).toHaveText(/git push --force.*#git #work/);
    await expect(note).toContainText("git push --force");
});

test("a saved note opens even when the list does not have it", async ({ page, note }) => {
    await page.keyboard.press("2");
    await typeDraft(page, "No reminder", "plain");
    await saveDraft(page);
    await expect(note).toContainText("No reminder");
});

test("pasting outside a field starts a note", async ({ page, draft }) => {
    await page.evaluate(() => navigator.clipboard.writeText("https://pasted.example.com"));
    await page.keyboard.press("Control+v");
    await expect(draft).toHaveValue("https://pasted.example.com");
    await expect(page.getByRole("combobox", { name: "Tags" })).toBeFocused();
});

test("a note with no tag can be saved to the inbox", async ({ page, rows }) => {
    await typeDraft(page, "Loose thought");
    await page.keyboard.press("Control+Enter");
    await clickButton(page, "Save to inbox");
    await expect(rows.first()).toHaveText(/Loose thought.*#inbox/);
});

test("Enter continues a checklist", async ({ page, draft }) => {
    await typeDraft(page, "- [ ] Milk\nEggs");
    await expect(draft).toHaveValue("- [ ] Milk\n- [ ] Eggs");
});

test("the month picker writes a due tag", async ({ page, rows }) => {
    await typeDraft(page, "Dentist");
    await clickButton(page, "Set a due month");
    await clickButton(page, "Apr");
    await saveDraft(page);
    await expect(rows.first()).toHaveText(/Dentist.*Due Apr/);
});

test("leaving the editor with changes asks each time", async ({ page, draft }) => {
    await typeDraft(page, "Half a thought");
    await pressKeys(page, "Escape", "Escape", "Escape");
    await clickButton(page, "Keep editing");
    await expect(draft).toHaveValue("Half a thought");
});

test("an edit keeps an earlier version, which can be restored", async ({ page, draft, note }) => {
    await selectRow(page, "Soup");
    await page.keyboard.press("e");
    await draft.fill("Stew");
    await saveDraft(page);
    await expect(note.getByRole("heading")).toHaveText("Stew");
    await page.keyboard.press("m");
    await page.getByRole("menuitem", { name: "Earlier versions" }).click();
    await clickButton(page, "Restore");
    await expect(note.getByRole("heading")).toHaveText("Soup");
});

test("Delete moves on to the next note, and Undo brings the note back", async ({ page, rows, note, toast }) => {
    await pressKeys(page, "ArrowDown", "Delete", "Enter");
    await expect(note).toContainText("ssh deploy@host");
    await expect(toast).toContainText("Note deleted");
    await page.keyboard.press("Control+z");
    await expect(rows.nth(1)).toContainText("Soup");
});

test("a deleted note is restored from Recently deleted", async ({ page, rows, toast }) => {
    await pressKeys(page, "Delete", "Enter");
    await expect(toast).toContainText("Note deleted");
    await page.keyboard.press("4");
    await expect(rows).toHaveText([/Chicken curry.*30 days left/]);
    await pressKeys(page, "r", "1");
    await expect(rows).toHaveCount(NOTES.length);
});

test("a checkbox ticks in place", async ({ page, note }) => {
    await selectRow(page, "Boiler service");
    await note.getByRole("checkbox", { name: "Pay" }).click();
    await expect(note.getByRole("checkbox", { name: "Pay" })).toBeChecked();
    await expect(note).toContainText("1 of 2 done");
});

test("a pinned note is listed first", async ({ page, rows }) => {
    await selectRow(page, "Renew passport");
    await page.keyboard.press("p");
    await expect(rows.first()).toContainText("Renew passport");
});

test("a double click on Mark done completes one reminder", async ({ page, rows, note }) => {
    await page.keyboard.press("2");
    await expect(rows).toHaveCount(2);
    await note.getByRole("button", { name: "Mark done" }).dblclick({ delay: 100 });
    await clickButton(page, "Done 1");
    await expect(rows).toHaveText([/Boiler service/]);
});

test("a project narrows Recent, and tags new notes", async ({ page, rows }) => {
    await page.getByRole("button", { name: "recipe 2" }).click({ button: "right" });
    await page.getByRole("menuitem", { name: "Set as project" }).click();
    await expect(rows).toHaveCount(2);
    await typeDraft(page, "Pancakes");
    await saveDraft(page);
    await expect(rows).toHaveText([/Pancakes.*#recipe/, /Chicken curry/, /Soup/]);
});

test("a tag is renamed with the keyboard alone", async ({ page, rows }) => {
    await pressKeys(page, "t", "ArrowDown", "m", "ArrowDown", "Enter");
    await page.getByLabel("Tag", { exact: true }).waitFor();
    await page.keyboard.type("food\n");
    await expect(rows.filter({ hasText: "#food" })).toHaveCount(2);
});

test("a tag is added to the selected notes", async ({ page, rows }) => {
    await pressKeys(page, "ArrowDown", "Shift+ArrowDown", "m", "Enter");
    await page.getByLabel("Tag", { exact: true }).waitFor();
    await page.keyboard.type("both\n");
    await expect(rows.filter({ hasText: "#both" })).toHaveText([/Soup/, /ssh deploy/]);
});

test("Delete takes the selected notes, not the open one", async ({ page, rows }) => {
    await pressKeys(page, "x", "ArrowDown", "x", "ArrowDown", "Delete", "Enter");
    await expect(rows).toHaveText([/ssh deploy/, /Router/, /Renew passport/, /Boiler service/]);
});
