import { expect } from "@playwright/test";

export const NOW = "2027-01-10T09:41";

/** Opens the dev entry point with the query parameters in `parameters`, and waits for its first screen. */
export async function openApp(page, parameters = {}) {
    await page.goto(`/?${new URLSearchParams({ now: NOW, ...parameters })}`);
    await expect(page.getByTestId("header").last()).toBeVisible({ timeout: 60_000 });
}

/** Screens that are not focused stay in the document but are hidden from roles, so these find only visible controls. */
export const getButton = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

export const getField = (page, name) =>
    page.getByLabel(name, { exact: true }).and(page.locator("input, textarea")).last();

/** Presses `control` with no coordinates. Two clicks on one spot would be fast enough to count as a double tap. */
export async function activateControl(control) {
    await expect(control).toBeEnabled();
    await control.hover();
    await control.dispatchEvent("click");
}

export const pressButton = (page, name) => activateControl(getButton(page, name).last());

export const openTab = (page, name) => activateControl(page.getByRole("tab", { name }));

export async function openSetting(page, name) {
    await openTab(page, "Settings");
    await pressButton(page, new RegExp(`^${name}`));
}

/** Chooses an option of the open action sheet, which ignores presses while it slides in. */
export async function chooseAction(page, label) {
    const option = page.getByTestId(`menu-option ${label}`);
    await option.click();
    await expect(option).toBeHidden();
}

export async function saveNote(page, text, tags) {
    await pressButton(page, /^New( note)?$/);
    await getField(page, "Text").fill(text);
    await getField(page, "Tags").fill(tags);
    await pressButton(page, "Save");
    await expect(getButton(page, "Save")).toBeHidden();
}

export async function enterPassword(page, password) {
    await getField(page, "Password").fill(password);
    await pressButton(page, "Unlock");
}

/** Picks a file with `content` through the button named `buttonName`. */
export async function pickFile(page, buttonName, name, content) {
    const chooser = page.waitForEvent("filechooser");
    await pressButton(page, buttonName);
    await (await chooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}
