import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import {
    clickButton,
    expect,
    readClipboard,
    saveDraft,
    selectRow,
    submitPassword,
    switchTabs,
    test,
    typeDraft,
} from "./fixtures";
import { PASSWORD, SECRET } from "./notes";

function readDataDirectory(dataDirectory) {
    return readdirSync(dataDirectory)
        .map((name) => readFileSync(join(dataDirectory, name), "latin1"))
        .join("");
}

test.describe("with a locked note open", () => {
    test.beforeEach(async ({ page, openApp }) => {
        await openApp();
        await selectRow(page, "Router");
    });

    test("Copy asks for the password, then copies the password field", async ({ page }) => {
        await page.keyboard.press("c");
        await submitPassword(page, PASSWORD);
        await expect.poll(() => readClipboard(page)).toBe(SECRET);
    });

    test("it locks again when the tab is hidden, with its large type", async ({ page, note }) => {
        await page.keyboard.press("l");
        await submitPassword(page, PASSWORD);
        await clickButton(page, "Show Password in large type");
        await switchTabs(page);
        await expect(note).toContainText("This note is locked");
        await expect(page.getByRole("dialog")).toHaveCount(0);
    });

    test("five wrong passwords block input, after a reload too", async ({ page }) => {
        await page.keyboard.press("l");
        for (let index = 0; index < 5; index += 1) {
            await submitPassword(page, `wrong password ${index}`);
            await page.getByText(index < 4 ? "Wrong password" : "0:30").waitFor();
        }
        await page.reload();
        await selectRow(page, "Router");
        await page.keyboard.press("l");
        await expect(page.getByLabel("Password", { exact: true })).not.toBeEditable();
    });

    test("its draft is masked when the tab is hidden, and comes back after the password", async ({ page, draft }) => {
        await page.keyboard.press("e");
        await submitPassword(page, PASSWORD);
        await draft.fill("A new secret");
        await switchTabs(page);
        await expect(draft).toHaveCount(0);
        await clickButton(page, "Unlock");
        await submitPassword(page, PASSWORD);
        await expect(draft).toHaveValue("A new secret");
    });
});

test("the host receives neither the password nor a locked note's text", async ({ page, openApp, rows }) => {
    await page.addInitScript(() => {
        const { send } = WebSocket.prototype;
        window.sentMessages = [];
        WebSocket.prototype.send = function (message) {
            window.sentMessages.push(message);
            send.call(this, message);
        };
    });
    await openApp([]);
    await typeDraft(page, "", "bank");
    await page.getByRole("switch", { name: "Lock" }).click();
    await page.getByLabel("New password").fill(PASSWORD);
    await page.getByLabel("Confirm password").fill(PASSWORD);
    await page.keyboard.press("Enter");
    await page.getByLabel("Title").fill("Visible title");
    await page.getByRole("textbox", { name: "Note text" }).fill(SECRET);
    await saveDraft(page);
    await expect(rows).toHaveText([/Visible title/]);
    const traffic = await page.evaluate(() => window.sentMessages.join(""));
    expect(["Visible title", PASSWORD, SECRET].filter((text) => traffic.includes(text))).toEqual(["Visible title"]);
});

test("locking a note erases its text from the data directory", async ({ page, openApp, dataDirectory, toast }) => {
    await openApp();
    expect(readDataDirectory(dataDirectory).includes("deploy@host")).toBe(true);
    await selectRow(page, "ssh deploy");
    await page.keyboard.press("l");
    await clickButton(page, "Lock note");
    await submitPassword(page, PASSWORD);
    await expect(toast).toHaveText("Note locked");
    await switchTabs(page);
    await expect.poll(() => readDataDirectory(dataDirectory).includes("deploy@host")).toBe(false);
});
