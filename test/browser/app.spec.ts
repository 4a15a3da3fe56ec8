import { expect } from "@playwright/test";
import { pathToFileURL } from "node:url";

import { SAMPLE_PASSWORD } from "../../dev/sample-items";
import {
    chooseAction,
    enterPassword,
    getButton,
    getField,
    openApp,
    openSetting,
    openTab,
    pressButton,
    saveNote,
} from "./app-page";
import { test } from "./strict-test";

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test("a saved note is found by its tag after a reload", async ({ page }) => {
    await openApp(page);
    await saveNote(page, "Chicken curry", "recipe chicken");
    await saveNote(page, "Tax return", "admin");

    await page.reload();
    await getField(page, "Search notes").fill("recipe");

    await expect(page.getByTestId("item-row")).toHaveText([/Chicken curry/]);
});

test("a space, a comma and Enter each finish a tag", async ({ page }) => {
    await openApp(page);
    await pressButton(page, "New");

    await getField(page, "Tags").pressSequentially("one two,three\n");

    await expect(getButton(page, /^Remove tag/)).toHaveText([/^one/, /^two/, /^three/]);
});

test("the theme toggle recolors the screen and survives a reload", async ({ page }) => {
    await openApp(page);

    await pressButton(page, "Switch to dark theme");
    await page.reload();

    await expect(page.getByText("Nothing saved yet")).toHaveCSS("color", "rgb(236, 237, 238)");
});

test("a swipe copies a row without opening it", async ({ page }) => {
    await openApp(page, { seed: "sample" });
    const { x, y, width } = await getButton(page, /^ssh/).boundingBox();

    await page.mouse.move(x + width - 30, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width - 170, y + 20, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByText("Copied")).toBeVisible();
    expect(await readClipboard(page)).toBe("ssh -J bastion deploy@api-01");
    await expect(getField(page, "Search notes")).toBeVisible();
});

test("a confirmation opens from an action sheet", async ({ page }) => {
    await openApp(page, { seed: "sample" });
    await getButton(page, /^ssh/).click({ delay: 700 });

    await chooseAction(page, "Delete");
    await chooseAction(page, "Delete note");

    await expect(getButton(page, /^ssh/)).toBeHidden();
});

test("two tabs hold the same notes after one scans the other's code", async ({ page, context }) => {
    const otherPage = await context.newPage();
    await openApp(page);
    await openApp(otherPage, { device: "b" });
    await saveNote(page, "From A", "shared");
    await saveNote(otherPage, "From B", "shared");

    await openSetting(page, "Sync");
    await pressButton(page, "Receive");
    await openSetting(otherPage, "Sync");
    await pressButton(otherPage, "Send");

    for (const tab of [page, otherPage]) {
        await pressButton(tab, "Done");
        await openTab(tab, "Search");
        await expect(tab.getByTestId("item-row")).toHaveCount(2);
        await expect(getButton(tab, /^From [AB]/)).toHaveCount(2);
    }
});

test("the exported desktop page searches, unlocks and copies with no request", async ({ page, context }, testInfo) => {
    await openApp(page, { seed: "sample" });
    await openSetting(page, "Backup");
    await pressButton(page, /^Export for desktop/);
    const download = page.waitForEvent("download");
    await chooseAction(page, "Save to phone");
    const path = testInfo.outputPath("notes.html");
    await (await download).saveAs(path);

    const desktop = await context.newPage();
    const requestedUrls = [];
    desktop.on("request", (request) => requestedUrls.push(request.url()));
    await desktop.goto(pathToFileURL(path).href);
    await desktop.getByRole("combobox").fill("wifi");
    await desktop.getByRole("listbox", { name: "Notes" }).getByRole("option").click();
    await desktop.getByRole("button", { name: "Copy" }).click();
    await desktop.getByLabel("Password").fill(SAMPLE_PASSWORD);
    await desktop.keyboard.press("Enter");

    await expect.poll(() => readClipboard(desktop)).toBe("amber-kettle-47-orchard");

    expect(requestedUrls.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
});

test("a locked sample note copies after Unlock", async ({ page }) => {
    await openApp(page, { seed: "sample" });
    await getButton(page, /^Locked note, #wifi/).click();
    await pressButton(page, "Copy");

    await enterPassword(page, SAMPLE_PASSWORD);

    await expect(page.getByText("Copied")).toBeVisible();
    expect(await readClipboard(page)).toBe("amber-kettle-47-orchard");
});

test("scrolling the timeline of 5,000 notes keeps few rows mounted", async ({ page }) => {
    await openApp(page, { seed: "large", itemCount: 5000 });
    await openTab(page, "Timeline");
    const rows = page.getByRole("button", { name: /, #/ });
    const seenLabels = new Set();

    await page.mouse.move(200, 400);
    while (seenLabels.size < 150) {
        await page.mouse.wheel(0, 900);
        (await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel))).forEach((label) =>
            seenLabels.add(label),
        );
    }

    expect(await rows.count()).toBeLessThan(50);
});
