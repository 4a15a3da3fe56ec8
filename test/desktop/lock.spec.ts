import {
    chooseFile,
    expect,
    exportNotes,
    NOTES,
    PASSWORD,
    readClipboard,
    SECRET,
    submitPassword,
    test,
} from "./fixtures";

/** A headless tab is always visible, so this reports the change as the browser would. */
function hideTab(page) {
    return page.evaluate(() => {
        Object.defineProperty(document, "visibilityState", { value: "hidden" });
        document.dispatchEvent(new Event("visibilitychange"));
    });
}

test("the exported page holds a locked note only as its cipher", async ({ pageHtml }) => {
    const { html } = await exportNotes(pageHtml, NOTES);
    expect(html.includes("# wifi\\nlocked:")).toBe(true);
    expect(html.includes(SECRET)).toBe(false);
});

test("a chosen export is searched, unlocked and copied offline", async ({
    page,
    pageHtml,
    openHtml,
    searchBox,
    note,
}) => {
    await page.context().setOffline(true);
    await openHtml(pageHtml);
    await chooseFile(page, (await exportNotes(pageHtml, NOTES)).text);
    await searchBox.fill("wifi");
    await submitPassword(page, PASSWORD);
    await expect(note).toContainText(SECRET);
    await note.getByRole("button", { name: "Copy" }).click();
    await expect.poll(() => readClipboard(page)).toBe(SECRET);
});

test.describe("with a locked note open", () => {
    test.beforeEach(async ({ openNotes, searchBox }) => {
        await openNotes();
        await searchBox.fill("wifi");
    });

    test("a wrong password is refused", async ({ page, note }) => {
        await submitPassword(page, "not the password");
        await expect(note.getByRole("alert")).toHaveText("Wrong password");
        await expect(note).not.toContainText(SECRET);
    });

    test("Copy asks for the password, then copies", async ({ page, note }) => {
        await note.getByRole("button", { name: "Copy" }).click();
        await page.keyboard.type(`${PASSWORD}\n`);
        await expect.poll(() => readClipboard(page)).toBe(SECRET);
    });

    test("hiding the tab clears a typed password", async ({ page }) => {
        await page.getByLabel("Password").fill(PASSWORD);
        await hideTab(page);
        await expect(page.getByLabel("Password")).toHaveValue("");
    });

    test("hiding the tab during key derivation keeps the note locked", async ({ page, note }) => {
        await page.evaluate(() => {
            const deriveBits = crypto.subtle.deriveBits.bind(crypto.subtle);
            const hidden = new Promise((resolve) => document.addEventListener("visibilitychange", resolve));
            crypto.subtle.deriveBits = (...parameters) => hidden.then(() => deriveBits(...parameters));
        });
        await submitPassword(page, PASSWORD);
        await expect(note.getByRole("button", { name: "Unlock" })).toBeDisabled();
        await hideTab(page);
        await expect(note.getByRole("button", { name: "Unlock" })).toBeEnabled();
        await expect(note).not.toContainText(SECRET);
    });

    test.describe("and unlocked", () => {
        test.beforeEach(async ({ page, note }) => {
            await submitPassword(page, PASSWORD);
            await note.getByText(SECRET).waitFor();
        });

        test("hiding the tab locks it again", async ({ page }) => {
            await hideTab(page);
            await expect(page.getByLabel("Password")).toBeVisible();
            await expect(page.locator("#root")).not.toContainText(SECRET);
        });

        test("Lock locks it again", async ({ note }) => {
            await note.getByRole("button", { name: "Lock", exact: true }).click();
            await expect(note).not.toContainText(SECRET);
        });

        test("its text is not searched", async ({ page, searchBox }) => {
            await searchBox.fill(SECRET);
            await expect(page.getByRole("heading", { name: "No notes found" })).toBeVisible();
        });

        test("nothing is stored", async ({ page }) => {
            const storedCounts = await page.evaluate(async () => [
                localStorage.length,
                sessionStorage.length,
                document.cookie.length,
                (await indexedDB.databases()).length,
            ]);
            expect(storedCounts).toEqual([0, 0, 0, 0]);
        });
    });
});
